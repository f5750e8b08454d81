import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import select

from stallwatch.accounts import users
from stallwatch.accounts.models import SignInCode
from stallwatch.client_network import get_client_network
from stallwatch.clock import get_current_time
from tests.factories.accounts import create_user

EMAIL = "mirelle@example.com"


def get_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06d}"


def get_error(response):
    return response.status_code, response.json()["code"]


async def test_mailed_code_gives_working_token(client, request_code, submit_code):
    token = (await submit_code(await request_code())).json()["token"]

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


async def test_new_account_has_unchosen_generated_nickname(request_code, submit_code):
    user = (await submit_code(await request_code())).json()["user"]

    assert 2 <= len(user["nickname"]) <= 16
    assert user["hasChosenNickname"] is False


async def test_new_account_takes_locale_of_request(request_code, submit_code):
    response = await submit_code(await request_code(), locale="ko")

    assert response.json()["user"]["locale"] == "ko"


async def test_generates_another_nickname_when_first_is_taken(
    session, request_code, submit_code, monkeypatch
):
    await create_user(session, nickname="Novice1")
    monkeypatch.setattr(users, "generate_nickname", iter(["Novice1", "Novice2"]).__next__)

    response = await submit_code(await request_code())

    assert response.json()["user"]["nickname"] == "Novice2"


@pytest.mark.parametrize(
    "typed_email", ["MIRELLE@Example.COM", " mirelle@example.com\n", "ｍｉｒｅｌｌｅ＠example.com"]
)
async def test_email_variants_reach_same_account(session, request_code, submit_code, typed_email):
    user = await create_user(session, auth_subject=EMAIL)

    response = await submit_code(await request_code(), email=typed_email)

    assert response.json()["user"]["id"] == str(user.id)


@pytest.mark.parametrize("separator", [" ", "-", "\u00a0"])
async def test_accepts_code_pasted_with_separator(request_code, submit_code, separator):
    code = await request_code()

    response = await submit_code(f" {code[:3]}{separator}{code[3:]} ")

    assert response.status_code == 200


@pytest.mark.parametrize(
    "email", ["", "mirelle", "a@b", "a@example.com\r\nBcc: b@example.com", "a" * 300 + "@a.com"]
)
async def test_rejects_malformed_email(client, mailbox, email):
    response = await client.post("/auth/codes", json={"email": email})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["email"])


async def test_code_request_answers_same_for_known_and_unknown_email(client, session, mailbox):
    await create_user(session, auth_subject=EMAIL)

    known = await client.post("/auth/codes", json={"email": EMAIL})
    unknown = await client.post("/auth/codes", json={"email": "nobody@example.com"})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_stores_neither_code_nor_email(session, request_code):
    code = await request_code()

    stored_code = await session.scalar(select(SignInCode))

    assert code not in stored_code.code_hash
    assert "mirelle" not in stored_code.email_hash


async def test_rejects_wrong_code(request_code, submit_code):
    response = await submit_code(get_wrong_code(await request_code()))

    assert get_error(response) == (400, "wrong_code")


async def test_rejects_code_of_another_email(request_code, submit_code):
    response = await submit_code(await request_code(), email="torvald@example.com")

    assert get_error(response) == (400, "code_expired")


async def test_code_works_once_under_concurrent_use(request_code, submit_code):
    code = await request_code()

    responses = await asyncio.gather(*(submit_code(code) for _ in range(5)))

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 4}


async def test_new_code_replaces_old_code(request_code, submit_code):
    old_code = await request_code()
    await request_code()

    assert get_error(await submit_code(old_code)) == (400, "wrong_code")


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(590, 200), (600, 400)])
async def test_code_lasts_ten_minutes(
    request_code, submit_code, time_machine, elapsed_seconds, expected_status
):
    code = await request_code()
    time_machine.move_to(get_current_time() + timedelta(seconds=elapsed_seconds))

    assert (await submit_code(code)).status_code == expected_status


async def test_accepts_right_code_on_fifth_try(request_code, submit_code):
    code = await request_code()
    for _ in range(4):
        await submit_code(get_wrong_code(code))

    assert (await submit_code(code)).status_code == 200


async def test_rejects_right_code_after_five_wrong_tries(request_code, submit_code):
    code = await request_code()
    for _ in range(5):
        await submit_code(get_wrong_code(code))

    assert get_error(await submit_code(code)) == (400, "code_tries_exhausted")


async def test_compares_only_five_of_many_concurrent_guesses(session, request_code, submit_code):
    wrong_code = get_wrong_code(await request_code())

    responses = await asyncio.gather(*(submit_code(wrong_code) for _ in range(30)))

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"wrong_code": 4, "code_tries_exhausted": 26}
    assert await session.scalar(select(SignInCode.wrong_try_count)) == 5


async def test_rejects_right_code_after_20_wrong_codes_in_a_day(request_code, submit_code):
    for _ in range(4):
        wrong_code = get_wrong_code(await request_code())
        for _ in range(5):
            await submit_code(wrong_code)

    assert get_error(await submit_code(await request_code())) == (429, "rate_limited")


async def test_right_codes_do_not_count_as_wrong(request_code, submit_code, time_machine):
    for _ in range(20):
        await submit_code(await request_code())
        time_machine.move_to(get_current_time() + timedelta(minutes=20))

    assert (await submit_code(await request_code())).status_code == 200


async def test_mails_five_of_many_concurrent_codes_for_one_email(client, mailbox):
    requests = (client.post("/auth/codes", json={"email": EMAIL}) for _ in range(12))

    responses = await asyncio.gather(*requests)

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 7}
    assert len(mailbox.messages) == 5


async def test_rejects_61st_code_for_one_client(client, request_code):
    for index in range(60):
        await request_code(f"user{index}@example.com")

    response = await client.post("/auth/codes", json={"email": EMAIL})

    assert get_error(response) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("client_address", "expected_network"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
        ("unknown", "unknown"),
    ],
)
def test_groups_client_addresses(client_address, expected_network):
    assert get_client_network(client_address) == expected_network
