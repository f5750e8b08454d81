"""Events without a rule. `actor_id` is the user whose action the recipient is told about."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from stallwatch.accounts.authors import is_not_blocked
from stallwatch.accounts.models import User
from stallwatch.alerts.event_writer import NewEvent, store_events
from stallwatch.alerts.messages import MESSAGES, Messages
from stallwatch.alerts.models import AlertEventKind, AlertReferenceType
from stallwatch.game_server import GameServer


async def notify_comment(
    session: AsyncSession,
    *,
    recipient_id: UUID,
    actor_id: UUID,
    post_id: UUID,
    post_title: str,
    comment_body: str,
) -> None:
    messages = await _find_messages(session, recipient_id, actor_id, User.notify_on_comment)
    if messages is None:
        return
    event = NewEvent(
        user_id=recipient_id,
        actor_id=actor_id,
        kind=AlertEventKind.COMMENT,
        server=None,
        ref_type=AlertReferenceType.POST,
        ref_id=str(post_id),
        title=messages.comment_title.format(post_title=post_title),
        body=comment_body,
    )
    await store_events(session, events=[event])


async def notify_join_request(
    session: AsyncSession,
    *,
    recipient_id: UUID,
    actor_id: UUID,
    recruit_id: UUID,
    recruit_title: str,
    server: GameServer,
    character_name: str,
) -> None:
    messages = await _find_messages(session, recipient_id, actor_id, User.notify_on_join_request)
    if messages is None:
        return
    event = NewEvent(
        user_id=recipient_id,
        actor_id=actor_id,
        kind=AlertEventKind.JOIN_REQUEST,
        server=server,
        ref_type=AlertReferenceType.RECRUIT,
        ref_id=str(recruit_id),
        title=messages.join_request_title.format(character_name=character_name),
        body=recruit_title,
    )
    await store_events(session, events=[event])


async def notify_join_answer(
    session: AsyncSession,
    *,
    recipient_id: UUID,
    actor_id: UUID,
    recruit_id: UUID,
    recruit_title: str,
    server: GameServer,
    is_accepted: bool,
) -> None:
    messages = await _find_messages(session, recipient_id, actor_id, User.notify_on_join_answer)
    if messages is None:
        return
    event = NewEvent(
        user_id=recipient_id,
        actor_id=actor_id,
        kind=AlertEventKind.JOIN_ANSWER,
        server=server,
        ref_type=AlertReferenceType.RECRUIT,
        ref_id=str(recruit_id),
        title=messages.join_accepted_title if is_accepted else messages.join_declined_title,
        body=recruit_title,
    )
    await store_events(session, events=[event])


async def _find_messages(
    session: AsyncSession, recipient_id: UUID, actor_id: UUID, setting: InstrumentedAttribute[bool]
) -> Messages | None:
    """Return the messages in the recipient's language, or None if no notification is due."""
    locale = await session.scalar(
        select(User.locale).where(
            User.id == recipient_id,
            User.id != actor_id,
            setting,
            is_not_blocked(actor_id, viewer_id=recipient_id),
        )
    )
    return MESSAGES[locale] if locale else None
