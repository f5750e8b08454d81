"""Current prices of whole items."""

from collections.abc import Collection, Sequence
from typing import NamedTuple

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.game_server import GameServer
from stallwatch.market.bulk_sql import build_any_condition
from stallwatch.market.models import SearchEntry
from stallwatch.market.pricing import Variant


class ItemOffers(NamedTuple):
    listing_count: int = 0
    lowest_price: int | None = None


def build_live_items_condition(
    server: GameServer, item_ids: Collection[int]
) -> ColumnElement[bool]:
    """Select one search entry per live listing of `item_ids`."""
    return and_(
        SearchEntry.server == server,
        SearchEntry.is_primary,
        build_any_condition(SearchEntry.item_id, item_ids),
    )


async def fetch_item_offers(
    session: AsyncSession, *, server: GameServer, item_ids: Collection[int]
) -> dict[int, ItemOffers]:
    rows = await session.execute(
        select(SearchEntry.item_id, func.count(), func.min(SearchEntry.price))
        .where(build_live_items_condition(server, item_ids))
        .group_by(SearchEntry.item_id)
    )
    offers = {item_id: ItemOffers(count, lowest_price) for item_id, count, lowest_price in rows}
    return dict.fromkeys(item_ids, ItemOffers()) | offers


async def fetch_live_prices(
    session: AsyncSession, *, server: GameServer, item_ids: Collection[int]
) -> dict[Variant, Sequence[int]]:
    """Return the prices of the live listings of `item_ids` by variant, outliers included."""
    variant_columns = (SearchEntry.item_id, SearchEntry.refine, SearchEntry.has_cards)
    rows = await session.execute(
        select(*variant_columns, func.array_agg(SearchEntry.price))
        .where(build_live_items_condition(server, item_ids))
        .group_by(*variant_columns)
    )
    return {
        Variant(item_id, refine, has_cards): prices
        for item_id, refine, has_cards, prices in rows
        if has_cards is not None
    }
