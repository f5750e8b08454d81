"""Hides the listings that are no longer seen, and deletes them later."""

from datetime import date, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.clock import get_current_time
from stallwatch.game_server import GameServer
from stallwatch.market.baselines import refresh_baselines
from stallwatch.market.bulk_sql import get_table
from stallwatch.market.models import Listing, Sighting
from stallwatch.market.search_index import unindex_listings
from stallwatch.market.write_lock import lock_market
from stallwatch.signals import Channel, publish_signal

SOLD_OUT_AFTER = timedelta(minutes=30)
# As long as the alert events that link to a listing.
SOLD_OUT_RETENTION = timedelta(days=30)


async def expire_unseen_listings(session: AsyncSession, *, server: GameServer, today: date) -> None:
    is_unseen = (Sighting.server == server, Sighting.seen_at <= get_current_time() - SOLD_OUT_AFTER)
    # Looking before locking keeps ingest from waiting for a scan that finds nothing.
    if await session.scalar(select(Sighting.listing_id).where(*is_unseen).limit(1)) is None:
        return
    await lock_market(session, server)
    unseen = (
        delete(get_table(Sighting))
        .where(*is_unseen)
        .returning(Sighting.listing_id, Sighting.seen_at)
        .cte("unseen")
    )
    result = await session.execute(
        update(get_table(Listing))
        .where(Listing.server == server, Listing.id == unseen.c.listing_id)
        .values(sold_out=True, final_seen_at=unseen.c.seen_at)
        .returning(Listing.id, Listing.item_id)
    )
    item_id_by_listing_id = dict(result.all())
    await unindex_listings(session, server=server, listing_ids=item_id_by_listing_id)
    item_ids = set(item_id_by_listing_id.values())
    await refresh_baselines(session, server=server, item_ids=item_ids, today=today)
    await publish_signal(session, Channel.MARKET_CHANGED, server)


async def delete_old_listings(session: AsyncSession, *, server: GameServer) -> None:
    await lock_market(session, server)
    cutoff = get_current_time() - SOLD_OUT_RETENTION
    await session.execute(
        delete(get_table(Listing)).where(
            Listing.server == server, Listing.sold_out, Listing.final_seen_at < cutoff
        )
    )
