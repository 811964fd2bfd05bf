from uuid import uuid4

import pytest

from tests.support.server import issue_expired_token


@pytest.mark.parametrize(
    "auth", [None, "text", {"token": 7}, {"token": "\ud800"}, {"token": issue_expired_token()}]
)
async def test_handshake_without_valid_token_is_refused(server, auth):
    socket = await server.open_socket(auth)

    assert not socket.is_connected
    assert socket.connect_error["data"]["code"] == "invalid_token"


async def test_join_acknowledges_with_snapshot(game):
    await game.add_player("BLUE/Beta", "Ghost")

    snapshot = (await game.connect_player("BLUE/Alpha", "Viper")).snapshot

    assert snapshot["operation"]["activeCount"] == 2
    assert snapshot["ownPlayerNumber"] == 2
    assert [player["displayCallsign"] for player in snapshot["players"]] == ["Ghost", "Viper"]
    assert snapshot["serverTime"] == "2030-06-01T10:00:00Z"


async def test_join_causes_no_resync(game):
    player = await game.connect_player()

    await player.socket.complete_round_trip()

    assert player.socket.get_payloads("resync") == []


async def test_join_by_non_member_is_refused(game, device):
    socket = await device.open_socket()

    assert (await socket.join(game.id))["code"] == "not_member"


async def test_join_of_unknown_operation_is_refused(device):
    socket = await device.open_socket()

    assert (await socket.join(str(uuid4())))["code"] == "not_found"


async def test_reconnecting_player_learns_that_operation_ended(game):
    player = await game.add_player()
    await game.end()

    socket = await player.open_socket()

    assert (await socket.join(game.id))["code"] == "operation_ended"


@pytest.mark.parametrize("event", ["join", "leave"])
@pytest.mark.parametrize("payload", [None, {"operationId": "abc"}, (1, 2)])
async def test_invalid_payload_is_acknowledged_with_error(device, event, payload):
    socket = await device.open_socket()

    assert (await socket.call(event, payload))["code"] == "validation_failed"


async def test_message_over_4_kb_closes_socket(device):
    socket = await device.open_socket()

    await socket.emit("pos", "x" * 4096)

    await socket.wait_for_event("disconnect")


async def test_player_stays_active_when_replaced_socket_closes(server, game):
    [player] = await game.connect_players("BLUE/Alpha")
    old_socket = player.socket
    new_socket = await player.open_socket()
    await new_socket.join(game.id)

    await old_socket.disconnect()
    await new_socket.send_position()
    await server.check_presence()

    assert new_socket.get_position_rows() == [[1, 49_600_000, 14_200_000, 5]]
    assert (await game.read_operation())["activeCount"] == 1
