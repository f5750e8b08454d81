"""The columns that every list of listings selects, and their conversion to a response."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row, Select, select

from stallwatch.market import pricing
from stallwatch.market.baselines import build_baseline_join
from stallwatch.market.bulk_sql import get_table
from stallwatch.market.models import Listing, PriceBaseline
from stallwatch.market.schemas import ListingRow


def select_listing_rows() -> Select[*tuple[Any, ...]]:
    return (
        select(
            *get_table(Listing).columns,
            Listing.seen_at.label("seen_at"),
            PriceBaseline.reference_price,
            PriceBaseline.live_median,
        )
        .select_from(Listing)
        .outerjoin(PriceBaseline, build_baseline_join(Listing))
    )


def build_listing_rows(rows: Sequence[Row[*tuple[Any, ...]]]) -> list[ListingRow]:
    column_names = rows[0]._fields if rows else ()
    return [_build_listing_row(dict(zip(column_names, row, strict=True))) for row in rows]


def _build_listing_row(values: dict[str, Any]) -> ListingRow:
    deal_percent = pricing.compute_deal_percent(
        price=values["price"],
        has_cards=values["has_cards"],
        reference_price=values["reference_price"],
        live_median=values["live_median"],
    )
    values["discount_percent"] = None if values["sold_out"] else deal_percent
    values["is_outlier"] = pricing.is_outlier(values["price"], values["live_median"])
    return ListingRow.model_validate(values, by_alias=False, by_name=True)
