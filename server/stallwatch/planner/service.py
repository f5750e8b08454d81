"""Stores saves of both kinds: the later `updated_at` wins, and a deletion is permanent."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.users import lock_account
from stallwatch.clock import get_current_time
from stallwatch.errors import ConflictError
from stallwatch.pagination import PageParameters, fetch_newest_first
from stallwatch.planner.models import Save, SaveKind
from stallwatch.planner.schemas import SaveInput
from stallwatch.rate_limits.service import RateLimit, enforce_rate_limit

MAX_SAVES_PER_KIND = 200
# The earliest time that a pagination cursor can hold.
MIN_UPDATED_AT = datetime(2000, 1, 1, tzinfo=UTC)
# A phone uploads all of its saves at sign-in, up to 200 of each kind.
UPLOAD_RATE_LIMIT = RateLimit("save_upload", max_hits=1000, window=timedelta(minutes=1))
# Tombstones are permanent and count toward no limit, so their growth rate is bounded.
DELETION_RATE_LIMIT = RateLimit("save_deletion", max_hits=1000, window=timedelta(days=1))


class SaveDeletedError(ConflictError):
    code = "save_deleted"


class SaveLimitError(ConflictError):
    code = "save_limit_reached"


def _match_live_saves(user_id: UUID, kind: SaveKind) -> ColumnElement[bool]:
    return and_(Save.user_id == user_id, Save.kind == kind, Save.content.is_not(None))


async def list_saves(
    session: AsyncSession, *, user_id: UUID, kind: SaveKind, page: PageParameters
) -> tuple[Sequence[Save], str | None]:
    statement = select(Save).where(_match_live_saves(user_id, kind))
    return await fetch_newest_first(
        session, statement, page=page, time_column=Save.updated_at, id_column=Save.id
    )


async def put_save(
    session: AsyncSession, *, user_id: UUID, kind: SaveKind, save_id: UUID, body: SaveInput
) -> Save:
    """Store `body` unless the stored version is later, and return the version that won."""
    await lock_account(session, user_id=user_id)
    await enforce_rate_limit(session, UPLOAD_RATE_LIMIT, subject=user_id)
    # A timestamp from a clock that is ahead would beat every later edit from other devices.
    updated_at = max(MIN_UPDATED_AT, min(body.updated_at, get_current_time())).astimezone(UTC)
    save = await session.get(Save, (user_id, kind, save_id))
    if save is None:
        save_count = await session.scalar(
            select(func.count()).where(_match_live_saves(user_id, kind))
        )
        if save_count and save_count >= MAX_SAVES_PER_KIND:
            raise SaveLimitError(f"An account holds at most {MAX_SAVES_PER_KIND} {kind} saves")
        save = Save(user_id=user_id, kind=kind, id=save_id)
        session.add(save)
    elif save.content is None:
        raise SaveDeletedError(f"Save {save_id} was deleted")
    elif save.updated_at > updated_at:
        return save
    save.content = body.model_dump(mode="json", exclude={"updated_at"})
    save.updated_at = updated_at
    return save


async def delete_save(
    session: AsyncSession, *, user_id: UUID, kind: SaveKind, save_id: UUID
) -> None:
    """Write a tombstone, also for an unknown `save_id`: its upload may still be in flight."""
    await lock_account(session, user_id=user_id)
    await enforce_rate_limit(session, DELETION_RATE_LIMIT, subject=user_id)
    await session.merge(
        Save(user_id=user_id, kind=kind, id=save_id, content=None, updated_at=get_current_time())
    )
