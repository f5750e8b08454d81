from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.models import User
from stallwatch.accounts.users import delete_user
from stallwatch.community.images import delete_user_images
from stallwatch.community.posts import anonymize_user_content
from stallwatch.errors import UnauthorizedError
from stallwatch.recruitment.join_requests import remove_user_from_recruits
from stallwatch.settings import Settings


async def delete_account_data(session: AsyncSession, *, user: User, settings: Settings) -> None:
    # Content is locked before its author, in the order of a comment, report or join request.
    await anonymize_user_content(session, user_id=user.id)
    await remove_user_from_recruits(session, user_id=user.id)
    # The lock waits for the user's uploads in flight, and rereads a ban that was set just now.
    if not await session.get(User, user.id, with_for_update=True, populate_existing=True):
        raise UnauthorizedError("The account is already deleted")
    # A recruit that the user posted before the lock was not visible to the first call.
    await remove_user_from_recruits(session, user_id=user.id)
    await delete_user_images(session, user_id=user.id, upload_directory=settings.upload_directory)
    await delete_user(session, user=user, settings=settings)
