"""Rows as the crawler and the ingest feed deliver them."""

from typing import Annotated, Self

from pydantic import BeforeValidator, Field, field_validator, model_validator

from stallwatch.game_server import GameServer
from stallwatch.market.field_types import MAX_SLOTS, ExternalId, Name, Price, Refine
from stallwatch.schemas import MAX_INT32, ApiModel, CatalogId, clean_text, convert_blank_to_none

EMPTY_SLOT_ID = 0

OptionalName = Annotated[Name | None, BeforeValidator(convert_blank_to_none)]
Coordinate = Annotated[int, Field(ge=0, le=10_000)]


class CardInput(ApiModel):
    """A card by id, by name, or both. Ingest completes it from the catalog."""

    item_id: CatalogId | None = None
    name: OptionalName = None

    @model_validator(mode="after")
    def require_id_or_name(self) -> Self:
        if self.item_id is None and self.name is None:
            raise ValueError("a card needs itemId or name")
        return self


class OptionInput(ApiModel):
    name: Name
    value: int | None = Field(default=None, ge=-MAX_INT32, le=MAX_INT32)


class ListingInput(ApiModel):
    """One sighting of a listing. A null field is unknown, and keeps any stored value."""

    id: ExternalId
    server: GameServer
    item_id: CatalogId
    # Null takes the catalog's name, or else keeps the stored one.
    item_name: OptionalName = None
    refine: Refine = 0
    slots: int | None = Field(default=None, ge=0, le=MAX_SLOTS)
    grade: OptionalName = None
    price: Price
    quantity: int = Field(default=1, ge=1, le=MAX_INT32)
    stall_title: Annotated[str, Field(max_length=200), BeforeValidator(clean_text)] = ""
    seller_name: OptionalName = None
    map: OptionalName = None
    x: Coordinate | None = None
    y: Coordinate | None = None
    # False for a row of a result list: its cards, enchants, options and maker are unknown.
    has_details: bool = True
    cards: list[CardInput] = Field(default_factory=list, max_length=MAX_SLOTS)
    enchants: list[Name] = Field(default_factory=list, max_length=10)
    options: list[OptionInput] = Field(default_factory=list, max_length=10)
    maker_name: OptionalName = None

    @field_validator("cards", mode="before", json_schema_input_type=list[int | CardInput])
    @classmethod
    def expand_card_ids(cls, cards: object) -> object:
        if not isinstance(cards, list):
            return cards
        return [
            {"item_id": card} if isinstance(card, int) else card
            for card in cards
            if card != EMPTY_SLOT_ID
        ]


class MegaphoneInput(ApiModel):
    id: ExternalId
    server: GameServer
    character_name: Name
    text: Annotated[str, Field(min_length=1, max_length=500), BeforeValidator(clean_text)]
