"""Reads recruits as one viewer sees them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from stallwatch.accounts.authors import is_not_blocked
from stallwatch.accounts.models import User
from stallwatch.clock import get_current_time
from stallwatch.errors import NotFoundError
from stallwatch.pagination import fetch_newest_first
from stallwatch.recruitment.models import RECRUIT_LIFETIME, JoinRequest, JoinRequestState, Recruit
from stallwatch.recruitment.schemas import (
    JoinRequestResponse,
    RecruitListParameters,
    RecruitResponse,
)
from stallwatch.schemas import Page


def _is_listed(viewer: User) -> ColumnElement[bool]:
    return and_(
        or_(~Recruit.is_hidden, Recruit.author_id == viewer.id),
        is_not_blocked(Recruit.author_id, viewer_id=viewer.id),
    )


def _is_unclosed() -> ColumnElement[bool]:
    """The SQL form of `Recruit.state != CLOSED`."""
    return and_(
        Recruit.closed_at.is_(None),
        Recruit.author_id.is_not(None),
        Recruit.created_at > get_current_time() - RECRUIT_LIFETIME,
    )


async def get_readable_recruit(
    session: AsyncSession, *, recruit_id: UUID, viewer: User, lock: bool = False
) -> Recruit:
    """Every change to a recruit or its join requests takes the `lock` first, so they serialize."""
    statement = select(Recruit).where(Recruit.id == recruit_id).options(joinedload(Recruit.author))
    if not viewer.is_moderator:
        statement = statement.where(_is_listed(viewer))
    if lock:
        statement = statement.with_for_update(of=Recruit, key_share=True)
    recruit = await session.scalar(statement)
    if recruit is None:
        raise NotFoundError(f"Recruit {recruit_id} does not exist")
    return recruit


async def get_recruit(session: AsyncSession, *, recruit_id: UUID, viewer: User) -> RecruitResponse:
    recruit = await get_readable_recruit(session, recruit_id=recruit_id, viewer=viewer)
    return (await _build_responses(session, [recruit], viewer))[0]


async def list_recruits(
    session: AsyncSession, *, viewer: User, parameters: RecruitListParameters
) -> Page[RecruitResponse]:
    statement = select(Recruit).where(_is_listed(viewer)).options(joinedload(Recruit.author))
    filters = parameters.model_dump(
        include={"server", "kind", "purpose"}, exclude_none=True, by_alias=False
    )
    statement = statement.filter_by(**filters)
    if parameters.role == "owner":
        statement = statement.where(Recruit.author_id == viewer.id)
    elif parameters.role == "applicant":
        statement = statement.join(JoinRequest).where(JoinRequest.user_id == viewer.id)
    else:
        statement = statement.where(_is_unclosed())

    recruits, next_cursor = await fetch_newest_first(
        session, statement, page=parameters, time_column=Recruit.created_at, id_column=Recruit.id
    )
    return Page(items=await _build_responses(session, recruits, viewer), next_cursor=next_cursor)


async def _build_responses(
    session: AsyncSession, recruits: Sequence[Recruit], viewer: User
) -> list[RecruitResponse]:
    responses = {recruit.id: RecruitResponse.model_validate(recruit) for recruit in recruits}

    own_requests = await session.scalars(
        select(JoinRequest)
        .where(JoinRequest.recruit_id.in_(responses), JoinRequest.user_id == viewer.id)
        .options(joinedload(JoinRequest.user))
    )
    for request in own_requests:
        responses[request.recruit_id].my_join_request = JoinRequestResponse.model_validate(request)

    owned_ids = [recruit.id for recruit in recruits if recruit.author_id == viewer.id]
    pending_counts = await session.execute(
        select(JoinRequest.recruit_id, func.count())
        .where(
            JoinRequest.recruit_id.in_(owned_ids),
            JoinRequest.state == JoinRequestState.PENDING,
            is_not_blocked(JoinRequest.user_id, viewer_id=viewer.id),
        )
        .group_by(JoinRequest.recruit_id)
    )
    for recruit_id, pending_count in pending_counts:
        responses[recruit_id].pending_request_count = pending_count
    return list(responses.values())
