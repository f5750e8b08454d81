from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from stallwatch.accounts.dependencies import Moderator, UnbannedMember
from stallwatch.dependencies import DatabaseSession
from stallwatch.moderation import action_log, bans, reports, review
from stallwatch.moderation.models import TargetType
from stallwatch.moderation.schemas import (
    BanCreate,
    BanResponse,
    ContentStateUpdate,
    ModerationActionResponse,
    ReportCaseResponse,
    ReportCreate,
    ReportResponse,
)
from stallwatch.pagination import PageParameters
from stallwatch.schemas import Page

router = APIRouter(tags=["moderation"])

PageQuery = Annotated[PageParameters, Query()]
UserId = Annotated[UUID, Path(alias="userId")]


@router.post("/reports", status_code=201)
async def create_report(
    request: ReportCreate, user: UnbannedMember, session: DatabaseSession
) -> ReportResponse:
    return await reports.create_report(session, reporter=user, request=request)


@router.get("/moderation/reports")
async def list_report_cases(
    page: PageQuery, _: Moderator, session: DatabaseSession
) -> Page[ReportCaseResponse]:
    """Open reports, grouped into one case per target."""
    return await review.list_open_cases(session, page=page)


@router.post("/moderation/reports/{caseId}/dismissal", status_code=204)
async def dismiss_report_case(
    case_id: Annotated[UUID, Path(alias="caseId")], moderator: Moderator, session: DatabaseSession
) -> None:
    """Resolve the reports and keep the content. A post under review becomes visible again."""
    await review.dismiss_case(session, case_id=case_id, moderator=moderator)


@router.patch("/moderation/content/{targetType}/{targetId}", status_code=204)
async def set_content_state(
    target_type: Annotated[TargetType, Path(alias="targetType")],
    target_id: Annotated[UUID, Path(alias="targetId")],
    update: ContentStateUpdate,
    moderator: Moderator,
    session: DatabaseSession,
) -> None:
    """Hide or restore a post, comment or recruit, and resolve its open reports."""
    await review.set_content_state(
        session,
        target_type=target_type,
        target_id=target_id,
        state=update.state,
        moderator=moderator,
    )


@router.get("/moderation/bans")
async def list_bans(page: PageQuery, _: Moderator, session: DatabaseSession) -> Page[BanResponse]:
    return await bans.list_bans(session, page=page)


@router.put("/moderation/bans/{userId}")
async def impose_ban(
    user_id: UserId, request: BanCreate, moderator: Moderator, session: DatabaseSession
) -> BanResponse:
    return await bans.impose_ban(session, user_id=user_id, days=request.days, moderator=moderator)


@router.delete("/moderation/bans/{userId}", status_code=204)
async def revoke_ban(user_id: UserId, moderator: Moderator, session: DatabaseSession) -> None:
    await bans.revoke_ban(session, user_id=user_id, moderator=moderator)


@router.get("/moderation/actions")
async def list_moderation_actions(
    page: PageQuery, _: Moderator, session: DatabaseSession
) -> Page[ModerationActionResponse]:
    return await action_log.list_actions(session, page=page)
