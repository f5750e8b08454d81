"""Reads the seed catalog's items. It needs no database."""

from collections.abc import Iterator
from decimal import Decimal
from functools import cache

from stallwatch.catalog.classification import (
    ENCHANT_SUBTYPE,
    select_item_category,
    select_item_icon,
)
from stallwatch.catalog.records import ItemRecord
from stallwatch.catalog.seed_tables import read_seed_table

# For each table, the columns that all of its rows share.
_SHARED_COLUMNS: dict[str, dict[str, str]] = {
    "weapons": {"type": "Weapon"},
    "armor": {"type": "Armor"},
    "ammunition": {"type": "Ammo", "subtype": "Arrow", "equip_locations": "Ammo"},
    "cards": {
        "type": "Card",
        "weight": "1",
        "description": "Fits an empty slot in equipment, and stays there for good.",
    },
    "enchants": {
        "type": "Card",
        "subtype": ENCHANT_SUBTYPE,
        "weight": "1",
        "description": "A bonus that an enchanter adds to equipment.",
    },
    "consumables": {},
    "materials": {"type": "Etc"},
    "pet_accessories": {"type": "Petarmor", "weight": "0"},
}
_TWO_HANDED_SUBTYPES = {"2hSword", "2hSpear", "2hAxe", "2hStaff", "Bow", "Katar"}


@cache
def read_costume_item_ids() -> frozenset[int]:
    """Return the ids of the wearables that the outfit simulator draws."""
    rows = read_seed_table("costumes")
    return frozenset(int(item_id) for row in rows for item_id in row["ids"].split())


def _get_equip_locations(row: dict[str, str]) -> list[str]:
    if row["type"] == "Weapon":
        return ["Both_Hand" if row["subtype"] in _TWO_HANDED_SUBTYPES else "Right_Hand"]
    return row.get("equip_locations", "").split()


def _parse_row(row: dict[str, str]) -> Iterator[ItemRecord]:
    """Yield one item per entry of `ids`, where `1202[4]` is item 1202 with four slots."""
    name, item_type, subtype = row["name"], row["type"], row.get("subtype")
    equip_locations = _get_equip_locations(row)
    icon = select_item_icon(
        name=name, item_type=item_type, subtype=subtype, equip_locations=equip_locations
    )
    for variant in row["ids"].split():
        item_id, _, slots = variant.removesuffix("]").partition("[")
        is_drawn_costume = int(item_id) in read_costume_item_ids()
        yield ItemRecord(
            id=int(item_id),
            name=name,
            type=item_type,
            subtype=subtype,
            category=select_item_category(
                name=name, item_type=item_type, is_drawn_costume=is_drawn_costume
            ),
            icon=icon,
            slots=int(slots or 0),
            weight=Decimal(row["weight"]),
            equip_locations=equip_locations,
            description=row["description"],
            card_effect=row.get("card_effect"),
            attack=int(row.get("attack", 0)) or None,
            defense=int(row.get("defense", 0)) or None,
            required_level=int(row.get("required_level", 0)) or None,
        )


@cache
def read_seed_items() -> tuple[ItemRecord, ...]:
    """Return the seed catalog's items in id order."""
    items = (
        item
        for table_name, shared_columns in _SHARED_COLUMNS.items()
        for row in read_seed_table(table_name)
        for item in _parse_row(shared_columns | row)
    )
    return tuple(sorted(items, key=lambda item: item.id))
