"""Settings from environment variables. docs/deployment.md describes each one."""

from pathlib import Path
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from pydantic import (
    AnyUrl,
    BeforeValidator,
    Field,
    HttpUrl,
    IPvAnyNetwork,
    SecretStr,
    UrlConstraints,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

SourceFormat = Literal["item_deal", "fluxcp"]

# Stored hashes and files depend on the exact values of these.
_UNTRIMMED_FIELDS = ("secret_key", "upload_directory")


def _split_commas(value: str | list[str]) -> list[str]:
    parts = value.split(",") if isinstance(value, str) else value
    return [part.strip() for part in parts if part.strip()]


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(_split_commas)]
NetworkList = Annotated[list[IPvAnyNetwork], NoDecode, BeforeValidator(_split_commas)]
SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)

    @model_validator(mode="before")
    @classmethod
    def trim_values(cls, values: dict[str, object]) -> dict[str, object]:
        """Remove the whitespace that environment files and mounted secrets leave around a value."""
        trimmed = {
            name: value.strip()
            for name, value in values.items()
            if isinstance(value, str) and name not in _UNTRIMMED_FIELDS
        }
        return {name: value for name, value in (values | trimmed).items() if value != ""}


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    cors_origins: CommaSeparatedList = Field(default_factory=list)
    trusted_proxies: NetworkList = Field(default_factory=list)
    ingest_token: SecretStr | None = None
    upload_directory: Path = Path("uploads")
    market_time_zone: ZoneInfo = ZoneInfo("Asia/Seoul")

    smtp_url: SmtpUrl | None = Field(default=None, repr=False)
    mail_from: str | None = None

    push_relay_url: HttpUrl | None = None
    push_relay_token: SecretStr | None = None
    push_ios_topic: str | None = None

    ro_source_format: SourceFormat | None = None
    ro_source_url: HttpUrl | None = None
    ro_source_world_id: int | None = None
    roz_source_format: SourceFormat | None = None
    roz_source_url: HttpUrl | None = None
    roz_source_world_id: int | None = None
    crawl_request_interval_seconds: float = Field(default=3, ge=0, le=3600)
    crawl_poll_interval_seconds: float = Field(default=60, ge=0, le=600)
    crawl_max_pages_per_keyword: int = Field(default=5, ge=1)
    crawl_seed_keywords: CommaSeparatedList = Field(default_factory=list)

    @field_validator("cors_origins")
    @classmethod
    def remove_trailing_slashes(cls, origins: list[str]) -> list[str]:
        """An address bar shows a trailing slash, which an Origin header never has."""
        return [origin.rstrip("/") for origin in origins]
