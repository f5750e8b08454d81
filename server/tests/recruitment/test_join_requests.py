import asyncio

import pytest

from stallwatch.clock import get_current_time
from tests.factories.accounts import create_user
from tests.factories.alerts import fetch_events
from tests.factories.recruitment import create_join_request, create_recruit


@pytest.fixture
async def recruit(session, owner):
    """A recruit with one of two slots filled."""
    recruit = await create_recruit(session, owner, slots=2)
    await create_join_request(session, recruit, await create_user(session), state="accepted")
    return recruit


async def ask_to_join(client, recruit):
    return await client.post(
        f"/recruits/{recruit.id}/join-requests", json={"characterName": "Kestrel"}
    )


async def send_answer(client, join_request, state):
    return await client.patch(f"/join-requests/{join_request.id}", json={"state": state})


async def fetch_occupancy(session, recruit):
    await session.refresh(recruit)
    return recruit.state, recruit.filled


def get_error(response):
    return response.status_code, response.json()["code"]


async def test_applicant_sees_own_pending_request(recruit, applicant_client):
    await ask_to_join(applicant_client, recruit)

    response = await applicant_client.get(f"/recruits/{recruit.id}")

    assert response.json()["myJoinRequest"]["state"] == "pending"


async def test_only_owner_sees_pending_count(recruit, owner_client, applicant_client):
    await ask_to_join(applicant_client, recruit)

    path = f"/recruits/{recruit.id}"
    assert (await owner_client.get(path)).json()["pendingRequestCount"] == 1
    assert (await applicant_client.get(path)).json()["pendingRequestCount"] == 0


async def test_only_owner_lists_requests(recruit, applicant_client):
    response = await applicant_client.get(f"/recruits/{recruit.id}/join-requests")

    assert response.status_code == 403


async def test_omits_requests_of_blocked_user(session, recruit, applicant, owner_client):
    await create_join_request(session, recruit, applicant)

    await owner_client.post("/blocks", json={"userId": str(applicant.id)})

    join_requests = (await owner_client.get(f"/recruits/{recruit.id}/join-requests")).json()
    assert [request["state"] for request in join_requests["items"]] == ["accepted"]
    assert (await owner_client.get(f"/recruits/{recruit.id}")).json()["pendingRequestCount"] == 0


async def test_request_notifies_owner(session, recruit, owner, applicant_client):
    await ask_to_join(applicant_client, recruit)

    assert [event.user_id for event in await fetch_events(session)] == [owner.id]


@pytest.mark.parametrize("state", ["accepted", "declined"])
async def test_answer_notifies_applicant(session, recruit, applicant, owner_client, state):
    await send_answer(owner_client, await create_join_request(session, recruit, applicant), state)

    assert [event.user_id for event in await fetch_events(session)] == [applicant.id]


async def test_owner_cannot_join_own_recruit(recruit, owner_client):
    assert get_error(await ask_to_join(owner_client, recruit)) == (409, "own_recruit")


@pytest.mark.parametrize("state", ["pending", "accepted"])
async def test_rejects_second_request(session, recruit, applicant, applicant_client, state):
    await create_join_request(session, recruit, applicant, state=state)

    assert get_error(await ask_to_join(applicant_client, recruit)) == (409, "already_requested")


async def test_concurrent_requests_create_one(recruit, applicant_client):
    responses = await asyncio.gather(*(ask_to_join(applicant_client, recruit) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_declined_applicant_can_ask_again(session, recruit, applicant, applicant_client):
    await create_join_request(session, recruit, applicant, state="declined")

    assert (await ask_to_join(applicant_client, recruit)).json()["state"] == "pending"


async def test_rejects_request_to_full_recruit(session, owner, applicant_client):
    recruit = await create_recruit(session, owner, slots=1, filled=1)

    assert get_error(await ask_to_join(applicant_client, recruit)) == (409, "recruit_full")


async def test_rejects_request_to_closed_recruit(session, owner, applicant_client):
    recruit = await create_recruit(session, owner, closed_at=get_current_time())

    assert get_error(await ask_to_join(applicant_client, recruit)) == (409, "recruit_closed")


async def test_accepting_last_request_fills_recruit(session, recruit, applicant, owner_client):
    join_request = await create_join_request(session, recruit, applicant)

    await send_answer(owner_client, join_request, "accepted")

    assert await fetch_occupancy(session, recruit) == ("full", 2)


async def test_declining_leaves_slot_free(session, recruit, applicant, owner_client):
    join_request = await create_join_request(session, recruit, applicant)

    await send_answer(owner_client, join_request, "declined")

    assert await fetch_occupancy(session, recruit) == ("open", 1)


async def test_racing_accepts_fill_last_slot_once(session, recruit, owner_client):
    join_requests = [
        await create_join_request(session, recruit, await create_user(session)) for _ in range(6)
    ]

    responses = await asyncio.gather(
        *(send_answer(owner_client, request, "accepted") for request in join_requests)
    )

    assert sorted(response.status_code for response in responses) == [200, *[409] * 5]
    assert await fetch_occupancy(session, recruit) == ("full", 2)


async def test_repeated_accept_fills_one_slot(session, owner, applicant, owner_client):
    recruit = await create_recruit(session, owner, slots=5)
    join_request = await create_join_request(session, recruit, applicant)

    await asyncio.gather(*(send_answer(owner_client, join_request, "accepted") for _ in range(4)))

    assert await fetch_occupancy(session, recruit) == ("open", 1)


async def test_accept_racing_withdrawal_leaves_slot_free(
    session, recruit, applicant, owner_client, applicant_client
):
    join_request = await create_join_request(session, recruit, applicant)

    await asyncio.gather(
        send_answer(owner_client, join_request, "accepted"),
        applicant_client.delete(f"/join-requests/{join_request.id}"),
    )

    assert await fetch_occupancy(session, recruit) == ("open", 1)


async def test_applicant_cannot_accept_own_request(session, recruit, applicant, applicant_client):
    join_request = await create_join_request(session, recruit, applicant)

    assert (await send_answer(applicant_client, join_request, "accepted")).status_code == 403


async def test_request_is_unknown_to_third_user(session, recruit, applicant, sign_in):
    join_request = await create_join_request(session, recruit, applicant)
    third_client = await sign_in(await create_user(session))

    assert (await third_client.delete(f"/join-requests/{join_request.id}")).status_code == 404


async def test_leaving_reopens_full_recruit(session, recruit, applicant, applicant_client):
    join_request = await create_join_request(session, recruit, applicant, state="accepted")

    await applicant_client.delete(f"/join-requests/{join_request.id}")

    assert await fetch_occupancy(session, recruit) == ("open", 1)


async def test_leaving_keeps_closed_recruit_closed(session, owner, applicant, applicant_client):
    recruit = await create_recruit(session, owner, closed_at=get_current_time())
    join_request = await create_join_request(session, recruit, applicant, state="accepted")

    await applicant_client.delete(f"/join-requests/{join_request.id}")

    assert await fetch_occupancy(session, recruit) == ("closed", 0)
