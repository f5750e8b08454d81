"""What other users may see of an account."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists

from stallwatch.accounts.models import Block
from stallwatch.schemas import ApiModel


class Author(ApiModel):
    id: UUID
    nickname: str


def is_not_blocked(
    author_id: SQLColumnExpression[UUID | None] | SQLColumnExpression[UUID] | UUID,
    *,
    viewer_id: SQLColumnExpression[UUID] | UUID,
) -> ColumnElement[bool]:
    """Return the SQL condition that the viewer has not blocked the author."""
    return ~exists().where(Block.blocker_id == viewer_id, Block.blocked_id == author_id)
