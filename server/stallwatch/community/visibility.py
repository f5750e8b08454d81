"""Who can read a post or comment."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.authors import is_not_blocked
from stallwatch.accounts.models import User
from stallwatch.community.models import Comment, Post
from stallwatch.errors import NotFoundError


def is_listed(model: type[Post | Comment], *, viewer: User) -> ColumnElement[bool]:
    """Return the SQL condition for lists: not blocked, and either visible or the viewer's own."""
    return and_(
        or_(~model.is_hidden, model.author_id == viewer.id),
        is_not_blocked(model.author_id, viewer_id=viewer.id),
    )


def is_readable(model: type[Post | Comment], *, viewer: User) -> ColumnElement[bool]:
    """Return the SQL condition for access by id. A moderator can open anything."""
    return true() if viewer.is_moderator else is_listed(model, viewer=viewer)


async def get_readable_post(
    session: AsyncSession, *, post_id: UUID, viewer: User, lock: bool = False
) -> Post:
    """`lock` keeps the post from being edited, hidden or deleted until the transaction ends."""
    statement = select(Post).where(Post.id == post_id, is_readable(Post, viewer=viewer))
    if lock:
        statement = statement.with_for_update(of=Post, key_share=True)
    post = await session.scalar(statement)
    if post is None:
        raise NotFoundError(f"Post {post_id} does not exist")
    return post
