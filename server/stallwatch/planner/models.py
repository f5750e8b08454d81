from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from stallwatch.database import Base


class SaveKind(StrEnum):
    SKILL_BUILD = "skill_build"
    OUTFIT = "outfit"


class Save(Base):
    """A skill build or an outfit. The server validates `content` but never queries it."""

    __tablename__ = "saves"

    # The client generates `id`, so it is unique only within one user's saves of one kind.
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[SaveKind] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # NULL marks a tombstone, which stops another device from uploading a deleted save again.
    content: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    updated_at: Mapped[datetime]
