"""The project's own catalog, read from the files in `seed/`."""

from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.catalog.models import CatalogSource
from stallwatch.catalog.records import Catalog
from stallwatch.catalog.seed_items import read_seed_items
from stallwatch.catalog.seed_monsters import read_seed_drops, read_seed_monsters
from stallwatch.catalog.seed_skills import read_seed_job_skills, read_seed_jobs, read_seed_skills
from stallwatch.catalog.storage import lock_catalog, replace_catalog


def read_seed_catalog() -> Catalog:
    return Catalog(
        source=CatalogSource.SEED,
        items=read_seed_items(),
        monsters=read_seed_monsters(),
        drops=read_seed_drops(),
        jobs=read_seed_jobs(),
        skills=read_seed_skills(),
        job_skills=read_seed_job_skills(),
    )


async def load_seed_catalog(session: AsyncSession) -> None:
    """Store the current seed catalog, unless a full catalog was imported."""
    if await lock_catalog(session) != CatalogSource.RATHENA:
        await replace_catalog(session, catalog=read_seed_catalog())
