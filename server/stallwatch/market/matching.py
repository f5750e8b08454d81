"""The matcher that search and alerts share: query parsing, and the names of a listing."""

import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from typing import NamedTuple

from stallwatch.market.field_types import MAX_REFINE
from stallwatch.market.models import ListingValues, NameRole
from stallwatch.normalization import normalize_text

_STAT_NAMES = "str|agi|vit|int|dex|luk|m?atk|m?def|m?hp|m?sp|hit|flee|cri|aspd"
# "STR +3" is the name of an enchant, not a refine filter.
_PLUS_NUMBER = re.compile(
    rf"(?P<stat>\b(?:{_STAT_NAMES})\s*)?\+(?P<number>[0-9]{{1,2}})(?![0-9])", re.IGNORECASE
)
_SLOT_COUNT = re.compile(r"\[\s*([0-4])\s*\]")


@dataclass(frozen=True, slots=True)
class ParsedQuery:
    # The query without its filters, in the user's spelling.
    text: str
    # `text`, normalized. It matches a name that contains it, so an empty one matches all names.
    keyword: str
    # Exact in a search, a minimum in an alert rule.
    refine: int | None
    slots: int | None


class ListingName(NamedTuple):
    role: NameRole
    item_id: int | None
    display_name: str


def parse_query(query: str) -> ParsedQuery:
    """Split a query such as "+7 Katana [4]" into its keyword and filters."""
    text = unicodedata.normalize("NFKC", query)
    refine = slots = None
    for match in _PLUS_NUMBER.finditer(text):
        if not match["stat"] and int(match["number"]) <= MAX_REFINE:
            refine = int(match["number"])
            text = _remove_match(match)
            break
    if slot_match := _SLOT_COUNT.search(text):
        slots = int(slot_match[1])
        text = _remove_match(slot_match)
    return ParsedQuery(" ".join(text.split()), normalize_text(text), refine, slots)


def _remove_match(match: re.Match[str]) -> str:
    return f"{match.string[: match.start()]} {match.string[match.end() :]}"


def iterate_listing_names(listing: ListingValues) -> Iterator[ListingName]:
    """Yield every name that a keyword is tested against, the listing's own item name first."""
    yield ListingName(NameRole.ITEM, listing["item_id"], listing["item_name"])
    if listing["catalog_name"]:
        yield ListingName(NameRole.ITEM, listing["item_id"], listing["catalog_name"])
    for card in listing["cards"]:
        yield ListingName(NameRole.CARD, card["item_id"], card["name"])
        if card["catalog_name"]:
            yield ListingName(NameRole.CARD, card["item_id"], card["catalog_name"])
    for enchant in listing["enchants"]:
        yield ListingName(NameRole.ENCHANT, None, enchant)


def get_normalized_names(listing: ListingValues) -> frozenset[str]:
    return frozenset(normalize_text(name.display_name) for name in iterate_listing_names(listing))
