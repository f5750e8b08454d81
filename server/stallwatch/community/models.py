from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, Integer, UniqueConstraint, text
from sqlalchemy.dialects import postgresql
from sqlalchemy.orm import Mapped, mapped_column, relationship

from stallwatch.accounts.models import User
from stallwatch.clock import get_current_time
from stallwatch.database import Base
from stallwatch.game_server import GameServer


class Board(StrEnum):
    FREE = "free"
    TIPS = "tips"
    SCAM = "scam"


class ContentState(StrEnum):
    VISIBLE = "visible"
    HIDDEN = "hidden"


class HideableContent:
    """The column that moderation changes on a post or comment."""

    is_hidden: Mapped[bool] = mapped_column(default=False)

    @property
    def state(self) -> ContentState:
        return ContentState.HIDDEN if self.is_hidden else ContentState.VISIBLE


class Post(HideableContent, Base):
    __tablename__ = "posts"
    __table_args__ = (
        UniqueConstraint("author_id", "idempotency_key"),
        CheckConstraint(
            "(board = 'scam') = (server IS NOT NULL AND suspect_name IS NOT NULL)",
            name="suspect_on_scam_board",
        ),
        CheckConstraint("is_hidden OR NOT is_under_review", name="hidden_under_review"),
        Index(None, "board", "created_at", "id"),
        Index(None, "created_at", "id"),
        Index(None, "suspect_skeleton", postgresql_where=text("suspect_skeleton IS NOT NULL")),
        # Without the pending list, which every search would have to scan.
        Index(None, "search_tokens", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    board: Mapped[Board]
    # NULL after the account is deleted.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    idempotency_key: Mapped[UUID | None]
    title: Mapped[str]
    body: Mapped[str]
    server: Mapped[GameServer | None]
    suspect_name: Mapped[str | None]
    normalized_suspect_name: Mapped[str | None]
    suspect_skeleton: Mapped[str | None]
    search_tokens: Mapped[list[int]] = mapped_column(postgresql.ARRAY(Integer), deferred=True)
    # Hidden by reports, and not yet reviewed by a moderator.
    is_under_review: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    edited_at: Mapped[datetime | None]

    author: Mapped[User | None] = relationship(lazy="joined")
    images: Mapped[list["PostImage"]] = relationship(
        lazy="raise", order_by="PostImage.position", viewonly=True
    )


class Comment(HideableContent, Base):
    __tablename__ = "comments"
    __table_args__ = (
        UniqueConstraint("author_id", "post_id", "idempotency_key"),
        Index(None, "post_id", "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    post_id: Mapped[UUID] = mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))
    # NULL after the account is deleted.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    idempotency_key: Mapped[UUID | None]
    body: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    author: Mapped[User | None] = relationship(lazy="joined")
    post: Mapped[Post] = relationship(lazy="raise")


class PostImage(Base):
    __tablename__ = "post_images"

    # Random, and also the stem of the file names.
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # NULL from the upload until a post attaches the image.
    post_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("posts.id", ondelete="SET NULL"), index=True
    )
    position: Mapped[int] = mapped_column(default=0)
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
