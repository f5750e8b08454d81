"""The worker process: runs each package's jobs on a schedule and on signals."""

import asyncio

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.ext.asyncio import AsyncEngine

from stallwatch.accounts import jobs as account_jobs
from stallwatch.alerts import jobs as alert_jobs
from stallwatch.community import jobs as community_jobs
from stallwatch.crawler import jobs as crawler_jobs
from stallwatch.database import create_engine, open_database
from stallwatch.jobs import Job, JobContext, run_job_exclusively
from stallwatch.market import jobs as market_jobs
from stallwatch.rate_limits import jobs as rate_limit_jobs
from stallwatch.recruitment import jobs as recruitment_jobs
from stallwatch.settings import Settings
from stallwatch.signals import Channel, listen_for_signals

JOBS = [
    *account_jobs.JOBS,
    *alert_jobs.JOBS,
    *community_jobs.JOBS,
    *crawler_jobs.JOBS,
    *market_jobs.JOBS,
    *rate_limit_jobs.JOBS,
    *recruitment_jobs.JOBS,
]

logger = structlog.get_logger()


async def run_worker(settings: Settings, jobs: list[Job] = JOBS) -> None:
    """Run until cancelled. A tick or signal during a job's run starts one more run after it."""
    due_events = {job: asyncio.Event() for job in jobs}

    async def mark_job_due(job: Job) -> None:
        due_events[job].set()

    def mark_subscribers_due(channel: Channel, _payload: str) -> None:
        for job, due_event in due_events.items():
            if job.wake_channel == channel:
                due_event.set()

    def mark_all_jobs_due() -> None:
        for due_event in due_events.values():
            due_event.set()

    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(mark_job_due, "interval", seconds=job.interval_seconds, args=[job])
    scheduler.start()

    # Locks have their own pool, so running jobs cannot exhaust the connections that they need.
    lock_engine = create_engine(settings.database_url)
    try:
        async with open_database(settings.database_url) as sessions, asyncio.TaskGroup() as tasks:
            context = JobContext(settings, sessions)
            for job, due_event in due_events.items():
                tasks.create_task(_run_job_when_due(job, due_event, context, lock_engine))
            logger.info("worker_started", job_count=len(jobs))
            await listen_for_signals(
                settings.database_url, on_signal=mark_subscribers_due, on_connect=mark_all_jobs_due
            )
    finally:
        scheduler.shutdown(wait=False)
        await lock_engine.dispose()


async def _run_job_when_due(
    job: Job, due_event: asyncio.Event, context: JobContext, lock_engine: AsyncEngine
) -> None:
    while True:
        await due_event.wait()
        due_event.clear()
        try:
            await run_job_exclusively(job, context, lock_engine)
        except Exception:  # One failed run must stop neither this job nor the others.
            logger.exception("job_failed", job=job.name)
