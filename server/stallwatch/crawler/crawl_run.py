"""What the crawls of both formats share: storing listings, counting and reporting failure."""

from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass, field

from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.crawler.client import SiteClient, open_site_client
from stallwatch.crawler.errors import HostPausedError, SourceError
from stallwatch.crawler.sources import Source
from stallwatch.database import SessionFactory
from stallwatch.game_server import GameServer
from stallwatch.jobs import JobContext
from stallwatch.market.ingest import IngestCounts, ingest_listings
from stallwatch.market.ingest_schemas import ListingInput
from stallwatch.market.source_status import record_source_failure, record_source_success
from stallwatch.settings import Settings

ProgressCallback = Callable[[str], None]


@dataclass(frozen=True)
class CrawlRun:
    server: GameServer
    settings: Settings
    session_factory: SessionFactory
    client: SiteClient
    report_progress: ProgressCallback
    counts: IngestCounts = field(default_factory=IngestCounts)

    async def store_page(self, session: AsyncSession, listings: Sequence[ListingInput]) -> None:
        """Store the listings of one page that was read successfully, which may have none."""
        counts = await ingest_listings(
            session, listings=listings, time_zone=self.settings.market_time_zone
        )
        await record_source_success(session, server=self.server)
        self.counts.new_count += counts.new_count
        self.counts.changed_count += counts.changed_count
        self.counts.unchanged_count += counts.unchanged_count

    @asynccontextmanager
    async def attempt_target(
        self, dequeue: Callable[[AsyncSession], Awaitable[object]]
    ) -> AsyncIterator[None]:
        """Run the block that reads a target, then `dequeue` it unless the host was paused.

        A target that fails is dequeued too. Otherwise one that always fails would stay first in
        its queue, and its backoff would block all others.
        """
        try:
            yield
        except HostPausedError:
            raise
        except SourceError:
            async with self.session_factory.begin() as session:
                await dequeue(session)
            raise
        async with self.session_factory.begin() as session:
            await dequeue(session)


@asynccontextmanager
async def start_crawl_run(
    context: JobContext, source: Source, report_progress: ProgressCallback = lambda _message: None
) -> AsyncIterator[CrawlRun]:
    """Yield a run. A SourceError from the block marks the source as failing and propagates."""
    try:
        async with open_site_client(context, source) as client:
            yield CrawlRun(
                source.server, context.settings, context.session_factory, client, report_progress
            )
    except SourceError:
        async with context.session_factory.begin() as session:
            await record_source_failure(session, server=source.server)
        raise
