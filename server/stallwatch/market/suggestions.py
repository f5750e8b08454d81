"""Item names to offer while a user types, and after a misspelled search."""

import unicodedata
from difflib import SequenceMatcher
from functools import cache
from typing import Any

from sqlalchemy import Integer, Select, bindparam, exists, false, func, or_, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.catalog.classification import ENCHANT_SUBTYPE
from stallwatch.catalog.models import Item
from stallwatch.game_server import GameServer
from stallwatch.market.item_profiles import fetch_catalog_profiles, infer_profile
from stallwatch.market.live_prices import fetch_item_offers
from stallwatch.market.matching import parse_query
from stallwatch.market.models import NameRole, SearchEntry, SearchName
from stallwatch.market.name_lookup import bind_keyword, build_contains_condition, list_bigrams
from stallwatch.market.schemas import ItemSuggestionParameters, ListedItem

MIN_CORRECTABLE_LENGTH = 3
MIN_SIMILARITY = 0.75
# A keyword that resembles only the start of a name ranks below one that resembles a whole name.
PREFIX_SIMILARITY_WEIGHT = 0.95
BIGRAM_COUNT = 6
CORRECTION_CANDIDATE_COUNT = 40


@cache
def _build_suggestion_statement(*, has_category: bool) -> Select[*tuple[Any, ...]]:
    keyword = bindparam("keyword", type_=Item.normalized_name.type)
    live_entries = select(SearchEntry.name_id).where(SearchEntry.name_id == SearchName.id)
    catalog_names = select(
        Item.id.label("item_id"), Item.name, Item.normalized_name, false().label("is_listed")
    ).where(
        func.strpos(Item.normalized_name, keyword) > 0,
        Item.subtype.is_distinct_from(ENCHANT_SUBTYPE),
    )
    if has_category:
        live_entries = live_entries.where(SearchEntry.category == bindparam("category"))
        catalog_names = catalog_names.where(Item.category == bindparam("category"))
    # As a scalar subquery it stays one index lookup per name, never a scan of all entries.
    is_live = live_entries.limit(1).scalar_subquery().is_not(None)
    listed_names = select(
        SearchName.item_id, SearchName.display_name, SearchName.normalized_name, ~false()
    ).where(
        SearchName.server == bindparam("server"),
        SearchName.role == NameRole.ITEM,
        build_contains_condition("keyword"),
        is_live,
    )
    names = union_all(catalog_names, listed_names).subquery()
    return (
        select(names.c.item_id, func.min(names.c.name))
        .group_by(names.c.item_id)
        .order_by(
            func.bool_or(names.c.normalized_name == keyword).desc(),
            func.bool_or(names.c.is_listed).desc(),
            func.bool_or(func.starts_with(names.c.normalized_name, keyword)).desc(),
            func.min(func.length(names.c.name)),
            names.c.item_id,
        )
        .limit(bindparam("row_limit"))
    )


async def suggest_items(
    session: AsyncSession, *, parameters: ItemSuggestionParameters
) -> list[ListedItem]:
    """Rank an exact name first, then items on sale, then names that start with the keyword."""
    keyword = parse_query(parameters.q).keyword
    if not keyword:
        return []
    server, category = parameters.server, parameters.category
    result = await session.execute(
        _build_suggestion_statement(has_category=category is not None),
        bind_keyword("keyword", keyword)
        | {"server": server, "category": category, "row_limit": parameters.limit},
    )
    names: dict[int, str] = dict(result.all())
    catalog_profiles = await fetch_catalog_profiles(session, names)
    offers = await fetch_item_offers(session, server=server, item_ids=names)
    return [
        ListedItem(
            item_id=item_id,
            listing_count=offers[item_id].listing_count,
            **infer_profile(name, catalog_profiles.get(item_id))._asdict(),
        )
        for item_id, name in names.items()
    ]


@cache
def _build_correction_statement() -> Select[str, str]:
    """Select the names that share the most bigrams with a keyword, unless a name contains it."""
    is_server = SearchName.server == bindparam("server")
    is_known = or_(
        exists().where(func.strpos(Item.normalized_name, bindparam("keyword")) > 0),
        select(func.count()).where(is_server, build_contains_condition("keyword")).scalar_subquery()
        > 0,
    )
    names = union_all(
        select(Item.name, Item.normalized_name),
        select(SearchName.display_name, SearchName.normalized_name).where(
            is_server, SearchName.ngrams.overlap(bindparam("keyword_ngrams"))
        ),
    ).subquery()
    bigram_tests = [
        (func.strpos(names.c.normalized_name, bindparam(f"bigram_{index}")) > 0).cast(Integer)
        for index in range(BIGRAM_COUNT)
    ]
    shared_count = sum(bigram_tests[1:], start=bigram_tests[0])
    return (
        select(names.c.name, names.c.normalized_name)
        .where(~is_known, shared_count > 0)
        .order_by(shared_count.desc(), func.length(names.c.normalized_name))
        .limit(CORRECTION_CANDIDATE_COUNT)
    )


async def find_spelling_correction(
    session: AsyncSession, *, server: GameServer, keyword: str
) -> str | None:
    """Return the known name closest to the normalized `keyword`, if that is part of no name."""
    if len(keyword) < MIN_CORRECTABLE_LENGTH:
        return None
    # Evenly spaced bigrams: a short keyword repeats some, and a long one skips some.
    values = bind_keyword("keyword", keyword) | {"server": server}
    bigrams = list_bigrams(keyword)
    for index in range(BIGRAM_COUNT):
        values[f"bigram_{index}"] = bigrams[index * (len(bigrams) - 1) // (BIGRAM_COUNT - 1)]
    candidates = await session.execute(_build_correction_statement(), values)
    similarities = {
        name: _compute_similarity(keyword, normalized_name) for name, normalized_name in candidates
    }
    best_name = max(similarities, key=similarities.__getitem__, default=None)
    return best_name if best_name and similarities[best_name] >= MIN_SIMILARITY else None


def _compute_similarity(keyword: str, name: str) -> float:
    # Decomposed, a Korean typo differs by one letter and not by a whole syllable.
    keyword, name = (unicodedata.normalize("NFD", text) for text in (keyword, name))
    whole_similarity = SequenceMatcher(None, keyword, name).ratio()
    prefix_similarity = SequenceMatcher(None, keyword, name[: len(keyword) + 1]).ratio()
    return max(whole_similarity, prefix_similarity * PREFIX_SIMILARITY_WEIGHT)
