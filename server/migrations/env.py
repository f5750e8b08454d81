import asyncio

from alembic import context
from sqlalchemy import Connection

from stallwatch.database import create_engine
from stallwatch.migration import load_metadata
from stallwatch.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    engine = create_engine(DatabaseSettings().database_url)
    async with engine.begin() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


# `stallwatch migrate` passes its own connection; the `alembic` command passes none.
if shared_connection := context.config.attributes.get("connection"):
    run_migrations(shared_connection)
else:
    asyncio.run(connect_and_run_migrations())
