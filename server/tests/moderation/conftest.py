import pytest

from tests.factories.accounts import create_user
from tests.factories.community import create_comment, create_post
from tests.factories.recruitment import create_recruit


@pytest.fixture
async def author(session):
    return await create_user(session)


@pytest.fixture
async def post(session, author):
    return await create_post(session, author)


@pytest.fixture(params=["post", "comment", "recruit"])
async def target(request, session, author, post):
    if request.param == "comment":
        return await create_comment(session, post, author)
    if request.param == "recruit":
        return await create_recruit(session, author)
    return post


@pytest.fixture
async def member_client(session, sign_in):
    return await sign_in(await create_user(session))


@pytest.fixture
async def moderator(session):
    return await create_user(session, is_moderator=True)


@pytest.fixture
async def moderator_client(sign_in, moderator):
    return await sign_in(moderator)
