from datetime import timedelta

import pytest

from stallwatch.game_server import GameServer
from stallwatch.market.search_demand import (
    MAX_PENDING_PER_CLIENT,
    MAX_PENDING_PER_SERVER,
    list_pending_demands,
    mark_keyword_crawled,
    request_crawl,
)


@pytest.fixture(autouse=True)
def configure_sources(settings):
    settings.ro_source_format = "fluxcp"
    settings.roz_source_format = "item_deal"


@pytest.fixture
def is_pending(get_json):
    async def request_search(query, **parameters):
        return (await get_json("/listings", q=query, **parameters))["isCrawlPending"]

    return request_search


async def get_pending_keywords(session):
    return [demand.keyword for demand in await list_pending_demands(session, server=GameServer.ROZ)]


async def test_search_queues_keyword_without_its_filters(session, is_pending):
    assert await is_pending("+7 Orcish Axe [4]")
    assert await get_pending_keywords(session) == ["Orcish Axe"]


async def test_swept_source_is_never_pending(is_pending):
    assert not await is_pending("Elunium", server="RO")


@pytest.mark.parametrize("query", ["", "e", "+7", "e" * 51])
async def test_uncrawlable_keyword_is_not_queued(is_pending, query):
    assert not await is_pending(query)


async def test_crawled_keyword_is_fresh_for_poll_interval(session, settings, clock, is_pending):
    await is_pending("Elunium")
    await mark_keyword_crawled(session, server=GameServer.ROZ, keyword="ELUNIUM")
    await session.commit()

    assert not await is_pending("elunium")
    clock.shift(timedelta(seconds=settings.crawl_poll_interval_seconds))
    assert await is_pending("elunium")


async def test_typing_leaves_only_last_prefix(session, is_pending):
    for query in ("el", "elu", "elun", "eluni", "eluniu", "elunium"):
        await is_pending(query)

    assert await get_pending_keywords(session) == ["elunium"]


async def test_typing_korean_leaves_only_last_prefix(session, is_pending):
    for query in ("젤ㄹ", "젤로", "젤롶", "젤로피"):
        await is_pending(query)

    assert await get_pending_keywords(session) == ["젤로피"]


async def test_one_client_cannot_fill_queue(session, is_pending):
    for index in range(MAX_PENDING_PER_CLIENT):
        await is_pending(f"{index} item")

    assert not await is_pending("one more")
    assert len(await get_pending_keywords(session)) == MAX_PENDING_PER_CLIENT


async def test_queue_is_bounded_across_clients(session, settings):
    for index in range(MAX_PENDING_PER_SERVER + 1):
        await request_crawl(
            session,
            settings=settings,
            server=GameServer.ROZ,
            keyword=f"{index} item",
            client_address=f"client-{index}",
        )

    assert len(await get_pending_keywords(session)) == MAX_PENDING_PER_SERVER


async def test_unserved_request_lapses(session, clock, is_pending):
    await is_pending("Elunium")
    clock.shift(timedelta(minutes=10))

    assert await get_pending_keywords(session) == []
