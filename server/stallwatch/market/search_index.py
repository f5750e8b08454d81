"""Keeps `search_names` and `search_entries` in step with the live listings."""

from collections.abc import Collection, Sequence
from typing import Any

from sqlalchemy import delete, exists
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.game_server import GameServer
from stallwatch.market.bulk_sql import build_any_condition, get_table
from stallwatch.market.hashing import hash_to_int64
from stallwatch.market.matching import iterate_listing_names
from stallwatch.market.models import Listing, SearchEntry, SearchName
from stallwatch.market.write_lock import lock_market
from stallwatch.normalization import normalize_text

_COPIED_COLUMNS = ("item_id", "refine", "has_cards", "slots", "category", "price", "first_seen_at")


async def index_listings(
    session: AsyncSession, *, server: GameServer, listings: Sequence[Listing]
) -> None:
    """Replace the search entries of `listings`."""
    if not listings:
        return
    names: dict[int, dict[str, Any]] = {}
    entries: dict[tuple[str, int], dict[str, Any]] = {}
    for listing in listings:
        columns = {column: getattr(listing, column) for column in _COPIED_COLUMNS}
        columns |= {"server": server, "listing_id": listing.id}
        for index, name in enumerate(iterate_listing_names(listing)):
            normalized_name = normalize_text(name.display_name)
            name_id = hash_to_int64(f"{server}:{name.role}:{name.item_id}:{normalized_name}")
            name_columns = {"id": name_id, "server": server, "normalized_name": normalized_name}
            names.setdefault(name_id, name_columns | name._asdict())
            entry = columns | {"name_id": name_id, "is_primary": index == 0}
            entries.setdefault((listing.id, name_id), entry)

    await unindex_listings(session, server=server, listing_ids=[row.id for row in listings])
    await session.execute(
        insert(get_table(SearchName)).on_conflict_do_nothing(), list(names.values())
    )
    await session.execute(insert(get_table(SearchEntry)), list(entries.values()))


async def unindex_listings(
    session: AsyncSession, *, server: GameServer, listing_ids: Collection[str]
) -> None:
    await session.execute(
        delete(SearchEntry)
        .where(
            SearchEntry.server == server, build_any_condition(SearchEntry.listing_id, listing_ids)
        )
        .execution_options(synchronize_session=False)
    )


async def delete_unused_names(session: AsyncSession, *, server: GameServer) -> None:
    await lock_market(session, server)
    is_used = exists().where(SearchEntry.name_id == SearchName.id)
    await session.execute(delete(SearchName).where(SearchName.server == server, ~is_used))
