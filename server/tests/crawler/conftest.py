import asyncio

import pytest
from pydantic import HttpUrl
from sqlalchemy import select

from stallwatch.crawler.jobs import crawl_due_targets
from stallwatch.market.models import Listing
from tests.crawler.scripted_site import ScriptedSite


@pytest.fixture
async def site(settings, time_machine):
    """The fluxcp source of RO and the item_deal source of RoZ. Time is frozen."""
    time_machine.move_to("2027-03-01T12:00:00+00:00", tick=False)
    site = ScriptedSite()
    async with await asyncio.start_server(site.handle_connection, "127.0.0.1") as server:
        site.url = f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}"
        settings.ro_source_format = "fluxcp"
        settings.roz_source_format = "item_deal"
        settings.ro_source_url = settings.roz_source_url = HttpUrl(site.url)
        settings.roz_source_world_id = 129
        settings.crawl_request_interval_seconds = 0
        settings.crawl_seed_keywords = ["Elunium"]
        yield site


@pytest.fixture
def crawl(job_context, session):
    """Return a function that runs a server's crawl job once and returns all stored listings."""

    async def run_crawl_job(server):
        await crawl_due_targets(server, job_context)
        query = select(Listing).order_by(Listing.price, Listing.id)
        return (await session.scalars(query.execution_options(populate_existing=True))).all()

    return run_crawl_job
