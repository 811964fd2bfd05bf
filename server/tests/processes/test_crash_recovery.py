"""The server is killed with SIGKILL and started again."""

import asyncio

import httpx
import pytest

from tests.support.device_client import get_body
from tests.support.images import MULTIPART_HEADERS, MULTIPART_START, build_image
from tests.support.remote_server import deliver_position, get_latitudes


async def rejoin_operation(game, player):
    """Open a new socket with the existing token, and return its snapshot without the time."""
    await player.open_socket()
    snapshot = await player.socket.join(game.id)
    del snapshot["serverTime"]
    return snapshot


async def test_acknowledged_writes_survive_kill(server, game):
    player = await game.add_player("RED/Alpha")
    get_body(await game.update_player(await game.add_player("BLUE/Beta"), isMarshal=True))
    (await game.remove_player(await game.add_player("RED/Beta"))).raise_for_status()
    get_body(await game.unlock(player, "BLUE/Beta"))
    get_body(await game.place_marker(player))
    get_body(await game.send_alert(player))
    await game.publish_overlay()
    expected_snapshot = await rejoin_operation(game, player)

    await asyncio.to_thread(server.process.restart)

    assert await rejoin_operation(game, player) == expected_snapshot


async def test_players_resume_with_their_tokens_after_kill(server, game):
    sender, teammate = await game.connect_player(), await game.connect_player()

    await asyncio.to_thread(server.process.restart)
    await rejoin_operation(game, sender)
    await rejoin_operation(game, teammate)
    await deliver_position(sender, teammate)

    assert get_latitudes(teammate, sender) == [49.6]


async def test_kill_during_upload_keeps_previous_overlay(server, game):
    http = game.commander.http
    overlay = await game.publish_overlay()
    expected_image = (await http.get(overlay["imagePath"])).raise_for_status().content

    async def kill_after_partial_image():
        yield MULTIPART_START + build_image()[:50]
        await game.read_operation()  # The server has started on the upload once it answers this.
        await asyncio.to_thread(server.process.restart)

    with pytest.raises(httpx.TransportError):
        await http.post(
            f"{game.path}/overlay/image",
            content=kill_after_partial_image(),
            headers=MULTIPART_HEADERS,
        )

    assert (await game.read_operation())["overlay"] == overlay
    assert (await http.get(overlay["imagePath"])).content == expected_image
