import pytest

from tests.factories.accounts import create_user


@pytest.fixture
async def author(session):
    return await create_user(session)


@pytest.fixture
async def reader(session):
    return await create_user(session)


@pytest.fixture
async def author_client(sign_in, author):
    return await sign_in(author)


@pytest.fixture
async def reader_client(sign_in, reader):
    return await sign_in(reader)
