"""Posts, comments, images and open reports for development."""

from datetime import timedelta
from io import BytesIO

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.accounts import seed_user
from dev.seed.community_posts import SeedPost, list_seed_posts
from stallwatch.accounts.models import User
from stallwatch.clock import get_current_time
from stallwatch.community.image_encoding import encode_image
from stallwatch.community.images import store_image
from stallwatch.community.models import Comment, Post
from stallwatch.community.posts import build_post_columns
from stallwatch.community.schemas import PostContent
from stallwatch.moderation.models import ReportReason, TargetType
from stallwatch.moderation.reports import create_report
from stallwatch.moderation.schemas import ReportCreate
from stallwatch.settings import Settings


async def seed_community(session: AsyncSession, *, settings: Settings) -> None:
    for seed_post in list_seed_posts():
        post = await _add_post(session, seed_post, settings)
        await _add_reports(session, TargetType.POST, post, seed_post.report_reasons)
        for index, seed_comment in enumerate(seed_post.comments, start=1):
            comment = Comment(
                post_id=post.id,
                author=await seed_user(session, nickname=seed_comment.author, settings=settings),
                body=seed_comment.body,
                created_at=post.created_at + timedelta(minutes=3 * index),
            )
            session.add(comment)
            await session.flush()
            await _add_reports(session, TargetType.COMMENT, comment, seed_comment.report_reasons)


async def _add_post(session: AsyncSession, seed_post: SeedPost, settings: Settings) -> Post:
    author = await seed_user(session, nickname=seed_post.author, settings=settings)
    post_content = PostContent(
        title=seed_post.title,
        body=seed_post.body,
        server=seed_post.server,
        suspect_name=seed_post.suspect_name,
    )
    post = Post(
        author=author,
        created_at=get_current_time() - timedelta(minutes=seed_post.age_minutes),
        **build_post_columns(seed_post.board, post_content),
    )
    session.add(post)
    await session.flush()
    for position, content in enumerate(seed_post.images):
        image = await store_image(
            session,
            owner_id=author.id,
            encoded=encode_image(BytesIO(content)),
            upload_directory=settings.upload_directory,
        )
        image.post_id = post.id
        image.position = position
    return post


async def _add_reports(
    session: AsyncSession,
    target_type: TargetType,
    target: Post | Comment,
    reasons: tuple[ReportReason, ...],
) -> None:
    reporters = await session.scalars(
        select(User).where(User.id != target.author_id).limit(len(reasons))
    )
    for reporter, reason in zip(reporters.all(), reasons, strict=True):
        request = ReportCreate(target_type=target_type, target_id=target.id, reason=reason)
        await create_report(session, reporter=reporter, request=request)
