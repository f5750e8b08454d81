"""Sign-in with an emailed code.

These functions open their own transactions: a wrong try must be stored although its request
fails, and no connection may be held while the SMTP server answers.
"""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.mail import MailFailedError, send_code_mail
from stallwatch.accounts.models import Locale, SignInCode
from stallwatch.accounts.schemas import Account, SignInResult
from stallwatch.accounts.tokens import issue_token
from stallwatch.accounts.users import get_or_create_user
from stallwatch.clock import get_current_time
from stallwatch.database import SessionFactory
from stallwatch.errors import ApiError
from stallwatch.keyed_hash import compute_keyed_hash, hash_client_address, hash_email
from stallwatch.rate_limits.service import RateLimit, enforce_rate_limit, refund_rate_limit_hit
from stallwatch.settings import Settings

CODE_LIFETIME_MINUTES = 10
MAX_TRY_COUNT = 5

CODES_PER_EMAIL = RateLimit("codes_per_email", max_hits=5, window=timedelta(hours=1))
CODES_PER_CLIENT = RateLimit("codes_per_client", max_hits=60, window=timedelta(hours=1))
WRONG_CODES_PER_EMAIL = RateLimit("wrong_codes_per_email", max_hits=20, window=timedelta(days=1))


class WrongCodeError(ApiError):
    code = "wrong_code"


class CodeExpiredError(ApiError):
    code = "code_expired"


class CodeTriesExhaustedError(ApiError):
    code = "code_tries_exhausted"


def _hash_code(code: str, *, email: str, settings: Settings) -> str:
    return compute_keyed_hash("code", f"{email}:{code}", settings=settings)


async def send_sign_in_code(
    session_factory: SessionFactory,
    *,
    email: str,
    locale: Locale,
    client_address: str,
    settings: Settings,
) -> None:
    """Mail a new code. If the mail fails, the previous code and the email's quota remain."""
    email_hash = hash_email(email, settings=settings)
    client_hash = hash_client_address(client_address, settings=settings)
    async with session_factory.begin() as session:
        await enforce_rate_limit(session, CODES_PER_CLIENT, subject=client_hash)
        await enforce_rate_limit(session, CODES_PER_EMAIL, subject=email_hash)

    code = f"{secrets.randbelow(10**6):06d}"
    try:
        await send_code_mail(
            email=email,
            code=code,
            lifetime_minutes=CODE_LIFETIME_MINUTES,
            locale=locale,
            settings=settings,
        )
    except MailFailedError:
        async with session_factory.begin() as session:
            await refund_rate_limit_hit(session, CODES_PER_EMAIL, subject=email_hash)
        raise

    values = {
        "code_hash": _hash_code(code, email=email, settings=settings),
        "wrong_try_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    async with session_factory.begin() as session:
        await session.execute(
            insert(SignInCode)
            .values(email_hash=email_hash, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
        )


async def sign_in_with_code(
    session_factory: SessionFactory, *, email: str, code: str, locale: Locale, settings: Settings
) -> SignInResult:
    email_hash = hash_email(email, settings=settings)
    async with session_factory.begin() as session:
        stored_code = await _lock_usable_code(session, email_hash=email_hash)
        # Counted before the comparison, so that past the limit a right guess fails too.
        await enforce_rate_limit(session, WRONG_CODES_PER_EMAIL, subject=email_hash)
        code_hash = _hash_code(code, email=email, settings=settings)
        if hmac.compare_digest(stored_code.code_hash, code_hash):
            await refund_rate_limit_hit(session, WRONG_CODES_PER_EMAIL, subject=email_hash)
            await session.delete(stored_code)
            user = await get_or_create_user(session, email=email, locale=locale, settings=settings)
            token = await issue_token(session, user=user, settings=settings)
            return SignInResult(token=token, user=Account.from_user(user))
        stored_code.wrong_try_count += 1

    _require_remaining_tries(stored_code)
    raise WrongCodeError("The code is wrong")


async def _lock_usable_code(session: AsyncSession, *, email_hash: str) -> SignInCode:
    """The row lock makes concurrent guesses take turns, so each one is counted."""
    stored_code = await session.get(SignInCode, email_hash, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_current_time():
        raise CodeExpiredError("The email has no valid code; request a new one")
    _require_remaining_tries(stored_code)
    return stored_code


def _require_remaining_tries(stored_code: SignInCode) -> None:
    if stored_code.wrong_try_count >= MAX_TRY_COUNT:
        raise CodeTriesExhaustedError(
            f"The code had {MAX_TRY_COUNT} wrong tries; request a new one"
        )


async def delete_expired_codes(session: AsyncSession) -> None:
    await session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_current_time()))
