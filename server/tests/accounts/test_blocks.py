from uuid import uuid4

import pytest

from tests.factories.accounts import create_user


@pytest.fixture
async def user(session):
    return await create_user(session)


@pytest.fixture
async def member(sign_in, user):
    return await sign_in(user)


@pytest.fixture
async def blocked_user(session, member):
    blocked_user = await create_user(session, nickname="Spammer")
    await member.post("/blocks", json={"userId": str(blocked_user.id)})
    return blocked_user


async def test_lists_blocked_user_without_email(member, blocked_user):
    response = await member.get("/blocks")

    assert response.json()["items"] == [{"id": str(blocked_user.id), "nickname": "Spammer"}]


async def test_repeated_block_succeeds(member, blocked_user):
    response = await member.post("/blocks", json={"userId": str(blocked_user.id)})

    assert response.status_code == 201


async def test_unblocks_user(member, blocked_user):
    await member.delete(f"/blocks/{blocked_user.id}")

    assert (await member.get("/blocks")).json()["items"] == []


async def test_blocked_user_cannot_see_block(sign_in, blocked_user):
    response = await (await sign_in(blocked_user)).get("/blocks")

    assert response.json()["items"] == []


async def test_rejects_blocking_oneself(member, user):
    response = await member.post("/blocks", json={"userId": str(user.id)})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["userId"])


async def test_rejects_blocking_unknown_user(member):
    response = await member.post("/blocks", json={"userId": str(uuid4())})

    assert response.status_code == 404
