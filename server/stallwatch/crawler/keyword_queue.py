"""Chooses the keywords that an item_deal source is searched for next."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.alerts.rule_keywords import list_rule_keywords
from stallwatch.crawler.models import TargetKind
from stallwatch.crawler.schedule import REFRESH_INTERVAL, select_due_keys
from stallwatch.game_server import GameServer
from stallwatch.market.matching import parse_query
from stallwatch.market.search_demand import list_pending_demands
from stallwatch.normalization import normalize_text
from stallwatch.settings import Settings

# Each class has its own share of a round, so none can starve another.
ALERT_KEYWORDS_PER_ROUND = 3
SEARCH_KEYWORDS_PER_ROUND = 2
SEED_KEYWORDS_PER_ROUND = 1


@dataclass(frozen=True)
class KeywordTask:
    keyword: str
    has_alert_rule: bool


async def plan_round(
    session: AsyncSession, *, server: GameServer, settings: Settings
) -> list[KeywordTask]:
    """Return the next due keywords: those of alert rules, then users' searches, then seeds."""

    async def select_due(keywords: dict[str, str], interval: timedelta) -> list[str]:
        return await select_due_keys(
            session, server=server, kind=TargetKind.KEYWORD, keys=keywords, interval=interval
        )

    alerts, searches, seeds = await _load_keyword_classes(session, server, settings)
    poll_interval = timedelta(seconds=settings.crawl_poll_interval_seconds)
    keys = [
        *(await select_due(alerts, poll_interval))[:ALERT_KEYWORDS_PER_ROUND],
        *list(searches)[:SEARCH_KEYWORDS_PER_ROUND],
        *(await select_due(seeds, REFRESH_INTERVAL))[:SEED_KEYWORDS_PER_ROUND],
    ]
    spellings = seeds | searches | alerts
    return [KeywordTask(spellings[key], key in alerts) for key in dict.fromkeys(keys)]


async def plan_full_pass(
    session: AsyncSession, *, server: GameServer, settings: Settings
) -> list[KeywordTask]:
    """Return every keyword of all three classes, due or not."""
    alerts, searches, seeds = await _load_keyword_classes(session, server, settings)
    keywords = alerts | searches | seeds
    return [KeywordTask(keyword, key in alerts) for key, keyword in keywords.items()]


async def _load_keyword_classes(
    session: AsyncSession, server: GameServer, settings: Settings
) -> tuple[dict[str, str], dict[str, str], dict[str, str]]:
    rule_keywords = await list_rule_keywords(session, server=server)
    demands = await list_pending_demands(session, server=server)
    return (
        _index_by_normalized_text(rule.keyword for rule in rule_keywords),
        _index_by_normalized_text(demand.keyword for demand in demands),
        _index_by_normalized_text(parse_query(seed).text for seed in settings.crawl_seed_keywords),
    )


def _index_by_normalized_text(keywords: Iterable[str]) -> dict[str, str]:
    return {key: keyword for keyword in keywords if (key := normalize_text(keyword))}
