"""Clients of a server in another process, whose clock and batches a test cannot control."""

import asyncio
from uuid import uuid4

import aiohttp
import httpx

from tests.support.device_client import DeviceClient, get_body
from tests.support.socket_client import TIMEOUT_SECONDS, SocketClient


class RemoteServer:
    def __init__(self, process, exit_stack):
        self.process = process
        self._url = f"http://127.0.0.1:{process.port}"
        self._exit_stack = exit_stack
        # Without keep-alive, no request uses a connection to a process that has been killed.
        self._transport = httpx.AsyncHTTPTransport(limits=httpx.Limits(max_keepalive_connections=0))

    async def register_device(self, device_id=None):
        http = httpx.AsyncClient(
            transport=self._transport, base_url=self._url, timeout=TIMEOUT_SECONDS
        )
        body = {"deviceId": device_id or str(uuid4())}
        token = get_body(await http.post("/auth/device", json=body))["token"]
        http.headers["Authorization"] = f"Bearer {token}"
        return DeviceClient(self, http, token)

    async def open_socket(self, auth):
        client = SocketClient(await self._exit_stack.enter_async_context(aiohttp.ClientSession()))
        self._exit_stack.push_async_callback(client.disconnect)
        await client.connect(self._url, auth)
        return client


def get_latitudes(receiver, sender):
    """Return the latitudes of `sender` that the socket of `receiver` has received."""
    rows = receiver.socket.get_position_rows()
    return [lat_e6 / 1e6 for number, lat_e6, *_ in rows if number == sender.player_number]


async def deliver_position(sender, receiver, lat=49.6):
    """Send a position and wait until `receiver` has it."""
    await sender.socket.send_position(lat=lat)
    await receiver.socket.wait_until(lambda: lat in get_latitudes(receiver, sender))


async def poll_until(read_condition):
    """Await `read_condition()` until its result is truthy, and return that result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if result := await read_condition():
                return result
            await asyncio.sleep(0.1)
