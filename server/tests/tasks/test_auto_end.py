import pytest


@pytest.mark.parametrize(("minutes", "expected_status"), [(719, "active"), (720, "ended")])
async def test_operation_without_players_ends_after_12_hours(
    server, game, minutes, expected_status
):
    await server.run_cleanup_after(minutes=minutes)

    assert (await game.read_operation())["status"] == expected_status


@pytest.mark.parametrize(("minutes", "expected_status"), [(719, "active"), (720, "ended")])
async def test_timeout_counts_from_last_position(server, game, minutes, expected_status):
    player = await game.connect_player()
    server.clock.advance(hours=11)
    await player.socket.send_position()

    await server.run_cleanup_after(minutes=minutes)

    assert (await game.read_operation())["status"] == expected_status


async def test_auto_end_notifies_lobby_once(server, game, device):
    lobby_socket = await device.open_socket()

    await server.run_cleanup_after(hours=12)
    await server.run_cleanup_after(minutes=1)

    assert lobby_socket.get_payloads("ended") == [{"operationId": game.id}]
