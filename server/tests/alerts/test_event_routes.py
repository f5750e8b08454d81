import pytest

from stallwatch.accounts.models import Block
from tests.factories.accounts import create_user
from tests.factories.alerts import create_event


async def get_unread_count(member):
    return (await member.get("/alert-events/unread-count")).json()["count"]


async def test_pages_events_newest_first(session, user, member):
    for title in ("first", "second", "third"):
        await create_event(session, user, title=title)

    page = (await member.get("/alert-events", params={"limit": 2})).json()
    last_page = (await member.get("/alert-events", params={"cursor": page["nextCursor"]})).json()

    titles = [event["title"] for event in page["items"] + last_page["items"]]
    assert (titles, last_page["nextCursor"]) == (["third", "second", "first"], None)


async def test_marks_one_event_read(session, user, member):
    event = await create_event(session, user)
    await create_event(session, user)

    response = await member.patch(f"/alert-events/{event.id}", json={"read": True})

    assert (response.json()["read"], await get_unread_count(member)) == (True, 1)


async def test_marks_only_own_events_read(session, user, member, sign_in):
    other_user = await create_user(session)
    for owner in (user, user, other_user):
        await create_event(session, owner)

    await member.post("/alert-events/mark-all-read")

    assert await get_unread_count(member) == 0
    assert await get_unread_count(await sign_in(other_user)) == 1


@pytest.mark.parametrize("method", ["GET", "PATCH"])
async def test_hides_event_of_other_user(session, member, method):
    event = await create_event(session, await create_user(session))

    response = await member.request(method, f"/alert-events/{event.id}", json={"read": True})

    assert response.status_code == 404
    assert (await member.get("/alert-events")).json()["items"] == []


async def test_hides_earlier_events_of_blocked_user(session, user, member):
    actor = await create_user(session)
    await create_event(session, user, actor_id=actor.id)
    session.add(Block(blocker_id=user.id, blocked_id=actor.id))
    await session.commit()

    assert (await member.get("/alert-events")).json()["items"] == []
    assert await get_unread_count(member) == 0
