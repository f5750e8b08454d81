from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from stallwatch.accounts.authors import Author
from stallwatch.accounts.models import Block, User
from stallwatch.errors import InvalidFieldError, NotFoundError
from stallwatch.pagination import PageParameters, fetch_newest_first
from stallwatch.rate_limits.service import RateLimit, enforce_rate_limit
from stallwatch.schemas import Page
from stallwatch.signals import Channel, publish_signal

BLOCKS_PER_USER = RateLimit("blocks", max_hits=60, window=timedelta(hours=1))


async def block_user(session: AsyncSession, *, blocker: User, blocked_id: UUID) -> Author:
    if blocked_id == blocker.id:
        raise InvalidFieldError("userId", "must not be the caller's own id")
    await enforce_rate_limit(session, BLOCKS_PER_USER, subject=blocker.id)
    blocked = await session.get(User, blocked_id)
    if blocked is None:
        raise NotFoundError(f"No user has the id {blocked_id}")
    await session.execute(
        insert(Block).values(blocker_id=blocker.id, blocked_id=blocked_id).on_conflict_do_nothing()
    )
    await publish_signal(session, Channel.INBOX_CHANGED, str(blocker.id))
    return Author.model_validate(blocked)


async def unblock_user(session: AsyncSession, *, blocker: User, blocked_id: UUID) -> None:
    await session.execute(
        delete(Block).where(Block.blocker_id == blocker.id, Block.blocked_id == blocked_id)
    )
    await publish_signal(session, Channel.INBOX_CHANGED, str(blocker.id))


async def list_blocked_users(
    session: AsyncSession, *, blocker: User, page: PageParameters
) -> Page[Author]:
    blocks, next_cursor = await fetch_newest_first(
        session,
        select(Block).where(Block.blocker_id == blocker.id).options(joinedload(Block.blocked)),
        page=page,
        time_column=Block.created_at,
        id_column=Block.blocked_id,
    )
    authors = [Author.model_validate(block.blocked) for block in blocks]
    return Page(items=authors, next_cursor=next_cursor)
