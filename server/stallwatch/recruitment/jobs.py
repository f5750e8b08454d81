from stallwatch.jobs import Job, JobContext
from stallwatch.recruitment.recruits import delete_old_recruits


async def clean_up_recruits(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        await delete_old_recruits(session)


JOBS = [Job("clean_up_recruits", clean_up_recruits, interval_seconds=3600)]
