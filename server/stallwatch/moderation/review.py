"""The report queue, and moderators' decisions on content."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.models import User
from stallwatch.alerts.event_service import delete_quoting_events
from stallwatch.community.models import Comment, ContentState, Post
from stallwatch.errors import ConflictError, NotFoundError
from stallwatch.moderation.action_log import record_target_action
from stallwatch.moderation.models import ActionType, Report, ReportCase, ReportStatus, TargetType
from stallwatch.moderation.reports import find_open_case
from stallwatch.moderation.schemas import ReasonCount, ReportCaseResponse
from stallwatch.moderation.targets import Target, lock_target, summarize_targets
from stallwatch.pagination import PageParameters, fetch_newest_first
from stallwatch.schemas import Page


class CaseResolvedError(ConflictError):
    code = "already_resolved"


async def list_open_cases(
    session: AsyncSession, *, page: PageParameters
) -> Page[ReportCaseResponse]:
    # Account deletion removes reports. A post that they hid must still get its review.
    needs_review = or_(
        exists().where(Report.case_id == ReportCase.id),
        exists().where(Post.id == ReportCase.post_id, Post.is_under_review),
    )
    cases, next_cursor = await fetch_newest_first(
        session,
        select(ReportCase).where(ReportCase.status == ReportStatus.OPEN, needs_review),
        page=page,
        time_column=ReportCase.created_at,
        id_column=ReportCase.id,
    )
    reasons = await _count_reasons(session, [case.id for case in cases])
    targets = await summarize_targets(session, target_ids=[case.target_id for case in cases])
    items = [
        ReportCaseResponse(
            id=case.id,
            target=targets[case.target_id],
            reasons=reasons[case.id],
            created_at=case.created_at,
        )
        for case in cases
        if case.target_id in targets  # A target can be deleted between the two statements.
    ]
    return Page(items=items, next_cursor=next_cursor)


async def _count_reasons(
    session: AsyncSession, case_ids: list[UUID]
) -> defaultdict[UUID, list[ReasonCount]]:
    rows = await session.execute(
        select(Report.case_id, Report.reason, func.count())
        .where(Report.case_id.in_(case_ids))
        .group_by(Report.case_id, Report.reason)
        .order_by(func.count().desc(), Report.reason)
    )
    reasons = defaultdict(list)
    for case_id, reason, report_count in rows:
        reasons[case_id].append(ReasonCount(reason=reason, count=report_count))
    return reasons


async def set_content_state(
    session: AsyncSession,
    *,
    target_type: TargetType,
    target_id: UUID,
    state: ContentState,
    moderator: User,
) -> None:
    """Hide or restore the target and resolve its open reports. Repeating it changes nothing."""
    target = await lock_target(session, target_type=target_type, target_id=target_id)
    case = await find_open_case(session, target_id=target_id)
    is_hidden = state == ContentState.HIDDEN
    if case or target.is_hidden != is_hidden:
        _apply_decision(
            session, target_type, target, case, is_hidden=is_hidden, moderator=moderator
        )
    if is_hidden:
        await _remove_from_inboxes(session, target)


async def _remove_from_inboxes(session: AsyncSession, target: Target) -> None:
    """Events hold a copy of a comment or a recruit's title. A post reaches no other Inbox."""
    if isinstance(target, Post) or target.author_id is None:
        return
    reference_id, text = (
        (target.post_id, target.body) if isinstance(target, Comment) else (target.id, target.title)
    )
    await delete_quoting_events(
        session, actor_id=target.author_id, reference_id=reference_id, text=text
    )


async def dismiss_case(session: AsyncSession, *, case_id: UUID, moderator: User) -> None:
    """Resolve the reports as unfounded, which also restores a post that they hid."""
    case = await session.get(ReportCase, case_id)
    if case is None:
        raise NotFoundError(f"No report case has the id {case_id}")
    target = await lock_target(session, target_type=case.target_type, target_id=case.target_id)
    if case is not await find_open_case(session, target_id=case.target_id):
        raise CaseResolvedError(f"Report case {case_id} is already resolved")
    _apply_decision(session, case.target_type, target, case, is_hidden=False, moderator=moderator)


def _apply_decision(
    session: AsyncSession,
    target_type: TargetType,
    target: Target,
    case: ReportCase | None,
    *,
    is_hidden: bool,
    moderator: User,
) -> None:
    if is_hidden:
        action_type = ActionType.HIDE
    else:
        action_type = ActionType.RESTORE if target.is_hidden else ActionType.DISMISS
    target.is_hidden = is_hidden
    if isinstance(target, Post):
        target.is_under_review = False
    if case:
        case.status = ReportStatus.RESOLVED
    record_target_action(
        session, action_type, target_type=target_type, target=target, moderator=moderator
    )
