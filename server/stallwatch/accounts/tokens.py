"""Session tokens: a signed JWT that names a revocable `AuthToken` row."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.models import AuthToken, User
from stallwatch.clock import get_current_time
from stallwatch.errors import UnauthorizedError
from stallwatch.settings import Settings
from stallwatch.signals import Channel, publish_signal

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=90)
# Use renews a token at most this often, so that most requests write nothing.
RENEWAL_INTERVAL = timedelta(days=1)


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.secret_key.get_secret_value(), ALGORITHM)


async def issue_token(session: AsyncSession, *, user: User, settings: Settings) -> str:
    auth_token = AuthToken(user_id=user.id, expires_at=get_current_time() + TOKEN_LIFETIME)
    session.add(auth_token)
    await session.flush()
    claims = {"sub": str(user.id), "jti": str(auth_token.id)}
    return jwt.encode(claims, _load_key(settings), ALGORITHM)


def decode_token_id(token: str, *, settings: Settings) -> UUID:
    try:
        claims = jwt.decode(token, _load_key(settings), [ALGORITHM], options={"require": ["jti"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The bearer token is invalid") from error
    return UUID(claims["jti"])


async def authenticate_token(
    session: AsyncSession, *, token: str, settings: Settings
) -> tuple[AuthToken, User]:
    """Return the token's row and user, and renew it. The row holds the expiry, not the JWT."""
    token_id = decode_token_id(token, settings=settings)
    now = get_current_time()
    result = await session.execute(
        select(AuthToken, User)
        .join(User)
        .where(AuthToken.id == token_id, AuthToken.expires_at > now)
    )
    row = result.one_or_none()
    if row is None:
        raise UnauthorizedError("The bearer token is expired or revoked")
    auth_token, user = row
    if auth_token.expires_at < now + TOKEN_LIFETIME - RENEWAL_INTERVAL:
        # A statement, unlike a flush, tolerates a token that was revoked a moment ago.
        await session.execute(
            update(AuthToken)
            .where(AuthToken.id == auth_token.id)
            .values(expires_at=now + TOKEN_LIFETIME)
        )
    return auth_token, user


async def revoke_token(session: AsyncSession, *, auth_token: AuthToken) -> None:
    """Delete the token and its devices, and close the sockets that use it."""
    await session.execute(delete(AuthToken).where(AuthToken.id == auth_token.id))
    await publish_signal(session, Channel.TOKEN_REVOKED, str(auth_token.user_id))


async def delete_expired_tokens(session: AsyncSession) -> None:
    await session.execute(delete(AuthToken).where(AuthToken.expires_at <= get_current_time()))
