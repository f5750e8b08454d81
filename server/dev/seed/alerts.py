from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import seed_user
from stallwatch.alerts.rule_service import create_rule
from stallwatch.alerts.schemas import AlertRuleCreate
from stallwatch.settings import Settings

RULES = [
    {"type": "megaphone", "keyword": "buying elunium", "server": "RoZ", "enabled": False},
    {"type": "party", "keyword": "Glast Heim", "server": "RoZ"},
    {"type": "outfit", "keyword": "Wizard Hat", "server": "RO"},
    {"type": "listing", "keyword": "Katana", "server": "RoZ", "minRefine": 7},
    {"type": "listing", "keyword": "Poring Card", "server": "RoZ", "maxPrice": 500_000},
]


async def seed_alerts(session: AsyncSession, *, settings: Settings) -> None:
    """Give the trader rules. The worker's first crawl then fills the Inbox."""
    trader = await seed_user(session, nickname="Trader", settings=settings)
    for rule in RULES:
        await create_rule(session, user_id=trader.id, values=AlertRuleCreate.model_validate(rule))
