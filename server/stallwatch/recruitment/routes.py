from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from stallwatch.accounts.dependencies import Member, UnbannedMember
from stallwatch.dependencies import DatabaseSession
from stallwatch.pagination import PageParameters
from stallwatch.recruitment import join_requests, queries, recruits
from stallwatch.recruitment.schemas import (
    JoinRequestAnswer,
    JoinRequestCreate,
    JoinRequestResponse,
    RecruitCreate,
    RecruitListParameters,
    RecruitResponse,
    RecruitUpdate,
)
from stallwatch.schemas import Page

router = APIRouter(tags=["recruitment"])

RecruitId = Annotated[UUID, Path(alias="recruitId")]
JoinRequestId = Annotated[UUID, Path(alias="joinRequestId")]


@router.get("/recruits")
async def list_recruits(
    parameters: Annotated[RecruitListParameters, Query()], user: Member, session: DatabaseSession
) -> Page[RecruitResponse]:
    """List open and full recruits, newest first."""
    return await queries.list_recruits(session, viewer=user, parameters=parameters)


@router.post("/recruits", status_code=201)
async def create_recruit(
    body: RecruitCreate, user: UnbannedMember, session: DatabaseSession
) -> RecruitResponse:
    return await recruits.create_recruit(session, author=user, request=body)


@router.get("/recruits/{recruitId}")
async def get_recruit(
    recruit_id: RecruitId, user: Member, session: DatabaseSession
) -> RecruitResponse:
    return await queries.get_recruit(session, recruit_id=recruit_id, viewer=user)


@router.patch("/recruits/{recruitId}")
async def close_recruit(
    recruit_id: RecruitId, _body: RecruitUpdate, user: UnbannedMember, session: DatabaseSession
) -> RecruitResponse:
    return await recruits.close_recruit(session, recruit_id=recruit_id, owner=user)


@router.get("/recruits/{recruitId}/join-requests")
async def list_join_requests(
    recruit_id: RecruitId,
    page: Annotated[PageParameters, Query()],
    user: Member,
    session: DatabaseSession,
) -> Page[JoinRequestResponse]:
    """For the owner only. An applicant finds their request in the recruit's `myJoinRequest`."""
    return await join_requests.list_join_requests(
        session, recruit_id=recruit_id, owner=user, page=page
    )


@router.post("/recruits/{recruitId}/join-requests", status_code=201)
async def create_join_request(
    recruit_id: RecruitId, body: JoinRequestCreate, user: UnbannedMember, session: DatabaseSession
) -> JoinRequestResponse:
    return await join_requests.create_join_request(
        session, recruit_id=recruit_id, applicant=user, character_name=body.character_name
    )


@router.patch("/join-requests/{joinRequestId}")
async def answer_join_request(
    join_request_id: JoinRequestId,
    body: JoinRequestAnswer,
    user: UnbannedMember,
    session: DatabaseSession,
) -> JoinRequestResponse:
    return await join_requests.answer_join_request(
        session, join_request_id=join_request_id, owner=user, state=body.state
    )


@router.delete("/join-requests/{joinRequestId}", status_code=204)
async def withdraw_join_request(
    join_request_id: JoinRequestId, user: UnbannedMember, session: DatabaseSession
) -> None:
    """Withdraw a pending request, or leave after an accepted one."""
    await join_requests.withdraw_join_request(
        session, join_request_id=join_request_id, applicant=user
    )
