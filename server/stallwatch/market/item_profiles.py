"""What is known of an item: from the catalog, or inferred from the name on its listings."""

from collections.abc import Collection
from functools import lru_cache
from typing import NamedTuple

from sqlalchemy import any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.catalog.classification import (
    FALLBACK_ITEM_TYPE,
    has_costume_name,
    select_item_category,
    select_item_icon,
)
from stallwatch.catalog.models import Item, ItemCategory
from stallwatch.game_server import GameServer
from stallwatch.market.models import SearchName
from stallwatch.normalization import normalize_text

_CARD_SUFFIXES = ("card", "카드")
_SELECT_CATALOG_PROFILES = select(Item.id, Item.name, Item.category, Item.icon, Item.slots).where(
    Item.id == any_(bindparam("item_ids"))
)
_SELECT_LISTED_NAMES = (
    select(SearchName.item_id, func.min(SearchName.display_name))
    .where(
        SearchName.server == bindparam("server"), SearchName.item_id == any_(bindparam("item_ids"))
    )
    .group_by(SearchName.item_id)
)


class ItemProfile(NamedTuple):
    name: str
    category: ItemCategory
    icon: str
    slots: int


def has_card_name(name: str) -> bool:
    return normalize_text(name).endswith(_CARD_SUFFIXES)


def format_unknown_name(item_id: int | None) -> str:
    return f"#{item_id}"


async def fetch_catalog_profiles(
    session: AsyncSession, item_ids: Collection[int]
) -> dict[int, ItemProfile]:
    rows = await session.execute(_SELECT_CATALOG_PROFILES, {"item_ids": list(item_ids)})
    return {
        item_id: ItemProfile(name, category, icon, slots)
        for item_id, name, category, icon, slots in rows
    }


@lru_cache(maxsize=20_000)
def infer_profile(name: str, catalog_profile: ItemProfile | None) -> ItemProfile:
    """Return the profile of an item that is listed as `name`. A costume's name marks it as one."""
    if catalog_profile:
        category = ItemCategory.COSTUME if has_costume_name(name) else catalog_profile.category
        return catalog_profile._replace(name=name, category=category)
    item_type = "Card" if has_card_name(name) else FALLBACK_ITEM_TYPE
    return ItemProfile(
        name=name,
        category=select_item_category(name=name, item_type=item_type, is_drawn_costume=False),
        icon=select_item_icon(name=name, item_type=item_type, subtype=None, equip_locations=[]),
        slots=0,
    )


async def fetch_item_profiles(
    session: AsyncSession, *, server: GameServer, item_ids: Collection[int]
) -> dict[int, ItemProfile]:
    """Return a profile for every id. An item outside the catalog is named by its listings."""
    profiles = await fetch_catalog_profiles(session, item_ids)
    if unknown_ids := set(item_ids) - profiles.keys():
        values = {"server": server, "item_ids": list(unknown_ids)}
        rows = await session.execute(_SELECT_LISTED_NAMES, values)
        listed_names = dict(rows.all())
        for item_id in unknown_ids:
            name = listed_names.get(item_id) or format_unknown_name(item_id)
            profiles[item_id] = infer_profile(name, None)
    return profiles
