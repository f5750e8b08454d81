import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, field_validator

from stallwatch.accounts.emails import MAX_EMAIL_LENGTH, normalize_email
from stallwatch.accounts.models import Locale, Platform, User
from stallwatch.accounts.nicknames import (
    MAX_NICKNAME_LENGTH,
    MIN_NICKNAME_LENGTH,
    validate_nickname,
)
from stallwatch.schemas import ApiModel, InputText
from stallwatch.user_text import clean_line

Email = Annotated[
    str,
    Field(max_length=MAX_EMAIL_LENGTH),
    BeforeValidator(clean_line),
    AfterValidator(normalize_email),
]
Nickname = Annotated[
    str,
    Field(min_length=MIN_NICKNAME_LENGTH, max_length=MAX_NICKNAME_LENGTH),
    BeforeValidator(clean_line),
    AfterValidator(validate_nickname),
]


class SignInCodeRequest(ApiModel):
    email: Email
    locale: Locale = Field(default=Locale.EN, description="The language of the mail.")


class SignInRequest(ApiModel):
    email: Email
    code: Annotated[str, Field(max_length=32), BeforeValidator(clean_line)]
    locale: Locale = Field(default=Locale.EN, description="The language of a new account.")

    @field_validator("code")
    @classmethod
    def normalize_code(cls, code: str) -> str:
        """Accept a code that was pasted with spaces or hyphens, or typed in full-width digits."""
        return "".join(unicodedata.normalize("NFKC", code).replace("-", "").split())


class Account(ApiModel):
    """What a user sees of their own account."""

    id: UUID
    email: str
    nickname: str
    has_chosen_nickname: bool
    locale: Locale
    is_moderator: bool
    banned_until: datetime | None = Field(description="Null unless a ban is active.")
    notify_on_comment: bool
    notify_on_join_request: bool
    notify_on_join_answer: bool
    created_at: datetime

    @classmethod
    def from_user(cls, user: User) -> "Account":
        return cls(
            id=user.id,
            email=user.auth_subject,
            nickname=user.nickname,
            has_chosen_nickname=user.has_chosen_nickname,
            locale=user.locale,
            is_moderator=user.is_moderator,
            banned_until=user.banned_until if user.is_banned else None,
            notify_on_comment=user.notify_on_comment,
            notify_on_join_request=user.notify_on_join_request,
            notify_on_join_answer=user.notify_on_join_answer,
            created_at=user.created_at,
        )


class SignInResult(ApiModel):
    token: str
    user: Account


class AccountUpdate(ApiModel):
    """A field that is absent or null keeps its value."""

    nickname: Nickname | None = None
    locale: Locale | None = None
    notify_on_comment: bool | None = None
    notify_on_join_request: bool | None = None
    notify_on_join_answer: bool | None = None


class DeviceRegistration(ApiModel):
    # The limit keeps a token within the row size of its unique index.
    push_token: InputText = Field(min_length=1, max_length=512)
    platform: Platform


class RegisteredDevice(ApiModel):
    id: UUID
    platform: Platform
    updated_at: datetime


class BlockCreation(ApiModel):
    user_id: UUID
