import asyncio
from typing import Annotated

import typer

from stallwatch.crawler.crawl_run import CrawlRun, start_crawl_run
from stallwatch.crawler.errors import SourceError
from stallwatch.crawler.fluxcp_crawl import crawl_all_shops
from stallwatch.crawler.item_deal_crawl import crawl_keywords
from stallwatch.crawler.keyword_queue import KeywordTask, plan_full_pass
from stallwatch.crawler.search_terms import select_safe_term
from stallwatch.crawler.sources import Source, SourceSettingsError, get_source
from stallwatch.database import open_database
from stallwatch.game_server import GameServer
from stallwatch.jobs import JobContext
from stallwatch.market.matching import parse_query
from stallwatch.market.search_demand import MAX_KEYWORD_LENGTH, MIN_KEYWORD_LENGTH
from stallwatch.settings import Settings

cli = typer.Typer()


@cli.command("crawl")
def crawl_server(
    server: Annotated[GameServer, typer.Option(case_sensitive=False)],
    keyword: Annotated[
        str | None, typer.Option(help="Search an item_deal source for this item name only.")
    ] = None,
) -> None:
    """Crawl a server's source once. It shares the worker's request queue and backoff."""
    settings = Settings()
    source = get_source(settings, server)
    if source is None:
        raise SourceSettingsError(
            f"{server} has no source: set {server.name}_SOURCE_FORMAT and {server.name}_SOURCE_URL"
        )
    task = None if keyword is None else _parse_keyword_option(source, keyword)
    try:
        asyncio.run(_crawl_once(settings, source, task))
    except SourceError as error:
        typer.echo(
            f"The crawl of {server} failed; the pages read so far are stored. {error}", err=True
        )
        raise typer.Exit(1) from error


def _parse_keyword_option(source: Source, keyword: str) -> KeywordTask:
    if source.format != "item_deal":
        raise typer.BadParameter(f"a {source.format} source has no search", param_hint="--keyword")
    text = parse_query(keyword).text
    if len(text) > MAX_KEYWORD_LENGTH or not text.isprintable() or not select_safe_term(text):
        raise typer.BadParameter(
            f"expected {MIN_KEYWORD_LENGTH} to {MAX_KEYWORD_LENGTH} characters of an item name",
            param_hint="--keyword",
        )
    return KeywordTask(text, has_alert_rule=False)


async def _crawl_once(settings: Settings, source: Source, task: KeywordTask | None) -> None:
    async with (
        open_database(settings.database_url) as session_factory,
        start_crawl_run(JobContext(settings, session_factory), source, typer.echo) as run,
    ):
        if source.format == "fluxcp":
            await crawl_all_shops(run)
        else:
            await crawl_keywords(run, [task] if task else await _list_all_keywords(run))
    typer.echo(
        f"{source.server}: {run.counts.new_count} new, {run.counts.changed_count} changed "
        f"and {run.counts.unchanged_count} unchanged listings."
    )


async def _list_all_keywords(run: CrawlRun) -> list[KeywordTask]:
    async with run.session_factory() as session:
        tasks = await plan_full_pass(session, server=run.server, settings=run.settings)
    if not tasks:
        raise SourceSettingsError("CRAWL_SEED_KEYWORDS is not set: set it, or pass --keyword")
    return tasks
