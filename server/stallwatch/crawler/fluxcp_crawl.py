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
# The vendor list is read again after this many shops, since its older entries may have closed.
MAX_SHOPS_PER_SWEEP = 200

_FULL_LIST_KEY = "all"
_NEWEST_PAGE_KEY = "newest"


async def crawl_due_shops(run: CrawlRun) -> None:
    """Sweep the shops that are new or due for a refresh, and poll for new ones meanwhile."""
    if await _select_due(run, TargetKind.VENDOR_LIST, [_FULL_LIST_KEY], FULL_LIST_INTERVAL):
        vendors = await _select_due_vendors(run, await _read_all_vendors(run))
        for vendor in vendors[:MAX_SHOPS_PER_SWEEP]:
            await _crawl_shop(run, vendor)
            await _poll_newest_shops(run)
    else:
        await _poll_newest_shops(run)


async def crawl_all_shops(run: CrawlRun) -> None:
    for vendor in await _read_all_vendors(run):
        await _crawl_shop(run, vendor)


async def _poll_newest_shops(run: CrawlRun) -> None:
    """A stall cannot gain items without reopening, which gives it a new, higher vendor id."""
    poll_interval = timedelta(seconds=run.settings.crawl_poll_interval_seconds)
    if await _select_due(run, TargetKind.VENDOR_LIST, [_NEWEST_PAGE_KEY], poll_interval):
        page = await _read_vendor_page(run, p=1, id_order="desc")
        await _store_list_read(run, _NEWEST_PAGE_KEY)
        for vendor in await _select_due_vendors(run, page.vendors):
            await _crawl_shop(run, vendor)


async def _select_due_vendors(run: CrawlRun, vendors: Iterable[Vendor]) -> list[Vendor]:
    newest_first = sorted(vendors, key=lambda vendor: vendor.id, reverse=True)
    vendors_by_key = {_hash_vendor(vendor): vendor for vendor in newest_first}
    due_keys = await _select_due(run, TargetKind.SHOP, vendors_by_key, REFRESH_INTERVAL)
    return [vendors_by_key[key] for key in due_keys]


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
    await _store_list_read(run, _FULL_LIST_KEY, _NEWEST_PAGE_KEY)
    return list(vendors_by_id.values())


async def _read_vendor_page(run: CrawlRun, **parameters: str | int) -> VendorList:
    page = await run.client.fetch_page("", {"module": "vending", **parameters}, parse_vendor_list)
    run.report_progress(f"Vendor list: {len(page.vendors)} of {page.total_count} vendors")
    return page


async def _store_list_read(run: CrawlRun, *keys: str) -> None:
    record_read = partial(record_attempt, server=run.server, kind=TargetKind.VENDOR_LIST)
    await run.store_page([], *(partial(record_read, key=key) for key in keys))
    # The selection of due targets that follows reads the stored attempts.
    await run.flush()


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
