from fastapi import APIRouter

from stallwatch.account_deletion.service import delete_account_data
from stallwatch.accounts.dependencies import Member
from stallwatch.dependencies import AppSettings, DatabaseSession

router = APIRouter(tags=["accounts"])


@router.delete("/me", status_code=204)
async def delete_account(user: Member, session: DatabaseSession, settings: AppSettings) -> None:
    """Delete the account and its data at once. Posts and comments remain without an author."""
    await delete_account_data(session, user=user, settings=settings)
