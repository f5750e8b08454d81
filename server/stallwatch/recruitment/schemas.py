from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import BeforeValidator, ConfigDict, Field

from stallwatch.accounts.authors import Author
from stallwatch.game_server import GameServer
from stallwatch.pagination import PageParameters, Timestamp
from stallwatch.recruitment.models import (
    JoinRequestState,
    RecruitKind,
    RecruitPurpose,
    RecruitState,
)
from stallwatch.schemas import ApiModel
from stallwatch.user_text import CharacterName, clean_line

RecruitTitle = Annotated[str, Field(min_length=2, max_length=80), BeforeValidator(clean_line)]
BaseLevel = Annotated[int, Field(ge=1, le=300)]


class RecruitCreate(ApiModel):
    server: GameServer
    kind: RecruitKind
    purpose: RecruitPurpose
    title: RecruitTitle
    min_level: BaseLevel
    max_level: BaseLevel
    slots: int = Field(ge=1, le=11, description="The owner is not counted.")
    contact_name: CharacterName
    starts_at: Timestamp | None = Field(default=None, description="Within the next seven days.")
    idempotency_key: UUID | None = Field(
        default=None, description="A repeated request with the same key returns the first recruit."
    )


class RecruitUpdate(ApiModel):
    state: Literal[RecruitState.CLOSED]


class RecruitListParameters(PageParameters):
    server: GameServer | None = None
    kind: RecruitKind | None = None
    purpose: RecruitPurpose | None = None
    role: Literal["owner", "applicant"] | None = Field(
        default=None,
        description="Lists the recruits that the caller posted or asked to join, closed ones too.",
    )


class JoinRequestCreate(ApiModel):
    character_name: CharacterName


class JoinRequestAnswer(ApiModel):
    state: Literal[JoinRequestState.ACCEPTED, JoinRequestState.DECLINED]


class JoinRequestResponse(ApiModel):
    id: UUID
    recruit_id: UUID
    user_id: UUID
    user: Author
    character_name: str
    state: JoinRequestState
    created_at: datetime


class RecruitResponse(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    id: UUID
    author_id: UUID | None
    author: Author | None = Field(description="Null after the account is deleted.")
    server: GameServer
    kind: RecruitKind
    purpose: RecruitPurpose
    title: str
    min_level: int
    max_level: int
    slots: int
    filled: int
    contact_name: str
    starts_at: datetime | None
    state: RecruitState
    is_hidden: bool
    created_at: datetime
    closes_at: datetime
    my_join_request: JoinRequestResponse | None = None
    pending_request_count: int = Field(default=0, description="Zero unless the caller owns it.")
