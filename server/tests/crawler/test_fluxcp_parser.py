import re

import pytest

from stallwatch.crawler.errors import SourceError
from stallwatch.crawler.fluxcp_parser import (
    ShopRow,
    SlotItem,
    Vendor,
    VendorList,
    parse_shop,
    parse_vendor_list,
)
from tests.crawler.sample_pages import CHALLENGE_PAGE, read_page

SHOP_PAGE = read_page("fluxcp_shop")


def test_reads_vendors_and_totals():
    assert parse_vendor_list(read_page("fluxcp_vendors")) == VendorList(
        vendors=[
            Vendor(21, "Nell Cart", "Hats & more", "geffen", 118, 70),
            Vendor(22, "보부상", "잡화 팝니다", "payon", 161, 152),
        ],
        total_count=22,
        page_count=2,
    )


def test_no_vendors_notice_is_an_empty_result():
    assert parse_vendor_list("<p>No Vendors found. <a>Go back</a></p>").vendors == []


def test_reads_the_shop_header():
    shop = parse_shop(SHOP_PAGE)

    assert (shop.seller_name, shop.title) == ("Nell Cart", "S> <blades>")
    assert (shop.map_code, shop.x, shop.y) == ("geffen", 118, 70)


def test_reads_every_field_of_a_shop_row():
    assert parse_shop(SHOP_PAGE).rows[0] == ShopRow(
        item_id=1117,
        item_name="Katana",
        refine=8,
        slots=4,
        slot_items=(SlotItem(4035, "Hydra Card"), SlotItem(4721, "DEX+2")),
        options=("HIT +9", "ASPD +4%"),
        maker_name=None,
        element=None,
        price=12_500_000,
        quantity=1,
    )


def test_separates_maker_and_element_of_a_forged_item():
    row = parse_shop(SHOP_PAGE).rows[1]

    assert (row.item_name, row.refine) == ("Gladius", 4)
    assert (row.maker_name, row.element) == ("Bram's Forge", "Wind")


def test_keeps_an_item_without_a_name():
    row = parse_shop(SHOP_PAGE).rows[2]

    assert (row.item_id, row.item_name, row.quantity) == (777777, "", 250)


def test_reads_a_classic_shop_without_the_options_column():
    options_cell = r"<th>Random options</th>|<td>.*</td>(?=\s*<td>[\d ]+z)"
    rows = parse_shop(re.sub(options_cell, "", SHOP_PAGE)).rows

    assert [(row.price, row.options) for row in rows] == [(12_500_000, ()), (880_000, ()), (15, ())]


@pytest.mark.parametrize("price", ["12,500,000 z", "12.500.000z", "12&nbsp;500&nbsp;000 z"])
def test_reads_other_thousands_separators(price):
    assert parse_shop(SHOP_PAGE.replace("12 500 000 z", price)).rows[0].price == 12_500_000


@pytest.mark.parametrize(
    ("valid_text", "malformed_text"),
    [("880 000 z", "free"), ("<td>880 000 z</td>", ""), ("[2]", "two"), (">4<", ">four<")],
)
def test_skips_only_the_malformed_row(valid_text, malformed_text):
    rows = parse_shop(SHOP_PAGE.replace(valid_text, malformed_text)).rows

    assert [row.item_id for row in rows] == [1117, 777777]


@pytest.mark.parametrize("notice", ["No Vendor found.", "No Items found."])
def test_missing_or_empty_shop_is_not_a_failure(notice):
    assert parse_shop(f"<p>{notice}</p>") is None


def test_names_a_missing_column():
    with pytest.raises(SourceError, match="price"):
        parse_shop(SHOP_PAGE.replace("<th>Price</th>", "<th>Preis</th>"))


@pytest.mark.parametrize("parse", [parse_vendor_list, parse_shop])
def test_challenge_page_is_a_failure(parse):
    with pytest.raises(SourceError):
        parse(CHALLENGE_PAGE)
