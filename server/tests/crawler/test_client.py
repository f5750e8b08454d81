import asyncio
import gzip
from datetime import timedelta

import pytest
from pydantic import HttpUrl

from stallwatch.crawler import client, host_queue
from stallwatch.crawler.errors import HostPausedError, SourceError
from stallwatch.crawler.models import CrawlHost
from stallwatch.crawler.sources import get_source
from stallwatch.game_server import GameServer
from tests.crawler.scripted_site import reply_with


@pytest.fixture
def sleeps(monkeypatch, settings, site):
    """The waits of the host queue, at the default request interval of 3 s. None takes time."""
    settings.crawl_request_interval_seconds = 3
    durations = []

    async def record_sleep(seconds):
        durations.append(seconds)

    monkeypatch.setattr(host_queue, "sleep", record_sleep)
    return durations


@pytest.fixture
def fetch(job_context, site):
    """Each call uses a client of its own, as separate workers do."""

    async def fetch_text(server=GameServer.RO):
        source = get_source(job_context.settings, server)
        async with client.open_site_client(job_context, source) as site_client:
            return await site_client.fetch_page("page", {}, str)

    return fetch_text


@pytest.fixture
def measure_pause(fetch, session, sleeps):
    async def fail_and_get_pause():
        with pytest.raises(SourceError):
            await fetch()
        host = await session.get(CrawlHost, "127.0.0.1", populate_existing=True)
        return host.paused_until - host.last_request_at

    return fail_and_get_pause


async def hang(reader, _writer):
    await reader.read()


async def drip_body(reader, writer):
    writer.write(b"HTTP/1.1 200 OK\r\nContent-Length: 1000000\r\n\r\n")
    while not reader.at_eof():
        writer.write(b" ")
        await writer.drain()
        await asyncio.sleep(0.01)


async def test_user_agent_names_the_app(fetch, site):
    await fetch()

    assert site.requests[0].headers["User-Agent"].startswith("Stallwatch/")


async def test_keeps_the_subdirectory_of_the_source_url(fetch, site, settings):
    settings.ro_source_url = HttpUrl(f"{site.url}/panel")
    await fetch()

    assert site.requests[0].url.path == "/panel/page"


async def test_decodes_utf8_without_a_charset(fetch, site):
    site.intercept_all(reply_with("에르늄"))

    assert await fetch() == "에르늄"


@pytest.mark.parametrize(("charset", "text"), [("EUC-KR", "에르늄"), ("ISO-8859-1", "Poção")])
async def test_decodes_the_charset_of_the_content_type(fetch, site, charset, text):
    headers = {"Content-Type": f"text/html; charset={charset}"}
    site.intercept_all(reply_with(text.encode(charset), headers=headers))

    assert await fetch() == text


@pytest.mark.parametrize("handler", [hang, drip_body])
async def test_times_out_on_an_unfinished_response(fetch, site, monkeypatch, handler):
    monkeypatch.setattr(client, "REQUEST_TIMEOUT_SECONDS", 0.2)
    site.intercept_all(handler)

    with pytest.raises(SourceError, match="No complete response"):
        await fetch()


@pytest.mark.parametrize(("encoding", "encode"), [("identity", bytes), ("gzip", gzip.compress)])
async def test_refuses_a_response_over_the_size_limit(fetch, site, encoding, encode):
    body = encode(b" " * (client.MAX_RESPONSE_BYTES + 1))
    site.intercept_all(reply_with(body, headers={"Content-Encoding": encoding}))

    with pytest.raises(SourceError, match="exceeds"):
        await fetch()


async def test_truncated_response_is_a_failure(fetch, site):
    site.intercept_all(reply_with("<table>", headers={"Content-Length": 500}))

    with pytest.raises(SourceError, match="RemoteProtocolError"):
        await fetch()


async def test_follows_no_redirect(fetch, site):
    site.intercept_all(reply_with(status=302, headers={"Location": "/login"}))

    with pytest.raises(SourceError, match="redirect"):
        await fetch()
    assert len(site.requests) == 1


async def test_servers_on_one_host_share_the_request_interval(fetch, sleeps, time_machine):
    await fetch(GameServer.RO)
    time_machine.shift(1)
    await fetch(GameServer.ROZ)

    assert sleeps == [2]


async def test_requests_to_one_host_never_overlap(fetch, site):
    events = []

    async def reply_slowly(reader, writer):
        events.append("start")
        await asyncio.sleep(0.05)
        events.append("end")
        await reply_with()(reader, writer)

    site.intercept_all(reply_slowly)
    await asyncio.gather(fetch(GameServer.RO), fetch(GameServer.ROZ), fetch(GameServer.RO))

    assert events == ["start", "end"] * 3


async def test_paused_host_gets_no_request_for_either_server(fetch, site, measure_pause):
    site.intercept_all(reply_with(status=403))
    await measure_pause()

    with pytest.raises(HostPausedError, match="HTTP 403"):
        await fetch(GameServer.ROZ)
    assert len(site.requests) == 1


async def test_pause_doubles_with_each_failure(site, measure_pause, time_machine):
    site.intercept_all(reply_with(status=500))
    pause_minutes = []
    for _ in range(8):
        pause = await measure_pause()
        pause_minutes.append(pause / timedelta(minutes=1))
        time_machine.shift(pause)

    assert pause_minutes == [1, 2, 4, 8, 16, 32, 64, 64]


async def test_success_resets_the_backoff(fetch, site, measure_pause, time_machine):
    site.intercept_all(reply_with(status=500))
    time_machine.shift(await measure_pause())
    site.intercept_all(None)
    await fetch()
    site.intercept_all(reply_with(status=500))

    assert await measure_pause() == timedelta(minutes=1)


@pytest.mark.parametrize(
    ("retry_after", "expected"),
    [
        ("86400", timedelta(days=1)),
        ("Mon, 01 Mar 2027 14:00:00 GMT", timedelta(hours=2)),
        ("1", timedelta(minutes=1)),
        ("9" * 400, timedelta(days=7)),
        ("soon", timedelta(minutes=15)),
        ("", timedelta(minutes=15)),
    ],
    ids=["seconds", "date", "shorter than the backoff", "huge", "invalid", "blank"],
)
async def test_honors_retry_after(site, measure_pause, retry_after, expected):
    site.intercept_all(reply_with(status=429, headers={"Retry-After": retry_after}))

    assert await measure_pause() == expected
