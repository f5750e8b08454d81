"""The worker process: runs each package's jobs on a schedule and on signals."""

import asyncio

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from stallwatch.accounts import jobs as account_jobs
from stallwatch.alerts import jobs as alert_jobs
from stallwatch.community import jobs as community_jobs
from stallwatch.crawler import jobs as crawler_jobs
from stallwatch.jobs import Job, JobContext, run_job_exclusively
from stallwatch.market import jobs as market_jobs
from stallwatch.rate_limits import jobs as rate_limit_jobs
from stallwatch.recruitment import jobs as recruitment_jobs
from stallwatch.settings import Settings
from stallwatch.signals import Channel, subscribe_to_signals
from stallwatch.supervised_database import ControlConnection, SupervisedDatabase

POOL_SIZE = 5
# It frees a job whose connection hangs while the control connection is healthy.
STATEMENT_TIMEOUT_SECONDS = 600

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
    database = SupervisedDatabase(
        settings.database_url,
        pool_size=POOL_SIZE,
        statement_timeout_seconds=STATEMENT_TIMEOUT_SECONDS,
    )
    context = JobContext(settings, database.session_factory)
    due_events = {job: asyncio.Event() for job in jobs}

    async def mark_job_due(job: Job) -> None:
        due_events[job].set()

    def mark_subscribers_due(channel: Channel, _payload: str) -> None:
        for job, due_event in due_events.items():
            if job.wake_channel == channel:
                due_event.set()

    async def run_jobs(connection: ControlConnection) -> None:
        await subscribe_to_signals(connection, mark_subscribers_due)
        async with asyncio.TaskGroup() as tasks:
            for job, due_event in due_events.items():
                due_event.set()
                tasks.create_task(_run_job_when_due(job, due_event, context, connection))

    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for job in jobs:
        scheduler.add_job(mark_job_due, "interval", seconds=job.interval_seconds, args=[job])
    scheduler.start()

    logger.info("worker_started", job_count=len(jobs))
    try:
        await database.run_while_connected(run_jobs)
    finally:
        scheduler.shutdown(wait=False)
        await database.close()


async def _run_job_when_due(
    job: Job, due_event: asyncio.Event, context: JobContext, connection: ControlConnection
) -> None:
    while True:
        await due_event.wait()
        due_event.clear()
        await run_job_exclusively(job, context, connection)
