"""Bans as moderators apply them: checked and recorded."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.bans import ban_user, lift_ban
from stallwatch.accounts.models import User
from stallwatch.clock import get_current_time
from stallwatch.errors import ConflictError
from stallwatch.moderation.action_log import record_ban_action
from stallwatch.moderation.models import ActionType
from stallwatch.moderation.schemas import BanResponse
from stallwatch.pagination import PageParameters, fetch_newest_first
from stallwatch.schemas import Page


class ModeratorBanError(ConflictError):
    code = "cannot_ban_moderator"


async def list_bans(session: AsyncSession, *, page: PageParameters) -> Page[BanResponse]:
    users, next_cursor = await fetch_newest_first(
        session,
        select(User).where(User.banned_until > get_current_time()),
        page=page,
        time_column=User.created_at,
        id_column=User.id,
    )
    return Page(items=[BanResponse.model_validate(user) for user in users], next_cursor=next_cursor)


async def impose_ban(
    session: AsyncSession, *, user_id: UUID, days: int, moderator: User
) -> BanResponse:
    """The ban runs from now, and replaces an earlier one."""
    banned_until = get_current_time() + timedelta(days=days)
    user = await ban_user(session, user_id=user_id, banned_until=banned_until)
    # A ban suspends moderator access, so one moderator could lock out all others.
    if user.is_moderator:
        raise ModeratorBanError(f"User {user_id} is a moderator and cannot be banned")
    record_ban_action(session, ActionType.BAN, subject=user, moderator=moderator)
    return BanResponse.model_validate(user)


async def revoke_ban(session: AsyncSession, *, user_id: UUID, moderator: User) -> None:
    user = await lift_ban(session, user_id=user_id)
    record_ban_action(session, ActionType.LIFT_BAN, subject=user, moderator=moderator)
