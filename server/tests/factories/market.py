from datetime import timedelta
from itertools import count
from zoneinfo import ZoneInfo

from stallwatch.game_server import GameServer
from stallwatch.market.ingest import ingest_listings
from stallwatch.market.ingest_schemas import ListingInput, MegaphoneInput
from stallwatch.market.market_day import get_market_date
from stallwatch.market.megaphones import ingest_megaphones
from stallwatch.market.models import PricePoint

MARKET_TIME_ZONE = ZoneInfo("Asia/Seoul")

_sequence = count(1)


def build_listing(**overrides):
    defaults = {
        "id": f"listing-{next(_sequence):06}",
        "server": GameServer.ROZ,
        "item_id": 4001,
        "item_name": "Poring Card",
        "price": 400_000,
        "stall_title": "Cards and ores",
        "map": "prontera",
        "x": 152,
        "y": 98,
    }
    return ListingInput(**defaults | overrides)


async def store_listings(session, listings):
    counts = await ingest_listings(session, listings=listings, time_zone=MARKET_TIME_ZONE)
    await session.commit()
    return counts


async def create_listing(session, **overrides):
    """Ingest one sighting. Pass an earlier `id` to see a listing again or to change it."""
    listing = build_listing(**overrides)
    await store_listings(session, [listing])
    return listing


async def create_listings(session, prices, **overrides):
    """Ingest one listing per price, all in one batch."""
    listings = [build_listing(price=price, **overrides) for price in prices]
    await store_listings(session, listings)
    return listings


async def create_megaphone(session, **overrides):
    defaults = {
        "id": f"megaphone-{next(_sequence):06}",
        "server": GameServer.ROZ,
        "character_name": "Loudmouth",
        "text": "Selling Poring Card, whisper me",
    }
    megaphone = MegaphoneInput(**defaults | overrides)
    await ingest_megaphones(session, megaphones=[megaphone])
    await session.commit()
    return megaphone


async def create_price_point(session, *, date, median, **overrides):
    defaults = {
        "server": GameServer.ROZ,
        "item_id": 4001,
        "refine": 0,
        "has_cards": False,
        "min": median,
        "max": median,
        "count": 5,
    }
    point = PricePoint(date=date, median=median, **defaults | overrides)
    session.add(point)
    await session.commit()
    return point


async def create_price_history(session, medians, **overrides):
    """Create one point per median, on consecutive days that end yesterday."""
    today = get_market_date(MARKET_TIME_ZONE)
    for age, median in enumerate(reversed(medians), start=1):
        date = today - timedelta(days=age)
        await create_price_point(session, date=date, median=median, **overrides)
