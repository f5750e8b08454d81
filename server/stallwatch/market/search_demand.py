"""Keywords that users searched, for sources that can only be crawled one keyword at a time."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import Select, and_, bindparam, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.clock import get_current_time
from stallwatch.game_server import GameServer
from stallwatch.keyed_hash import hash_client_address
from stallwatch.market.bulk_sql import get_table, upsert_rows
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

_IS_SERVER = SearchDemand.server == bindparam("server")
_IS_KEYWORD = SearchDemand.normalized_keyword == bindparam("keyword")
_IS_OWN = SearchDemand.requester_hash == bindparam("requester")
_IS_PENDING = SearchDemand.requested_at > bindparam("lapse_cutoff")
# Search-as-you-type sends each prefix of a name, and only the last one is worth a crawl. The final
# character is ignored, since a Korean syllable changes while it is typed.
_IS_TYPED_PREFIX = _IS_OWN & func.starts_with(
    bindparam("keyword"), func.left(SearchDemand.normalized_keyword, -1)
)
_DELETE_TYPED_PREFIXES = delete(get_table(SearchDemand)).where(_IS_SERVER, _IS_TYPED_PREFIX)


def _build_queue_state_statement() -> Select[bool, bool]:
    """Select whether a keyword is pending, and whether it needs a crawl and fits in the queue."""
    is_fresh = SearchDemand.crawled_at > bindparam("stale_cutoff")
    is_kept = _IS_PENDING & ~_IS_TYPED_PREFIX
    can_queue = and_(
        func.count().filter(_IS_KEYWORD, _IS_PENDING | is_fresh) == 0,
        func.count().filter(is_kept) < MAX_PENDING_PER_SERVER,
        func.count().filter(is_kept, _IS_OWN) < MAX_PENDING_PER_CLIENT,
    )
    is_pending = func.count().filter(_IS_KEYWORD, _IS_PENDING) > 0
    return select(is_pending, can_queue).where(_IS_SERVER, _IS_KEYWORD | _IS_PENDING)


_SELECT_QUEUE_STATE = _build_queue_state_statement()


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

    requester_hash = hash_client_address(client_address, settings=settings)
    now = get_current_time()
    values = {
        "server": server,
        "keyword": normalized_keyword,
        "requester": requester_hash,
        "lapse_cutoff": now - DEMAND_LIFETIME,
        "stale_cutoff": now - timedelta(seconds=settings.crawl_poll_interval_seconds),
    }
    is_pending, can_queue = (await session.execute(_SELECT_QUEUE_STATE, values)).one()
    if can_queue:
        # Checked again under a lock, so that concurrent searches cannot exceed the bounds together.
        await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"demand:{server}"))))
        is_pending, can_queue = (await session.execute(_SELECT_QUEUE_STATE, values)).one()
    if not can_queue:
        return is_pending

    await session.execute(_DELETE_TYPED_PREFIXES, values)
    row = {
        "server": server,
        "normalized_keyword": normalized_keyword,
        "keyword": keyword,
        "requested_at": now,
        "requester_hash": requester_hash,
    }
    await upsert_rows(session, SearchDemand, [row])
    await publish_signal(session, Channel.CRAWL_REQUESTED, server)
    return True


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
