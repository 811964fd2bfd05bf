"""A change that one instance handles reaches the clients of the other."""

from uuid import uuid4

import pytest

from tests.support.device_client import get_body, get_error
from tests.support.factories import build_credentials
from tests.support.remote_server import deliver_position, get_latitudes


@pytest.fixture(scope="module")
def setting_overrides():
    # The presence check also corrects rooms, which would hide a change that is not propagated.
    return {"presence_check_interval_seconds": 3600, "failed_password_rate_limit": "6/hour"}


async def register_on_both(server, other_server):
    """Return two clients of one device."""
    device_id = str(uuid4())
    return [await instance.register_device(device_id) for instance in (server, other_server)]


async def test_position_reaches_teammate_once(game, connect_to_other_server):
    sender, teammate = await game.connect_player(), await connect_to_other_server()

    await deliver_position(sender, teammate, lat=49.6)
    await deliver_position(sender, teammate, lat=49.7)

    assert get_latitudes(teammate, sender) == [49.6, 49.7]


async def test_position_does_not_reach_opponent(game, connect_to_other_server):
    sender, teammate = await game.connect_player(), await connect_to_other_server()
    opponent = await connect_to_other_server("RED/Alpha")

    await deliver_position(sender, teammate)
    await opponent.socket.complete_round_trip()

    assert get_latitudes(opponent, sender) == []


async def test_unlock_applies_to_socket_on_other_instance(server, other_server, game):
    sender = await game.connect_player("BLUE/Beta")
    http_client, opponent = await register_on_both(server, other_server)
    await game.connect_player("RED/Alpha", device=opponent)
    opponent.socket.events.clear()

    get_body(await game.unlock(http_client, "BLUE/Beta"))
    await opponent.socket.wait_for_event("resync")
    await deliver_position(sender, opponent)

    assert get_latitudes(opponent, sender) == [49.6]


async def test_password_change_revokes_unlock(game, connect_to_other_server):
    sender, teammate = await game.connect_player("BLUE/Beta"), await connect_to_other_server()
    opponent = await connect_to_other_server("RED/Alpha")
    get_body(await game.unlock(opponent, "BLUE/Beta"))
    await deliver_position(sender, opponent, lat=49.6)
    opponent.socket.events.clear()

    await game.update_unit("BLUE/Beta", **build_credentials("changed"))
    await opponent.socket.wait_for_event("resync")
    await deliver_position(sender, teammate, lat=49.7)
    await opponent.socket.complete_round_trip()

    assert get_latitudes(opponent, sender) == []


async def test_removal_stops_feed(game, connect_to_other_server):
    sender, teammate = await game.connect_player(), await connect_to_other_server()
    removed_player = await connect_to_other_server()
    removed_player.socket.events.clear()

    await game.remove_player(removed_player)
    await removed_player.socket.wait_for_event("resync")
    await deliver_position(sender, teammate)
    await removed_player.socket.complete_round_trip()

    assert get_latitudes(removed_player, sender) == []


async def test_removal_refuses_background_position(game, connect_to_other_server):
    player = await connect_to_other_server()
    get_body(await game.put_position(player))
    player.socket.events.clear()

    await game.remove_player(player)
    await player.socket.wait_for_event("resync")

    assert get_error(await game.put_position(player)) == (403, "player_removed")


async def test_published_overlay_can_be_downloaded(game, connect_to_other_server):
    player = await connect_to_other_server()

    await game.publish_overlay()
    await player.socket.wait_for_event("overlay")

    [overlay] = player.socket.get_payloads("overlay")
    assert (await player.http.get(overlay["imagePath"])).status_code == 200


async def test_end_reaches_player(game, connect_to_other_server):
    player = await connect_to_other_server()

    await game.end()
    await player.socket.wait_for_event("ended")

    assert player.socket.get_payloads("ended")[0] == {"operationId": game.id}


async def test_lobby_count_includes_both_instances(game, device, connect_to_other_server):
    lobby_socket = await device.open_socket()

    await game.connect_player()
    await connect_to_other_server()
    await lobby_socket.wait_until(lambda: 2 in lobby_socket.get_active_counts())

    assert {"operationId": game.id, "activeCount": 2} in lobby_socket.get_payloads("count")


async def test_shared_marker_reaches_teammate(game, connect_to_other_server):
    author, teammate = await game.add_player(), await connect_to_other_server()

    marker = get_body(await game.place_marker(author))
    await teammate.socket.wait_for_event("sharedMarker")

    assert teammate.socket.get_payloads("sharedMarker") == [marker]


async def test_sos_reaches_opponent(game, connect_to_other_server):
    sender, opponent = await game.add_player(), await connect_to_other_server("RED/Alpha")

    sos = get_body(await game.send_alert(sender))
    await opponent.socket.wait_for_event("alerts")

    assert opponent.socket.get_payloads("alerts")[0]["alerts"] == [sos]


async def test_lockout_counts_failures_on_both_instances(server, other_server, game):
    clients = await register_on_both(server, other_server)
    for client in clients * 2:
        await game.join(client, password="wrong")

    assert get_error(await game.join(clients[0], password="wrong")) == (429, "locked_out")


async def test_address_limit_counts_failures_on_both_instances(server, other_server, game, device):
    for instance in [server, other_server] * 3:
        await game.join(await instance.register_device(), password="wrong")

    assert get_error(await game.join(device, password="wrong")) == (429, "rate_limited")
