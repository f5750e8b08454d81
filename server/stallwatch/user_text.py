"""Cleaning of typed and pasted text, applied before the length checks."""

from typing import Annotated

from pydantic import BeforeValidator, Field

from stallwatch.normalization import remove_invisible_characters
from stallwatch.schemas import clean_text


def clean_paragraphs(value: object) -> object:
    """Return `clean_text(value)` without invisible characters and with LF line endings."""
    if not isinstance(value, str):
        return value
    return clean_text("\n".join(remove_invisible_characters(value).splitlines()))


def clean_line(value: object) -> object:
    """Return `clean_paragraphs(value)` with each run of whitespace as one space."""
    cleaned = clean_paragraphs(value)
    return " ".join(cleaned.split()) if isinstance(cleaned, str) else cleaned


# The game allows 23 characters.
CharacterName = Annotated[str, Field(min_length=1, max_length=23), BeforeValidator(clean_line)]
