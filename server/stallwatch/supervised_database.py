"""The database access of a long-running process, which survives outages without a restart."""

import asyncio
from collections.abc import Callable, Coroutine
from contextlib import suppress
from weakref import WeakSet

import asyncpg
import structlog
from sqlalchemy import event
from sqlalchemy.engine import AdaptedConnection

from stallwatch.database import DRIVER_ERRORS, connect, create_engine, create_session_factory

HEARTBEAT_INTERVAL_SECONDS = 2
CONTROL_TIMEOUT_SECONDS = 5
RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


class ControlConnection:
    """The one connection of a process that has session state: LISTEN and the job locks."""

    def __init__(self, connection: asyncpg.Connection) -> None:
        self._connection = connection
        # Tasks share the connection, and asyncpg allows one operation at a time.
        self._mutex = asyncio.Lock()

    async def fetch_value(self, query: str, *parameters: object) -> object:
        async with self._mutex:
            return await self._connection.fetchval(query, *parameters)

    async def add_listener(self, channel: str, on_payload: Callable[[str], None]) -> None:
        async with self._mutex:
            await self._connection.add_listener(
                channel, lambda _connection, _pid, _channel, payload: on_payload(str(payload))
            )

    async def monitor_health(self) -> None:
        """Raise as soon as the connection closes, or a heartbeat times out."""
        has_closed = asyncio.Event()
        self._connection.add_termination_listener(lambda _connection: has_closed.set())
        while True:
            with suppress(TimeoutError):
                async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                    await has_closed.wait()
            await self.fetch_value("SELECT 1")


ConnectedTask = Callable[[ControlConnection], Coroutine[object, object, None]]


class SupervisedDatabase:
    """A connection pool that is reset whenever the process's control connection is lost."""

    def __init__(
        self, database_url: str, *, pool_size: int, statement_timeout_seconds: float
    ) -> None:
        self._database_url = database_url
        self._engine = create_engine(
            database_url, pool_size=pool_size, timeout_seconds=statement_timeout_seconds
        )
        self.session_factory = create_session_factory(self._engine)
        self._pooled_connections: WeakSet[asyncpg.Connection] = WeakSet()
        event.listen(self._engine.sync_engine, "connect", self._track_connection)

    async def run_while_connected(self, task: ConnectedTask) -> None:
        """Start `task` on each new control connection, and cancel it when that one is lost."""
        while True:
            try:
                await self._run_until_disconnected(task)
            except* DRIVER_ERRORS as errors:
                error_type = type(errors.exceptions[0]).__name__
                logger.warning("database_disconnected", error_type=error_type)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def close(self) -> None:
        await self._engine.dispose()

    def _track_connection(self, connection: AdaptedConnection, _pool_entry: object) -> None:
        self._pooled_connections.add(connection.driver_connection)

    async def _run_until_disconnected(self, task: ConnectedTask) -> None:
        connection = await connect(self._database_url, timeout_seconds=CONTROL_TIMEOUT_SECONDS)
        logger.info("database_connected")
        control = ControlConnection(connection)
        # Not a TaskGroup: it would replace a cancellation with the errors of the terminations.
        tasks = [asyncio.create_task(control.monitor_health()), asyncio.create_task(task(control))]
        try:
            finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_EXCEPTION)
            for finished_task in finished_tasks:
                finished_task.result()
        finally:
            # Statements on a hung network fail now, and a job that has lost its lock cannot commit.
            for open_connection in [*self._pooled_connections, connection]:
                open_connection.terminate()
            for running_task in tasks:
                running_task.cancel()
            await asyncio.gather(self._engine.dispose(), *tasks, return_exceptions=True)
