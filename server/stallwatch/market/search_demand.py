"""Keywords that users searched, for sources that can only be crawled one keyword at a time."""

import hmac
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.clock import get_current_time
from stallwatch.game_server import GameServer
from stallwatch.market.bulk_sql import upsert_rows
from stallwatch.market.models import SearchDemand
from stallwatch.normalization import normalize_text
from stallwatch.settings import Settings
from stallwatch.signals import Channel, publish_signal

MIN_KEYWORD_LENGTH = 2
MAX_KEYWORD_LENGTH = 50
MAX_PENDING_PER_SERVER = 50
MAX_PENDING_PER_CLIENT = 5
# A request that the crawler has not served lapses after this long.
DEMAND_LIFETIME = timedelta(minutes=10)


def is_keyword_driven(settings: Settings, server: GameServer) -> bool:
    source_formats = {
        GameServer.RO: settings.ro_source_format,
        GameServer.ROZ: settings.roz_source_format,
    }
    return source_formats[server] == "item_deal"


async def request_crawl(
    session: AsyncSession,
    *,
    settings: Settings,
    server: GameServer,
    keyword: str,
    client_address: str,
) -> bool:
    """Queue `keyword` if its listings are stale and the bounds allow. Return if it is pending."""
    normalized_keyword = normalize_text(keyword)
    is_crawlable = (
        len(normalized_keyword) >= MIN_KEYWORD_LENGTH and len(keyword) <= MAX_KEYWORD_LENGTH
    )
    if not is_crawlable or not is_keyword_driven(settings, server):
        return False

    now = get_current_time()
    demand = await session.get(SearchDemand, (server, normalized_keyword))
    if demand and demand.requested_at and demand.requested_at > now - DEMAND_LIFETIME:
        return True
    freshness = timedelta(seconds=settings.crawl_poll_interval_seconds)
    if demand and demand.crawled_at and demand.crawled_at > now - freshness:
        return False

    secret = settings.secret_key.get_secret_value().encode()
    requester_hash = hmac.digest(secret, client_address.encode(), "sha256").hex()
    if not await _reserve_queue_slot(session, server, normalized_keyword, requester_hash):
        return False
    row = {
        "server": server,
        "normalized_keyword": normalized_keyword,
        "keyword": keyword,
        "requested_at": now,
        "requester_hash": requester_hash,
        "crawled_at": None,
    }
    await upsert_rows(session, SearchDemand, [row])
    await publish_signal(session, Channel.CRAWL_REQUESTED, server)
    return True


async def _reserve_queue_slot(
    session: AsyncSession, server: GameServer, normalized_keyword: str, requester_hash: str
) -> bool:
    # The lock keeps concurrent searches from exceeding the bounds together.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"demand:{server}"))))
    # Search-as-you-type sends each prefix of a name, and only the last one is worth a crawl. The
    # final character is ignored, since a Korean syllable changes while it is typed.
    await session.execute(
        delete(SearchDemand).where(
            SearchDemand.server == server,
            SearchDemand.requester_hash == requester_hash,
            func.starts_with(normalized_keyword, func.left(SearchDemand.normalized_keyword, -1)),
        )
    )
    pending = await list_pending_demands(session, server=server)
    own_count = sum(demand.requester_hash == requester_hash for demand in pending)
    return len(pending) < MAX_PENDING_PER_SERVER and own_count < MAX_PENDING_PER_CLIENT


async def list_pending_demands(
    session: AsyncSession, *, server: GameServer
) -> Sequence[SearchDemand]:
    """Return the keywords that users are waiting for, oldest request first."""
    cutoff = get_current_time() - DEMAND_LIFETIME
    demands = await session.scalars(
        select(SearchDemand)
        .where(SearchDemand.server == server, SearchDemand.requested_at > cutoff)
        .order_by(SearchDemand.requested_at, SearchDemand.normalized_keyword)
        .execution_options(populate_existing=True)
    )
    return demands.all()


async def mark_keyword_crawled(session: AsyncSession, *, server: GameServer, keyword: str) -> None:
    """Record a finished crawl of any keyword, and tell waiting searches to refetch."""
    row = {
        "server": server,
        "normalized_keyword": normalize_text(keyword),
        "keyword": keyword,
        "requested_at": None,
        "requester_hash": None,
        "crawled_at": get_current_time(),
    }
    demand = await session.get(
        SearchDemand, (server, row["normalized_keyword"]), populate_existing=True
    )
    if demand and demand.requested_at:
        await publish_signal(session, Channel.MARKET_CHANGED, server)
    await upsert_rows(session, SearchDemand, [row])


async def delete_lapsed_demands(session: AsyncSession) -> None:
    last_activity = func.coalesce(SearchDemand.requested_at, SearchDemand.crawled_at)
    cutoff = get_current_time() - DEMAND_LIFETIME
    await session.execute(delete(SearchDemand).where(last_activity < cutoff))
