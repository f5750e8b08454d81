import pytest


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
