"""Runs the API, the worker and the fakes until standard input closes or one of them exits.

`npm run dev` and the browser flows start it, and wait for `READY_LINE`.
"""

import asyncio
import json
import os
import secrets
import signal
import sys
from collections.abc import AsyncIterator, Mapping
from contextlib import AsyncExitStack, asynccontextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
from pydantic import ValidationError

from dev.databases import create_temporary_database, get_development_database_url
from dev.development_database import SetupError, prepare_development_database
from dev.fakes.stall_site.environment import get_crawl_environment
from dev.seed.runner import seed_database
from stallwatch.cli import migrate_database
from stallwatch.schemas import ApiModel
from stallwatch.settings import Settings

READY_LINE = "The server is ready."
LOCAL_DIRECTORY = Path(__file__).parents[2] / ".local"
STALLWATCH_COMMAND = str(Path(sys.executable).with_name("stallwatch"))
LOOPBACK = "127.0.0.1"
EXIT_TIMEOUT_SECONDS = 30


class Ports(ApiModel):
    api: int
    push_receive: int
    push_relay: int
    stall_site: int
    smtp: int
    mailbox: int


def read_secrets() -> dict[str, str]:
    """Return this checkout's secrets, generated on first use into a file that Git ignores."""
    path = LOCAL_DIRECTORY / "secrets.json"
    if not path.exists():
        LOCAL_DIRECTORY.mkdir(exist_ok=True)
        path.touch(mode=0o600)
        names = ("SECRET_KEY", "INGEST_TOKEN")
        path.write_text(json.dumps({name: secrets.token_urlsafe(32) for name in names}, indent=2))
    values: dict[str, str] = json.loads(path.read_text())
    return values


def get_environment(ports: Ports) -> dict[str, str]:
    return {
        **read_secrets(),
        **get_crawl_environment(f"http://{LOOPBACK}:{ports.stall_site}"),
        "SMTP_URL": f"smtp://{LOOPBACK}:{ports.smtp}",
        "MAIL_FROM": "Stallwatch <sign-in@example.com>",
        "PUSH_RELAY_URL": f"http://{LOOPBACK}:{ports.push_relay}",
        "PUSH_IOS_TOPIC": "app.stallwatch",
        "PYTHONUNBUFFERED": "1",
    }


@asynccontextmanager
async def run_process(
    *command: object, environment: Mapping[str, str] | None = None
) -> AsyncIterator[asyncio.subprocess.Process]:
    """Run `command` for the duration of the block. `environment` replaces this process's."""
    process = await asyncio.create_subprocess_exec(
        *map(str, command), stdin=asyncio.subprocess.DEVNULL, env=environment
    )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            process.terminate()
        try:
            await asyncio.wait_for(process.wait(), EXIT_TIMEOUT_SECONDS)
        except TimeoutError:
            process.kill()
            await process.wait()


async def wait_until_listening(*ports: int) -> None:
    async with asyncio.timeout(120):
        for port in ports:
            while not await _is_listening(port):  # noqa: ASYNC110
                await asyncio.sleep(0.1)


async def _is_listening(port: int) -> bool:
    try:
        _, writer = await asyncio.open_connection(LOOPBACK, port)
    except ConnectionRefusedError:
        return False
    writer.close()
    return True


async def wait_until_input_closes() -> None:
    reader = asyncio.StreamReader()
    loop = asyncio.get_running_loop()
    await loop.connect_read_pipe(lambda: asyncio.StreamReaderProtocol(reader), sys.stdin)
    await reader.read()


async def run_stack(ports: Ports, *, is_temporary: bool) -> None:
    os.environ.update(get_environment(ports))
    async with AsyncExitStack() as resources:
        if is_temporary:
            database_url = await resources.enter_async_context(create_temporary_database("flows"))
            upload_directory = resources.enter_context(TemporaryDirectory())
            os.environ.update(DATABASE_URL=database_url, UPLOAD_DIRECTORY=upload_directory)
            await migrate_database(database_url)
            await seed_database(Settings())
        else:
            os.environ.update(
                DATABASE_URL=get_development_database_url(),
                UPLOAD_DIRECTORY=str(LOCAL_DIRECTORY / "uploads"),
            )
            await prepare_development_database(Settings())

        processes = []

        async def start_process(*command: object) -> None:
            processes.append(await resources.enter_async_context(run_process(*command)))

        # Only what a phone needs listens beyond loopback.
        phone_host = LOOPBACK if is_temporary else "0.0.0.0"
        python = (sys.executable, "-m")
        frozen_option = ["--frozen"] if is_temporary else []
        await start_process(
            *python, "dev.fakes.stall_site", f"--port={ports.stall_site}", *frozen_option
        )
        await start_process(
            *python, "dev.fakes.mail", f"--port={ports.smtp}", f"--http-port={ports.mailbox}"
        )
        await start_process(
            *python,
            "dev.fakes.push_relay",
            f"--port={ports.push_relay}",
            f"--receive-port={ports.push_receive}",
            f"--receive-host={phone_host}",
        )
        await start_process(
            STALLWATCH_COMMAND, "serve", f"--port={ports.api}", f"--host={phone_host}"
        )
        # The worker starts last: a refused connection would make the crawler back off.
        await wait_until_listening(ports.stall_site, ports.mailbox, ports.push_relay, ports.api)
        await start_process(STALLWATCH_COMMAND, "worker")
        typer.echo(READY_LINE)

        endings = [wait_until_input_closes(), *(process.wait() for process in processes)]
        await asyncio.wait(map(asyncio.create_task, endings), return_when=asyncio.FIRST_COMPLETED)


def main(
    ports: Annotated[str, typer.Option(help="The ports of dev/ports.ts, as JSON.")],
    temporary: Annotated[
        bool, typer.Option(help="Use a throwaway database, a frozen market and loopback only.")
    ] = False,
) -> None:
    # A shell starts a background process with SIGINT ignored.
    signal.signal(signal.SIGINT, signal.default_int_handler)
    signal.signal(signal.SIGTERM, lambda *_: signal.raise_signal(signal.SIGINT))
    try:
        with suppress(KeyboardInterrupt):
            asyncio.run(run_stack(Ports.model_validate_json(ports), is_temporary=temporary))
    except SetupError as error:
        sys.exit(str(error))
    except ValidationError as error:
        problem = error.errors()[0]
        sys.exit(f"Correct or unset {str(problem['loc'][0]).upper()}: {problem['msg']}")


if __name__ == "__main__":
    typer.run(main)
