from html import escape

import pytest
from hypothesis import given
from hypothesis import strategies as st

from stallwatch.crawler.errors import SourceError
from stallwatch.crawler.fluxcp_parser import Shop, VendorList, parse_shop, parse_vendor_list
from stallwatch.crawler.item_deal_parser import (
    ItemDealDetail,
    ItemDealList,
    parse_detail_page,
    parse_list_page,
)
from tests.crawler.sample_pages import read_page

FRAGMENTS = ("<", "</td>", "<tr>", "</table>", "<!--", "<script>", "\x00", "9" * 5000, "٣", "&#0;")
fragments = st.one_of(st.sampled_from(FRAGMENTS), st.text(max_size=20))
# Each edit replaces a range, given by its relative start and its length, with a fragment.
edit_lists = st.lists(st.tuples(st.floats(0, 1), st.integers(0, 200), fragments), max_size=4)
titles = st.text("<>&/!-=;#\"' abtdlé가", min_size=1, max_size=36).map(str.strip)
prices = st.integers(1, 10**15)


@pytest.mark.parametrize(
    ("page_name", "parse", "result_type"),
    [
        ("item_deal_list", parse_list_page, ItemDealList),
        ("item_deal_detail", parse_detail_page, ItemDealDetail),
        ("fluxcp_vendors", parse_vendor_list, VendorList),
        ("fluxcp_shop", parse_shop, Shop),
    ],
)
@given(edits=edit_lists)
def test_damaged_page_gives_a_result_or_a_source_error(page_name, parse, result_type, edits):
    html = read_page(page_name)
    for position, length, fragment in edits:
        start_index = int(position * len(html))
        html = html[:start_index] + fragment + html[start_index + length :]

    try:
        result = parse(html)
    except SourceError as error:
        result = error

    assert isinstance(result, result_type | SourceError)


@pytest.mark.parametrize(
    "parse", [parse_list_page, parse_detail_page, parse_vendor_list, parse_shop]
)
@given(body=st.binary(max_size=300))
def test_arbitrary_bytes_are_never_an_empty_result(parse, body):
    with pytest.raises(SourceError):
        parse(body.decode(errors="replace"))


@given(title=titles, price=prices)
def test_item_deal_title_never_changes_a_price(title, price):
    html = read_page("item_deal_list").replace("15,020,000", f"{price:,}")
    rows = parse_list_page(html.replace("무기 팝니다", title)).rows

    assert [row.price for row in rows] == [30_000, price, 16_000_000]


@given(title=titles, price=prices)
def test_fluxcp_title_and_price_round_trip(title, price):
    html = read_page("fluxcp_shop").replace("12 500 000", f"{price:,}".replace(",", " "))
    shop = parse_shop(html.replace("S&gt; &lt;blades&gt;", escape(title)))

    assert (shop.title.split(), shop.rows[0].price) == (title.split(), price)
