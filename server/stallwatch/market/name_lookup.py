"""Substring lookup in `search_names`.

pg_trgm cannot serve a keyword of one or two characters, which is a normal length in Korean, so
names are indexed by their characters and character pairs.
"""

from sqlalchemy import ColumnElement, and_, bindparam, func

from stallwatch.market.models import SearchName


def list_bigrams(text: str) -> list[str]:
    return [text[index : index + 2] for index in range(len(text) - 1)]


def list_name_ngrams(normalized_name: str) -> list[str]:
    return sorted({*normalized_name, *list_bigrams(normalized_name)})


def build_contains_condition(parameter_name: str) -> ColumnElement[bool]:
    """Match the names that contain a keyword. Bind it with `bind_keyword`."""
    return and_(
        SearchName.ngrams.contains(bindparam(f"{parameter_name}_ngrams")),
        func.strpos(SearchName.normalized_name, bindparam(parameter_name)) > 0,
    )


def bind_keyword(parameter_name: str, keyword: str) -> dict[str, object]:
    """Return the parameter values for a normalized `keyword`, or none for an empty one."""
    if not keyword:
        return {}
    return {parameter_name: keyword, f"{parameter_name}_ngrams": list_bigrams(keyword) or [keyword]}
