import re
import secrets

from stallwatch.normalization import normalize_text

MIN_NICKNAME_LENGTH = 2
MAX_NICKNAME_LENGTH = 16

_ALLOWED_CHARACTERS = re.compile(r"[\w .'\u2018\u2019-]*")
# The app shows these labels in place of a nickname or beside one.
_RESERVED_NICKNAMES = frozenset(
    map(normalize_text, ["deleted user", "탈퇴한 사용자", "moderator", "운영자", "Stallwatch"])
)
_GENERATED_PREFIXES = ["Novice", "Merchant", "Acolyte", "Archer", "Mage", "Knight", "Bard", "Sage"]


def validate_nickname(nickname: str) -> str:
    if not _ALLOWED_CHARACTERS.fullmatch(nickname):
        raise ValueError("must hold only letters, digits, spaces and the characters _ . ' -")
    return nickname


def is_reserved_nickname(nickname: str) -> bool:
    return normalize_text(nickname) in _RESERVED_NICKNAMES


def generate_nickname() -> str:
    return f"{secrets.choice(_GENERATED_PREFIXES)}{secrets.randbelow(10**6):06d}"
