"""Parameters and responses of the routes that return listings and megaphone lines."""

from datetime import datetime
from enum import StrEnum

from pydantic import Field, ValidationInfo, field_validator
from pydantic.alias_generators import to_camel

from stallwatch.catalog.models import ItemCategory
from stallwatch.game_server import GameServer
from stallwatch.market.field_types import Percent, Price, PriceBound, Refine, SearchText
from stallwatch.pagination import PageParameters
from stallwatch.schemas import ApiModel, CatalogId, Page


class ListingSort(StrEnum):
    PRICE = "price"
    NEWEST = "newest"


class ServerPageParameters(PageParameters):
    server: GameServer


class ListingSearchParameters(ServerPageParameters):
    q: SearchText = Field(default="", description="A name, with an optional `+7` and `[4]`")
    card: SearchText = Field(default="", description="Part of a card's name, or a card's item id")
    enchant: SearchText = ""
    category: ItemCategory | None = None
    item_id: CatalogId | None = None
    min_refine: Refine | None = None
    max_refine: Refine | None = None
    min_price: PriceBound | None = None
    max_price: PriceBound | None = None
    sort: ListingSort = ListingSort.PRICE

    @field_validator("max_refine", "max_price")
    @classmethod
    def check_range(cls, maximum: int | None, info: ValidationInfo) -> int | None:
        minimum_name = str(info.field_name).replace("max", "min")
        minimum = info.data.get(minimum_name)
        if minimum is not None and maximum is not None and minimum > maximum:
            raise ValueError(f"must not be less than {to_camel(minimum_name)}")
        return maximum


class DealParameters(ServerPageParameters):
    category: ItemCategory | None = None


class MegaphoneParameters(ServerPageParameters):
    q: SearchText = ""


class MatchCountParameters(ApiModel):
    """The conditions of a listing or outfit alert rule."""

    server: GameServer
    keyword: SearchText = Field(default="", description="Its `+7` is a minimum refine")
    item_id: CatalogId | None = Field(default=None, description="Replaces the keyword's name test")
    is_costume_only: bool = False
    max_price: Price | None = None
    min_refine: Refine | None = None
    min_discount_percent: Percent | None = None


class MatchCount(ApiModel):
    count: int


class ListingCard(ApiModel):
    item_id: int | None
    name: str


class ListingOption(ApiModel):
    name: str
    value: int | None


class _ListingFields(ApiModel):
    id: str
    server: GameServer
    item_id: int
    item_name: str
    catalog_name: str | None = Field(description="Null when the catalog lacks the item")
    category: ItemCategory
    icon: str
    refine: int
    slots: int
    grade: str | None
    has_details: bool = Field(description="False while cards, enchants and options are unknown")
    enchants: list[str]
    options: list[ListingOption]
    maker_name: str | None
    has_cards: bool | None = Field(description="The price variant; null when it belongs to none")
    price: int
    quantity: int
    stall_title: str
    seller_name: str | None
    map: str | None
    x: int | None
    y: int | None
    first_seen_at: datetime
    seen_at: datetime
    sold_out: bool
    reference_price: int | None
    discount_percent: int | None = Field(description="Null unless the listing is a deal")
    is_outlier: bool


class ListingRow(_ListingFields):
    cards: list[ListingCard]


class ListingDetailCard(ListingCard):
    effect: str | None


class PricePosition(ApiModel):
    """The other live listings of the same variant, without outliers."""

    sample_size: int
    min: int
    median: int
    max: int
    cheaper_count: int


class ListingDetail(_ListingFields):
    cards: list[ListingDetailCard]
    card_effect: str | None = Field(description="The effect of the item itself, if it is a card")
    price_position: PricePosition | None
    stall_listing_count: int = Field(description="The stall's other live listings")


class PriceSummary(ApiModel):
    count: int
    min: int | None
    median: int | None
    max: int | None


class MarketItem(ApiModel):
    item_id: int
    name: str
    category: ItemCategory
    icon: str
    slots: int


class ListedItem(MarketItem):
    listing_count: int


class SourceState(ApiModel):
    last_success_at: datetime | None
    failing_since: datetime | None


class ListingSearchPage(Page[ListingRow]):
    summary: PriceSummary
    is_crawl_pending: bool
    source: SourceState
    matched_items: list[ListedItem] = Field(
        description="The most listed items of a name search that matches several; otherwise empty"
    )
    matched_item_count: int = Field(description="All distinct items of a name search; otherwise 0")
    did_you_mean: str | None


class MarketStatus(SourceState):
    server: GameServer
    listing_count: int


class ItemSuggestionParameters(ApiModel):
    server: GameServer
    q: SearchText
    category: ItemCategory | None = None
    limit: int = Field(default=8, ge=1, le=30)


class ItemSuggestions(ApiModel):
    items: list[ListedItem]


class MegaphoneLine(ApiModel):
    id: str
    server: GameServer
    character_name: str
    text: str
    seen_at: datetime
