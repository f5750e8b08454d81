"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.clock import get_current_time
from stallwatch.errors import RateLimitedError
from stallwatch.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_hits: int
    window: timedelta

    def build_key(self, subject: object) -> str:
        return f"{self.name}:{subject}"


async def enforce_rate_limit(session: AsyncSession, limit: RateLimit, *, subject: object) -> None:
    """Count a hit for `subject`, or raise `RateLimitedError`. A rollback undoes the hit."""
    now = get_current_time()
    window_end = now + limit.window
    has_expired = RateLimitCounter.expires_at <= now
    result = await session.execute(
        insert(RateLimitCounter)
        .values(key=limit.build_key(subject), hit_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key],
            set_={
                "hit_count": case((has_expired, 1), else_=RateLimitCounter.hit_count + 1),
                "expires_at": case((has_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.hit_count, RateLimitCounter.expires_at)
    )
    hit_count, expires_at = result.one()
    if hit_count > limit.max_hits:
        raise RateLimitedError(
            f"Rate limit {limit.name} allows {limit.max_hits} requests per {limit.window}",
            retry_after_seconds=math.ceil((expires_at - now).total_seconds()),
        )


async def delete_expired_counters(session: AsyncSession) -> None:
    has_expired = RateLimitCounter.expires_at <= get_current_time()
    await session.execute(delete(RateLimitCounter).where(has_expired))


async def refund_rate_limit_hit(
    session: AsyncSession, limit: RateLimit, *, subject: object
) -> None:
    """Take back one hit that `enforce_rate_limit` counted for `subject`."""
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key == limit.build_key(subject), RateLimitCounter.hit_count > 0)
        .values(hit_count=RateLimitCounter.hit_count - 1)
    )
