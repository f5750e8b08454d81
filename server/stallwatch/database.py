"""The PostgreSQL engine and the declarative base of all models."""

import enum
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from functools import partial
from typing import Any, ClassVar

import asyncpg
from pydantic_core import from_json
from sqlalchemy import DateTime, Enum, MetaData, Text, exc
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SECONDS = 5

_SESSION_SETTINGS = {
    # Compiling a bulk statement takes longer than running it.
    "jit": "off",
    # PostgreSQL ends the session of a vanished host, and so releases its locks, after about 30 s.
    "tcp_keepalives_idle": "15",
    "tcp_keepalives_interval": "5",
    "tcp_keepalives_count": "3",
    "tcp_user_timeout": "30000",
}

DRIVER_ERRORS = (
    OSError,
    asyncpg.PostgresError,
    asyncpg.InterfaceError,
    asyncpg.InternalClientError,
)
# What a session raises when the database is unreachable, too slow or out of connections.
OUTAGE_ERRORS = (
    ConnectionError,
    TimeoutError,
    exc.TimeoutError,
    exc.InterfaceError,
    exc.OperationalError,
)

SessionFactory = async_sessionmaker[AsyncSession]


class DatabaseConnectionError(ConnectionError):
    """No connection could be opened. The message holds no password."""


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        # Stored as text, so that a new member needs no migration.
        enum.StrEnum: Enum(
            enum.StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


async def connect(database_url: str, *, timeout_seconds: float | None) -> asyncpg.Connection:
    """Open a connection on which a statement raises TimeoutError after `timeout_seconds`."""
    try:
        # asyncpg parses the URL itself, so libpq parameters such as `sslmode` and `host` work.
        return await asyncpg.connect(
            database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=timeout_seconds,
            server_settings=_SESSION_SETTINGS,
        )
    except ValueError as error:  # Its message can quote a part of the password.
        raise DatabaseConnectionError("the URL is malformed") from error
    except TimeoutError as error:
        raise DatabaseConnectionError(f"no answer in {CONNECT_TIMEOUT_SECONDS} s") from error
    except DRIVER_ERRORS as error:
        raise DatabaseConnectionError(str(error)) from error


def create_engine(
    database_url: str, *, pool_size: int = 5, timeout_seconds: float | None = None
) -> AsyncEngine:
    """The engine keeps up to `pool_size` connections, and opens as many again under load."""
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(connect, database_url, timeout_seconds=timeout_seconds),
        pool_size=pool_size,
        max_overflow=pool_size,
        pool_timeout=10,
        hide_parameters=True,
        json_deserializer=from_json,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


@asynccontextmanager
async def open_database(database_url: str) -> AsyncIterator[SessionFactory]:
    engine = create_engine(database_url)
    try:
        yield create_session_factory(engine)
    finally:
        await engine.dispose()
