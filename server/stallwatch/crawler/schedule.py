"""Decides which targets are due, from the time of each one's last attempt."""

from collections.abc import Iterable
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.clock import get_current_time
from stallwatch.crawler.models import CrawlAttempt, TargetKind
from stallwatch.game_server import GameServer
from stallwatch.market.bulk_sql import upsert_rows

# A third of the 30 minutes after which an unseen listing is hidden.
REFRESH_INTERVAL = timedelta(minutes=10)
ATTEMPT_RETENTION = timedelta(days=1)


async def select_due_keys(
    session: AsyncSession,
    *,
    server: GameServer,
    kind: TargetKind,
    keys: Iterable[str],
    interval: timedelta,
) -> list[str]:
    """Return the `keys` not attempted within `interval`: new ones in order, then oldest first."""
    rows = await session.execute(
        select(CrawlAttempt.key, CrawlAttempt.attempted_at).where(
            CrawlAttempt.server == server, CrawlAttempt.kind == kind
        )
    )
    attempt_times = {row.key: row.attempted_at for row in rows}
    cutoff = get_current_time() - interval
    due_keys = [key for key in keys if attempt_times.get(key, cutoff) <= cutoff]
    return sorted(due_keys, key=lambda key: (key in attempt_times, attempt_times.get(key, cutoff)))


async def record_attempt(
    session: AsyncSession, *, server: GameServer, kind: TargetKind, key: str
) -> None:
    row = {"server": server, "kind": kind, "key": key, "attempted_at": get_current_time()}
    await upsert_rows(session, CrawlAttempt, [row])


async def delete_old_attempts(session: AsyncSession) -> None:
    cutoff = get_current_time() - ATTEMPT_RETENTION
    await session.execute(delete(CrawlAttempt).where(CrawlAttempt.attempted_at < cutoff))
