"""Stores events together with their outbox entries, in the caller's transaction."""

from collections.abc import Iterable, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from stallwatch.accounts.models import User
from stallwatch.alerts.models import AlertEventKind, AlertReferenceType, AlertRule
from stallwatch.catalog.models import ItemCategory
from stallwatch.clock import get_current_time
from stallwatch.game_server import GameServer
from stallwatch.market.bulk_sql import ALLOW_CACHED_PLANS, build_any_condition
from stallwatch.signals import Channel, publish_signal

# 200 ids and their commas fit NOTIFY's 8,000-byte payload.
USER_IDS_PER_SIGNAL = 200


class NewEvent(NamedTuple):
    user_id: UUID
    kind: AlertEventKind
    server: GameServer | None
    ref_type: AlertReferenceType
    ref_id: str
    title: str
    body: str
    rule_id: UUID | None = None
    actor_id: UUID | None = None
    icon: str | None = None
    category: ItemCategory | None = None


# The lock on devices holds off a concurrent sign-out. Outbox entries are locked in the order that
# `outbox.record_push_results` uses, so the two cannot deadlock.
_STORE_EVENTS = text("""
    WITH inserted AS (
        INSERT INTO alert_events (
            user_id, kind, server, ref_type, ref_id, title, body, rule_id, actor_id, icon, category,
            id, created_at, read
        )
        SELECT event.*, gen_random_uuid(), :now, false
        FROM unnest(
            CAST(:user_id AS uuid[]), CAST(:kind AS text[]), CAST(:server AS text[]),
            CAST(:ref_type AS text[]), CAST(:ref_id AS text[]), CAST(:title AS text[]),
            CAST(:body AS text[]), CAST(:rule_id AS uuid[]), CAST(:actor_id AS uuid[]),
            CAST(:icon AS text[]), CAST(:category AS text[])
        ) AS event (
            user_id, kind, server, ref_type, ref_id, title, body, rule_id, actor_id, icon, category
        )
        ON CONFLICT DO NOTHING
        RETURNING id, user_id, rule_id
    ), batches AS (
        SELECT user_id, rule_id, count(*) AS event_count, (array_agg(id))[1] AS event_id
        FROM inserted
        GROUP BY user_id, rule_id, coalesce(rule_id, id)
    ), fired AS (
        UPDATE alert_rules SET last_fired_at = :now WHERE id IN (SELECT rule_id FROM batches)
    ), queued AS (
        INSERT INTO push_outbox (
            rule_id, device_id, latest_event_id, pending_count, failure_count, next_push_at
        )
        SELECT rule_id, devices.id, event_id, event_count, 0, :now
        FROM batches JOIN devices USING (user_id)
        ORDER BY rule_id, devices.id
        FOR KEY SHARE OF devices
        ON CONFLICT (rule_id, device_id) DO UPDATE SET
            latest_event_id = excluded.latest_event_id,
            pending_count = push_outbox.pending_count + excluded.pending_count
    )
    SELECT DISTINCT user_id FROM batches
""")


async def store_events(session: AsyncSession, *, events: Sequence[NewEvent]) -> None:
    """Store `events` and queue their pushes. A repeated (rule, reference) pair is ignored."""
    user_ids = await _lock_existing_rows(session, User.id, {event.user_id for event in events})
    events = [event for event in events if event.user_id in user_ids]
    rule_ids = await _lock_existing_rows(
        session, AlertRule.id, {event.rule_id for event in events if event.rule_id}
    )
    events = [event for event in events if event.rule_id is None or event.rule_id in rule_ids]
    if not events:
        return
    await session.execute(select(ALLOW_CACHED_PLANS))
    arrays = dict(zip(NewEvent._fields, map(list, zip(*events, strict=True)), strict=True))
    result = await session.scalars(_STORE_EVENTS, {**arrays, "now": get_current_time()})
    if notified_user_ids := result.all():
        await publish_signal(session, Channel.PUSH_QUEUED)
        await publish_inbox_changed(session, user_ids=notified_user_ids)


async def _lock_existing_rows(
    session: AsyncSession, id_column: InstrumentedAttribute[UUID], ids: set[UUID]
) -> set[UUID]:
    """Return the `ids` that exist, and keep them from deletion until the transaction ends.

    A row that was deleted since matching would fail the whole batch on its foreign key.
    """
    if not ids:
        return set()
    statement = select(id_column).where(build_any_condition(id_column, ids))
    return set(await session.scalars(statement.with_for_update(read=True, key_share=True)))


async def publish_inbox_changed(session: AsyncSession, *, user_ids: Iterable[UUID]) -> None:
    id_texts = [str(user_id) for user_id in user_ids]
    for start in range(0, len(id_texts), USER_IDS_PER_SIGNAL):
        payload = ",".join(id_texts[start : start + USER_IDS_PER_SIGNAL])
        await publish_signal(session, Channel.INBOX_CHANGED, payload)
