import pytest

from stallwatch.catalog.seed_catalog import load_seed_catalog
from stallwatch.catalog.storage import replace_catalog

APPLE_ID = 512
PORING_ID = 1002


@pytest.fixture
async def stored_seed_catalog(session):
    await load_seed_catalog(session)
    await session.commit()


@pytest.fixture
async def stored_imported_catalog(session, imported_catalog):
    await replace_catalog(session, catalog=imported_catalog)
    await session.commit()


async def fetch_ids(client, path, **parameters):
    response = await client.get(path, params=parameters)
    return [row["id"] for row in response.json()["items"]]


@pytest.mark.usefixtures("stored_seed_catalog")
class TestSeedCatalog:
    async def test_monster_lists_both_rows_of_repeated_drop(self, client):
        drops = (await client.get(f"/monsters/{PORING_ID}")).json()["drops"]
        assert [drop["rate"] for drop in drops if drop["itemId"] == APPLE_ID] == [10, 1.5]

    async def test_item_lists_both_rows_of_repeated_drop(self, client):
        drops = (await client.get(f"/items/{APPLE_ID}")).json()["droppedBy"]
        assert [drop["rate"] for drop in drops if drop["monsterId"] == PORING_ID] == [10, 1.5]

    async def test_item_lists_best_rate_first(self, client):
        rates = [drop["rate"] for drop in (await client.get("/items/985")).json()["droppedBy"]]
        assert len(rates) > 1
        assert rates == sorted(rates, reverse=True)

    async def test_card_keeps_its_smallest_rate(self, client):
        assert (await client.get("/items/4001")).json()["droppedBy"][0]["rate"] == 0.01

    async def test_weight_is_decimal(self, client):
        assert (await client.get("/items/1750")).json()["weight"] == 0.1


@pytest.mark.usefixtures("stored_imported_catalog")
class TestSearch:
    async def test_ignores_case_and_spaces(self, client):
        assert await fetch_ids(client, "/items", q=" BLOBcard") == [90004]

    @pytest.mark.parametrize("query", ["%", "_", "\\"])
    async def test_treats_wildcard_as_text(self, client, query):
        assert await fetch_ids(client, "/items", q=query) == []

    async def test_filters_items_by_type(self, client):
        assert await fetch_ids(client, "/items", type="Weapon") == [90002, 90003]

    async def test_finds_monster_by_alias(self, client):
        assert await fetch_ids(client, "/monsters", q="puddle") == [9001]

    @pytest.mark.parametrize(
        "filters", [{"element": "Water"}, {"race": "Plant"}, {"size": "Medium"}]
    )
    async def test_filters_monsters(self, client, filters):
        assert await fetch_ids(client, "/monsters", **filters) == [9001]

    async def test_continues_after_cursor(self, client):
        cursor = (await client.get("/monsters", params={"limit": 2})).json()["nextCursor"]
        assert await fetch_ids(client, "/monsters", cursor=cursor) == [9003]


@pytest.mark.parametrize("path", ["/items/1", "/monsters/1"])
async def test_unknown_id_is_not_found(client, path):
    assert (await client.get(path)).status_code == 404


@pytest.mark.parametrize(
    "url", [f"/items/{2**31}", "/items?q=%00", "/items?cursor=forged", "/monsters?race=Robot"]
)
async def test_rejects_invalid_parameter(client, url):
    assert (await client.get(url)).status_code == 422
