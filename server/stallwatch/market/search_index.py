"""Keeps `search_names` and `search_entries` in step with the live listings."""

from collections.abc import Collection, Sequence
from typing import Any

from sqlalchemy import delete, exists
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.game_server import GameServer
from stallwatch.market.bulk_sql import build_any_condition, insert_rows
from stallwatch.market.hashing import hash_to_int64
from stallwatch.market.matching import ListingName, iterate_listing_names
from stallwatch.market.models import ListingValues, SearchEntry, SearchName
from stallwatch.market.name_lookup import list_name_ngrams
from stallwatch.market.write_lock import lock_market
from stallwatch.normalization import normalize_text

_COPIED_COLUMNS = (
    "server",
    "item_id",
    "refine",
    "has_cards",
    "slots",
    "category",
    "price",
    "first_seen_at",
)


async def index_listings(
    session: AsyncSession, *, server: GameServer, listings: Sequence[ListingValues]
) -> None:
    """Replace the search entries of `listings`."""
    name_rows: dict[ListingName, dict[str, Any]] = {}
    entries: dict[tuple[str, int], dict[str, Any]] = {}
    for listing in listings:
        columns = {column: listing[column] for column in _COPIED_COLUMNS}
        for index, name in enumerate(iterate_listing_names(listing)):
            if name not in name_rows:
                name_rows[name] = _build_name_row(server, name)
            name_id = name_rows[name]["id"]
            entry = {"listing_id": listing["id"], "name_id": name_id, "is_primary": index == 0}
            entries.setdefault((listing["id"], name_id), entry | columns)

    await unindex_listings(session, server=server, listing_ids=[row["id"] for row in listings])
    await insert_rows(session, SearchName, list(name_rows.values()), on_conflict="skip")
    await insert_rows(session, SearchEntry, list(entries.values()))


def _build_name_row(server: GameServer, name: ListingName) -> dict[str, Any]:
    normalized_name = normalize_text(name.display_name)
    name_id = hash_to_int64(f"{server}:{name.role}:{name.item_id}:{normalized_name}")
    return {
        "id": name_id,
        "server": server,
        "normalized_name": normalized_name,
        "ngrams": list_name_ngrams(normalized_name),
        **name._asdict(),
    }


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
