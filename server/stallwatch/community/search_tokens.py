"""Tokens for post search. A post matches when it has every token of the query.

A word in a spaced script is indexed by its prefixes, so "elu" finds "Elunium". Korean compounds
and particles make word boundaries unreliable, so CJK text is indexed by character and by bigram.
A token is stored as a 31-bit hash, which keeps rows small and the comparison fast.
"""

import re
import unicodedata
from itertools import pairwise
from zlib import crc32

MAX_PREFIX_LENGTH = 12

_CJK_RANGES = "\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7a3\u1100-\u11ff"
_CJK_RUN = re.compile(f"[{_CJK_RANGES}]+")
_WORD = re.compile(f"[^\\W_{_CJK_RANGES}]+")
_APOSTROPHES = re.compile("['\u2018\u2019]")


def _fold_text(text: str) -> str:
    return _APOSTROPHES.sub("", unicodedata.normalize("NFKC", text).casefold())


def _list_bigrams(run: str) -> list[str]:
    return [first + second for first, second in pairwise(run)]


def _hash_tokens(tokens: set[str]) -> list[int]:
    return sorted(crc32(token.encode()) >> 1 for token in tokens)


def tokenize_document(text: str) -> list[int]:
    folded = _fold_text(text)
    tokens = {
        word[:length]
        for word in set(_WORD.findall(folded))
        for length in range(1, min(len(word), MAX_PREFIX_LENGTH) + 1)
    }
    # Bigrams span spaces, so a query without spaces finds the spaced spelling.
    for run in _CJK_RUN.findall(folded.replace(" ", "")):
        tokens.update(run, _list_bigrams(run))
    return _hash_tokens(tokens)


def tokenize_query(query: str) -> list[int]:
    folded = _fold_text(query)
    tokens = {word[:MAX_PREFIX_LENGTH] for word in _WORD.findall(folded)}
    for run in _CJK_RUN.findall(folded):
        tokens.update(_list_bigrams(run) or [run])
    return _hash_tokens(tokens)
