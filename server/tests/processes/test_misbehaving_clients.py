"""One member floods the server or stops reading, while teammates keep playing."""

import asyncio
import json
import socket

import pytest
from websockets.asyncio.client import connect

from tests.support.child_process import build_server_process
from tests.support.remote_server import deliver_position, get_latitudes

LATITUDES = list(range(1, 21))


@pytest.fixture(scope="module")
def server_process(migrated_database_url, tmp_path_factory):
    with build_server_process(
        migrated_database_url, tmp_path_factory.mktemp("uploads"), max_socket_flood_seconds=2
    ) as process:
        yield process


async def flood_positions(player):
    """Send about 200 positions a second, until disconnected or for 5 s."""
    for _ in range(1000):
        if not player.socket.is_connected:
            return
        await player.socket.emit("pos", {"lat": 49.6, "lng": 14.2, "accuracyM": 5})
        await asyncio.sleep(0.005)


async def open_stalled_socket(game, player, snapshot_count):
    """Request snapshots and read none of them. A Socket.IO client cannot stop reading."""
    tcp_socket = socket.socket()
    # With the loopback defaults, the kernel would buffer megabytes before the server noticed.
    tcp_socket.setsockopt(socket.SOL_SOCKET, socket.SO_RCVBUF, 1024)
    tcp_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_MAXSEG, 512)
    tcp_socket.connect(("127.0.0.1", game.server.process.port))
    websocket = await connect(
        "ws://127.0.0.1/socket.io/?EIO=4&transport=websocket", sock=tcp_socket, proxy=None
    )
    await websocket.recv()
    await websocket.send("40" + json.dumps({"token": player.token}))  # CONNECT packet
    await websocket.recv()
    websocket.transport.pause_reading()
    for request_id in range(snapshot_count):  # EVENT packets
        await websocket.send(f"42{request_id}" + json.dumps(["join", {"operationId": game.id}]))
    return websocket


async def test_flooding_client_is_disconnected(game):
    player = await game.connect_player()

    await flood_positions(player)

    assert not player.socket.is_connected


async def test_flooding_client_does_not_affect_teammates(game):
    sender, teammate = await game.connect_player(), await game.connect_player()

    flood = asyncio.create_task(flood_positions(await game.connect_player()))
    for lat in LATITUDES:
        await deliver_position(sender, teammate, lat)
    await flood

    assert get_latitudes(teammate, sender) == LATITUDES
    assert teammate.socket.is_connected


async def test_client_that_stops_reading_does_not_affect_teammates(game, exit_stack):
    sender, teammate = await game.connect_player(), await game.connect_player()
    for _ in range(100):  # These make each snapshot about 30 KB.
        await game.place_marker(sender, note="x" * 40)

    websocket = await open_stalled_socket(game, await game.add_player(), snapshot_count=15)
    exit_stack.callback(websocket.transport.abort)
    for lat in LATITUDES:
        await deliver_position(sender, teammate, lat)

    assert get_latitudes(teammate, sender) == LATITUDES
