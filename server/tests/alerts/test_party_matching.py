from uuid import uuid4

import pytest

from stallwatch.accounts.models import Block, Locale
from stallwatch.alerts.party_matching import match_recruit
from stallwatch.game_server import GameServer
from tests.factories.accounts import create_user
from tests.factories.alerts import create_rule, fetch_events


async def publish_recruit(session, author):
    await match_recruit(
        session,
        recruit_id=uuid4(),
        author_id=author.id,
        server=GameServer.ROZ,
        title="Glast Heim tonight, need a priest",
        purpose_labels={Locale.EN: "Leveling", Locale.KO: "레벨업"},
    )
    await session.commit()


@pytest.mark.parametrize(
    ("keyword", "event_count"), [("glastheim", 1), ("leveling", 1), ("레벨업", 1), ("Sphinx", 0)]
)
async def test_matches_title_and_purpose(session, user, keyword, event_count):
    await create_rule(session, user, type="party", keyword=keyword)

    await publish_recruit(session, await create_user(session))

    assert len(await fetch_events(session)) == event_count


async def test_writes_event_in_language_of_user(session):
    user = await create_user(session, locale=Locale.KO)
    await create_rule(session, user, type="party", keyword="priest")

    await publish_recruit(session, await create_user(session))

    [event] = await fetch_events(session)
    assert (event.ref_type, event.body) == ("recruit", "새 모집 · 레벨업")


async def test_skips_own_recruit(session, user):
    await create_rule(session, user, type="party", keyword="priest")

    await publish_recruit(session, user)

    assert await fetch_events(session) == []


async def test_skips_blocked_author(session, user):
    author = await create_user(session)
    session.add(Block(blocker_id=user.id, blocked_id=author.id))
    await create_rule(session, user, type="party", keyword="priest")

    await publish_recruit(session, author)

    assert await fetch_events(session) == []
