"""The HTTP client of the crawl: bounded in time and size, and paced by the host's queue."""

import asyncio
from collections.abc import AsyncIterator, Callable, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC
from email.utils import parsedate_to_datetime
from functools import cache
from importlib.metadata import version
from typing import TypeVar

import httpx

from stallwatch.clock import get_current_time
from stallwatch.crawler.errors import SourceError
from stallwatch.crawler.host_queue import acquire_host
from stallwatch.crawler.sources import Source
from stallwatch.jobs import JobContext

PageT = TypeVar("PageT")

REQUEST_TIMEOUT_SECONDS: float = 20
MAX_RESPONSE_BYTES = 5_000_000
USER_AGENT = f"Stallwatch/{version('stallwatch')} (unofficial fan app; stall price crawler)"

# Loading the CA bundle costs more CPU than an idle crawl pass.
_get_ssl_context = cache(httpx.create_ssl_context)


@dataclass(frozen=True)
class SiteClient:
    context: JobContext
    source: Source
    http_client: httpx.AsyncClient

    async def fetch_page(
        self, path: str, parameters: Mapping[str, object], parse: Callable[[str], PageT]
    ) -> PageT:
        """Download and parse one page, or raise SourceError, which also pauses the host."""
        url = self.source.root_url.join(path).copy_with(params=parameters)
        # Parsing is inside the turn, because a challenge page can have status 200.
        async with acquire_host(self.context, url.host):
            html = await self._download(url)
            return await asyncio.to_thread(parse, html)

    async def _download(self, url: httpx.URL) -> str:
        body = bytearray()
        try:
            # httpx's timeouts apply to each read, which a slowly dripping body never exceeds.
            async with (
                asyncio.timeout(REQUEST_TIMEOUT_SECONDS),
                self.http_client.stream("GET", url) as response,
            ):
                _check_status(response)
                async for chunk in response.aiter_bytes():
                    body += chunk
                    if len(body) > MAX_RESPONSE_BYTES:
                        raise SourceError(f"The response exceeds {MAX_RESPONSE_BYTES} bytes")
        except TimeoutError as error:
            raise SourceError(f"No complete response in {REQUEST_TIMEOUT_SECONDS} s") from error
        except (httpx.HTTPError, httpx.InvalidURL) as error:
            raise SourceError(f"The request failed with {type(error).__name__}") from error
        return body.decode(response.encoding or "utf-8", errors="replace")


@asynccontextmanager
async def open_site_client(context: JobContext, source: Source) -> AsyncIterator[SiteClient]:
    async with httpx.AsyncClient(
        headers={"User-Agent": USER_AGENT}, timeout=None, verify=_get_ssl_context(), trust_env=False
    ) as http_client:
        yield SiteClient(context, source, http_client)


def parse_retry_after(header: str) -> float:
    """Return the seconds that a Retry-After header asks for, or 0 if it is not valid."""
    if header.isascii() and header.isdigit():
        return float(header)
    try:
        retry_time = parsedate_to_datetime(header)
    except (ValueError, OverflowError):
        return 0
    retry_time = retry_time.replace(tzinfo=retry_time.tzinfo or UTC)
    return max(0, (retry_time - get_current_time()).total_seconds())


def _check_status(response: httpx.Response) -> None:
    if response.status_code == httpx.codes.OK:
        return
    hint = ", a redirect; check the source URL" if response.is_redirect else ""
    raise SourceError(
        f"The site answered HTTP {response.status_code}{hint}",
        status_code=response.status_code,
        retry_after_seconds=parse_retry_after(response.headers.get("Retry-After", "")),
    )
