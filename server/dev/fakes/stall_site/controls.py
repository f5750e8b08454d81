"""The JSON routes under /control, with which tests and developers control the fake."""

from dataclasses import dataclass, field
from typing import Literal

from fastapi import APIRouter, HTTPException
from pydantic import ConfigDict, Field

from dev.fakes.stall_site.items import get_items_by_id, get_listed_name
from dev.fakes.stall_site.market import Market
from dev.fakes.stall_site.stalls import SlotItem, Stall, StallListing
from stallwatch.game_server import GameServer
from stallwatch.schemas import ApiModel, CatalogId, InputText

# The id of an enchant that the seed catalog lacks. Only the fluxcp format shows it.
UNKNOWN_ENCHANT_ID = 4999


class ControlModel(ApiModel):
    model_config = ConfigDict(extra="forbid")


class AddedListing(ControlModel):
    server: GameServer
    item_id: CatalogId
    price: int = Field(ge=1)
    id: str | None = Field(default=None, pattern=r"^[0-9]{1,19}$")
    # Required for an item outside the seed catalog.
    item_name: InputText | None = None
    quantity: int = Field(default=1, ge=1)
    refine: int = Field(default=0, ge=0, le=20)
    cards: list[CatalogId] = Field(default_factory=list, max_length=4)
    enchants: list[InputText] = Field(default_factory=list, max_length=4)
    options: list[InputText] = Field(default_factory=list, max_length=5)
    stall_title: InputText = "Fresh stock"
    seller_name: InputText | None = None
    map: InputText = "prontera"
    x: int = Field(default=156, ge=0, le=999)
    y: int = Field(default=180, ge=0, le=999)


class ReplyMode(ControlModel):
    delay_seconds: float = Field(default=0, ge=0, le=600)
    status: Literal[401, 403, 429, 500, 503] | None = None
    retry_after_seconds: int = Field(default=2, ge=0)


@dataclass
class SiteState:
    markets: dict[GameServer, Market]
    reply_mode: ReplyMode = field(default_factory=ReplyMode)


def create_control_router(state: SiteState) -> APIRouter:
    router = APIRouter(prefix="/control")

    @router.get("/replies")
    async def get_reply_mode() -> ReplyMode:
        return state.reply_mode

    @router.post("/replies")
    async def set_reply_mode(reply_mode: ReplyMode) -> ReplyMode:
        state.reply_mode = reply_mode
        return reply_mode

    @router.post("/listings", status_code=201)
    async def add_listing(body: AddedListing) -> dict[str, str]:
        market = state.markets[body.server]
        listing = _create_listing(body, body.id or market.generator.create_listing_id())
        # The seller is part of a fluxcp listing's identity, so the default follows the id.
        seller_name = body.seller_name or f"Merchant{listing.id[-6:]}"
        vendor_id = market.generator.create_vendor_id()
        market.add_stall(
            Stall(vendor_id, seller_name, body.stall_title, body.map, body.x, body.y, [listing])
        )
        return {"id": listing.id, "sellerName": seller_name}

    @router.post("/reset", status_code=204)
    async def reset_site() -> None:
        state.reply_mode = ReplyMode()
        for market in state.markets.values():
            market.remove_added_stalls()

    return router


def _create_listing(body: AddedListing, listing_id: str) -> StallListing:
    items = get_items_by_id()

    def get_name(item_id: int) -> str:
        if item_id not in items:
            raise HTTPException(422, f"Item {item_id} is not in the seed catalog")
        return get_listed_name(items[item_id], body.server)

    item_ids_by_name = {item.name: item.id for item in items.values()}
    cards = [SlotItem(card_id, get_name(card_id)) for card_id in body.cards]
    enchants = [
        SlotItem(item_ids_by_name.get(name, UNKNOWN_ENCHANT_ID), name) for name in body.enchants
    ]
    return StallListing(
        id=listing_id,
        item_id=body.item_id,
        item_name=body.item_name or get_name(body.item_id),
        price=body.price,
        quantity=body.quantity,
        refine=body.refine,
        slots=items[body.item_id].slots if body.item_id in items else 0,
        slot_items=(*cards, *enchants),
        options=tuple(body.options),
    )
