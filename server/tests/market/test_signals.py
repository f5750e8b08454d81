import asyncio
from datetime import timedelta

import asyncpg
import pytest

from stallwatch.market.jobs import expire_listings
from stallwatch.signals import Channel, publish_signal
from tests.factories.market import create_listing


@pytest.fixture
async def receive_signals(database_url, session):
    """Return a function that returns the (channel, payload) signals since its last call."""
    signals = asyncio.Queue()
    connection = await asyncpg.connect(database_url)
    for channel in Channel:
        await connection.add_listener(
            channel, lambda _connection, _pid, *signal: signals.put_nowait(signal)
        )

    async def receive_until_marker():
        marker = (Channel.PUSH_QUEUED, "marker")
        await publish_signal(session, *marker)
        await session.commit()
        received = set()
        while (signal := await asyncio.wait_for(signals.get(), timeout=30)) != marker:
            received.add(signal)
        return received

    yield receive_until_marker
    await connection.close()


async def test_new_listing_signals_app_and_matcher(session, receive_signals):
    await create_listing(session)

    assert await receive_signals() == {(Channel.MARKET_CHANGED, "RoZ"), (Channel.MATCH_QUEUED, "")}


async def test_repeated_sighting_sends_no_signal(session, receive_signals):
    await create_listing(session, id="a")
    await receive_signals()

    await create_listing(session, id="a")

    assert await receive_signals() == set()


async def test_expiry_signals_app(session, clock, job_context, receive_signals):
    await create_listing(session)
    await receive_signals()
    clock.shift(timedelta(minutes=30))

    await expire_listings(job_context)

    assert await receive_signals() == {(Channel.MARKET_CHANGED, "RoZ")}
