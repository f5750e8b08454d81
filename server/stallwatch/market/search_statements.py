"""The SQL of a search.

A search is a set of named filter values. Each combination of names has one statement, built once,
since building it costs more than running it.
"""

from functools import lru_cache
from typing import Any

from sqlalchemy import (
    CTE,
    BigInteger,
    ColumnElement,
    Integer,
    Select,
    and_,
    any_,
    bindparam,
    false,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY, distinct_on
from sqlalchemy.orm import aliased

from stallwatch.market.baselines import build_baseline_join
from stallwatch.market.listing_rows import select_listing_rows
from stallwatch.market.models import (
    Listing,
    NameRole,
    PriceBaseline,
    SearchEntry,
    SearchName,
    SourceStatus,
)
from stallwatch.market.name_lookup import build_contains_condition
from stallwatch.market.schemas import ListingSort

MAX_MATCHED_ITEMS = 8

AnySelect = Select[*tuple[Any, ...]]


# The first of these that a search uses selects the entries; the others narrow the result.
NAME_FILTERS = {
    "keyword": build_contains_condition("keyword"),
    "card_id": and_(SearchName.role == NameRole.CARD, SearchName.item_id == bindparam("card_id")),
    "card": and_(SearchName.role == NameRole.CARD, build_contains_condition("card")),
    "enchant": and_(SearchName.role == NameRole.ENCHANT, build_contains_condition("enchant")),
}
# The SQL form of `compute_discount_percent`: null for a listing that can have no discount.
_DISCOUNTED_PRICE_TIMES_100 = (
    select(PriceBaseline.reference_price * (100 - bindparam("min_discount_percent", type_=Integer)))
    .where(build_baseline_join(SearchEntry), PriceBaseline.has_cards == false())
    .scalar_subquery()
)
_ENTRY_FILTERS = {
    "item_id": SearchEntry.item_id == bindparam("item_id"),
    "category": SearchEntry.category == bindparam("category"),
    "refine": SearchEntry.refine == bindparam("refine"),
    "min_refine": SearchEntry.refine >= bindparam("min_refine"),
    "max_refine": SearchEntry.refine <= bindparam("max_refine"),
    "slots": SearchEntry.slots == bindparam("slots"),
    "min_price": SearchEntry.price >= bindparam("min_price"),
    "max_price": SearchEntry.price <= bindparam("max_price"),
    "min_discount_percent": SearchEntry.price * 100 <= _DISCOUNTED_PRICE_TIMES_100,
}


def _select_matches(filter_names: frozenset[str]) -> AnySelect:
    """Select one row per matching live listing."""
    server = bindparam("server", type_=SearchEntry.server.type)
    statement = select(
        SearchEntry.listing_id, SearchEntry.price, SearchEntry.first_seen_at, SearchEntry.item_id
    ).where(*(condition for name, condition in _ENTRY_FILTERS.items() if name in filter_names))
    # As an array, the name ids are computed first and then looked up in the index.
    name_id_arrays = [
        func.array(
            select(SearchName.id).where(SearchName.server == server, condition).scalar_subquery()
        )
        for name, condition in NAME_FILTERS.items()
        if name in filter_names
    ]
    if not name_id_arrays:
        return statement.where(SearchEntry.server == server, SearchEntry.is_primary)

    # Several names of a listing can match. Removing those duplicates by sorting leaves the rows in
    # the order that the summary needs, which is cheaper than hashing them first.
    statement = (
        statement.where(SearchEntry.name_id == any_(name_id_arrays[0]))
        .ext(distinct_on(SearchEntry.price, SearchEntry.listing_id))
        .order_by(SearchEntry.price, SearchEntry.listing_id)
    )
    for name_ids in name_id_arrays[1:]:
        other = aliased(SearchEntry)
        has_name = and_(other.server == server, other.name_id == any_(name_ids))
        statement = statement.where(
            SearchEntry.listing_id.in_(select(other.listing_id).where(has_name))
        )
    return statement


@lru_cache(maxsize=256)
def build_count_statement(filter_names: frozenset[str]) -> Select[int]:
    return select(func.count()).select_from(_select_matches(filter_names).subquery())


@lru_cache(maxsize=256)
def build_search_statement(filter_names: frozenset[str], sort: ListingSort) -> AnySelect:
    """Select a page of listings with the summary of all matches repeated on each row.

    An empty page yields one row whose listing columns are null.
    """
    is_name_search = not filter_names.isdisjoint(NAME_FILTERS)
    # Without a name or an item, most listings match. Each use of `matches` then reads the index
    # that suits it, which is faster than storing and sorting all rows.
    is_selective = is_name_search or "item_id" in filter_names
    matches = _select_matches(filter_names).cte("matches")
    matches = matches.prefix_with("MATERIALIZED" if is_selective else "NOT MATERIALIZED")

    summary = _select_summary(matches)
    if is_name_search:
        summary = summary.add_columns(*_select_item_counts(matches))
    summary_row = summary.cte("summary").prefix_with("MATERIALIZED")
    page = _select_page(matches, sort, has_cursor="after_id" in filter_names).subquery("page")
    return (
        select(summary_row, page)
        .select_from(summary_row.outerjoin(page, true()))
        .order_by(*_build_ordering(page.c.price, page.c.first_seen_at, page.c.id, sort))
    )


def _select_summary(matches: CTE) -> AnySelect:
    ordered_prices = select(matches.c.price).order_by(matches.c.price).scalar_subquery()
    array = select(func.array(ordered_prices, type_=ARRAY(BigInteger)).label("prices"))
    prices = array.cte("ordered").prefix_with("MATERIALIZED").c.prices
    count = func.cardinality(prices, type_=Integer)
    source = select(SourceStatus).where(SourceStatus.server == bindparam("server"))
    return select(
        count.label("match_count"),
        prices[1].label("min_price"),
        ((prices[(count + 1) // 2] + prices[count // 2 + 1]) // 2).label("median_price"),
        prices[count].label("max_price"),
        *(
            source.with_only_columns(column).scalar_subquery().label(column.key)
            for column in (SourceStatus.last_success_at, SourceStatus.failing_since)
        ),
    )


def _select_item_counts(matches: CTE) -> list[ColumnElement[Any]]:
    items = (
        select(matches.c.item_id, func.count().label("listing_count"))
        .group_by(matches.c.item_id)
        .cte("matched_items")
    )
    ordering = (items.c.listing_count.desc(), items.c.item_id)
    top_ids, top_counts = (
        func.array(select(column).order_by(*ordering).limit(MAX_MATCHED_ITEMS).scalar_subquery())
        for column in (items.c.item_id, items.c.listing_count)
    )
    return [
        select(func.count()).select_from(items).scalar_subquery().label("matched_item_count"),
        top_ids.label("top_item_ids"),
        top_counts.label("top_item_counts"),
    ]


def _select_page(matches: CTE, sort: ListingSort, *, has_cursor: bool) -> AnySelect:
    price, first_seen_at, listing_id = (
        matches.c.price,
        matches.c.first_seen_at,
        matches.c.listing_id,
    )
    page_ids = select(listing_id).order_by(*_build_ordering(price, first_seen_at, listing_id, sort))
    if has_cursor:
        column = price if sort is ListingSort.PRICE else first_seen_at
        last_value = bindparam("after_value", type_=column.type)
        # The first condition bounds the index scan; the second settles ties by id.
        is_at_or_after = column >= last_value if sort is ListingSort.PRICE else column <= last_value
        page_ids = page_ids.where(
            is_at_or_after, (column != last_value) | (listing_id > bindparam("after_id"))
        )
    page_ids = page_ids.limit(bindparam("row_limit"))
    return select_listing_rows().where(
        Listing.server == bindparam("server"),
        Listing.id == any_(func.array(page_ids.scalar_subquery())),
    )


def _build_ordering(
    price: ColumnElement[Any],
    first_seen_at: ColumnElement[Any],
    listing_id: ColumnElement[Any],
    sort: ListingSort,
) -> tuple[ColumnElement[Any], ...]:
    return (price if sort is ListingSort.PRICE else first_seen_at.desc(), listing_id)
