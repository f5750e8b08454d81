from dev.fakes.stall_site.item_deal_pages import WORLD_ID
from dev.fakes.stall_site.items import get_listed_name, list_traded_items
from stallwatch.game_server import GameServer

# Each of these finds many items in one search.
_BROAD_KEYWORDS = ("Elunium", "Oridecon", "Katana", "Card", "Potion", "Wing", "Hat", "Box")


def list_seed_keywords() -> list[str]:
    """Return keywords that together find every generated listing of RoZ."""
    names = (get_listed_name(item, GameServer.ROZ) for item in list_traded_items(GameServer.ROZ))
    other_names = (name for name in names if not any(word in name for word in _BROAD_KEYWORDS))
    return list(dict.fromkeys((*_BROAD_KEYWORDS, *other_names)))


def get_crawl_environment(site_url: str) -> dict[str, str]:
    """Return the environment variables that make the worker crawl the fake at `site_url`."""
    return {
        "RO_SOURCE_FORMAT": "fluxcp",
        "RO_SOURCE_URL": site_url,
        "ROZ_SOURCE_FORMAT": "item_deal",
        "ROZ_SOURCE_URL": site_url,
        "ROZ_SOURCE_WORLD_ID": str(WORLD_ID),
        "CRAWL_REQUEST_INTERVAL_SECONDS": "0.005",
        "CRAWL_POLL_INTERVAL_SECONDS": "3",
        "CRAWL_MAX_PAGES_PER_KEYWORD": "50",
        "CRAWL_SEED_KEYWORDS": ",".join(list_seed_keywords()),
    }
