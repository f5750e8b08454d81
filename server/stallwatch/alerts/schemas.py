from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field, ValidationInfo, field_validator

from stallwatch.alerts.models import AlertEventKind, AlertReferenceType, AlertType
from stallwatch.catalog.models import ItemCategory
from stallwatch.game_server import GameServer
from stallwatch.market.field_types import Percent, Price, Refine
from stallwatch.schemas import ApiModel, CatalogId
from stallwatch.user_text import clean_line

MAX_ENABLED_RULES = 20

Keyword = Annotated[str, Field(min_length=2, max_length=40), BeforeValidator(clean_line)]

RULE_TYPES_BY_FIELD = {
    "item_id": (AlertType.LISTING, AlertType.OUTFIT),
    "max_price": (AlertType.LISTING,),
    "min_refine": (AlertType.LISTING,),
    "min_discount_percent": (AlertType.LISTING,),
}


class AlertConditions(ApiModel):
    type: AlertType
    keyword: Keyword
    server: GameServer
    item_id: CatalogId | None = None
    max_price: Price | None = None
    min_refine: Refine | None = None
    min_discount_percent: Percent | None = None

    @field_validator(*RULE_TYPES_BY_FIELD)
    @classmethod
    def check_rule_type(cls, value: int | None, info: ValidationInfo) -> int | None:
        rule_types = RULE_TYPES_BY_FIELD[str(info.field_name)]
        if value is not None and info.data.get("type") not in rule_types:
            raise ValueError(f"is allowed only when type is {' or '.join(rule_types)}")
        return value


class AlertRuleCreate(AlertConditions):
    enabled: bool = True


class AlertRuleBatchCreate(ApiModel):
    rules: list[AlertConditions] = Field(min_length=1, max_length=MAX_ENABLED_RULES)


class AlertRuleUpdate(ApiModel):
    """An omitted field keeps its value. Null clears an optional condition."""

    type: AlertType | None = None
    keyword: Keyword | None = None
    server: GameServer | None = None
    item_id: CatalogId | None = None
    max_price: Price | None = None
    min_refine: Refine | None = None
    min_discount_percent: Percent | None = None
    enabled: bool | None = None


class AlertRuleResponse(ApiModel):
    id: UUID
    user_id: UUID
    type: AlertType
    keyword: str
    server: GameServer
    item_id: int | None
    max_price: int | None
    min_refine: int | None
    min_discount_percent: int | None
    icon: str | None
    category: ItemCategory | None
    enabled: bool
    last_fired_at: datetime | None
    created_at: datetime


class AlertEventResponse(ApiModel):
    id: UUID
    rule_id: UUID | None
    user_id: UUID
    kind: AlertEventKind
    server: GameServer | None
    ref_type: AlertReferenceType
    ref_id: str
    icon: str | None
    category: ItemCategory | None
    title: str
    body: str
    created_at: datetime
    read: bool


class AlertEventUpdate(ApiModel):
    read: bool


class UnreadEventCount(ApiModel):
    count: int
