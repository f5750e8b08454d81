import httpx
import hypothesis
import pytest
from sqlalchemy import text

from dev.databases import create_temporary_database
from stallwatch.api import create_app
from stallwatch.database import create_engine, create_session_factory
from stallwatch.jobs import JobContext
from stallwatch.migration import load_metadata, upgrade_schema
from stallwatch.settings import Settings
from tests.factories.accounts import create_authorization_headers

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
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
    return Settings(
        database_url=database_url,
        secret_key="test-secret-key-of-32-characters",
        ingest_token="test-ingest-token",
        upload_directory=tmp_path / "uploads",
    )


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
