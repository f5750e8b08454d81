from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, SmallInteger, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from stallwatch.catalog.models import ItemCategory
from stallwatch.clock import get_current_time
from stallwatch.database import Base
from stallwatch.game_server import GameServer


class AlertType(StrEnum):
    LISTING = "listing"
    OUTFIT = "outfit"
    PARTY = "party"
    MEGAPHONE = "megaphone"


class AlertEventKind(StrEnum):
    """The type of the rule that fired, or the kind of a notification without a rule."""

    LISTING = "listing"
    OUTFIT = "outfit"
    PARTY = "party"
    MEGAPHONE = "megaphone"
    COMMENT = "comment"
    JOIN_REQUEST = "join_request"
    JOIN_ANSWER = "join_answer"


class AlertReferenceType(StrEnum):
    LISTING = "listing"
    POST = "post"
    RECRUIT = "recruit"
    MEGAPHONE = "megaphone"


class AlertRule(Base):
    __tablename__ = "alert_rules"
    __table_args__ = (
        Index(None, "server", "lookup_key", postgresql_where=text("enabled")),
        # Free space in each page lets an update of `last_fired_at` skip the indexes.
        {"postgresql_with": {"fillfactor": 70}},
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    type: Mapped[AlertType]
    keyword: Mapped[str]
    server: Mapped[GameServer]
    item_id: Mapped[int | None]
    max_price: Mapped[int | None] = mapped_column(BigInteger)
    min_refine: Mapped[int | None] = mapped_column(SmallInteger)
    min_discount_percent: Mapped[int | None] = mapped_column(SmallInteger)
    # The tile of the item that the rule names, when the catalog has that item.
    icon: Mapped[str | None]
    category: Mapped[ItemCategory | None]
    enabled: Mapped[bool]
    last_fired_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # When the rule was last enabled or its conditions changed. Nothing older fires it.
    active_since: Mapped[datetime] = mapped_column(default=get_current_time)

    # The remaining columns hold the fields of `RuleTerms`.
    search_text: Mapped[str]
    normalized_keyword: Mapped[str]
    lookup_key: Mapped[str]
    required_refine: Mapped[int] = mapped_column(SmallInteger)
    required_slots: Mapped[int | None] = mapped_column(SmallInteger)


class AlertEvent(Base):
    __tablename__ = "alert_events"
    __table_args__ = (
        # A rule fires once for each reference. Rows without a rule never conflict.
        UniqueConstraint("rule_id", "server", "ref_type", "ref_id"),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_alert_events_unread", "user_id", postgresql_where=text("NOT read")),
        Index(None, "actor_id", postgresql_where=text("actor_id IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    rule_id: Mapped[UUID | None] = mapped_column(ForeignKey("alert_rules.id", ondelete="SET NULL"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The user whose text the event quotes. Blocking that user hides the event.
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[AlertEventKind]
    server: Mapped[GameServer | None]
    ref_type: Mapped[AlertReferenceType]
    ref_id: Mapped[str]
    icon: Mapped[str | None]
    category: Mapped[ItemCategory | None]
    title: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    read: Mapped[bool] = mapped_column(default=False)


class PushOutboxEntry(Base):
    """The unsent matches of one rule for one device, or one unsent notification.

    A rule's entry outlives its push with `pending_count` 0: `next_push_at` then ends the
    batching window.
    """

    __tablename__ = "push_outbox"
    __table_args__ = (
        UniqueConstraint("rule_id", "device_id"),
        Index(None, "next_push_at", postgresql_where=text("pending_count > 0")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    rule_id: Mapped[UUID | None] = mapped_column(ForeignKey("alert_rules.id", ondelete="CASCADE"))
    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), index=True
    )
    # Not a foreign key: the sender discards an entry whose event is gone.
    latest_event_id: Mapped[UUID]
    pending_count: Mapped[int]
    failure_count: Mapped[int]
    next_push_at: Mapped[datetime]
