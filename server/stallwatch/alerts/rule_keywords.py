"""The keywords that enabled rules wait for. The crawler searches for them first."""

from typing import NamedTuple

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.alerts.models import AlertRule
from stallwatch.alerts.rule_terms import ITEM_RULE_TYPES
from stallwatch.game_server import GameServer


class RuleKeyword(NamedTuple):
    # One of the spellings that users typed, without `+7` and `[4]`.
    keyword: str
    normalized_keyword: str
    rule_count: int


async def list_rule_keywords(session: AsyncSession, *, server: GameServer) -> list[RuleKeyword]:
    """Return the keywords of the enabled listing and outfit rules, most rules first."""
    spelling = func.mode().within_group(AlertRule.search_text)
    rows = await session.execute(
        select(spelling, AlertRule.normalized_keyword, func.count())
        .where(AlertRule.server == server, AlertRule.enabled, AlertRule.type.in_(ITEM_RULE_TYPES))
        .group_by(AlertRule.normalized_keyword)
        .order_by(func.count().desc(), AlertRule.normalized_keyword)
    )
    return [RuleKeyword(*row) for row in rows]
