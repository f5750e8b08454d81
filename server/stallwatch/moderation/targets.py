"""The three kinds of content that can be reported and hidden."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from stallwatch.community.models import Comment, Post
from stallwatch.errors import NotFoundError
from stallwatch.moderation.models import TargetType
from stallwatch.moderation.schemas import TargetSummary
from stallwatch.recruitment.models import Recruit

Target = Post | Comment | Recruit

_MODEL_BY_TARGET_TYPE: dict[TargetType, type[Target]] = {
    TargetType.POST: Post,
    TargetType.COMMENT: Comment,
    TargetType.RECRUIT: Recruit,
}


class TargetNotFoundError(NotFoundError):
    def __init__(self, target_type: TargetType, target_id: UUID) -> None:
        super().__init__(f"No {target_type} has the id {target_id}")


async def lock_target(session: AsyncSession, *, target_type: TargetType, target_id: UUID) -> Target:
    """The row lock serializes all reports and moderator decisions on the target."""
    model = _MODEL_BY_TARGET_TYPE[target_type]
    target: Target | None = await session.scalar(
        select(model).where(model.id == target_id).with_for_update(of=model, key_share=True)
    )
    if target is None:
        raise TargetNotFoundError(target_type, target_id)
    return target


async def summarize_targets(
    session: AsyncSession, *, target_ids: Collection[UUID]
) -> dict[UUID, TargetSummary]:
    """Return the targets that still exist, in one statement per kind."""
    posts = await session.scalars(
        select(Post).options(joinedload(Post.images)).where(Post.id.in_(target_ids))
    )
    comments = await session.scalars(
        select(Comment).options(joinedload(Comment.post)).where(Comment.id.in_(target_ids))
    )
    recruits = await session.scalars(
        select(Recruit).options(joinedload(Recruit.author)).where(Recruit.id.in_(target_ids))
    )
    targets: list[Target] = [*posts.unique(), *comments, *recruits]
    return {target.id: _summarize_target(target) for target in targets}


def _summarize_target(target: Target) -> TargetSummary:
    fields: dict[str, object] = {
        "id": target.id,
        "author": target.author,
        "is_hidden": target.is_hidden,
        "created_at": target.created_at,
        "post_id": None,
        "body": "",
        "character_name": None,
        "images": [],
        "is_under_review": False,
    }
    match target:
        case Post():
            fields.update(
                type=TargetType.POST,
                post_id=target.id,
                title=target.title,
                body=target.body,
                character_name=target.suspect_name,
                images=target.images,
                is_under_review=target.is_under_review,
            )
        case Comment():
            fields.update(
                type=TargetType.COMMENT,
                post_id=target.post_id,
                title=target.post.title,
                body=target.body,
            )
        case Recruit():
            fields.update(
                type=TargetType.RECRUIT, title=target.title, character_name=target.contact_name
            )
    return TargetSummary.model_validate(fields)
