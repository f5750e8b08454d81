from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AliasChoices, BeforeValidator, ConfigDict, Field

from stallwatch.accounts.authors import Author
from stallwatch.community.models import Board, ContentState
from stallwatch.game_server import GameServer
from stallwatch.pagination import PageParameters
from stallwatch.schemas import ApiModel, convert_blank_to_none
from stallwatch.user_text import CharacterName, clean_line, clean_paragraphs

MAX_IMAGES_PER_POST = 5

PostTitle = Annotated[str, Field(min_length=2, max_length=80), BeforeValidator(clean_line)]
PostBody = Annotated[str, Field(max_length=5000), BeforeValidator(clean_paragraphs)]
CommentBody = Annotated[
    str, Field(min_length=1, max_length=1000), BeforeValidator(clean_paragraphs)
]
SuspectName = Annotated[CharacterName | None, BeforeValidator(convert_blank_to_none)]
SearchQuery = Annotated[str, Field(max_length=80), BeforeValidator(clean_line)]
IdempotencyKey = Annotated[
    UUID | None, Field(description="A repeated request with the same key creates nothing new.")
]


class PostContent(ApiModel):
    title: PostTitle
    body: PostBody = ""
    image_ids: list[UUID] = Field(
        default_factory=list,
        max_length=MAX_IMAGES_PER_POST,
        validation_alias=AliasChoices("imageIds", "images"),
        description="Ids from `POST /images`. Also accepted as `images`.",
    )
    server: GameServer | None = Field(default=None, description="Required on the scam board.")
    suspect_name: SuspectName = Field(default=None, description="Required on the scam board.")


class PostCreate(PostContent):
    board: Board
    idempotency_key: IdempotencyKey = None


class PostListParameters(PageParameters):
    board: Board | None = None
    q: SearchQuery = ""


class ImageResponse(ApiModel):
    id: UUID
    width: int
    height: int


class PostResponse(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    id: UUID
    board: Board
    author_id: UUID | None
    author: Author | None = Field(description="Null after the account is deleted.")
    title: str
    body: str
    images: list[ImageResponse]
    server: GameServer | None
    suspect_name: str | None
    state: ContentState
    is_under_review: bool
    comment_count: int = 0
    created_at: datetime
    edited_at: datetime | None


class CommentCreate(ApiModel):
    body: CommentBody
    idempotency_key: IdempotencyKey = None


class CommentResponse(ApiModel):
    id: UUID
    post_id: UUID
    author_id: UUID | None
    author: Author | None = Field(description="Null after the account is deleted.")
    body: str
    state: ContentState
    created_at: datetime


class NameCheckParameters(ApiModel):
    name: CharacterName
    server: GameServer | None = None


class NameMatches(ApiModel):
    count: int
    posts: list[PostResponse] = Field(description="The newest matches; `count` covers all.")


class NameCheckResponse(ApiModel):
    exact: NameMatches
    look_alike: NameMatches
