import json

import pytest

from stallwatch.body_limits import MAX_BODY_BYTES, MAX_LARGE_BODY_BYTES
from tests.factories.accounts import create_user

CHUNK_BYTES = 64 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}
FEED_HEADERS = JSON_HEADERS | {"Authorization": "Bearer test-ingest-token"}
TOO_LARGE = (413, "content_too_large")


class EndlessBody:
    def __init__(self):
        self.sent_byte_count = 0

    async def __aiter__(self):
        while True:
            self.sent_byte_count += CHUNK_BYTES
            yield b" " * CHUNK_BYTES


def get_error(response):
    return response.status_code, response.json()["code"]


async def test_refuses_declared_length_without_reading(client):
    body = EndlessBody()
    headers = JSON_HEADERS | {"Content-Length": str(MAX_BODY_BYTES + 1)}

    response = await client.post("/auth/codes", content=body, headers=headers)

    assert (get_error(response), body.sent_byte_count) == (TOO_LARGE, 0)


@pytest.mark.parametrize(
    ("path", "max_bytes"),
    [("/auth/codes", MAX_BODY_BYTES), ("/ingest/listings", MAX_LARGE_BODY_BYTES)],
)
async def test_stops_reading_chunked_body_at_limit(client, path, max_bytes):
    body = EndlessBody()

    response = await client.post(path, content=body, headers=FEED_HEADERS)

    assert (get_error(response), body.sent_byte_count) == (TOO_LARGE, max_bytes + CHUNK_BYTES)


@pytest.mark.parametrize("path", ["/images", "/ingest/listings", "/ingest/megaphones"])
async def test_reads_no_large_body_without_valid_token(client, path):
    body = EndlessBody()
    headers = JSON_HEADERS | {"Authorization": "Bearer forged"}

    response = await client.post(path, content=body, headers=headers)

    assert (get_error(response), body.sent_byte_count) == ((401, "unauthorized"), 0)


async def test_accepts_longest_post_in_escaped_json(session, sign_in):
    member = await sign_in(await create_user(session))
    post = {"board": "free", "title": "😀" * 80, "body": "😀" * 5000}

    response = await member.post("/posts", content=json.dumps(post), headers=JSON_HEADERS)

    assert response.status_code == 201


@pytest.mark.parametrize(
    "content",
    [b"[" * 100_000, b'{"email": ' + b"9" * 100_000 + b"}", b"\xff\xfe{", b'{"email": '],
    ids=["deep_nesting", "huge_integer", "invalid_encoding", "truncated"],
)
async def test_malformed_json_is_a_client_error(client, content):
    response = await client.post("/auth/codes", content=content, headers=JSON_HEADERS)

    assert get_error(response) in [(400, "bad_request"), (422, "validation_error")]
