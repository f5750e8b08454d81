import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from stallwatch.planner.models import SaveKind
from tests.factories.accounts import create_user
from tests.factories.planner import build_save_body, create_saves

PATHS = {SaveKind.SKILL_BUILD: "/skill-builds", SaveKind.OUTFIT: "/outfits"}
SAVE_ID = "6f1d2c3e-0a4b-4c5d-8e6f-708192a3b4c5"
NOW = datetime(2026, 5, 1, 12, tzinfo=UTC)


@pytest.fixture(params=SaveKind)
def kind(request):
    return request.param


@pytest.fixture
async def user(session):
    return await create_user(session)


@pytest.fixture
async def member(sign_in, user):
    return await sign_in(user)


async def put_save(client, kind, save_id=SAVE_ID, **overrides):
    return await client.put(f"{PATHS[kind]}/{save_id}", json=build_save_body(kind, **overrides))


async def list_names(client, kind):
    response = await client.get(PATHS[kind])
    return [save["name"] for save in response.json()["items"]]


async def test_lists_a_save_as_it_was_stored(member, user, kind):
    await put_save(member, kind)

    response = await member.get(PATHS[kind])

    expected = build_save_body(kind, id=SAVE_ID, userId=str(user.id))
    assert response.json() == {"items": [expected], "nextCursor": None}


async def test_rejects_guests(client, kind):
    responses = [
        await client.get(PATHS[kind]),
        await put_save(client, kind),
        await client.delete(f"{PATHS[kind]}/{SAVE_ID}"),
    ]

    assert [response.status_code for response in responses] == [401, 401, 401]


async def test_hides_saves_from_other_users(member, sign_in, session, kind):
    await put_save(member, kind)

    assert await list_names(await sign_in(await create_user(session)), kind) == []


async def test_another_user_cannot_replace_or_delete_a_save(member, sign_in, session, kind):
    await put_save(member, kind, name="Mine")
    other_member = await sign_in(await create_user(session))

    await put_save(other_member, kind, name="Theirs", updatedAt="2025-04-01T00:00:00Z")
    await other_member.delete(f"{PATHS[kind]}/{SAVE_ID}")

    assert await list_names(member, kind) == ["Mine"]


async def test_later_version_replaces_the_stored_one(member, kind):
    await put_save(member, kind, name="Earlier")

    await put_save(member, kind, name="Later", updatedAt="2025-03-01T12:00:01Z")

    assert await list_names(member, kind) == ["Later"]


async def test_earlier_version_is_answered_with_the_stored_one(member, kind):
    await put_save(member, kind, name="Later")

    response = await put_save(member, kind, name="Earlier", updatedAt="2025-03-01T20:00:00+09:00")

    assert response.json()["name"] == "Later"
    assert await list_names(member, kind) == ["Later"]


async def test_latest_of_concurrent_versions_wins(member, kind):
    await asyncio.gather(
        *(
            put_save(member, kind, name=f"Day {day}", updatedAt=f"2025-03-0{day}T00:00:00Z")
            for day in (3, 9, 1, 7, 5)
        )
    )

    assert await list_names(member, kind) == ["Day 9"]


@pytest.mark.parametrize("future_time", ["2036-01-01T00:00:00Z", "9999-12-31T23:59:59-23:00"])
async def test_future_timestamp_does_not_block_later_edits(member, kind, time_machine, future_time):
    time_machine.move_to(NOW)
    await put_save(member, kind, name="Future", updatedAt=future_time)
    edit_time = NOW + timedelta(minutes=1)
    time_machine.move_to(edit_time)

    await put_save(member, kind, name="Edited", updatedAt=edit_time.isoformat())

    assert await list_names(member, kind) == ["Edited"]


async def test_pages_through_saves_from_a_clock_far_in_the_past(member, kind):
    for _ in range(2):
        await put_save(member, kind, uuid4(), updatedAt="0001-01-01T00:00:00+23:00")

    first_page = (await member.get(PATHS[kind], params={"limit": 1})).json()
    response = await member.get(PATHS[kind], params={"cursor": first_page["nextCursor"]})

    assert len(response.json()["items"]) == 1


async def test_deleted_save_stays_deleted(member, kind):
    await put_save(member, kind)
    await member.delete(f"{PATHS[kind]}/{SAVE_ID}")

    response = await put_save(member, kind, updatedAt="2999-01-01T00:00:00Z")

    assert (response.status_code, response.json()["code"]) == (409, "save_deleted")
    assert await list_names(member, kind) == []


async def test_deletion_that_overtakes_the_upload_wins(member, kind):
    await member.delete(f"{PATHS[kind]}/{SAVE_ID}")

    response = await put_save(member, kind)

    assert response.json()["code"] == "save_deleted"


async def test_deletion_is_idempotent(member, kind):
    await put_save(member, kind)

    responses = [await member.delete(f"{PATHS[kind]}/{SAVE_ID}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]


async def test_rejects_201st_save(member, user, session, kind):
    await create_saves(session, user, kind, 200)

    response = await put_save(member, kind)

    assert (response.status_code, response.json()["code"]) == (409, "save_limit_reached")


async def test_limit_holds_under_concurrent_uploads(member, user, session, kind):
    await create_saves(session, user, kind, 197)

    responses = await asyncio.gather(*(put_save(member, kind, uuid4()) for _ in range(10)))

    assert sorted(response.status_code for response in responses) == [200] * 3 + [409] * 7


async def test_edits_a_save_at_the_limit(member, user, session, kind):
    saves = await create_saves(session, user, kind, 200)

    response = await put_save(
        member, kind, saves[0].id, name="Edited", updatedAt="2999-01-01T00:00:00Z"
    )

    assert response.json()["name"] == "Edited"


async def test_deletion_frees_capacity(member, user, session, kind):
    saves = await create_saves(session, user, kind, 200)
    await member.delete(f"{PATHS[kind]}/{saves[0].id}")

    assert (await put_save(member, kind)).status_code == 200


async def test_counts_each_kind_separately(member, user, session):
    await create_saves(session, user, SaveKind.OUTFIT, 200)

    assert (await put_save(member, SaveKind.SKILL_BUILD)).status_code == 200


@pytest.mark.parametrize(
    ("save_kind", "overrides", "field"),
    [
        (SaveKind.SKILL_BUILD, {"name": "   "}, "name"),
        (SaveKind.SKILL_BUILD, {"name": "가" * 41}, "name"),
        (SaveKind.SKILL_BUILD, {"job": "Kni\x00ght"}, "job"),
        (SaveKind.SKILL_BUILD, {"firstJobLevel": 39}, "firstJobLevel"),
        (SaveKind.SKILL_BUILD, {"jobLevel": 10**30}, "jobLevel"),
        (SaveKind.SKILL_BUILD, {"updatedAt": "2025-03-01T12:00:00"}, "updatedAt"),
        (SaveKind.SKILL_BUILD, {"skills": [{"skillId": 5, "level": 0}]}, "skills.0.level"),
        (SaveKind.SKILL_BUILD, {"skills": [{"skillId": 5, "level": 1}] * 2}, "skills"),
        (
            SaveKind.SKILL_BUILD,
            {"skills": [{"skillId": index, "level": 1} for index in range(1, 202)]},
            "skills",
        ),
        (SaveKind.OUTFIT, {"gender": "poring"}, "gender"),
        (SaveKind.OUTFIT, {"hair": -1}, "hair"),
        (SaveKind.OUTFIT, {"slots": {"top": 2**31}}, "slots.top"),
    ],
)
async def test_names_the_invalid_field(member, save_kind, overrides, field):
    response = await put_save(member, save_kind, **overrides)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])
