"""The rules for medians, outliers, reference prices and deals, as pure functions."""

from collections.abc import Sequence
from typing import NamedTuple

# Fewer listings than this give no price position and no price check figure.
MIN_SAMPLE_SIZE = 3
MIN_COMPARABLE_COUNT = 5
OUTLIER_FACTOR = 5
REFERENCE_DAY_COUNT = 7
MIN_REFERENCE_DAY_COUNT = 3
MIN_DEAL_DISCOUNT_PERCENT = 15


class Variant(NamedTuple):
    """Listings of one server are comparable when they share a variant."""

    item_id: int
    refine: int
    has_cards: bool


class PriceStatistics(NamedTuple):
    min: int
    median: int
    max: int
    sample_size: int


def compute_median(prices: Sequence[int]) -> int:
    """Return the middle price, or the mean of the middle two, rounded down."""
    ordered = sorted(prices)
    return (ordered[(len(ordered) - 1) // 2] + ordered[len(ordered) // 2]) // 2


def compute_statistics(prices: Sequence[int]) -> PriceStatistics:
    return PriceStatistics(min(prices), compute_median(prices), max(prices), len(prices))


def compute_outlier_median(prices: Sequence[int]) -> int | None:
    """Return the median that outliers are judged against, or None when `prices` are too few."""
    return compute_median(prices) if len(prices) >= MIN_COMPARABLE_COUNT else None


def is_outlier(price: int, median: int | None) -> bool:
    if median is None:
        return False
    return price * OUTLIER_FACTOR < median or price > median * OUTLIER_FACTOR


def remove_outliers(prices: Sequence[int]) -> list[int]:
    median = compute_outlier_median(prices)
    return [price for price in prices if not is_outlier(price, median)]


def compute_reference_price(
    *, daily_medians: Sequence[int], live_prices: Sequence[int]
) -> int | None:
    """`daily_medians` are those of the last `REFERENCE_DAY_COUNT` completed days with data."""
    if len(daily_medians) >= MIN_REFERENCE_DAY_COUNT:
        return compute_median(daily_medians)
    prices = remove_outliers(live_prices)
    return compute_median(prices) if len(prices) >= MIN_COMPARABLE_COUNT else None


def compute_discount_percent(
    *, price: int, has_cards: bool | None, reference_price: int | None
) -> int | None:
    """Return how far `price` is under the reference price, rounded down; negative when above it.

    Only a no-cards variant has a discount, since the value of cards varies too much.
    """
    if has_cards is not False or reference_price is None:
        return None
    return (reference_price - price) * 100 // reference_price


def compute_max_deal_price(reference_price: int | None) -> int:
    """Return the highest price that can be a deal, or 0 without a reference price."""
    return (reference_price or 0) * (100 - MIN_DEAL_DISCOUNT_PERCENT) // 100


def compute_deal_percent(
    *, price: int, has_cards: bool | None, reference_price: int | None, live_median: int | None
) -> int | None:
    """Return the discount of a deal, or None when the listing is no deal."""
    if price > compute_max_deal_price(reference_price) or is_outlier(price, live_median):
        return None
    return compute_discount_percent(
        price=price, has_cards=has_cards, reference_price=reference_price
    )
