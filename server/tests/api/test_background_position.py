from tests.support.device_client import get_body, get_error
from tests.support.game import create_game


async def test_position_is_acknowledged_without_other_positions(game):
    teammate, player = await game.add_player(), await game.add_player()
    await game.put_position(teammate)

    assert get_body(await game.put_position(player)) == {
        "alerts": [],
        "serverTime": "2030-06-01T10:00:00Z",
    }


async def test_position_reaches_own_force_only(server, game):
    player = await game.add_player("BLUE/Alpha")
    blue, red = await game.connect_players("BLUE/Beta", "RED/Alpha")

    await game.put_position(player, 1, 2)
    await server.flush_events()

    assert blue.socket.get_position_rows() == [[1, 1_000_000, 2_000_000, 5]]
    assert red.socket.events == []


async def test_position_reactivates_stale_player(server, game):
    player = await game.add_player()
    server.clock.advance(minutes=10)
    await server.check_presence()

    await game.put_position(player)
    await server.save_positions()

    assert (await game.read_operation())["activeCount"] == 1


async def test_position_for_previous_operation_is_refused(server, game):
    player = await game.add_player()
    await (await create_game(server)).add_player(device=player)

    assert get_error(await game.put_position(player)) == (403, "not_member")


async def test_invalid_position_is_refused(game):
    player = await game.add_player()

    assert get_error(await game.put_position(player, lat=91)) == (422, "validation_failed")
