"""Reading, marking and deleting the events of the Inbox."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.authors import is_not_blocked
from stallwatch.alerts.event_writer import publish_inbox_changed
from stallwatch.alerts.models import AlertEvent, AlertReferenceType
from stallwatch.alerts.schemas import AlertEventResponse
from stallwatch.clock import get_current_time
from stallwatch.errors import NotFoundError
from stallwatch.market.models import Listing
from stallwatch.pagination import PageParameters, fetch_newest_first
from stallwatch.schemas import Page

EVENT_RETENTION = timedelta(days=30)


def _is_in_inbox(user_id: UUID) -> ColumnElement[bool]:
    return and_(
        AlertEvent.user_id == user_id, is_not_blocked(AlertEvent.actor_id, viewer_id=user_id)
    )


async def list_events(
    session: AsyncSession, *, user_id: UUID, page: PageParameters
) -> Page[AlertEventResponse]:
    events, next_cursor = await fetch_newest_first(
        session,
        select(AlertEvent).where(_is_in_inbox(user_id)),
        page=page,
        time_column=AlertEvent.created_at,
        id_column=AlertEvent.id,
    )
    items = [AlertEventResponse.model_validate(event) for event in events]
    return Page(items=items, next_cursor=next_cursor)


async def count_unread_events(session: AsyncSession, *, user_id: UUID) -> int:
    result = await session.execute(
        select(func.count()).select_from(AlertEvent).where(_is_in_inbox(user_id), ~AlertEvent.read)
    )
    return result.scalar_one()


async def get_event(session: AsyncSession, *, user_id: UUID, event_id: UUID) -> AlertEvent:
    event = await session.scalar(
        select(AlertEvent).where(AlertEvent.id == event_id, _is_in_inbox(user_id))
    )
    if event is None:
        raise NotFoundError(f"The account has no alert event {event_id}")
    return event


async def set_event_read(
    session: AsyncSession, *, user_id: UUID, event_id: UUID, read: bool
) -> AlertEvent:
    event = await get_event(session, user_id=user_id, event_id=event_id)
    if event.read != read:
        await session.execute(update(AlertEvent).where(AlertEvent.id == event_id).values(read=read))
        await publish_inbox_changed(session, user_ids=[user_id])
    return event


async def mark_all_events_read(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(
        update(AlertEvent).where(AlertEvent.user_id == user_id, ~AlertEvent.read).values(read=True)
    )
    await publish_inbox_changed(session, user_ids=[user_id])


async def delete_quoting_events(
    session: AsyncSession, *, actor_id: UUID, reference_id: UUID, text: str
) -> None:
    """Delete the events that repeat the actor's `text`. Their unsent pushes are then dropped."""
    user_ids = await session.scalars(
        delete(AlertEvent)
        .where(
            AlertEvent.actor_id == actor_id,
            AlertEvent.ref_id == str(reference_id),
            or_(AlertEvent.title == text, AlertEvent.body == text),
        )
        .returning(AlertEvent.user_id)
    )
    await publish_inbox_changed(session, user_ids=set(user_ids))


async def delete_expired_events(session: AsyncSession) -> None:
    """Keep the events of live listings, since they stop a rule from firing a second time."""
    has_live_listing = exists().where(
        AlertEvent.ref_type == AlertReferenceType.LISTING,
        Listing.server == AlertEvent.server,
        Listing.id == AlertEvent.ref_id,
        ~Listing.sold_out,
    )
    is_expired = AlertEvent.created_at < get_current_time() - EVENT_RETENTION
    await session.execute(
        delete(AlertEvent).where(is_expired, ~has_live_listing),
        execution_options={"synchronize_session": False},
    )
