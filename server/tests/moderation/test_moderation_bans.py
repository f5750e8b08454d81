from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from stallwatch.clock import get_current_time
from tests.factories.accounts import create_user

POST = {"board": "free", "title": "Hello"}


@pytest.fixture
async def banned_client(sign_in, author, moderator_client):
    await moderator_client.put(f"/moderation/bans/{author.id}", json={"days": 7})
    return await sign_in(author)


async def test_banned_member_cannot_post(banned_client):
    response = await banned_client.post("/posts", json=POST)

    assert (response.status_code, response.json()["code"]) == (403, "banned")


async def test_banned_member_sees_end_of_ban(banned_client):
    banned_until = datetime.fromisoformat((await banned_client.get("/me")).json()["bannedUntil"])

    assert round((banned_until - get_current_time()) / timedelta(days=1)) == 7


async def test_ban_ends_after_its_period(banned_client, moderator_client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=7, seconds=1))

    assert (await banned_client.post("/posts", json=POST)).status_code == 201
    assert (await moderator_client.get("/moderation/bans")).json()["items"] == []


@pytest.mark.usefixtures("banned_client")
async def test_active_ban_is_listed(author, moderator_client):
    bans = (await moderator_client.get("/moderation/bans")).json()["items"]

    assert [ban["nickname"] for ban in bans] == [author.nickname]


async def test_lifted_ban_allows_posting(author, banned_client, moderator_client):
    await moderator_client.delete(f"/moderation/bans/{author.id}")

    assert (await banned_client.post("/posts", json=POST)).status_code == 201


@pytest.mark.usefixtures("banned_client")
async def test_ban_and_lift_are_recorded(author, moderator_client):
    await moderator_client.delete(f"/moderation/bans/{author.id}")

    actions = (await moderator_client.get("/moderation/actions")).json()["items"]

    assert [action["type"] for action in actions] == ["lift_ban", "ban"]


async def test_moderator_cannot_be_banned(session, moderator_client):
    colleague = await create_user(session, is_moderator=True)

    response = await moderator_client.put(f"/moderation/bans/{colleague.id}", json={"days": 1})

    await session.refresh(colleague)
    assert (response.json()["code"], colleague.banned_until) == ("cannot_ban_moderator", None)


async def test_unknown_user_is_not_found(moderator_client):
    response = await moderator_client.put(f"/moderation/bans/{uuid4()}", json={"days": 1})

    assert response.status_code == 404
