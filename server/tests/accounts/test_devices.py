import pytest
from sqlalchemy import select

from stallwatch.accounts.models import Device
from tests.factories.accounts import create_user


async def register_device(member, push_token):
    return await member.post("/devices", json={"pushToken": push_token, "platform": "ios"})


async def fetch_device_owners(session):
    return dict((await session.execute(select(Device.push_token, Device.user_id))).all())


@pytest.fixture
async def user(session):
    return await create_user(session)


async def test_push_token_belongs_to_last_account(session, sign_in, user):
    next_user = await create_user(session)

    await register_device(await sign_in(user), "token-1")
    await register_device(await sign_in(next_user), "token-1")

    assert await fetch_device_owners(session) == {"token-1": next_user.id}


async def test_rotated_push_token_replaces_previous_one(session, sign_in, user):
    phone = await sign_in(user)

    await register_device(phone, "token-1")
    await register_device(phone, "token-2")

    assert await fetch_device_owners(session) == {"token-2": user.id}


async def test_sign_out_removes_only_that_device(session, sign_in, user):
    phone, tablet = await sign_in(user), await sign_in(user)
    await register_device(phone, "phone-token")
    await register_device(tablet, "tablet-token")

    await phone.delete("/auth/tokens/current")

    assert await fetch_device_owners(session) == {"tablet-token": user.id}


@pytest.mark.parametrize("push_token", ["", "a" * 513])
async def test_rejects_push_token_of_invalid_length(sign_in, user, push_token):
    response = await register_device(await sign_in(user), push_token)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["pushToken"])
