import asyncio
import socket

import httpx
import hypothesis
import pytest
import uvicorn
from pydantic import AnyUrl, HttpUrl
from sqlalchemy import text

from dev.databases import create_temporary_database
from dev.fakes.mail.mailbox import Mailbox
from dev.fakes.push_relay.relay import FakeRelay, create_relay_app
from stallwatch.api import create_app
from stallwatch.database import create_engine, create_session_factory
from stallwatch.jobs import JobContext
from stallwatch.migration import load_metadata, upgrade_schema
from tests.factories.accounts import create_authorization_headers
from tests.factories.settings import build_settings

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.register_profile("thorough", max_examples=1000, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database("test") as url:
        yield url


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_engine(database_url)
    await upgrade_schema(engine)
    yield engine
    await engine.dispose()


@pytest.fixture
async def session_factory(engine):
    """Sessions on a database that is empty at the start of each test, the catalog included."""
    tables = reversed(load_metadata().sorted_tables)
    deletions = "".join(f'DELETE FROM "{table.name}";' for table in tables)
    async with engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {deletions} END $$"))
    return create_session_factory(engine)


@pytest.fixture
async def session(session_factory):
    """A session for arranging and asserting. The API and jobs see only what it commits."""
    async with session_factory() as session:
        yield session


@pytest.fixture
def settings(database_url, tmp_path):
    """Mutable: the app and jobs of the same test read this object."""
    return build_settings(database_url, upload_directory=tmp_path / "uploads")


@pytest.fixture
def job_context(settings, session_factory):
    return JobContext(settings, session_factory)


@pytest.fixture
def app(settings, session_factory):
    app = create_app(settings)
    app.state.session_factory = session_factory
    return app


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        yield client


@pytest.fixture
def sign_in(app, session, settings):
    """Return a function that makes an HTTP client which is signed in as the given user."""

    async def create_client(user):
        headers = await create_authorization_headers(session, user, settings)
        transport = httpx.ASGITransport(app)
        return httpx.AsyncClient(transport=transport, base_url="http://localhost", headers=headers)

    return create_client


@pytest.fixture
async def mailbox(settings):
    """A running SMTP server that receives the app's mail."""
    mailbox = Mailbox()
    async with await mailbox.start_smtp_server(port=0) as server:
        settings.smtp_url = AnyUrl(f"smtp://127.0.0.1:{server.sockets[0].getsockname()[1]}")
        settings.mail_from = "Stallwatch <codes@example.com>"
        yield mailbox


@pytest.fixture
async def relay(settings):
    """The relay fake on a loopback port, set as the worker's `PUSH_RELAY_URL`."""
    relay = FakeRelay()
    config = uvicorn.Config(create_relay_app(relay), log_config=None, lifespan="off")
    server = uvicorn.Server(config)
    # The socket already listens, so a request that precedes the server's startup waits for it.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        settings.push_relay_url = HttpUrl(f"http://127.0.0.1:{listener.getsockname()[1]}")
        serving = asyncio.create_task(server.serve([listener]))
        yield relay
        server.should_exit = True
        await serving
