"""Access rules of routes. A route that declares none of them is public."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from stallwatch.accounts.bans import require_unbanned
from stallwatch.accounts.models import AuthToken, User
from stallwatch.accounts.tokens import authenticate_token, decode_token_id
from stallwatch.dependencies import AppSessionFactory, AppSettings, DatabaseSession
from stallwatch.errors import ForbiddenError, UnauthorizedError
from stallwatch.settings import Settings

_bearer_scheme = HTTPBearer(scheme_name="sessionToken", auto_error=False)
_Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)]


def _get_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token")
    return credentials.credentials


async def require_signed_token(
    credentials: HTTPAuthorizationCredentials | None, settings: Settings
) -> None:
    """Check the signature alone, which needs no database. A revoked token passes."""
    decode_token_id(_get_token(credentials), settings=settings)


async def authenticate_request(
    credentials: _Credentials, session: DatabaseSession, settings: AppSettings
) -> tuple[AuthToken, User]:
    return await authenticate_token(session, token=_get_token(credentials), settings=settings)


_Authentication = Annotated[tuple[AuthToken, User], Depends(authenticate_request)]


async def get_current_token(authentication: _Authentication) -> AuthToken:
    return authentication[0]


async def get_member(authentication: _Authentication) -> User:
    return authentication[1]


CurrentToken = Annotated[AuthToken, Depends(get_current_token)]
Member = Annotated[User, Depends(get_member)]


async def get_unbanned_member(user: Member) -> User:
    require_unbanned(user)
    return user


UnbannedMember = Annotated[User, Depends(get_unbanned_member)]


async def get_detached_unbanned_member(
    credentials: _Credentials, session_factory: AppSessionFactory, settings: AppSettings
) -> User:
    """Authenticate in a separate transaction, so that a slow route holds no connection."""
    async with session_factory.begin() as session:
        _, user = await authenticate_request(credentials, session, settings)
    return await get_unbanned_member(user)


DetachedUnbannedMember = Annotated[User, Depends(get_detached_unbanned_member)]


async def get_moderator(user: UnbannedMember) -> User:
    if not user.is_moderator:
        raise ForbiddenError("The account is not a moderator")
    return user


Moderator = Annotated[User, Depends(get_moderator)]
