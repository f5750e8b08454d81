from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from stallwatch.clock import get_current_time
from stallwatch.database import Base


class Locale(StrEnum):
    EN = "en"
    KO = "ko"


class Platform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # The normalized email address.
    auth_subject: Mapped[str] = mapped_column(unique=True)
    nickname: Mapped[str]
    normalized_nickname: Mapped[str] = mapped_column(unique=True)
    has_chosen_nickname: Mapped[bool] = mapped_column(default=False)
    locale: Mapped[Locale] = mapped_column(default=Locale.EN)
    is_moderator: Mapped[bool] = mapped_column(default=False)
    banned_until: Mapped[datetime | None]
    notify_on_comment: Mapped[bool] = mapped_column(default=True)
    notify_on_join_request: Mapped[bool] = mapped_column(default=True)
    notify_on_join_answer: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def is_banned(self) -> bool:
        return self.banned_until is not None and self.banned_until > get_current_time()


class AuthToken(Base):
    """The record behind a JWT. Deleting the row revokes the token."""

    __tablename__ = "auth_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class Device(Base):
    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # A device receives pushes only while the token that registered it is valid.
    auth_token_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_tokens.id", ondelete="CASCADE"), index=True
    )
    push_token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[Platform]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="not_self"),)

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    blocked: Mapped[User] = relationship(foreign_keys=[blocked_id], lazy="raise")


class SignInCode(Base):
    """The one valid code of an email address. It exists before the account does."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    wrong_try_count: Mapped[int]
    expires_at: Mapped[datetime]


class RetainedBan(Base):
    """The active ban of a deleted account. It passes to the next account of that address."""

    __tablename__ = "retained_bans"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    banned_until: Mapped[datetime]
