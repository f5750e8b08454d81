import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import text

from stallwatch.account_deletion.service import delete_account_data
from stallwatch.accounts.models import Block, Locale
from stallwatch.accounts.users import get_or_create_user, lock_account
from stallwatch.clock import get_current_time
from stallwatch.community import comments
from stallwatch.community.schemas import CommentCreate
from stallwatch.community.visibility import get_readable_post
from stallwatch.migration import load_metadata
from stallwatch.planner.models import SaveKind
from tests.factories.accounts import create_user
from tests.factories.alerts import create_event, create_push_device, create_rule
from tests.factories.community import create_comment, create_post, upload_image
from tests.factories.moderation import build_report_body
from tests.factories.planner import create_saves
from tests.factories.recruitment import create_join_request, create_recruit
from tests.faults.locks import wait_until_blocked

EMAIL = "mirelle@example.com"


@pytest.fixture
async def user(session):
    return await create_user(session, auth_subject=EMAIL, nickname="Mirelle")


@pytest.fixture
async def member(sign_in, user):
    return await sign_in(user)


@pytest.fixture
async def other_user(session):
    return await create_user(session)


async def find_tables_containing(session, value):
    return {
        table
        for table in load_metadata().tables
        if await session.scalar(
            text(f'SELECT count(*) FROM "{table}" AS row WHERE row::text ILIKE :pattern'),
            {"pattern": f"%{value}%"},
        )
    }


async def create_next_account(session, settings):
    return await get_or_create_user(session, email=EMAIL, locale=Locale.EN, settings=settings)


async def test_leaves_no_trace_of_user(session, user, member, other_user):
    await create_rule(session, user)
    await create_event(session, user)
    await create_push_device(session, user)
    for kind in SaveKind:
        await create_saves(session, user, kind)
    await create_comment(session, await create_post(session, user), user)
    await create_recruit(session, user, contact_name="Mirelle")
    other_recruit = await create_recruit(session, other_user, contact_name="Torvald")
    await member.post(
        f"/recruits/{other_recruit.id}/join-requests", json={"characterName": "Mirelle"}
    )
    await member.post("/reports", json=build_report_body(other_recruit))
    await upload_image(member)
    session.add(Block(blocker_id=user.id, blocked_id=other_user.id))
    session.add(Block(blocker_id=other_user.id, blocked_id=user.id))
    await session.commit()

    await member.delete("/me")

    assert await find_tables_containing(session, "mirelle") == set()
    # A counter holds only the random id, and expires with its window.
    assert await find_tables_containing(session, user.id) == {"rate_limit_counters"}


async def test_revokes_tokens_of_every_phone(sign_in, user, member):
    other_phone = await sign_in(user)

    await member.delete("/me")

    assert (await other_phone.get("/me")).status_code == 401


async def test_deletes_image_files(member, settings):
    await upload_image(member)

    await member.delete("/me")

    assert list(settings.upload_directory.rglob("*.*")) == []


async def test_keeps_post_without_author(session, sign_in, user, member, other_user):
    post = await create_post(session, user)

    await member.delete("/me")

    response = await (await sign_in(other_user)).get(f"/posts/{post.id}")
    assert response.json()["author"] is None


async def test_closes_open_recruit(session, user, member):
    recruit = await create_recruit(session, user)

    await member.delete("/me")

    await session.refresh(recruit)
    assert recruit.closed_at is not None


async def test_frees_accepted_slot(session, user, member, other_user):
    recruit = await create_recruit(session, other_user, slots=1)
    await create_join_request(session, recruit, user, state="accepted")

    await member.delete("/me")

    await session.refresh(recruit)
    assert (recruit.state, recruit.filled) == ("open", 0)


async def test_accept_racing_deletion_leaves_slot_free(session, sign_in, user, member, other_user):
    recruit = await create_recruit(session, other_user)
    join_request = await create_join_request(session, recruit, user)
    owner = await sign_in(other_user)

    await asyncio.gather(
        owner.patch(f"/join-requests/{join_request.id}", json={"state": "accepted"}),
        member.delete("/me"),
    )

    await session.refresh(recruit)
    assert recruit.filled == 0


async def test_comment_racing_deletion_does_not_deadlock(engine, session, user, member, other_user):
    post = await create_post(session, user)
    await get_readable_post(session, post_id=post.id, viewer=other_user, lock=True)
    deletion = asyncio.create_task(member.delete("/me"))
    await wait_until_blocked(engine)

    request = CommentCreate(body="Thanks")
    await comments.create_comment(session, post_id=post.id, author=other_user, request=request)
    await session.commit()

    assert (await deletion).status_code == 204


async def test_recruit_racing_deletion_keeps_no_contact_name(engine, session, user, member):
    await lock_account(session, user_id=user.id)
    deletion = asyncio.create_task(member.delete("/me"))
    await wait_until_blocked(engine)

    await create_recruit(session, user, contact_name="Mirelle")
    await deletion

    assert await find_tables_containing(session, "mirelle") == set()


@pytest.mark.parametrize("changes", [{"locale": "ko"}, {"nickname": "Kestrel"}])
async def test_account_update_racing_deletion_is_unauthorized(
    engine, session, settings, user, member, changes
):
    await delete_account_data(session, user=user, settings=settings)
    update = asyncio.create_task(member.patch("/me", json=changes))
    await wait_until_blocked(engine)

    await session.commit()

    assert (await update).status_code == 401


async def test_concurrent_deletions_succeed_once(member):
    responses = await asyncio.gather(member.delete("/me"), member.delete("/me"))

    assert sorted(response.status_code for response in responses) == [204, 401]


async def test_signing_in_again_makes_new_account(session, settings, user, member):
    await member.delete("/me")

    assert (await create_next_account(session, settings)).id != user.id


async def test_active_ban_passes_to_next_account(session, settings, user, member):
    user.banned_until = get_current_time() + timedelta(days=7)
    await session.commit()

    await member.delete("/me")

    assert await find_tables_containing(session, "mirelle") == set()
    assert (await create_next_account(session, settings)).banned_until == user.banned_until


async def test_ended_ban_is_not_retained(session, settings, user, member):
    user.banned_until = get_current_time() - timedelta(days=1)
    await session.commit()

    await member.delete("/me")

    assert (await create_next_account(session, settings)).banned_until is None
