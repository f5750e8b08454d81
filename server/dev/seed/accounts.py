"""The test logins that dev/README.md lists. They sign in with a mailed code like anyone else."""

from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.models import Locale, User
from stallwatch.accounts.schemas import AccountUpdate
from stallwatch.accounts.users import get_or_create_user, update_user
from stallwatch.settings import Settings


async def seed_user(session: AsyncSession, *, nickname: str, settings: Settings) -> User:
    """Return the user whose email is the lower-case `nickname` at example.com."""
    email = f"{nickname.lower()}@example.com"
    user = await get_or_create_user(session, email=email, locale=Locale.EN, settings=settings)
    if not user.has_chosen_nickname:
        await update_user(session, user=user, changes=AccountUpdate(nickname=nickname))
    return user


async def seed_accounts(session: AsyncSession, *, settings: Settings) -> None:
    await seed_user(session, nickname="Trader", settings=settings)
    moderator = await get_or_create_user(
        session, email="moderator@example.com", locale=Locale.EN, settings=settings
    )
    await update_user(session, user=moderator, changes=AccountUpdate(nickname="Warden"))
    moderator.is_moderator = True
