from typing import Annotated

from pydantic import BeforeValidator, Field

from stallwatch.catalog.models import ItemCategory
from stallwatch.catalog.vocabulary import Element, ItemType, Race, Size
from stallwatch.pagination import PageParameters
from stallwatch.schemas import ApiModel
from stallwatch.user_text import clean_line


class CatalogSearchParameters(PageParameters):
    q: Annotated[str, Field(max_length=100), BeforeValidator(clean_line)] = ""


class ItemSearchParameters(CatalogSearchParameters):
    type: ItemType | None = None
    category: ItemCategory | None = None


class MonsterSearchParameters(CatalogSearchParameters):
    element: Element | None = None
    race: Race | None = None
    size: Size | None = None


class CatalogItem(ApiModel):
    id: int
    name: str
    type: ItemType
    subtype: str | None
    category: ItemCategory
    icon: str
    slots: int
    weight: float
    equip_locations: list[str]
    description: str
    card_effect: str | None
    attack: int | None
    defense: int | None
    required_level: int | None
    is_tradable: bool
    sprite_url: str | None = None


class CatalogMonster(ApiModel):
    id: int
    name: str
    alias: str | None
    icon: str
    level: int
    hp: int
    element: Element
    element_level: int
    race: Race
    size: Size
    is_mvp: bool
    maps: list[str]


class CatalogDrop(ApiModel):
    monster_id: int
    item_id: int
    rate: float = Field(description="The chance in percent.")
    is_mvp_reward: bool


class CatalogItemDetail(CatalogItem):
    dropped_by: list[CatalogDrop]


class CatalogMonsterDetail(CatalogMonster):
    drops: list[CatalogDrop]
