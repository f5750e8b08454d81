"""The queue between ingest and alert matching.

Claiming deletes the tasks in the caller's transaction. If it rolls back they return, so a caller
that stores its alert events in the same transaction handles each task exactly once.
"""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.catalog.models import ItemCategory
from stallwatch.game_server import GameServer
from stallwatch.market.baselines import build_baseline_join
from stallwatch.market.bulk_sql import (
    FORCE_CUSTOM_PLANS,
    build_any_condition,
    get_table,
    insert_rows,
)
from stallwatch.market.matching import get_normalized_names
from stallwatch.market.models import (
    Listing,
    ListingValues,
    MatchTask,
    MatchTaskKind,
    Megaphone,
    PriceBaseline,
)
from stallwatch.market.pricing import compute_discount_percent
from stallwatch.signals import Channel, publish_signal

# A change in one of these can make a listing match an alert rule that it did not match before.
_MATCHED_COLUMNS = (
    "item_id",
    "item_name",
    "catalog_name",
    "category",
    "refine",
    "slots",
    "cards",
    "enchants",
    "has_cards",
    "price",
)


@dataclass(frozen=True)
class ListingCandidate:
    listing: Listing
    normalized_names: frozenset[str]
    # Percent under the reference price, outliers included. None when there is no such price.
    discount_percent: int | None
    is_costume: bool
    # The state before the change, with only the matched columns set. None for a new listing.
    previous: "ListingCandidate | None" = None


@dataclass(frozen=True)
class MatchBatch:
    # Zero when the queue is empty. Several tasks of one listing yield one candidate.
    task_count: int
    listings: list[ListingCandidate]
    megaphones: list[Megaphone]


async def queue_listings(
    session: AsyncSession,
    *,
    listings: Sequence[ListingValues],
    previous_by_id: Mapping[str, ListingValues],
) -> None:
    """Queue those of `listings` that are new, or that changed in a matched column."""
    rows = []
    for values in listings:
        stored = previous_by_id.get(values["id"])
        previous_values = _extract_matched_values(stored) if stored else None
        if _extract_matched_values(values) != previous_values:
            task = {"kind": MatchTaskKind.LISTING, "previous_values": previous_values}
            rows.append(task | {"server": values["server"], "target_id": values["id"]})
    await _insert_tasks(session, rows)


async def queue_megaphones(
    session: AsyncSession, *, server: GameServer, megaphone_ids: Sequence[str]
) -> None:
    task = {"kind": MatchTaskKind.MEGAPHONE, "server": server}
    await _insert_tasks(session, [task | {"target_id": line_id} for line_id in megaphone_ids])


def _extract_matched_values(values: ListingValues) -> ListingValues:
    return {column: values[column] for column in _MATCHED_COLUMNS}


async def _insert_tasks(session: AsyncSession, rows: Sequence[Mapping[str, Any]]) -> None:
    if rows:
        await insert_rows(session, MatchTask, rows)
        await publish_signal(session, Channel.MATCH_QUEUED)


async def claim_match_batch(session: AsyncSession, *, limit: int) -> MatchBatch:
    """Remove up to `limit` of the oldest tasks, and return the current state of their targets."""
    oldest_tasks = (
        select(MatchTask.id)
        .order_by(MatchTask.id)
        .limit(limit)
        .with_for_update(skip_locked=True)
        .cte()
    )
    table = get_table(MatchTask)
    result = await session.execute(
        delete(table).where(table.c.id == oldest_tasks.c.id).returning(table)
    )
    tasks = sorted(result, key=lambda task: task.id)
    targets: defaultdict[tuple[MatchTaskKind, GameServer], dict[str, ListingValues | None]]
    targets = defaultdict(dict)
    for task in tasks:
        targets[task.kind, task.server].setdefault(task.target_id, task.previous_values)

    batch = MatchBatch(len(tasks), listings=[], megaphones=[])
    for (kind, server), previous_by_id in targets.items():
        if kind is MatchTaskKind.LISTING:
            batch.listings.extend(await _fetch_candidates(session, server, previous_by_id))
        else:
            batch.megaphones.extend(await _fetch_megaphones(session, server, previous_by_id))
    return batch


async def _fetch_candidates(
    session: AsyncSession, server: GameServer, previous_by_id: Mapping[str, ListingValues | None]
) -> list[ListingCandidate]:
    await session.execute(select(FORCE_CUSTOM_PLANS))
    rows = await session.execute(
        select(Listing, PriceBaseline.reference_price)
        .outerjoin(PriceBaseline, build_baseline_join(Listing))
        .where(Listing.server == server, build_any_condition(Listing.id, previous_by_id))
        .order_by(Listing.first_seen_at, Listing.id)
        .execution_options(populate_existing=True)
    )
    candidates = []
    for listing, reference_price in rows:
        previous = None
        if previous_values := previous_by_id[listing.id]:
            previous_listing = Listing(server=server, id=listing.id, **previous_values)
            previous = _build_candidate(previous_listing, reference_price, None)
        candidates.append(_build_candidate(listing, reference_price, previous))
    return candidates


def _build_candidate(
    listing: Listing, reference_price: int | None, previous: ListingCandidate | None
) -> ListingCandidate:
    values = {column: getattr(listing, column) for column in _MATCHED_COLUMNS}
    return ListingCandidate(
        listing=listing,
        normalized_names=get_normalized_names(values),
        discount_percent=compute_discount_percent(
            price=listing.price, has_cards=listing.has_cards, reference_price=reference_price
        ),
        is_costume=listing.category == ItemCategory.COSTUME,
        previous=previous,
    )


async def _fetch_megaphones(
    session: AsyncSession, server: GameServer, megaphone_ids: Collection[str]
) -> Sequence[Megaphone]:
    megaphones = await session.scalars(
        select(Megaphone)
        .where(Megaphone.server == server, build_any_condition(Megaphone.id, megaphone_ids))
        .order_by(Megaphone.seen_at, Megaphone.id)
    )
    return megaphones.all()
