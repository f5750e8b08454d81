from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.game_server import GameServer


async def lock_market(session: AsyncSession, server: GameServer) -> None:
    """Serialize the writers of a server's listings until the transaction ends. Reads never wait."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"market:{server}"))))
