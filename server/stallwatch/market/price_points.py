"""Computes price points from the prices that ingest recorded for each day."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import Subquery, and_, case, delete, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.clock import get_current_time
from stallwatch.game_server import GameServer
from stallwatch.market import pricing
from stallwatch.market.bulk_sql import FORCE_CUSTOM_PLANS, build_any_condition, synchronize_rows
from stallwatch.market.models import DailyPrice, Listing, PricePoint, PricePointTask
from stallwatch.market.write_lock import lock_market

PRICE_POINT_RETENTION = timedelta(days=90)
# A host whose clock is behind still records prices for a day that has ended here.
MAX_CLOCK_SKEW = timedelta(minutes=1)
# Equally priced listings that arrive this close together are separate rows of one stall.
SAME_CRAWL_INTERVAL = timedelta(minutes=1)


async def update_queued_price_points(session: AsyncSession, *, today: date) -> None:
    """Recompute today's points of the items that ingest has queued."""
    tasks = await session.execute(
        delete(PricePointTask).returning(PricePointTask.server, PricePointTask.item_ids)
    )
    item_ids_by_server: defaultdict[GameServer, set[int]] = defaultdict(set)
    for server, item_ids in tasks:
        item_ids_by_server[server].update(item_ids)
    for server, queued_ids in item_ids_by_server.items():
        # An unchanged sighting queues nothing, so these items stay queued until they are settled.
        if unsettled_ids := await _write_price_points(session, server, today, queued_ids):
            session.add(PricePointTask(server=server, item_ids=list(unsettled_ids)))


async def finalize_past_days(
    session: AsyncSession, *, server: GameServer, time_zone: ZoneInfo
) -> bool:
    """Write the final points of the days that have ended. Return whether there were such days."""
    first_open_day = (get_current_time() - MAX_CLOCK_SKEW).astimezone(time_zone).date()
    is_past = and_(DailyPrice.server == server, DailyPrice.date < first_open_day)
    if await session.scalar(select(DailyPrice.date).where(is_past).limit(1)) is None:
        return False
    # An ingest that began before midnight may still be adding prices to the past day.
    await lock_market(session, server)
    days = await session.execute(
        select(DailyPrice.date, func.array_agg(DailyPrice.item_id.distinct()))
        .where(is_past)
        .group_by(DailyPrice.date)
    )
    for day, item_ids in days:
        await _write_price_points(session, server, day, item_ids)
    await session.execute(delete(DailyPrice).where(is_past))
    return True


def _select_daily_prices(server: GameServer, day: date, item_ids: Collection[int]) -> Subquery:
    """Select the day's prices with `is_counted`, which is false for a replaced listing.

    A seller who reprices or reopens may get a new listing id. The old listing is recognized by
    having no sighting since that seller's latest identical item appeared.
    """
    latest_arrival, latest_price = (
        func.first_value(column, type_=column.type).over(
            partition_by=(
                DailyPrice.item_id,
                DailyPrice.refine,
                Listing.seller_name,
                Listing.cards,
            ),
            order_by=(Listing.first_seen_at.desc(), Listing.id),
        )
        for column in (Listing.first_seen_at, DailyPrice.price)
    )
    tolerance = case((DailyPrice.price == latest_price, SAME_CRAWL_INTERVAL), else_=timedelta())
    is_counted = or_(Listing.seller_name.is_(None), Listing.seen_at >= latest_arrival - tolerance)
    return (
        select(DailyPrice, Listing.sold_out, is_counted.label("is_counted"))
        .join(Listing, and_(Listing.server == server, Listing.id == DailyPrice.listing_id))
        .where(
            DailyPrice.server == server,
            DailyPrice.date == day,
            DailyPrice.has_cards.is_not(None),
            build_any_condition(DailyPrice.item_id, item_ids),
        )
        .subquery()
    )


async def _write_price_points(
    session: AsyncSession, server: GameServer, day: date, item_ids: Collection[int]
) -> set[int]:
    """Return the ids of the items with an uncounted live listing, which may yet be seen again."""
    await session.execute(select(FORCE_CUSTOM_PLANS))
    prices = _select_daily_prices(server, day, item_ids)
    variant_columns = (prices.c.item_id, prices.c.refine, prices.c.has_cards)
    variants = await session.execute(
        select(
            *variant_columns,
            func.array_agg(prices.c.price).filter(prices.c.is_counted),
            func.bool_or(~prices.c.is_counted & ~prices.c.sold_out),
        )
        .group_by(*variant_columns)
        .having(func.bool_or(prices.c.is_counted))
    )
    points = []
    unsettled_ids = set()
    for item_id, refine, has_cards, variant_prices, is_unsettled in variants:
        if is_unsettled:
            unsettled_ids.add(item_id)
        statistics = pricing.compute_statistics(pricing.remove_outliers(variant_prices))
        points.append(
            {
                "server": server,
                "item_id": item_id,
                "refine": refine,
                "has_cards": has_cards,
                "date": day,
                "min": statistics.min,
                "median": statistics.median,
                "max": statistics.max,
                "count": statistics.sample_size,
            }
        )
    scope = and_(
        PricePoint.server == server,
        PricePoint.date == day,
        build_any_condition(PricePoint.item_id, item_ids),
    )
    await synchronize_rows(session, PricePoint, points, scope=scope)
    return unsettled_ids


async def delete_old_price_points(session: AsyncSession, *, today: date) -> None:
    await session.execute(delete(PricePoint).where(PricePoint.date < today - PRICE_POINT_RETENTION))
