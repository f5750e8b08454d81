from datetime import date, timedelta

import pytest
from sqlalchemy import select

from stallwatch.market.jobs import clean_up_market, expire_listings, update_price_points
from stallwatch.market.models import PricePointTask
from stallwatch.market.source_status import record_source_failure
from tests.factories.catalog import create_item
from tests.factories.market import (
    create_listing,
    create_listings,
    create_price_history,
    create_price_point,
)

BLADE = {"item_id": 1108, "item_name": "Blade", "slots": 4}


@pytest.fixture
def get_points(job_context, get_json):
    """Return a function that runs the price point job and then requests an item's points."""

    async def request_points(item_id=4001, **parameters):
        await update_price_points(job_context)
        return (await get_json(f"/items/{item_id}/history", **parameters))["points"]

    return request_points


async def test_freak_price_is_left_out_of_point(session, get_points):
    await create_listings(session, [1, 400_000, 420_000, 450_000, 480_000])

    assert await get_points() == [
        {"date": "2026-12-07", "min": 400_000, "median": 435_000, "max": 480_000, "count": 4}
    ]


async def test_fewer_than_five_listings_have_no_outlier(session, get_points):
    await create_listings(session, [1, 400_000, 420_000, 450_000])

    assert (await get_points())[0]["min"] == 1


async def test_refine_levels_are_not_mixed(session, get_points):
    await create_listings(session, [10_000, 12_000], **BLADE)
    await create_listing(session, **BLADE, refine=7, price=2_000_000)

    assert [point["min"] for point in await get_points(1108, refine=7)] == [2_000_000]
    assert [point["max"] for point in await get_points(1108)] == [12_000]


async def test_outage_day_is_gap_with_notice(session, clock, job_context, get_json, get_points):
    await create_listing(session, id="a", price=500_000)
    clock.shift(timedelta(days=1))
    await record_source_failure(session, server="RoZ")
    await session.commit()
    await expire_listings(job_context)
    tuesday_source = (await get_json("/listings"))["source"]
    clock.shift(timedelta(days=1))
    await create_listing(session, id="a", price=520_000)

    points = [(point["date"], point["median"]) for point in await get_points()]

    assert points == [("2026-12-07", 500_000), ("2026-12-09", 520_000)]
    assert tuesday_source["failingSince"] == "2026-12-08T03:00:00Z"


async def test_listing_counts_once_a_day_at_last_price(session, get_points):
    await create_listing(session, id="a", price=500)
    await get_points()
    await create_listing(session, id="a", price=400)

    assert [(point["median"], point["count"]) for point in await get_points()] == [(400, 1)]


async def test_unchanged_listing_counts_on_each_market_day(session, clock, get_points):
    clock.shift(timedelta(hours=11, minutes=59))
    await create_listing(session, id="a")
    clock.shift(timedelta(minutes=2))
    await create_listing(session, id="a")

    assert [point["date"] for point in await get_points()] == ["2026-12-07", "2026-12-08"]


async def test_late_clock_does_not_replace_point_of_ended_day(session, clock, get_points):
    clock.shift(timedelta(hours=11, minutes=59, seconds=50))
    await create_listing(session)
    clock.shift(timedelta(seconds=15))
    await get_points()
    clock.shift(timedelta(seconds=-10))
    await create_listing(session)
    clock.shift(timedelta(minutes=5))

    assert [point["count"] for point in await get_points()] == [2]


async def test_sold_out_listing_still_counts_that_day(session, clock, job_context, get_points):
    await create_listing(session, price=100)
    clock.shift(timedelta(hours=1))
    await expire_listings(job_context)
    await create_listing(session, price=300)

    assert [point["median"] for point in await get_points()] == [200]


async def test_repriced_listing_with_new_id_counts_once(session, clock, get_points):
    await create_listing(session, seller_name="Ann", price=500)
    clock.shift(timedelta(minutes=10))
    await create_listing(session, seller_name="Ann", price=400)

    assert [(point["median"], point["count"]) for point in await get_points()] == [(400, 1)]


async def test_simultaneous_listings_of_one_seller_all_count(session, get_points):
    await create_listings(session, [400, 500], seller_name="Ann")

    assert (await get_points())[0]["count"] == 2


async def test_identical_listings_in_consecutive_batches_all_count(session, clock, get_points):
    await create_listing(session, seller_name="Ann")
    clock.shift(timedelta(seconds=3))
    await create_listing(session, seller_name="Ann")

    assert (await get_points())[0]["count"] == 2


async def test_reopened_listing_at_same_price_counts_once(session, clock, get_points):
    await create_listing(session, seller_name="Ann")
    clock.shift(timedelta(minutes=10))
    await create_listing(session, seller_name="Ann")

    assert (await get_points())[0]["count"] == 1


async def test_older_listing_of_seller_counts_once_seen_again(session, clock, get_points):
    await create_listing(session, id="older", seller_name="Ann", price=500)
    clock.shift(timedelta(minutes=5))
    await create_listing(session, seller_name="Ann", price=400)
    await get_points()
    clock.shift(timedelta(minutes=5))

    await create_listing(session, id="older", seller_name="Ann", price=500)

    assert [(point["median"], point["count"]) for point in await get_points()] == [(450, 2)]


async def test_item_leaves_queue_when_replaced_listing_expires(session, clock, job_context):
    for price in (500, 400):
        await create_listing(session, seller_name="Ann", price=price)
        clock.shift(timedelta(minutes=20))
    await expire_listings(job_context)

    await update_price_points(job_context)

    assert await session.scalar(select(PricePointTask)) is None


@pytest.mark.parametrize(
    "fields",
    [
        {"enchants": ["Sharp 2"]},
        {"options": [{"name": "ATK", "value": 18}]},
        {"grade": "A"},
        {"maker_name": "Smith"},
        {"has_details": False},
    ],
)
async def test_special_or_unread_equipment_is_in_no_variant(session, get_points, fields):
    await create_listing(session, **BLADE, **fields)

    assert (await get_points(1108), await get_points(1108, hasCards=True)) == ([], [])


async def test_item_without_slots_needs_no_details(session, get_points):
    await create_listing(session, has_details=False)

    assert len(await get_points()) == 1


async def test_point_moves_when_listing_changes_variant(session, get_points):
    await create_listing(session, id="a", **BLADE)
    await get_points(1108)
    await create_listing(session, id="a", **BLADE, cards=[4035])

    assert (len(await get_points(1108)), len(await get_points(1108, hasCards=True))) == (0, 1)


@pytest.mark.parametrize("days", [7, 30, 90])
async def test_period_includes_today(session, get_points, days):
    for age in (days - 1, days):
        await create_price_point(session, date=date(2026, 12, 7) - timedelta(age), median=age)

    assert [point["median"] for point in await get_points(days=days)] == [days - 1]


async def test_rejects_other_period(client):
    response = await client.get("/items/4001/history?server=RO&days=8")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["days"])


async def test_history_describes_variants_and_reference_price(session, get_json):
    await create_price_history(session, [100, 300, 200])
    await create_price_history(session, [900], refine=7, has_cards=True)

    history = await get_json("/items/4001/history")

    assert (history["today"], history["referencePrice"]) == ("2026-12-07", 200)
    assert history["variants"] == [
        {"refine": 0, "hasCards": False, "pointCount": 3},
        {"refine": 7, "hasCards": True, "pointCount": 1},
    ]


async def test_item_outside_catalog_is_named_by_its_listings(session, get_json):
    await create_listing(session, item_id=300001, item_name="새 카드")

    item = (await get_json("/items/300001/history"))["item"]

    assert (item["name"], item["category"]) == ("새 카드", "card")


async def test_cleanup_keeps_points_of_longest_period(session, job_context, get_points):
    await create_price_point(session, date=date(2026, 12, 7) - timedelta(89), median=5)

    await clean_up_market(job_context)

    assert len(await get_points(days=90)) == 1


async def test_overviews_cover_listed_and_unlisted_items(session, job_context, get_json):
    await create_item(session, id=985, name="Elunium")
    await create_price_history(session, [9_000, 500, 480, 470, 460, 455, 452])
    await create_listings(session, [440, 460])
    await update_price_points(job_context)

    card, ore = (await get_json("/market/items", itemIds=[4001, 985, 4001]))["items"]

    assert card["sparkline"] == [500, 480, 470, 460, 455, 452, 450]
    assert (card["lowestPrice"], card["listingCount"], card["changePercent"]) == (440, 2, -10)
    assert (ore["name"], ore["lowestPrice"], ore["changePercent"]) == ("Elunium", None, None)


async def test_overviews_refuse_more_than_100_items(client):
    parameters = {"server": "RO", "itemIds": list(range(1, 102))}

    response = await client.get("/market/items", params=parameters)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["itemIds"])
