"""HTML reading that the parsers of both formats share."""

import re
import unicodedata
from collections.abc import Callable, Sequence
from typing import TypeVar

import structlog
from bs4 import BeautifulSoup, Tag

from stallwatch.crawler.errors import SourceError

RowT = TypeVar("RowT")
ResultT = TypeVar("ResultT")

# Digits, or groups of three behind one kind of thousands separator. "1.5" does not match.
_INTEGER_PATTERN = re.compile(r"[0-9]{1,18}|[0-9]{1,3}([,. ])[0-9]{3}(?:\1[0-9]{3}){0,4}")

logger = structlog.get_logger()


def parse_html(html: str) -> BeautifulSoup:
    # The prefix keeps Beautiful Soup from warning that a short body resembles a URL or XML.
    return BeautifulSoup(f"<!doctype html>{unicodedata.normalize('NFC', html)}", "lxml")


def get_text(tag: Tag) -> str:
    """Return the text of `tag` with each run of whitespace reduced to one space."""
    return " ".join(tag.get_text().split())


def require_tag(parent: Tag, name: str, class_name: str | None = None) -> Tag:
    tag = parent.find(name, class_=class_name) if class_name else parent.find(name)
    if tag is None:
        raise ValueError(f"missing element {name}{f'.{class_name}' if class_name else ''}")
    return tag


def require_match(pattern: re.Pattern[str], text: str, *, field: str) -> re.Match[str]:
    match = pattern.search(text)
    if match is None:
        raise ValueError(f"{field} has an unknown form: {text[:80]!r}")
    return match


def parse_integer(text: str, *, field: str) -> int:
    if not _INTEGER_PATTERN.fullmatch(text):
        raise ValueError(f"{field} is not an integer: {text[:80]!r}")
    return int(re.sub(r"[,. ]", "", text))


def find_data_rows(table: Tag) -> list[Tag]:
    """Return the rows of `table` that have a non-empty `td`."""
    rows = table.find_all("tr")
    return [row for row in rows if row.td is not None and row.get_text(strip=True)]


def convert_valid_rows(rows: Sequence[RowT], convert: Callable[[RowT], ResultT]) -> list[ResultT]:
    """Convert `rows`, logging and skipping each one for which `convert` raises ValueError."""
    results = []
    for row_index, row in enumerate(rows):
        try:
            results.append(convert(row))
        except ValueError as error:
            logger.warning("crawl_row_skipped", row_index=row_index, reason=str(error))
    return results


def parse_table_rows(rows: Sequence[Tag], parse_row: Callable[[Tag], ResultT]) -> list[ResultT]:
    """Parse the valid `rows`. Several rows without a valid one mean that the layout changed."""
    results = convert_valid_rows(rows, parse_row)
    if not results and len(rows) != 1:
        raise SourceError(f"The table has no readable row among {len(rows)}")
    return results
