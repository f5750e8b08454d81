"""The closed sets of game terms, spelled as rAthena's classic data spells them."""

from typing import Literal

Element = Literal[
    "Neutral", "Water", "Earth", "Fire", "Wind", "Poison", "Holy", "Dark", "Ghost", "Undead"
]
Race = Literal[
    "Formless",
    "Undead",
    "Brute",
    "Plant",
    "Insect",
    "Fish",
    "Demon",
    "Demihuman",
    "Angel",
    "Dragon",
]
Size = Literal["Small", "Medium", "Large"]
ItemType = Literal[
    "Healing",
    "Usable",
    "Delayconsume",
    "Cash",
    "Weapon",
    "Armor",
    "Shadowgear",
    "Card",
    "Ammo",
    "Petegg",
    "Petarmor",
    "Etc",
]
