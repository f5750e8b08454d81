"""Schema upgrades with Alembic."""

from importlib import import_module
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, MetaData, func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from stallwatch.database import Base

PACKAGE_DIRECTORY = Path(__file__).parent
MIGRATIONS_DIRECTORY = PACKAGE_DIRECTORY.parent / "migrations"


def load_metadata() -> MetaData:
    """Import each package's `models.py` and return the metadata of all tables."""
    for path in sorted(PACKAGE_DIRECTORY.glob("*/models.py")):
        import_module(f"stallwatch.{path.parent.name}.models")
    return Base.metadata


async def upgrade_schema(engine: AsyncEngine) -> None:
    async with engine.begin() as connection:
        # Several hosts may run `stallwatch migrate` during one deployment.
        await connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("migration"))))
        await connection.run_sync(_upgrade_to_head)


def _upgrade_to_head(connection: Connection) -> None:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY))
    command.upgrade(config, "head")
