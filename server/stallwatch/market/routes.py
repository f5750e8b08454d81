from datetime import date
from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request

from stallwatch.dependencies import AppSettings, DatabaseSession
from stallwatch.game_server import GameServer
from stallwatch.market import (
    deals,
    ingest_routes,
    listing_detail,
    megaphones,
    price_check,
    price_history,
    search,
    source_status,
    suggestions,
)
from stallwatch.market.field_types import ExternalId
from stallwatch.market.market_day import get_market_date
from stallwatch.market.price_schemas import (
    ItemOverviewParameters,
    ItemOverviews,
    PriceCheck,
    PriceCheckParameters,
    PriceHistory,
    PriceHistoryParameters,
)
from stallwatch.market.schemas import (
    DealParameters,
    ItemSuggestionParameters,
    ItemSuggestions,
    ListingDetail,
    ListingRow,
    ListingSearchPage,
    ListingSearchParameters,
    MarketStatus,
    MatchCount,
    MatchCountParameters,
    MegaphoneLine,
    MegaphoneParameters,
    ServerPageParameters,
)
from stallwatch.schemas import CatalogId, Page

router = APIRouter(tags=["market"])
router.include_router(ingest_routes.router)


async def get_today(settings: AppSettings) -> date:
    return get_market_date(settings.market_time_zone)


MarketDate = Annotated[date, Depends(get_today)]


@router.get("/listings")
async def search_listings(
    parameters: Annotated[ListingSearchParameters, Query()],
    request: Request,
    session: DatabaseSession,
    settings: AppSettings,
) -> ListingSearchPage:
    client_address = request.client.host if request.client else ""
    return await search.search_listings(
        session, parameters=parameters, settings=settings, client_address=client_address
    )


@router.get("/listings/{listing_id}")
async def get_listing(
    listing_id: ExternalId, server: GameServer, session: DatabaseSession
) -> ListingDetail:
    return await listing_detail.fetch_listing_detail(session, server=server, listing_id=listing_id)


@router.get("/listings/{listing_id}/stall")
async def list_stall_listings(
    listing_id: ExternalId,
    parameters: Annotated[ServerPageParameters, Query()],
    session: DatabaseSession,
) -> Page[ListingRow]:
    return await listing_detail.fetch_stall_page(
        session, listing_id=listing_id, parameters=parameters
    )


@router.get("/items/{item_id}/history")
async def get_price_history(
    item_id: CatalogId,
    parameters: Annotated[PriceHistoryParameters, Query()],
    session: DatabaseSession,
    today: MarketDate,
) -> PriceHistory:
    return await price_history.fetch_price_history(
        session, item_id=item_id, parameters=parameters, today=today
    )


@router.get("/deals")
async def list_deals(
    parameters: Annotated[DealParameters, Query()], session: DatabaseSession
) -> Page[ListingRow]:
    return await deals.fetch_deal_page(session, parameters=parameters)


@router.get("/megaphones")
async def list_megaphones(
    parameters: Annotated[MegaphoneParameters, Query()], session: DatabaseSession
) -> Page[MegaphoneLine]:
    lines, next_cursor = await megaphones.fetch_megaphone_page(
        session, server=parameters.server, query=parameters.q, page=parameters
    )
    items = [MegaphoneLine.model_validate(line) for line in lines]
    return Page[MegaphoneLine](items=items, next_cursor=next_cursor)


@router.get("/market/status")
async def get_market_status(server: GameServer, session: DatabaseSession) -> MarketStatus:
    return await source_status.fetch_market_status(session, server=server)


@router.get("/market/items")
async def list_item_overviews(
    parameters: Annotated[ItemOverviewParameters, Query()],
    session: DatabaseSession,
    today: MarketDate,
) -> ItemOverviews:
    items = await price_history.fetch_item_overviews(
        session, server=parameters.server, item_ids=parameters.item_ids, today=today
    )
    return ItemOverviews(items=items)


@router.get("/market/price-check")
async def check_price(
    parameters: Annotated[PriceCheckParameters, Query()],
    session: DatabaseSession,
    today: MarketDate,
) -> PriceCheck:
    return await price_check.check_price(session, parameters=parameters, today=today)


@router.get("/market/suggestions")
async def suggest_items(
    parameters: Annotated[ItemSuggestionParameters, Query()], session: DatabaseSession
) -> ItemSuggestions:
    return ItemSuggestions(items=await suggestions.suggest_items(session, parameters=parameters))


@router.get("/market/match-count")
async def count_rule_matches(
    rule: Annotated[MatchCountParameters, Query()], session: DatabaseSession
) -> MatchCount:
    return MatchCount(count=await search.count_rule_matches(session, rule=rule))
