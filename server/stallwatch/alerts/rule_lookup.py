"""Finds the enabled rules whose keyword or item occurs in a batch of texts.

Each batch reads the rules table. No process caches rules, so none can match on a stale set.
"""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass, fields
from datetime import datetime
from uuid import UUID

from sqlalchemy import Text, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.models import Locale, User
from stallwatch.alerts.models import AlertRule, AlertType
from stallwatch.alerts.rule_terms import get_item_lookup_key, list_text_lookup_keys
from stallwatch.game_server import GameServer

# Each character costs up to 12 index probes. Past this total, one scan of the rules is cheaper.
MAX_INDEXED_TEXT_LENGTH = 5000


@dataclass(slots=True, eq=False)
class CandidateRule:
    id: UUID
    user_id: UUID
    locale: Locale
    type: AlertType
    lookup_key: str
    normalized_keyword: str
    max_price: int | None
    required_refine: int
    required_slots: int | None
    min_discount_percent: int | None
    active_since: datetime


class RuleLookup:
    def __init__(self, rules: Iterable[CandidateRule]) -> None:
        self._rules_by_key: dict[str, list[CandidateRule]] = defaultdict(list)
        self._rules_by_text: dict[str, set[CandidateRule]] = {}
        for rule in rules:
            self._rules_by_key[rule.lookup_key].append(rule)

    def find_rules(
        self, normalized_texts: Iterable[str], item_id: int | None = None
    ) -> set[CandidateRule]:
        """Return the rules for `item_id`, and those whose keyword is in one of the texts."""
        item_rules = self._rules_by_key.get(get_item_lookup_key(item_id), []) if item_id else []
        return set(item_rules).union(*map(self._find_keyword_rules, normalized_texts))

    def _find_keyword_rules(self, text: str) -> set[CandidateRule]:
        if text not in self._rules_by_text:
            self._rules_by_text[text] = {
                rule
                for key in self._rules_by_key.keys() & list_text_lookup_keys(text)
                for rule in self._rules_by_key[key]
                if rule.normalized_keyword in text
            }
        return self._rules_by_text[text]


async def load_rule_lookup(
    session: AsyncSession,
    *,
    server: GameServer,
    rule_types: Collection[AlertType],
    normalized_texts: Iterable[str],
    item_ids: Iterable[int] = (),
) -> RuleLookup:
    """Load at least the rules that can match any of `normalized_texts` or `item_ids`."""
    columns = [
        User.locale if field.name == "locale" else getattr(AlertRule, field.name)
        for field in fields(CandidateRule)
    ]
    statement = (
        select(*columns)
        .select_from(AlertRule)
        .join(User)
        .where(AlertRule.enabled, AlertRule.server == server, AlertRule.type.in_(rule_types))
    )
    texts = set(normalized_texts)
    if sum(map(len, texts)) <= MAX_INDEXED_TEXT_LENGTH:
        keys = set(map(get_item_lookup_key, item_ids)).union(*map(list_text_lookup_keys, texts))
        key_rows = select(func.unnest(literal(list(keys), ARRAY(Text))))
        statement = statement.where(AlertRule.lookup_key.in_(key_rows))
    rows = await session.execute(statement)
    return RuleLookup(CandidateRule(*row) for row in rows.all())
