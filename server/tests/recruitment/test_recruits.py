import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import event, select

from stallwatch.clock import get_current_time
from stallwatch.recruitment.jobs import clean_up_recruits
from stallwatch.recruitment.models import Recruit
from tests.factories.accounts import create_user
from tests.factories.alerts import create_rule, fetch_events
from tests.factories.recruitment import create_join_request, create_recruit

RECRUIT_FIELDS = {
    "server": "RoZ",
    "kind": "party",
    "purpose": "leveling",
    "title": "Glast Heim tonight",
    "minLevel": 75,
    "maxLevel": 90,
    "slots": 2,
    "contactName": "Mirelle",
}


async def post_recruit(client, **overrides):
    return await client.post("/recruits", json=RECRUIT_FIELDS | overrides)


async def list_titles(client, **parameters):
    response = await client.get("/recruits", params=parameters)
    return [recruit["title"] for recruit in response.json()["items"]]


async def test_new_recruit_is_open_and_empty(owner_client):
    recruit = (await post_recruit(owner_client)).json()

    assert recruit.items() >= (RECRUIT_FIELDS | {"state": "open", "filled": 0}).items()


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", " a "),
        ("title", "a\x00b"),
        ("slots", 0),
        ("slots", 12),
        ("minLevel", 0),
        ("maxLevel", 74),
        ("maxLevel", 10**30),
        ("purpose", "trading"),
        ("contactName", "가" * 24),
        ("startsAt", "2001-01-01T00:00:00Z"),
        ("startsAt", "2999-01-01T00:00:00Z"),
        ("startsAt", "0001-01-01T00:00:00+09:00"),
    ],
)
async def test_rejects_invalid_field(owner_client, field, value):
    response = await post_recruit(owner_client, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_stores_start_time(owner_client):
    start_time = (get_current_time() + timedelta(hours=3)).strftime("%Y-%m-%dT%H:00:00Z")

    response = await post_recruit(owner_client, startsAt=start_time)

    assert response.json()["startsAt"] == start_time


async def test_repeated_idempotency_key_creates_one_recruit(owner_client):
    key = str(uuid4())

    responses = await asyncio.gather(
        *(post_recruit(owner_client, idempotencyKey=key) for _ in range(3))
    )

    assert len({response.json()["id"] for response in responses}) == 1


async def test_rejects_11th_recruit_in_an_hour(owner_client):
    for _ in range(10):
        await post_recruit(owner_client)

    assert (await post_recruit(owner_client)).status_code == 429


@pytest.mark.parametrize("keyword", ["glast heim", "Leveling", "레벨업"])
async def test_fires_party_alert_on_title_or_purpose(session, owner_client, applicant, keyword):
    await create_rule(session, applicant, type="party", keyword=keyword)

    recruit_id = (await post_recruit(owner_client)).json()["id"]

    events = await fetch_events(session)
    assert [(event.user_id, event.ref_id) for event in events] == [(applicant.id, recruit_id)]


@pytest.mark.parametrize(
    ("parameter", "value"), [("server", "RO"), ("kind", "guild"), ("purpose", "siege")]
)
async def test_filters_list(session, owner, applicant_client, parameter, value):
    await create_recruit(session, owner, title="Other")
    await create_recruit(session, owner, title="Match", **{parameter: value})

    assert await list_titles(applicant_client, **{parameter: value}) == ["Match"]


async def test_pages_newest_first(session, owner, applicant_client):
    for title in ("First", "Second", "Third"):
        await create_recruit(session, owner, title=title)

    cursor = (await applicant_client.get("/recruits?limit=2")).json()["nextCursor"]

    assert await list_titles(applicant_client, limit=2) == ["Third", "Second"]
    assert await list_titles(applicant_client, cursor=cursor) == ["First"]


async def test_list_query_count_is_independent_of_row_count(session, engine, owner, owner_client):
    async def count_list_queries():
        statements = []

        def record_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        event.listen(engine.sync_engine, "before_cursor_execute", record_statement)
        await owner_client.get("/recruits")
        event.remove(engine.sync_engine, "before_cursor_execute", record_statement)
        return len(statements)

    await create_recruit(session, owner)
    single_row_query_count = await count_list_queries()
    for _ in range(5):
        recruit = await create_recruit(session, await create_user(session))
        await create_join_request(session, recruit, owner)

    assert await count_list_queries() == single_row_query_count


async def test_owner_closes_recruit(session, owner, owner_client):
    recruit = await create_recruit(session, owner)

    response = await owner_client.patch(f"/recruits/{recruit.id}", json={"state": "closed"})

    assert response.json()["state"] == "closed"
    assert await list_titles(owner_client) == []


async def test_other_user_cannot_close_recruit(session, owner, applicant_client):
    recruit = await create_recruit(session, owner)

    response = await applicant_client.patch(f"/recruits/{recruit.id}", json={"state": "closed"})

    assert response.status_code == 403


@pytest.mark.parametrize("filled", [0, 2], ids=["open", "full"])
async def test_closes_after_24_hours(session, owner, owner_client, time_machine, filled):
    recruit = await create_recruit(session, owner, slots=2, filled=filled)

    time_machine.move_to(recruit.created_at + timedelta(hours=24))

    assert (await owner_client.get(f"/recruits/{recruit.id}")).json()["state"] == "closed"
    assert await list_titles(owner_client) == []


async def test_lists_own_recruits_including_closed(session, owner, applicant, owner_client):
    await create_recruit(session, owner, title="Mine", closed_at=get_current_time())
    await create_recruit(session, applicant, title="Theirs")

    assert await list_titles(owner_client, role="owner") == ["Mine"]


async def test_lists_requested_recruits(session, owner, applicant, applicant_client):
    await create_recruit(session, owner, title="Ignored")
    await create_join_request(
        session, await create_recruit(session, owner, title="Asked"), applicant
    )

    assert await list_titles(applicant_client, role="applicant") == ["Asked"]


async def test_hidden_recruit_is_unreadable_for_others(session, owner, applicant_client):
    recruit = await create_recruit(session, owner, is_hidden=True)

    assert (await applicant_client.get(f"/recruits/{recruit.id}")).status_code == 404
    assert await list_titles(applicant_client) == []


async def test_hidden_recruit_is_readable_for_owner_and_moderator(session, owner, sign_in):
    recruit = await create_recruit(session, owner, is_hidden=True)

    for viewer in (owner, await create_user(session, is_moderator=True)):
        response = await (await sign_in(viewer)).get(f"/recruits/{recruit.id}")
        assert response.json()["isHidden"] is True


async def test_omits_recruits_of_blocked_user(session, owner, applicant_client):
    await create_recruit(session, owner)

    await applicant_client.post("/blocks", json={"userId": str(owner.id)})

    assert await list_titles(applicant_client) == []


async def test_deletes_recruits_after_30_days(session, owner, job_context):
    for age_days in (29, 31):
        created_at = get_current_time() - timedelta(days=age_days)
        await create_recruit(session, owner, title=f"{age_days} days", created_at=created_at)

    await clean_up_recruits(job_context)

    assert (await session.scalars(select(Recruit.title))).all() == ["29 days"]
