from functools import partial
from uuid import uuid4

import pytest

from stallwatch.accounts.models import Block, Locale
from stallwatch.alerts.notifications import notify_comment, notify_join_answer, notify_join_request
from stallwatch.game_server import GameServer
from tests.factories.accounts import create_user
from tests.factories.alerts import fetch_events

RECRUIT = {"recruit_id": uuid4(), "recruit_title": "Sphinx runs", "server": GameServer.RO}
NOTIFY_BY_SETTING = {
    "notify_on_comment": partial(
        notify_comment, post_id=uuid4(), post_title="{0} tips", comment_body="Thanks"
    ),
    "notify_on_join_request": partial(notify_join_request, **RECRUIT, character_name="Mirelle"),
    "notify_on_join_answer": partial(notify_join_answer, **RECRUIT, is_accepted=True),
}


@pytest.fixture
async def actor(session):
    return await create_user(session)


async def notify_of_everything(session, recipient, actor):
    for notify in NOTIFY_BY_SETTING.values():
        await notify(session, recipient_id=recipient.id, actor_id=actor.id)
    return [event.title for event in await fetch_events(session)]


async def test_notifies_in_english(session, user, actor):
    assert await notify_of_everything(session, user, actor) == [
        "New comment on “{0} tips”",
        "Mirelle asked to join",
        "Your join request was accepted",
    ]


async def test_notifies_in_korean(session, actor):
    user = await create_user(session, locale=Locale.KO)

    assert "Mirelle님이 참가를 신청했어요" in await notify_of_everything(session, user, actor)


@pytest.mark.parametrize("setting", NOTIFY_BY_SETTING)
async def test_switch_turns_off_its_own_kind(session, actor, setting):
    user = await create_user(session, **{setting: False})

    await notify_of_everything(session, user, actor)

    notified = {f"notify_on_{event.kind}" for event in await fetch_events(session)}
    assert notified == NOTIFY_BY_SETTING.keys() - {setting}


async def test_skips_own_action(session, user):
    assert await notify_of_everything(session, user, user) == []


async def test_skips_blocked_actor(session, user, actor):
    session.add(Block(blocker_id=user.id, blocked_id=actor.id))

    assert await notify_of_everything(session, user, actor) == []
