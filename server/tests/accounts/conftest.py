import pytest
from pydantic import AnyUrl

from dev.fakes.mail.mailbox import Mailbox


@pytest.fixture
async def mailbox(settings):
    """A running SMTP server that receives the app's mail."""
    mailbox = Mailbox()
    async with await mailbox.start_smtp_server(port=0) as server:
        settings.smtp_url = AnyUrl(f"smtp://127.0.0.1:{server.sockets[0].getsockname()[1]}")
        settings.mail_from = "Stallwatch <codes@example.com>"
        yield mailbox


@pytest.fixture
def request_code(client, mailbox):
    """Return a function that requests a code and reads it from the mailbox."""

    async def request_and_read_code(email="mirelle@example.com"):
        response = await client.post("/auth/codes", json={"email": email})
        response.raise_for_status()
        return mailbox.latest_codes[email]

    return request_and_read_code


@pytest.fixture
def submit_code(client):
    async def post_code(code, email="mirelle@example.com", **fields):
        return await client.post("/auth/tokens", json={"email": email, "code": code, **fields})

    return post_code
