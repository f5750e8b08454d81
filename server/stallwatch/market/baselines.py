"""Maintains `price_baselines` and `deals` from the live listings and the price history."""

from collections.abc import Collection, Iterator, Sequence
from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.game_server import GameServer
from stallwatch.market import pricing
from stallwatch.market.bulk_sql import build_any_condition, synchronize_rows
from stallwatch.market.live_prices import build_live_items_condition
from stallwatch.market.models import Deal, Listing, PriceBaseline, PricePoint, SearchEntry
from stallwatch.market.write_lock import lock_market
from stallwatch.signals import Channel, publish_signal


def build_baseline_join(model: type[Listing] | type[SearchEntry]) -> ColumnElement[bool]:
    return and_(
        PriceBaseline.server == model.server,
        PriceBaseline.item_id == model.item_id,
        PriceBaseline.refine == model.refine,
        PriceBaseline.has_cards == model.has_cards,
    )


def _select_daily_medians(
    *,
    server: GameServer,
    item_id: SQLColumnExpression[int] | int,
    refine: SQLColumnExpression[int] | int,
    has_cards: SQLColumnExpression[bool | None] | bool,
    today: date,
) -> ColumnElement[list[int]]:
    """Return the array of daily medians that a variant's reference price is computed from."""
    return func.array(
        select(PricePoint.median)
        .where(
            PricePoint.server == server,
            PricePoint.item_id == item_id,
            PricePoint.refine == refine,
            PricePoint.has_cards == has_cards,
            PricePoint.date < today,
        )
        .order_by(PricePoint.date.desc())
        .limit(pricing.REFERENCE_DAY_COUNT)
        .scalar_subquery()
    )


async def fetch_reference_price(
    session: AsyncSession, *, server: GameServer, variant: pricing.Variant, today: date
) -> int | None:
    """Return the reference price of any variant. One without live listings has no baseline."""
    stored_price = select(PriceBaseline.reference_price).filter_by(
        server=server, **variant._asdict()
    )
    result = await session.execute(
        select(
            stored_price.scalar_subquery(),
            _select_daily_medians(server=server, today=today, **variant._asdict()),
        )
    )
    reference_price, daily_medians = result.one()
    return reference_price or pricing.compute_reference_price(
        daily_medians=daily_medians, live_prices=[]
    )


async def refresh_all_baselines(session: AsyncSession, *, server: GameServer, today: date) -> None:
    """Apply the daily medians of a completed day to every item that is on sale."""
    await lock_market(session, server)
    item_ids = await session.scalars(
        select(PriceBaseline.item_id).where(PriceBaseline.server == server).distinct()
    )
    if await refresh_baselines(session, server=server, item_ids=item_ids.all(), today=today):
        await publish_signal(session, Channel.MARKET_CHANGED, server)


async def refresh_baselines(
    session: AsyncSession, *, server: GameServer, item_ids: Collection[int], today: date
) -> bool:
    """Recompute the baselines and deals of `item_ids`. Return whether any of them changed.

    The caller holds the market lock.
    """
    variant_columns = (SearchEntry.item_id, SearchEntry.refine, SearchEntry.has_cards)
    daily_medians = _select_daily_medians(
        server=server,
        item_id=SearchEntry.item_id,
        refine=SearchEntry.refine,
        has_cards=SearchEntry.has_cards,
        today=today,
    )
    variants = await session.execute(
        select(
            *variant_columns,
            func.array_agg(SearchEntry.listing_id).label("listing_ids"),
            func.array_agg(SearchEntry.price).label("prices"),
            daily_medians.label("daily_medians"),
        )
        .where(build_live_items_condition(server, item_ids), SearchEntry.has_cards.is_not(None))
        .group_by(*variant_columns)
    )
    baselines: list[dict[str, Any]] = []
    deals: list[dict[str, Any]] = []
    for item_id, refine, has_cards, listing_ids, prices, medians in variants.all():
        baseline = {
            "server": server,
            "item_id": item_id,
            "refine": refine,
            "has_cards": has_cards,
            "live_median": pricing.compute_outlier_median(prices),
            "reference_price": pricing.compute_reference_price(
                daily_medians=medians, live_prices=prices
            ),
        }
        baselines.append(baseline)
        deals.extend(_find_deals(baseline, listing_ids, prices))

    has_changed = False
    for model, rows in ((PriceBaseline, baselines), (Deal, deals)):
        scope = and_(model.server == server, build_any_condition(model.item_id, item_ids))
        has_changed |= await synchronize_rows(session, model, rows, scope=scope)
    return has_changed


def _find_deals(
    baseline: dict[str, Any], listing_ids: Sequence[str], prices: Sequence[int]
) -> Iterator[dict[str, Any]]:
    max_deal_price = pricing.compute_max_deal_price(baseline["reference_price"])
    for listing_id, price in zip(listing_ids, prices, strict=True):
        if price > max_deal_price:
            continue
        discount_percent = pricing.compute_deal_percent(
            price=price,
            has_cards=baseline["has_cards"],
            reference_price=baseline["reference_price"],
            live_median=baseline["live_median"],
        )
        if discount_percent is not None:
            yield {
                "server": baseline["server"],
                "listing_id": listing_id,
                "item_id": baseline["item_id"],
                "discount_percent": discount_percent,
            }
