"""FastAPI dependencies that every package uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from stallwatch.database import SessionFactory
from stallwatch.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_session_factory(connection: HTTPConnection) -> SessionFactory:
    session_factory: SessionFactory = connection.app.state.session_factory
    return session_factory


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Run the request in one transaction: commit on return, roll back on any exception."""
    session_factory = await get_session_factory(connection)
    async with session_factory.begin() as session:
        yield session


AppSettings = Annotated[Settings, Depends(get_settings)]
AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]
# The function scope commits before the response is sent, so a 2xx status means "stored".
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
