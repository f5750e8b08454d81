"""Two workers or two API processes share one database."""

import asyncio
from contextlib import AsyncExitStack
from ipaddress import ip_network

import pytest
import websockets
from sqlalchemy import update

from stallwatch.accounts.sign_in import CODES_PER_CLIENT
from stallwatch.cli import MAX_SOCKET_MESSAGE_BYTES
from stallwatch.community.posts import POST_RATE_LIMIT
from stallwatch.rate_limits.models import RateLimitCounter
from tests.crawler.scripted_site import HangingPage
from tests.factories.settings import build_settings
from tests.faults.alert_state import (
    count_pushed_matches,
    create_matches,
    fetch_event_references,
    wait_until_delivered,
)
from tests.faults.locks import fetch_job_lock_holders, fetch_values, wait_until_connected
from tests.faults.processes import open_socket, run_api, run_worker, wait_for_message, wait_until

API_COUNT = 2
POST = {"board": "free", "title": "Where to farm Elunium", "body": "Any tips?"}


@pytest.fixture(scope="module")
async def apis(database_url, engine):
    """Clients of two API processes. Only the second process trusts loopback as its proxy."""
    settings = build_settings(database_url)
    async with AsyncExitStack() as resources:
        clients = []
        for proxy_network in ("192.0.2.0/24", "127.0.0.1"):
            settings.trusted_proxies = [ip_network(proxy_network)]
            clients.append(await resources.enter_async_context(run_api(settings)))
        await wait_until_connected(engine, API_COUNT)
        yield clients


@pytest.fixture
async def start_workers(apis, settings, engine):
    """Return a function that starts two workers, and returns once both run jobs."""
    async with AsyncExitStack() as resources:

        async def start_two_workers():
            for _ in range(2):
                await resources.enter_async_context(run_worker(settings))
            await wait_until_connected(engine, API_COUNT + 2)

        yield start_two_workers


async def request_code(api, forwarded_address):
    """Without SMTP_URL, a request within the limits fails with `mail_failed`."""
    response = await api.post(
        "/auth/codes",
        json={"email": "mirelle@example.com"},
        headers={"X-Forwarded-For": forwarded_address},
    )
    return response.json()["code"]


async def exhaust_sign_in_limit(api, session, forwarded_address):
    """Send one request, and make it count as the client's whole quota."""
    await request_code(api, forwarded_address)
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key.startswith(CODES_PER_CLIENT.name))
        .values(hit_count=CODES_PER_CLIENT.max_hits)
    )
    await session.commit()


async def test_job_that_loses_its_lock_stops_and_runs_again_once(start_workers, engine, site):
    page = HangingPage()
    site.intercept_all(page)
    await start_workers()
    await wait_until(lambda: page.request_count)
    [holder_pid] = await fetch_job_lock_holders(engine, "crawl_ro")

    await fetch_values(engine, "SELECT pg_terminate_backend(:pid)", pid=holder_pid)
    await wait_until(lambda: page.request_count > 1)
    await wait_until_connected(engine, API_COUNT + 2)

    assert page.request_count - page.disconnect_count == 1
    # A timeout of the first run, unlike its cancellation, would have been stored as a failure.
    assert not await fetch_values(engine, "SELECT 1 FROM crawl_hosts WHERE failure_count > 0")
    # A second concurrent run would be waiting for the host's row.
    query = """SELECT pid FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event = 'transactionid'"""
    assert await fetch_values(engine, query) == []


async def test_two_workers_push_once_per_window(start_workers, engine, session, rule, relay):
    await start_workers()
    listing_ids = await create_matches(session, 1)
    await wait_until_delivered(engine)

    for _ in range(10):
        listing_ids += await create_matches(session, 1)
    await wait_until(
        lambda: fetch_values(engine, "SELECT 1 FROM push_outbox WHERE pending_count = 10")
    )

    assert await fetch_event_references(engine) == listing_ids
    assert count_pushed_matches(relay) == [1]


async def test_sockets_on_both_processes_get_signals(apis, settings, session, rule, member_headers):
    async with (
        open_socket(apis[0], member_headers) as first_socket,
        open_socket(apis[1], member_headers) as second_socket,
    ):
        sockets = (first_socket, second_socket)
        await create_matches(session, 1)
        messages = [await wait_for_message(socket, "marketChanged") for socket in sockets]
        async with run_worker(settings):
            messages += [await wait_for_message(socket, "inboxChanged") for socket in sockets]

    assert (
        messages == [{"type": "marketChanged", "server": "RO"}] * 2 + [{"type": "inboxChanged"}] * 2
    )


async def test_write_limit_holds_across_processes(apis, member_headers):
    request_count = POST_RATE_LIMIT.max_hits + 4

    responses = await asyncio.gather(
        *(
            apis[index % API_COUNT].post("/posts", json=POST, headers=member_headers)
            for index in range(request_count)
        )
    )

    statuses = sorted(response.status_code for response in responses)
    assert statuses == [201] * POST_RATE_LIMIT.max_hits + [429] * 4


async def test_sign_in_limit_holds_across_processes(apis, session):
    await exhaust_sign_in_limit(apis[0], session, "127.0.0.1")

    assert await request_code(apis[1], "127.0.0.1") == "rate_limited"


@pytest.mark.parametrize(
    ("api_index", "expected_code"),
    [(0, "rate_limited"), (1, "mail_failed")],
    ids=["untrusted_peer", "trusted_proxy"],
)
async def test_forwarded_address_counts_only_from_trusted_proxy(
    apis, session, api_index, expected_code
):
    await exhaust_sign_in_limit(apis[api_index], session, "198.51.100.1")

    assert await request_code(apis[api_index], "198.51.100.2") == expected_code


async def test_closes_socket_on_oversized_message(apis):
    async with open_socket(apis[0]) as socket:
        await socket.send("x" * (MAX_SOCKET_MESSAGE_BYTES + 1))

        with pytest.raises(websockets.ConnectionClosed) as error:
            await wait_for_message(socket, "authenticated")

    assert error.value.rcvd.code == websockets.CloseCode.MESSAGE_TOO_BIG
