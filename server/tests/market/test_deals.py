from datetime import timedelta

import pytest

from stallwatch.market.jobs import expire_listings, update_price_points
from tests.factories.market import create_listing, create_listings, create_price_history

BLADE = {"item_id": 1108, "item_name": "Blade", "slots": 4}


@pytest.fixture
def get_deals(get_all_pages):
    async def request_deals(**parameters):
        rows = await get_all_pages("/deals", **parameters)
        return [(row["price"], row["discountPercent"]) for row in rows]

    return request_deals


async def test_new_deal_shows_at_once(session, get_deals, get_json):
    await create_price_history(session, [1000, 1000, 1000])

    await create_listing(session, price=700)

    [row] = (await get_json("/listings"))["items"]
    assert (row["referencePrice"], row["discountPercent"]) == (1000, 30)
    assert await get_deals() == [(700, 30)]


async def test_deal_is_at_least_15_percent_under(session, get_deals):
    await create_price_history(session, [1000, 1000, 1000])
    await create_listings(session, [850, 851])

    assert await get_deals() == [(850, 15)]


async def test_deals_page_largest_discount_first(session, get_deals):
    await create_price_history(session, [1000, 1000, 1000])
    await create_listings(session, [800, 500, 700, 700])

    assert await get_deals(limit=1) == [(500, 50), (700, 30), (700, 30), (800, 20)]


async def test_deals_filter_by_category(session, get_deals):
    await create_listings(session, [700, 1000, 1000, 1000, 1000])

    assert (await get_deals(category="card"), await get_deals(category="armor")) == (
        [(700, 30)],
        [],
    )


@pytest.mark.parametrize(
    ("daily_medians", "live_prices", "expected"),
    [
        ([9000, 9000, 100, 200, 300, 400, 500, 600, 700], [50], 400),
        ([100, 200, 900], [50] * 5, 200),
        ([100, 200], [10, 20, 30, 40, 50], 30),
        ([100, 200], [10, 20, 30, 40], None),
        ([], [1, 400, 420, 450, 480], None),
    ],
)
async def test_reference_price(session, get_json, daily_medians, live_prices, expected):
    await create_price_history(session, daily_medians)
    await create_listings(session, live_prices)

    assert (await get_json("/listings"))["items"][0]["referencePrice"] == expected
    assert (await get_json("/items/4001/history"))["referencePrice"] == expected


async def test_plus_0_item_is_never_deal_against_plus_7_prices(session, get_deals):
    await create_price_history(session, [2_000_000] * 7, item_id=1108, refine=7)
    await create_listings(session, [2_000_000] * 5, **BLADE, refine=7)

    await create_listing(session, **BLADE, price=1_000_000)

    assert await get_deals() == []


@pytest.mark.parametrize("joke_price", [1, 999_999_999])
@pytest.mark.parametrize("daily_medians", [[], [1000, 1000, 1000]])
async def test_one_joke_price_changes_no_verdict(
    session, job_context, get_json, daily_medians, joke_price
):
    async def get_verdicts():
        await update_price_points(job_context)
        rows = (await get_json("/listings", minPrice=2, maxPrice=10_000))["items"]
        return [(row["referencePrice"], row["discountPercent"], row["isOutlier"]) for row in rows]

    await create_price_history(session, daily_medians)
    await create_listings(session, [700, 860, 1000, 1100, 1200])
    verdicts = await get_verdicts()

    await create_listing(session, price=joke_price)

    assert await get_verdicts() == verdicts
    assert verdicts[0] == (1000, 30, False)


async def test_outlier_is_listed_and_flagged_but_no_deal(session, get_json, get_deals):
    await create_price_history(session, [440_000] * 3)
    await create_listings(session, [1, 400_000, 420_000, 450_000, 480_000])

    page = await get_json("/listings")

    assert [row["isOutlier"] for row in page["items"]] == [True, False, False, False, False]
    assert (page["summary"]["min"], await get_deals()) == (1, [])


async def test_carded_listing_is_no_deal(session, get_deals):
    await create_listings(session, [500, 1000, 1000, 1000, 1000], **BLADE, cards=[4035])

    assert await get_deals() == []


async def test_deal_ends_when_repriced(session, get_deals):
    await create_price_history(session, [1000, 1000, 1000])
    await create_listing(session, id="a", price=700)

    await create_listing(session, id="a", price=990)

    assert await get_deals() == []


async def test_deal_ends_when_sold_out(session, clock, job_context, get_deals):
    await create_price_history(session, [1000, 1000, 1000])
    await create_listing(session, price=700)
    clock.shift(timedelta(minutes=31))

    await expire_listings(job_context)

    assert await get_deals() == []


async def test_completed_day_enters_reference_price(session, clock, job_context, get_deals):
    await create_price_history(session, [1000, 1000])
    clock.shift(timedelta(hours=11, minutes=59))
    await create_listing(session, price=700)
    clock.shift(timedelta(minutes=2))

    await update_price_points(job_context)

    assert await get_deals() == [(700, 30)]


async def test_rule_count_with_discount_includes_outliers(session, get_json):
    await create_price_history(session, [1000, 1000, 1000])
    await create_listings(session, [1, 800, 801, 1000, 1000])

    count = await get_json("/market/match-count", keyword="poring", minDiscountPercent=20)

    assert count == {"count": 2}
