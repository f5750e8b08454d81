from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.models import User
from stallwatch.accounts.users import delete_user
from stallwatch.settings import Settings


async def delete_account_data(session: AsyncSession, *, user: User, settings: Settings) -> None:
    # The lock makes the user's concurrent writes finish first, and rereads a ban set just now.
    await session.execute(
        select(User)
        .where(User.id == user.id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    await delete_user(session, user=user, settings=settings)
