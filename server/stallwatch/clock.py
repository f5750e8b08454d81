from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the UTC time. Queries bind it in place of SQL's `now()`, so tests can move it."""
    return datetime.now(UTC)
