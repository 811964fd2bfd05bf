"""deploy/nginx.conf, with TLS, in front of both instances."""

import asyncio
import os
import shutil
from uuid import uuid4

import aiohttp
import httpx
import pytest

from tests.support.device_client import get_body, get_error
from tests.support.images import build_image
from tests.support.nginx import NginxProcess
from tests.support.remote_server import poll_until
from tests.support.socket_client import TIMEOUT_SECONDS, SocketClient

MEBIBYTE = 1024 * 1024


@pytest.fixture(scope="module")
def setting_overrides():
    return {"failed_password_rate_limit": "1/hour"}


@pytest.fixture
def nginx(server_process, other_process, tmp_path):
    if shutil.which("nginx") is None and not os.environ.get("CI"):
        pytest.skip("nginx is not on PATH")
    with NginxProcess(tmp_path, [server_process.port, other_process.port]) as process:
        yield process


@pytest.fixture
async def https(nginx, game):
    """The commander's HTTP client, connected through nginx."""
    async with httpx.AsyncClient(
        base_url=nginx.url,
        headers=game.commander.http.headers,
        verify=nginx.ssl_context,
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    ) as client:
        yield client


async def join_through_nginx(nginx, game, player):
    """Open a socket with the query and the Origin header that a phone sends, join, and close it."""
    connector = aiohttp.TCPConnector(ssl=nginx.ssl_context)
    async with aiohttp.ClientSession(connector=connector, headers={"Origin": nginx.url}) as session:
        socket = SocketClient(session)
        await socket.connect(f"{nginx.url}?operationId={game.id}", {"token": player.token})
        snapshot = await socket.join(game.id)
        await socket.disconnect()
    return snapshot


async def upload_padded_image(https, game, byte_count):
    files = {"file": ("map.png", build_image().ljust(byte_count, b"\0"))}
    return await https.post(f"{game.path}/overlay/image", files=files)


async def wait_for_upstream_addresses(nginx, text, request_count):
    async def read_complete_log():
        addresses = nginx.read_upstream_addresses(text)
        return len(addresses) == request_count and set(addresses)

    return await poll_until(read_complete_log)


async def test_sockets_and_requests_of_an_operation_reach_one_instance(nginx, https, game):
    player = await game.add_player()

    for _ in range(4):
        await join_through_nginx(nginx, game, player)
        get_body(await https.get(game.path))
        get_body(await https.get(f"{game.path}/players"))

    assert len(await wait_for_upstream_addresses(nginx, game.id, request_count=12)) == 1


async def test_operations_are_spread_over_both_instances(nginx, https):
    for _ in range(40):
        await https.get(f"/operations/{uuid4()}")

    assert len(await wait_for_upstream_addresses(nginx, "/operations/", request_count=40)) == 2


async def test_socket_reaches_the_other_instance_after_a_kill(
    nginx, https, game, server_process, other_process
):
    player = await game.add_player()
    await https.get(game.path)
    [address] = await wait_for_upstream_addresses(nginx, game.id, request_count=1)
    process = server_process if address.endswith(f":{server_process.port}") else other_process

    process.kill()
    try:
        snapshot = await join_through_nginx(nginx, game, player)
    finally:
        await asyncio.to_thread(process.start)

    assert snapshot["ownPlayerNumber"] == player.player_number


async def test_upload_at_the_size_limit_is_accepted(https, game):
    response = await upload_padded_image(https, game, 20 * MEBIBYTE - 1024)

    assert get_body(response)["imageWidthPx"] == 40


async def test_oversized_upload_gets_the_servers_error(https, game):
    response = await upload_padded_image(https, game, 25 * MEBIBYTE)

    assert get_error(response) == (413, "payload_too_large")


async def test_client_supplied_forwarded_address_does_not_reset_a_rate_limit(https, game):
    async def join_with_wrong_password(claimed_address):
        device = await game.server.register_device()
        device.http = https
        https.headers.update(
            {"Authorization": f"Bearer {device.token}", "X-Forwarded-For": claimed_address}
        )
        return await game.join(device, password="wrong")

    await join_with_wrong_password("192.0.2.1")

    assert get_error(await join_with_wrong_password("192.0.2.2")) == (429, "rate_limited")
