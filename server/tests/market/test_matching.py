import pytest
from hypothesis import given
from hypothesis import strategies as st

from stallwatch.market.matching import parse_query
from stallwatch.normalization import normalize_text


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("+7 Katana [4]", ("katana", 7, 4)),
        ("katana+10", ("katana", 10, None)),
        ("+7카타나[ 4 ]", ("카타나", 7, 4)),
        ("＋７ Katana ［４］", ("katana", 7, 4)),
        ("+0 Blade [0]", ("blade", 0, 0)),
        ("+7", ("", 7, None)),
        ("STR +3", ("str+3", None, None)),
        ("+7 MATK+3", ("matk+3", 7, None)),
        ("Print +3", ("print", 3, None)),
        ("+21 Katana", ("+21katana", None, None)),
        ("+100 Box [5]", ("+100box[5]", None, None)),
    ],
)
def test_parses_refine_and_slots(query, expected):
    parsed = parse_query(query)

    assert (parsed.keyword, parsed.refine, parsed.slots) == expected


def test_text_keeps_spelling_of_user():
    assert parse_query("+7  Orcish Axe [4]").text == "Orcish Axe"


@given(st.text() | st.text("+[]0127 strSTR카드"))
def test_any_query_parses_within_limits(query):
    parsed = parse_query(query)

    assert parsed.refine is None or 0 <= parsed.refine <= 20
    assert parsed.slots is None or 0 <= parsed.slots <= 4
    assert parsed.keyword == normalize_text(parsed.text)
