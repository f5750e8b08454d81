"""A database with rows of every kind. Each generated request is rolled back."""

import shutil
from contextlib import asynccontextmanager
from io import BytesIO

import httpx
import pytest
from sqlalchemy import text
from sqlalchemy.ext.asyncio import async_sessionmaker

from dev.databases import create_temporary_database
from dev.fakes.mail.mailbox import Mailbox
from stallwatch.accounts.blocks import block_user
from stallwatch.api import create_app
from stallwatch.cli import migrate_database
from stallwatch.community.image_encoding import encode_image
from stallwatch.community.images import store_image
from stallwatch.database import create_engine, create_session_factory
from stallwatch.planner.models import SaveKind
from tests.factories import alerts, community, market, moderation, planner, recruitment
from tests.factories.accounts import create_authorization_headers, create_user
from tests.factories.settings import build_settings

# Each parameter or property name, and the query of the values that exist for it.
STORED_VALUE_QUERIES = {
    "caseId": "SELECT id FROM report_cases",
    "commentId": "SELECT id FROM comments ORDER BY created_at",
    "email": "SELECT 'mirelle@example.com'",
    "code": "SELECT '123456'",
    "eventId": "SELECT id FROM alert_events ORDER BY created_at",
    "imageId": "SELECT id FROM post_images",
    "imageIds": "SELECT id FROM post_images",
    "itemId": "SELECT DISTINCT item_id FROM listings ORDER BY 1",
    "itemIds": "SELECT DISTINCT item_id FROM listings ORDER BY 1",
    "joinRequestId": "SELECT id FROM join_requests ORDER BY created_at",
    "listingId": "SELECT DISTINCT id FROM listings ORDER BY 1",
    "monsterId": "SELECT min(id) FROM monsters",
    "postId": "SELECT id FROM posts ORDER BY created_at",
    "recruitId": "SELECT id FROM recruits ORDER BY created_at",
    "ruleId": "SELECT id FROM alert_rules ORDER BY created_at",
    "saveId": "SELECT id FROM saves ORDER BY updated_at",
    "targetId": """SELECT id FROM posts UNION ALL SELECT id FROM comments
        UNION ALL SELECT id FROM recruits""",
    "userId": "SELECT id FROM users ORDER BY created_at",
    "id": "SELECT CAST(blocked_id AS text) FROM blocks",
}


async def create_market(session):
    for server in ("RO", "RoZ"):
        await market.create_price_history(session, [900] * 7, server=server, item_id=985)
        await market.create_listings(
            session, [100, 900, 1000], server=server, item_id=985, item_name="Elunium"
        )
        await market.create_listing(
            session, server=server, item_id=1117, item_name="Katana", cards=[4001], refine=7
        )
        await market.create_megaphone(session, server=server)


async def create_member_content(session, member, settings):
    other_member = await create_user(session)
    await community.create_post(session, member)
    for author, visitor in ((member, other_member), (other_member, member)):
        post = await community.create_scam_post(session, author, "Elunium")
        await community.create_comment(session, post, author)
        recruit = await recruitment.create_recruit(session, author)
        await recruitment.create_join_request(session, recruit, visitor)
    await recruitment.create_recruit(session, other_member)
    await moderation.create_reports(session, post)
    await alerts.create_rule(session, member)
    await alerts.create_event(session, member)
    for kind in SaveKind:
        await planner.create_saves(session, member, kind)
    await block_user(session, blocker=member, blocked_id=(await create_user(session)).id)
    image = community.create_image_bytes()
    await store_image(
        session,
        owner_id=member.id,
        encoded=encode_image(BytesIO(image)),
        upload_directory=settings.upload_directory,
    )


class PopulatedApi:
    def __init__(self, settings, engine):
        self.app = create_app(settings)
        self.headers_by_role = {}
        self.stored_values = {}
        self._settings = settings
        self._engine = engine

    async def populate(self):
        settings = self._settings
        async with create_session_factory(self._engine)() as session:
            member = await create_user(session)
            moderator = await create_user(session, is_moderator=True)
            await create_market(session)
            await create_member_content(session, member, settings)
            self.headers_by_role = {
                "guest": {},
                "member": await create_authorization_headers(session, member, settings),
                "moderator": await create_authorization_headers(session, moderator, settings),
                "feed": {"Authorization": f"Bearer {settings.ingest_token.get_secret_value()}"},
            }
            for name, query in STORED_VALUE_QUERIES.items():
                values = await session.scalars(text(query))
                self.stored_values[name] = [
                    value if isinstance(value, int) else str(value) for value in values
                ]

    @asynccontextmanager
    async def open_client(self, role):
        """Yield a client whose writes are rolled back at the end of the block."""
        async with self._engine.connect() as connection, connection.begin() as transaction:
            self.app.state.session_factory = async_sessionmaker(
                connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
            )
            yield httpx.AsyncClient(
                transport=httpx.ASGITransport(self.app),
                base_url="http://localhost",
                headers=self.headers_by_role[role],
            )
            await transaction.rollback()


@pytest.fixture(scope="session")
async def shared_api(tmp_path_factory):
    async with (
        create_temporary_database("fuzzing") as database_url,
        await Mailbox().start_smtp_server(port=0) as smtp_server,
    ):
        await migrate_database(database_url)
        settings = build_settings(
            database_url,
            upload_directory=tmp_path_factory.mktemp("uploads"),
            smtp_url=f"smtp://127.0.0.1:{smtp_server.sockets[0].getsockname()[1]}",
            mail_from="codes@example.com",
        )
        engine = create_engine(database_url)
        api = PopulatedApi(settings, engine)
        await api.populate()
        yield api
        await engine.dispose()


@pytest.fixture
def populated_api(shared_api, tmp_path, monkeypatch):
    """Each route gets its own copy of the uploads, because no rollback restores a file."""
    settings = shared_api.app.state.settings
    upload_directory = shutil.copytree(settings.upload_directory, tmp_path / "uploads")
    monkeypatch.setattr(settings, "upload_directory", upload_directory)
    return shared_api
