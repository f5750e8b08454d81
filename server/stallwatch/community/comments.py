from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.authors import is_not_blocked
from stallwatch.accounts.models import User
from stallwatch.alerts.notifications import notify_comment
from stallwatch.community.errors import PostHiddenError
from stallwatch.community.models import Comment
from stallwatch.community.schemas import CommentCreate, CommentResponse
from stallwatch.community.visibility import get_readable_post, is_readable
from stallwatch.errors import ForbiddenError, NotFoundError
from stallwatch.pagination import PageParameters, fetch_newest_first
from stallwatch.rate_limits.service import RateLimit, enforce_rate_limit
from stallwatch.schemas import Page

COMMENT_RATE_LIMIT = RateLimit("comment", max_hits=30, window=timedelta(minutes=10))


async def list_comments(
    session: AsyncSession, *, post_id: UUID, viewer: User, page: PageParameters
) -> Page[CommentResponse]:
    await get_readable_post(session, post_id=post_id, viewer=viewer)
    statement = select(Comment).where(
        Comment.post_id == post_id,
        is_readable(Comment, viewer=viewer),
        is_not_blocked(Comment.author_id, viewer_id=viewer.id),
    )
    comments, next_cursor = await fetch_newest_first(
        session, statement, page=page, time_column=Comment.created_at, id_column=Comment.id
    )
    items = [CommentResponse.model_validate(comment) for comment in comments]
    return Page(items=items, next_cursor=next_cursor)


async def create_comment(
    session: AsyncSession, *, post_id: UUID, author: User, request: CommentCreate
) -> Comment:
    """A repeated `idempotency_key` returns the first comment and notifies nobody."""
    # The lock also serializes concurrent requests that carry the same key.
    post = await get_readable_post(session, post_id=post_id, viewer=author, lock=True)
    if request.idempotency_key:
        existing_comment = await session.scalar(
            select(Comment).where(
                Comment.author_id == author.id,
                Comment.post_id == post_id,
                Comment.idempotency_key == request.idempotency_key,
            )
        )
        if existing_comment:
            return existing_comment
    if post.is_hidden:
        raise PostHiddenError(f"Post {post_id} is hidden and takes no comments")
    await enforce_rate_limit(session, COMMENT_RATE_LIMIT, subject=author.id)
    comment = Comment(
        post_id=post_id, author=author, body=request.body, idempotency_key=request.idempotency_key
    )
    session.add(comment)
    await session.flush()
    if post.author_id:
        await notify_comment(
            session,
            recipient_id=post.author_id,
            actor_id=author.id,
            post_id=post.id,
            post_title=post.title,
            comment_body=comment.body,
        )
    return comment


async def delete_comment(
    session: AsyncSession, *, post_id: UUID, comment_id: UUID, author: User
) -> None:
    comment = await session.scalar(
        select(Comment)
        .where(
            Comment.id == comment_id,
            Comment.post_id == post_id,
            is_readable(Comment, viewer=author),
        )
        .with_for_update(of=Comment)
    )
    if comment is None:
        raise NotFoundError(f"Comment {comment_id} does not exist")
    if comment.author_id != author.id:
        raise ForbiddenError(f"Comment {comment_id} belongs to another account")
    await session.delete(comment)
