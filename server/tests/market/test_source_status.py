from datetime import timedelta

from stallwatch.game_server import GameServer
from stallwatch.market.source_status import record_source_failure, record_source_success
from tests.factories.market import create_listing


async def test_status_counts_live_listings_of_server(session, get_json):
    await create_listing(session, cards=[4035])
    await create_listing(session, server="RO")

    assert await get_json("/market/status") == {
        "server": "RoZ",
        "listingCount": 1,
        "lastSuccessAt": None,
        "failingSince": None,
    }


async def test_outage_dates_from_first_failure(session, clock, get_json):
    for record in (record_source_success, record_source_failure, record_source_failure):
        await record(session, server=GameServer.ROZ)
        clock.shift(timedelta(minutes=5))
    await session.commit()

    status = await get_json("/market/status")

    assert status["lastSuccessAt"] == "2026-12-07T03:00:00Z"
    assert status["failingSince"] == "2026-12-07T03:05:00Z"


async def test_success_ends_outage(session, get_json):
    await record_source_failure(session, server=GameServer.ROZ)
    await record_source_success(session, server=GameServer.ROZ)
    await session.commit()

    assert (await get_json("/market/status"))["failingSince"] is None
