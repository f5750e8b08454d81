"""The `stallwatch` command."""

import asyncio
import json
import signal
import socket
import sys
from contextlib import suppress
from pathlib import Path
from typing import Annotated, NoReturn

import asyncpg
import typer
import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError

from stallwatch.accounts import commands as account_commands
from stallwatch.api import create_unconfigured_app
from stallwatch.catalog import commands as catalog_commands
from stallwatch.catalog.seed_catalog import load_seed_catalog
from stallwatch.crawler import commands as crawler_commands
from stallwatch.crawler.sources import SourceSettingsError, validate_source_settings
from stallwatch.database import DatabaseConnectionError, create_engine, create_session_factory
from stallwatch.garbage_collection import tune_garbage_collector
from stallwatch.log_config import configure_logging
from stallwatch.migration import (
    MIGRATION_HINT,
    SchemaVersionError,
    require_current_schema,
    upgrade_schema,
)
from stallwatch.settings import DatabaseSettings, Settings
from stallwatch.worker import run_worker

MAX_SOCKET_MESSAGE_BYTES = 4096

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(account_commands.cli)
cli.add_typer(catalog_commands.cli)
cli.add_typer(crawler_commands.cli)


async def migrate_database(database_url: str) -> None:
    engine = create_engine(database_url)
    try:
        await upgrade_schema(engine)
        async with create_session_factory(engine).begin() as session:
            await load_seed_catalog(session)
    finally:
        await engine.dispose()


async def _check_database(database_url: str) -> None:
    engine = create_engine(database_url)
    try:
        await require_current_schema(engine)
    finally:
        await engine.dispose()


def _check_address(host: str, port: int) -> None:
    family = socket.AF_INET6 if ":" in host else socket.AF_INET
    try:
        socket.create_server((host, port), family=family).close()
    except OSError as error:
        _exit_with_message(f"Cannot listen on --host {host} --port {port}: {error.strerror}")


async def _run_worker_until_signal(settings: Settings) -> None:
    task = asyncio.create_task(run_worker(settings))
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, task.cancel)
    with suppress(asyncio.CancelledError):
        await task


@cli.command("migrate")
def run_migrations() -> None:
    """Upgrade the schema, and load the starter catalog unless a full one was imported."""
    asyncio.run(migrate_database(DatabaseSettings().database_url))
    typer.echo("The database is up to date.")


@cli.command("serve")
def serve_api(
    port: Annotated[int, typer.Option(min=1, max=65535)],
    host: str = "127.0.0.1",
    workers: Annotated[int, typer.Option(min=1)] = 1,
) -> None:
    """Serve the HTTP and WebSocket API."""
    settings = Settings()
    _check_address(host, port)
    asyncio.run(_check_database(settings.database_url))
    trusted_proxies = [str(network) for network in settings.trusted_proxies]
    uvicorn.run(
        "stallwatch.api:create_app_from_environment",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        proxy_headers=bool(trusted_proxies),
        forwarded_allow_ips=trusted_proxies,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=5,
        # With the default of 5 s, a busy host kills each process of --workers while it starts.
        timeout_worker_healthcheck=60,
    )


@cli.command("worker")
def start_worker() -> None:
    """Run the crawl, matching, push and cleanup jobs."""
    settings = Settings()
    validate_source_settings(settings)
    asyncio.run(_check_database(settings.database_url))
    tune_garbage_collector()
    asyncio.run(_run_worker_until_signal(settings))


@cli.command()
def export_openapi(output: Path | None = None) -> None:
    """Write the OpenAPI document to OUTPUT, or to standard output."""
    document = json.dumps(create_unconfigured_app().openapi(), indent=2, ensure_ascii=False)
    if output:
        output.write_text(document + "\n", encoding="utf-8")
    else:
        typer.echo(document)


def _exit_with_message(message: str) -> NoReturn:
    typer.echo(message.partition("\n")[0], err=True)
    sys.exit(1)


def run_command(arguments: list[str]) -> None:
    """Run a command, and report a failure that the operator can correct in one line."""
    try:
        cli(arguments)
    except ValidationError as error:
        if error.title not in (Settings.__name__, DatabaseSettings.__name__):
            raise
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        _exit_with_message(f"Invalid environment variables. {'; '.join(problems)}")
    except SourceSettingsError as error:
        _exit_with_message(f"Invalid environment variables. {error}")
    except DatabaseConnectionError as error:
        _exit_with_message(f"Cannot connect to DATABASE_URL: {error}")
    except SchemaVersionError as error:
        _exit_with_message(str(error))
    except DBAPIError as error:
        if getattr(error.orig, "sqlstate", None) == asyncpg.UndefinedTableError.sqlstate:
            _exit_with_message(f"The database lacks a table. {MIGRATION_HINT}")
        _exit_with_message(f"The database at DATABASE_URL reported: {error.orig}")
    except OSError as error:
        _exit_with_message(f"The command failed: {error}")


def main() -> None:
    configure_logging()
    run_command(sys.argv[1:])
