from dataclasses import asdict

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.catalog.models import Item
from stallwatch.catalog.seed_items import read_seed_items


async def load_seed_catalog(session: AsyncSession) -> None:
    """Upsert the seed catalog, unless a full catalog was imported."""
    rows = [asdict(item) for item in read_seed_items()]
    statement = insert(Item)
    updates = {name: statement.excluded[name] for name in rows[0]}
    await session.execute(
        statement.on_conflict_do_update(index_elements=["id"], set_=updates), rows
    )
