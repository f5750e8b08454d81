"""The client of a push relay that speaks gorush's `POST /api/push`."""

import asyncio
import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto

import httpx
from pydantic import BaseModel, ValidationError

from stallwatch.accounts.models import Platform
from stallwatch.settings import Settings

MAX_PUSHES_PER_REQUEST = 100
TIMEOUT_SECONDS = 10.0
MAX_RESPONSE_BYTES = 1024 * 1024
PLATFORM_CODES = {Platform.IOS: 1, Platform.ANDROID: 2}

# How APNs and FCM say that the app was uninstalled. Errors such as BadDeviceToken are left out:
# a misconfigured relay reports them for every token.
_UNREGISTERED_TOKEN_ERROR = re.compile(
    r"unregistered|not.?registered|requested entity was not found", re.IGNORECASE
)


@dataclass(frozen=True)
class Push:
    id: int
    token: str
    platform: Platform
    title: str
    body: str
    data: dict[str, str]


class PushResult(Enum):
    SENT = auto()
    FAILED = auto()
    TOKEN_UNREGISTERED = auto()


class RelayError(Exception):
    """The relay gave no usable response. The message holds no token and no address."""


class _LogEntry(BaseModel):
    notif_id: str
    type: str
    error: str = ""


class _RelayResponse(BaseModel):
    counts: int
    logs: list[_LogEntry] | None = None


def create_relay_client(settings: Settings) -> httpx.AsyncClient:
    token = settings.push_relay_token
    return httpx.AsyncClient(
        base_url=str(settings.push_relay_url),
        headers={"Authorization": f"Bearer {token.get_secret_value()}"} if token else None,
        # `send_pushes` limits the whole exchange, which httpx's per-read timeout does not.
        timeout=None,
    )


async def send_pushes(
    client: httpx.AsyncClient, *, pushes: Sequence[Push], ios_topic: str | None
) -> dict[int, PushResult]:
    """Send `pushes` in one request and return each one's result by id."""
    notifications = [_build_notification(push, ios_topic) for push in pushes]
    try:
        async with asyncio.timeout(TIMEOUT_SECONDS):
            content = await _post_notifications(client, notifications)
        response = _RelayResponse.model_validate_json(content)
    except (httpx.HTTPError, TimeoutError, ValidationError) as error:
        raise RelayError(type(error).__name__) from error
    # The relay reports failures with status 200 and masked tokens, so they are matched by id.
    errors = {log.notif_id: log.error for log in response.logs or [] if log.type == "failed-push"}
    return {push.id: _classify_error(errors.get(str(push.id))) for push in pushes}


def _build_notification(push: Push, ios_topic: str | None) -> dict[str, object]:
    notification: dict[str, object] = {
        "notif_id": str(push.id),
        "tokens": [push.token],
        "platform": PLATFORM_CODES[push.platform],
        "title": push.title,
        "message": push.body,
        "data": push.data,
        "priority": "high",
        "sound": "default",
    }
    # For Android, `topic` would address an FCM topic's subscribers.
    if push.platform is Platform.IOS and ios_topic:
        notification["topic"] = ios_topic
    return notification


async def _post_notifications(
    client: httpx.AsyncClient, notifications: list[dict[str, object]]
) -> bytearray:
    async with client.stream("POST", "api/push", json={"notifications": notifications}) as response:
        if not response.is_success:
            raise RelayError(f"HTTP status {response.status_code}")
        content = bytearray()
        async for chunk in response.aiter_bytes():
            content += chunk
            if len(content) > MAX_RESPONSE_BYTES:
                raise RelayError(f"Response body exceeds {MAX_RESPONSE_BYTES} bytes")
        return content


def _classify_error(error: str | None) -> PushResult:
    if error is None:
        return PushResult.SENT
    if _UNREGISTERED_TOKEN_ERROR.search(error):
        return PushResult.TOKEN_UNREGISTERED
    return PushResult.FAILED
