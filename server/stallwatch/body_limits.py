"""Limits request bodies. FastAPI reads and parses a whole body before it authenticates."""

from collections.abc import Awaitable, Callable
from http import HTTPStatus

from fastapi import Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from stallwatch.accounts.dependencies import require_signed_token
from stallwatch.error_handlers import render_api_error
from stallwatch.errors import ApiError
from stallwatch.market.ingest_routes import require_ingest_token
from stallwatch.settings import Settings

# The longest post fits even if each character is a 12-byte escaped surrogate pair.
MAX_BODY_BYTES = 128 * 1024
MAX_LARGE_BODY_BYTES = 11 * 1024 * 1024

_TokenCheck = Callable[[HTTPAuthorizationCredentials | None, Settings], Awaitable[None]]

# These paths accept a large body, from a client whose token passes the check.
_LARGE_BODY_TOKEN_CHECKS: dict[str, _TokenCheck] = {
    "/images": require_signed_token,
    "/ingest/listings": require_ingest_token,
    "/ingest/megaphones": require_ingest_token,
}

_read_credentials = HTTPBearer(auto_error=False)


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, *, settings: Settings) -> None:
        self._app = app
        self._settings = settings

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request = Request(scope, receive)
        try:
            max_bytes = await self._select_limit(request)
        except ApiError as error:
            await render_api_error(error)(scope, receive, send)
        else:
            await self._app(scope, _limit_body(request, max_bytes), send)

    async def _select_limit(self, request: Request) -> int:
        check_token = _LARGE_BODY_TOKEN_CHECKS.get(request.scope["path"])
        if check_token is None:
            return MAX_BODY_BYTES
        await check_token(await _read_credentials(request), self._settings)
        return MAX_LARGE_BODY_BYTES


def _limit_body(request: Request, max_bytes: int) -> Receive:
    received_byte_count = 0

    def check_size(byte_count: int) -> None:
        if byte_count > max_bytes:
            # FastAPI reports any other exception from reading a body as status 400.
            raise HTTPException(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The request body exceeds {max_bytes:,} bytes"
            )

    async def receive_within_limit() -> Message:
        nonlocal received_byte_count
        check_size(int(request.headers.get("Content-Length", 0)))
        message = await request.receive()
        received_byte_count += len(message.get("body", b""))
        check_size(received_byte_count)
        return message

    return receive_within_limit
