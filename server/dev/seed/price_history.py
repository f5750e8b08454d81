"""Price points that drift toward the base prices of the stall site fake."""

import math
from collections.abc import Iterator
from datetime import date, timedelta
from random import Random
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.fakes.stall_site.generator import REFINE_WEIGHTS
from dev.fakes.stall_site.items import (
    POPULAR_ITEM_WEIGHTS,
    get_listing_weight,
    is_refinable,
    list_traded_items,
)
from dev.fakes.stall_site.prices import get_base_price, round_price
from stallwatch.catalog.records import ItemRecord
from stallwatch.game_server import GameServer
from stallwatch.market.bulk_sql import upsert_rows
from stallwatch.market.market_day import get_market_date
from stallwatch.market.models import PricePoint
from stallwatch.market.pricing import REFERENCE_DAY_COUNT, Variant
from stallwatch.settings import Settings

DAY_COUNT = 90
MAIN_REFINES = (0, 4, 7)
CARDED_PRICE_FACTOR = 1.6
# No source was reachable on these days, so that charts have a gap to show.
OUTAGE_AGES = {41, 42}
RARE_ITEM_GAP_PROBABILITY = 0.5


async def seed_price_history(session: AsyncSession, *, settings: Settings) -> None:
    today = get_market_date(settings.market_time_zone)
    points = [
        point
        for server in GameServer
        for item in list_traded_items(server)
        for variant in _list_variants(item)
        for point in _generate_points(server, item, variant, today)
    ]
    await upsert_rows(session, PricePoint, points)


def _list_variants(item: ItemRecord) -> list[Variant]:
    """Popular equipment has every refine, and well-known equipment the main ones."""
    is_equipment = item.type in ("Weapon", "Armor")
    if not is_equipment or not is_refinable(item) or get_listing_weight(item) == 1:
        return [Variant(item.id, 0, has_cards=False)]
    is_popular = item.id in POPULAR_ITEM_WEIGHTS
    refines = tuple(REFINE_WEIGHTS) if is_popular else MAIN_REFINES
    variants = [Variant(item.id, refine, has_cards=False) for refine in refines]
    if is_popular and item.slots:
        variants += [Variant(item.id, refine, has_cards=True) for refine in MAIN_REFINES]
    return variants


def _generate_points(
    server: GameServer, item: ItemRecord, variant: Variant, today: date
) -> Iterator[dict[str, Any]]:
    """Walk back from yesterday. The last week stays near the base price, as live listings do."""
    random = Random(f"{server}:{variant}")
    base_price = get_base_price(item.id, server, variant.refine)
    base_price = round(base_price * CARDED_PRICE_FACTOR) if variant.has_cards else base_price
    weight = get_listing_weight(item)
    typical_count = 2 + weight * REFINE_WEIGHTS[variant.refine] / REFINE_WEIGHTS[0]
    log_factor = trend = 0.0
    for age in range(1, DAY_COUNT):
        is_recent = age <= REFERENCE_DAY_COUNT
        trend = trend * 0.85 + random.gauss(0, 0.002 if is_recent else 0.009)
        log_factor = log_factor * 0.97 + trend
        is_rare_gap = weight == 1 and not is_recent and random.random() < RARE_ITEM_GAP_PROBABILITY
        if age in OUTAGE_AGES or is_rare_gap:
            continue
        day = today - timedelta(days=age)
        median = base_price * math.exp(log_factor + random.gauss(0, 0.01))
        weekend_factor = 1.4 if day.weekday() >= 5 else 1
        yield {
            "server": server,
            **variant._asdict(),
            "date": day,
            "min": round_price(median * random.uniform(0.8, 0.93)),
            "median": round_price(median),
            "max": round_price(median * random.uniform(1.08, 1.35)),
            "count": round(typical_count * weekend_factor * random.uniform(0.7, 1.3)) + 1,
        }
