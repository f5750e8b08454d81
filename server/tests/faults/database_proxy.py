"""A TCP proxy on loopback in front of the development cluster, with switchable faults."""

import asyncio
from contextlib import asynccontextmanager, suppress

from sqlalchemy import make_url

from stallwatch.database import connect


class DatabaseProxy:
    def __init__(self, cluster_address):
        self.database_url = None
        self._cluster_address = cluster_address
        self._server = None
        self._port = 0
        self._client_writers = []
        self._forwarding_tasks = []
        self._is_hanging = False

    async def restore(self):
        """Serve new connections. Those that hang stay hung, as after a failover."""
        self._is_hanging = False
        if self._server is None:
            self._server = await asyncio.start_server(self._accept, "127.0.0.1", self._port)
            self._port = self._server.sockets[0].getsockname()[1]
        return self._port

    def cut(self):
        """Reset every open connection, and refuse new ones."""
        if self._server is not None:
            self._server.close()
            self._server = None
        self.hang()
        for writer in self._client_writers:
            writer.transport.abort()

    def hang(self):
        """Leave open and new connections without an answer, and close none for the client.

        PostgreSQL's side is closed, as its keepalive does when a host no longer answers.
        """
        self._is_hanging = True
        for task in self._forwarding_tasks:
            task.cancel()

    def _accept(self, reader, writer):
        self._client_writers.append(writer)
        if not self._is_hanging:
            self._forwarding_tasks.append(asyncio.create_task(self._forward(reader, writer)))

    async def _forward(self, client_reader, client_writer):
        if isinstance(self._cluster_address, str):
            reader, writer = await asyncio.open_unix_connection(self._cluster_address)
        else:
            reader, writer = await asyncio.open_connection(*self._cluster_address)
        try:
            await asyncio.gather(_copy(client_reader, writer), _copy(reader, client_writer))
        finally:
            writer.transport.abort()


async def _copy(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
            await writer.drain()
    writer.close()


@asynccontextmanager
async def run_database_proxy(database_url):
    connection = await connect(database_url, timeout_seconds=None)
    # asyncpg has no public accessor for the socket path or address that the URL resolved to.
    proxy = DatabaseProxy(connection._addr)
    await connection.close()
    url = make_url(database_url).difference_update_query(["host", "port"])
    url = url.set(host="127.0.0.1", port=await proxy.restore())
    proxy.database_url = url.render_as_string(hide_password=False)
    try:
        yield proxy
    finally:
        proxy.cut()
