import unicodedata

import pytest

from stallwatch.crawler.errors import SourceError
from stallwatch.crawler.item_deal_parser import (
    ItemDealDetail,
    ItemDealRow,
    parse_detail_page,
    parse_list_page,
)
from tests.crawler.sample_pages import CHALLENGE_PAGE, read_page

LIST_PAGE = read_page("item_deal_list")
DETAIL_PAGE = read_page("item_deal_detail")


def test_reads_every_field_of_a_row():
    assert parse_list_page(LIST_PAGE).rows[1] == ItemDealRow(
        world_id=129,
        map_id=2023,
        listing_id="7000000000000000002",
        item_id=1117,
        item_name="카타나",
        grade="RARE",
        refine=12,
        slots=4,
        quantity=1,
        price=15_020_000,
        is_sale=True,
        stall_title="무기 팝니다",
    )


def test_tells_buy_rows_from_sale_rows():
    assert [row.is_sale for row in parse_list_page(LIST_PAGE).rows] == [False, True, True]


def test_reads_total_and_last_page():
    page = parse_list_page(LIST_PAGE)

    assert (page.total_count, page.last_page_number) == (1234, 124)


def test_result_without_pager_has_one_page():
    assert parse_list_page(LIST_PAGE.replace("pageNav_last", "other")).last_page_number == 1


@pytest.mark.parametrize(
    ("full_name", "expected"),
    [
        ("1캐럿 다이아몬드", (None, 0, "1캐럿 다이아몬드", 0)),
        ("+7카타나", (None, 7, "카타나", 0)),
        ("+10 Katana [4]", (None, 10, "Katana", 4)),
        ("+73D 안경", (None, 7, "3D 안경", 0)),
        ("[UNIQUE]왕관(기사)[1]", ("UNIQUE", 0, "왕관(기사)", 1)),
        ("[이벤트] 사탕", (None, 0, "[이벤트] 사탕", 0)),
    ],
)
def test_splits_affixes_from_the_name(full_name, expected):
    row = parse_list_page(LIST_PAGE.replace("[RARE]+12카타나[4]", full_name)).rows[1]

    assert (row.grade, row.refine, row.item_name, row.slots) == expected


@pytest.mark.parametrize(
    "title", ["싸요 <<", "S><cheap> hats", "a<b", "<!-- sale", "<script>", "</td>", "R&D &copy"]
)
def test_keeps_an_unescaped_title_as_text(title):
    rows = parse_list_page(LIST_PAGE.replace("무기 팝니다", title)).rows

    assert [row.stall_title for row in rows] == ["광석 삽니다", title, "보석 가게"]


@pytest.mark.parametrize(
    ("valid_text", "malformed_text"),
    [
        ("15,020,000", "9" * 30),
        ("15,020,000", "15.5"),
        ("15,020,000", ""),
        ("/object/1117.png", "/no-img.gif"),
        ("'7000000000000000002'", "null"),
        ('shop sale">무기', 'shop">무기'),
    ],
)
def test_skips_only_the_malformed_row(valid_text, malformed_text):
    rows = parse_list_page(LIST_PAGE.replace(valid_text, malformed_text)).rows

    assert [row.item_id for row in rows] == [985, 730]


def test_no_list_cell_is_an_empty_result():
    page = parse_list_page('<table class="dealList"><tr><td class="noList">없음</td></tr></table>')

    assert page.rows == []


@pytest.mark.parametrize(
    "html",
    [
        CHALLENGE_PAGE,
        "",
        '<table class="dealList"></table>',
        LIST_PAGE.replace('class="price"', 'class="cost"'),
    ],
    ids=["challenge", "empty body", "table without rows", "changed layout"],
)
def test_unreadable_list_is_a_failure(html):
    with pytest.raises(SourceError):
        parse_list_page(html)


@pytest.mark.parametrize("parse", [parse_list_page, parse_detail_page])
def test_names_maintenance_as_the_cause(parse):
    with pytest.raises(SourceError, match="maintenance"):
        parse("checkOutMsg\r\n")


def test_reads_every_field_of_a_detail_page():
    assert parse_detail_page(DETAIL_PAGE) == ItemDealDetail(
        map_code="prt_mk",
        seller_name="대장장이",
        slot_names=["히드라 카드", "STR + 3"],
        options=["ATK + 25", "최대 HP + 3%"],
        element=None,
        maker_name=None,
    )


def test_reads_both_pairs_of_one_detail_row():
    html = DETAIL_PAGE.replace("<td>-</td>", "<td>화</td>").replace("없음", "명장")
    detail = parse_detail_page(html)

    assert (detail.element, detail.maker_name) == ("화", "명장")


@pytest.mark.parametrize(
    ("original", "replacement"),
    [
        ("노점 이름", "상점 이름"),
        ("무기 (싸요)", "<!-- a<b"),
        ("(대장장이)", "(<strong>대장장이</strong>)"),
        ("</li><li>", "<br>"),
        ("슬롯정보", unicodedata.normalize("NFD", "슬롯정보")),
    ],
)
def test_reads_variants_of_the_detail_page(original, replacement):
    html = DETAIL_PAGE.replace(original, replacement)

    assert parse_detail_page(html) == parse_detail_page(DETAIL_PAGE)


def test_challenge_in_place_of_details_is_a_failure():
    with pytest.raises(SourceError):
        parse_detail_page(CHALLENGE_PAGE)
