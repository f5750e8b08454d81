import pytest

from stallwatch.normalization import normalize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Poring  Card", "poringcard"),
        ("Ｐｏｒｉｎｇ", "poring"),
        ("Angel’s Kiss", "angel'skiss"),
        ("\u1100\u1161", "가"),
        ("100%_[4]", "100%_[4]"),
    ],
)
def test_normalizes_text(text, expected):
    assert normalize_text(text) == expected
