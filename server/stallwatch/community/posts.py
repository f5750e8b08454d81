"""Creation, editing, deletion and anonymization of posts."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.accounts.models import User
from stallwatch.clock import get_current_time
from stallwatch.community.errors import PostHiddenError
from stallwatch.community.images import replace_post_images
from stallwatch.community.models import Board, Comment, Post
from stallwatch.community.name_check import compute_skeleton
from stallwatch.community.post_queries import get_post
from stallwatch.community.schemas import PostContent, PostCreate, PostResponse
from stallwatch.community.search_tokens import tokenize_document
from stallwatch.community.visibility import get_readable_post
from stallwatch.errors import ForbiddenError, InvalidFieldError
from stallwatch.normalization import normalize_text
from stallwatch.rate_limits.service import RateLimit, enforce_rate_limit

POST_RATE_LIMIT = RateLimit("post", max_hits=10, window=timedelta(minutes=10))
EDIT_RATE_LIMIT = RateLimit("post_edit", max_hits=30, window=timedelta(minutes=10))


def build_post_columns(board: Board, content: PostContent) -> dict[str, object]:
    """Return the column values for `content`. Only the scam board stores a suspect."""
    server, suspect_name = None, None
    if board == Board.SCAM:
        server, suspect_name = content.server, content.suspect_name
        if server is None:
            raise InvalidFieldError("server", "is required on the scam board")
        if suspect_name is None:
            raise InvalidFieldError("suspectName", "is required on the scam board")
    return {
        "board": board,
        "title": content.title,
        "body": content.body,
        "server": server,
        "suspect_name": suspect_name,
        "normalized_suspect_name": suspect_name and normalize_text(suspect_name),
        "suspect_skeleton": suspect_name and compute_skeleton(suspect_name),
        "search_tokens": tokenize_document(
            f"{content.title}\n{content.body}\n{suspect_name or ''}"
        ),
    }


async def create_post(
    session: AsyncSession, *, author: User, request: PostCreate, upload_directory: Path
) -> PostResponse:
    """A repeated `idempotency_key` updates the first post: the draft may have changed since."""
    columns = build_post_columns(request.board, request)
    post = await session.scalar(
        insert(Post)
        .values(author_id=author.id, idempotency_key=request.idempotency_key, **columns)
        .on_conflict_do_nothing(index_elements=[Post.author_id, Post.idempotency_key])
        .returning(Post)
    )
    if post:
        await enforce_rate_limit(session, POST_RATE_LIMIT, subject=author.id)
    else:
        result = await session.scalars(
            select(Post)
            .where(Post.author_id == author.id, Post.idempotency_key == request.idempotency_key)
            .with_for_update(of=Post, key_share=True)
        )
        post = result.one()
        await _apply_edit(session, post, request.board, request)
    await replace_post_images(
        session, post=post, image_ids=request.image_ids, upload_directory=upload_directory
    )
    return await get_post(session, post_id=post.id, viewer=author)


async def update_post(
    session: AsyncSession,
    *,
    post_id: UUID,
    author: User,
    content: PostContent,
    upload_directory: Path,
) -> PostResponse:
    post = await _lock_own_post(session, post_id, author)
    await _apply_edit(session, post, post.board, content)
    await replace_post_images(
        session, post=post, image_ids=content.image_ids, upload_directory=upload_directory
    )
    return await get_post(session, post_id=post.id, viewer=author)


async def delete_post(
    session: AsyncSession, *, post_id: UUID, author: User, upload_directory: Path
) -> None:
    post = await _lock_own_post(session, post_id, author)
    await replace_post_images(session, post=post, image_ids=[], upload_directory=upload_directory)
    await session.delete(post)


async def _lock_own_post(session: AsyncSession, post_id: UUID, author: User) -> Post:
    post = await get_readable_post(session, post_id=post_id, viewer=author, lock=True)
    if post.author_id != author.id:
        raise ForbiddenError(f"Post {post_id} belongs to another account")
    return post


async def _apply_edit(
    session: AsyncSession, post: Post, board: Board, content: PostContent
) -> None:
    if post.is_hidden:
        raise PostHiddenError(f"Post {post.id} is hidden and cannot be edited")
    await enforce_rate_limit(session, EDIT_RATE_LIMIT, subject=post.author_id)
    previous_text = (post.title, post.body, post.suspect_name)
    for column_name, value in build_post_columns(board, content).items():
        setattr(post, column_name, value)
    if (post.title, post.body, post.suspect_name) != previous_text:
        post.edited_at = get_current_time()


async def anonymize_user_content(session: AsyncSession, *, user_id: UUID) -> None:
    """Remove the author from the user's posts and comments."""
    for model in (Post, Comment):
        await session.execute(
            update(model).where(model.author_id == user_id).values(author_id=None)
        )
