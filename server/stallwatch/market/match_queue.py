"""The queue between ingest and alert matching.

Claiming deletes the tasks in the caller's transaction. If it rolls back they return, so a caller
that stores its alert events in the same transaction handles each task exactly once.
"""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.catalog.models import ItemCategory
from stallwatch.game_server import GameServer
from stallwatch.market.baselines import build_baseline_join
from stallwatch.market.bulk_sql import build_any_condition, get_table
from stallwatch.market.matching import get_normalized_names
from stallwatch.market.models import Listing, MatchTask, MatchTaskKind, Megaphone, PriceBaseline
from stallwatch.market.pricing import compute_discount_percent
from stallwatch.signals import Channel, publish_signal


@dataclass(frozen=True)
class ListingCandidate:
    listing: Listing
    normalized_names: frozenset[str]
    # Percent under the reference price, outliers included. None when there is no such price.
    discount_percent: int | None
    is_costume: bool


@dataclass(frozen=True)
class MatchBatch:
    # Zero when the queue is empty. Tasks of listings that have sold out yield no candidate.
    task_count: int
    listings: list[ListingCandidate]
    megaphones: list[Megaphone]


async def queue_match_tasks(
    session: AsyncSession, *, kind: MatchTaskKind, server: GameServer, target_ids: Sequence[str]
) -> None:
    if not target_ids:
        return
    rows = [{"kind": kind, "server": server, "target_id": target_id} for target_id in target_ids]
    await session.execute(insert(get_table(MatchTask)), rows)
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
    result = await session.execute(
        delete(MatchTask)
        .where(MatchTask.id == oldest_tasks.c.id)
        .returning(MatchTask.kind, MatchTask.server, MatchTask.target_id)
        .execution_options(synchronize_session=False)
    )
    tasks = result.all()
    target_ids: defaultdict[tuple[MatchTaskKind, GameServer], set[str]] = defaultdict(set)
    for kind, server, target_id in tasks:
        target_ids[kind, server].add(target_id)

    batch = MatchBatch(len(tasks), listings=[], megaphones=[])
    for (kind, server), ids in target_ids.items():
        if kind is MatchTaskKind.LISTING:
            batch.listings.extend(await _fetch_candidates(session, server, ids))
        else:
            batch.megaphones.extend(await _fetch_megaphones(session, server, ids))
    return batch


async def _fetch_candidates(
    session: AsyncSession, server: GameServer, listing_ids: set[str]
) -> list[ListingCandidate]:
    rows = await session.execute(
        select(Listing, PriceBaseline.reference_price)
        .outerjoin(PriceBaseline, build_baseline_join(Listing))
        .where(Listing.server == server, build_any_condition(Listing.id, listing_ids))
        .order_by(Listing.first_seen_at, Listing.id)
        .execution_options(populate_existing=True)
    )
    return [
        ListingCandidate(
            listing=listing,
            normalized_names=get_normalized_names(listing),
            discount_percent=compute_discount_percent(
                price=listing.price, has_cards=listing.has_cards, reference_price=reference_price
            ),
            is_costume=listing.category is ItemCategory.COSTUME,
        )
        for listing, reference_price in rows
        if not listing.sold_out
    ]


async def _fetch_megaphones(
    session: AsyncSession, server: GameServer, megaphone_ids: set[str]
) -> Sequence[Megaphone]:
    megaphones = await session.scalars(
        select(Megaphone)
        .where(Megaphone.server == server, build_any_condition(Megaphone.id, megaphone_ids))
        .order_by(Megaphone.seen_at, Megaphone.id)
    )
    return megaphones.all()
