"""Receives the server's mail, prints each sign-in code and serves the latest one over HTTP."""

import asyncio
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI, HTTPException

from dev.fakes.mail.mailbox import Mailbox


def create_code_api(mailbox: Mailbox) -> FastAPI:
    api = FastAPI()

    @api.get("/codes/{email}")
    async def get_latest_code(email: str) -> dict[str, str]:
        code = mailbox.latest_codes.get(email.lower())
        if code is None:
            raise HTTPException(404, f"No code was mailed to {email}")
        return {"code": code}

    return api


async def serve_mailbox(smtp_port: int, http_port: int) -> None:
    mailbox = Mailbox(on_code=lambda email, code: typer.echo(f"Sign-in code for {email}: {code}"))
    config = uvicorn.Config(create_code_api(mailbox), port=http_port, log_level="warning")
    async with await mailbox.start_smtp_server(smtp_port):
        await uvicorn.Server(config).serve()


def main(port: Annotated[int, typer.Option()], http_port: Annotated[int, typer.Option()]) -> None:
    asyncio.run(serve_mailbox(port, http_port))


if __name__ == "__main__":
    typer.run(main)
