from stallwatch.accounts.bans import delete_expired_retained_bans
from stallwatch.accounts.sign_in import delete_expired_codes
from stallwatch.accounts.tokens import delete_expired_tokens
from stallwatch.jobs import Job, JobContext


async def clean_up_accounts(context: JobContext) -> None:
    async with context.session_factory.begin() as session:
        await delete_expired_codes(session)
        await delete_expired_tokens(session)
        await delete_expired_retained_bans(session)


JOBS = [Job("clean_up_accounts", clean_up_accounts, interval_seconds=3600)]
