"""Answers a seller's question: what do others ask for this item?"""

from collections.abc import Mapping, Sequence
from datetime import date
from typing import Any

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.market import pricing
from stallwatch.market.baselines import fetch_reference_price
from stallwatch.market.field_types import MAX_REFINE
from stallwatch.market.item_profiles import fetch_item_profiles
from stallwatch.market.live_prices import build_live_items_condition, fetch_live_prices
from stallwatch.market.models import Listing, SearchEntry
from stallwatch.market.price_schemas import (
    ComparisonKind,
    LooseCardPrice,
    PriceCheck,
    PriceCheckParameters,
    PriceComparison,
    PriceRange,
)
from stallwatch.market.pricing import Variant
from stallwatch.market.schemas import MarketItem


async def check_price(
    session: AsyncSession, *, parameters: PriceCheckParameters, today: date
) -> PriceCheck:
    server, item_id, refine = parameters.server, parameters.item_id, parameters.refine
    item_ids = {item_id, *parameters.card_ids}
    profiles = await fetch_item_profiles(session, server=server, item_ids=item_ids)
    items = {key: MarketItem(item_id=key, **profile._asdict()) for key, profile in profiles.items()}
    live_prices = await fetch_live_prices(session, server=server, item_ids=item_ids)

    uncarded = Variant(item_id, refine, has_cards=False)
    if parameters.card_ids:
        exact_prices = await _fetch_prices_with_same_cards(session, parameters)
    else:
        exact_prices = live_prices.get(uncarded, [])
    exact_sample = _describe_sample(pricing.remove_outliers(exact_prices))
    comparisons = [PriceComparison(kind=ComparisonKind.EXACT, refine=refine, **exact_sample)]
    for compared_refine in (refine, refine - 1, refine + 1):
        if 0 <= compared_refine <= MAX_REFINE:
            is_same = compared_refine == refine
            kind = ComparisonKind.SAME_REFINE if is_same else ComparisonKind.NEIGHBORING_REFINE
            sample = _describe_sample(_collect_prices(live_prices, item_id, compared_refine))
            comparisons.append(PriceComparison(kind=kind, refine=compared_refine, **sample))

    loose_cards = [
        LooseCardPrice(
            item=items[card_id],
            reference_price=await fetch_reference_price(
                session, server=server, variant=Variant(card_id, 0, has_cards=False), today=today
            ),
            **_describe_sample(_collect_prices(live_prices, card_id, refine=0)),
        )
        for card_id in dict.fromkeys(parameters.card_ids)
    ]
    return PriceCheck(
        item=items[item_id],
        reference_price=await fetch_reference_price(
            session, server=server, variant=uncarded, today=today
        ),
        comparisons=comparisons,
        loose_cards=loose_cards,
    )


def _collect_prices(
    live_prices: Mapping[Variant, Sequence[int]], item_id: int, refine: int
) -> list[int]:
    """Return the prices with and without cards, each without its own outliers."""
    return [
        price
        for has_cards in (False, True)
        for price in pricing.remove_outliers(
            live_prices.get(Variant(item_id, refine, has_cards), [])
        )
    ]


def _describe_sample(prices: Sequence[int]) -> dict[str, Any]:
    price_range = None
    if len(prices) >= pricing.MIN_SAMPLE_SIZE:
        price_range = PriceRange.model_validate(pricing.compute_statistics(prices))
    return {"sample_size": len(prices), "prices": price_range}


async def _fetch_prices_with_same_cards(
    session: AsyncSession, parameters: PriceCheckParameters
) -> Sequence[int]:
    rows = await session.execute(
        select(Listing.price, Listing.cards)
        .join(
            SearchEntry,
            and_(SearchEntry.server == Listing.server, SearchEntry.listing_id == Listing.id),
        )
        .where(
            build_live_items_condition(parameters.server, [parameters.item_id]),
            SearchEntry.refine == parameters.refine,
            SearchEntry.has_cards.is_(True),
        )
    )
    expected_ids = sorted(parameters.card_ids)
    return [
        price
        for price, cards in rows
        if sorted(card["item_id"] or 0 for card in cards) == expected_ids
    ]
