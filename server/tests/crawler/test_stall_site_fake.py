import httpx
import pytest

from dev.fakes.stall_site import market as market_module
from dev.fakes.stall_site.app import create_app
from dev.fakes.stall_site.environment import list_seed_keywords
from dev.fakes.stall_site.market import Market
from stallwatch.crawler.fluxcp_parser import parse_shop, parse_vendor_list
from stallwatch.crawler.item_deal_parser import parse_list_page
from stallwatch.game_server import GameServer

PORING_CARD = {"server": "RoZ", "itemId": 4001, "price": 400_000}


@pytest.fixture
async def fake():
    transport = httpx.ASGITransport(create_app(is_empty=True))
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        yield client


async def search_cards(fake):
    response = await fake.get("/itemDeal/itemDealList.asp?svrID=129&itemFullName=card")
    return parse_list_page(response.text).rows


async def test_added_ro_listing_opens_a_shop(fake):
    await fake.post("/control/listings", json=PORING_CARD | {"server": "RO"})

    [vendor] = parse_vendor_list((await fake.get("/?module=vending")).text).vendors
    response = await fake.get(f"/?module=vending&action=viewshop&id={vendor.id}")

    assert [row.item_name for row in parse_shop(response.text).rows] == ["Poring Card"]


async def test_same_id_replaces_the_added_listing(fake):
    await fake.post("/control/listings", json=PORING_CARD | {"id": "7"})
    await fake.post("/control/listings", json=PORING_CARD | {"id": "7", "price": 5})

    assert [(row.listing_id, row.price) for row in await search_cards(fake)] == [("7", 5)]


@pytest.mark.parametrize("status", [401, 429, 500])
async def test_forces_a_status(fake, status):
    await fake.post("/control/replies", json={"status": status})

    assert (await fake.get("/?module=vending")).status_code == status


async def test_delays_replies(fake, monkeypatch):
    delays = []

    async def record_sleep(seconds):
        delays.append(seconds)

    monkeypatch.setattr("dev.fakes.stall_site.app.sleep", record_sleep)
    await fake.post("/control/replies", json={"delaySeconds": 12})
    await fake.get("/?module=vending")

    assert delays == [12]


async def test_reset_removes_faults_and_added_listings(fake):
    await fake.post("/control/listings", json=PORING_CARD)
    await fake.post("/control/replies", json={"status": 500})

    await fake.post("/control/reset")

    assert await search_cards(fake) == []


@pytest.mark.parametrize("is_frozen", [True, False])
def test_market_changes_unless_frozen(monkeypatch, is_frozen):
    monkeypatch.setattr(market_module, "CHANGE_INTERVAL_SECONDS", 0)
    market = Market(GameServer.ROZ, is_frozen=is_frozen, is_empty=False)

    assert (market.list_stalls() == market.list_stalls()) == is_frozen


def test_seed_keywords_find_every_roz_listing():
    stalls = Market(GameServer.ROZ, is_frozen=True, is_empty=False).list_stalls()
    names = {listing.item_name for stall in stalls for listing in stall.listings}
    keywords = list_seed_keywords()

    assert {name for name in names if not any(keyword in name for keyword in keywords)} == set()
