"""The protocol of one socket."""

import asyncio
from datetime import datetime
from typing import Literal

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from stallwatch.accounts.tokens import authenticate_token
from stallwatch.clock import get_current_time
from stallwatch.database import OUTAGE_ERRORS, SessionFactory
from stallwatch.errors import UnauthorizedError
from stallwatch.realtime.hub import Hub, Subscriber
from stallwatch.schemas import ApiModel
from stallwatch.settings import Settings

CLOSE_CODE_UNAUTHORIZED = 4401


class AuthenticateMessage(ApiModel):
    type: Literal["authenticate"]
    token: str


class Connection:
    def __init__(
        self, socket: WebSocket, *, hub: Hub, session_factory: SessionFactory, settings: Settings
    ) -> None:
        self._socket = socket
        self._hub = hub
        self._session_factory = session_factory
        self._settings = settings
        self._subscriber = Subscriber()
        self._token = ""
        self._token_expires_at: datetime | None = None
        self._is_acknowledgment_due = False

    async def serve(self) -> None:
        """Exchange messages until either side closes the socket."""
        self._hub.add_subscriber(self._subscriber)
        try:
            await self._socket.accept()
            await self._exchange_messages()
        except* WebSocketDisconnect:
            pass
        finally:
            self._hub.remove_subscriber(self._subscriber)

    async def _exchange_messages(self) -> None:
        try:
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._receive_messages())
                tasks.create_task(self._send_messages())
        except* UnauthorizedError:
            await self._socket.close(CLOSE_CODE_UNAUTHORIZED, "The token is not valid")
        except* ValidationError:
            await self._socket.close(status.WS_1008_POLICY_VIOLATION, "Expected authenticate")
        except* OUTAGE_ERRORS:
            await self._socket.close(status.WS_1013_TRY_AGAIN_LATER, "The database is unavailable")

    async def _receive_messages(self) -> None:
        while True:
            event = await self._socket.receive()
            if event["type"] == "websocket.disconnect":
                raise WebSocketDisconnect(event["code"])
            self._token = AuthenticateMessage.model_validate_json(event.get("text") or "").token
            self._is_acknowledgment_due = True
            self._subscriber.request_token_check()

    async def _send_messages(self) -> None:
        subscriber = self._subscriber
        while True:
            await subscriber.has_work.wait()
            subscriber.has_work.clear()
            while subscriber.needs_token_check or self._has_token_expired():
                await self._check_token()
            if self._is_acknowledgment_due:
                self._is_acknowledgment_due = False
                await self._socket.send_json({"type": "authenticated"})
            if subscriber.has_inbox_change:
                subscriber.has_inbox_change = False
                await self._socket.send_json({"type": "inboxChanged"})
            while subscriber.changed_servers:
                server = subscriber.changed_servers.pop()
                await self._socket.send_json({"type": "marketChanged", "server": server})

    def _has_token_expired(self) -> bool:
        return self._token_expires_at is not None and self._token_expires_at <= get_current_time()

    async def _check_token(self) -> None:
        self._subscriber.needs_token_check = False
        async with self._session_factory.begin() as session:
            auth_token, user = await authenticate_token(
                session, token=self._token, settings=self._settings
            )
        self._token_expires_at = auth_token.expires_at
        if self._subscriber.user_id != str(user.id):
            self._hub.assign_user(self._subscriber, str(user.id))
            # A revocation between the query and the assignment reached no subscriber.
            self._subscriber.request_token_check()
