"""Schema upgrades with Alembic."""

from importlib import import_module
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, MetaData, func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from stallwatch.database import Base

PACKAGE_DIRECTORY = Path(__file__).parent
MIGRATIONS_DIRECTORY = PACKAGE_DIRECTORY.parent / "migrations"
MIGRATION_HINT = "Run `stallwatch migrate`."


class SchemaVersionError(Exception):
    """The database's schema is not the one that this version of the server needs."""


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
    _require_known_revision(_get_current_revision(connection))
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY))
    command.upgrade(config, "head")


async def require_current_schema(engine: AsyncEngine) -> None:
    async with engine.connect() as connection:
        revision = await connection.run_sync(_get_current_revision)
    _require_known_revision(revision)
    head_revision = ScriptDirectory(MIGRATIONS_DIRECTORY).get_current_head()
    if revision != head_revision:
        raise SchemaVersionError(
            f"The database's schema revision is {revision or 'missing'}, and this version needs "
            f"{head_revision}. {MIGRATION_HINT}"
        )


def _require_known_revision(revision: str | None) -> None:
    scripts = ScriptDirectory(MIGRATIONS_DIRECTORY).walk_revisions()
    if revision is not None and revision not in {script.revision for script in scripts}:
        raise SchemaVersionError(
            f"The database's schema revision {revision} is unknown to this version. "
            "Install the version that migrated the database."
        )


def _get_current_revision(connection: Connection) -> str | None:
    return MigrationContext.configure(connection).get_current_revision()
