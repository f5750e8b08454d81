"""Parameters and responses of price history, item overviews and the price check."""

import datetime as dt
from enum import IntEnum, StrEnum

from pydantic import Field

from stallwatch.game_server import GameServer
from stallwatch.market.field_types import MAX_SLOTS, Refine
from stallwatch.market.schemas import ListedItem, MarketItem
from stallwatch.schemas import ApiModel, CatalogId


class HistoryDays(IntEnum):
    WEEK = 7
    MONTH = 30
    QUARTER = 90


class PriceHistoryParameters(ApiModel):
    server: GameServer
    days: HistoryDays = HistoryDays.MONTH
    refine: Refine = 0
    has_cards: bool = False


class PriceHistoryPoint(ApiModel):
    date: dt.date
    min: int
    median: int
    max: int
    count: int


class PriceVariant(ApiModel):
    refine: int
    has_cards: bool
    point_count: int


class PriceHistory(ApiModel):
    item: MarketItem
    today: dt.date = Field(description="In the market's time zone. Today's point is provisional")
    points: list[PriceHistoryPoint] = Field(
        description="Oldest first; days without data are absent"
    )
    variants: list[PriceVariant] = Field(description="Those with points in the last 90 days")
    reference_price: int | None


class ItemOverviewParameters(ApiModel):
    server: GameServer
    item_ids: list[CatalogId] = Field(min_length=1, max_length=100)


class ItemOverview(ListedItem):
    lowest_price: int | None
    sparkline: list[int | None] = Field(
        description="Daily medians of +0 without cards: 7 days ending today, null for a gap"
    )
    change_percent: int | None = Field(description="From the sparkline's first value to its last")


class ItemOverviews(ApiModel):
    items: list[ItemOverview]


class PriceCheckParameters(ApiModel):
    server: GameServer
    item_id: CatalogId
    refine: Refine = 0
    card_ids: list[CatalogId] = Field(default_factory=list, max_length=MAX_SLOTS)


class PriceRange(ApiModel):
    min: int
    median: int
    max: int


class PriceSample(ApiModel):
    """Live listings, without outliers."""

    sample_size: int
    prices: PriceRange | None = Field(description="Null when the sample is too small")


class ComparisonKind(StrEnum):
    EXACT = "exact"
    SAME_REFINE = "same_refine"
    NEIGHBORING_REFINE = "neighboring_refine"


class PriceComparison(PriceSample):
    kind: ComparisonKind
    refine: int


class LooseCardPrice(PriceSample):
    item: MarketItem
    reference_price: int | None


class PriceCheck(ApiModel):
    item: MarketItem
    reference_price: int | None = Field(description="Of this refine without cards")
    comparisons: list[PriceComparison] = Field(description="The closest comparison comes first")
    loose_cards: list[LooseCardPrice] = Field(description="One per distinct card")
