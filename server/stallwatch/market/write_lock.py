from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.game_server import GameServer
from stallwatch.market.bulk_sql import FORCE_CUSTOM_PLANS


async def lock_market(session: AsyncSession, server: GameServer) -> None:
    """Serialize the writers of a server's listings until the transaction ends. Reads never wait."""
    lock = func.pg_advisory_xact_lock(func.hashtext(f"market:{server}"))
    await session.execute(select(lock, FORCE_CUSTOM_PLANS))
