import asyncio

import pytest
from pydantic import HttpUrl

from tests.crawler.scripted_site import ScriptedSite
from tests.factories.accounts import create_authorization_headers, create_user
from tests.factories.alerts import create_push_device, create_rule


@pytest.fixture
async def user(session):
    return await create_user(session)


@pytest.fixture
async def member_headers(session, user, settings):
    return await create_authorization_headers(session, user, settings)


@pytest.fixture
async def rule(session, user):
    """A rule for Elunium on RO, whose owner has a device."""
    await create_push_device(session, user)
    return await create_rule(session, user, keyword="Elunium", server="RO")


@pytest.fixture
async def site(settings):
    """The fluxcp source of RO."""
    site = ScriptedSite()
    async with await asyncio.start_server(site.handle_connection, "127.0.0.1") as server:
        site.url = f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}"
        settings.ro_source_format = "fluxcp"
        settings.ro_source_url = HttpUrl(site.url)
        settings.crawl_request_interval_seconds = 0
        settings.crawl_poll_interval_seconds = 1
        yield site
