"""Creates, closes and deletes recruits."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.models import Locale, User
from stallwatch.alerts.party_matching import match_recruit
from stallwatch.clock import get_current_time
from stallwatch.errors import ForbiddenError, InvalidFieldError
from stallwatch.rate_limits.service import RateLimit, enforce_rate_limit
from stallwatch.recruitment.models import Recruit, RecruitPurpose, RecruitState
from stallwatch.recruitment.queries import get_readable_recruit, get_recruit
from stallwatch.recruitment.schemas import RecruitCreate, RecruitResponse

RECRUIT_RATE_LIMIT = RateLimit("recruit", max_hits=10, window=timedelta(hours=1))
RECRUIT_RETENTION = timedelta(days=30)
MAX_START_DELAY = timedelta(days=7)
# It allows for a slow phone clock, and for the time spent in the form.
PAST_START_TOLERANCE = timedelta(minutes=30)

# Party alerts match these labels, which are the ones that the app shows.
PURPOSE_LABELS = {
    RecruitPurpose.LEVELING: {Locale.EN: "Leveling", Locale.KO: "레벨업"},
    RecruitPurpose.FARMING: {Locale.EN: "Farming", Locale.KO: "파밍"},
    RecruitPurpose.BOSS: {Locale.EN: "Boss", Locale.KO: "보스"},
    RecruitPurpose.QUEST: {Locale.EN: "Quest", Locale.KO: "퀘스트"},
    RecruitPurpose.SIEGE: {Locale.EN: "Siege", Locale.KO: "공성전"},
    RecruitPurpose.SOCIAL: {Locale.EN: "Social", Locale.KO: "친목"},
}


def _validate_recruit(request: RecruitCreate) -> None:
    if request.max_level < request.min_level:
        raise InvalidFieldError("maxLevel", "must not be less than minLevel")
    if request.starts_at is not None:
        start_delay = request.starts_at - get_current_time()
        if not -PAST_START_TOLERANCE <= start_delay <= MAX_START_DELAY:
            raise InvalidFieldError("startsAt", f"must be in the next {MAX_START_DELAY.days} days")


async def create_recruit(
    session: AsyncSession, *, author: User, request: RecruitCreate
) -> RecruitResponse:
    _validate_recruit(request)
    recruit_id = await session.scalar(
        insert(Recruit)
        .values(author_id=author.id, **request.model_dump(by_alias=False))
        .on_conflict_do_nothing(index_elements=[Recruit.author_id, Recruit.idempotency_key])
        .returning(Recruit.id)
    )
    if recruit_id is None:
        first_ids = await session.scalars(
            select(Recruit.id).filter_by(
                author_id=author.id, idempotency_key=request.idempotency_key
            )
        )
        return await get_recruit(session, recruit_id=first_ids.one(), viewer=author)

    await enforce_rate_limit(session, RECRUIT_RATE_LIMIT, subject=author.id)
    await match_recruit(
        session,
        recruit_id=recruit_id,
        author_id=author.id,
        server=request.server,
        title=request.title,
        purpose_labels=PURPOSE_LABELS[request.purpose],
    )
    return await get_recruit(session, recruit_id=recruit_id, viewer=author)


def require_owner(recruit: Recruit, user: User) -> None:
    if recruit.author_id != user.id:
        raise ForbiddenError(f"Recruit {recruit.id} belongs to another user")


def mark_closed(recruit: Recruit) -> None:
    if recruit.state != RecruitState.CLOSED:
        recruit.closed_at = get_current_time()


async def close_recruit(session: AsyncSession, *, recruit_id: UUID, owner: User) -> RecruitResponse:
    recruit = await get_readable_recruit(session, recruit_id=recruit_id, viewer=owner, lock=True)
    require_owner(recruit, owner)
    mark_closed(recruit)
    return await get_recruit(session, recruit_id=recruit_id, viewer=owner)


async def delete_old_recruits(session: AsyncSession) -> None:
    is_old = Recruit.created_at < get_current_time() - RECRUIT_RETENTION
    await session.execute(delete(Recruit).where(is_old))
