import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from stallwatch.accounts.models import Block
from stallwatch.alerts.models import AlertEvent
from stallwatch.community.comments import COMMENT_RATE_LIMIT
from tests.factories.accounts import create_user
from tests.factories.community import create_comment, create_post


@pytest.fixture
async def post(session, author):
    return await create_post(session, author)


async def list_bodies(client, post):
    response = await client.get(f"/posts/{post.id}/comments")
    return [comment["body"] for comment in response.json()["items"]]


async def get_comment_count(client, post):
    return (await client.get(f"/posts/{post.id}")).json()["commentCount"]


async def test_comments_are_listed_newest_first_and_counted(post, reader_client):
    await reader_client.post(f"/posts/{post.id}/comments", json={"body": "First"})
    await reader_client.post(f"/posts/{post.id}/comments", json={"body": "Second"})

    assert await list_bodies(reader_client, post) == ["Second", "First"]
    assert await get_comment_count(reader_client, post) == 2


async def test_concurrent_requests_with_one_key_comment_and_notify_once(
    session, post, author, reader_client
):
    request = {"body": "Thanks", "idempotencyKey": str(uuid4())}

    await asyncio.gather(
        *(reader_client.post(f"/posts/{post.id}/comments", json=request) for _ in range(4))
    )

    assert await list_bodies(reader_client, post) == ["Thanks"]
    assert (await session.scalars(select(AlertEvent.user_id))).all() == [author.id]


async def test_post_of_deleted_account_takes_comments(session, post, author, reader_client):
    await session.delete(author)
    await session.commit()

    response = await reader_client.post(f"/posts/{post.id}/comments", json={"body": "Still useful"})

    assert response.status_code == 201


@pytest.mark.parametrize("body", ["", " \n ", "a" * 1001], ids=["empty", "blank", "long"])
async def test_rejects_invalid_body(post, reader_client, body):
    response = await reader_client.post(f"/posts/{post.id}/comments", json={"body": body})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["body"])


async def test_hidden_post_takes_no_comments(session, author, author_client):
    post = await create_post(session, author, is_hidden=True)

    response = await author_client.post(f"/posts/{post.id}/comments", json={"body": "Why?"})

    assert (response.status_code, response.json()["code"]) == (409, "post_hidden")


async def test_comments_are_rate_limited(post, author_client):
    responses = [
        await author_client.post(f"/posts/{post.id}/comments", json={"body": "Up"})
        for _ in range(COMMENT_RATE_LIMIT.max_hits + 1)
    ]

    assert [response.status_code for response in responses[-2:]] == [201, 429]


async def test_commenter_deletes_comment(session, post, reader, reader_client):
    comment = await create_comment(session, post, reader)

    await reader_client.delete(f"/posts/{post.id}/comments/{comment.id}")

    assert await get_comment_count(reader_client, post) == 0


async def test_post_author_cannot_delete_comment_of_another(session, post, reader, author_client):
    comment = await create_comment(session, post, reader)

    response = await author_client.delete(f"/posts/{post.id}/comments/{comment.id}")

    assert response.status_code == 403


async def test_hidden_comment_is_neither_listed_nor_counted(session, post, reader, author_client):
    await create_comment(session, post, reader, is_hidden=True)

    assert await list_bodies(author_client, post) == []
    assert await get_comment_count(author_client, post) == 0


async def test_hidden_comment_is_listed_for_its_author_and_moderators(
    session, sign_in, post, reader, reader_client
):
    await create_comment(session, post, reader, body="Rude", is_hidden=True)
    moderator_client = await sign_in(await create_user(session, is_moderator=True))

    assert await list_bodies(reader_client, post) == ["Rude"]
    assert await list_bodies(moderator_client, post) == ["Rude"]


async def test_blocked_commenter_is_neither_listed_nor_counted(
    session, post, author, reader, author_client
):
    await create_comment(session, post, reader)
    session.add(Block(blocker_id=author.id, blocked_id=reader.id))
    await session.commit()

    assert await list_bodies(author_client, post) == []
    assert await get_comment_count(author_client, post) == 0
