"""The stall site of each game server, from the settings."""

from dataclasses import dataclass

import httpx

from stallwatch.game_server import GameServer
from stallwatch.settings import Settings, SourceFormat


class SourceSettingsError(Exception):
    """The variables of a source are incomplete or contradict each other."""


@dataclass(frozen=True)
class Source:
    server: GameServer
    format: SourceFormat
    # Ends in a slash, so that relative paths keep a panel's subdirectory.
    root_url: httpx.URL
    world_id: int | None


def get_source(settings: Settings, server: GameServer) -> Source | None:
    """Return the source of `server`, or None if none of its variables is set."""
    source_format, url, world_id = {
        GameServer.RO: (
            settings.ro_source_format,
            settings.ro_source_url,
            settings.ro_source_world_id,
        ),
        GameServer.ROZ: (
            settings.roz_source_format,
            settings.roz_source_url,
            settings.roz_source_world_id,
        ),
    }[server]
    prefix = f"{server.name}_SOURCE"
    if source_format is None and url is None and world_id is None:
        return None
    if source_format is None:
        raise SourceSettingsError(f"{prefix}_FORMAT is not set: use item_deal or fluxcp")
    if url is None:
        raise SourceSettingsError(f"{prefix}_URL is not set: use the site's root address")
    if source_format == "item_deal" and world_id is None:
        raise SourceSettingsError(f"{prefix}_WORLD_ID is not set: item_deal needs the site's svrID")
    if url.query or url.fragment or str(url.path).lower().endswith((".asp", ".php")):
        raise SourceSettingsError(f"{prefix}_URL must be the site's root address, not a page of it")
    return Source(server, source_format, httpx.URL(f"{str(url).rstrip('/')}/"), world_id)


def validate_source_settings(settings: Settings) -> None:
    """Raise SourceSettingsError for the first source that cannot be crawled as configured."""
    for server in GameServer:
        get_source(settings, server)
