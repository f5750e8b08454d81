"""Sweeps a FluxCP panel: it has no item search, so every vendor's shop is read."""

from collections.abc import Iterable
from dataclasses import astuple
from datetime import timedelta
from functools import partial

from stallwatch.crawler.crawl_run import CrawlRun
from stallwatch.crawler.fluxcp_listings import convert_shop, hash_fields
from stallwatch.crawler.fluxcp_parser import Vendor, VendorList, parse_shop, parse_vendor_list
from stallwatch.crawler.models import TargetKind
from stallwatch.crawler.schedule import REFRESH_INTERVAL, record_attempt, select_due_keys

FULL_LIST_INTERVAL = timedelta(minutes=5)
MAX_VENDOR_PAGE_COUNT = 250
# The vendor list is read again after this many shops, so a new stall never waits for a full sweep.
MAX_SHOPS_PER_PASS = 200

_FULL_LIST_KEY = "all"
_NEWEST_PAGE_KEY = "newest"


async def crawl_due_shops(run: CrawlRun) -> None:
    """Read the vendor list if it is due, then its new shops and those due for a refresh.

    A stall cannot gain items without reopening, which gives it a new, higher vendor id. Between
    two reads of the full list, polling the newest vendors therefore finds the new listings.
    """
    poll_interval = timedelta(seconds=run.settings.crawl_poll_interval_seconds)
    if await _select_due(run, TargetKind.VENDOR_LIST, [_FULL_LIST_KEY], FULL_LIST_INTERVAL):
        vendors = await _read_all_vendors(run)
    elif await _select_due(run, TargetKind.VENDOR_LIST, [_NEWEST_PAGE_KEY], poll_interval):
        vendors = await _read_newest_vendors(run)
    else:
        return

    newest_first = sorted(vendors, key=lambda vendor: vendor.id, reverse=True)
    vendors_by_key = {_hash_vendor(vendor): vendor for vendor in newest_first}
    due_keys = await _select_due(run, TargetKind.SHOP, vendors_by_key, REFRESH_INTERVAL)
    for key in due_keys[:MAX_SHOPS_PER_PASS]:
        await _crawl_shop(run, vendors_by_key[key])


async def crawl_all_shops(run: CrawlRun) -> None:
    for vendor in await _read_all_vendors(run):
        await _crawl_shop(run, vendor)


def _hash_vendor(vendor: Vendor) -> str:
    """Hash all fields, because vendor ids restart with the game server."""
    return hash_fields(*astuple(vendor))


async def _select_due(
    run: CrawlRun, kind: TargetKind, keys: Iterable[str], interval: timedelta
) -> list[str]:
    async with run.session_factory() as session:
        return await select_due_keys(
            session, server=run.server, kind=kind, keys=keys, interval=interval
        )


async def _read_all_vendors(run: CrawlRun) -> list[Vendor]:
    # A vendor can move to another page between two requests.
    vendors_by_id: dict[int, Vendor] = {}
    for page_number in range(1, MAX_VENDOR_PAGE_COUNT + 1):
        page = await _read_vendor_page(run, p=page_number)
        vendors_by_id.update({vendor.id: vendor for vendor in page.vendors})
        if page_number >= page.page_count:
            break
    # Only a complete read counts, so the sweep starts again as soon as an outage ends.
    await _store_list_read(run, _FULL_LIST_KEY)
    return list(vendors_by_id.values())


async def _read_newest_vendors(run: CrawlRun) -> list[Vendor]:
    page = await _read_vendor_page(run, p=1, id_order="desc")
    await _store_list_read(run, _NEWEST_PAGE_KEY)
    return page.vendors


async def _read_vendor_page(run: CrawlRun, **parameters: str | int) -> VendorList:
    page = await run.client.fetch_page("", {"module": "vending", **parameters}, parse_vendor_list)
    run.report_progress(f"Vendor list: {len(page.vendors)} of {page.total_count} vendors")
    return page


async def _store_list_read(run: CrawlRun, key: str) -> None:
    await run.store_page(
        [], partial(record_attempt, server=run.server, kind=TargetKind.VENDOR_LIST, key=key)
    )


async def _crawl_shop(run: CrawlRun, vendor: Vendor) -> None:
    parameters = {"module": "vending", "action": "viewshop", "id": vendor.id}
    key = _hash_vendor(vendor)
    dequeue = partial(record_attempt, server=run.server, kind=TargetKind.SHOP, key=key)
    with run.attempt_target(dequeue):
        shop = await run.client.fetch_page("", parameters, parse_shop)
    async with run.session_factory() as session:
        listings = await convert_shop(session, server=run.server, shop=shop) if shop else []
    await run.store_page(listings)
    run.report_progress(f"Shop {vendor.id}: {len(listings)} listings")
