from datetime import timedelta

import pytest

from stallwatch.clock import get_current_time
from stallwatch.errors import RateLimitedError
from stallwatch.rate_limits.service import RateLimit, enforce_rate_limit

LIMIT = RateLimit("example", max_hits=1, window=timedelta(minutes=1))


async def test_refuses_hit_past_limit_with_retry_delay(session, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    await enforce_rate_limit(session, LIMIT, subject="a")
    time_machine.shift(20)

    with pytest.raises(RateLimitedError) as error:
        await enforce_rate_limit(session, LIMIT, subject="a")

    assert error.value.retry_after_seconds == 40


async def test_starts_new_window_after_expiry(session, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    await enforce_rate_limit(session, LIMIT, subject="a")
    time_machine.shift(60)
    await enforce_rate_limit(session, LIMIT, subject="a")

    with pytest.raises(RateLimitedError) as error:
        await enforce_rate_limit(session, LIMIT, subject="a")

    assert error.value.retry_after_seconds == 60
