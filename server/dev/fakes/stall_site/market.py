"""The open stalls of one game server, which change slowly over time."""

import time

from dev.fakes.stall_site.generator import StallGenerator
from dev.fakes.stall_site.stalls import Stall, StallListing
from stallwatch.game_server import GameServer

STALL_COUNTS = {GameServer.RO: 160, GameServer.ROZ: 100}
# One stall closes and another opens in each interval.
CHANGE_INTERVAL_SECONDS = 30


class Market:
    def __init__(self, server: GameServer, *, is_frozen: bool, is_empty: bool) -> None:
        self.generator = StallGenerator(server)
        self._is_frozen = is_frozen or is_empty
        self._changed_at = time.monotonic()
        self._generated_stalls: list[Stall] = []
        self._added_stalls: dict[str, Stall] = {}
        # Closed stalls stay here, so that a detail request that was already queued succeeds.
        self._listings_by_id: dict[str, tuple[Stall, StallListing]] = {}
        for _ in range(0 if is_empty else STALL_COUNTS[server]):
            self._open_generated_stall()

    def list_stalls(self) -> list[Stall]:
        if not self._is_frozen and time.monotonic() - self._changed_at >= CHANGE_INTERVAL_SECONDS:
            self._changed_at = time.monotonic()
            del self._generated_stalls[0]
            self._open_generated_stall()
        return [*self._generated_stalls, *self._added_stalls.values()]

    def find_stall(self, vendor_id: int) -> Stall | None:
        return next((stall for stall in self.list_stalls() if stall.vendor_id == vendor_id), None)

    def find_listing(self, listing_id: str) -> tuple[Stall, StallListing] | None:
        return self._listings_by_id.get(listing_id)

    def add_stall(self, stall: Stall) -> None:
        """Open `stall`. It replaces an added stall whose first listing has the same id."""
        self._added_stalls[stall.listings[0].id] = stall
        self._index_listings(stall)

    def remove_added_stalls(self) -> None:
        self._added_stalls.clear()

    def _open_generated_stall(self) -> None:
        stall = self.generator.create_stall()
        self._generated_stalls.append(stall)
        self._index_listings(stall)

    def _index_listings(self, stall: Stall) -> None:
        self._listings_by_id.update({listing.id: (stall, listing) for listing in stall.listings})
