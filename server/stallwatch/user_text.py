"""Cleaning of typed and pasted text, applied before the length checks."""

import re
from typing import Annotated

from pydantic import BeforeValidator, Field

from stallwatch.schemas import clean_text

# Soft hyphen, zero-width space, directional marks and overrides, word joiner, byte order mark and
# the Hangul fillers. The zero-width joiner stays, because emoji sequences need it.
_INVISIBLE_CHARACTERS = re.compile(
    "[\u00ad\u115f\u1160\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\u3164\ufeff\uffa0]"
)


def clean_paragraphs(value: object) -> object:
    """Return `clean_text(value)` without invisible characters and with LF line endings."""
    if not isinstance(value, str):
        return value
    return clean_text("\n".join(_INVISIBLE_CHARACTERS.sub("", value).splitlines()))


def clean_line(value: object) -> object:
    """Return `clean_paragraphs(value)` with each run of whitespace as one space."""
    cleaned = clean_paragraphs(value)
    return " ".join(cleaned.split()) if isinstance(cleaned, str) else cleaned


# The game allows 23 characters.
CharacterName = Annotated[str, Field(min_length=1, max_length=23), BeforeValidator(clean_line)]
