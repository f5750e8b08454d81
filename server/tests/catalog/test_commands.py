import asyncio

import pytest
from typer.testing import CliRunner

from stallwatch.catalog.commands import cli
from stallwatch.catalog.models import CatalogSource
from stallwatch.catalog.storage import fetch_catalog


@pytest.fixture
def run_command(database_url, session_factory):
    async def run(*arguments):
        # A command starts its own event loop, so it runs in another thread.
        return await asyncio.to_thread(
            CliRunner().invoke, cli, list(map(str, arguments)), env={"DATABASE_URL": database_url}
        )

    return run


@pytest.fixture
def fetch_stored_catalog(session_factory):
    async def fetch():
        async with session_factory() as session:
            return await fetch_catalog(session)

    return fetch


async def test_import_reports_progress_and_counts(run_command, checkout):
    result = await run_command("import-catalog", checkout.root)

    assert "Reading db/pre-re/mob_db.yml" in result.stderr
    assert result.stdout == "Imported 7 items, 3 monsters, 4 drops, 4 jobs and 6 skills.\n"


async def test_second_import_gives_same_catalog(run_command, fetch_stored_catalog, checkout):
    await run_command("import-catalog", checkout.root)
    first_catalog = await fetch_stored_catalog()

    result = await run_command("import-catalog", checkout.root)

    assert result.exit_code == 0
    assert await fetch_stored_catalog() == first_catalog


async def test_failed_import_changes_nothing(run_command, fetch_stored_catalog, checkout):
    await run_command("import-catalog", checkout.root)
    first_catalog = await fetch_stored_catalog()
    (checkout.root / "db/pre-re/job_exp.yml").unlink()

    result = await run_command("import-catalog", checkout.root)

    assert result.exit_code == 1
    assert "job_exp.yml: No such file" in result.stderr
    assert await fetch_stored_catalog() == first_catalog


async def test_reset_replaces_imported_catalog(run_command, fetch_stored_catalog, checkout):
    await run_command("import-catalog", checkout.root)

    await run_command("reset-catalog")

    assert (await fetch_stored_catalog()).source == CatalogSource.SEED


async def test_export_of_imported_catalog_states_licence(run_command, checkout, tmp_path):
    await run_command("import-catalog", checkout.root)

    result = await run_command("export-catalog", "--output", tmp_path / "assets")

    assert "GPL-3.0" in result.stderr
    assert (tmp_path / "assets/items.json.gz").exists()


async def test_export_refuses_empty_database(run_command, tmp_path):
    result = await run_command("export-catalog", "--output", tmp_path / "assets")

    assert result.exit_code == 1
    assert not (tmp_path / "assets").exists()
