"""Keyset pagination. A cursor is the sort key of a page's last row, as base64 JSON."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Annotated, Any, TypeVar
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from stallwatch.errors import InvalidFieldError
from stallwatch.schemas import ApiModel

KeyT = TypeVar("KeyT")
RowT = TypeVar("RowT")


def _check_year(value: datetime) -> datetime:
    # Converting year 1 or 9999 to UTC can overflow in the database driver.
    if not 2000 <= value.year < 3000:
        raise ValueError("year must be between 2000 and 2999")
    return value


Timestamp = Annotated[AwareDatetime, AfterValidator(_check_year)]

_NEWEST_FIRST_KEY: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[Timestamp, UUID])


class PageParameters(ApiModel):
    """Subclass it to add a list's filters, and declare it with `Annotated[..., Query()]`."""

    cursor: str | None = Field(default=None, max_length=512)
    limit: int = Field(default=30, ge=1, le=100)


def encode_cursor(sort_key: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, key_type: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "is not a nextCursor of this list") from error


def split_page(
    rows: Sequence[RowT], *, limit: int, get_sort_key: Callable[[RowT], Sequence[object]]
) -> tuple[Sequence[RowT], str | None]:
    """Turn the result of a query for `limit + 1` rows into a page and the next page's cursor."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], encode_cursor(get_sort_key(rows[limit - 1]))


async def fetch_newest_first(
    session: AsyncSession,
    statement: Select[RowT],
    *,
    page: PageParameters,
    time_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[Any],
) -> tuple[Sequence[RowT], str | None]:
    """Return one page of models with UUID ids, newest first, and the next page's cursor."""
    if page.cursor:
        last_key = decode_cursor(page.cursor, _NEWEST_FIRST_KEY)
        statement = statement.where(tuple_(time_column, id_column) < last_key)
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(page.limit + 1)
    return split_page(
        (await session.scalars(statement)).all(),
        limit=page.limit,
        get_sort_key=lambda row: (getattr(row, time_column.key), getattr(row, id_column.key)),
    )
