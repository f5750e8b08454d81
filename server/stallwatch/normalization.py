import unicodedata

_STRAIGHT_APOSTROPHES = str.maketrans("\u2018\u2019", "''")


def normalize_text(text: str) -> str:
    """Return the form in which names and keywords are compared.

    It applies NFKC and case folding, removes whitespace and straightens apostrophes.
    """
    folded = unicodedata.normalize("NFKC", text).casefold().translate(_STRAIGHT_APOSTROPHES)
    return "".join(folded.split())
