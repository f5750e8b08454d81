import asyncio
import socket

import pytest
from sqlalchemy import text

from benchmarks.harness import find_unused_port
from dev.databases import create_temporary_database
from stallwatch.cli import migrate_database, run_command
from stallwatch.database import open_database
from tests.faults.processes import build_environment


@pytest.fixture
def run_failing_command(settings, monkeypatch, capsys):
    """Return a function that runs a command, and returns the single line that it fails with."""

    def run_until_exit(arguments):
        with pytest.raises(SystemExit) as exit_info:
            run_command(arguments)
        return exit_info.value.code

    async def run_with_variables(command, **variables):
        for name, value in (build_environment(settings) | variables).items():
            monkeypatch.setenv(name, value)
        arguments = command.format(port=find_unused_port()).split()
        assert await asyncio.to_thread(run_until_exit, arguments) == 1
        [line] = capsys.readouterr().err.splitlines()
        return line

    return run_with_variables


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "short"),
        ("TRUSTED_PROXIES", "proxy.example.com"),
        ("MARKET_TIME_ZONE", "Midgard/Prontera"),
    ],
)
async def test_names_missing_or_invalid_setting(run_failing_command, name, value):
    line = await run_failing_command("worker", **{name: value})

    assert line.startswith(f"Invalid environment variables. {name}: ")


@pytest.mark.parametrize("command", ["migrate", "serve --port {port}", "worker", "reset-catalog"])
async def test_reports_unreachable_database(run_failing_command, command):
    # A bound socket that does not listen refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        database_url = f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/stallwatch"

        line = await run_failing_command(command, DATABASE_URL=database_url)

    assert line.startswith("Cannot connect to DATABASE_URL: ")


async def test_malformed_database_url_keeps_password_private(run_failing_command):
    database_url = "postgresql://127.0.0.1:pass/word@127.0.0.1/stallwatch"

    line = await run_failing_command("migrate", DATABASE_URL=database_url)

    assert line == "Cannot connect to DATABASE_URL: the URL is malformed"


@pytest.mark.parametrize(
    "command", ["serve --port {port}", "worker", "grant-moderator mirelle@example.com"]
)
async def test_reports_unmigrated_schema(run_failing_command, command):
    async with create_temporary_database("test") as database_url:
        line = await run_failing_command(command, DATABASE_URL=database_url)

    assert line.endswith("Run `stallwatch migrate`.")


@pytest.mark.parametrize("command", ["migrate", "serve --port {port}", "worker"])
async def test_reports_schema_of_newer_version(run_failing_command, command):
    async with create_temporary_database("test") as database_url:
        await migrate_database(database_url)
        async with open_database(database_url) as sessions, sessions.begin() as session:
            await session.execute(text("UPDATE alembic_version SET version_num = 'future'"))

        line = await run_failing_command(command, DATABASE_URL=database_url)

    assert line.endswith("Install the version that migrated the database.")


async def test_reports_used_port(run_failing_command):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]

        line = await run_failing_command(f"serve --port {port}")

    assert line.startswith(f"Cannot listen on --host 127.0.0.1 --port {port}: ")
