"""Which seed catalog items each server's stalls sell, how often and under which name."""

from functools import cache

from dev.fakes.stall_site.vocabulary import KOREAN_ITEM_NAMES
from dev.fakes.stall_site.well_known_prices import WELL_KNOWN_PRICES
from stallwatch.catalog.classification import ENCHANT_SUBTYPE
from stallwatch.catalog.records import ItemRecord
from stallwatch.catalog.seed_items import read_seed_items
from stallwatch.game_server import GameServer

# Item id to its share of the listings, relative to 1 for an ordinary item.
POPULAR_ITEM_WEIGHTS = {
    985: 36,  # Elunium
    984: 32,  # Oridecon
    4001: 26,  # Poring Card
    1117: 30,  # Katana [4]
    1108: 20,  # Blade [4]
    4035: 14,  # Hydra Card
    4058: 12,  # Thara Frog Card
    2104: 14,  # Buckler [1]
    2607: 12,  # Clip [1]
    2214: 14,  # Bunny Band
    2254: 14,  # Angel Wing
    2256: 12,  # Majestic Goat
    2286: 12,  # Elven Ears
    504: 14,  # White Potion
    505: 12,  # Blue Potion
    607: 12,  # Yggdrasil Berry
    603: 12,  # Old Blue Box
    909: 10,  # Jellopy
}
WELL_KNOWN_ITEM_WEIGHT = 3


@cache
def get_items_by_id() -> dict[int, ItemRecord]:
    return {item.id: item for item in read_seed_items()}


@cache
def list_enchants() -> list[ItemRecord]:
    return [item for item in read_seed_items() if item.subtype == ENCHANT_SUBTYPE]


@cache
def list_cards() -> list[ItemRecord]:
    return [item for item in read_seed_items() if item.type == "Card" and not item.subtype]


@cache
def list_traded_items(server: GameServer) -> list[ItemRecord]:
    """Return what the stalls of `server` sell. RoZ has fewer items: each one costs a search."""
    items = [item for item in read_seed_items() if item.subtype != ENCHANT_SUBTYPE]
    if server is GameServer.RO:
        return items
    return [item for item in items if item.id in WELL_KNOWN_PRICES or item.type == "Card"]


def get_listing_weight(item: ItemRecord) -> int:
    default_weight = WELL_KNOWN_ITEM_WEIGHT if item.id in WELL_KNOWN_PRICES else 1
    return POPULAR_ITEM_WEIGHTS.get(item.id, default_weight)


def get_listed_name(item: ItemRecord, server: GameServer) -> str:
    return KOREAN_ITEM_NAMES.get(item.id, item.name) if server is GameServer.ROZ else item.name


def is_refinable(item: ItemRecord) -> bool:
    return not {"Both_Accessory", "Head_Mid", "Head_Low"}.issuperset(item.equip_locations)
