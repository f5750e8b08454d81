import pytest

from tests.factories.accounts import create_user


@pytest.fixture
async def owner(session):
    return await create_user(session)


@pytest.fixture
async def applicant(session):
    return await create_user(session)


@pytest.fixture
async def owner_client(sign_in, owner):
    return await sign_in(owner)


@pytest.fixture
async def applicant_client(sign_in, applicant):
    return await sign_in(applicant)
