from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from stallwatch.accounts.models import User
from stallwatch.clock import get_current_time
from stallwatch.database import Base
from stallwatch.game_server import GameServer

RECRUIT_LIFETIME = timedelta(hours=24)


class RecruitKind(StrEnum):
    PARTY = "party"
    GUILD = "guild"


class RecruitPurpose(StrEnum):
    LEVELING = "leveling"
    FARMING = "farming"
    BOSS = "boss"
    QUEST = "quest"
    SIEGE = "siege"
    SOCIAL = "social"


class RecruitState(StrEnum):
    OPEN = "open"
    FULL = "full"
    CLOSED = "closed"


class JoinRequestState(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"


class Recruit(Base):
    __tablename__ = "recruits"
    __table_args__ = (
        CheckConstraint("filled BETWEEN 0 AND slots", name="filled_within_slots"),
        UniqueConstraint("author_id", "idempotency_key"),
        Index(None, "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # NULL once the owner's account is deleted.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    idempotency_key: Mapped[UUID | None]
    server: Mapped[GameServer]
    kind: Mapped[RecruitKind]
    purpose: Mapped[RecruitPurpose]
    title: Mapped[str]
    min_level: Mapped[int]
    max_level: Mapped[int]
    # Neither count includes the owner.
    slots: Mapped[int]
    filled: Mapped[int] = mapped_column(default=0)
    contact_name: Mapped[str]
    starts_at: Mapped[datetime | None]
    # Set by moderation. It is independent of `state`, which a restored recruit keeps.
    is_hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    closed_at: Mapped[datetime | None]

    author: Mapped[User | None] = relationship(lazy="raise")

    @property
    def state(self) -> RecruitState:
        """Derived on each read, so a recruit closes on time without a job."""
        if self.closed_at or self.author_id is None or self.closes_at <= get_current_time():
            return RecruitState.CLOSED
        return RecruitState.FULL if self.filled == self.slots else RecruitState.OPEN

    @property
    def closes_at(self) -> datetime:
        return self.closed_at or self.created_at + RECRUIT_LIFETIME


class JoinRequest(Base):
    __tablename__ = "join_requests"
    __table_args__ = (UniqueConstraint("recruit_id", "user_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    recruit_id: Mapped[UUID] = mapped_column(ForeignKey("recruits.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    character_name: Mapped[str]
    state: Mapped[JoinRequestState] = mapped_column(default=JoinRequestState.PENDING)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship(lazy="raise")
