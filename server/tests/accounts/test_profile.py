import asyncio
import unicodedata
from datetime import timedelta

import pytest

from stallwatch.clock import get_current_time
from tests.factories.accounts import create_user


@pytest.fixture
async def member(session, sign_in):
    return await sign_in(await create_user(session, nickname="Novice1"))


async def test_saves_chosen_nickname(member):
    await member.patch("/me", json={"nickname": "Mirelle"})

    account = (await member.get("/me")).json()
    assert (account["nickname"], account["hasChosenNickname"]) == ("Mirelle", True)


@pytest.mark.parametrize(
    ("typed_nickname", "expected_nickname"),
    [
        ("가" * 16, "가" * 16),
        (unicodedata.normalize("NFD", "한" * 16), "한" * 16),
        ("  Sir   Oswin\n", "Sir Oswin"),
        ("Mir\u200belle\u3164", "Mirelle"),
        ("NOVICE1", "NOVICE1"),
    ],
    ids=["16_syllables", "decomposed", "spaces", "invisible", "own_in_other_case"],
)
async def test_accepts_nickname(member, typed_nickname, expected_nickname):
    response = await member.patch("/me", json={"nickname": typed_nickname})

    assert response.json()["nickname"] == expected_nickname


@pytest.mark.parametrize("nickname", ["가" * 17, "a", "   ", "\u3164\u3164", "a\x00b", "<b>x</b>"])
async def test_rejects_invalid_nickname(member, nickname):
    response = await member.patch("/me", json={"nickname": nickname})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["nickname"])


@pytest.mark.parametrize("nickname", ["mirelle", "Mi relle", "Ｍｉｒｅｌｌｅ", "Deleted User"])
async def test_rejects_taken_or_reserved_nickname(member, session, nickname):
    await create_user(session, nickname="Mirelle")

    response = await member.patch("/me", json={"nickname": nickname})

    assert (response.status_code, response.json()["code"]) == (409, "nickname_taken")


async def test_gives_contested_nickname_to_one_user(session, sign_in):
    members = [await sign_in(await create_user(session)) for _ in range(3)]

    responses = await asyncio.gather(
        *(member.patch("/me", json={"nickname": "Mirelle"}) for member in members)
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_changes_only_given_preferences(member):
    before = (await member.get("/me")).json()

    await member.patch("/me", json={"locale": "ko", "notifyOnComment": False, "nickname": None})

    assert (await member.get("/me")).json() == before | {"locale": "ko", "notifyOnComment": False}


async def test_ignores_attempt_to_become_moderator(member):
    response = await member.patch("/me", json={"isModerator": True})

    assert response.json()["isModerator"] is False


async def test_banned_user_cannot_change_nickname(session, sign_in):
    user = await create_user(session, banned_until=get_current_time() + timedelta(days=1))

    response = await (await sign_in(user)).patch("/me", json={"nickname": "Mirelle"})

    assert (response.status_code, response.json()["code"]) == (403, "banned")


async def test_omits_ban_that_has_ended(session, sign_in):
    user = await create_user(session, banned_until=get_current_time() - timedelta(days=1))

    response = await (await sign_in(user)).get("/me")

    assert response.json()["bannedUntil"] is None
