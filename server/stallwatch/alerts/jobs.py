from stallwatch.alerts.event_service import delete_expired_events
from stallwatch.alerts.market_matching import match_next_batch
from stallwatch.alerts.outbox import delete_finished_entries
from stallwatch.alerts.push_delivery import send_due_pushes
from stallwatch.jobs import Job, JobContext
from stallwatch.signals import Channel


async def drain_match_queue(context: JobContext) -> None:
    """One transaction per batch removes its tasks and stores its events, or does neither."""
    while True:
        async with context.session_factory.begin() as session:
            if await match_next_batch(session) == 0:
                return


async def clean_up_alerts(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        await delete_expired_events(session)
    async with context.session_factory.begin() as session:
        await delete_finished_entries(session)


JOBS = [
    Job("match_alerts", drain_match_queue, interval_seconds=2, wake_channel=Channel.MATCH_QUEUED),
    # The short interval ends batching windows and retry delays on time.
    Job("send_pushes", send_due_pushes, interval_seconds=1, wake_channel=Channel.PUSH_QUEUED),
    Job("clean_up_alerts", clean_up_alerts, interval_seconds=3600),
]
