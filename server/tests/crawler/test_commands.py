import asyncio
import sys

import pytest

from stallwatch.cli import main
from stallwatch.crawler.sources import SourceSettingsError, validate_source_settings
from stallwatch.settings import Settings
from tests.crawler.scripted_site import build_stall, build_stall_listing, reply_with


@pytest.fixture
def run_command(monkeypatch, capsys, site, settings, session_factory):
    """Return a function that runs `stallwatch` and returns its exit code and output."""
    environment = {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "CRAWL_REQUEST_INTERVAL_SECONDS": "0",
        "RO_SOURCE_FORMAT": "fluxcp",
        "RO_SOURCE_URL": site.url,
        "ROZ_SOURCE_FORMAT": "item_deal",
        "ROZ_SOURCE_URL": site.url,
        "ROZ_SOURCE_WORLD_ID": "129",
    }
    monkeypatch.setattr("stallwatch.cli.configure_logging", lambda: None)

    def run_main():
        with pytest.raises(SystemExit) as exit_info:
            main()
        return exit_info.value.code

    async def run(*arguments, **overrides):
        for name, value in (environment | overrides).items():
            monkeypatch.setenv(name, value)
        monkeypatch.setattr(sys, "argv", ["stallwatch", *arguments])
        exit_code = await asyncio.to_thread(run_main)
        return exit_code, "".join(capsys.readouterr())

    return run


@pytest.mark.parametrize(
    "arguments", [("--server", "RO"), ("--server", "roz", "--keyword", "Elunium")]
)
async def test_crawl_prints_its_counts(run_command, site, arguments):
    site.stalls = [build_stall(build_stall_listing(), build_stall_listing())]

    exit_code, output = await run_command("crawl", *arguments)

    assert exit_code == 0
    assert "2 new" in output


async def test_crawl_without_keyword_searches_the_seeds(run_command, site):
    await run_command("crawl", "--server", "RoZ", CRAWL_SEED_KEYWORDS="Elunium, Katana [4]")

    assert site.get_requested_values("itemFullName") == ["Elunium", "Katana"]


async def test_crawl_fails_with_the_cause(run_command, site):
    site.intercept_all(reply_with(status=403))

    exit_code, output = await run_command("crawl", "--server", "RO")

    assert exit_code == 1
    assert "HTTP 403" in output


@pytest.mark.parametrize(
    ("server", "keyword"), [("RO", "Elunium"), ("RoZ", "%"), ("RoZ", "a" * 51)]
)
async def test_crawl_refuses_an_unusable_keyword(run_command, site, server, keyword):
    exit_code, _ = await run_command("crawl", "--server", server, "--keyword", keyword)

    assert (exit_code, site.requests) == (2, [])


async def test_crawl_names_the_variables_of_an_unset_source(run_command):
    exit_code, output = await run_command(
        "crawl", "--server", "RO", RO_SOURCE_FORMAT="", RO_SOURCE_URL=""
    )

    assert exit_code == 1
    assert "RO_SOURCE_URL" in output


async def test_worker_refuses_to_start_with_an_incomplete_source(run_command):
    exit_code, output = await run_command("worker", ROZ_SOURCE_WORLD_ID="")

    assert exit_code == 1
    assert "ROZ_SOURCE_WORLD_ID is not set" in output


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"ro_source_url": "http://127.0.0.1"}, "RO_SOURCE_FORMAT is not set"),
        ({"ro_source_format": "fluxcp"}, "RO_SOURCE_URL is not set"),
        (
            {"ro_source_format": "fluxcp", "ro_source_url": "http://127.0.0.1/?module=vending"},
            "root address",
        ),
    ],
)
def test_names_the_invalid_source_variable(settings, values, expected):
    with pytest.raises(SourceSettingsError, match=expected):
        validate_source_settings(Settings(**settings.model_dump() | values))
