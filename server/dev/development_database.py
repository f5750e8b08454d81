"""Prepares the database of `npm run dev`. A comment on the database records who created it."""

import asyncpg
from sqlalchemy import make_url

from dev.databases import create_database, execute_on_cluster
from dev.seed.runner import seed_database
from stallwatch.cli import migrate_database
from stallwatch.settings import Settings

CREATED_COMMENT = "Stallwatch development database"
SEEDED_COMMENT = "Stallwatch development database, seeded"


class SetupError(Exception):
    """A problem of the developer's machine. The message says what to do about it."""


async def _get_comment(database_url: str) -> str | None:
    connection = await asyncpg.connect(database_url, timeout=5)
    try:
        comment: str | None = await connection.fetchval(
            "SELECT shobj_description(oid, 'pg_database') FROM pg_database"
            " WHERE datname = current_database()"
        )
        return comment
    finally:
        await connection.close()


async def _set_comment(database_url: str, comment: str) -> None:
    name = make_url(database_url).database
    await execute_on_cluster(database_url, f"""COMMENT ON DATABASE "{name}" IS '{comment}'""")


async def _get_comment_or_create_database(database_url: str) -> str | None:
    try:
        return await _get_comment(database_url)
    except asyncpg.InvalidCatalogNameError:
        await create_database(database_url)
        await _set_comment(database_url, CREATED_COMMENT)
        return CREATED_COMMENT


async def prepare_development_database(settings: Settings) -> None:
    """Create the database if it is missing, migrate it, and seed it once."""
    database_url = settings.database_url
    try:
        comment = await _get_comment_or_create_database(database_url)
    except OSError as error:
        raise SetupError(
            "PostgreSQL is not reachable. Start it, or set DATABASE_URL to its address."
        ) from error
    except asyncpg.InvalidAuthorizationSpecificationError as error:
        raise SetupError(
            f"PostgreSQL refused the login ({error}). Create a role with"
            " `sudo -u postgres createuser --createdb $USER`, or put a login in DATABASE_URL."
        ) from error
    except asyncpg.InsufficientPrivilegeError as error:
        raise SetupError(
            "The PostgreSQL role may not create databases. Run `ALTER ROLE <name> CREATEDB`."
        ) from error

    if comment not in (CREATED_COMMENT, SEEDED_COMMENT):
        raise SetupError(
            f'`npm run dev` did not create the database "{make_url(database_url).database}" and'
            " will not put sample data in it. Set DATABASE_URL to a name that does not exist yet."
        )
    await migrate_database(database_url)
    if comment != SEEDED_COMMENT:
        await seed_database(settings)
        await _set_comment(database_url, SEEDED_COMMENT)
