import pytest

from tests.factories.accounts import create_user


@pytest.fixture
async def user(session):
    return await create_user(session)


@pytest.fixture
async def member(sign_in, user):
    """An HTTP client that is signed in as `user`."""
    return await sign_in(user)
