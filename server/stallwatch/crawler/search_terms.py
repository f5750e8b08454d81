"""Turns a keyword into the terms to send to an item_deal site."""

import re
from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.catalog.models import Item
from stallwatch.crawler.models import ListedItemName
from stallwatch.game_server import GameServer
from stallwatch.market.bulk_sql import upsert_rows
from stallwatch.market.ingest_schemas import ListingInput
from stallwatch.market.search_demand import MAX_KEYWORD_LENGTH, MIN_KEYWORD_LENGTH
from stallwatch.normalization import normalize_text

MAX_TRANSLATION_COUNT = 3

# `%` is a wildcard on the site. Quotes and other punctuation from a guest could trip its
# firewall, and the resulting 403 would pause the crawl for everyone.
_UNSAFE_CHARACTERS = re.compile(r"[^\w .():-]|_|--")


def select_safe_term(text: str) -> str | None:
    """Return the longest part of `text` that is safe to send. It finds a superset of the rows."""
    parts = (part.strip() for part in _UNSAFE_CHARACTERS.split(text))
    term = max(parts, key=len)[:MAX_KEYWORD_LENGTH].rstrip()
    return term if len(term) >= MIN_KEYWORD_LENGTH else None


async def list_search_terms(
    session: AsyncSession, *, server: GameServer, keyword: str
) -> list[str]:
    """Return `keyword`, then the site's names of matching items that it would not find itself.

    The site compares literally, so "Jellopy" misses "젤로피" and "poringcard" misses "Poring Card".
    """
    rows = await session.execute(
        select(ListedItemName.name, Item.name)
        .outerjoin(Item, Item.id == ListedItemName.item_id)
        .where(ListedItemName.server == server)
    )
    normalized_keyword = normalize_text(keyword)
    own_term = select_safe_term(keyword)
    # The shortest matching name is the closest match.
    translations = sorted(
        (len(name), listed_name)
        for listed_name, catalog_name in rows
        for name in (listed_name, catalog_name or "")
        if normalized_keyword in normalize_text(name)
    )
    terms = [own_term] if own_term else []
    max_term_count = len(terms) + MAX_TRANSLATION_COUNT
    for _, listed_name in translations:
        is_covered = any(term.casefold() in listed_name.casefold() for term in terms)
        if not is_covered and (term := select_safe_term(listed_name)):
            terms.append(term)
        if len(terms) == max_term_count:
            break
    return terms


async def store_item_names(session: AsyncSession, *, listings: Iterable[ListingInput]) -> None:
    rows = {
        listing.item_id: {
            "server": listing.server,
            "item_id": listing.item_id,
            "name": listing.item_name,
        }
        for listing in listings
    }
    await upsert_rows(session, ListedItemName, list(rows.values()))
