"""Derives the category and the glyph of items and monsters from their names and types."""

import re
from collections.abc import Sequence
from functools import cache
from pathlib import Path

import yaml
from pydantic import BaseModel

from stallwatch.catalog.models import ItemCategory

ENCHANT_SUBTYPE = "Enchant"
ENCHANT_ICON = "rune-stone"
FALLBACK_SKILL_ICON = "magic-swirl"
FALLBACK_ITEM_TYPE = "Etc"
FALLBACK_RACE = "Formless"

_COSTUME_NAME_PATTERN = re.compile("costume|의상", re.IGNORECASE)
_CATEGORY_BY_TYPE = {
    "Weapon": ItemCategory.WEAPON,
    "Armor": ItemCategory.ARMOR,
    "Card": ItemCategory.CARD,
    "Healing": ItemCategory.USABLE,
    "Usable": ItemCategory.USABLE,
    "Delayconsume": ItemCategory.USABLE,
    "Cash": ItemCategory.USABLE,
}

KeywordRules = dict[str, list[str]]


class IconRules(BaseModel):
    weapon_subtypes: dict[str, str]
    equip_locations: dict[str, str]
    item_types: dict[str, str]
    monster_races: dict[str, str]
    weapon_names: KeywordRules
    armor_names: KeywordRules
    other_names: KeywordRules
    monster_names: KeywordRules


@cache
def read_icon_rules() -> IconRules:
    path = Path(__file__).with_name("icon_rules.yml")
    return IconRules.model_validate(yaml.safe_load(path.read_bytes()))


def _match_keywords(rules: KeywordRules, name: str) -> str | None:
    padded_words = f" {' '.join(re.findall('[a-z]+', name.lower()))} "
    for icon, keywords in rules.items():
        if any(f" {keyword} " in padded_words for keyword in keywords):
            return icon
    return None


def has_costume_name(name: str) -> bool:
    return _COSTUME_NAME_PATTERN.search(name) is not None


def select_item_category(*, name: str, item_type: str, is_drawn_costume: bool) -> ItemCategory:
    if is_drawn_costume or has_costume_name(name):
        return ItemCategory.COSTUME
    return _CATEGORY_BY_TYPE.get(item_type, ItemCategory.OTHER)


def select_item_icon(
    *, name: str, item_type: str, subtype: str | None, equip_locations: Sequence[str]
) -> str:
    rules = read_icon_rules()
    if item_type == "Card":
        icon = ENCHANT_ICON if subtype == ENCHANT_SUBTYPE else None
    elif item_type in ("Weapon", "Ammo"):
        icon = _match_keywords(rules.weapon_names, name) or rules.weapon_subtypes.get(subtype or "")
    elif item_type == "Armor":
        location = equip_locations[0].removeprefix("Costume_") if equip_locations else ""
        icon = _match_keywords(rules.armor_names, name) or rules.equip_locations.get(location)
    elif item_type in ("Petegg", "Petarmor"):
        icon = None
    else:
        icon = _match_keywords(rules.other_names, name)
    return icon or rules.item_types.get(item_type, rules.item_types[FALLBACK_ITEM_TYPE])


def select_monster_icon(*, name: str, race: str) -> str:
    rules = read_icon_rules()
    race_icon = rules.monster_races.get(race, rules.monster_races[FALLBACK_RACE])
    return _match_keywords(rules.monster_names, name) or race_icon


def list_rule_icons() -> set[str]:
    """Return every glyph that an imported item, monster or skill can be given."""
    rules = read_icon_rules()
    return {
        ENCHANT_ICON,
        FALLBACK_SKILL_ICON,
        *rules.weapon_subtypes.values(),
        *rules.equip_locations.values(),
        *rules.item_types.values(),
        *rules.monster_races.values(),
        *rules.weapon_names,
        *rules.armor_names,
        *rules.other_names,
        *rules.monster_names,
    }
