"""A stall site on loopback whose stalls and faults a test sets directly."""

import asyncio
from contextlib import suppress
from itertools import count

import httpx

from dev.fakes.stall_site.fluxcp_pages import render_shop, render_vendor_list
from dev.fakes.stall_site.item_deal_pages import render_detail, render_search
from dev.fakes.stall_site.stalls import Stall, StallListing

_sequence = count(1)


def build_stall_listing(**overrides):
    defaults = {
        "id": f"{next(_sequence):019}",
        "item_id": 985,
        "item_name": "Elunium",
        "price": 100,
    }
    return StallListing(**defaults | overrides)


def build_stall(*listings, **overrides):
    number = next(_sequence)
    defaults = {"vendor_id": number, "seller_name": f"Seller{number}", "title": "Ores"}
    location = {"map_code": "prontera", "x": 150, "y": 120}
    return Stall(listings=list(listings), **defaults | location | overrides)


def reply_with(body="", *, status=200, headers=None):
    """Return a handler that sends one fixed response."""
    content = body if isinstance(body, bytes) else body.encode()
    fields = {"Content-Length": len(content), "Connection": "close"} | (headers or {})
    head = "".join(f"{name}: {value}\r\n" for name, value in fields.items())

    async def send_response(_reader, writer):
        writer.write(f"HTTP/1.1 {status} Status\r\n{head}\r\n".encode() + content)

    return send_response


class HangingPage:
    """A handler that never answers."""

    def __init__(self):
        self.request_count = 0
        self.disconnect_count = 0

    async def __call__(self, reader, _writer):
        self.request_count += 1
        with suppress(ConnectionError):
            await reader.read()
        self.disconnect_count += 1


class ScriptedSite:
    def __init__(self):
        self.url = None
        self.stalls = []
        self.requests = []
        # Takes the query parameters. Returns a handler for the request, or None for the real page.
        self.intercept = lambda _parameters: None

    def intercept_all(self, handler):
        self.intercept = lambda _parameters: handler

    def get_requested_values(self, parameter):
        parameters = (request.url.params for request in self.requests)
        return [values[parameter] for values in parameters if parameter in values]

    async def handle_connection(self, reader, writer):
        with suppress(ConnectionError, asyncio.IncompleteReadError):
            request_line, *lines = (await reader.readuntil(b"\r\n\r\n")).decode().splitlines()
            headers = [line.split(": ", 1) for line in lines if line]
            request = httpx.Request("GET", self.url + request_line.split()[1], headers=headers)
            self.requests.append(request)
            parameters = request.url.params
            handler = self.intercept(parameters) or reply_with(self._render_page(parameters))
            await handler(reader, writer)
            await writer.drain()
        writer.close()

    def _render_page(self, parameters):
        if "itemFullName" in parameters:
            page_number = int(parameters["curpage"])
            return render_search(self.stalls, parameters["itemFullName"], page_number)
        if "ssi" in parameters:
            rows = {row.id: (stall, row) for stall in self.stalls for row in stall.listings}
            return render_detail(*rows[parameters["ssi"]])
        if "id" in parameters:
            stalls_by_id = {stall.vendor_id: stall for stall in self.stalls}
            return render_shop(stalls_by_id.get(int(parameters["id"])))
        stalls = self.stalls[::-1] if parameters.get("id_order") == "desc" else self.stalls
        return render_vendor_list(stalls, int(parameters.get("p", 1)))
