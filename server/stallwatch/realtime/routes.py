import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI, WebSocket

from stallwatch.dependencies import AppSessionFactory, AppSettings
from stallwatch.game_server import GameServer
from stallwatch.realtime.connection import Connection
from stallwatch.realtime.hub import Hub
from stallwatch.signals import listen_for_signals


@asynccontextmanager
async def run_hub(app: FastAPI) -> AsyncIterator[None]:
    hub = app.state.hub = Hub()
    coroutines = [
        listen_for_signals(
            app.state.settings.database_url,
            on_signal=hub.handle_signal,
            on_connect=hub.handle_listener_connect,
        ),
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
