"""Listing search, and the count of listings that an alert rule matches now."""

import re
from datetime import datetime
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.catalog.models import ItemCategory
from stallwatch.game_server import GameServer
from stallwatch.market.field_types import ExternalId, Price
from stallwatch.market.item_profiles import fetch_item_profiles
from stallwatch.market.listing_rows import build_listing_rows
from stallwatch.market.matching import ParsedQuery, parse_query
from stallwatch.market.name_lookup import bind_keyword
from stallwatch.market.schemas import (
    ListedItem,
    ListingSearchPage,
    ListingSearchParameters,
    ListingSort,
    MatchCountParameters,
    PriceSummary,
    SourceState,
)
from stallwatch.market.search_demand import request_crawl
from stallwatch.market.search_statements import build_count_statement, build_search_statement
from stallwatch.market.suggestions import find_spelling_correction
from stallwatch.normalization import normalize_text
from stallwatch.pagination import Timestamp, decode_cursor, split_page
from stallwatch.settings import Settings

PRICE_SORT_KEY: TypeAdapter[tuple[int, str]] = TypeAdapter(tuple[Price, ExternalId])
_NEWEST_SORT_KEY: TypeAdapter[tuple[datetime, str]] = TypeAdapter(tuple[Timestamp, ExternalId])
_CARD_ID = re.compile("[0-9]{1,9}")


async def search_listings(
    session: AsyncSession,
    *,
    parameters: ListingSearchParameters,
    settings: Settings,
    client_address: str,
) -> ListingSearchPage:
    server, query = parameters.server, parse_query(parameters.q)
    filters = _build_search_filters(parameters, query)
    statement = build_search_statement(frozenset(filters), parameters.sort)
    values = filters | {"server": server, "row_limit": parameters.limit + 1}
    # On the connection, since the session would pass each row through the ORM's loading.
    connection = await session.connection()
    rows = (await connection.execute(statement, values)).all()
    summary = rows[0]._asdict()
    listings, next_cursor = split_page(
        build_listing_rows(rows) if summary["id"] else [],
        limit=parameters.limit,
        get_sort_key=lambda listing: (
            listing.price if parameters.sort is ListingSort.PRICE else listing.first_seen_at,
            listing.id,
        ),
    )
    did_you_mean = None
    if query.keyword and summary["match_count"] == 0:
        did_you_mean = await find_spelling_correction(session, server=server, keyword=query.keyword)
    return ListingSearchPage(
        items=list(listings),
        next_cursor=next_cursor,
        summary=PriceSummary(
            count=summary["match_count"],
            min=summary["min_price"],
            median=summary["median_price"],
            max=summary["max_price"],
        ),
        matched_items=await _fetch_matched_items(session, server, summary),
        matched_item_count=summary.get("matched_item_count", 0),
        did_you_mean=did_you_mean,
        source=SourceState.model_validate(summary),
        is_crawl_pending=await request_crawl(
            session,
            settings=settings,
            server=server,
            keyword=query.text,
            client_address=client_address,
        ),
    )


def _build_search_filters(
    parameters: ListingSearchParameters, query: ParsedQuery
) -> dict[str, Any]:
    card = normalize_text(parameters.card)
    filters: dict[str, Any] = {
        **bind_keyword("keyword", query.keyword),
        **bind_keyword("enchant", normalize_text(parameters.enchant)),
        "refine": query.refine,
        "slots": query.slots,
        "category": parameters.category,
        "item_id": parameters.item_id,
        "min_refine": parameters.min_refine,
        "max_refine": parameters.max_refine,
        "min_price": parameters.min_price,
        "max_price": parameters.max_price,
    }
    filters |= {"card_id": int(card)} if _CARD_ID.fullmatch(card) else bind_keyword("card", card)
    if parameters.cursor:
        key_type: TypeAdapter[Any] = (
            PRICE_SORT_KEY if parameters.sort is ListingSort.PRICE else _NEWEST_SORT_KEY
        )
        filters["after_value"], filters["after_id"] = decode_cursor(parameters.cursor, key_type)
    return _remove_unset(filters)


def _remove_unset(filters: dict[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in filters.items() if value is not None}


async def _fetch_matched_items(
    session: AsyncSession, server: GameServer, summary: dict[str, Any]
) -> list[ListedItem]:
    item_ids = summary.get("top_item_ids", [])
    if len(item_ids) < 2:
        return []
    profiles = await fetch_item_profiles(session, server=server, item_ids=item_ids)
    return [
        ListedItem(item_id=item_id, listing_count=listing_count, **profiles[item_id]._asdict())
        for item_id, listing_count in zip(item_ids, summary["top_item_counts"], strict=True)
    ]


async def count_rule_matches(session: AsyncSession, *, rule: MatchCountParameters) -> int:
    query = parse_query(rule.keyword)
    filters = _remove_unset(
        {
            **bind_keyword("keyword", "" if rule.item_id else query.keyword),
            "item_id": rule.item_id,
            "category": ItemCategory.COSTUME if rule.is_costume_only else None,
            "min_refine": max(rule.min_refine or 0, query.refine or 0) or None,
            "slots": query.slots,
            "max_price": rule.max_price,
            "min_discount_percent": rule.min_discount_percent,
        }
    )
    statement = build_count_statement(frozenset(filters))
    return (await session.execute(statement, filters | {"server": rule.server})).scalar_one()
