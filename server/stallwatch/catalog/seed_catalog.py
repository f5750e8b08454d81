from sqlalchemy.ext.asyncio import AsyncSession


async def load_seed_catalog(session: AsyncSession) -> None:
    """Upsert the seed catalog, unless a full catalog was imported."""
