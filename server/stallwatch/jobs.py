"""Background jobs, and the lock that lets only one worker run each at a time."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from stallwatch.database import SessionFactory
from stallwatch.settings import Settings
from stallwatch.signals import Channel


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


async def run_job_exclusively(job: Job, context: JobContext, engine: AsyncEngine) -> None:
    """Run `job` unless another worker holds its advisory lock."""
    lock_key = func.hashtext(f"job:{job.name}")
    async with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        if not await connection.scalar(select(func.pg_try_advisory_lock(lock_key))):
            return
        try:
            await job.run(context)
        finally:
            await connection.execute(select(func.pg_advisory_unlock(lock_key)))
