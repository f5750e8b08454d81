from functools import partial

import structlog

from stallwatch.crawler.crawl_run import start_crawl_run
from stallwatch.crawler.errors import HostPausedError, SourceError
from stallwatch.crawler.fluxcp_crawl import crawl_due_shops
from stallwatch.crawler.item_deal_crawl import crawl_round
from stallwatch.crawler.schedule import delete_old_attempts
from stallwatch.crawler.sources import get_source
from stallwatch.game_server import GameServer
from stallwatch.jobs import Job, JobContext
from stallwatch.signals import Channel

logger = structlog.get_logger()


async def crawl_due_targets(server: GameServer, context: JobContext) -> None:
    source = get_source(context.settings, server)
    if source is None:
        return
    try:
        async with start_crawl_run(context, source) as run:
            if source.format == "fluxcp":
                await crawl_due_shops(run)
            else:
                while await crawl_round(run):
                    pass
    except HostPausedError:
        return  # The failure that paused the host is already in the log.
    except SourceError as error:
        logger.warning("crawl_failed", server=server, reason=str(error))


async def clean_up_attempts(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        await delete_old_attempts(session)


JOBS = [
    # A tick sends no request by itself: it only looks for targets that are due.
    *(
        Job(
            f"crawl_{server.name.lower()}",
            partial(crawl_due_targets, server),
            interval_seconds=2,
            wake_channel=Channel.CRAWL_REQUESTED,
        )
        for server in GameServer
    ),
    Job("clean_up_crawl_attempts", clean_up_attempts, interval_seconds=3600),
]
