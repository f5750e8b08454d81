from pydantic import TypeAdapter
from sqlalchemy import and_, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.market.field_types import ExternalId, Percent
from stallwatch.market.listing_rows import build_listing_rows, select_listing_rows
from stallwatch.market.models import Deal, Listing
from stallwatch.market.schemas import DealParameters, ListingRow
from stallwatch.pagination import decode_cursor, split_page
from stallwatch.schemas import Page

_SORT_KEY: TypeAdapter[tuple[int, str]] = TypeAdapter(tuple[Percent, ExternalId])
_SELECT_DEALS = (
    select_listing_rows()
    .join(Deal, and_(Deal.server == Listing.server, Deal.listing_id == Listing.id))
    .order_by(Deal.discount_percent.desc(), Deal.listing_id.desc())
)


async def fetch_deal_page(session: AsyncSession, *, parameters: DealParameters) -> Page[ListingRow]:
    """Return the live deals, largest discount first."""
    statement = _SELECT_DEALS.where(Deal.server == parameters.server).limit(parameters.limit + 1)
    if parameters.category:
        statement = statement.where(Listing.category == parameters.category)
    if parameters.cursor:
        last_key = decode_cursor(parameters.cursor, _SORT_KEY)
        statement = statement.where(tuple_(Deal.discount_percent, Deal.listing_id) < last_key)
    deals, next_cursor = split_page(
        build_listing_rows((await session.execute(statement)).all()),
        limit=parameters.limit,
        get_sort_key=lambda deal: (deal.discount_percent, deal.id),
    )
    return Page[ListingRow](items=list(deals), next_cursor=next_cursor)
