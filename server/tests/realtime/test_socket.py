import asyncio
import json
from datetime import timedelta

import jwt
import pytest
import uvicorn
import websockets
from sqlalchemy import text

from stallwatch.accounts.tokens import TOKEN_LIFETIME, issue_token
from stallwatch.clock import get_current_time
from stallwatch.signals import Channel, publish_signal
from tests.factories.accounts import create_user

TIMEOUT_SECONDS = 20
RO_CHANGED = {"type": "marketChanged", "server": "RO"}
ROZ_CHANGED = {"type": "marketChanged", "server": "RoZ"}
INBOX_CHANGED = {"type": "inboxChanged"}


@pytest.fixture
async def socket_url(app):
    config = uvicorn.Config(app, port=0, log_config=None)
    listening_socket = config.bind_socket()
    server = uvicorn.Server(config)
    serving = asyncio.create_task(server.serve([listening_socket]))
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not server.started:  # noqa: ASYNC110 - Uvicorn has no startup event.
            await asyncio.sleep(0.01)
        await app.state.hub.is_listening.wait()
    yield f"ws://127.0.0.1:{listening_socket.getsockname()[1]}/ws"
    server.should_exit = True
    await serving


@pytest.fixture
async def socket(socket_url):
    async with websockets.connect(socket_url, proxy=None) as socket:
        yield socket


@pytest.fixture
async def user(session):
    return await create_user(session)


@pytest.fixture
async def token(session, user, settings):
    token = await issue_token(session, user=user, settings=settings)
    await session.commit()
    return token


@pytest.fixture
async def member_socket(socket, token):
    await send_token(socket, token)
    assert await receive_message(socket) == {"type": "authenticated"}
    return socket


async def send_token(socket, token):
    await socket.send(json.dumps({"type": "authenticate", "token": token}))


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


async def receive_close_code(socket):
    with pytest.raises(websockets.ConnectionClosed) as error:
        await receive_message(socket)
    return error.value.rcvd.code


async def commit_signal(session, channel, payload):
    await publish_signal(session, channel, payload)
    await session.commit()


async def test_sends_market_change_to_guest(socket, session):
    await commit_signal(session, Channel.MARKET_CHANGED, "RoZ")

    assert await receive_message(socket) == ROZ_CHANGED


async def test_sends_inbox_change_to_its_user(member_socket, session, user):
    other_user = await create_user(session)

    await commit_signal(session, Channel.INBOX_CHANGED, f"{other_user.id},{user.id}")

    assert await receive_message(member_socket) == INBOX_CHANGED


async def test_withholds_inbox_change_of_another_user(member_socket, session):
    other_user = await create_user(session)

    await commit_signal(session, Channel.INBOX_CHANGED, str(other_user.id))
    await commit_signal(session, Channel.MARKET_CHANGED, "RO")

    assert await receive_message(member_socket) == RO_CHANGED


async def test_closes_on_forged_token(socket, token):
    claims = jwt.decode(token, options={"verify_signature": False})
    another_key = jwt.Key.from_secret("another-secret-key-of-32-characters", "HS256")

    await send_token(socket, jwt.encode(claims, another_key))

    assert await receive_close_code(socket) == 4401


async def test_closes_on_expired_token(socket, token, time_machine):
    time_machine.move_to(get_current_time() + TOKEN_LIFETIME + timedelta(seconds=1))

    await send_token(socket, token)

    assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize("path", ["/auth/tokens/current", "/me"])
async def test_closes_when_token_is_revoked_while_open(member_socket, client, token, path):
    await client.delete(path, headers={"Authorization": f"Bearer {token}"})

    assert await receive_close_code(member_socket) == 4401


async def test_closes_when_token_expires_while_open(member_socket, session, user, time_machine):
    time_machine.move_to(get_current_time() + TOKEN_LIFETIME + timedelta(seconds=1))

    await commit_signal(session, Channel.INBOX_CHANGED, str(user.id))

    assert await receive_close_code(member_socket) == 4401


async def test_stays_open_when_another_phone_signs_out(member_socket, session, user, sign_in):
    other_phone = await sign_in(user)

    await other_phone.delete("/auth/tokens/current")
    await commit_signal(session, Channel.INBOX_CHANGED, str(user.id))

    assert await receive_message(member_socket) == INBOX_CHANGED


@pytest.mark.parametrize("message", ["", "hello", "[]", '{"type":"authenticate"}', b"\xff"])
async def test_closes_on_malformed_message(socket, message):
    await socket.send(message)

    assert await receive_close_code(socket) == 1008


async def test_sends_every_signal_after_listener_reconnects(member_socket, session):
    await session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND (query LIKE 'LISTEN%' OR query = 'SELECT 1')"
        )
    )

    messages = [await receive_message(member_socket) for _ in range(3)]

    assert sorted(messages, key=str) == [INBOX_CHANGED, RO_CHANGED, ROZ_CHANGED]
