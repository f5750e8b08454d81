"""The form in which a rule's keyword is indexed and compared.

A keyword occurs in a text only if the keyword's prefix is one of the text's substrings. Rules are
indexed by that prefix, so matching a text reads only the rules that may fire on it.
"""

from dataclasses import dataclass

from stallwatch.alerts.models import AlertType
from stallwatch.alerts.schemas import AlertConditions
from stallwatch.errors import InvalidFieldError
from stallwatch.market.matching import parse_query
from stallwatch.normalization import normalize_text

LOOKUP_KEY_LENGTH = 12
ITEM_RULE_TYPES = (AlertType.LISTING, AlertType.OUTFIT)


@dataclass(frozen=True)
class RuleTerms:
    # The keyword as typed, without `+7` and `[4]`.
    search_text: str
    normalized_keyword: str
    lookup_key: str
    required_refine: int
    required_slots: int | None


def get_item_lookup_key(item_id: int) -> str:
    # Normalized text has no spaces, so this key never equals a keyword's.
    return f"item {item_id}"


def list_text_lookup_keys(normalized_text: str) -> set[str]:
    """Return the lookup key of every keyword that can occur in `normalized_text`."""
    return {
        normalized_text[start : start + length]
        for start in range(len(normalized_text))
        for length in range(1, LOOKUP_KEY_LENGTH + 1)
    }


def parse_rule_terms(conditions: AlertConditions) -> RuleTerms:
    search_text, refine, slots = conditions.keyword, None, None
    if conditions.type in ITEM_RULE_TYPES:
        query = parse_query(conditions.keyword)
        search_text, refine, slots = query.text, query.refine, query.slots
    normalized_keyword = normalize_text(search_text)
    if not normalized_keyword:
        raise InvalidFieldError("keyword", "must contain a name besides a refine or slot count")
    item_id = conditions.item_id
    return RuleTerms(
        search_text=search_text,
        normalized_keyword=normalized_keyword,
        lookup_key=get_item_lookup_key(item_id)
        if item_id
        else normalized_keyword[:LOOKUP_KEY_LENGTH],
        required_refine=max(refine or 0, conditions.min_refine or 0),
        required_slots=slots,
    )
