"""One request queue per host, with its pacing and backoff, shared through PostgreSQL."""

from asyncio import sleep
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from stallwatch.clock import get_current_time
from stallwatch.crawler.errors import HostPausedError, SourceError
from stallwatch.crawler.models import CrawlHost
from stallwatch.jobs import JobContext

# The first pause, as a multiple of the request interval: a minute at the default of 3 s.
FIRST_PAUSE_INTERVAL_COUNT = 20
MIN_PAUSE_SECONDS = 1
MAX_DOUBLING_COUNT = 6
# A request during a block is reported to extend it, so a 429 without Retry-After pauses longer.
RATE_LIMIT_PAUSE_FACTOR = 15
MAX_PAUSE_SECONDS = timedelta(days=7).total_seconds()

# The update changes nothing, but locks an existing row and returns it.
_LOCK_HOST = select(CrawlHost).from_statement(
    insert(CrawlHost)
    .values(name=bindparam("host_name"), failure_count=0)
    .on_conflict_do_update(index_elements=[CrawlHost.name], set_={"name": CrawlHost.name})
    .returning(CrawlHost)
)


@asynccontextmanager
async def acquire_host(context: JobContext, host_name: str) -> AsyncIterator[None]:
    """Wait for the turn to send one request. A SourceError from the block pauses the host.

    The lock on the host's row is the queue: it covers every job, worker and command, and
    PostgreSQL releases it if the process dies.
    """
    interval_seconds = context.settings.crawl_request_interval_seconds
    async with context.session_factory() as session:
        host = (await session.scalars(_LOCK_HOST, {"host_name": host_name})).one()
        now = get_current_time()
        if host.paused_until and host.paused_until > now:
            raise HostPausedError(
                f"Requests to {host_name} are paused until "
                f"{host.paused_until:%Y-%m-%d %H:%M:%S} UTC. Last failure: {host.last_failure}"
            )
        if host.last_request_at:
            elapsed_seconds = max(0, (now - host.last_request_at).total_seconds())
            await sleep(max(0, interval_seconds - elapsed_seconds))
        try:
            yield
        except SourceError as error:
            host.failure_count += 1
            host.last_failure = str(error)
            pause = compute_pause(error, host.failure_count, interval_seconds)
            host.paused_until = get_current_time() + pause
            raise
        else:
            host.failure_count = 0
        finally:
            host.last_request_at = get_current_time()
            await session.commit()


def compute_pause(error: SourceError, failure_count: int, interval_seconds: float) -> timedelta:
    seconds = max(MIN_PAUSE_SECONDS, FIRST_PAUSE_INTERVAL_COUNT * interval_seconds)
    seconds *= 2 ** min(failure_count - 1, MAX_DOUBLING_COUNT)
    if error.status_code == HTTPStatus.TOO_MANY_REQUESTS and not error.retry_after_seconds:
        seconds *= RATE_LIMIT_PAUSE_FACTOR
    return timedelta(seconds=min(max(seconds, error.retry_after_seconds), MAX_PAUSE_SECONDS))
