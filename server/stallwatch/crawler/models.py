"""The crawl's state. It is stored so that workers share it and a restart keeps it."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKeyConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from stallwatch.database import Base
from stallwatch.game_server import GameServer
from stallwatch.market.models import SourceId


class CrawlHost(Base):
    __tablename__ = "crawl_hosts"

    name: Mapped[str] = mapped_column(primary_key=True)
    # When the last request ended.
    last_request_at: Mapped[datetime | None]
    # Failures since the last success.
    failure_count: Mapped[int]
    last_failure: Mapped[str | None]
    paused_until: Mapped[datetime | None]


class TargetKind(StrEnum):
    VENDOR_LIST = "vendor_list"
    SHOP = "shop"
    KEYWORD = "keyword"


class CrawlAttempt(Base):
    """The last attempt to read a target, successful or not."""

    __tablename__ = "crawl_attempts"

    server: Mapped[GameServer] = mapped_column(primary_key=True)
    kind: Mapped[TargetKind] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    attempted_at: Mapped[datetime]


class DetailTask(Base):
    """The one read of an item_deal listing's detail page. The row stays to prevent a second."""

    __tablename__ = "crawl_detail_tasks"
    __table_args__ = (
        ForeignKeyConstraint(
            ["server", "listing_id"], ["listings.server", "listings.id"], ondelete="CASCADE"
        ),
        Index(None, "server", postgresql_where=text("is_pending")),
    )

    server: Mapped[GameServer] = mapped_column(primary_key=True)
    listing_id: Mapped[SourceId] = mapped_column(primary_key=True)
    map_id: Mapped[int]
    is_alert_match: Mapped[bool]
    is_pending: Mapped[bool]


class ListedItemName(Base):
    """The name under which a source lists an item. It outlives the listings that showed it."""

    __tablename__ = "crawl_item_names"

    server: Mapped[GameServer] = mapped_column(primary_key=True)
    item_id: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
