"""Background jobs, and the lock that lets only one worker run each at a time."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass

import structlog

from stallwatch.database import SessionFactory
from stallwatch.settings import Settings
from stallwatch.signals import Channel
from stallwatch.supervised_database import ControlConnection

logger = structlog.get_logger()


@dataclass(frozen=True)
class JobContext:
    settings: Settings
    session_factory: SessionFactory


@dataclass(frozen=True)
class Job:
    name: str
    run: Callable[[JobContext], Awaitable[None]]
    interval_seconds: float
    # A signal on this channel runs the job without waiting for the interval.
    wake_channel: Channel | None = None


async def run_job_exclusively(job: Job, context: JobContext, connection: ControlConnection) -> None:
    """Run `job` unless another worker holds its advisory lock.

    After a cancellation, the lock stays until `connection` is closed.
    """
    lock_name = f"job:{job.name}"
    if not await connection.fetch_value("SELECT pg_try_advisory_lock(hashtext($1))", lock_name):
        return
    try:
        await job.run(context)
    except Exception:  # One failed run must stop neither this job nor the others.
        logger.exception("job_failed", job=job.name)
    await connection.fetch_value("SELECT pg_advisory_unlock(hashtext($1))", lock_name)
