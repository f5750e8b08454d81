from collections.abc import Awaitable, Callable

from dev.seed.accounts import seed_accounts
from dev.seed.alerts import seed_alerts
from dev.seed.community import seed_community
from dev.seed.megaphones import seed_megaphones
from dev.seed.price_history import seed_price_history
from dev.seed.recruitment import seed_recruitment
from stallwatch.database import open_database
from stallwatch.settings import Settings

SEEDS: list[Callable[..., Awaitable[None]]] = [
    seed_accounts,
    seed_alerts,
    seed_recruitment,
    seed_price_history,
    seed_megaphones,
    seed_community,
]


async def seed_database(settings: Settings) -> None:
    """Add the sample data of every area in one transaction."""
    async with open_database(settings.database_url) as sessions, sessions.begin() as session:
        for seed in SEEDS:
            await seed(session, settings=settings)
