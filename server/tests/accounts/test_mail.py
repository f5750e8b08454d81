import asyncio
from contextlib import asynccontextmanager

import pytest
from pydantic import AnyUrl
from structlog.testing import capture_logs

from stallwatch.accounts import mail

EMAIL = "mirelle@example.com"


async def post_code_request(client, **fields):
    return await client.post("/auth/codes", json={"email": EMAIL, **fields})


@asynccontextmanager
async def use_faulty_smtp_server(settings, greeting):
    """Point `settings` at a server that writes `greeting` and then never answers."""

    async def handle_connection(reader, writer):
        writer.write(greeting)
        await reader.read()
        writer.close()

    working_url = settings.smtp_url
    async with await asyncio.start_server(handle_connection, "127.0.0.1", 0) as server:
        settings.smtp_url = AnyUrl(f"smtp://127.0.0.1:{server.sockets[0].getsockname()[1]}")
        yield
    settings.smtp_url = working_url


@pytest.mark.parametrize(
    ("locale", "expected_text"), [("en", "for 10 minutes"), ("ko", "10분 동안")]
)
async def test_mail_is_in_requested_language(client, mailbox, locale, expected_text):
    await post_code_request(client, locale=locale)

    body = mailbox.messages[0].get_content()
    assert expected_text in body
    assert mailbox.latest_codes[EMAIL] in body


@pytest.mark.parametrize(
    "greeting",
    [b"", b"220 Hello\r\n", b"554 Go away\r\n", b"\xff\x00garbage\r\n", b"2" * 100_000],
    ids=["silent", "hangs_after_greeting", "refuses", "garbage", "endless_line"],
)
async def test_reports_faulty_smtp_server(client, mailbox, settings, monkeypatch, greeting):
    monkeypatch.setattr(mail, "SMTP_TIMEOUT_SECONDS", 0.2)

    async with use_faulty_smtp_server(settings, greeting):
        response = await post_code_request(client)

    assert (response.status_code, response.json()["code"]) == (503, "mail_failed")


async def test_reports_missing_smtp_settings(client):
    response = await post_code_request(client)

    assert (response.status_code, response.json()["code"]) == (503, "mail_failed")


async def test_failed_mail_keeps_previous_code(client, settings, request_code, submit_code):
    code = await request_code()

    async with use_faulty_smtp_server(settings, b"554 Go away\r\n"):
        await post_code_request(client)

    assert (await submit_code(code)).status_code == 200


async def test_failed_mails_leave_hourly_quota(client, mailbox, settings):
    async with use_faulty_smtp_server(settings, b"554 Go away\r\n"):
        for _ in range(5):
            await post_code_request(client)

    assert (await post_code_request(client)).status_code == 204


async def test_failure_log_omits_smtp_reply(client, mailbox, settings):
    with capture_logs() as logs:
        async with use_faulty_smtp_server(settings, f"554 No {EMAIL}\r\n".encode()):
            await post_code_request(client)

    assert [entry["event"] for entry in logs] == ["mail_failed"]
    assert EMAIL not in str(logs)


async def test_sends_nothing_to_remote_host_without_starttls(client, mailbox, monkeypatch):
    monkeypatch.setattr(mail, "is_loopback_host", lambda _: False)

    response = await post_code_request(client)

    assert (response.status_code, mailbox.messages) == (503, [])


async def test_smtps_sends_nothing_in_plain_text(client, mailbox, settings):
    settings.smtp_url = AnyUrl(f"smtps://127.0.0.1:{settings.smtp_url.port}")

    response = await post_code_request(client)

    assert (response.status_code, mailbox.messages) == (503, [])


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("LocalHost", True),
        ("127.0.0.2", True),
        ("::1", True),
        ("127.0.0.1.example.com", False),
        ("192.0.2.1", False),
    ],
)
def test_recognizes_loopback_hosts(host, expected):
    assert mail.is_loopback_host(host) is expected
