import asyncio
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI

from dev.fakes.push_relay.relay import FakeRelay, create_receive_app, create_relay_app


async def serve_app(app: FastAPI, host: str, port: int) -> None:
    config = uvicorn.Config(app, host, port, log_level="warning", timeout_graceful_shutdown=1)
    await uvicorn.Server(config).serve()


async def serve_relay(port: int, receive_host: str, receive_port: int) -> None:
    relay = FakeRelay()
    await asyncio.gather(
        serve_app(create_relay_app(relay), "127.0.0.1", port),
        serve_app(create_receive_app(relay), receive_host, receive_port),
    )


def main(
    port: Annotated[int, typer.Option(help="Loopback port of /api/push and /control.")],
    receive_port: Annotated[int, typer.Option(help="Port from which the app receives.")],
    receive_host: str = "127.0.0.1",
) -> None:
    """Serve the push relay fake."""
    asyncio.run(serve_relay(port, receive_host, receive_port))


if __name__ == "__main__":
    typer.run(main)
