from datetime import timedelta

import pytest

from stallwatch.catalog.models import ItemCategory
from stallwatch.market.jobs import expire_listings
from tests.factories.catalog import create_item
from tests.factories.market import create_listing


@pytest.fixture(autouse=True)
async def items(session):
    await create_item(session, id=985, name="Elunium")
    await create_item(session, id=4001, name="Poring Card", category=ItemCategory.CARD)
    await create_item(session, id=4005, name="Santa Poring Card", category=ItemCategory.CARD)
    await create_item(session, id=741, name="Poring Doll")
    await create_listing(session, item_id=741, item_name="Poring Doll")
    await create_listing(session, item_id=909, item_name="젤로피")


@pytest.fixture
def get_suggestions(get_json):
    async def request_suggestions(**parameters):
        items = (await get_json("/market/suggestions", **parameters))["items"]
        return [(item["name"], item["listingCount"]) for item in items]

    return request_suggestions


async def test_ranks_listed_items_then_prefixes_first(get_suggestions):
    expected = [("Poring Doll", 1), ("Poring Card", 0), ("Santa Poring Card", 0)]

    assert await get_suggestions(q="+7 porin") == expected


async def test_suggests_name_known_only_from_listings(get_suggestions):
    assert await get_suggestions(q="젤로") == [("젤로피", 1)]


async def test_forgets_name_of_sold_out_listing(clock, job_context, get_suggestions):
    clock.shift(timedelta(minutes=31))
    await expire_listings(job_context)

    assert await get_suggestions(q="젤로") == []


async def test_filters_by_category(get_suggestions):
    assert await get_suggestions(q="poring", category="card", limit=1) == [("Poring Card", 0)]


async def test_blank_query_suggests_nothing(get_suggestions):
    assert await get_suggestions(q=" ") == []


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("elunum", "Elunium"),
        ("eulnium", "Elunium"),
        ("porign card", "Poring Card"),
        ("snata por", "Santa Poring Card"),
        ("젤로비", "젤로피"),
        ("elunium", None),
        ("wizard staff", None),
    ],
)
async def test_corrects_only_misspelled_query(get_json, query, expected):
    assert (await get_json("/listings", q=query))["didYouMean"] == expected
