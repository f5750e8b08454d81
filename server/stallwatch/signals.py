"""Signals between processes, over PostgreSQL's LISTEN and NOTIFY."""

from collections.abc import Callable
from enum import StrEnum
from functools import partial

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.supervised_database import ControlConnection


class Channel(StrEnum):
    MARKET_CHANGED = "market_changed"  # Payload: the game server.
    INBOX_CHANGED = "inbox_changed"  # Payload: comma-separated user ids.
    TOKEN_REVOKED = "token_revoked"  # Payload: the id of the token's user.
    MATCH_QUEUED = "match_queued"
    PUSH_QUEUED = "push_queued"
    CRAWL_REQUESTED = "crawl_requested"


async def publish_signal(session: AsyncSession, channel: Channel, payload: str = "") -> None:
    """Signal all listeners when the transaction commits. `payload` must be under 8,000 bytes."""
    await session.execute(select(func.pg_notify(channel.value, payload)))


async def subscribe_to_signals(
    connection: ControlConnection, on_signal: Callable[[Channel, str], None]
) -> None:
    """Signals that were sent before this call are lost, so the caller catches up after it."""
    for channel in Channel:
        await connection.add_listener(channel, partial(on_signal, channel))
