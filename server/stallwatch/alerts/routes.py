from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from stallwatch.accounts.dependencies import Member
from stallwatch.alerts import event_service, rule_service
from stallwatch.alerts.schemas import (
    AlertEventResponse,
    AlertEventUpdate,
    AlertRuleBatchCreate,
    AlertRuleCreate,
    AlertRuleResponse,
    AlertRuleUpdate,
    UnreadEventCount,
)
from stallwatch.dependencies import DatabaseSession
from stallwatch.pagination import PageParameters
from stallwatch.schemas import Page

router = APIRouter(tags=["alerts"])


@router.get("/alert-rules")
async def list_alert_rules(
    page: Annotated[PageParameters, Query()], user: Member, session: DatabaseSession
) -> Page[AlertRuleResponse]:
    return await rule_service.list_rules(session, user_id=user.id, page=page)


@router.post("/alert-rules", status_code=201)
async def create_alert_rule(
    body: AlertRuleCreate, user: Member, session: DatabaseSession
) -> AlertRuleResponse:
    rule = await rule_service.create_rule(session, user_id=user.id, values=body)
    return AlertRuleResponse.model_validate(rule)


@router.post("/alert-rules/batch", status_code=201)
async def create_alert_rules(
    body: AlertRuleBatchCreate, user: Member, session: DatabaseSession
) -> Page[AlertRuleResponse]:
    """Create all the rules or none. A rule that already exists is enabled, not duplicated."""
    rules = await rule_service.create_rules(session, user_id=user.id, batch=body.rules)
    return Page(items=[AlertRuleResponse.model_validate(rule) for rule in rules], next_cursor=None)


@router.get("/alert-rules/{rule_id}")
async def get_alert_rule(
    rule_id: UUID, user: Member, session: DatabaseSession
) -> AlertRuleResponse:
    rule = await rule_service.get_rule(session, user_id=user.id, rule_id=rule_id)
    return AlertRuleResponse.model_validate(rule)


@router.patch("/alert-rules/{rule_id}")
async def update_alert_rule(
    rule_id: UUID, body: AlertRuleUpdate, user: Member, session: DatabaseSession
) -> AlertRuleResponse:
    rule = await rule_service.update_rule(session, user_id=user.id, rule_id=rule_id, changes=body)
    return AlertRuleResponse.model_validate(rule)


@router.delete("/alert-rules/{rule_id}", status_code=204)
async def delete_alert_rule(rule_id: UUID, user: Member, session: DatabaseSession) -> None:
    await rule_service.delete_rule(session, user_id=user.id, rule_id=rule_id)


@router.get("/alert-events")
async def list_alert_events(
    page: Annotated[PageParameters, Query()], user: Member, session: DatabaseSession
) -> Page[AlertEventResponse]:
    return await event_service.list_events(session, user_id=user.id, page=page)


@router.get("/alert-events/unread-count")
async def count_unread_alert_events(user: Member, session: DatabaseSession) -> UnreadEventCount:
    return UnreadEventCount(count=await event_service.count_unread_events(session, user_id=user.id))


@router.post("/alert-events/mark-all-read", status_code=204)
async def mark_all_alert_events_read(user: Member, session: DatabaseSession) -> None:
    await event_service.mark_all_events_read(session, user_id=user.id)


@router.get("/alert-events/{event_id}")
async def get_alert_event(
    event_id: UUID, user: Member, session: DatabaseSession
) -> AlertEventResponse:
    event = await event_service.get_event(session, user_id=user.id, event_id=event_id)
    return AlertEventResponse.model_validate(event)


@router.patch("/alert-events/{event_id}")
async def update_alert_event(
    event_id: UUID, body: AlertEventUpdate, user: Member, session: DatabaseSession
) -> AlertEventResponse:
    event = await event_service.set_event_read(
        session, user_id=user.id, event_id=event_id, read=body.read
    )
    return AlertEventResponse.model_validate(event)
