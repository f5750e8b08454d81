"""Creating, changing and deleting a user's alert rules."""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.users import lock_account
from stallwatch.alerts.models import AlertRule
from stallwatch.alerts.rule_terms import ITEM_RULE_TYPES, parse_rule_terms
from stallwatch.alerts.schemas import (
    MAX_ENABLED_RULES,
    RULE_TYPES_BY_FIELD,
    AlertConditions,
    AlertRuleCreate,
    AlertRuleResponse,
    AlertRuleUpdate,
)
from stallwatch.catalog.models import Item
from stallwatch.clock import get_current_time
from stallwatch.errors import ConflictError, InvalidFieldError, NotFoundError
from stallwatch.pagination import PageParameters, fetch_newest_first
from stallwatch.rate_limits.service import RateLimit, enforce_rate_limit
from stallwatch.schemas import Page

MAX_STORED_RULES = 100
RULE_WRITE_LIMIT = RateLimit("alert_rule_writes", max_hits=120, window=timedelta(minutes=1))


class RuleLimitError(ConflictError):
    code = "alert_rule_limit_reached"


class StoredRuleLimitError(ConflictError):
    code = "too_many_alert_rules"


async def list_rules(
    session: AsyncSession, *, user_id: UUID, page: PageParameters
) -> Page[AlertRuleResponse]:
    rules, next_cursor = await fetch_newest_first(
        session,
        select(AlertRule).where(AlertRule.user_id == user_id),
        page=page,
        time_column=AlertRule.created_at,
        id_column=AlertRule.id,
    )
    items = [AlertRuleResponse.model_validate(rule) for rule in rules]
    return Page(items=items, next_cursor=next_cursor)


async def get_rule(session: AsyncSession, *, user_id: UUID, rule_id: UUID) -> AlertRule:
    rule = await session.get(AlertRule, rule_id)
    if rule is None or rule.user_id != user_id:
        raise NotFoundError(f"The account has no alert rule {rule_id}")
    return rule


async def create_rule(
    session: AsyncSession, *, user_id: UUID, values: AlertRuleCreate
) -> AlertRule:
    rules = await _lock_rules(session, user_id)
    rule = await build_rule(session, user_id=user_id, conditions=values, enabled=values.enabled)
    await _save_rules(session, [*rules, rule])
    return rule


async def create_rules(
    session: AsyncSession, *, user_id: UUID, batch: Sequence[AlertConditions]
) -> list[AlertRule]:
    """Return one enabled rule for each entry of `batch`. An identical rule is reused."""
    rules = await _lock_rules(session, user_id)
    batch_rules = []
    for conditions in batch:
        rule = next((rule for rule in rules if _get_conditions(rule) == conditions), None)
        if rule is None:
            rule = await build_rule(session, user_id=user_id, conditions=conditions, enabled=True)
            rules.append(rule)
        _set_enabled(rule, True)
        batch_rules.append(rule)
    await _save_rules(session, rules)
    return batch_rules


async def update_rule(
    session: AsyncSession, *, user_id: UUID, rule_id: UUID, changes: AlertRuleUpdate
) -> AlertRule:
    rules = await _lock_rules(session, user_id)
    rule = await get_rule(session, user_id=user_id, rule_id=rule_id)
    conditions = _merge_conditions(rule, changes)
    if conditions != _get_conditions(rule):
        await _set_conditions(session, rule, conditions)
    if changes.enabled is not None:
        _set_enabled(rule, changes.enabled)
    await _save_rules(session, rules)
    return rule


async def delete_rule(session: AsyncSession, *, user_id: UUID, rule_id: UUID) -> None:
    await _lock_rules(session, user_id)
    rule = await get_rule(session, user_id=user_id, rule_id=rule_id)
    await session.execute(delete(AlertRule).where(AlertRule.id == rule.id))


async def build_rule(
    session: AsyncSession, *, user_id: UUID, conditions: AlertConditions, enabled: bool
) -> AlertRule:
    rule = AlertRule(user_id=user_id, enabled=enabled)
    await _set_conditions(session, rule, conditions)
    return rule


def _get_conditions(rule: AlertRule) -> AlertConditions:
    return AlertConditions.model_validate(rule)


async def _set_conditions(
    session: AsyncSession, rule: AlertRule, conditions: AlertConditions
) -> None:
    values = {field: getattr(conditions, field) for field in AlertConditions.model_fields}
    for column, value in (values | asdict(parse_rule_terms(conditions))).items():
        setattr(rule, column, value)
    rule.active_since = get_current_time()
    item = await _find_named_item(session, rule) if rule.type in ITEM_RULE_TYPES else None
    rule.icon, rule.category = (item.icon, item.category) if item else (None, None)


async def _find_named_item(session: AsyncSession, rule: AlertRule) -> Item | None:
    if rule.item_id:
        return await session.get(Item, rule.item_id)
    has_name = func.lower(Item.name) == rule.search_text.lower()
    return await session.scalar(select(Item).where(has_name).order_by(Item.id).limit(1))


def _set_enabled(rule: AlertRule, enabled: bool) -> None:
    if enabled and not rule.enabled:
        rule.active_since = get_current_time()
    rule.enabled = enabled


def _merge_conditions(rule: AlertRule, changes: AlertRuleUpdate) -> AlertConditions:
    values = _get_conditions(rule).model_dump(by_alias=False)
    # A stored condition is dropped when the new type or keyword makes it meaningless.
    for field, rule_types in RULE_TYPES_BY_FIELD.items():
        if (changes.type or rule.type) not in rule_types:
            values[field] = None
    if changes.keyword not in (None, rule.keyword):
        values["item_id"] = None
    values |= changes.model_dump(by_alias=False, exclude_unset=True, exclude={"enabled"})
    try:
        return AlertConditions.model_validate(values)
    except ValidationError as error:
        detail = error.errors()[0]
        raise InvalidFieldError(to_camel(str(detail["loc"][0])), detail["msg"]) from error


async def _lock_rules(session: AsyncSession, user_id: UUID) -> list[AlertRule]:
    """Return the user's rules. The lock on the user's row serializes concurrent changes."""
    await lock_account(session, user_id=user_id)
    await enforce_rate_limit(session, RULE_WRITE_LIMIT, subject=user_id)
    return list(await session.scalars(select(AlertRule).where(AlertRule.user_id == user_id)))


async def _save_rules(session: AsyncSession, rules: Sequence[AlertRule]) -> None:
    """Check the limits on `rules`, which are all of one user's rules, and write them."""
    if sum(rule.enabled for rule in rules) > MAX_ENABLED_RULES:
        raise RuleLimitError(f"An account can have {MAX_ENABLED_RULES} enabled alert rules")
    if len(rules) > MAX_STORED_RULES:
        raise StoredRuleLimitError(f"An account can have {MAX_STORED_RULES} alert rules in all")
    session.add_all(rules)
    await session.flush()
