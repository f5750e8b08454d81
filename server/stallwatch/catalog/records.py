"""A catalog in memory: what the seed files and the importer produce and the database stores."""

from dataclasses import dataclass
from decimal import Decimal

from stallwatch.catalog.models import ItemCategory


@dataclass(frozen=True, kw_only=True)
class ItemRecord:
    id: int
    name: str
    type: str
    subtype: str | None
    category: ItemCategory
    icon: str
    slots: int
    weight: Decimal
    equip_locations: list[str]
    description: str
    card_effect: str | None
    attack: int | None
    defense: int | None
    required_level: int | None
    is_tradable: bool = True
