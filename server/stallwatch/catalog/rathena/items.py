"""Converts item entries. rAthena has no descriptions, so they are composed from the stats."""

from collections.abc import Iterable
from dataclasses import replace
from decimal import Decimal

from stallwatch.catalog.classification import select_item_category, select_item_icon
from stallwatch.catalog.rathena.entries import ItemEntry
from stallwatch.catalog.rathena.script_effects import ScriptDescriber, remove_comments
from stallwatch.catalog.records import ItemRecord
from stallwatch.catalog.seed_items import read_costume_item_ids, read_seed_items

UNDESCRIBED_EFFECT = "Its effect is not described."
UNDESCRIBED_EQUIP_EFFECT = "Its effect on being put on or taken off is not described."

_TYPE_PHRASES = {
    "Healing": "A restorative item",
    "Usable": "A usable item",
    "Delayconsume": "A usable item",
    "Cash": "A cash shop item",
    "Weapon": "A weapon",
    "Armor": "A piece of equipment",
    "Shadowgear": "A piece of shadow gear",
    "Card": "A card for an empty slot in equipment",
    "Ammo": "Ammunition",
    "Petegg": "A pet egg",
    "Petarmor": "A pet accessory",
    "Etc": "A miscellaneous item",
}


def _describe_effect(entry: ItemEntry, describer: ScriptDescriber) -> str:
    effect = describer.describe_script(entry.script)
    if effect is None:
        return UNDESCRIBED_EFFECT
    has_equip_script = entry.equip_script or entry.un_equip_script
    return f"{effect} {UNDESCRIBED_EQUIP_EFFECT}" if has_equip_script else effect


def _compose_description(entry: ItemEntry, describer: ScriptDescriber) -> str:
    phrase = "An enchant" if entry.sub_type == "Enchant" else _TYPE_PHRASES[entry.type]
    stats = [
        f"{value} {unit}"
        for value, unit in [
            (entry.attack, "ATK"),
            (entry.defense, "DEF"),
            (entry.slots, "slot" if entry.slots == 1 else "slots"),
        ]
        if value
    ]
    sentences = [f"{phrase} with {' and '.join(stats)}." if stats else f"{phrase}."]
    if entry.equip_level_min > 1:
        sentences.append(f"Requires level {entry.equip_level_min}.")
    if entry.type != "Card" and remove_comments(entry.script).strip():
        sentences.append(_describe_effect(entry, describer))
    return " ".join(sentences)


def _convert_item(entry: ItemEntry, describer: ScriptDescriber) -> ItemRecord:
    # The reverse order puts Head_Top before Head_Mid and Head_Low, and so selects the glyph.
    equip_locations = sorted((location.title() for location in entry.locations), reverse=True)
    return ItemRecord(
        id=entry.id,
        name=entry.name,
        type=entry.type,
        subtype=entry.sub_type,
        category=select_item_category(
            name=entry.name,
            item_type=entry.type,
            is_drawn_costume=entry.id in read_costume_item_ids(),
        ),
        icon=select_item_icon(
            name=entry.name,
            item_type=entry.type,
            subtype=entry.sub_type,
            equip_locations=equip_locations,
        ),
        slots=entry.slots,
        weight=Decimal(entry.weight) / 10,
        equip_locations=equip_locations,
        description=_compose_description(entry, describer),
        card_effect=_describe_effect(entry, describer) if entry.type == "Card" else None,
        attack=entry.attack or None,
        defense=entry.defense or None,
        required_level=entry.equip_level_min or None,
        is_tradable=not entry.trade.no_trade,
    )


def convert_items(entries: Iterable[ItemEntry], describer: ScriptDescriber) -> list[ItemRecord]:
    """Convert `entries`, keeping the seed catalog's text for the items that it has."""
    seed_items = {item.id: item for item in read_seed_items()}
    items = []
    for entry in entries:
        item = _convert_item(entry, describer)
        if seed_item := seed_items.get(item.id):
            item = replace(
                item, description=seed_item.description, card_effect=seed_item.card_effect
            )
        items.append(item)
    return items
