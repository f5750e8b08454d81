"""Creates and drops databases for development, tests and benchmarks."""

import os
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///stallwatch"


def get_development_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


async def execute_on_cluster(database_url: str, statement: str) -> None:
    """Execute `statement` in the maintenance database of the cluster at `database_url`."""
    connection = await asyncpg.connect(database_url, database="postgres", timeout=5)
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database(database_url: str) -> None:
    name = make_url(database_url).database
    await execute_on_cluster(
        database_url, f"""CREATE DATABASE "{name}" ENCODING 'UTF8' TEMPLATE template0"""
    )


@asynccontextmanager
async def create_temporary_database(purpose: str) -> AsyncIterator[str]:
    """Yield the URL of an empty database on the development cluster, and drop it afterwards."""
    name = f"stallwatch_{purpose}_{secrets.token_hex(4)}"
    url = make_url(get_development_database_url()).set(database=name)
    database_url = url.render_as_string(hide_password=False)
    await create_database(database_url)
    try:
        yield database_url
    finally:
        await execute_on_cluster(database_url, f'DROP DATABASE "{name}" WITH (FORCE)')
