import asyncio
from uuid import uuid4

from sqlalchemy import select

from stallwatch.moderation.models import ActionType, ModerationAction
from stallwatch.moderation.reports import REPORT_RATE_LIMIT
from tests.factories.accounts import create_user
from tests.factories.community import create_post
from tests.factories.moderation import build_report_body, create_reports


async def list_posts(client):
    return (await client.get("/posts")).json()["items"]


async def test_each_kind_of_content_can_be_reported(target, member_client):
    response = await member_client.post("/reports", json=build_report_body(target))

    assert (response.status_code, response.json()["status"]) == (201, "open")


async def test_four_reports_leave_post_visible(session, post, member_client):
    await create_reports(session, post, 4)

    assert len(await list_posts(member_client)) == 1


async def test_fifth_report_hides_post_from_others(session, post, member_client):
    await create_reports(session, post, 4)

    await member_client.post("/reports", json=build_report_body(post))

    assert await list_posts(member_client) == []


async def test_author_sees_auto_hidden_post_under_review(session, sign_in, author, post):
    await create_reports(session, post, 5)

    [listed_post] = await list_posts(await sign_in(author))

    assert (listed_post["state"], listed_post["isUnderReview"]) == ("hidden", True)


async def test_repeated_reports_of_one_member_count_once(post, member_client):
    for _ in range(5):
        (await member_client.post("/reports", json=build_report_body(post))).raise_for_status()

    assert len(await list_posts(member_client)) == 1


async def test_author_cannot_report_own_content(sign_in, author, target):
    response = await (await sign_in(author)).post("/reports", json=build_report_body(target))

    assert (response.status_code, response.json()["code"]) == (409, "own_content")


async def test_concurrent_reports_hide_post_once(session, sign_in, post):
    clients = [await sign_in(await create_user(session)) for _ in range(7)]

    responses = await asyncio.gather(
        *(client.post("/reports", json=build_report_body(post)) for client in clients)
    )

    assert {response.status_code for response in responses} == {201}
    assert (await session.scalars(select(ModerationAction.type))).all() == [ActionType.AUTO_HIDE]


async def test_unknown_target_is_not_found(post, member_client):
    body = build_report_body(post) | {"targetId": str(uuid4())}

    assert (await member_client.post("/reports", json=body)).status_code == 404


async def test_post_hidden_by_moderator_is_not_found(session, author, member_client):
    post = await create_post(session, author, is_hidden=True)

    assert (await member_client.post("/reports", json=build_report_body(post))).status_code == 404


async def test_reports_are_rate_limited(post, member_client):
    responses = [
        await member_client.post("/reports", json=build_report_body(post))
        for _ in range(REPORT_RATE_LIMIT.max_hits + 1)
    ]

    assert [response.status_code for response in responses[-2:]] == [201, 429]
