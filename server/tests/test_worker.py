import asyncio

from stallwatch.database import connect
from stallwatch.jobs import Job, run_job_exclusively
from stallwatch.signals import Channel, publish_signal
from stallwatch.supervised_database import ControlConnection
from stallwatch.worker import run_worker


async def test_skips_job_that_another_worker_is_running(job_context, database_url):
    first = await connect(database_url, timeout_seconds=10)
    second = await connect(database_url, timeout_seconds=10)
    run_count = 0

    async def start_second_run(context):
        nonlocal run_count
        run_count += 1
        await run_job_exclusively(job, context, ControlConnection(second))

    job = Job("example", start_second_run, interval_seconds=60)
    await run_job_exclusively(job, job_context, ControlConnection(first))
    await asyncio.gather(first.close(), second.close())

    assert run_count == 1


async def test_signal_wakes_job_after_failed_run(settings, session):
    runs = asyncio.Queue()

    async def fail(_context):
        runs.put_nowait("run")
        raise RuntimeError("job failure")

    job = Job("example", fail, interval_seconds=3600, wake_channel=Channel.MATCH_QUEUED)
    worker = asyncio.create_task(run_worker(settings, [job]))
    try:
        await asyncio.wait_for(runs.get(), 10)
        await publish_signal(session, Channel.MATCH_QUEUED)
        await session.commit()

        assert await asyncio.wait_for(runs.get(), 10) == "run"
    finally:
        worker.cancel()
        await asyncio.gather(worker, return_exceptions=True)
