from datetime import timedelta

import pytest

from stallwatch.game_server import GameServer
from stallwatch.market.models import SourceStatus
from tests.crawler.sample_pages import CHALLENGE_PAGE
from tests.crawler.scripted_site import build_stall, build_stall_listing, reply_with

FAULTS = {
    **{f"HTTP {status}": reply_with(status=status) for status in (401, 403, 429, 500)},
    "challenge": reply_with(CHALLENGE_PAGE),
    "maintenance": reply_with("checkOutMsg"),
    "garbage": reply_with(bytes(range(256))),
}


async def fetch_status(session, server):
    return await session.get(SourceStatus, server, populate_existing=True)


@pytest.mark.parametrize("server", GameServer)
@pytest.mark.parametrize("fault", FAULTS)
async def test_fault_is_an_outage_and_stops_requests(site, crawl, session, server, fault):
    site.intercept_all(FAULTS[fault])

    await crawl(server)
    await crawl(server)

    status = await fetch_status(session, server)
    assert (status.failing_since is not None, status.last_success_at) == (True, None)
    assert len(site.requests) == 1


@pytest.mark.parametrize("server", GameServer)
async def test_empty_market_is_a_success(site, crawl, session, server):
    await crawl(server)

    status = await fetch_status(session, server)
    assert (status.failing_since, status.last_success_at is not None) == (None, True)


@pytest.mark.parametrize("server", GameServer)
async def test_outage_ends_with_the_next_success(site, crawl, session, time_machine, server):
    site.intercept_all(FAULTS["HTTP 500"])
    await crawl(server)
    site.intercept_all(None)
    time_machine.shift(timedelta(minutes=11))

    await crawl(server)

    assert (await fetch_status(session, server)).failing_since is None


async def test_keeps_the_pages_read_before_a_failure(site, crawl):
    site.stalls = [build_stall(build_stall_listing()) for _ in range(15)]
    site.intercept = lambda query: FAULTS["HTTP 500"] if query["curpage"] == "2" else None

    assert len(await crawl(GameServer.ROZ)) == 10


async def test_shop_that_always_fails_does_not_block_the_others(site, crawl, time_machine):
    site.stalls = [build_stall(build_stall_listing()) for _ in range(3)]
    broken_id = str(site.stalls[-1].vendor_id)
    site.intercept = lambda query: FAULTS["HTTP 500"] if query.get("id") == broken_id else None
    await crawl(GameServer.RO)
    time_machine.shift(timedelta(minutes=2))

    assert len(await crawl(GameServer.RO)) == 2


async def test_keyword_stays_due_while_another_server_paused_the_host(site, crawl, time_machine):
    site.stalls = [build_stall(build_stall_listing())]
    site.intercept_all(FAULTS["HTTP 500"])
    await crawl(GameServer.RO)
    await crawl(GameServer.ROZ)
    site.intercept_all(None)
    time_machine.shift(2)

    assert len(await crawl(GameServer.ROZ)) == 1
