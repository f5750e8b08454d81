import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, WebSocket

from stallwatch.dependencies import AppSessionFactory, AppSettings
from stallwatch.game_server import GameServer
from stallwatch.realtime.connection import Connection
from stallwatch.realtime.hub import Hub
from stallwatch.signals import subscribe_to_signals
from stallwatch.supervised_database import ControlConnection, SupervisedDatabase


@asynccontextmanager
async def run_hub(app: FastAPI) -> AsyncIterator[None]:
    hub = app.state.hub = Hub()
    database: SupervisedDatabase = app.state.database

    async def subscribe_hub(connection: ControlConnection) -> None:
        await subscribe_to_signals(connection, hub.handle_signal)
        hub.handle_listener_connect()

    coroutines = [
        database.run_while_connected(subscribe_hub),
        *(hub.broadcast_market_changes(server) for server in GameServer),
    ]
    async with asyncio.TaskGroup() as task_group:
        tasks = [task_group.create_task(coroutine) for coroutine in coroutines]
        yield
        for task in tasks:
            task.cancel()


router = APIRouter(lifespan=run_hub)


@router.websocket("/ws")
async def stream_changes(
    socket: WebSocket, session_factory: AppSessionFactory, settings: AppSettings
) -> None:
    hub: Hub = socket.app.state.hub
    await Connection(socket, hub=hub, session_factory=session_factory, settings=settings).serve()
