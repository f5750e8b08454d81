"""One API process and one worker reach PostgreSQL through a proxy, and are never restarted."""

import asyncio

import pytest

from tests.factories.settings import build_settings
from tests.faults.alert_state import create_matches, fetch_event_references, wait_until_delivered
from tests.faults.database_proxy import DatabaseProxy, run_database_proxy
from tests.faults.locks import hold_lock, wait_until_connected
from tests.faults.processes import open_socket, run_api, run_worker, wait_for_message

UNAVAILABLE = (503, "service_unavailable")
FAULTS = [DatabaseProxy.cut, DatabaseProxy.hang]


@pytest.fixture(scope="module")
async def processes(database_url, engine):
    async with run_database_proxy(database_url) as proxy:
        settings = build_settings(proxy.database_url)
        async with run_worker(settings), run_api(settings) as api:
            yield proxy, api


@pytest.fixture
async def api(processes, engine, session):
    await wait_until_connected(engine, 2)
    return processes[1]


@pytest.fixture
async def proxy(processes, engine):
    proxy = processes[0]
    yield proxy
    # The next test starts with new control connections, whose state it can observe.
    proxy.cut()
    await wait_until_connected(engine, 0)
    await proxy.restore()


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize("start_fault", FAULTS)
async def test_running_and_new_requests_get_503(api, proxy, engine, member_headers, start_fault):
    async with hold_lock(engine, "LOCK TABLE posts") as wait_until_blocked:
        running_request = asyncio.create_task(api.get("/posts", headers=member_headers))
        await wait_until_blocked()

        start_fault(proxy)
        responses = await asyncio.gather(running_request, *(api.get("/health") for _ in range(5)))

    assert [get_error(response) for response in responses] == [UNAVAILABLE] * 6


@pytest.mark.parametrize("start_fault", FAULTS)
async def test_requests_and_signals_recover(api, proxy, session, member_headers, start_fault):
    async with open_socket(api, member_headers) as socket:
        start_fault(proxy)
        assert get_error(await api.get("/health")) == UNAVAILABLE

        await proxy.restore()
        # A reconnected process reports every kind of change, since it may have missed any.
        for message_type in ("inboxChanged", "marketChanged", "marketChanged"):
            await wait_for_message(socket, message_type)
        await create_matches(session, 1)

        assert (await wait_for_message(socket, "marketChanged"))["server"] == "RO"
    responses = await asyncio.gather(*(api.get("/health") for _ in range(10)))
    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize("start_fault", FAULTS)
async def test_interrupted_matching_stores_each_event_once(
    api, proxy, engine, session, rule, start_fault
):
    async with hold_lock(engine, "SELECT FROM alert_rules FOR UPDATE") as wait_until_blocked:
        listing_ids = await create_matches(session, 3)
        await wait_until_blocked()
        start_fault(proxy)
    listing_ids += await create_matches(session, 2)

    await proxy.restore()
    await wait_until_delivered(engine)

    assert await fetch_event_references(engine) == listing_ids
