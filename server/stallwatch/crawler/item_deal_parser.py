"""Parses the pages of the publisher's stall search. docs/stall-sources.md describes them."""

import re
from dataclasses import dataclass

from bs4 import BeautifulSoup, Tag

from stallwatch.crawler.errors import SourceError
from stallwatch.crawler.markup import (
    find_data_rows,
    get_text,
    parse_html,
    parse_integer,
    parse_table_rows,
    require_match,
    require_tag,
)

MAINTENANCE_BODY = "checkOutMsg"
BLANK_VALUES = ("", "-", "없음")

_VIEW_CALL = re.compile(
    r"CallItemDealView\(\s*(\d{1,9})\s*,\s*(\d{1,9})\s*,\s*['\"](\d{1,32})['\"]"
)
_ICON_FILE_NAME = re.compile(r"/(\d{1,9})\.\w+(?:\?|$)")
_FULL_NAME = re.compile(
    r"^(?:\[(?P<grade>[A-Z]+)\] ?)?(?:\+(?P<refine>20|1?\d) ?)?"
    r"(?P<name>.+?) ?(?:\[(?P<slots>\d)\])?$"
)
_LAST_PAGE_ARGUMENT = re.compile(r",\s*(\d{1,6})\s*\)[;\s]*$")
_TOTAL_COUNT = re.compile(r"\d[\d,]{0,10}")
_LAST_PARENTHESES = re.compile(r"\(([^()]*)\)$")

# The site does not escape stall titles, and a parser would read `<sale>` or `<!--` as markup.
_LIST_TITLE_CELL = re.compile(
    r"(<td\s[^<>]{0,80}\bshop\b[^<>]{0,80}>)(.{0,400}?)(?=</td>\s*</tr>)", re.DOTALL | re.IGNORECASE
)
_DETAIL_TITLE_CELL = re.compile(
    r"([노상]점 이름\s*</th>\s*<td[^<>]{0,80}>)(.{0,400}?)(?=</td>\s*<(?:/tr|th))",
    re.DOTALL | re.IGNORECASE,
)
_INLINE_TAG = re.compile(r"</?(?:span|strong|em)\b[^<>]*>")
# An entity is decoded only with its semicolon, so that a raw "A&copy" stays as typed.
_RAW_AMPERSAND = re.compile(r"&(?!#?\w+;)")
# Cannot occur in parsed text: the HTML parser drops or replaces it.
_ENTRY_SEPARATOR = "\x00"


@dataclass(frozen=True)
class ItemDealRow:
    world_id: int
    map_id: int
    listing_id: str
    item_id: int
    item_name: str
    grade: str | None
    refine: int
    slots: int
    quantity: int
    price: int
    is_sale: bool
    stall_title: str


@dataclass(frozen=True)
class ItemDealList:
    rows: list[ItemDealRow]
    total_count: int
    last_page_number: int


@dataclass(frozen=True)
class ItemDealDetail:
    map_code: str | None
    seller_name: str | None
    slot_names: list[str]
    options: list[str]
    element: str | None
    maker_name: str | None


def parse_list_page(html: str) -> ItemDealList:
    document = _parse_document(_LIST_TITLE_CELL.sub(_escape_cell, html))
    table = document.find("table", class_="dealList")
    if table is None:
        raise SourceError("The page has no table.dealList; it may be a challenge or an error page")
    if table.find("td", class_="noList"):
        return ItemDealList(rows=[], total_count=0, last_page_number=1)

    rows = parse_table_rows(find_data_rows(table), _parse_row)
    summary = document.find(id="searchResult")
    total_match = _TOTAL_COUNT.search(get_text(summary)) if summary else None
    last_link = document.find("a", class_="pageNav_last")
    last_page_match = _LAST_PAGE_ARGUMENT.search(str(last_link.get("href"))) if last_link else None
    return ItemDealList(
        rows=rows,
        total_count=int(total_match[0].replace(",", "")) if total_match else len(rows),
        # The link is absent from a one-page result and from the last page.
        last_page_number=int(last_page_match[1]) if last_page_match else 1,
    )


def parse_detail_page(html: str) -> ItemDealDetail:
    document = _parse_document(_DETAIL_TITLE_CELL.sub(_escape_detail_cell, html))
    cells = {
        get_text(header): cell
        for header in document.find_all("th")
        if (cell := header.find_next_sibling("td"))
    }
    stall_cell = cells.get("노점 이름") or cells.get("상점 이름")
    if stall_cell is None:
        raise SourceError("The page has no detail table; it may be a challenge or an error page")
    return ItemDealDetail(
        map_code=_get_last_parenthesized_text(cells.get("서버")),
        seller_name=_get_last_parenthesized_text(stall_cell),
        slot_names=_get_values(cells.get("슬롯정보")),
        options=_get_values(cells.get("랜덤옵션")),
        element=" ".join(_get_values(cells.get("속성"))) or None,
        maker_name=" ".join(_get_values(cells.get("제조자"))) or None,
    )


def _escape_cell(match: re.Match[str]) -> str:
    return match[1] + _RAW_AMPERSAND.sub("&amp;", match[2]).replace("<", "&lt;")


def _escape_detail_cell(match: re.Match[str]) -> str:
    # No detail page was seen, so the cell may hold real inline markup besides the raw title.
    return match[1] + _INLINE_TAG.sub("", match[2]).replace("<", "&lt;")


def _parse_document(html: str) -> BeautifulSoup:
    if html.strip("\ufeff \t\r\n") == MAINTENANCE_BODY:
        raise SourceError("The site is under maintenance")
    return parse_html(html)


def _parse_row(row: Tag) -> ItemDealRow:
    item_cell = require_tag(row, "td", "item")
    link = require_tag(item_cell, "a")
    icon = require_tag(item_cell, "img")
    shop_cell = require_tag(row, "td", "shop")
    kinds = {"sale", "buy"}.intersection(shop_cell.get_attribute_list("class"))
    if len(kinds) != 1:
        raise ValueError("td.shop must have either the class sale or the class buy")

    view_call = require_match(_VIEW_CALL, f"{link.get('onclick')} {link.get('href')}", field="link")
    full_name = " ".join(str(icon.get("alt", "")).split())
    name_parts = require_match(_FULL_NAME, full_name, field="item name")
    return ItemDealRow(
        world_id=int(view_call[1]),
        map_id=int(view_call[2]),
        listing_id=view_call[3],
        item_id=int(require_match(_ICON_FILE_NAME, str(icon.get("src")), field="icon")[1]),
        item_name=name_parts["name"],
        grade=name_parts["grade"],
        refine=int(name_parts["refine"] or 0),
        slots=int(name_parts["slots"] or 0),
        quantity=parse_integer(get_text(require_tag(row, "td", "quantity")), field="quantity"),
        price=parse_integer(get_text(require_tag(row, "td", "price")), field="price"),
        is_sale="sale" in kinds,
        stall_title=shop_cell.get_text().strip(),
    )


def _get_last_parenthesized_text(cell: Tag | None) -> str | None:
    match = _LAST_PARENTHESES.search(get_text(cell)) if cell else None
    text = match[1].strip() if match else ""
    return None if text in BLANK_VALUES else text


def _get_values(cell: Tag | None) -> list[str]:
    """Return the entries of a list cell: list items, blocks or lines that end in `br`."""
    if cell is None:
        return []
    for separator in cell.find_all(["li", "br", "p", "div"]):
        separator.insert_before(_ENTRY_SEPARATOR)
    values = (" ".join(line.split()) for line in cell.get_text().split(_ENTRY_SEPARATOR))
    return [value for value in values if value not in BLANK_VALUES]
