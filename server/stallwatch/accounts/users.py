"""Creates, changes, locks and deletes user rows."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.bans import claim_retained_ban, require_unbanned, retain_active_ban
from stallwatch.accounts.models import Locale, SignInCode, User
from stallwatch.accounts.nicknames import generate_nickname, is_reserved_nickname
from stallwatch.accounts.schemas import AccountUpdate
from stallwatch.errors import ConflictError, NotFoundError, UnauthorizedError
from stallwatch.keyed_hash import hash_email
from stallwatch.normalization import normalize_text
from stallwatch.rate_limits.service import RateLimit, enforce_rate_limit
from stallwatch.settings import Settings
from stallwatch.signals import Channel, publish_signal

ACCOUNT_UPDATES = RateLimit("account_updates", max_hits=120, window=timedelta(minutes=1))
NICKNAME_CHANGES = RateLimit("nickname_changes", max_hits=10, window=timedelta(hours=1))


class NicknameTakenError(ConflictError):
    code = "nickname_taken"

    def __init__(self) -> None:
        super().__init__("nickname: is taken", fields={"nickname": "is taken"})


async def find_user_by_email(session: AsyncSession, *, email: str) -> User | None:
    return await session.scalar(select(User).where(User.auth_subject == email))


async def get_or_create_user(
    session: AsyncSession, *, email: str, locale: Locale, settings: Settings
) -> User:
    user = await find_user_by_email(session, email=email)
    if user is not None:
        return user

    banned_until = await claim_retained_ban(session, email=email, settings=settings)
    while user is None:  # It repeats only if the generated nickname is taken.
        nickname = generate_nickname()
        await session.execute(
            insert(User)
            .values(
                auth_subject=email,
                nickname=nickname,
                normalized_nickname=normalize_text(nickname),
                locale=locale,
                banned_until=banned_until,
            )
            .on_conflict_do_nothing()
        )
        user = await find_user_by_email(session, email=email)
    return user


async def update_user(session: AsyncSession, *, user: User, changes: AccountUpdate) -> User:
    await lock_account(session, user_id=user.id)
    await enforce_rate_limit(session, ACCOUNT_UPDATES, subject=user.id)
    if changes.nickname is not None:
        await _change_nickname(session, user=user, nickname=changes.nickname)
    preferences = changes.model_dump(by_alias=False, exclude_none=True, exclude={"nickname"})
    for attribute, value in preferences.items():
        setattr(user, attribute, value)
    return user


async def _change_nickname(session: AsyncSession, *, user: User, nickname: str) -> None:
    require_unbanned(user)
    if is_reserved_nickname(nickname):
        raise NicknameTakenError
    await enforce_rate_limit(session, NICKNAME_CHANGES, subject=user.id)
    user.nickname = nickname
    user.normalized_nickname = normalize_text(nickname)
    user.has_chosen_nickname = True
    try:
        await session.flush()
    except IntegrityError as error:
        raise NicknameTakenError from error


async def grant_moderator_role(session: AsyncSession, *, email: str) -> User:
    user = await find_user_by_email(session, email=email)
    if user is None:
        raise NotFoundError(f"No account has the email {email}; it must sign in once first")
    user.is_moderator = True
    return user


async def delete_user(session: AsyncSession, *, user: User, settings: Settings) -> None:
    """Delete the user, and through foreign keys every row that the user owns."""
    await retain_active_ban(session, user=user, settings=settings)
    email_hash = hash_email(user.auth_subject, settings=settings)
    await session.execute(delete(SignInCode).where(SignInCode.email_hash == email_hash))
    await session.execute(delete(User).where(User.id == user.id))
    await publish_signal(session, Channel.TOKEN_REVOKED, str(user.id))


async def lock_account(session: AsyncSession, *, user_id: UUID) -> None:
    """Serialize the user's own writes, so that a per-account limit holds until the commit."""
    statement = select(User.id).where(User.id == user_id).with_for_update(key_share=True)
    if await session.scalar(statement) is None:
        raise UnauthorizedError("The account was deleted")
