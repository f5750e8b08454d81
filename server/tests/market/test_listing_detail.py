import pytest

from stallwatch.catalog.models import ItemCategory
from tests.factories.catalog import create_item
from tests.factories.market import create_listing, create_listings

BLADE = {"item_id": 1108, "item_name": "Blade", "slots": 4}


@pytest.fixture
async def hydra_card(session):
    effect = "20% more damage to Demi-Human."
    return await create_item(
        session, id=4035, name="Hydra Card", category=ItemCategory.CARD, card_effect=effect
    )


async def test_slotted_card_has_its_effect(session, get_json, hydra_card):
    await create_listing(session, id="a", **BLADE, cards=[4035])

    assert (await get_json("/listings/a"))["cards"] == [
        {"itemId": 4035, "name": "Hydra Card", "effect": hydra_card.card_effect}
    ]


async def test_loose_card_has_its_effect(session, get_json, hydra_card):
    await create_listing(session, id="a", item_id=4035, item_name="Hydra Card")

    assert (await get_json("/listings/a"))["cardEffect"] == hydra_card.card_effect


@pytest.mark.parametrize("path", ["/listings/a", "/listings/a/stall"])
async def test_listing_of_other_server_is_not_found(session, client, path):
    await create_listing(session, id="a", server="RO")

    assert (await client.get(path, params={"server": "RoZ"})).status_code == 404


async def test_id_with_nul_is_rejected(client):
    assert (await client.get("/listings/a%00?server=RO")).status_code == 422


async def test_price_position_compares_with_other_listings_of_variant(session, get_json):
    await create_listings(session, [1, 500, 600, 800, 900], **BLADE, refine=7)
    await create_listings(session, [550, 560], **BLADE)
    await create_listing(session, id="a", **BLADE, refine=7, price=600)

    position = (await get_json("/listings/a"))["pricePosition"]

    assert position == {"sampleSize": 4, "min": 500, "median": 700, "max": 900, "cheaperCount": 1}


async def test_price_position_needs_three_other_listings(session, get_json):
    await create_listings(session, [500, 600])
    await create_listing(session, id="a", price=550)

    assert (await get_json("/listings/a"))["pricePosition"] is None


async def test_stall_holds_listings_that_differ_in_nothing_known(session, get_json, get_all_pages):
    await create_listing(session, id="a", seller_name="Ann")
    await create_listing(session, id="same", seller_name="Ann", price=10**12)
    await create_listing(session, id="same-price", seller_name="Ann", price=10**12)
    await create_listing(session, id="unread", map=None, x=None, y=None, price=1)
    await create_listing(session, id="other-seller", seller_name="Bob")
    await create_listing(session, id="other-position", x=1)
    await create_listing(session, id="other-title", seller_name="Ann", stall_title="Sale")

    rows = await get_all_pages("/listings/a/stall", limit=1)

    assert [row["id"] for row in rows] == ["unread", "same", "same-price"]
    assert (await get_json("/listings/a"))["stallListingCount"] == 3


async def test_listings_without_stall_data_share_no_stall(session, get_json):
    anonymous = {"stall_title": "", "map": None, "x": None, "y": None}
    await create_listing(session, id="a", **anonymous)
    await create_listing(session, id="b", **anonymous)

    assert (await get_json("/listings/a"))["stallListingCount"] == 0
