from datetime import datetime

import pytest

from tests.factories.market import MARKET_TIME_ZONE


@pytest.fixture(autouse=True)
def clock(time_machine):
    """Monday 7 December 2026, 12:00 in the market's time zone, until a test shifts it."""
    time_machine.move_to(datetime(2026, 12, 7, 12, tzinfo=MARKET_TIME_ZONE).timestamp(), tick=False)
    return time_machine


@pytest.fixture
def get_json(client):
    """Return a function that requests a path for the RoZ server and expects status 200."""

    async def request_json(path, **parameters):
        response = await client.get(path, params={"server": "RoZ"} | parameters)
        assert response.status_code == 200, response.text
        return response.json()

    return request_json


@pytest.fixture
def search_ids(get_json):
    async def request_ids(**parameters):
        return [row["id"] for row in (await get_json("/listings", **parameters))["items"]]

    return request_ids


@pytest.fixture
def get_all_pages(get_json):
    async def request_pages(path, **parameters):
        page = await get_json(path, **parameters)
        rows = page["items"]
        while page["nextCursor"]:
            page = await get_json(path, **parameters, cursor=page["nextCursor"])
            rows += page["items"]
        return rows

    return request_pages
