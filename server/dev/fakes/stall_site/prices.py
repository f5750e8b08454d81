"""The prices around which the fake's listings and the seeded price history vary."""

import math
from random import Random

from dev.fakes.stall_site.items import get_items_by_id
from dev.fakes.stall_site.well_known_prices import WELL_KNOWN_PRICES
from stallwatch.catalog.models import ItemCategory
from stallwatch.game_server import GameServer

_PRICE_RANGES = {
    ItemCategory.WEAPON: (12_000, 400_000),
    ItemCategory.ARMOR: (20_000, 900_000),
    ItemCategory.CARD: (90_000, 2_500_000),
    ItemCategory.COSTUME: (150_000, 3_000_000),
    ItemCategory.USABLE: (150, 3_000),
    ItemCategory.OTHER: (300, 15_000),
}
_AMMUNITION_PRICE_RANGE = (3, 12)
_SERVER_FACTORS = {GameServer.RO: 1.0, GameServer.ROZ: 1.25}
# Refining costs a material for each level, and risks the item above the safe level.
_REFINE_MATERIAL_PRICE = 25_000
_SAFE_REFINE = 4
_RISK_FACTOR_PER_REFINE = 1.8


def get_base_price(item_id: int, server: GameServer, refine: int = 0) -> int:
    """Return the typical price of a seed catalog item without cards, enchants or options."""
    price = WELL_KNOWN_PRICES.get(item_id) or _generate_price(item_id)
    risk_factor = _RISK_FACTOR_PER_REFINE ** max(0, refine - _SAFE_REFINE)
    refined_price = (price + refine * _REFINE_MATERIAL_PRICE) * risk_factor
    return round_price(refined_price * _SERVER_FACTORS[server])


def round_price(price: float) -> int:
    """Round to three significant digits, as sellers do."""
    return max(1, round(float(f"{price:.3g}")))


def _generate_price(item_id: int) -> float:
    item = get_items_by_id()[item_id]
    low, high = _AMMUNITION_PRICE_RANGE if item.type == "Ammo" else _PRICE_RANGES[item.category]
    return math.exp(Random(item_id).uniform(math.log(low), math.log(high)))
