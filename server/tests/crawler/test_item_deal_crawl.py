from datetime import timedelta

from sqlalchemy import func, select

from dev.fakes.stall_site.item_deal_pages import render_search
from dev.fakes.stall_site.stalls import SlotItem
from stallwatch.game_server import GameServer
from stallwatch.market.models import Listing
from tests.crawler.scripted_site import build_stall, build_stall_listing, reply_with
from tests.factories.accounts import create_user
from tests.factories.alerts import create_rule

ROZ = GameServer.ROZ


async def test_drops_offers_to_buy(site, crawl):
    site.stalls = [
        build_stall(build_stall_listing(price=1), is_buying=True),
        build_stall(build_stall_listing(price=2)),
    ]

    assert [listing.price for listing in await crawl(ROZ)] == [2]


async def test_drops_rows_of_another_world(site, crawl, settings):
    settings.roz_source_world_id = 229
    site.stalls = [build_stall(build_stall_listing())]

    assert await crawl(ROZ) == []


async def test_stops_at_the_page_cap(site, crawl, settings):
    settings.crawl_max_pages_per_keyword = 2
    site.stalls = [build_stall(*(build_stall_listing(price=price) for price in range(1, 26)))]

    assert [listing.price for listing in await crawl(ROZ)] == list(range(1, 21))


async def test_row_that_moves_to_the_next_page_is_stored_once(site, crawl):
    rows = [build_stall_listing(price=price) for price in range(1, 13)]
    site.stalls = [build_stall(*rows)]
    first_page = reply_with(render_search([build_stall(*rows[1:])], "Elunium", 1))
    site.intercept = lambda query: None if "ssi" in query or query["curpage"] == "2" else first_page

    assert [listing.price for listing in await crawl(ROZ)] == list(range(2, 13))


async def test_detail_page_completes_the_listing(site, crawl):
    slot_items = (SlotItem(4035, "히드라 카드"), SlotItem(4702, "STR+3"))
    row = build_stall_listing(slots=4, slot_items=slot_items, options=("ATK +25",))
    site.stalls = [build_stall(row, seller_name="Nell")]

    [listing] = await crawl(ROZ)

    assert [card["name"] for card in listing.cards] == ["히드라 카드"]
    assert (listing.enchants, listing.options[0]["name"]) == (["STR+3"], "ATK +25")
    assert (listing.seller_name, listing.map, listing.x) == ("Nell", "prontera", None)


async def test_reads_a_detail_page_once(site, crawl, time_machine):
    site.stalls = [build_stall(build_stall_listing())]
    await crawl(ROZ)
    time_machine.shift(timedelta(minutes=11))

    [listing] = await crawl(ROZ)

    assert site.get_requested_values("ssi") == [listing.id]
    assert listing.has_details


async def test_failed_detail_read_leaves_equipment_out_of_price_points(site, crawl, time_machine):
    site.stalls = [build_stall(build_stall_listing(slots=4))]
    site.intercept = lambda query: reply_with(status=500) if "ssi" in query else None
    await crawl(ROZ)
    time_machine.shift(timedelta(minutes=11))

    [listing] = await crawl(ROZ)

    assert (listing.has_details, listing.has_cards) == (False, None)
    assert site.get_requested_values("ssi") == [listing.id]


async def test_reads_details_of_alert_matches_then_equipment_first(site, crawl, session):
    await create_rule(session, await create_user(session), keyword="Poring Card")
    material = build_stall_listing(price=1)
    equipment = build_stall_listing(price=2, item_id=2104, item_name="Elunium Shield", slots=1)
    alert_match = build_stall_listing(price=3, item_id=4001, item_name="Poring Card")
    site.stalls = [build_stall(material, equipment, alert_match)]

    await crawl(ROZ)

    assert site.get_requested_values("ssi") == [alert_match.id, equipment.id, material.id]


async def test_details_do_not_hold_up_the_next_keyword(site, crawl, settings):
    settings.crawl_seed_keywords = ["Elunium", "Oridecon"]
    site.stalls = [build_stall(*(build_stall_listing() for _ in range(10)))]

    await crawl(ROZ)

    terms = [request.url.params.get("itemFullName") for request in site.requests]
    assert terms == ["Elunium", *[None] * 6, "Oridecon", *[None] * 4]


async def test_stores_a_page_before_the_next_request(site, crawl, session, monkeypatch):
    monkeypatch.setattr("stallwatch.crawler.crawl_run.FLUSH_INTERVAL_SECONDS", 0)
    site.stalls = [build_stall(*(build_stall_listing() for _ in range(15)))]
    stored_counts = []

    async def count_stored_listings(_reader, _writer):
        stored_counts.append(await session.scalar(select(func.count(Listing.id))))

    site.intercept = lambda query: count_stored_listings if query["curpage"] == "2" else None
    await crawl(ROZ)

    assert stored_counts == [10]
