"""Bans. A banned user can read, and cannot write anything that other users see."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.models import RetainedBan, User
from stallwatch.clock import get_current_time
from stallwatch.errors import ForbiddenError, NotFoundError
from stallwatch.keyed_hash import hash_email
from stallwatch.settings import Settings


class BannedError(ForbiddenError):
    code = "banned"


def require_unbanned(user: User) -> None:
    if user.is_banned:
        raise BannedError(f"The account is banned until {user.banned_until}")


async def ban_user(session: AsyncSession, *, user_id: UUID, banned_until: datetime) -> User:
    user = await _lock_user(session, user_id)
    user.banned_until = banned_until
    return user


async def lift_ban(session: AsyncSession, *, user_id: UUID) -> User:
    user = await _lock_user(session, user_id)
    user.banned_until = None
    return user


async def _lock_user(session: AsyncSession, user_id: UUID) -> User:
    user = await session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise NotFoundError(f"No user has the id {user_id}")
    return user


async def retain_active_ban(session: AsyncSession, *, user: User, settings: Settings) -> None:
    if user.is_banned:
        email_hash = hash_email(user.auth_subject, settings=settings)
        await session.merge(RetainedBan(email_hash=email_hash, banned_until=user.banned_until))


async def claim_retained_ban(
    session: AsyncSession, *, email: str, settings: Settings
) -> datetime | None:
    """Remove the ban that a deleted account of `email` left, and return its end."""
    return await session.scalar(
        delete(RetainedBan)
        .where(RetainedBan.email_hash == hash_email(email, settings=settings))
        .returning(RetainedBan.banned_until)
    )


async def delete_expired_retained_bans(session: AsyncSession) -> None:
    has_expired = RetainedBan.banned_until <= get_current_time()
    await session.execute(delete(RetainedBan).where(has_expired))
