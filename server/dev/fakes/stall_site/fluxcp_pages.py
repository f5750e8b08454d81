"""Renders stalls with the structure of FluxCP's vending pages."""

import math
from collections.abc import Iterable, Sequence
from html import escape

from dev.fakes.stall_site.stalls import Stall, StallListing

VENDORS_PER_PAGE = 20
VENDOR_HEADERS = ("Vendor ID ▲", "Vendor Name", "Title", "Map", "X", "Y", "Gender")
SLOT_HEADERS = ("Slot 1", "Slot 2", "Slot 3", "Slot 4")
SHOP_HEADERS = ("ID", "Name", "Refine", "Slots", *SLOT_HEADERS, "Random options", "Price", "Amount")
EMPTY_CELL = '<span class="not-applicable">None</span>'


def render_vendor_list(stalls: Sequence[Stall], page_number: int) -> str:
    start_index = (page_number - 1) * VENDORS_PER_PAGE
    page_stalls = stalls[start_index : start_index + VENDORS_PER_PAGE]
    if not page_stalls:
        return _render_document("<h2>Vendors</h2><p>No Vendors found.</p>")
    page_count = math.ceil(len(stalls) / VENDORS_PER_PAGE)
    totals = f"Found a total of {len(stalls)} record(s) across {page_count} page(s)."
    table = _render_table(VENDOR_HEADERS, map(_render_vendor_cells, page_stalls))
    return _render_document(f'<h2>Vendors</h2><p class="info-text">{totals}</p>{table}')


def render_shop(stall: Stall | None) -> str:
    if stall is None:
        return _render_document("<h2>No Vendor Found.</h2><p>No Vendor found.</p>")
    header = (
        f"<h2>Vending Items Of [{escape(stall.seller_name)}]</h2>"
        f"<h3>{escape(stall.title)}</h3><h4>{escape(stall.map_code)}, {stall.x}, {stall.y}</h4>"
    )
    if not stall.listings:
        return _render_document(f"{header}<p>No Items found.</p>")
    table = _render_table(SHOP_HEADERS, map(_render_listing_cells, stall.listings))
    return _render_document(header + table)


def _render_document(content: str) -> str:
    head = '<head><meta charset="utf-8"><title>Control panel</title></head>'
    return f"<html>{head}<body>\n{content}\n</body></html>"


def _render_table(headers: Sequence[str], rows: Iterable[list[str]]) -> str:
    head = "".join(f"<th>{header}</th>" for header in headers)
    body = "\n".join(f"<tr>{''.join(f'<td>{cell}</td>' for cell in row)}</tr>" for row in rows)
    return (
        f'<table class="horizontal-table"><thead><tr>{head}</tr></thead>\n'
        f"<tbody>{body}</tbody></table>"
    )


def _render_vendor_cells(stall: Stall) -> list[str]:
    return [
        f'<a href="/?module=vending&action=viewshop&id={stall.vendor_id}">{stall.vendor_id}</a>',
        escape(stall.seller_name),
        escape(stall.title),
        escape(stall.map_code),
        str(stall.x),
        str(stall.y),
        "F" if stall.vendor_id % 2 else "M",
    ]


def _render_item_link(item_id: int, text: str) -> str:
    return f'<a href="/?module=item&action=view&id={item_id}">{escape(text)}</a>'


def _render_listing_cells(listing: StallListing) -> list[str]:
    name = _render_item_link(listing.item_id, listing.item_name)
    refine = f"<strong>{listing.refine}</strong>" if listing.refine else ""
    if listing.maker_name:
        name += escape(f" Of {listing.maker_name}")
        refine += escape(f" {listing.maker_name}'s {listing.element or ''}")
    # FluxCP never shows the content of the fourth slot.
    slot_cells = [_render_item_link(item.item_id, item.name) for item in listing.slot_items[:3]]
    slot_cells += [EMPTY_CELL] * (len(SLOT_HEADERS) - len(slot_cells))
    options = "".join(f"<li>{escape(option)}</li>" for option in listing.options)
    return [
        _render_item_link(listing.item_id, str(listing.item_id)),
        name,
        refine,
        f"[{listing.slots}]" if listing.slots else "",
        *slot_cells,
        f"<ul>{options}</ul>" if options else EMPTY_CELL,
        f"{listing.price:,} z".replace(",", " "),
        str(listing.quantity),
    ]
