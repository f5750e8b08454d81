"""Reads of price points: an item's history, and overviews of many items."""

from datetime import date, timedelta

from sqlalchemy import false, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.game_server import GameServer
from stallwatch.market.baselines import fetch_reference_price
from stallwatch.market.bulk_sql import build_any_condition
from stallwatch.market.item_profiles import fetch_item_profiles
from stallwatch.market.live_prices import fetch_item_offers
from stallwatch.market.models import PricePoint
from stallwatch.market.price_schemas import (
    HistoryDays,
    ItemOverview,
    PriceHistory,
    PriceHistoryParameters,
    PriceHistoryPoint,
    PriceVariant,
)
from stallwatch.market.pricing import Variant
from stallwatch.market.schemas import MarketItem

SPARKLINE_DAY_COUNT = 7


async def fetch_price_history(
    session: AsyncSession, *, item_id: int, parameters: PriceHistoryParameters, today: date
) -> PriceHistory:
    server = parameters.server
    variant = Variant(item_id, parameters.refine, parameters.has_cards)
    points = await session.execute(
        select(PricePoint.date, PricePoint.min, PricePoint.median, PricePoint.max, PricePoint.count)
        .filter_by(server=server, **variant._asdict())
        .where(PricePoint.date > today - timedelta(days=parameters.days))
        .order_by(PricePoint.date)
    )
    variants = await session.execute(
        select(PricePoint.refine, PricePoint.has_cards, func.count().label("point_count"))
        .filter_by(server=server, item_id=item_id)
        .where(PricePoint.date > today - timedelta(days=max(HistoryDays)))
        .group_by(PricePoint.refine, PricePoint.has_cards)
        .order_by(PricePoint.refine, PricePoint.has_cards)
    )
    profiles = await fetch_item_profiles(session, server=server, item_ids=[item_id])
    return PriceHistory(
        item=MarketItem(item_id=item_id, **profiles[item_id]._asdict()),
        today=today,
        points=[PriceHistoryPoint.model_validate(row._asdict()) for row in points],
        variants=[PriceVariant.model_validate(row._asdict()) for row in variants],
        reference_price=await fetch_reference_price(
            session, server=server, variant=variant, today=today
        ),
    )


async def fetch_item_overviews(
    session: AsyncSession, *, server: GameServer, item_ids: list[int], today: date
) -> list[ItemOverview]:
    """Return one overview per distinct id, in the order of `item_ids`."""
    profiles = await fetch_item_profiles(session, server=server, item_ids=item_ids)
    offers = await fetch_item_offers(session, server=server, item_ids=item_ids)
    days = [today - timedelta(days=offset) for offset in reversed(range(SPARKLINE_DAY_COUNT))]
    points = await session.execute(
        select(PricePoint.item_id, PricePoint.date, PricePoint.median).where(
            PricePoint.server == server,
            build_any_condition(PricePoint.item_id, item_ids),
            PricePoint.refine == 0,
            PricePoint.has_cards == false(),
            PricePoint.date >= days[0],
        )
    )
    medians = {(item_id, day): median for item_id, day, median in points}

    overviews = []
    for item_id in dict.fromkeys(item_ids):
        sparkline = [medians.get((item_id, day)) for day in days]
        overviews.append(
            ItemOverview(
                item_id=item_id,
                **profiles[item_id]._asdict(),
                **offers[item_id]._asdict(),
                sparkline=sparkline,
                change_percent=_compute_change_percent(sparkline),
            )
        )
    return overviews


def _compute_change_percent(sparkline: list[int | None]) -> int | None:
    medians = [median for median in sparkline if median is not None]
    if len(medians) < 2:
        return None
    return round((medians[-1] - medians[0]) * 100 / medians[0])
