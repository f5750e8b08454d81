"""Crawls an item_deal site, which can only be searched one keyword at a time."""

from collections.abc import Iterable
from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.crawler.crawl_run import CrawlRun
from stallwatch.crawler.item_deal_details import crawl_pending_details, queue_details
from stallwatch.crawler.item_deal_parser import ItemDealRow, parse_list_page
from stallwatch.crawler.keyword_queue import KeywordTask, plan_round
from stallwatch.crawler.markup import convert_valid_rows
from stallwatch.crawler.models import TargetKind
from stallwatch.crawler.schedule import record_attempt
from stallwatch.crawler.search_terms import list_search_terms, store_item_names
from stallwatch.game_server import GameServer
from stallwatch.market.ingest_schemas import ListingInput
from stallwatch.market.search_demand import mark_keyword_crawled
from stallwatch.normalization import normalize_text

LIST_PATH = "itemDeal/itemDealList.asp"
DETAILS_PER_ROUND = 6


async def crawl_round(run: CrawlRun) -> bool:
    """Search the next due keywords and read some details. Return whether anything was due."""
    async with run.session_factory() as session:
        tasks = await plan_round(session, server=run.server, settings=run.settings)
    for task in tasks:
        await _crawl_keyword(run, task)
    detail_count = await crawl_pending_details(run, limit=DETAILS_PER_ROUND)
    return bool(tasks or detail_count)


async def crawl_keywords(run: CrawlRun, tasks: Iterable[KeywordTask]) -> None:
    """Search all `tasks`, then read the pending details of the listings that they found."""
    listing_ids: set[str] = set()
    for task in tasks:
        listing_ids |= await _crawl_keyword(run, task)
    await crawl_pending_details(run, listing_ids=listing_ids)


async def _crawl_keyword(run: CrawlRun, task: KeywordTask) -> set[str]:
    async def dequeue(session: AsyncSession) -> None:
        key = normalize_text(task.keyword)
        await record_attempt(session, server=run.server, kind=TargetKind.KEYWORD, key=key)
        await mark_keyword_crawled(session, server=run.server, keyword=task.keyword)

    async with run.session_factory() as session:
        terms = await list_search_terms(session, server=run.server, keyword=task.keyword)
    listing_ids: set[str] = set()
    with run.attempt_target(dequeue):
        for term in terms:
            await _crawl_term(run, term, listing_ids, is_alert_match=task.has_alert_rule)
    return listing_ids


async def _crawl_term(
    run: CrawlRun, term: str, listing_ids: set[str], *, is_alert_match: bool
) -> None:
    """Store each page of results as it arrives, and add its listings to `listing_ids`."""
    world_id = run.client.source.world_id
    for page_number in range(1, run.settings.crawl_max_pages_per_keyword + 1):
        parameters = {
            "svrID": world_id,
            "itemFullName": term,
            "itemOrder": "",
            "inclusion": "",
            "curpage": page_number,
        }
        page = await run.client.fetch_page(LIST_PATH, parameters, parse_list_page)
        # A row can move to the next page between two requests.
        rows = {
            row.listing_id: row
            for row in page.rows
            if row.is_sale and row.world_id == world_id and row.listing_id not in listing_ids
        }
        listings = convert_valid_rows(list(rows.values()), partial(_convert_row, run.server))
        map_ids = {listing.id: rows[listing.id].map_id for listing in listings}
        await run.store_page(
            listings,
            partial(store_item_names, listings=listings),
            partial(
                queue_details, server=run.server, map_ids=map_ids, is_alert_match=is_alert_match
            ),
        )
        listing_ids.update(map_ids)
        run.report_progress(
            f"{term}, page {page_number}: {len(listings)} listings of {page.total_count} rows"
        )
        if page_number >= page.last_page_number:
            return


def _convert_row(server: GameServer, row: ItemDealRow) -> ListingInput:
    return ListingInput(
        id=row.listing_id,
        server=server,
        item_id=row.item_id,
        item_name=row.item_name,
        refine=row.refine,
        slots=row.slots,
        grade=row.grade,
        price=row.price,
        quantity=row.quantity,
        stall_title=row.stall_title,
        has_details=False,
    )
