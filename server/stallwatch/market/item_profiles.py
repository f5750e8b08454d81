"""What is known of an item: from the catalog, or inferred from the name on its listings."""

from collections.abc import Collection
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.catalog.models import Item, ItemCategory
from stallwatch.market.bulk_sql import build_any_condition
from stallwatch.normalization import normalize_text

_COSTUME_MARKERS = ("costume", "의상")
_CARD_SUFFIXES = ("card", "카드")
_FALLBACK_ICONS = {
    ItemCategory.CARD: "card",
    ItemCategory.COSTUME: "hat",
    ItemCategory.OTHER: "unknown",
}


class ItemProfile(NamedTuple):
    name: str
    category: ItemCategory
    icon: str
    slots: int


def format_unknown_name(item_id: int | None) -> str:
    return f"#{item_id}"


async def fetch_catalog_profiles(
    session: AsyncSession, item_ids: Collection[int]
) -> dict[int, ItemProfile]:
    rows = await session.execute(
        select(Item.id, Item.name, Item.category, Item.icon, Item.slots).where(
            build_any_condition(Item.id, item_ids)
        )
    )
    return {
        item_id: ItemProfile(name, category, icon, slots)
        for item_id, name, category, icon, slots in rows
    }


def infer_profile(name: str, catalog_profile: ItemProfile | None) -> ItemProfile:
    """Return the profile of an item that is listed as `name`. A costume's name marks it as one."""
    normalized_name = normalize_text(name)
    if any(marker in normalized_name for marker in _COSTUME_MARKERS):
        category = ItemCategory.COSTUME
    elif catalog_profile:
        category = catalog_profile.category
    elif normalized_name.endswith(_CARD_SUFFIXES):
        category = ItemCategory.CARD
    else:
        category = ItemCategory.OTHER
    if catalog_profile:
        return catalog_profile._replace(name=name, category=category)
    return ItemProfile(name, category, _FALLBACK_ICONS[category], slots=0)
