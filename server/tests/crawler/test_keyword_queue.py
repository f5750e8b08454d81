from datetime import timedelta

import pytest

from stallwatch.crawler.search_terms import select_safe_term
from stallwatch.game_server import GameServer
from stallwatch.market.search_demand import list_pending_demands, request_crawl
from tests.crawler.scripted_site import build_stall, build_stall_listing, reply_with
from tests.factories.accounts import create_user
from tests.factories.alerts import create_rule
from tests.factories.catalog import create_item

ROZ = GameServer.ROZ


@pytest.fixture
def search(session, settings):
    async def request_keyword(keyword):
        await request_crawl(
            session, settings=settings, server=ROZ, keyword=keyword, client_address=keyword
        )
        await session.commit()

    return request_keyword


@pytest.fixture
def crawl_terms(site, crawl):
    """Return a function that runs the RoZ job and returns the terms that it searched for."""

    async def run_crawl_job():
        site.requests.clear()
        await crawl(ROZ)
        return site.get_requested_values("itemFullName")

    return run_crawl_job


async def test_searches_alert_keywords_then_searches_then_seeds(session, search, crawl_terms):
    await search("Oridecon")
    await create_rule(session, await create_user(session), keyword="+7 Katana [4]")

    assert await crawl_terms() == ["Katana", "Oridecon", "Elunium"]


async def test_ignores_disabled_rules_and_other_servers(session, crawl_terms):
    user = await create_user(session)
    await create_rule(session, user, keyword="Katana", enabled=False)
    await create_rule(session, user, keyword="Blade", server=GameServer.RO)

    assert await crawl_terms() == ["Elunium"]


async def test_every_class_has_a_share_of_the_first_round(session, search, crawl_terms):
    user = await create_user(session)
    for number in range(8):
        await create_rule(session, user, keyword=f"alert {number}")
        await search(f"search {number}")

    classes = [term.split()[0] for term in await crawl_terms()]

    assert classes[:6] == ["alert", "alert", "alert", "search", "search", "Elunium"]
    assert len(classes) == 17


async def test_keyword_of_several_classes_is_searched_once(session, search, crawl_terms):
    await search("ELUNIUM")
    await create_rule(session, await create_user(session), keyword="elunium")

    assert await crawl_terms() == ["elunium"]


async def test_alert_keyword_is_due_sooner_than_a_seed(session, crawl_terms, time_machine):
    await create_rule(session, await create_user(session), keyword="Katana")
    await crawl_terms()
    assert await crawl_terms() == []

    time_machine.shift(timedelta(minutes=2))

    assert await crawl_terms() == ["Katana"]


@pytest.mark.parametrize("handler", [None, reply_with(status=500)], ids=["success", "failure"])
async def test_attempt_ends_the_pending_search(site, session, search, crawl, handler):
    await search("Oridecon")
    site.intercept_all(handler)

    await crawl(ROZ)

    assert await list_pending_demands(session, server=ROZ) == []


@pytest.mark.parametrize(
    ("keyword", "expected"),
    [
        ("Elunium", ["Elunium", "고급 에르늄"]),
        ("고급에르늄", ["고급에르늄", "고급 에르늄"]),
        ("에르늄", ["에르늄"]),
    ],
)
async def test_adds_the_name_seen_for_the_item(
    site, session, settings, search, crawl_terms, keyword, expected
):
    await create_item(session, id=985, name="Elunium")
    site.stalls = [build_stall(build_stall_listing(item_id=985, item_name="고급 에르늄"))]
    settings.crawl_seed_keywords = ["고급"]
    await crawl_terms()

    await search(keyword)

    assert await crawl_terms() == expected


async def test_wildcard_search_sends_no_request(search, settings, crawl_terms):
    settings.crawl_seed_keywords = []
    await search("%%")

    assert await crawl_terms() == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Mr. Smile", "Mr. Smile"),
        ("왕관(기사)", "왕관(기사)"),
        ("Adventurer's Suit", "Adventurer"),
        ("10% Potion", "Potion"),
        ("a" * 60, "a" * 50),
        ("a%b_c", None),
    ],
)
def test_sends_only_the_longest_safe_part(text, expected):
    assert select_safe_term(text) == expected
