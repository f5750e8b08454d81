import asyncio
import socket

import pytest
import uvicorn
from pydantic import HttpUrl

from dev.fakes.push_relay.relay import FakeRelay, create_relay_app
from tests.factories.accounts import create_user


@pytest.fixture
async def user(session):
    return await create_user(session)


@pytest.fixture
async def member(sign_in, user):
    """An HTTP client that is signed in as `user`."""
    return await sign_in(user)


@pytest.fixture
async def relay(settings):
    """The relay fake on a loopback port, set as the worker's `PUSH_RELAY_URL`."""
    relay = FakeRelay()
    config = uvicorn.Config(create_relay_app(relay), log_config=None, lifespan="off")
    server = uvicorn.Server(config)
    # The socket already listens, so a request that precedes the server's startup waits for it.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        settings.push_relay_url = HttpUrl(f"http://127.0.0.1:{listener.getsockname()[1]}")
        serving = asyncio.create_task(server.serve([listener]))
        yield relay
        server.should_exit = True
        await serving
