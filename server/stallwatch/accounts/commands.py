import asyncio

import typer
from email_validator import EmailNotValidError

from stallwatch.accounts.emails import normalize_email
from stallwatch.accounts.users import grant_moderator_role
from stallwatch.database import open_database
from stallwatch.errors import NotFoundError
from stallwatch.settings import DatabaseSettings

cli = typer.Typer()


async def _grant_role(email: str, database_url: str) -> str:
    async with open_database(database_url) as sessions, sessions.begin() as session:
        return (await grant_moderator_role(session, email=email)).nickname


@cli.command()
def grant_moderator(email: str) -> None:
    """Make the account of EMAIL a moderator."""
    database_url = DatabaseSettings().database_url
    try:
        nickname = asyncio.run(_grant_role(normalize_email(email), database_url))
    except (EmailNotValidError, NotFoundError) as error:
        typer.echo(f"Invalid EMAIL. {error}", err=True)
        raise typer.Exit(1) from error
    typer.echo(f"{nickname} is now a moderator.")
