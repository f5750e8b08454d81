from stallwatch.community.images import delete_unattached_images
from stallwatch.jobs import Job, JobContext


async def clean_up_images(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        await delete_unattached_images(session, upload_directory=context.settings.upload_directory)


JOBS = [Job("clean_up_unattached_images", clean_up_images, interval_seconds=3600)]
