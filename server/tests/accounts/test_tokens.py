from datetime import timedelta

import jwt
import pytest

from stallwatch.accounts.tokens import TOKEN_LIFETIME
from stallwatch.clock import get_current_time
from tests.factories.accounts import create_user


@pytest.fixture
async def member(session, sign_in):
    return await sign_in(await create_user(session))


def read_claims(member):
    token = member.headers["Authorization"].removeprefix("Bearer ")
    return jwt.decode(token, options={"verify_signature": False})


@pytest.mark.parametrize("header", ["", "Bearer ", "Bearer a.b.c", "Basic dXNlcjpwYXNz"])
async def test_rejects_malformed_authorization(client, header):
    response = await client.get("/me", headers={"Authorization": header})

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_rejects_token_signed_with_another_key(client, member):
    another_key = jwt.Key.from_secret("another-secret-key-of-32-characters", "HS256")
    token = jwt.encode(read_claims(member), another_key)

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


async def test_rejects_unsigned_token(client, member):
    token = jwt.encode(read_claims(member), None, "none")

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


async def test_unused_token_expires(member, time_machine):
    time_machine.move_to(get_current_time() + TOKEN_LIFETIME)

    assert (await member.get("/me")).status_code == 401


async def test_use_renews_token(member, time_machine):
    time_machine.move_to(get_current_time() + TOKEN_LIFETIME - timedelta(days=1))
    await member.get("/me")
    time_machine.shift(timedelta(days=30))

    assert (await member.get("/me")).status_code == 200


async def test_sign_out_revokes_token(member):
    await member.delete("/auth/tokens/current")

    assert (await member.get("/me")).status_code == 401


async def test_sign_out_keeps_token_of_another_phone(session, sign_in):
    user = await create_user(session)
    first_phone, second_phone = await sign_in(user), await sign_in(user)

    await first_phone.delete("/auth/tokens/current")

    assert (await second_phone.get("/me")).status_code == 200
