import asyncio
from pathlib import Path
from typing import Annotated

import typer

from stallwatch.catalog.assets import APP_ASSET_DIRECTORY, write_assets
from stallwatch.catalog.models import CatalogSource
from stallwatch.catalog.rathena.checkout import CatalogFileError, Checkout
from stallwatch.catalog.rathena.importer import read_rathena_catalog
from stallwatch.catalog.records import Catalog
from stallwatch.catalog.seed_catalog import read_seed_catalog
from stallwatch.catalog.storage import fetch_catalog, replace_catalog
from stallwatch.database import open_database
from stallwatch.settings import DatabaseSettings

cli = typer.Typer()


async def _store_catalog(database_url: str, catalog: Catalog) -> None:
    async with open_database(database_url) as session_factory, session_factory.begin() as session:
        await replace_catalog(session, catalog=catalog)


async def _fetch_stored_catalog(database_url: str) -> Catalog | None:
    async with open_database(database_url) as session_factory, session_factory() as session:
        return await fetch_catalog(session)


def _format_counts(catalog: Catalog) -> str:
    return (
        f"{len(catalog.items):,} items, {len(catalog.monsters):,} monsters, "
        f"{len(catalog.drops):,} drops, {len(catalog.jobs):,} jobs "
        f"and {len(catalog.skills):,} skills"
    )


def _print_diagnostic(message: str) -> None:
    typer.echo(message, err=True)


@cli.command()
def import_catalog(directory: Path) -> None:
    """Replace the catalog with the classic data of the rAthena checkout in DIRECTORY."""
    database_url = DatabaseSettings().database_url
    try:
        catalog = read_rathena_catalog(Checkout(directory, report=_print_diagnostic))
    except CatalogFileError as error:
        _print_diagnostic(f"{error}\nThe catalog was not changed.")
        raise typer.Exit(1) from error
    _print_diagnostic("Writing to the database")
    asyncio.run(_store_catalog(database_url, catalog))
    typer.echo(f"Imported {_format_counts(catalog)}.")


@cli.command()
def reset_catalog() -> None:
    """Replace an imported catalog with the starter catalog."""
    catalog = read_seed_catalog()
    asyncio.run(_store_catalog(DatabaseSettings().database_url, catalog))
    typer.echo(f"Loaded the starter catalog: {_format_counts(catalog)}.")


@cli.command()
def export_catalog(
    output: Annotated[
        Path, typer.Option(metavar="DIRECTORY", file_okay=False, show_default="assets/data")
    ] = APP_ASSET_DIRECTORY,
    seed: Annotated[
        bool, typer.Option("--seed", help="Export the starter catalog. It needs no database.")
    ] = False,
) -> None:
    """Write the app's catalog assets from the catalog in the database."""
    if seed:
        catalog: Catalog | None = read_seed_catalog()
    else:
        catalog = asyncio.run(_fetch_stored_catalog(DatabaseSettings().database_url))
    if catalog is None:
        _print_diagnostic("The database holds no catalog. Run `stallwatch migrate` first.")
        raise typer.Exit(1)
    write_assets(catalog, output_directory=output)
    typer.echo(f"Exported {_format_counts(catalog)} to {output}.")
    if catalog.source == CatalogSource.RATHENA:
        _print_diagnostic("These assets derive from GPL-3.0 data. See docs/catalog.md.")
