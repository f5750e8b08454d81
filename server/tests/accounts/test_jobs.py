from datetime import timedelta

import pytest
from sqlalchemy import func, select

from stallwatch.accounts.jobs import clean_up_accounts
from stallwatch.accounts.models import AuthToken, RetainedBan, SignInCode
from stallwatch.clock import get_current_time
from tests.factories.accounts import create_user


@pytest.mark.parametrize(("remaining_minutes", "expected_count"), [(1, 1), (-1, 0)])
async def test_deletes_only_expired_rows(session, job_context, remaining_minutes, expected_count):
    expiry = get_current_time() + timedelta(minutes=remaining_minutes)
    user = await create_user(session)
    session.add(AuthToken(user_id=user.id, expires_at=expiry))
    session.add(SignInCode(email_hash="a", code_hash="b", wrong_try_count=0, expires_at=expiry))
    session.add(RetainedBan(email_hash="a", banned_until=expiry))
    await session.commit()

    await clean_up_accounts(job_context)

    for model in (AuthToken, SignInCode, RetainedBan):
        assert await session.scalar(select(func.count()).select_from(model)) == expected_count
