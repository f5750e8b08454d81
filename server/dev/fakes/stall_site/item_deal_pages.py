"""Renders stalls with the structure of the publisher's stall search."""

import math
from collections.abc import Iterable, Sequence
from html import escape

from dev.fakes.stall_site.stalls import Stall, StallListing

WORLD_ID = 129
WORLD_NAME = "바포메트"
MAP_ID = 2023
ROWS_PER_PAGE = 10
VISIBLE_NAME_LENGTH = 20


def render_search(stalls: Iterable[Stall], keyword: str, page_number: int) -> str:
    """Render the listings whose full name contains `keyword`. An empty one matches nothing."""
    matches = [
        (stall, listing)
        for stall in stalls
        for listing in stall.listings
        if keyword and keyword.casefold() in _format_full_name(listing).casefold()
    ]
    matches.sort(key=lambda match: match[1].price)
    start_index = (page_number - 1) * ROWS_PER_PAGE
    page_matches = matches[start_index : start_index + ROWS_PER_PAGE]
    rows = "\n".join(_render_row(*match, page_number) for match in page_matches)
    total = f"<strong>{len(matches)}건</strong>" if matches else "없음"
    empty_row = '<tr><td class="noList" colspan="5">결과 없음</td></tr>'
    return (
        f'<p id="searchResult">검색결과 : {total}</p>\n<table class="dealList">'
        "<thead><tr><th>서버</th><th>아이템</th><th>수량</th><th>가격</th><th>노점</th></tr></thead>\n"
        f"<tbody>{rows or empty_row}</tbody></table>\n"
        f"{_render_pager(keyword, page_number, math.ceil(len(matches) / ROWS_PER_PAGE))}"
    )


def render_detail(stall: Stall, listing: StallListing) -> str:
    slot_names = [item.name for item in listing.slot_items]
    return (
        "<table>\n"
        f"<tr><th>서버</th><td>{WORLD_NAME}({escape(stall.map_code)})</td></tr>\n"
        f"<tr><th>노점 이름</th><td>{stall.title}({escape(stall.seller_name)})</td></tr>\n"
        f"<tr><th>속성</th><td>{listing.element or '-'}</td>"
        f"<th>제조자</th><td>{escape(listing.maker_name or '-')}</td></tr>\n"
        f"<tr><th>슬롯정보</th><td>{_render_entries(slot_names)}</td></tr>\n"
        f"<tr><th>랜덤옵션</th><td>{_render_entries(listing.options)}</td></tr>\n"
        "</table>"
    )


def _format_full_name(listing: StallListing) -> str:
    grade = f"[{listing.grade}]" if listing.grade else ""
    refine = f"+{listing.refine}" if listing.refine else ""
    slots = f"[{listing.slots}]" if listing.slots else ""
    return f"{grade}{refine}{listing.item_name}{slots}"


def _render_row(stall: Stall, listing: StallListing, page_number: int) -> str:
    full_name = _format_full_name(listing)
    view_call = f"CallItemDealView({WORLD_ID},{MAP_ID},'{listing.id}',{page_number})"
    # The title stays unescaped, as on the real site.
    return (
        f'<tr><td>{WORLD_NAME}</td><td class="item"><a href="#" onclick="javascript:{view_call}">'
        f'<img src="/icons/{listing.item_id}.png" alt="{escape(full_name)}" />'
        f"<span>{escape(full_name[:VISIBLE_NAME_LENGTH])}</span></a></td>"
        f'<td class="quantity">{listing.quantity}</td><td class="price">{listing.price:,}</td>'
        f'<td class="shop {"buy" if stall.is_buying else "sale"}">{stall.title}</td></tr>'
    )


def _render_pager(keyword: str, page_number: int, page_count: int) -> str:
    if page_number >= page_count:
        return ""
    list_call = escape(f"CallItemDealList({WORLD_ID},'{keyword}', '', '',{page_count})")
    return f'<a class="pageNav_last" href="javascript:{list_call}">끝</a>'


def _render_entries(entries: Sequence[str]) -> str:
    items = "".join(f"<li>{escape(entry)}</li>" for entry in entries)
    return f"<ul>{items}</ul>" if items else "없음"
