from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from stallwatch.migration import load_metadata


def get_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), load_metadata())


async def test_models_match_migrations(engine):
    async with engine.connect() as connection:
        assert await connection.run_sync(get_schema_differences) == []
