"""In-game broadcast lines."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta

from pydantic import TypeAdapter
from sqlalchemy import delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.clock import get_current_time
from stallwatch.game_server import GameServer
from stallwatch.market.field_types import ExternalId
from stallwatch.market.ingest_schemas import MegaphoneInput
from stallwatch.market.match_queue import queue_megaphones
from stallwatch.market.models import Megaphone
from stallwatch.market.write_lock import lock_market
from stallwatch.normalization import normalize_text
from stallwatch.pagination import PageParameters, Timestamp, decode_cursor, split_page
from stallwatch.signals import Channel, publish_signal

MEGAPHONE_RETENTION = timedelta(days=7)

_SORT_KEY: TypeAdapter[tuple[datetime, str]] = TypeAdapter(tuple[Timestamp, ExternalId])


async def ingest_megaphones(session: AsyncSession, *, megaphones: Iterable[MegaphoneInput]) -> int:
    """Store and queue the lines whose ids are new, and return their count."""
    now = get_current_time()
    rows_by_server = defaultdict(list)
    for line in megaphones:
        derived_columns = {"normalized_text": normalize_text(line.text), "seen_at": now}
        rows_by_server[line.server].append(line.model_dump(by_alias=False) | derived_columns)

    new_count = 0
    for server, rows in sorted(rows_by_server.items()):
        await lock_market(session, server)
        statement = insert(Megaphone).on_conflict_do_nothing().returning(Megaphone.id)
        if new_ids := (await session.scalars(statement, rows)).all():
            await queue_megaphones(session, server=server, megaphone_ids=new_ids)
            await publish_signal(session, Channel.MARKET_CHANGED, server)
            new_count += len(new_ids)
    return new_count


async def fetch_megaphone_page(
    session: AsyncSession, *, server: GameServer, query: str, page: PageParameters
) -> tuple[Sequence[Megaphone], str | None]:
    """Return the lines whose text contains `query`, newest first, and the next page's cursor."""
    statement = select(Megaphone).where(Megaphone.server == server)
    if keyword := normalize_text(query):
        statement = statement.where(func.strpos(Megaphone.normalized_text, keyword) > 0)
    if page.cursor:
        last_key = decode_cursor(page.cursor, _SORT_KEY)
        statement = statement.where(tuple_(Megaphone.seen_at, Megaphone.id) < last_key)
    statement = statement.order_by(Megaphone.seen_at.desc(), Megaphone.id.desc())
    lines = (await session.scalars(statement.limit(page.limit + 1))).all()
    return split_page(lines, limit=page.limit, get_sort_key=lambda line: (line.seen_at, line.id))


async def delete_old_megaphones(session: AsyncSession) -> None:
    cutoff = get_current_time() - MEGAPHONE_RETENTION
    await session.execute(delete(Megaphone).where(Megaphone.seen_at < cutoff))
