"""Whether a server's listings are current. The crawler and the ingest feed report here."""

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.clock import get_current_time
from stallwatch.game_server import GameServer
from stallwatch.market.bulk_sql import upsert_rows
from stallwatch.market.models import SearchEntry, SourceStatus
from stallwatch.market.schemas import MarketStatus


async def record_source_success(session: AsyncSession, *, server: GameServer) -> None:
    """Record a successful read of the source, an empty one included. It ends an outage."""
    row = {"server": server, "last_success_at": get_current_time(), "failing_since": None}
    await upsert_rows(session, SourceStatus, [row])


async def record_source_failure(session: AsyncSession, *, server: GameServer) -> None:
    """Record a failed read. `failing_since` stays at the first failure of an outage."""
    now = get_current_time()
    await session.execute(
        insert(SourceStatus)
        .values(server=server, failing_since=now)
        .on_conflict_do_update(
            index_elements=[SourceStatus.server],
            set_={"failing_since": func.coalesce(SourceStatus.failing_since, now)},
        )
    )


async def fetch_market_status(session: AsyncSession, *, server: GameServer) -> MarketStatus:
    result = await session.execute(
        select(func.count()).where(SearchEntry.server == server, SearchEntry.is_primary)
    )
    status = await session.get(SourceStatus, server) or SourceStatus()
    return MarketStatus(
        server=server,
        listing_count=result.scalar_one(),
        last_success_at=status.last_success_at,
        failing_since=status.failing_since,
    )
