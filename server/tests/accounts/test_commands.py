import asyncio

import pytest
from typer.testing import CliRunner

from stallwatch.cli import cli
from tests.factories.accounts import create_user


async def run_grant_moderator(email, database_url):
    arguments = ["grant-moderator", email]
    environment = {"DATABASE_URL": database_url}
    return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)


async def test_grants_moderator_role(session, database_url):
    user = await create_user(session, auth_subject="warden@example.com")

    await run_grant_moderator("Warden@Example.com", database_url)

    await session.refresh(user)
    assert user.is_moderator


@pytest.mark.parametrize(
    ("email", "expected_text"), [("nobody@example.com", "must sign in once"), ("nobody", "@-sign")]
)
async def test_explains_unusable_email(session, database_url, email, expected_text):
    result = await run_grant_moderator(email, database_url)

    assert result.exit_code == 1
    assert expected_text in result.stderr
