from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.models import User
from stallwatch.moderation.models import ActionType, ModerationAction, TargetType
from stallwatch.moderation.schemas import ModerationActionResponse
from stallwatch.moderation.targets import Target, summarize_targets
from stallwatch.pagination import PageParameters, fetch_newest_first
from stallwatch.schemas import Page


def record_target_action(
    session: AsyncSession,
    action_type: ActionType,
    *,
    target_type: TargetType,
    target: Target,
    moderator: User | None,
) -> None:
    session.add(
        ModerationAction(
            type=action_type,
            moderator=moderator,
            subject_id=target.author_id,
            target_type=target_type,
            target_id=target.id,
        )
    )


def record_ban_action(
    session: AsyncSession, action_type: ActionType, *, subject: User, moderator: User
) -> None:
    session.add(
        ModerationAction(
            type=action_type,
            moderator=moderator,
            subject=subject,
            banned_until=subject.banned_until,
        )
    )


async def list_actions(
    session: AsyncSession, *, page: PageParameters
) -> Page[ModerationActionResponse]:
    actions, next_cursor = await fetch_newest_first(
        session,
        select(ModerationAction),
        page=page,
        time_column=ModerationAction.created_at,
        id_column=ModerationAction.id,
    )
    targets = await summarize_targets(
        session, target_ids=[action.target_id for action in actions if action.target_id]
    )
    items = [
        ModerationActionResponse(
            id=action.id,
            type=action.type,
            moderator=action.moderator,
            subject=action.subject,
            target_type=action.target_type,
            target=targets.get(action.target_id) if action.target_id else None,
            banned_until=action.banned_until,
            created_at=action.created_at,
        )
        for action in actions
    ]
    return Page(items=items, next_cursor=next_cursor)
