"""Reports by members, and the automatic hiding of posts."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.models import User
from stallwatch.community.models import Post
from stallwatch.errors import ConflictError
from stallwatch.moderation.action_log import record_target_action
from stallwatch.moderation.models import ActionType, Report, ReportCase, ReportStatus, TargetType
from stallwatch.moderation.schemas import ReportCreate, ReportResponse
from stallwatch.moderation.targets import TargetNotFoundError, lock_target
from stallwatch.rate_limits.service import RateLimit, enforce_rate_limit

AUTO_HIDE_REPORT_COUNT = 5
REPORT_RATE_LIMIT = RateLimit("report", max_hits=30, window=timedelta(hours=1))


class OwnContentError(ConflictError):
    code = "own_content"


async def create_report(
    session: AsyncSession, *, reporter: User, request: ReportCreate
) -> ReportResponse:
    """A second report by the same member replaces the reason of the first, and counts once."""
    target = await lock_target(
        session, target_type=request.target_type, target_id=request.target_id
    )
    if target.author_id == reporter.id:
        raise OwnContentError("An account cannot report its own content")
    case = await find_open_case(session, target_id=target.id)
    # A post under review still takes reports: members may have had it open when it was hidden.
    if target.is_hidden and case is None:
        raise TargetNotFoundError(request.target_type, target.id)
    await enforce_rate_limit(session, REPORT_RATE_LIMIT, subject=reporter.id)
    if case is None:
        case = ReportCase(target_type=request.target_type, target_id=target.id)
        session.add(case)
        await session.flush()
    result = await session.scalars(
        insert(Report)
        .values(case_id=case.id, reporter_id=reporter.id, reason=request.reason)
        .on_conflict_do_update(
            index_elements=[Report.case_id, Report.reporter_id], set_={"reason": request.reason}
        )
        .returning(Report.id)
    )
    if isinstance(target, Post) and not target.is_hidden:
        await _hide_at_report_threshold(session, target, case)
    return ReportResponse(id=result.one(), status=case.status, **request.model_dump())


async def find_open_case(session: AsyncSession, *, target_id: UUID) -> ReportCase | None:
    result = await session.scalars(
        select(ReportCase).where(
            ReportCase.target_id == target_id, ReportCase.status == ReportStatus.OPEN
        )
    )
    return result.one_or_none()


async def _hide_at_report_threshold(session: AsyncSession, post: Post, case: ReportCase) -> None:
    report_counts = await session.scalars(select(func.count()).where(Report.case_id == case.id))
    if report_counts.one() >= AUTO_HIDE_REPORT_COUNT:
        post.is_hidden = True
        post.is_under_review = True
        record_target_action(
            session, ActionType.AUTO_HIDE, target_type=TargetType.POST, target=post, moderator=None
        )
