"""Parses the vending pages of FluxCP. docs/stall-sources.md describes them."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar

from bs4 import BeautifulSoup, Tag

from stallwatch.crawler.errors import SourceError
from stallwatch.crawler.markup import (
    find_data_rows,
    get_text,
    parse_html,
    parse_integer,
    parse_table_rows,
    require_match,
)

ResultT = TypeVar("ResultT")
# The cells of one row, by case-folded column header.
Cells = dict[str, Tag]

VENDOR_COLUMNS = ("vendor id", "vendor name", "title", "map", "x", "y")
SLOT_COLUMNS = ("slot 1", "slot 2", "slot 3", "slot 4")
SHOP_COLUMNS = ("id", "name", "refine", "slots", *SLOT_COLUMNS, "price", "amount")
OPTIONS_COLUMN = "random options"

_TOTALS = re.compile(r"total of (\d{1,9}) record\(s\) across (\d{1,9}) page")
_SHOP_HEADING = re.compile(r"^[^\[]*\[(.+)\]$")
_LOCATION = re.compile(r"^(\S+), ?(\d{1,4}), ?(\d{1,4})$")
_LINKED_ITEM_ID = re.compile(r"(?:[?&]id=|/id/)(\d{1,9})\b")
_REFINE = re.compile(r"^\+?(\d{1,2})$")
_SLOT_COUNT = re.compile(r"^(?:\[(\d)\])?$")
_CRAFT_TEXT = re.compile(r"^(?:(?:Very )+Strong )?(?P<maker>.*)'s(?: (?P<element>\w+))?$")


@dataclass(frozen=True)
class Vendor:
    id: int
    seller_name: str
    title: str
    map_code: str
    x: int
    y: int


@dataclass(frozen=True)
class VendorList:
    vendors: list[Vendor]
    total_count: int
    page_count: int


@dataclass(frozen=True)
class SlotItem:
    """A card or an enchant: the page shows both alike."""

    item_id: int
    name: str


@dataclass(frozen=True)
class ShopRow:
    item_id: int
    # Empty for an item that the panel's database lacks.
    item_name: str
    refine: int
    slots: int
    slot_items: tuple[SlotItem, ...]
    options: tuple[str, ...]
    # "Unknown" for an item whose maker's character was deleted.
    maker_name: str | None
    element: str | None
    price: int
    quantity: int


@dataclass(frozen=True)
class Shop:
    seller_name: str
    title: str
    map_code: str | None
    x: int | None
    y: int | None
    rows: list[ShopRow]


def parse_vendor_list(html: str) -> VendorList:
    document = parse_html(html)
    table = document.find("table", class_="horizontal-table")
    if table is None:
        _require_notice(document, "No Vendors found")
        return VendorList(vendors=[], total_count=0, page_count=0)

    summary = " ".join(map(get_text, document.find_all("p", class_="info-text")))
    totals = _TOTALS.search(summary)
    if totals is None:
        raise SourceError("The vendor list has no totals in p.info-text")
    vendors = _parse_table(table, VENDOR_COLUMNS, _parse_vendor)
    return VendorList(vendors=vendors, total_count=int(totals[1]), page_count=int(totals[2]))


def parse_shop(html: str) -> Shop | None:
    """Return the shop, or None if it has closed or is empty."""
    document = parse_html(html)
    table = document.find("table", class_="horizontal-table")
    if table is None:
        _require_notice(document, "No Vendor found", "No Items found")
        return None

    # The page's own header is used, since a vendor id can pass to another seller at any time.
    heading = table.find_previous("h2")
    seller = _SHOP_HEADING.search(get_text(heading)) if heading else None
    if heading is None or seller is None:
        raise SourceError("The shop page has no heading with the seller's name")
    title = heading.find_next("h3")
    location_heading = heading.find_next("h4")
    location = _LOCATION.search(get_text(location_heading)) if location_heading else None
    return Shop(
        seller_name=seller[1],
        title=get_text(title) if title else "",
        map_code=location[1] if location else None,
        x=int(location[2]) if location else None,
        y=int(location[3]) if location else None,
        rows=_parse_table(table, SHOP_COLUMNS, _parse_shop_row),
    )


def _require_notice(document: BeautifulSoup, *notices: str) -> None:
    if not any(get_text(paragraph).startswith(notices) for paragraph in document.find_all("p")):
        raise SourceError(
            "The page has no table.horizontal-table; it may be a challenge, login or error page"
        )


def _parse_table(
    table: Tag, required_columns: tuple[str, ...], parse_cells: Callable[[Cells], ResultT]
) -> list[ResultT]:
    # A sorted column's header ends in an arrow.
    columns = [get_text(header).rstrip(" ▲▼").casefold() for header in table.find_all("th")]
    if missing_columns := [column for column in required_columns if column not in columns]:
        raise SourceError(f"The table lacks the columns {', '.join(missing_columns)}")

    def parse_row(row: Tag) -> ResultT:
        cells = row.find_all("td", recursive=False)
        if len(cells) != len(columns):
            raise ValueError(f"row has {len(cells)} cells for {len(columns)} columns")
        return parse_cells(dict(zip(columns, cells, strict=True)))

    return parse_table_rows(find_data_rows(table), parse_row)


def _parse_integer_cell(cells: Cells, column: str) -> int:
    return parse_integer(get_text(cells[column]), field=column)


def _parse_vendor(cells: Cells) -> Vendor:
    return Vendor(
        id=_parse_integer_cell(cells, "vendor id"),
        seller_name=get_text(cells["vendor name"]),
        title=get_text(cells["title"]),
        map_code=get_text(cells["map"]),
        x=_parse_integer_cell(cells, "x"),
        y=_parse_integer_cell(cells, "y"),
    )


def _parse_shop_row(cells: Cells) -> ShopRow:
    # The refine cell holds the level in `strong`, then a crafted item's maker and element.
    refine_tag = cells["refine"].find("strong")
    refine_text = get_text(refine_tag.extract()) if refine_tag else "0"
    craft_text = get_text(cells["refine"])
    craft = require_match(_CRAFT_TEXT, craft_text, field="refine") if craft_text else None
    option_tags = cells[OPTIONS_COLUMN].find_all("li") if OPTIONS_COLUMN in cells else ()
    return ShopRow(
        item_id=_parse_integer_cell(cells, "id"),
        item_name=get_text(cells["name"].find("a") or cells["name"]),
        refine=int(require_match(_REFINE, refine_text, field="refine")[1]),
        slots=int(require_match(_SLOT_COUNT, get_text(cells["slots"]), field="slots")[1] or 0),
        slot_items=tuple(
            _parse_slot_link(link) for column in SLOT_COLUMNS if (link := cells[column].find("a"))
        ),
        options=tuple(filter(None, map(get_text, option_tags))),
        maker_name=craft["maker"].strip() if craft else None,
        element=craft["element"] if craft else None,
        price=parse_integer(get_text(cells["price"]).removesuffix("z").rstrip(), field="price"),
        quantity=_parse_integer_cell(cells, "amount"),
    )


def _parse_slot_link(link: Tag) -> SlotItem:
    item_id = require_match(_LINKED_ITEM_ID, str(link.get("href")), field="slot link")[1]
    return SlotItem(item_id=int(item_id), name=get_text(link))
