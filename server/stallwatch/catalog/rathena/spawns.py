"""Reads where monsters spawn."""

import re
from collections import Counter, defaultdict

from stallwatch.catalog.rathena.checkout import Checkout
from stallwatch.catalog.rathena.script_effects import remove_comments

SPAWN_INDEX_PATH = "npc/pre-re/scripts_monsters.conf"

_FILE_PATTERN = re.compile(r"^\s*npc:\s*([^\s\x00]+)", re.MULTILINE)
# map[,x,y...] <tab> monster <tab> name <tab> id or constant,amount[,delays...]
_SPAWN_PATTERN = re.compile(
    r"^ *([\w@-]+)[\d, ]*\t(?:boss_)?monster\t[^\t\n]+\t(\w+), *(\d{1,9})", re.MULTILINE
)


def _read_script(checkout: Checkout, relative_path: str) -> str:
    # Display names and comments come in legacy encodings. The fields that matter are ASCII.
    return remove_comments(checkout.read_bytes(relative_path).decode("utf-8-sig", "replace"))


def read_spawn_counts(checkout: Checkout) -> dict[str, Counter[str]]:
    """Return the population of each map by monster id or case-folded monster constant."""
    checkout.report(f"Reading the spawn files of {SPAWN_INDEX_PATH}")
    spawn_counts: dict[str, Counter[str]] = defaultdict(Counter)
    for relative_path in _FILE_PATTERN.findall(_read_script(checkout, SPAWN_INDEX_PATH)):
        if not checkout.resolve_path(relative_path).exists():
            checkout.report(f"Warning: {relative_path} is missing; its spawns are left out")
            continue
        script = _read_script(checkout, relative_path)
        for map_code, monster_key, amount in _SPAWN_PATTERN.findall(script):
            spawn_counts[monster_key.casefold()][map_code] += int(amount)
    if not spawn_counts:
        checkout.report(f"Warning: {SPAWN_INDEX_PATH} leads to no spawns; no monster has a map")
    return spawn_counts
