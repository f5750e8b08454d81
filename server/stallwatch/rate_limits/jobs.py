from stallwatch.jobs import Job, JobContext
from stallwatch.rate_limits.service import delete_expired_counters


async def clean_up_counters(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        await delete_expired_counters(session)


JOBS = [Job("clean_up_rate_limit_counters", clean_up_counters, interval_seconds=3600)]
