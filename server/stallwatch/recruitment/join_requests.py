"""Join requests. Each change holds the recruit's row lock, which keeps `filled` exact."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from stallwatch.accounts.authors import is_not_blocked
from stallwatch.accounts.models import User
from stallwatch.alerts.notifications import notify_join_answer, notify_join_request
from stallwatch.errors import ForbiddenError, NotFoundError
from stallwatch.pagination import PageParameters, fetch_newest_first
from stallwatch.rate_limits.service import RateLimit, enforce_rate_limit
from stallwatch.recruitment.errors import (
    AlreadyAnsweredError,
    AlreadyRequestedError,
    OwnRecruitError,
    RecruitClosedError,
    RecruitFullError,
    RecruitHiddenError,
)
from stallwatch.recruitment.models import JoinRequest, JoinRequestState, Recruit, RecruitState
from stallwatch.recruitment.queries import get_readable_recruit
from stallwatch.recruitment.recruits import mark_closed, require_owner
from stallwatch.recruitment.schemas import JoinRequestResponse
from stallwatch.schemas import Page

JOIN_REQUEST_RATE_LIMIT = RateLimit("join_request", max_hits=20, window=timedelta(minutes=10))


def _require_open(recruit: Recruit) -> None:
    if recruit.state == RecruitState.CLOSED:
        raise RecruitClosedError(f"Recruit {recruit.id} is closed")
    if recruit.state == RecruitState.FULL:
        raise RecruitFullError(f"All {recruit.slots} slots of recruit {recruit.id} are filled")
    if recruit.is_hidden:
        raise RecruitHiddenError(f"Recruit {recruit.id} is hidden by moderation")


async def create_join_request(
    session: AsyncSession, *, recruit_id: UUID, applicant: User, character_name: str
) -> JoinRequestResponse:
    """A declined request is replaced; a pending or accepted one is a conflict."""
    recruit = await get_readable_recruit(
        session, recruit_id=recruit_id, viewer=applicant, lock=True
    )
    if recruit.author_id == applicant.id:
        raise OwnRecruitError("The owner cannot join their own recruit")
    previous_request = await session.scalar(
        select(JoinRequest).filter_by(recruit_id=recruit_id, user_id=applicant.id)
    )
    if previous_request and previous_request.state != JoinRequestState.DECLINED:
        raise AlreadyRequestedError(f"The caller's join request is {previous_request.state}")
    _require_open(recruit)
    assert recruit.author_id is not None, "a recruit without an author is closed"
    await enforce_rate_limit(session, JOIN_REQUEST_RATE_LIMIT, subject=applicant.id)

    if previous_request:
        await session.delete(previous_request)
        await session.flush()
    join_request = JoinRequest(recruit_id=recruit_id, user=applicant, character_name=character_name)
    session.add(join_request)
    await session.flush()
    await notify_join_request(
        session,
        recipient_id=recruit.author_id,
        actor_id=applicant.id,
        recruit_id=recruit_id,
        recruit_title=recruit.title,
        server=recruit.server,
        character_name=character_name,
    )
    return JoinRequestResponse.model_validate(join_request)


async def list_join_requests(
    session: AsyncSession, *, recruit_id: UUID, owner: User, page: PageParameters
) -> Page[JoinRequestResponse]:
    require_owner(await get_readable_recruit(session, recruit_id=recruit_id, viewer=owner), owner)
    join_requests, next_cursor = await fetch_newest_first(
        session,
        select(JoinRequest)
        .where(
            JoinRequest.recruit_id == recruit_id,
            is_not_blocked(JoinRequest.user_id, viewer_id=owner.id),
        )
        .options(joinedload(JoinRequest.user)),
        page=page,
        time_column=JoinRequest.created_at,
        id_column=JoinRequest.id,
    )
    items = [JoinRequestResponse.model_validate(join_request) for join_request in join_requests]
    return Page(items=items, next_cursor=next_cursor)


async def _lock_join_request(
    session: AsyncSession, join_request_id: UUID, caller: User
) -> tuple[Recruit, JoinRequest]:
    """Only the applicant and the recruit's owner learn that the request exists."""
    recruit = await session.scalar(
        select(Recruit)
        .join(JoinRequest)
        .where(
            JoinRequest.id == join_request_id,
            or_(JoinRequest.user_id == caller.id, Recruit.author_id == caller.id),
        )
        .with_for_update(of=Recruit, key_share=True)
    )
    # Read after the lock: the request may have been answered or withdrawn during the wait.
    join_request = await session.get(
        JoinRequest, join_request_id, options=[joinedload(JoinRequest.user)]
    )
    if recruit is None or join_request is None:
        raise NotFoundError(f"Join request {join_request_id} does not exist")
    return recruit, join_request


async def answer_join_request(
    session: AsyncSession, *, join_request_id: UUID, owner: User, state: JoinRequestState
) -> JoinRequestResponse:
    recruit, join_request = await _lock_join_request(session, join_request_id, owner)
    require_owner(recruit, owner)
    if join_request.state != JoinRequestState.PENDING:
        raise AlreadyAnsweredError(f"Join request {join_request_id} is {join_request.state}")
    is_accepted = state == JoinRequestState.ACCEPTED
    if is_accepted:
        _require_open(recruit)
        recruit.filled += 1
    join_request.state = state
    await notify_join_answer(
        session,
        recipient_id=join_request.user_id,
        actor_id=owner.id,
        recruit_id=recruit.id,
        recruit_title=recruit.title,
        server=recruit.server,
        is_accepted=is_accepted,
    )
    return JoinRequestResponse.model_validate(join_request)


async def withdraw_join_request(
    session: AsyncSession, *, join_request_id: UUID, applicant: User
) -> None:
    """Delete the request. Withdrawing an accepted one is leaving, which frees its slot."""
    recruit, join_request = await _lock_join_request(session, join_request_id, applicant)
    if join_request.user_id != applicant.id:
        raise ForbiddenError(f"Join request {join_request_id} belongs to another user")
    if join_request.state == JoinRequestState.ACCEPTED:
        recruit.filled -= 1
    await session.delete(join_request)


async def remove_user_from_recruits(session: AsyncSession, *, user_id: UUID) -> None:
    """Close and anonymize the user's recruits, and withdraw all of the user's requests."""
    requested_ids = select(JoinRequest.recruit_id).where(JoinRequest.user_id == user_id)
    locked_recruits = await session.scalars(
        select(Recruit)
        .where(or_(Recruit.author_id == user_id, Recruit.id.in_(requested_ids)))
        .order_by(Recruit.id)
        .with_for_update(key_share=True)
    )
    deleted_requests = await session.execute(
        delete(JoinRequest)
        .where(JoinRequest.user_id == user_id)
        .returning(JoinRequest.recruit_id, JoinRequest.state)
    )
    request_states = dict(deleted_requests.all())
    for recruit in locked_recruits:
        if request_states.get(recruit.id) == JoinRequestState.ACCEPTED:
            recruit.filled -= 1
        if recruit.author_id == user_id:
            mark_closed(recruit)
            recruit.contact_name = ""
    await session.flush()
