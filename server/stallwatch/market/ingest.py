"""Stores sightings of listings. The crawler and `POST /ingest/listings` both end here."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger, Text, func, insert, literal, select, update
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.catalog.models import Item, ItemCategory
from stallwatch.clock import get_current_time
from stallwatch.game_server import GameServer
from stallwatch.market.baselines import refresh_baselines
from stallwatch.market.bulk_sql import build_any_condition, get_table, upsert_rows
from stallwatch.market.hashing import hash_to_int64
from stallwatch.market.ingest_schemas import ListingInput
from stallwatch.market.item_profiles import fetch_catalog_profiles
from stallwatch.market.listing_merge import CatalogExcerpt, merge_sighting
from stallwatch.market.match_queue import queue_listings
from stallwatch.market.models import DailyPrice, Listing, ListingValues, PricePointTask, Sighting
from stallwatch.market.search_index import index_listings
from stallwatch.market.source_status import record_source_success
from stallwatch.market.write_lock import lock_market
from stallwatch.normalization import normalize_text
from stallwatch.signals import Channel, publish_signal

_DAILY_PRICE_COLUMNS = ("server", "item_id", "refine", "has_cards", "price")


@dataclass
class IngestCounts:
    new_count: int = 0
    changed_count: int = 0
    unchanged_count: int = 0


async def ingest_listings(
    session: AsyncSession, *, listings: Iterable[ListingInput], time_zone: ZoneInfo
) -> IngestCounts:
    """Record that `listings` are on sale now. Of several rows with one id, the last one counts.

    Searches, deals and the match queue reflect the rows as soon as the transaction commits.
    """
    sightings_by_server: defaultdict[GameServer, dict[str, ListingInput]] = defaultdict(dict)
    for listing in listings:
        sightings_by_server[listing.server][listing.id] = listing

    counts = IngestCounts()
    # All transactions lock servers in the same order, which rules out a deadlock.
    for server, sightings in sorted(sightings_by_server.items()):
        await lock_market(session, server)
        await _ingest_sightings(session, server, list(sightings.values()), time_zone, counts)
    return counts


async def ingest_feed_listings(
    session: AsyncSession, *, listings: Sequence[ListingInput], time_zone: ZoneInfo
) -> IngestCounts:
    """Ingest `listings`, and count their delivery as a successful read of their servers."""
    counts = await ingest_listings(session, listings=listings, time_zone=time_zone)
    for server in sorted({listing.server for listing in listings}):
        await record_source_success(session, server=server)
    return counts


async def _ingest_sightings(
    session: AsyncSession,
    server: GameServer,
    sightings: Sequence[ListingInput],
    time_zone: ZoneInfo,
    counts: IngestCounts,
) -> None:
    now = get_current_time()
    today = now.astimezone(time_zone).date()
    catalog = await _fetch_catalog_excerpt(session, sightings)
    fingerprints = _compute_fingerprints(sightings, catalog, today)
    repeated_ids = await _renew_repeated_sightings(session, server, fingerprints, now)
    counts.unchanged_count += len(repeated_ids)
    other_sightings = [row for row in sightings if row.id not in repeated_ids]
    if not other_sightings:
        return

    stored = await _fetch_stored_values(session, server, [row.id for row in other_sightings])
    merged = [merge_sighting(row, stored.get(row.id), catalog, now) for row in other_sightings]
    changed = [values for values in merged if values != stored.get(values["id"])]
    counts.new_count += len(merged) - len(stored)
    counts.changed_count += len(changed) - (len(merged) - len(stored))
    counts.unchanged_count += len(merged) - len(changed)

    await _store_changes(session, server, changed, stored)
    sighting_rows = [
        {
            "server": server,
            "listing_id": row.id,
            "seen_at": now,
            "fingerprint": fingerprints[row.id],
        }
        for row in other_sightings
    ]
    await upsert_rows(session, Sighting, sighting_rows)
    await _record_daily_prices(session, merged, today)
    item_ids = {values["item_id"] for values in (*merged, *stored.values())}
    await refresh_baselines(session, server=server, item_ids=item_ids, today=today)
    await session.execute(insert(PricePointTask).values(server=server, item_ids=list(item_ids)))


async def _fetch_catalog_excerpt(
    session: AsyncSession, sightings: Sequence[ListingInput]
) -> CatalogExcerpt:
    cards = [card for sighting in sightings for card in sighting.cards]
    item_ids = {sighting.item_id for sighting in sightings}
    item_ids.update(card.item_id for card in cards if card.item_id)
    card_ids = {}
    if any(card.item_id is None for card in cards):
        # Of cards that share a name, the lowest id comes last and wins.
        rows = await session.execute(
            select(Item.name, Item.id)
            .where(Item.category == ItemCategory.CARD)
            .order_by(Item.id.desc())
        )
        card_ids = {normalize_text(name): item_id for name, item_id in rows}
    return CatalogExcerpt(await fetch_catalog_profiles(session, item_ids), card_ids)


def _compute_fingerprints(
    sightings: Sequence[ListingInput], catalog: CatalogExcerpt, today: date
) -> dict[str, int]:
    """Hash all inputs of each write: a new day or a changed catalog entry also needs one."""
    item_ids = {sighting.item_id for sighting in sightings}
    prefixes = {item_id: f"{today}{catalog.profiles.get(item_id)}" for item_id in item_ids}
    return {
        row.id: hash_to_int64(prefixes[row.item_id] + row.model_dump_json()) for row in sightings
    }


async def _renew_repeated_sightings(
    session: AsyncSession, server: GameServer, fingerprints: dict[str, int], now: datetime
) -> set[str]:
    """Move `seen_at` of the listings that look as they did last time, and return their ids."""
    incoming = (
        func.unnest(
            literal(list(fingerprints), ARRAY(Text)),
            literal(list(fingerprints.values()), ARRAY(BigInteger)),
        )
        .table_valued("listing_id", "fingerprint")
        .render_derived()
    )
    sightings = get_table(Sighting)
    listing_ids = await session.scalars(
        update(sightings)
        .where(
            sightings.c.server == server,
            sightings.c.listing_id == incoming.c.listing_id,
            sightings.c.fingerprint == incoming.c.fingerprint,
        )
        .values(seen_at=now)
        .returning(sightings.c.listing_id)
    )
    return set(listing_ids.all())


async def _fetch_stored_values(
    session: AsyncSession, server: GameServer, listing_ids: Collection[str]
) -> dict[str, ListingValues]:
    result = await session.execute(
        select(get_table(Listing)).where(
            Listing.server == server, build_any_condition(Listing.id, listing_ids)
        )
    )
    return {row.id: dict(zip(row._fields, row, strict=True)) for row in result.all()}


async def _store_changes(
    session: AsyncSession,
    server: GameServer,
    changed: Sequence[ListingValues],
    stored: dict[str, ListingValues],
) -> None:
    if not changed:
        return
    await upsert_rows(session, Listing, changed)
    await index_listings(session, server=server, listings=changed)
    await queue_listings(session, listings=changed, previous_by_id=stored)
    await publish_signal(session, Channel.MARKET_CHANGED, server)


async def _record_daily_prices(
    session: AsyncSession, listings: Sequence[ListingValues], today: date
) -> None:
    rows = [
        {"date": today, "listing_id": values["id"]}
        | {column: values[column] for column in _DAILY_PRICE_COLUMNS}
        for values in listings
    ]
    await upsert_rows(session, DailyPrice, rows)
