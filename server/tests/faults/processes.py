"""Starts and observes real server processes."""

import asyncio
import json
import os
import signal
from contextlib import asynccontextmanager

import httpx
import websockets
from pydantic import SecretStr

from benchmarks import harness

# It bounds a failing test. A passing one waits only until its condition holds.
TIMEOUT_SECONDS = 120


def build_environment(settings):
    """Return the variables that give a process `settings`, and none of this shell's settings."""

    def format_value(value):
        if isinstance(value, list):
            return ",".join(map(str, value))
        return value.get_secret_value() if isinstance(value, SecretStr) else str(value)

    # The server treats an empty variable as unset.
    return os.environ | {
        name.upper(): "" if value is None else format_value(value) for name, value in settings
    }


def run_worker(settings):
    return harness.run_worker(build_environment(settings))


@asynccontextmanager
async def run_api(settings):
    """Yield an HTTP client of a new API process."""
    # A reused connection would race with Uvicorn closing it after 5 s of idleness.
    limits = httpx.Limits(max_keepalive_connections=0)
    async with (
        harness.run_api(build_environment(settings)) as api,
        httpx.AsyncClient(
            base_url=api.url, timeout=TIMEOUT_SECONDS, trust_env=False, limits=limits
        ) as client,
    ):
        yield client


def kill_process(process):
    os.kill(process.pid, signal.SIGKILL)


async def wait_until(condition):
    """Poll `condition`, which may be a coroutine function, and return its first true result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = condition()
            if result := await result if asyncio.iscoroutine(result) else result:
                return result
            await asyncio.sleep(0.05)


@asynccontextmanager
async def open_socket(api, headers=None):
    """Yield a socket on `api`, authenticated with the token in `headers` if there are any."""
    url = api.base_url.copy_with(scheme="ws", path="/ws")
    async with websockets.connect(str(url), proxy=None, open_timeout=TIMEOUT_SECONDS) as socket:
        if headers:
            token = headers["Authorization"].removeprefix("Bearer ")
            await socket.send(json.dumps({"type": "authenticate", "token": token}))
            await wait_for_message(socket, "authenticated")
        yield socket


async def wait_for_message(socket, message_type):
    """Return the next message of `message_type`, and discard those before it."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            message = json.loads(await socket.recv())
            if message["type"] == message_type:
                return message
