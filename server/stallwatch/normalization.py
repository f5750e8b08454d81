import re
import unicodedata

_STRAIGHT_APOSTROPHES = str.maketrans("\u2018\u2019", "''")
# Soft hyphen, zero-width space, directional marks and overrides, word joiner, byte order mark and
# the Hangul fillers. The zero-width joiner stays, because emoji sequences need it.
_INVISIBLE_CHARACTERS = re.compile(
    "[\u00ad\u115f\u1160\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\u3164\ufeff\uffa0]"
)


def remove_invisible_characters(text: str) -> str:
    return _INVISIBLE_CHARACTERS.sub("", text)


def normalize_text(text: str) -> str:
    """Return the form in which names and keywords are compared.

    It applies NFKC and case folding, removes whitespace and invisible characters, and straightens
    apostrophes.
    """
    folded = unicodedata.normalize("NFKC", remove_invisible_characters(text)).casefold()
    return "".join(folded.translate(_STRAIGHT_APOSTROPHES).split())
