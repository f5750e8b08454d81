from datetime import timedelta

import pytest

from stallwatch.catalog.models import ItemCategory
from stallwatch.pagination import encode_cursor
from tests.factories.catalog import create_item
from tests.factories.market import build_listing, create_listing, create_listings, store_listings

BLADE = {"item_id": 1108, "item_name": "Blade", "slots": 4}


async def test_returns_only_selected_server(session, get_json):
    await create_listing(session, server="RO", item_id=985, item_name="Elunium")
    await create_listing(session, server="RoZ", item_id=985, item_name="Elunium")

    page = await get_json("/listings", q="Elunium")

    assert [row["server"] for row in page["items"]] == ["RoZ"]


@pytest.mark.parametrize("query", ["", "poring"])
@pytest.mark.parametrize(
    ("prices", "expected"),
    [
        ([900, 100, 200], {"count": 3, "min": 100, "median": 200, "max": 900}),
        ([100, 201, 300, 900], {"count": 4, "min": 100, "median": 250, "max": 900}),
        (
            [10**15, 10**15 - 1],
            {"count": 2, "min": 10**15 - 1, "median": 10**15 - 1, "max": 10**15},
        ),
        ([], {"count": 0, "min": None, "median": None, "max": None}),
    ],
)
async def test_summary_covers_all_pages(session, get_json, query, prices, expected):
    await create_listings(session, prices)

    assert (await get_json("/listings", q=query, limit=1))["summary"] == expected


async def test_listing_with_several_matching_names_counts_once(session, get_json):
    await create_listing(session, **BLADE, cards=[{"name": "Hydra Card"}, {"name": "Andre Card"}])

    page = await get_json("/listings", q="card")

    assert (len(page["items"]), page["summary"]["count"]) == (1, 1)


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Poring Card", "PORINGcard"),
        ("Poring Card", "  po ring "),
        ("Poring Card", "\ufeffPoring\u200b Card"),
        ("Poring\u200b Card", "Poring\u200b Card"),
        ("의상\u3164모자", "의상 모자"),
        ("Poring Card", "Ｐｏｒｉｎｇ"),
        ("Angel's Kiss", "angel’s"),
        ("100% Juice", "0%"),
        ("포링 카드", "포링"),
        ("포링 카드", "링"),
        ('A "{b}", c', '"{b}",'),
        ("포링 카드", "\u1111\u1169\u1105\u1175\u11bc"),
    ],
)
async def test_finds_name_as_people_type_it(session, search_ids, name, query):
    await create_listing(session, id="a", item_name=name)

    assert await search_ids(q=query) == ["a"]


@pytest.mark.parametrize("query", ["%", "_", "\\", "p%g", "'; --"])
async def test_treats_sql_characters_literally(session, search_ids, query):
    await create_listing(session)

    assert await search_ids(q=query) == []


async def test_scattered_character_pairs_do_not_match(session, search_ids):
    await create_listing(session, item_name="abxbc")

    assert await search_ids(q="abc") == []


async def test_keyword_does_not_span_two_names(session, search_ids):
    await create_listing(session, **BLADE, cards=[{"name": "Hydra Card"}])

    assert await search_ids(q="blade hydra") == []


async def test_finds_listing_by_catalog_name(session, search_ids):
    await create_item(session, id=909, name="Jellopy")
    await create_listing(session, id="a", item_id=909, item_name="젤로피")

    assert await search_ids(q="Jellopy") == ["a"]


@pytest.fixture
async def equipment(session):
    await create_item(session, id=1108, name="Blade", category=ItemCategory.WEAPON, slots=4)
    await create_item(session, id=4035, name="Hydra Card", category=ItemCategory.CARD)
    await store_listings(
        session,
        [
            build_listing(id="plain", **BLADE, price=100),
            build_listing(id="three", item_id=1107, item_name="Blade", slots=3, price=200),
            build_listing(id="carded", **BLADE, refine=7, cards=[4035], price=300),
            build_listing(id="enchanted", **BLADE, refine=8, enchants=["STR +3"], price=400),
            build_listing(id="loose", item_id=4035, item_name="Hydra Card", price=500),
        ],
    )


@pytest.mark.usefixtures("equipment")
@pytest.mark.parametrize(
    ("parameters", "expected_ids"),
    [
        ({"q": "+7 blade"}, ["carded"]),
        ({"q": "+0 blade"}, ["plain", "three"]),
        ({"q": "+8"}, ["enchanted"]),
        ({"q": "blade [3]"}, ["three"]),
        ({"q": "hydra"}, ["carded", "loose"]),
        ({"q": "str +3"}, ["enchanted"]),
        ({"card": "hydra"}, ["carded"]),
        ({"card": "4035"}, ["carded"]),
        ({"q": "blade", "card": "hydra"}, ["carded"]),
        ({"q": "blade", "card": "hydra", "enchant": "str"}, []),
        ({"enchant": "str+3"}, ["enchanted"]),
        ({"minRefine": 7, "maxRefine": 7}, ["carded"]),
        ({"maxRefine": 0}, ["plain", "three", "loose"]),
        ({"minPrice": 200, "maxPrice": 300}, ["three", "carded"]),
        ({"category": "card"}, ["loose"]),
        ({"itemId": 1107}, ["three"]),
        ({"q": "hydra", "itemId": 4035}, ["loose"]),
    ],
)
async def test_filters_listings(search_ids, parameters, expected_ids):
    assert await search_ids(**parameters) == expected_ids


@pytest.mark.usefixtures("equipment")
async def test_offers_one_chip_per_item_when_several_match(get_json):
    page = await get_json("/listings", q="blade")

    chips = [(item["itemId"], item["listingCount"]) for item in page["matchedItems"]]
    assert (chips, page["matchedItemCount"]) == ([(1108, 3), (1107, 1)], 2)


@pytest.mark.usefixtures("equipment")
async def test_offers_no_chips_for_one_item(get_json):
    assert (await get_json("/listings", q="blade [3]"))["matchedItems"] == []


async def test_newest_sorts_by_first_sighting_and_shows_last(session, clock, get_json):
    clock.shift(timedelta(hours=-3))
    await create_listing(session, id="old")
    clock.shift(timedelta(hours=2, minutes=50))
    await create_listing(session, id="new")
    clock.shift(timedelta(minutes=8))
    await create_listing(session, id="old")

    rows = (await get_json("/listings", sort="newest"))["items"]

    assert [(row["id"], row["firstSeenAt"], row["seenAt"]) for row in rows] == [
        ("new", "2026-12-07T02:50:00Z", "2026-12-07T02:50:00Z"),
        ("old", "2026-12-07T00:00:00Z", "2026-12-07T02:58:00Z"),
    ]


@pytest.mark.parametrize("query", ["", "poring"])
@pytest.mark.parametrize(("sort", "expected_ids"), [("price", "beacdf"), ("newest", "defabc")])
async def test_paging_breaks_ties_by_id(session, clock, get_all_pages, query, sort, expected_ids):
    for batch in ({"c": 2 * 10**12, "b": 1, "a": 2 * 10**12}, {"f": 10**13, "e": 1, "d": 10**13}):
        await store_listings(session, [build_listing(id=key, price=batch[key]) for key in batch])
        clock.shift(timedelta(minutes=1))

    rows = await get_all_pages("/listings", q=query, sort=sort, limit=1)

    assert "".join(row["id"] for row in rows) == expected_ids


async def test_paging_survives_new_cheaper_listing(session, get_json, search_ids):
    await store_listings(
        session, [build_listing(id=str(price), price=price) for price in (2, 3, 4)]
    )
    first_page = await get_json("/listings", limit=2)
    await create_listing(session, price=1)

    assert await search_ids(cursor=first_page["nextCursor"]) == ["4"]


async def test_unknown_item_gets_category_and_icon_from_its_name(session, get_json):
    await create_listing(session, item_id=300001, item_name="새 카드")

    [row] = (await get_json("/listings"))["items"]

    assert (row["category"], row["catalogName"]) == ("card", None)
    assert row["icon"]


@pytest.mark.parametrize(
    ("parameters", "field"),
    [
        ({"server": "RO2"}, "server"),
        ({"q": "a\x00b"}, "q"),
        ({"q": "a" * 101}, "q"),
        ({"maxPrice": "9" * 30}, "maxPrice"),
        ({"minPrice": 5, "maxPrice": 4}, "maxPrice"),
        ({"minRefine": 5, "maxRefine": 4}, "maxRefine"),
        ({"minRefine": 21}, "minRefine"),
        ({"itemId": 2**31}, "itemId"),
        ({"limit": 101}, "limit"),
        ({"sort": "cheap"}, "sort"),
        ({"cursor": "forged"}, "cursor"),
        ({"cursor": encode_cursor([10**30, "a"])}, "cursor"),
        ({"cursor": encode_cursor([5, "a\x00"])}, "cursor"),
        ({"cursor": encode_cursor([5, "a"]), "sort": "newest"}, "cursor"),
    ],
)
async def test_bad_parameter_is_named(client, parameters, field):
    response = await client.get("/listings", params={"server": "RO"} | parameters)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


@pytest.mark.usefixtures("equipment")
@pytest.mark.parametrize(
    ("rule", "expected_count"),
    [
        ({"keyword": "+7 blade"}, 2),
        ({"keyword": "+7 blade", "minRefine": 8}, 1),
        ({"keyword": "blade [4]", "maxPrice": 300}, 2),
        ({"keyword": "Hydra Card"}, 2),
        ({"keyword": "히드라 카드", "itemId": 4035}, 1),
        ({"keyword": "blade", "isCostumeOnly": True}, 0),
    ],
)
async def test_counts_matches_of_alert_rule(get_json, rule, expected_count):
    assert await get_json("/market/match-count", **rule) == {"count": expected_count}
