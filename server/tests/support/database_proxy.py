"""A TCP proxy in front of PostgreSQL that can discard traffic, as a failed network does."""

import asyncio
import os
from contextlib import asynccontextmanager, contextmanager, suppress
from pathlib import Path

from sqlalchemy import make_url

DEFAULT_SOCKET_DIRECTORIES = ["/run/postgresql", "/var/run/postgresql", "/tmp"]


async def open_database_stream(url):
    """Connect to the Unix socket or the TCP address that `url` implies."""
    host = url.host or url.query.get("host") or os.environ.get("PGHOST")
    port = url.port or url.query.get("port") or os.environ.get("PGPORT", 5432)
    for directory in [host] if host else DEFAULT_SOCKET_DIRECTORIES:
        with suppress(FileNotFoundError):
            return await asyncio.open_unix_connection(Path(directory, f".s.PGSQL.{port}"))
    return await asyncio.open_connection(host or "localhost", port)


class DatabaseProxy:
    def __init__(self, database_url):
        self.url = None
        self._upstream_url = make_url(database_url)
        self._writers = set()
        self._blocked_writers = set()
        self._is_partitioned = False

    @asynccontextmanager
    async def run(self):
        server = await asyncio.start_server(self._handle_client, "127.0.0.1", 0)
        self.url = (
            self._upstream_url.difference_update_query(["host", "port"])
            .set(host="127.0.0.1", port=server.sockets[0].getsockname()[1])
            .render_as_string(hide_password=False)
        )
        try:
            yield self
        finally:
            server.close()
            for writer in self._writers:
                writer.close()

    @contextmanager
    def partition_network(self):
        """Silence every connection for good. Only those opened after the block work."""
        self._is_partitioned = True
        self._blocked_writers |= self._writers
        try:
            yield
        finally:
            self._is_partitioned = False

    async def _handle_client(self, client_reader, client_writer):
        self._writers.add(client_writer)
        if self._is_partitioned:
            return
        database_reader, database_writer = await open_database_stream(self._upstream_url)
        self._writers.add(database_writer)
        await asyncio.gather(
            self._copy_stream(client_reader, database_writer),
            self._copy_stream(database_reader, client_writer),
        )

    async def _copy_stream(self, reader, writer):
        with suppress(ConnectionError):
            while chunk := await reader.read(65536):
                if writer not in self._blocked_writers:
                    writer.write(chunk)
        writer.close()
