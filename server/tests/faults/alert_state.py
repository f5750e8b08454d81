"""Creates matches for the `rule` fixture, and reads what became of them."""

from tests.factories.market import create_listings
from tests.faults.locks import fetch_values
from tests.faults.processes import wait_until

_PENDING_WORK = (
    "SELECT 1 FROM match_tasks UNION ALL SELECT 1 FROM push_outbox WHERE pending_count > 0"
)


async def create_matches(session, match_count):
    """Ingest matching listings in one transaction, and return their ids."""
    listings = await create_listings(
        session, [100] * match_count, server="RO", item_id=985, item_name="Elunium"
    )
    return [listing.id for listing in listings]


async def fetch_event_references(engine):
    return await fetch_values(engine, "SELECT ref_id FROM alert_events ORDER BY ref_id")


async def wait_until_delivered(engine):
    """Wait until no match and no push is pending."""

    async def has_no_pending_work():
        return not await fetch_values(engine, _PENDING_WORK)

    await wait_until(has_no_pending_work)


def count_pushed_matches(relay):
    return [int(push.data["matchCount"]) for push in relay.pushes]
