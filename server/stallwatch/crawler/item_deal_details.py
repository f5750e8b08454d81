"""Reads the detail page of each item_deal listing once."""

from collections.abc import Collection, Mapping
from functools import partial

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.clock import get_current_time
from stallwatch.crawler.crawl_run import CrawlRun
from stallwatch.crawler.item_deal_parser import ItemDealDetail, parse_detail_page
from stallwatch.crawler.markup import convert_valid_rows
from stallwatch.crawler.models import DetailTask
from stallwatch.crawler.schedule import REFRESH_INTERVAL
from stallwatch.game_server import GameServer
from stallwatch.market.bulk_sql import build_any_condition
from stallwatch.market.ingest_schemas import CardInput, ListingInput, OptionInput
from stallwatch.market.item_profiles import has_card_name
from stallwatch.market.models import Listing

DETAIL_PATH = "itemDeal/itemDealView.asp"


async def queue_details(
    session: AsyncSession, *, server: GameServer, map_ids: Mapping[str, int], is_alert_match: bool
) -> None:
    """Queue the listings in `map_ids` (listing id to map id) that were never queued before."""
    if not map_ids:
        return
    statement = insert(DetailTask).values(
        server=server, is_alert_match=is_alert_match, is_pending=True
    )
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[DetailTask.server, DetailTask.listing_id],
            set_={"is_alert_match": True},
            where=statement.excluded.is_alert_match & ~DetailTask.is_alert_match,
        ),
        [{"listing_id": listing_id, "map_id": map_id} for listing_id, map_id in map_ids.items()],
    )


async def crawl_pending_details(
    run: CrawlRun, *, limit: int | None = None, listing_ids: Collection[str] | None = None
) -> int:
    """Read pending details, alert matches and equipment first. Return how many were read."""
    query = (
        select(Listing, DetailTask.map_id)
        .join(DetailTask)
        .where(
            DetailTask.server == run.server,
            DetailTask.is_pending,
            # An older listing may have sold, and its missing page would count as a failure.
            Listing.seen_at > get_current_time() - REFRESH_INTERVAL,
        )
        .order_by(
            DetailTask.is_alert_match.desc(),
            # Equipment belongs to no price variant until its details are known.
            Listing.has_cards.is_(None).desc(),
            Listing.first_seen_at.desc(),
            Listing.price,
        )
        .limit(limit)
    )
    if listing_ids is not None:
        query = query.where(build_any_condition(Listing.id, listing_ids))
    await run.flush()
    async with run.session_factory() as session:
        rows = (await session.execute(query)).all()
    for listing, map_id in rows:
        await _crawl_detail(run, listing, map_id)
    return len(rows)


async def _crawl_detail(run: CrawlRun, listing: Listing, map_id: int) -> None:
    parameters = {
        "svrID": run.client.source.world_id,
        "mapID": map_id,
        "ssi": listing.id,
        "curpage": 1,
    }
    close_task = (
        update(DetailTask)
        .where(DetailTask.server == run.server, DetailTask.listing_id == listing.id)
        .values(is_pending=False)
    )
    with run.attempt_target(lambda session: session.execute(close_task)):
        detail = await run.client.fetch_page(DETAIL_PATH, parameters, parse_detail_page)
    await run.store_page(convert_valid_rows([detail], partial(_add_detail, listing)))
    run.report_progress(f"Details of listing {listing.id}")


def _add_detail(listing: Listing, detail: ItemDealDetail) -> ListingInput:
    # Only a crafted item's element differs from that of other copies of the item.
    element_options = [f"속성: {detail.element}"] if detail.element and detail.maker_name else []
    return ListingInput(
        id=listing.id,
        server=listing.server,
        item_id=listing.item_id,
        item_name=listing.item_name,
        refine=listing.refine,
        slots=listing.slots,
        price=listing.price,
        quantity=listing.quantity,
        seller_name=detail.seller_name,
        map=detail.map_code,
        cards=[CardInput(name=name) for name in detail.slot_names if has_card_name(name)],
        enchants=[name for name in detail.slot_names if not has_card_name(name)],
        options=[OptionInput(name=text) for text in (*detail.options, *element_options)],
        maker_name=detail.maker_name,
    )
