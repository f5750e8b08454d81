"""Events without a rule. `actor_id` is the user whose action the recipient is told about."""

from collections.abc import Callable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.authors import is_not_blocked
from stallwatch.accounts.models import User
from stallwatch.alerts.event_writer import EventContent, NewEvent, store_events
from stallwatch.alerts.messages import MESSAGES, Messages
from stallwatch.alerts.models import AlertEventKind, AlertReferenceType
from stallwatch.game_server import GameServer

_SETTING_AND_REFERENCE_TYPE = {
    AlertEventKind.COMMENT: (User.notify_on_comment, AlertReferenceType.POST),
    AlertEventKind.JOIN_REQUEST: (User.notify_on_join_request, AlertReferenceType.RECRUIT),
    AlertEventKind.JOIN_ANSWER: (User.notify_on_join_answer, AlertReferenceType.RECRUIT),
}


async def notify_comment(
    session: AsyncSession,
    *,
    recipient_id: UUID,
    actor_id: UUID,
    post_id: UUID,
    post_title: str,
    comment_body: str,
) -> None:
    await _notify_user(
        session,
        recipient_id,
        actor_id,
        AlertEventKind.COMMENT,
        post_id,
        format_title=lambda messages: messages.comment_title.format(post_title=post_title),
        body=comment_body,
    )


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
    await _notify_user(
        session,
        recipient_id,
        actor_id,
        AlertEventKind.JOIN_REQUEST,
        recruit_id,
        format_title=lambda messages: messages.join_request_title.format(name=character_name),
        body=recruit_title,
        server=server,
    )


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
    await _notify_user(
        session,
        recipient_id,
        actor_id,
        AlertEventKind.JOIN_ANSWER,
        recruit_id,
        format_title=lambda messages: (
            messages.join_accepted_title if is_accepted else messages.join_declined_title
        ),
        body=recruit_title,
        server=server,
    )


async def _notify_user(
    session: AsyncSession,
    recipient_id: UUID,
    actor_id: UUID,
    kind: AlertEventKind,
    reference_id: UUID,
    *,
    format_title: Callable[[Messages], str],
    body: str,
    server: GameServer | None = None,
) -> None:
    """Store the event, unless the recipient is the actor, blocked them or turned `kind` off."""
    setting, reference_type = _SETTING_AND_REFERENCE_TYPE[kind]
    locale = await session.scalar(
        select(User.locale).where(
            User.id == recipient_id,
            User.id != actor_id,
            setting,
            is_not_blocked(actor_id, viewer_id=recipient_id),
        )
    )
    if locale is None:
        return
    content = EventContent(
        actor_id=actor_id,
        kind=kind,
        server=server,
        ref_type=reference_type,
        ref_id=str(reference_id),
        title=format_title(MESSAGES[locale]),
        body=body,
    )
    await store_events(session, events=[NewEvent(recipient_id, rule_id=None, content=content)])
