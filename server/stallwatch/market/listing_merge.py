"""Combines a sighting with the catalog and with what is already stored of its listing."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime

from stallwatch.catalog.models import ItemCategory
from stallwatch.market.ingest_schemas import CardInput, ListingInput
from stallwatch.market.item_profiles import ItemProfile, format_unknown_name, infer_profile
from stallwatch.market.models import ListingValues, StoredCard
from stallwatch.normalization import normalize_text

_EQUIPMENT_CATEGORIES = (ItemCategory.WEAPON, ItemCategory.ARMOR, ItemCategory.COSTUME)
_DETAIL_COLUMNS = ("has_details", "cards", "enchants", "options", "maker_name")
_OPTIONAL_COLUMNS = ("grade", "seller_name", "map", "x", "y")
_SLOT_SUFFIX = re.compile(r"(?P<name>.+?)\s*\[(?P<slots>[0-4])\]")


@dataclass(frozen=True)
class CatalogExcerpt:
    profiles: Mapping[int, ItemProfile]
    card_ids_by_normalized_name: Mapping[str, int]


def merge_sighting(
    sighting: ListingInput, stored: ListingValues | None, catalog: CatalogExcerpt, now: datetime
) -> ListingValues:
    """Return the listing's new values. What `sighting` does not know keeps its `stored` value."""
    # A source that reuses an id for another item starts a new listing.
    previous = stored if stored and stored["item_id"] == sighting.item_id else {}
    values = sighting.model_dump(by_alias=False)
    values["cards"] = [_complete_card(card, catalog) for card in sighting.cards]
    for column in _OPTIONAL_COLUMNS:
        if values[column] is None:
            values[column] = previous.get(column)
    if not sighting.has_details and previous.get("has_details"):
        values |= {column: previous[column] for column in _DETAIL_COLUMNS}
    values |= _describe_item(sighting, previous, catalog)
    return values | {
        "stall_title": sighting.stall_title or previous.get("stall_title", ""),
        "slots": max(values["slots"], len(values["cards"])),
        "has_cards": _classify_variant(values),
        "first_seen_at": previous.get("first_seen_at", now),
        "sold_out": False,
        "final_seen_at": None,
    }


def _describe_item(
    sighting: ListingInput, previous: ListingValues, catalog: CatalogExcerpt
) -> ListingValues:
    catalog_profile = catalog.profiles.get(sighting.item_id)
    catalog_name = catalog_profile.name if catalog_profile else None
    known_name = sighting.item_name or catalog_name or previous.get("item_name")
    name = known_name or format_unknown_name(sighting.item_id)
    slots = sighting.slots
    if match := _SLOT_SUFFIX.fullmatch(name):
        name, slots = match["name"], int(match["slots"])
    profile = infer_profile(name, catalog_profile)
    return {
        "item_name": name,
        "catalog_name": catalog_name,
        "category": profile.category,
        "icon": profile.icon,
        "slots": previous.get("slots", profile.slots) if slots is None else slots,
    }


def _complete_card(card: CardInput, catalog: CatalogExcerpt) -> StoredCard:
    item_id = card.item_id or catalog.card_ids_by_normalized_name.get(
        normalize_text(card.name or "")
    )
    profile = catalog.profiles.get(item_id) if card.item_id and item_id else None
    catalog_name = profile.name if profile else None
    name = card.name or catalog_name or format_unknown_name(item_id)
    return {"item_id": item_id, "name": name, "catalog_name": catalog_name}


def _classify_variant(values: ListingValues) -> bool | None:
    """Return the variant's `has_cards`, or None for a listing that compares with no others."""
    is_equipment = (
        values["category"] in _EQUIPMENT_CATEGORIES or values["slots"] > 0 or values["refine"] > 0
    )
    if is_equipment and not values["has_details"]:
        return None
    if values["cards"]:
        return True
    if values["enchants"] or values["options"] or values["grade"] or values["maker_name"]:
        return None
    return False
