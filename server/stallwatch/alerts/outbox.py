"""Claims due outbox entries as pushes, and records what became of them."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, literal_column, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.authors import is_not_blocked
from stallwatch.accounts.models import AuthToken, Device, Locale, User
from stallwatch.alerts.messages import MESSAGES
from stallwatch.alerts.models import AlertEvent, AlertRule, PushOutboxEntry
from stallwatch.alerts.relay import TIMEOUT_SECONDS, Push, PushResult
from stallwatch.clock import get_current_time

BATCH_WINDOW = timedelta(seconds=60)
# A claimed entry becomes due again after this long, in case the worker dies while sending it.
CLAIM_LEASE = timedelta(seconds=TIMEOUT_SECONDS + 5)
MAX_RETRY_DELAY_SECONDS = 300
MAX_PUSH_AGE = timedelta(hours=24)
# APNs and FCM refuse payloads over 4 KB.
MAX_PUSH_BODY_LENGTH = 240

# A literal, so that a prepared statement can use the partial index on `next_push_at`.
_IS_PENDING = PushOutboxEntry.pending_count > literal_column("0")


@dataclass(frozen=True)
class ClaimedPush:
    push: Push
    device_id: UUID
    match_count: int


async def claim_due_pushes(session: AsyncSession, *, limit: int) -> list[ClaimedPush] | None:
    """Lease up to `limit` due entries and return those to send, or None if no entry is due."""
    now = get_current_time()
    due_entries = await session.scalars(
        select(PushOutboxEntry)
        .where(_IS_PENDING, PushOutboxEntry.next_push_at <= now)
        .order_by(PushOutboxEntry.next_push_at)
        .limit(limit)
        .with_for_update(skip_locked=True)
    )
    entries = {entry.id: entry for entry in due_entries}
    if not entries:
        return None
    rows = await session.execute(
        select(PushOutboxEntry.id, Device, AlertEvent, AlertRule.keyword, User.locale)
        .select_from(PushOutboxEntry)
        .join(Device, Device.id == PushOutboxEntry.device_id)
        .join(AuthToken, AuthToken.id == Device.auth_token_id)
        .join(User, User.id == Device.user_id)
        .join(AlertEvent, AlertEvent.id == PushOutboxEntry.latest_event_id)
        .outerjoin(AlertRule, AlertRule.id == PushOutboxEntry.rule_id)
        .where(
            PushOutboxEntry.id.in_(entries),
            # Another account may have registered the device since the entry was queued.
            AlertEvent.user_id == Device.user_id,
            AlertEvent.created_at > now - MAX_PUSH_AGE,
            AuthToken.expires_at > now,
            or_(AlertRule.id.is_(None), AlertRule.enabled),
            is_not_blocked(AlertEvent.actor_id, viewer_id=User.id),
        )
    )
    claims = []
    for entry_id, device, event, keyword, locale in rows:
        entry = entries.pop(entry_id)
        entry.next_push_at = now + CLAIM_LEASE
        push = _build_push(entry, device, event, keyword, locale)
        claims.append(ClaimedPush(push, device.id, entry.pending_count))
    for undeliverable_entry in entries.values():
        await session.delete(undeliverable_entry)
    return claims


async def record_push_results(
    session: AsyncSession, *, claims: Sequence[ClaimedPush], results: Mapping[int, PushResult]
) -> None:
    now = get_current_time()
    match_counts = {claim.push.id: claim.match_count for claim in claims}
    entries = await session.scalars(
        select(PushOutboxEntry)
        .where(PushOutboxEntry.id.in_(match_counts))
        .order_by(PushOutboxEntry.rule_id, PushOutboxEntry.device_id)
        .with_for_update()
    )
    for entry in entries:
        if results[entry.id] is PushResult.SENT:
            # Matches that arrived during the request stay pending.
            entry.pending_count -= match_counts[entry.id]
            entry.failure_count = 0
            entry.next_push_at = now + BATCH_WINDOW
        else:
            entry.failure_count += 1
            entry.next_push_at = now + compute_retry_delay(entry.failure_count)


async def delete_unregistered_devices(
    session: AsyncSession, *, claims: Sequence[ClaimedPush], results: Mapping[int, PushResult]
) -> None:
    device_ids = [
        claim.device_id
        for claim in claims
        if results[claim.push.id] is PushResult.TOKEN_UNREGISTERED
    ]
    if device_ids:
        await session.execute(delete(Device).where(Device.id.in_(device_ids)))


def compute_retry_delay(failure_count: int) -> timedelta:
    return timedelta(seconds=min(2**failure_count, MAX_RETRY_DELAY_SECONDS))


async def discard_pending_pushes(session: AsyncSession) -> None:
    await _delete_unlocked_entries(session, _IS_PENDING)


async def delete_finished_entries(session: AsyncSession) -> None:
    """Delete the entries that have nothing to send and whose batching window has ended."""
    has_window_ended = PushOutboxEntry.next_push_at <= get_current_time()
    await _delete_unlocked_entries(session, and_(~_IS_PENDING, has_window_ended))


async def _delete_unlocked_entries(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    entry_ids = select(PushOutboxEntry.id).where(condition).with_for_update(skip_locked=True)
    await session.execute(
        delete(PushOutboxEntry).where(PushOutboxEntry.id.in_(entry_ids)),
        execution_options={"synchronize_session": False},
    )


def _build_push(
    entry: PushOutboxEntry, device: Device, event: AlertEvent, keyword: str | None, locale: Locale
) -> Push:
    title, body = event.title, event.body
    if entry.pending_count > 1:
        messages = MESSAGES[locale]
        title = messages.batch_titles[event.kind].format(count=entry.pending_count, keyword=keyword)
        body = messages.batch_body.format(title=event.title, body=event.body)
    if len(body) > MAX_PUSH_BODY_LENGTH:
        body = body[: MAX_PUSH_BODY_LENGTH - 1] + "…"
    return Push(
        id=entry.id,
        token=device.push_token,
        platform=device.platform,
        title=title,
        body=body,
        # FCM accepts only strings as data values.
        data={"eventId": str(event.id), "matchCount": str(entry.pending_count)},
    )
