"""One listing, and the other listings of its stall."""

from sqlalchemy import ColumnElement, and_, bindparam, false, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.catalog.models import Item, ItemCategory
from stallwatch.errors import NotFoundError
from stallwatch.game_server import GameServer
from stallwatch.market import pricing
from stallwatch.market.listing_rows import build_listing_rows, select_listing_rows
from stallwatch.market.live_prices import fetch_live_prices
from stallwatch.market.models import Listing
from stallwatch.market.schemas import (
    ListingDetail,
    ListingDetailCard,
    ListingRow,
    PricePosition,
    ServerPageParameters,
)
from stallwatch.market.search import PRICE_SORT_KEY
from stallwatch.pagination import decode_cursor, split_page
from stallwatch.schemas import Page

_SELECT_SERVER_LISTINGS = select_listing_rows().where(Listing.server == bindparam("server"))
_SELECT_LISTING = _SELECT_SERVER_LISTINGS.where(Listing.id == bindparam("listing_id"))


async def fetch_listing_detail(
    session: AsyncSession, *, server: GameServer, listing_id: str
) -> ListingDetail:
    listing = await _fetch_listing(session, server, listing_id)
    effects = await _fetch_card_effects(session, listing)
    stall_count = await session.execute(
        select(func.count()).where(Listing.server == server, _build_same_stall_condition(listing))
    )
    cards = [
        ListingDetailCard(item_id=card.item_id, name=card.name, effect=effects.get(card.item_id))
        for card in listing.cards
    ]
    return ListingDetail(
        **dict(listing) | {"cards": cards},
        card_effect=effects.get(listing.item_id),
        price_position=await _compute_price_position(session, listing),
        stall_listing_count=stall_count.scalar_one(),
    )


async def fetch_stall_page(
    session: AsyncSession, *, listing_id: str, parameters: ServerPageParameters
) -> Page[ListingRow]:
    """Return the other live listings of the stall that `listing_id` is in, cheapest first."""
    listing = await _fetch_listing(session, parameters.server, listing_id)
    statement = _SELECT_SERVER_LISTINGS.where(_build_same_stall_condition(listing))
    if parameters.cursor:
        last_key = decode_cursor(parameters.cursor, PRICE_SORT_KEY)
        statement = statement.where(tuple_(Listing.price, Listing.id) > last_key)
    statement = statement.order_by(Listing.price, Listing.id).limit(parameters.limit + 1)
    rows = await session.execute(statement, {"server": parameters.server})
    listings, next_cursor = split_page(
        build_listing_rows(rows.all()),
        limit=parameters.limit,
        get_sort_key=lambda row: (row.price, row.id),
    )
    return Page[ListingRow](items=list(listings), next_cursor=next_cursor)


async def _fetch_listing(session: AsyncSession, server: GameServer, listing_id: str) -> ListingRow:
    result = await session.execute(_SELECT_LISTING, {"server": server, "listing_id": listing_id})
    listings = build_listing_rows(result.all())
    if not listings:
        raise NotFoundError(f"Server {server} has no listing with this id")
    return listings[0]


def _build_same_stall_condition(listing: ListingRow) -> ColumnElement[bool]:
    """Sources give no stall id. Listings share a stall when nothing known of them differs."""
    known_values = [
        (column, value)
        for column in (Listing.seller_name, Listing.map, Listing.x, Listing.y)
        if (value := getattr(listing, column.key)) is not None
    ]
    if not listing.stall_title and not listing.seller_name and listing.x is None:
        return false()
    return and_(
        ~Listing.sold_out,
        Listing.id != listing.id,
        Listing.stall_title == listing.stall_title,
        *(or_(column.is_(None), column == value) for column, value in known_values),
    )


async def _fetch_card_effects(
    session: AsyncSession, listing: ListingRow
) -> dict[int | None, str | None]:
    card_ids = [card.item_id for card in listing.cards if card.item_id]
    if listing.category is ItemCategory.CARD:
        card_ids.append(listing.item_id)
    if not card_ids:
        return {}
    rows = await session.execute(select(Item.id, Item.card_effect).where(Item.id.in_(card_ids)))
    return dict(rows.all())


async def _compute_price_position(
    session: AsyncSession, listing: ListingRow
) -> PricePosition | None:
    if listing.has_cards is None:
        return None
    live_prices = await fetch_live_prices(
        session, server=listing.server, item_ids=[listing.item_id]
    )
    variant = pricing.Variant(listing.item_id, listing.refine, listing.has_cards)
    other_prices = pricing.remove_outliers(live_prices.get(variant, []))
    if not listing.sold_out and listing.price in other_prices:
        other_prices.remove(listing.price)
    if len(other_prices) < pricing.MIN_SAMPLE_SIZE:
        return None
    return PricePosition(
        **pricing.compute_statistics(other_prices)._asdict(),
        cheaper_count=sum(price < listing.price for price in other_prices),
    )
