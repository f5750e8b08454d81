"""What the crawls of both formats share: storing pages, counting and reporting failure."""

from collections.abc import AsyncIterator, Awaitable, Callable, Iterator, Sequence
from contextlib import asynccontextmanager, contextmanager
from time import monotonic

from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.crawler.client import SiteClient, open_site_client
from stallwatch.crawler.errors import HostPausedError, SourceError
from stallwatch.crawler.sources import Source
from stallwatch.jobs import JobContext
from stallwatch.market.ingest import IngestCounts, ingest_listings
from stallwatch.market.ingest_schemas import ListingInput
from stallwatch.market.source_status import record_source_failure, record_source_success

# Pages that arrive faster than this share a transaction, since an ingest has a high fixed cost.
# At the default request interval, each page is stored as it arrives.
FLUSH_INTERVAL_SECONDS = 1

ProgressCallback = Callable[[str], None]
DeferredWrite = Callable[[AsyncSession], Awaitable[object]]


class CrawlRun:
    def __init__(self, client: SiteClient, report_progress: ProgressCallback) -> None:
        self.client = client
        self.server = client.source.server
        self.settings = client.context.settings
        self.session_factory = client.context.session_factory
        self.report_progress = report_progress
        self.counts = IngestCounts()
        self._pages: list[Sequence[ListingInput]] = []
        self._writes: list[DeferredWrite] = []
        self._flushed_at = monotonic()

    async def store_page(self, listings: Sequence[ListingInput], *writes: DeferredWrite) -> None:
        """Store a page that was read successfully, then run `writes` in the same transaction."""
        self._pages.append(listings)
        self._writes.extend(writes)
        if monotonic() - self._flushed_at >= FLUSH_INTERVAL_SECONDS:
            await self.flush()

    @contextmanager
    def attempt_target(self, dequeue: DeferredWrite) -> Iterator[None]:
        """Run the block that reads a target, and `dequeue` it unless the host was paused.

        A target that fails is dequeued too. Otherwise one that always fails would stay first in
        its queue, and its backoff would block all others.
        """
        try:
            yield
        except SourceError as error:
            if not isinstance(error, HostPausedError):
                self._writes.append(dequeue)
            raise
        self._writes.append(dequeue)

    async def flush(self) -> None:
        pages, self._pages = self._pages, []
        writes, self._writes = self._writes, []
        async with self.session_factory.begin() as session:
            counts = await ingest_listings(
                session,
                listings=[listing for page in pages for listing in page],
                time_zone=self.settings.market_time_zone,
            )
            if pages:
                await record_source_success(session, server=self.server)
            for write in writes:
                await write(session)
        self.counts.new_count += counts.new_count
        self.counts.changed_count += counts.changed_count
        self.counts.unchanged_count += counts.unchanged_count
        self._flushed_at = monotonic()


@asynccontextmanager
async def start_crawl_run(
    context: JobContext, source: Source, report_progress: ProgressCallback = lambda _message: None
) -> AsyncIterator[CrawlRun]:
    """Yield a run. After a SourceError, the pages read so far stay and the source is failing."""
    async with open_site_client(context, source) as client:
        run = CrawlRun(client, report_progress)
        try:
            yield run
        except SourceError:
            await run.flush()
            async with context.session_factory.begin() as session:
                await record_source_failure(session, server=source.server)
            raise
        await run.flush()
