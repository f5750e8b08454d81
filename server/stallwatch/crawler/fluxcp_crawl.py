"""Sweeps a FluxCP panel: it has no item search, so every vendor's shop is read."""

from dataclasses import astuple
from datetime import timedelta
from functools import partial
from itertools import count

from stallwatch.crawler.crawl_run import CrawlRun
from stallwatch.crawler.fluxcp_listings import convert_shop, hash_fields
from stallwatch.crawler.fluxcp_parser import Vendor, parse_shop, parse_vendor_list
from stallwatch.crawler.models import TargetKind
from stallwatch.crawler.schedule import REFRESH_INTERVAL, record_attempt, select_due_keys
from stallwatch.market.source_status import record_source_success

MAX_VENDOR_PAGE_COUNT = 250
# The vendor list is read again after this many shops, so a new stall never waits for a full sweep.
MAX_SHOPS_PER_PASS = 200
_VENDOR_LIST_KEY = "all"


async def crawl_due_shops(run: CrawlRun) -> None:
    """Poll the vendor list, then read new shops and those that are due for a refresh.

    A stall cannot gain items without reopening, which gives it a new vendor id. New listings
    are therefore always in shops that were never read.
    """
    async with run.session_factory() as session:
        is_poll_due = await select_due_keys(
            session,
            server=run.server,
            kind=TargetKind.VENDOR_LIST,
            keys=[_VENDOR_LIST_KEY],
            interval=timedelta(seconds=run.settings.crawl_poll_interval_seconds),
        )
    if not is_poll_due:
        return

    vendors = await _read_vendors(run)
    async with run.session_factory() as session:
        due_keys = await select_due_keys(
            session,
            server=run.server,
            kind=TargetKind.SHOP,
            # The newest stall comes last in the list.
            keys=reversed(vendors),
            interval=REFRESH_INTERVAL,
        )
    for key in due_keys[:MAX_SHOPS_PER_PASS]:
        await _crawl_shop(run, key, vendors[key])


async def crawl_all_shops(run: CrawlRun) -> None:
    for key, vendor in (await _read_vendors(run)).items():
        await _crawl_shop(run, key, vendor)


async def _read_vendors(run: CrawlRun) -> dict[str, Vendor]:
    """Return the vendors by a hash of all their fields: ids restart with the game server."""
    vendors: dict[str, Vendor] = {}
    dequeue = partial(
        record_attempt, server=run.server, kind=TargetKind.VENDOR_LIST, key=_VENDOR_LIST_KEY
    )
    async with run.attempt_target(dequeue):
        for page_number in count(1):
            parameters = {"module": "vending", "p": page_number}
            page = await run.client.fetch_page("", parameters, parse_vendor_list)
            vendors.update({hash_fields(*astuple(vendor)): vendor for vendor in page.vendors})
            run.report_progress(f"Vendor list, page {page_number}: {len(page.vendors)} vendors")
            if page_number >= min(page.page_count, MAX_VENDOR_PAGE_COUNT):
                break
    async with run.session_factory.begin() as session:
        await record_source_success(session, server=run.server)
    return vendors


async def _crawl_shop(run: CrawlRun, key: str, vendor: Vendor) -> None:
    parameters = {"module": "vending", "action": "viewshop", "id": vendor.id}
    dequeue = partial(record_attempt, server=run.server, kind=TargetKind.SHOP, key=key)
    async with run.attempt_target(dequeue):
        shop = await run.client.fetch_page("", parameters, parse_shop)
        async with run.session_factory.begin() as session:
            listings = await convert_shop(session, server=run.server, shop=shop) if shop else []
            await run.store_page(session, listings)
    run.report_progress(f"Shop {vendor.id}: {len(listings)} listings")
