"""Base types of request and response models."""

import unicodedata
from typing import Annotated, Generic, TypeVar

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_INT32 = 2**31 - 1

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON and query strings."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def clean_text(value: object) -> object:
    """Trim and compose (NFC) a string, and reject what PostgreSQL cannot store as text."""
    if not isinstance(value, str):
        return value
    if "\x00" in value:
        raise ValueError("must not contain a NUL character")
    value.encode()  # UnicodeEncodeError, a ValueError, rejects a lone surrogate.
    return unicodedata.normalize("NFC", value).strip()


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


# The type of every string from a client. Add limits with `Field(max_length=...)`.
InputText = Annotated[str, BeforeValidator(clean_text)]
# An item, monster or skill id: it must fit an `integer` column.
CatalogId = Annotated[int, Field(ge=1, le=MAX_INT32)]
