"""A gorush relay that hands pushes to the development app in place of APNs and FCM."""

import asyncio
from collections import defaultdict, deque
from contextlib import suppress
from enum import StrEnum
from itertools import count
from typing import Any, Literal

from fastapi import FastAPI, Request, Response, WebSocket, WebSocketDisconnect
from fastapi.responses import HTMLResponse, JSONResponse
from pydantic import BaseModel, Field

MAX_NOTIFICATIONS = 100
MAX_RECORDED_PUSHES = 100_000
MAX_UNDELIVERED_PUSHES = 5
UNREGISTERED_ERRORS = {1: "Unregistered", 2: "Requested entity was not found."}


class Mode(StrEnum):
    OK = "ok"
    HANG = "hang"
    STATUS_429 = "429"
    STATUS_500 = "500"
    GARBAGE = "garbage"
    QUEUE_FULL = "queue_full"


class Notification(BaseModel):
    notif_id: str = ""
    tokens: list[str] = Field(min_length=1)
    platform: Literal[1, 2]
    title: str = ""
    message: str = ""
    data: dict[str, Any] = Field(default_factory=dict)
    topic: str = ""


class PushRequest(BaseModel):
    notifications: list[Notification] = Field(min_length=1, max_length=MAX_NOTIFICATIONS)


class Controls(BaseModel):
    mode: Mode = Mode.OK
    unregistered_tokens: set[str] = Field(default_factory=set)


class FakeRelay:
    def __init__(self) -> None:
        self.controls = Controls()
        self.request_count = 0
        self.last_authorization: str | None = None
        self.pushes: deque[Notification] = deque(maxlen=MAX_RECORDED_PUSHES)
        # Like the real services, it keeps a few pushes for a device that is not connected.
        self._undelivered: dict[str, asyncio.Queue[Notification]] = defaultdict(
            lambda: asyncio.Queue(MAX_UNDELIVERED_PUSHES)
        )

    def accept_notification(self, notification: Notification) -> list[dict[str, str]]:
        """Deliver `notification` and return gorush's log entry for each token that failed."""
        logs = []
        for token in notification.tokens:
            if self.controls.mode is Mode.QUEUE_FULL:
                logs.append(_build_failure_log(notification, token, "max capacity reached"))
            elif token in self.controls.unregistered_tokens:
                error = UNREGISTERED_ERRORS[notification.platform]
                logs.append(_build_failure_log(notification, token, error))
            else:
                self.pushes.append(notification)
                if self._undelivered[token].full():
                    self._undelivered[token].get_nowait()
                self._undelivered[token].put_nowait(notification)
        return logs

    async def forward_pushes(self, socket: WebSocket, token: str) -> None:
        queue = self._undelivered[token]
        backlog_size = queue.qsize()
        for index in count():
            push = await queue.get()
            message = {"title": push.title, "body": push.message, "data": push.data}
            await socket.send_json({"message": message, "wasQueued": index < backlog_size})


def _build_failure_log(notification: Notification, token: str, error: str) -> dict[str, str]:
    return {
        "notif_id": notification.notif_id,
        "type": "failed-push",
        "platform": "ios" if notification.platform == 1 else "android",
        "token": "*" * len(token),
        "message": notification.message,
        "error": error,
    }


def create_relay_app(relay: FakeRelay) -> FastAPI:
    """The route that the worker calls, and the controls. Serve it on loopback only."""
    app = FastAPI(openapi_url=None)

    @app.post("/api/push")
    async def accept_pushes(body: PushRequest, request: Request) -> Response:
        relay.request_count += 1
        relay.last_authorization = request.headers.get("Authorization")
        match relay.controls.mode:
            case Mode.HANG:
                await request.receive()  # Returns when the client disconnects.
                return Response(status_code=504)
            case Mode.STATUS_429 | Mode.STATUS_500:
                return Response(status_code=int(relay.controls.mode))
            case Mode.GARBAGE:
                return HTMLResponse(b"<html>\xff\x00</html>")
        logs = [
            log
            for notification in body.notifications
            for log in relay.accept_notification(notification)
        ]
        token_count = sum(len(notification.tokens) for notification in body.notifications)
        return JSONResponse({"success": "ok", "counts": token_count, "logs": logs})

    @app.put("/control")
    async def set_controls(controls: Controls) -> Controls:
        relay.controls = controls
        return controls

    @app.get("/control/status")
    async def get_status() -> dict[str, int]:
        return {"request_count": relay.request_count, "push_count": len(relay.pushes)}

    @app.get("/control/pushes")
    async def list_pushes(token: str | None = None) -> list[Notification]:
        return [push for push in relay.pushes if token is None or token in push.tokens]

    return app


def create_receive_app(relay: FakeRelay) -> FastAPI:
    """The one route that a phone needs. It reveals only the pushes of the given token."""
    app = FastAPI(openapi_url=None)

    @app.websocket("/devices/{token}")
    async def receive_pushes(socket: WebSocket, token: str) -> None:
        await socket.accept()
        forwarding = asyncio.create_task(relay.forward_pushes(socket, token))
        try:
            with suppress(WebSocketDisconnect):
                await socket.receive_text()
        finally:
            forwarding.cancel()

    return app
