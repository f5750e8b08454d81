"""Maintains `price_baselines` and `deals` from the live listings and the price history."""

from collections.abc import Collection, Iterator, Sequence
from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.game_server import GameServer
from stallwatch.market import pricing
from stallwatch.market.bulk_sql import build_any_condition, synchronize_rows
from stallwatch.market.models import Deal, Listing, PriceBaseline, PricePoint, SearchEntry


def build_baseline_join(model: type[Listing] | type[SearchEntry]) -> ColumnElement[bool]:
    return and_(
        PriceBaseline.server == model.server,
        PriceBaseline.item_id == model.item_id,
        PriceBaseline.refine == model.refine,
        PriceBaseline.has_cards == model.has_cards,
    )


def select_daily_medians(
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


async def refresh_baselines(
    session: AsyncSession, *, server: GameServer, item_ids: Collection[int], today: date
) -> bool:
    """Recompute the baselines and deals of `item_ids`. Return whether any of them changed.

    The caller holds the market lock.
    """
    variant_columns = (SearchEntry.item_id, SearchEntry.refine, SearchEntry.has_cards)
    daily_medians = select_daily_medians(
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
        .where(
            SearchEntry.server == server,
            SearchEntry.is_primary,
            SearchEntry.has_cards.is_not(None),
            build_any_condition(SearchEntry.item_id, item_ids),
        )
        .group_by(*variant_columns)
    )
    baselines: list[dict[str, Any]] = []
    deals: list[dict[str, Any]] = []
    for item_id, refine, has_cards, listing_ids, prices, medians in variants:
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
    for listing_id, price in zip(listing_ids, prices, strict=True):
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
