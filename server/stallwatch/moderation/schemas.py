from datetime import datetime
from uuid import UUID

from pydantic import Field

from stallwatch.accounts.authors import Author
from stallwatch.community.models import ContentState
from stallwatch.community.schemas import ImageResponse
from stallwatch.moderation.models import ActionType, ReportReason, ReportStatus, TargetType
from stallwatch.schemas import ApiModel

MAX_BAN_DAYS = 3650


class ReportCreate(ApiModel):
    target_type: TargetType
    target_id: UUID
    reason: ReportReason


class ReportResponse(ReportCreate):
    id: UUID
    status: ReportStatus


class TargetSummary(ApiModel):
    """A post, comment or recruit, with what a moderator needs to judge it."""

    type: TargetType
    id: UUID
    post_id: UUID | None = Field(description="The post itself, or the post of a comment.")
    author: Author | None
    title: str = Field(description="For a comment, the title of its post.")
    body: str
    character_name: str | None = Field(
        description="A scam report's suspect or a recruit's contact."
    )
    images: list[ImageResponse]
    is_hidden: bool
    is_under_review: bool
    created_at: datetime


class ReasonCount(ApiModel):
    reason: ReportReason
    count: int


class ReportCaseResponse(ApiModel):
    id: UUID
    target: TargetSummary
    reasons: list[ReasonCount] = Field(description="Most frequent first.")
    created_at: datetime


class ContentStateUpdate(ApiModel):
    state: ContentState


class BanCreate(ApiModel):
    days: int = Field(ge=1, le=MAX_BAN_DAYS)


class BanResponse(Author):
    banned_until: datetime


class ModerationActionResponse(ApiModel):
    id: UUID
    type: ActionType
    moderator: Author | None = Field(description="Null if automatic, or the account is deleted.")
    subject: Author | None = Field(description="The banned user, or the target's author.")
    target_type: TargetType | None
    target: TargetSummary | None = Field(description="Null for a ban, or a deleted target.")
    banned_until: datetime | None
    created_at: datetime
