from dataclasses import replace
from datetime import timedelta

from dev.fakes.stall_site.stalls import SlotItem
from stallwatch.catalog.models import ItemCategory
from stallwatch.game_server import GameServer
from tests.crawler.scripted_site import build_stall, build_stall_listing
from tests.factories.catalog import create_item

RO = GameServer.RO


async def test_sweeps_every_vendor_page(site, crawl):
    site.stalls = [build_stall(build_stall_listing()) for _ in range(23)]

    assert len(await crawl(RO)) == 23


async def test_stores_the_stall_with_its_listing(site, crawl):
    site.stalls = [build_stall(build_stall_listing(), seller_name="Nell", map_code="payon")]

    [listing] = await crawl(RO)

    assert (listing.server, listing.seller_name, listing.stall_title) == (RO, "Nell", "Ores")
    assert (listing.map, listing.x, listing.y) == ("payon", 150, 120)


async def test_identical_rows_are_separate_listings(site, crawl):
    site.stalls = [build_stall(build_stall_listing(), build_stall_listing())]

    assert len(await crawl(RO)) == 2


async def test_id_survives_a_partial_sale_and_a_new_vendor_id(site, crawl, time_machine):
    site.stalls = [build_stall(build_stall_listing(quantity=30), seller_name="Nell")]
    await crawl(RO)
    site.stalls = [build_stall(build_stall_listing(quantity=12), seller_name="Nell")]
    time_machine.shift(timedelta(minutes=2))

    assert [listing.quantity for listing in await crawl(RO)] == [12]


async def test_reads_a_shop_whose_vendor_id_passed_to_another_seller(site, crawl, time_machine):
    site.stalls = [build_stall(build_stall_listing(price=1), seller_name="Nell")]
    await crawl(RO)
    site.stalls = [replace(site.stalls[0], seller_name="Bram")]
    time_machine.shift(timedelta(minutes=2))

    assert {listing.seller_name for listing in await crawl(RO)} == {"Nell", "Bram"}


async def test_poll_reads_one_list_page_and_only_the_new_shop(site, crawl, time_machine):
    site.stalls = [build_stall(build_stall_listing()) for _ in range(21)]
    await crawl(RO)
    site.requests.clear()
    site.stalls.append(build_stall(build_stall_listing()))
    time_machine.shift(timedelta(minutes=2))

    await crawl(RO)

    assert site.get_requested_values("p") == ["1"]
    assert site.get_requested_values("id") == [str(site.stalls[-1].vendor_id)]


async def test_new_shop_does_not_wait_for_the_sweep_to_end(site, crawl, time_machine):
    site.stalls = [build_stall(build_stall_listing()) for _ in range(25)]
    new_stall = build_stall(build_stall_listing())

    def open_stall_during_sweep(query):
        if "id" in query and new_stall not in site.stalls:
            site.stalls.append(new_stall)
            time_machine.shift(timedelta(minutes=1))

    site.intercept = open_stall_during_sweep
    await crawl(RO)

    assert site.get_requested_values("id")[1] == str(new_stall.vendor_id)


async def test_refreshes_a_known_shop_before_its_listings_expire(site, crawl, time_machine):
    site.stalls = [build_stall(build_stall_listing())]
    first_seen_at = (await crawl(RO))[0].seen_at
    time_machine.shift(timedelta(minutes=11))

    assert (await crawl(RO))[0].seen_at - first_seen_at >= timedelta(minutes=11)


async def test_tells_cards_from_enchants_by_catalog_then_by_name(site, crawl, session):
    await create_item(session, id=4001, type="Card", category=ItemCategory.CARD)
    await create_item(session, id=4700, type="Card", subtype="Enchant")
    known_items = (SlotItem(4001, "Carta Poring"), SlotItem(4700, "Power Card"))
    unknown_items = (SlotItem(90001, "Custom Card"), SlotItem(90002, "Sharp 3"))
    site.stalls = [
        build_stall(
            build_stall_listing(price=1, slot_items=known_items),
            build_stall_listing(price=2, slot_items=unknown_items),
        )
    ]

    listings = await crawl(RO)

    assert [[card["item_id"] for card in row.cards] for row in listings] == [[4001], [90001]]
    assert [row.enchants for row in listings] == [["Power Card"], ["Sharp 3"]]


async def test_forged_item_belongs_to_no_price_variant(site, crawl):
    site.stalls = [build_stall(build_stall_listing(maker_name="Bram", element="Fire"))]

    [listing] = await crawl(RO)

    assert (listing.maker_name, listing.has_cards) == ("Bram", None)


async def test_skips_a_row_with_values_out_of_range(site, crawl):
    rows = [{"price": 0}, {"refine": 99}, {"quantity": 2**40}, {"price": 7}]
    site.stalls = [build_stall(*(build_stall_listing(**values) for values in rows))]

    assert [listing.price for listing in await crawl(RO)] == [7]
