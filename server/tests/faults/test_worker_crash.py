"""The worker is stopped in each stage of its work, and a new worker finishes the work."""

from sqlalchemy import text

from dev.fakes.push_relay.relay import Mode
from dev.stack import STALLWATCH_COMMAND, run_process
from tests.crawler.scripted_site import HangingPage, build_stall, build_stall_listing
from tests.faults.alert_state import (
    count_pushed_matches,
    create_matches,
    fetch_event_references,
    wait_until_delivered,
)
from tests.faults.locks import fetch_values, hold_lock
from tests.faults.processes import build_environment, kill_process, run_worker, wait_until


async def test_kill_during_crawl_loses_and_repeats_no_match(settings, engine, rule, site, relay):
    site.stalls = [build_stall(build_stall_listing()) for _ in range(3)]
    last_shop_id = str(site.stalls[0].vendor_id)
    hanging_page = HangingPage()
    site.intercept = lambda query: hanging_page if query.get("id") == last_shop_id else None
    async with run_worker(settings) as worker:
        await wait_until(lambda: hanging_page.request_count)
        kill_process(worker)
    site.intercept_all(None)

    async with run_worker(settings):
        await wait_until(lambda: fetch_values(engine, "SELECT 1 FROM alert_events OFFSET 2"))
        await wait_until(lambda: relay.pushes)

    listing_ids = await fetch_values(engine, "SELECT id FROM listings ORDER BY id")
    assert len(listing_ids) == 3
    assert await fetch_event_references(engine) == listing_ids


async def test_kill_during_matching_loses_and_repeats_no_match(
    settings, engine, session, rule, relay
):
    listing_ids = await create_matches(session, 3)
    # The matcher has deleted its tasks when it reaches this lock, which precedes its events.
    async with (
        hold_lock(engine, "SELECT FROM alert_rules FOR UPDATE") as wait_until_blocked,
        run_worker(settings) as worker,
    ):
        await wait_until_blocked()
        kill_process(worker)

    async with run_worker(settings):
        await wait_until_delivered(engine)

    assert await fetch_event_references(engine) == listing_ids
    assert count_pushed_matches(relay) == [3]


async def test_kill_during_sending_loses_no_push(settings, engine, session, rule, relay):
    listing_ids = await create_matches(session, 3)
    relay.controls.mode = Mode.HANG
    async with run_worker(settings) as worker:
        await wait_until(lambda: relay.request_count)
        kill_process(worker)
    relay.controls.mode = Mode.OK
    # This stands for the time until the dead worker's lease ends.
    await session.execute(
        text("UPDATE push_outbox SET next_push_at = next_push_at - interval '15 s'")
    )
    await session.commit()

    async with run_worker(settings):
        await wait_until_delivered(engine)

    assert await fetch_event_references(engine) == listing_ids
    assert count_pushed_matches(relay) == [3]


async def test_background_worker_exits_on_sigterm_during_crawl(settings, session, site):
    hanging_page = HangingPage()
    site.intercept_all(hanging_page)
    # A shell starts a background process with SIGINT ignored.
    command = ("sh", "-c", 'trap "" INT; exec "$0" worker', STALLWATCH_COMMAND)
    async with run_process(*command, environment=build_environment(settings)) as worker:
        await wait_until(lambda: hanging_page.request_count)

    assert worker.returncode == 0
