import asyncio
import json
import unicodedata
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import func, select

from stallwatch.accounts.models import Block
from stallwatch.clock import get_current_time
from stallwatch.community.models import Board, Comment, Post
from stallwatch.community.posts import POST_RATE_LIMIT
from tests.factories.community import create_comment, create_post

FREE_POST = {"board": "free", "title": "Hello Prontera", "body": "First day."}
SCAM_POST = FREE_POST | {"board": "scam", "server": "RoZ", "suspectName": "Trickster"}


async def list_titles(client, **parameters):
    response = await client.get("/posts", params=parameters)
    return [post["title"] for post in response.json()["items"]]


async def test_created_post_is_listed_on_its_board_only(author_client, reader_client):
    await author_client.post("/posts", json=FREE_POST)

    assert await list_titles(reader_client, board="free") == ["Hello Prontera"]
    assert await list_titles(reader_client, board="tips") == []


async def test_post_exposes_only_author_id_and_nickname(session, author, reader_client):
    post = await create_post(session, author)

    response = await reader_client.get(f"/posts/{post.id}")

    assert response.json()["author"] == {"id": str(author.id), "nickname": author.nickname}


async def test_post_and_comment_have_author_id(author, author_client):
    post = (await author_client.post("/posts", json=FREE_POST)).json()

    response = await author_client.post(f"/posts/{post['id']}/comments", json={"body": "Up"})

    assert post["authorId"] == response.json()["authorId"] == str(author.id)


async def test_pages_cover_posts_with_equal_timestamps_once(session, author, reader_client):
    now = get_current_time()
    posts = [await create_post(session, author, created_at=now) for _ in range(5)]

    first_page = (await reader_client.get("/posts?limit=3")).json()
    second_page = (
        await reader_client.get("/posts", params={"limit": 3, "cursor": first_page["nextCursor"]})
    ).json()

    listed_ids = [post["id"] for post in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(str(post.id) for post in posts)
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("field", ["server", "suspectName"])
async def test_scam_post_requires_suspect_field(author_client, field):
    response = await author_client.post("/posts", json=SCAM_POST | {field: None})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_other_boards_accept_blank_suspect_name(author_client):
    response = await author_client.post("/posts", json=FREE_POST | {"suspectName": ""})

    assert response.status_code == 201


async def test_other_boards_store_no_suspect(author_client):
    response = await author_client.post("/posts", json=SCAM_POST | {"board": "tips"})

    assert (response.json()["server"], response.json()["suspectName"]) == (None, None)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", "a"),
        ("title", "a" * 81),
        ("title", " \u200b\u3164 "),
        ("title", "null\x00byte"),
        ("body", "a" * 5001),
        ("body", "lone \ud800 surrogate"),
        ("suspectName", "a" * 24),
        ("suspectName", "  "),
        ("imageIds", [str(UUID(int=index)) for index in range(6)]),
    ],
    ids=lambda value: ascii(value)[:24],
)
async def test_rejects_invalid_field_by_name(author_client, field, value):
    response = await author_client.post(
        "/posts",
        content=json.dumps(SCAM_POST | {field: value}),
        headers={"Content-Type": "application/json"},
    )

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_title_length_counts_composed_syllables(author_client):
    title = unicodedata.normalize("NFD", "한" * 80)

    response = await author_client.post("/posts", json=FREE_POST | {"title": title})

    assert response.json()["title"] == "한" * 80


async def test_pasted_text_is_cleaned(author_client):
    pasted = {"title": "\ufeffTwo\r\n lines\u202e ", "body": "One\r\n\r\nTwo 👩\u200d🚀\r\n"}

    post = (await author_client.post("/posts", json=FREE_POST | pasted)).json()

    assert (post["title"], post["body"]) == ("Two lines", "One\n\nTwo 👩\u200d🚀")


async def test_concurrent_requests_with_one_key_create_one_post(session, author_client):
    request = FREE_POST | {"idempotencyKey": str(uuid4())}

    responses = await asyncio.gather(
        *(author_client.post("/posts", json=request) for _ in range(4))
    )

    assert len({response.json()["id"] for response in responses}) == 1
    assert await session.scalar(select(func.count(Post.id))) == 1


async def test_retry_with_changed_draft_updates_first_post(author_client):
    request = FREE_POST | {"idempotencyKey": str(uuid4())}
    await author_client.post("/posts", json=request)

    await author_client.post("/posts", json=request | {"title": "Hello Payon"})

    assert await list_titles(author_client) == ["Hello Payon"]


async def test_idempotency_key_is_scoped_to_the_author(author_client, reader_client):
    request = FREE_POST | {"idempotencyKey": str(uuid4())}
    await author_client.post("/posts", json=request)

    await reader_client.post("/posts", json=request | {"title": "Hello Payon"})

    assert await list_titles(author_client) == ["Hello Payon", "Hello Prontera"]


async def test_rate_limit_says_when_to_retry(author_client):
    for _ in range(POST_RATE_LIMIT.max_hits):
        (await author_client.post("/posts", json=FREE_POST)).raise_for_status()

    response = await author_client.post("/posts", json=FREE_POST)

    assert response.status_code == 429
    assert timedelta(seconds=response.json()["retryAfterSeconds"]) <= POST_RATE_LIMIT.window
    assert len(await list_titles(author_client)) == POST_RATE_LIMIT.max_hits


async def test_author_edits_post(session, author, author_client):
    post = await create_post(session, author, board=Board.TIPS)

    edited = (await author_client.put(f"/posts/{post.id}", json={"title": "Oridecon"})).json()

    assert (edited["title"], edited["board"]) == ("Oridecon", "tips")
    assert edited["editedAt"] is not None


async def test_hidden_post_cannot_be_edited(session, author, author_client):
    post = await create_post(session, author, is_hidden=True)

    response = await author_client.put(f"/posts/{post.id}", json={"title": "Harmless"})

    assert (response.status_code, response.json()["code"]) == (409, "post_hidden")


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_other_member_cannot_change_post(session, author, reader_client, method):
    post = await create_post(session, author)

    response = await reader_client.request(method, f"/posts/{post.id}", json={"title": "Mine"})

    assert response.status_code == 403


async def test_deleting_post_deletes_its_comments(session, author, reader, author_client):
    post = await create_post(session, author)
    await create_comment(session, post, reader)

    await author_client.delete(f"/posts/{post.id}")

    assert await list_titles(author_client) == []
    assert await session.scalar(select(func.count(Comment.id))) == 0


@pytest.mark.parametrize("suffix", ["", "/comments"])
async def test_hidden_post_is_not_readable_by_id(session, author, reader_client, suffix):
    post = await create_post(session, author, is_hidden=True)

    response = await reader_client.get(f"/posts/{post.id}{suffix}")

    assert response.status_code == 404


async def test_blocked_author_disappears_for_the_blocker_only(
    session, author, reader, author_client, reader_client
):
    post = await create_post(session, author)
    session.add(Block(blocker_id=reader.id, blocked_id=author.id))
    await session.commit()

    assert await list_titles(reader_client) == []
    assert (await reader_client.get(f"/posts/{post.id}")).status_code == 404
    assert await list_titles(author_client) == [post.title]


async def test_post_of_deleted_account_has_no_author(session, author, reader_client):
    await create_post(session, author)
    await session.delete(author)
    await session.commit()

    response = await reader_client.get("/posts")

    assert [post["author"] for post in response.json()["items"]] == [None]
