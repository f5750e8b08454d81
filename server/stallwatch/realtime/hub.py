"""Routes signals to the sockets of one API process.

The hub only sets flags and never awaits a socket, so a slow client delays no other client, and
any number of signals leaves at most one pending message of each kind.
"""

import asyncio
from collections import defaultdict
from dataclasses import dataclass, field

from stallwatch.game_server import GameServer
from stallwatch.signals import Channel

# A crawl commits many times a second, and each message makes every open app refetch.
MARKET_BROADCAST_INTERVAL_SECONDS = 2.0


@dataclass(eq=False)
class Subscriber:
    """The work that is pending for one socket."""

    user_id: str | None = None
    changed_servers: set[GameServer] = field(default_factory=set)
    has_inbox_change: bool = False
    needs_token_check: bool = False
    has_work: asyncio.Event = field(default_factory=asyncio.Event)

    def mark_market_changed(self, server: GameServer) -> None:
        self.changed_servers.add(server)
        self.has_work.set()

    def mark_inbox_changed(self) -> None:
        self.has_inbox_change = True
        self.has_work.set()

    def request_token_check(self) -> None:
        self.needs_token_check = True
        self.has_work.set()


class Hub:
    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self._subscribers: set[Subscriber] = set()
        self._subscribers_by_user: defaultdict[str, set[Subscriber]] = defaultdict(set)
        self._market_changes = {server: asyncio.Event() for server in GameServer}

    def add_subscriber(self, subscriber: Subscriber) -> None:
        self._subscribers.add(subscriber)

    def remove_subscriber(self, subscriber: Subscriber) -> None:
        self._subscribers.discard(subscriber)
        self.assign_user(subscriber, None)

    def assign_user(self, subscriber: Subscriber, user_id: str | None) -> None:
        if subscriber.user_id is not None:
            self._subscribers_by_user[subscriber.user_id].discard(subscriber)
            if not self._subscribers_by_user[subscriber.user_id]:
                del self._subscribers_by_user[subscriber.user_id]
        subscriber.user_id = user_id
        if user_id is not None:
            self._subscribers_by_user[user_id].add(subscriber)

    def handle_signal(self, channel: Channel, payload: str) -> None:
        if channel == Channel.MARKET_CHANGED:
            self._market_changes[GameServer(payload)].set()
        elif channel == Channel.INBOX_CHANGED:
            for user_id in payload.split(","):
                for subscriber in self._subscribers_by_user.get(user_id, ()):
                    subscriber.mark_inbox_changed()
        elif channel == Channel.TOKEN_REVOKED:
            for subscriber in self._subscribers_by_user.get(payload, ()):
                subscriber.request_token_check()

    def handle_listener_connect(self) -> None:
        """Assume that every signal was sent while the listener was disconnected."""
        self.is_listening.set()
        for subscriber in self._subscribers:
            for server in GameServer:
                subscriber.mark_market_changed(server)
            if subscriber.user_id is not None:
                subscriber.request_token_check()
                subscriber.mark_inbox_changed()

    async def broadcast_market_changes(self, server: GameServer) -> None:
        """Run until cancelled. The first change goes out at once, later ones once an interval."""
        has_changed = self._market_changes[server]
        while True:
            await has_changed.wait()
            has_changed.clear()
            for subscriber in self._subscribers:
                subscriber.mark_market_changed(server)
            await asyncio.sleep(MARKET_BROADCAST_INTERVAL_SECONDS)
