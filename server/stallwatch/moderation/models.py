from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, MappedColumn, mapped_column, relationship

from stallwatch.accounts.models import User
from stallwatch.clock import get_current_time
from stallwatch.database import Base


class TargetType(StrEnum):
    POST = "post"
    COMMENT = "comment"
    RECRUIT = "recruit"


class ReportReason(StrEnum):
    SPAM = "spam"
    ABUSE = "abuse"
    SCAM = "scam"
    INAPPROPRIATE = "inappropriate"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


class ActionType(StrEnum):
    AUTO_HIDE = "auto_hide"
    HIDE = "hide"
    RESTORE = "restore"
    DISMISS = "dismiss"
    BAN = "ban"
    LIFT_BAN = "lift_ban"


def _define_target_foreign_key(target_type: TargetType, column: str) -> MappedColumn[UUID | None]:
    """Derive a column from `target_id`, so that deleting the target deletes the case."""
    return mapped_column(
        ForeignKey(column, ondelete="CASCADE"),
        Computed(f"CASE WHEN target_type = '{target_type}' THEN target_id END", persisted=True),
        index=True,
    )


class ReportCase(Base):
    """The reports on one target up to a moderator's decision. Later reports open a new case."""

    __tablename__ = "report_cases"
    __table_args__ = (
        Index(None, "target_id", unique=True, postgresql_where=text("status = 'open'")),
        Index(None, "status", "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    target_type: Mapped[TargetType]
    target_id: Mapped[UUID]
    post_id: Mapped[UUID | None] = _define_target_foreign_key(TargetType.POST, "posts.id")
    comment_id: Mapped[UUID | None] = _define_target_foreign_key(TargetType.COMMENT, "comments.id")
    recruit_id: Mapped[UUID | None] = _define_target_foreign_key(TargetType.RECRUIT, "recruits.id")
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("case_id", "reporter_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    case_id: Mapped[UUID] = mapped_column(ForeignKey("report_cases.id", ondelete="CASCADE"))
    reporter_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    reason: Mapped[ReportReason]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ModerationAction(Base):
    """An entry of the action log. It outlives its target and both accounts."""

    __tablename__ = "moderation_actions"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    type: Mapped[ActionType]
    # NULL for an automatic action.
    moderator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # The banned user, or the target's author.
    subject_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    target_type: Mapped[TargetType | None]
    target_id: Mapped[UUID | None]
    banned_until: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    moderator: Mapped[User | None] = relationship(foreign_keys=moderator_id, lazy="joined")
    subject: Mapped[User | None] = relationship(foreign_keys=subject_id, lazy="joined")
