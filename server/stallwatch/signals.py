"""Signals between processes, over PostgreSQL's LISTEN and NOTIFY."""

import asyncio
from collections.abc import Callable
from enum import StrEnum

import asyncpg
import structlog
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.database import CONNECT_TIMEOUT_SECONDS

HEARTBEAT_INTERVAL_SECONDS = 2
RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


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


async def listen_for_signals(
    database_url: str, *, on_signal: Callable[[Channel, str], None], on_connect: Callable[[], None]
) -> None:
    """Listen until cancelled. Signals sent while disconnected are lost: `on_connect` catches up."""
    while True:
        try:
            await _listen_until_disconnected(database_url, on_signal, on_connect)
        except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
            logger.warning("signal_listener_disconnected", error_type=type(error).__name__)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _listen_until_disconnected(
    database_url: str, on_signal: Callable[[Channel, str], None], on_connect: Callable[[], None]
) -> None:
    connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        for channel in Channel:
            await connection.add_listener(
                channel,
                lambda _connection, _pid, name, payload: on_signal(Channel(name), str(payload)),
            )
        on_connect()
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SECONDS)
    finally:
        connection.terminate()
