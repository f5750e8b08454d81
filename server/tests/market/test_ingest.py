import asyncio
import json

import pytest

from stallwatch.catalog.models import ItemCategory
from stallwatch.market.ingest import IngestCounts
from stallwatch.market.match_queue import claim_match_batch
from tests.factories.catalog import create_item
from tests.factories.market import build_listing, create_listing, store_listings

AUTHORIZATION = {"Authorization": "Bearer test-ingest-token"}
BLADE = {"id": "a", "item_id": 1108, "item_name": "Blade", "slots": 4}
FEED_ROW = {
    "id": "a",
    "server": "RoZ",
    "itemId": 1108,
    "itemName": "Blade",
    "refine": 7,
    "cards": [],
    "enchants": ["Sharp 2"],
    "options": [{"name": "ATK", "value": 18}],
    "price": 640_000,
    "quantity": 1,
    "stallTitle": "PvP <starter> kit",
    "map": "prontera",
    "x": 152,
    "y": 98,
}


async def post_listings(client, listings):
    # `json.dumps` escapes lone surrogates, which httpx refuses to encode.
    return await client.post(
        "/ingest/listings",
        content=json.dumps({"listings": listings}),
        headers=AUTHORIZATION | {"Content-Type": "application/json"},
    )


async def test_feed_row_is_returned_as_sent(client, get_json):
    response = await post_listings(client, [FEED_ROW])

    assert response.json() == {"acceptedCount": 1, "newCount": 1, "rejected": []}
    assert (await get_json("/listings/a")).items() >= FEED_ROW.items()


async def test_sighting_without_name_keeps_name_of_item_outside_catalog(session, get_json):
    await create_listing(session, id="a", item_id=300001, item_name="새 모자")

    await create_listing(session, id="a", item_id=300001, item_name=None)

    assert (await get_json("/listings/a"))["itemName"] == "새 모자"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("price", 10**30),
        ("price", 0),
        ("price", 1.5),
        ("itemName", "a\x00b"),
        ("stallTitle", "\ud800"),
        ("refine", 21),
        ("server", "iRO"),
        ("cards", [1, 2, 3, 4, 5]),
        ("id", ""),
    ],
)
async def test_malformed_row_is_reported_and_loses_no_other(client, search_ids, field, value):
    response = await post_listings(client, [FEED_ROW | {"id": "b", field: value}, FEED_ROW])

    [rejected] = response.json()["rejected"]
    assert (rejected["index"], list(rejected["fields"])) == (0, [field])
    assert await search_ids() == ["a"]


async def test_row_that_is_no_object_is_reported(client):
    response = await post_listings(client, [None, FEED_ROW])

    assert [list(row["fields"]) for row in response.json()["rejected"]] == [["row"]]


async def test_feed_refuses_more_than_5000_rows(client):
    response = await post_listings(client, [FEED_ROW] * 5001)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["listings"])


@pytest.mark.parametrize("path", ["/ingest/listings", "/ingest/megaphones"])
@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer wrong"}])
async def test_feed_requires_token(client, path, headers):
    assert (await client.post(path, json={}, headers=headers)).status_code == 401


async def test_feed_is_absent_without_configured_token(client, settings):
    settings.ingest_token = None

    assert (await post_listings(client, [FEED_ROW])).status_code == 404


async def test_cards_are_completed_from_catalog(session, get_json):
    await create_item(session, id=4035, name="Hydra Card", category=ItemCategory.CARD)
    cards = [4035, 0, {"name": "hydra card"}, {"name": "새 카드"}, 999]
    await create_listing(session, **BLADE, cards=cards)

    assert (await get_json("/listings"))["items"][0]["cards"] == [
        {"itemId": 4035, "name": "Hydra Card"},
        {"itemId": 4035, "name": "hydra card"},
        {"itemId": None, "name": "새 카드"},
        {"itemId": 999, "name": "#999"},
    ]


async def test_slot_suffix_of_name_becomes_slot_count(session, get_json):
    await create_listing(session, id="a", item_name="Blade [4]")

    listing = await get_json("/listings/a")

    assert (listing["itemName"], listing["slots"]) == ("Blade", 4)


async def test_list_only_sighting_keeps_stored_details(session, get_json):
    details = {"cards": [{"name": "Hydra Card"}], "enchants": ["Sharp 2"], "seller_name": "Ann"}
    await create_listing(session, **BLADE, **details)

    await create_listing(session, **BLADE, has_details=False, price=5, map=None, x=None)

    [listing] = (await get_json("/listings", q="hydra"))["items"]
    expected = {"enchants": ["Sharp 2"], "sellerName": "Ann", "map": "prontera", "x": 152}
    assert listing.items() >= (expected | {"hasDetails": True, "price": 5}).items()


async def test_reused_id_keeps_nothing_of_other_item(session, search_ids):
    await create_listing(session, **BLADE, cards=[{"name": "Hydra Card"}])

    await create_listing(session, id="a", item_id=985, item_name="Elunium", has_details=False)

    assert (await search_ids(q="hydra"), await search_ids(q="elunium")) == ([], ["a"])


async def test_last_of_duplicate_rows_counts(session, get_json):
    await store_listings(session, [build_listing(id="a", price=1), build_listing(id="a", price=2)])

    assert [row["price"] for row in (await get_json("/listings"))["items"]] == [2]


async def test_counts_new_changed_and_unchanged_rows(session):
    await store_listings(session, [build_listing(id="same"), build_listing(id="repriced")])

    counts = await store_listings(
        session, [build_listing(id="same"), build_listing(id="repriced", price=1), build_listing()]
    )

    assert counts == IngestCounts(new_count=1, changed_count=1, unchanged_count=1)


async def test_next_sighting_picks_up_new_catalog_entry(session, search_ids):
    await create_listing(session, id="a", item_id=909, item_name="젤로피")
    await create_item(session, id=909, name="Jellopy")

    await create_listing(session, id="a", item_id=909, item_name="젤로피")

    assert await search_ids(q="jellopy") == ["a"]


async def test_concurrent_feeds_store_each_listing_once(client, session):
    rows = [
        FEED_ROW | {"id": str(index), "server": ("RO", "RoZ")[index % 2]} for index in range(40)
    ]

    await asyncio.gather(*(post_listings(client, batch) for batch in (rows, rows[::-1]) * 2))

    assert (await claim_match_batch(session, limit=1000)).task_count == 40
