from itertools import count

from sqlalchemy import select

from stallwatch.accounts.models import AuthToken, Device, Platform
from stallwatch.accounts.tokens import TOKEN_LIFETIME
from stallwatch.alerts.models import AlertEvent, AlertEventKind, AlertReferenceType
from stallwatch.alerts.rule_service import build_rule
from stallwatch.alerts.schemas import AlertConditions
from stallwatch.clock import get_current_time
from stallwatch.game_server import GameServer

_sequence = count(1)


async def create_rule(session, user, *, enabled=True, **overrides):
    defaults = {"type": "listing", "keyword": "Poring Card", "server": GameServer.ROZ}
    conditions = AlertConditions(**defaults | overrides)
    rule = await build_rule(session, user_id=user.id, conditions=conditions, enabled=enabled)
    session.add(rule)
    await session.commit()
    return rule


async def create_event(session, user, **overrides):
    defaults = {
        "kind": AlertEventKind.LISTING,
        "server": GameServer.ROZ,
        "ref_type": AlertReferenceType.LISTING,
        "ref_id": f"reference-{next(_sequence)}",
        "title": "Poring Card",
        "body": "400,000 z · prontera",
    }
    event = AlertEvent(user_id=user.id, **defaults | overrides)
    session.add(event)
    await session.commit()
    return event


async def create_push_device(session, user, *, platform=Platform.ANDROID):
    auth_token = AuthToken(user_id=user.id, expires_at=get_current_time() + TOKEN_LIFETIME)
    session.add(auth_token)
    await session.flush()
    device = Device(
        user_id=user.id,
        auth_token_id=auth_token.id,
        push_token=f"push-token-{next(_sequence)}",
        platform=platform,
    )
    session.add(device)
    await session.commit()
    return device


async def fetch_events(session):
    """Return all stored events, oldest first."""
    statement = select(AlertEvent).order_by(AlertEvent.created_at, AlertEvent.ref_id)
    return (await session.scalars(statement.execution_options(populate_existing=True))).all()
