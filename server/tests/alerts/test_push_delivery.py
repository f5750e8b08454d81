from datetime import timedelta
from uuid import uuid4

import pytest
from pydantic import SecretStr
from sqlalchemy import delete, func, select

from dev.fakes.push_relay.relay import Mode
from stallwatch.accounts.models import AuthToken, Device, Locale, Platform
from stallwatch.alerts import outbox
from stallwatch.alerts.jobs import clean_up_alerts, drain_match_queue
from stallwatch.alerts.models import PushOutboxEntry
from stallwatch.alerts.notifications import notify_comment
from stallwatch.alerts.push_delivery import send_due_pushes
from stallwatch.alerts.relay import PushResult
from stallwatch.clock import get_current_time
from tests.factories.accounts import create_user
from tests.factories.alerts import create_push_device, create_rule, fetch_events
from tests.factories.market import create_listing


@pytest.fixture
async def device(session, user):
    return await create_push_device(session, user)


@pytest.fixture
async def rule(session, user, device, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    return await create_rule(session, user)


@pytest.fixture
def run_jobs(job_context, relay, time_machine):
    """Return a function that advances the clock, runs the jobs and returns all push titles."""

    async def advance_and_run_jobs(seconds=0):
        if seconds:
            time_machine.shift(seconds)
        await drain_match_queue(job_context)
        await clean_up_alerts(job_context)
        await send_due_pushes(job_context)
        return [push.title for push in relay.pushes]

    return advance_and_run_jobs


async def count_rows(session, model):
    return await session.scalar(select(func.count()).select_from(model))


async def test_pushes_first_match_at_once(session, rule, device, relay, run_jobs):
    await create_listing(session)

    await run_jobs()

    [push], [event] = relay.pushes, await fetch_events(session)
    assert (push.title, push.message) == ("Poring Card", "400,000 z · prontera")
    assert (push.tokens, push.platform) == ([device.push_token], 2)
    assert push.data == {"eventId": str(event.id), "matchCount": "1"}


async def test_batches_matches_of_one_window(session, rule, run_jobs):
    for _ in range(4):  # At 0, 10, 20 and 30 s.
        await create_listing(session)
        await run_jobs()
        await run_jobs(10)

    assert await run_jobs(19) == ["Poring Card"]
    assert await run_jobs(1) == ["Poring Card", "3 new listings for “Poring Card”"]
    assert len(await fetch_events(session)) == 4


async def test_pushes_at_once_after_idle_window(session, rule, run_jobs):
    await create_listing(session)
    await run_jobs()
    await run_jobs(60)

    await create_listing(session)

    assert await run_jobs() == ["Poring Card", "Poring Card"]


async def test_each_rule_has_its_own_window(session, user, rule, run_jobs):
    await create_rule(session, user, keyword="Elunium")
    await create_listing(session)
    await run_jobs()

    await create_listing(session, item_id=985, item_name="Elunium")

    assert await run_jobs() == ["Poring Card", "Elunium"]


async def test_writes_batch_in_korean(session, user, rule, relay, run_jobs):
    user.locale = Locale.KO
    await create_listing(session)
    await create_listing(session)

    assert await run_jobs() == ["“Poring Card” 새 매물 2건"]
    assert relay.pushes[0].message == "최근: Poring Card · 400,000 z · prontera"


async def test_repeated_crawl_pushes_nothing(session, rule, run_jobs):
    await create_listing(session, id="same")
    await run_jobs()

    await create_listing(session, id="same", price=390_000)

    assert await run_jobs(120) == ["Poring Card"]


async def test_sends_topic_to_ios_only(session, user, rule, settings, relay, run_jobs):
    settings.push_ios_topic = "app.example"
    await create_push_device(session, user, platform=Platform.IOS)
    await create_listing(session)

    await run_jobs()

    assert {(push.platform, push.topic) for push in relay.pushes} == {(1, "app.example"), (2, "")}


async def test_sends_relay_token(session, rule, settings, relay, run_jobs):
    settings.push_relay_token = SecretStr("relay-token")
    await create_listing(session)

    await run_jobs()

    assert relay.last_authorization == "Bearer relay-token"


async def test_splits_pushes_into_requests_of_100(session, user, rule, relay, run_jobs):
    for _ in range(100):
        await create_push_device(session, user)
    await create_listing(session)

    assert (len(await run_jobs()), relay.request_count) == (101, 2)


async def test_pushes_each_notification_with_shortened_body(session, user, device, relay, run_jobs):
    actor = await create_user(session)
    comment = {"post_id": uuid4(), "post_title": "Tips", "comment_body": "가" * 1000}
    for _ in range(2):
        await notify_comment(session, recipient_id=user.id, actor_id=actor.id, **comment)
    await session.commit()

    await run_jobs()

    assert [push.message for push in relay.pushes] == ["가" * 239 + "…"] * 2


@pytest.mark.parametrize("mode", [mode for mode in Mode if mode is not Mode.OK])
async def test_retries_after_relay_failure(session, rule, relay, run_jobs, monkeypatch, mode):
    relay.controls.mode = mode
    await create_listing(session)
    with monkeypatch.context() as patch:
        patch.setattr("stallwatch.alerts.relay.TIMEOUT_SECONDS", 0.3)
        assert await run_jobs() == []

    relay.controls.mode = Mode.OK

    assert await run_jobs(2) == ["Poring Card"]


async def test_doubles_retry_delay(session, rule, relay, run_jobs):
    relay.controls.mode = Mode.STATUS_500
    await create_listing(session)

    request_counts = []
    for seconds in (0, 1, 1, 3, 1):
        await run_jobs(seconds)
        request_counts.append(relay.request_count)

    assert request_counts == [1, 1, 2, 2, 3]


async def test_merges_matches_of_outage_into_one_push(session, rule, relay, run_jobs):
    relay.controls.mode = Mode.STATUS_500
    for _ in range(3):
        await create_listing(session)
        await run_jobs(120)

    relay.controls.mode = Mode.OK

    assert await run_jobs(120) == ["3 new listings for “Poring Card”"]


async def test_gives_up_push_after_a_day(session, rule, relay, run_jobs):
    relay.controls.mode = Mode.STATUS_500
    await create_listing(session)
    await run_jobs()

    relay.controls.mode = Mode.OK

    assert await run_jobs(outbox.MAX_PUSH_AGE.total_seconds()) == []
    assert len(await fetch_events(session)) == 1


@pytest.mark.parametrize("platform", Platform)
async def test_drops_only_unregistered_token(
    session, user, rule, device, relay, run_jobs, platform
):
    uninstalled = await create_push_device(session, user, platform=platform)
    relay.controls.unregistered_tokens = {uninstalled.push_token}
    await create_listing(session)

    await run_jobs()

    assert (await session.scalars(select(Device.id))).all() == [device.id]


async def test_resends_claim_of_crashed_worker(session, rule, job_context, run_jobs):
    await create_listing(session)
    await drain_match_queue(job_context)
    await outbox.claim_due_pushes(session, limit=10)
    await session.commit()

    assert await run_jobs() == []
    assert await run_jobs(outbox.CLAIM_LEASE.total_seconds()) == ["Poring Card"]


async def test_keeps_match_that_arrives_while_sending(session, rule, job_context, run_jobs):
    await create_listing(session)
    await drain_match_queue(job_context)
    async with job_context.session_factory.begin() as sender:
        claims = await outbox.claim_due_pushes(sender, limit=10)
    await create_listing(session, item_name="Santa Poring Card")
    await drain_match_queue(job_context)
    async with job_context.session_factory.begin() as sender:
        results = {claims[0].push.id: PushResult.SENT}
        await outbox.record_push_results(sender, claims=claims, results=results)

    assert await run_jobs(60) == ["Santa Poring Card"]


async def test_skips_device_of_expired_sign_in(session, rule, device, run_jobs):
    auth_token = await session.get(AuthToken, device.auth_token_id)
    auth_token.expires_at = get_current_time() - timedelta(seconds=1)
    await create_listing(session)

    assert await run_jobs() == []


async def test_skips_device_that_signed_out(session, rule, job_context, run_jobs):
    await create_listing(session)
    await drain_match_queue(job_context)

    await session.execute(delete(AuthToken))
    await session.commit()

    assert await run_jobs() == []


async def test_skips_device_that_changed_account(session, rule, device, job_context, run_jobs):
    await create_listing(session)
    await drain_match_queue(job_context)

    device.user_id = (await create_user(session)).id
    await session.commit()

    assert await run_jobs() == []


async def test_drops_batch_of_disabled_rule(session, rule, run_jobs):
    for _ in range(2):
        await create_listing(session)
        await run_jobs()

    rule.enabled = False
    await session.commit()

    assert await run_jobs(60) == ["Poring Card"]


async def test_fills_only_inbox_without_relay(session, rule, settings, run_jobs):
    settings.push_relay_url = None
    await create_listing(session)

    assert await run_jobs() == []
    assert len(await fetch_events(session)) == 1
    assert await count_rows(session, PushOutboxEntry) == 0
