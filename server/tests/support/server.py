"""The real application, run in the test's event loop with a fake clock."""

import socket
from contextlib import AsyncExitStack, asynccontextmanager
from uuid import uuid4

import aiohttp
import httpx
import uvicorn

from app.cli import build_server_config
from app.config import Settings
from app.main import create_app
from app.services.tokens import issue_token
from app.tasks.cleanup import run_cleanup
from app.tasks.presence import check_presence, save_buffered_positions
from tests.support.clock import FakeClock
from tests.support.database import run_sql
from tests.support.device_client import DeviceClient, get_body
from tests.support.socket_client import SocketClient

SECRET_KEY = "test-secret-key-of-32-characters"

# With these intervals, a background pass runs only when a test calls it.
MANUAL_TASK_SETTINGS = {
    "batch_interval_seconds": 3600,
    "position_save_interval_seconds": 3600,
    "presence_check_interval_seconds": 3600,
    "cleanup_interval_seconds": 3600,
}


class IsolatedSettings(Settings):
    """Settings that ignore the developer's environment variables."""

    @classmethod
    def settings_customise_sources(cls, settings_cls, init_settings, **_other_sources):
        return (init_settings,)


def build_settings(database_url="postgresql://", **overrides):
    defaults = {"secret_key": SECRET_KEY, **MANUAL_TASK_SETTINGS}
    return IsolatedSettings(database_url=database_url, **defaults | overrides)


def issue_expired_token():
    return issue_token(build_settings().model_copy(update={"token_lifetime_seconds": -1}), uuid4())


class InProcessServer:
    def __init__(self, settings, exit_stack):
        self.clock = FakeClock()
        self.app = create_app(settings, self.clock)
        self.api = self.app.app.other_asgi_app
        self.context = self.api.state.context
        self.hub = self.api.state.hub
        self._exit_stack = exit_stack
        self._sockets = []
        self._url = None

    def create_http_client(self, client_address="127.0.0.1"):
        transport = httpx.ASGITransport(self.app, client=(client_address, 1234))
        return httpx.AsyncClient(transport=transport, base_url="http://testserver")

    async def register_device(self, client_address="127.0.0.1", device_id=None):
        http = self.create_http_client(client_address)
        body = {"deviceId": device_id or str(uuid4())}
        credentials = get_body(await http.post("/auth/device", json=body))
        http.headers["Authorization"] = f"Bearer {credentials['token']}"
        return DeviceClient(self, http, credentials["token"])

    async def open_socket(self, auth):
        self._url = self._url or await self._start_listening()
        client = SocketClient(await self._exit_stack.enter_async_context(aiohttp.ClientSession()))
        self._exit_stack.push_async_callback(client.disconnect)
        await client.connect(self._url, auth)
        self._sockets.append(client)
        return client

    async def flush_events(self):
        """End the batch interval, and wait until every socket has received its events."""
        await self.hub.player_feed.flush_events()
        await self.hub.operation_feed.flush_events()
        for client in self._sockets:
            if client.is_connected:
                await client.complete_round_trip()

    async def discard_events(self):
        await self.flush_events()
        for client in self._sockets:
            client.events.clear()

    async def save_positions(self):
        await save_buffered_positions(self.context, self.hub)

    async def check_presence(self):
        await check_presence(self.context, self.hub)
        await self.flush_events()

    async def run_cleanup_after(self, **duration):
        await self.save_positions()
        self.clock.advance(**duration)
        await self.check_presence()
        await run_cleanup(self.context, self.hub)
        await self.flush_events()

    def count_image_files(self):
        return len(list(self.context.settings.upload_directory.iterdir()))

    async def run_sql(self, *statements):
        return await run_sql(self.context.settings.database_url.get_secret_value(), *statements)

    async def _start_listening(self):
        config = build_server_config(self.app, self.context.settings)
        config.lifespan = "off"  # run_server runs it.
        config.load()
        server = uvicorn.Server(config)
        server.lifespan = config.lifespan_class(config)
        listener = socket.create_server(("127.0.0.1", 0))
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        await server.startup([listener])
        self._exit_stack.push_async_callback(server.shutdown, [listener])
        return f"http://127.0.0.1:{listener.getsockname()[1]}"


@asynccontextmanager
async def run_server(database_url, **setting_overrides):
    async with AsyncExitStack() as exit_stack:
        server = InProcessServer(build_settings(database_url, **setting_overrides), exit_stack)
        await exit_stack.enter_async_context(server.api.router.lifespan_context(server.api))
        yield server
