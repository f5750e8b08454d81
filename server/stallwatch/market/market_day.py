from datetime import date
from zoneinfo import ZoneInfo

from stallwatch.clock import get_current_time


def get_market_date(time_zone: ZoneInfo) -> date:
    """Return today's date in the time zone that defines a price history day."""
    return get_current_time().astimezone(time_zone).date()
