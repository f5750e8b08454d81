"""The feed, for operators who collect listings or megaphone lines by their own means."""

import hmac
from collections.abc import Sequence
from typing import Annotated, TypeVar

import structlog
from fastapi import APIRouter, Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from stallwatch.dependencies import AppSettings, DatabaseSession
from stallwatch.errors import NotFoundError, UnauthorizedError
from stallwatch.market.ingest import ingest_feed_listings
from stallwatch.market.ingest_schemas import ListingInput, MegaphoneInput
from stallwatch.market.megaphones import ingest_megaphones
from stallwatch.schemas import ApiModel

MAX_FEED_ROWS = 5000

RowT = TypeVar("RowT")

logger = structlog.get_logger()
_bearer_scheme = HTTPBearer(scheme_name="ingestToken", auto_error=False)


async def require_ingest_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
    settings: AppSettings,
) -> None:
    if settings.ingest_token is None:
        raise NotFoundError("Not Found")
    expected_token = settings.ingest_token.get_secret_value().encode()
    if not credentials or not hmac.compare_digest(credentials.credentials.encode(), expected_token):
        raise UnauthorizedError("The bearer token is not INGEST_TOKEN")


router = APIRouter(prefix="/ingest", tags=["ingest"], dependencies=[Depends(require_ingest_token)])


def _capture_row_error(row: object, validate: ValidatorFunctionWrapHandler) -> object:
    """Put a malformed row's error in its place, so that the request keeps the other rows."""
    try:
        return validate(row)
    except ValidationError as error:
        return error


class ListingFeed(ApiModel):
    listings: list[Annotated[ListingInput, WrapValidator(_capture_row_error)]] = Field(
        max_length=MAX_FEED_ROWS
    )


class MegaphoneFeed(ApiModel):
    megaphones: list[Annotated[MegaphoneInput, WrapValidator(_capture_row_error)]] = Field(
        max_length=MAX_FEED_ROWS
    )


class RejectedRow(ApiModel):
    index: int
    fields: dict[str, str]


class IngestReport(ApiModel):
    accepted_count: int
    new_count: int
    rejected: list[RejectedRow]


def _separate_errors(
    rows: Sequence[RowT | ValidationError],
) -> tuple[list[RowT], list[RejectedRow]]:
    accepted, rejected = [], []
    for index, row in enumerate(rows):
        if isinstance(row, ValidationError):
            fields = {
                ".".join(map(str, detail["loc"])) or "row": detail["msg"] for detail in row.errors()
            }
            rejected.append(RejectedRow(index=index, fields=fields))
        else:
            accepted.append(row)
    if rejected:
        logger.warning("feed_rows_skipped", row_count=len(rejected), first=rejected[0].fields)
    return accepted, rejected


@router.post("/listings")
async def ingest_listing_feed(
    feed: ListingFeed, session: DatabaseSession, settings: AppSettings
) -> IngestReport:
    listings, rejected = _separate_errors(feed.listings)
    counts = await ingest_feed_listings(
        session, listings=listings, time_zone=settings.market_time_zone
    )
    return IngestReport(accepted_count=len(listings), new_count=counts.new_count, rejected=rejected)


@router.post("/megaphones")
async def ingest_megaphone_feed(feed: MegaphoneFeed, session: DatabaseSession) -> IngestReport:
    megaphones, rejected = _separate_errors(feed.megaphones)
    new_count = await ingest_megaphones(session, megaphones=megaphones)
    return IngestReport(accepted_count=len(megaphones), new_count=new_count, rejected=rejected)
