"""Real worker processes against the test database and the relay fake."""

import asyncio
import os

import pytest
from sqlalchemy import text

from dev.fakes.push_relay.relay import Mode
from dev.stack import STALLWATCH_COMMAND
from tests.factories.alerts import create_push_device, create_rule, fetch_events
from tests.factories.market import create_listing

TIMEOUT_SECONDS = 90

IS_INSERT_BLOCKED = text("""
    SELECT EXISTS (
        SELECT FROM pg_locks
        WHERE NOT granted AND relation = 'push_outbox'::regclass
            AND pid IN (SELECT pid FROM pg_locks WHERE relation = 'match_tasks'::regclass)
    )
""")


@pytest.fixture
async def start_worker(settings, relay):
    """Return a function that starts a worker. All are killed after the test."""
    workers = []
    environment = {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUSH_RELAY_URL": str(settings.push_relay_url),
        "UPLOAD_DIRECTORY": str(settings.upload_directory),
        **{name: value for name, value in os.environ.items() if name.startswith("PG")},
    }

    async def start_process():
        command = (STALLWATCH_COMMAND, "worker")
        workers.append(await asyncio.create_subprocess_exec(*command, env=environment))
        return workers[-1]

    yield start_process
    for worker in workers:
        await kill_process(worker)


@pytest.fixture(autouse=True)
async def rule(session, user):
    await create_push_device(session, user)
    return await create_rule(session, user)


async def kill_process(process):
    if process.returncode is None:
        process.kill()
    await process.wait()


async def wait_until(check):
    """Poll `check`, which returns a value or an awaitable, until the value is true."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = check()
            if await result if asyncio.iscoroutine(result) else result:
                return
            await asyncio.sleep(0.05)


async def test_kill_during_matching_gives_one_event_and_push(session, relay, start_worker):
    await create_listing(session)
    await session.execute(text("LOCK TABLE push_outbox"))
    worker = await start_worker()
    await wait_until(lambda: session.scalar(IS_INSERT_BLOCKED))

    await kill_process(worker)
    await session.rollback()
    await start_worker()

    await wait_until(lambda: relay.pushes)
    assert (len(await fetch_events(session)), len(relay.pushes)) == (1, 1)


async def test_kill_during_sending_gives_one_event_and_push(session, relay, start_worker):
    relay.controls.mode = Mode.HANG
    await create_listing(session)
    worker = await start_worker()
    await wait_until(lambda: relay.request_count)

    await kill_process(worker)
    relay.controls.mode = Mode.OK
    await start_worker()

    await wait_until(lambda: relay.pushes)
    assert (len(await fetch_events(session)), len(relay.pushes)) == (1, 1)


async def test_two_workers_push_once_per_window(session, user, relay, start_worker):
    await create_rule(session, user, keyword="Elunium")
    await asyncio.gather(start_worker(), start_worker())
    await create_listing(session)
    await wait_until(lambda: relay.pushes)

    for _ in range(10):
        await create_listing(session)
    await create_listing(session, item_id=985, item_name="Elunium")
    await wait_until(lambda: len(relay.pushes) > 1)

    assert [push.title for push in relay.pushes] == ["Poring Card", "Elunium"]
    assert len(await fetch_events(session)) == 12
