"""A catalog in memory: what the seed files and the importer produce and the database stores.

A record's fields are columns of the model with the same name, where they are documented.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from stallwatch.catalog.models import CatalogSource, ItemCategory, Prerequisite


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


@dataclass(frozen=True, kw_only=True)
class MonsterRecord:
    id: int
    name: str
    alias: str | None
    icon: str
    level: int
    hp: int
    element: str
    element_level: int
    race: str
    size: str
    is_mvp: bool
    maps: list[str]


@dataclass(frozen=True, kw_only=True)
class DropRecord:
    monster_id: int
    position: int
    item_id: int
    rate: Decimal
    is_mvp_reward: bool


@dataclass(frozen=True, kw_only=True)
class JobRecord:
    id: str
    position: int
    name: str
    tier: int
    parent_id: str | None
    max_job_level: int


@dataclass(frozen=True, kw_only=True)
class SkillRecord:
    id: int
    name: str
    description: str
    icon: str


@dataclass(frozen=True, kw_only=True)
class JobSkillRecord:
    job_id: str
    skill_id: int
    position: int
    tier: int
    max_level: int
    is_quest: bool
    prerequisites: list[Prerequisite]


@dataclass(frozen=True, kw_only=True)
class Catalog:
    source: CatalogSource
    items: Sequence[ItemRecord]
    monsters: Sequence[MonsterRecord]
    drops: Sequence[DropRecord]
    jobs: Sequence[JobRecord]
    skills: Sequence[SkillRecord]
    job_skills: Sequence[JobSkillRecord]
