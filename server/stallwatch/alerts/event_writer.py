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


class EventContent(NamedTuple):
    """What the events of one listing, line or recruit share among their recipients."""

    kind: AlertEventKind
    server: GameServer | None
    ref_type: AlertReferenceType
    ref_id: str
    title: str
    body: str
    actor_id: UUID | None = None
    icon: str | None = None
    category: ItemCategory | None = None


class NewEvent(NamedTuple):
    user_id: UUID
    rule_id: UUID | None
    content: EventContent


# The lock on devices holds off a concurrent sign-out. Outbox entries are locked in the order that
# `outbox.record_push_results` uses, so the two cannot deadlock. Events are sorted so that
# consecutive rows touch the same index pages.
_STORE_EVENTS = text("""
    WITH inserted AS (
        INSERT INTO alert_events (
            id, created_at, read, user_id, rule_id,
            kind, server, ref_type, ref_id, title, body, actor_id, icon, category
        )
        SELECT
            gen_random_uuid(), :now, false, user_id, rule_id,
            kind, server, ref_type, ref_id, title, body, actor_id, icon, category
        FROM unnest(
            CAST(:user_id AS uuid[]), CAST(:rule_id AS uuid[]), CAST(:content_number AS int[])
        ) AS event (user_id, rule_id, content_number)
        JOIN unnest(
            CAST(:kind AS text[]), CAST(:server AS text[]), CAST(:ref_type AS text[]),
            CAST(:ref_id AS text[]), CAST(:title AS text[]), CAST(:body AS text[]),
            CAST(:actor_id AS uuid[]), CAST(:icon AS text[]), CAST(:category AS text[])
        ) WITH ORDINALITY AS content (
            kind, server, ref_type, ref_id, title, body, actor_id, icon, category, content_number
        ) USING (content_number)
        ORDER BY user_id, rule_id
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
    result = await session.scalars(
        _STORE_EVENTS, _build_arrays(events) | {"now": get_current_time()}
    )
    if notified_user_ids := result.all():
        await publish_signal(session, Channel.PUSH_QUEUED)
        await publish_inbox_changed(session, user_ids=notified_user_ids)


def _build_arrays(events: Sequence[NewEvent]) -> dict[str, object]:
    """Return one array per column. Each distinct content is sent once, and numbered from 1."""
    user_ids, rule_ids, contents = zip(*events, strict=True)
    numbers = {content: number for number, content in enumerate(dict.fromkeys(contents), start=1)}
    return {
        "user_id": user_ids,
        "rule_id": rule_ids,
        "content_number": [numbers[content] for content in contents],
        **dict(zip(EventContent._fields, zip(*numbers, strict=True), strict=True)),
    }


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
