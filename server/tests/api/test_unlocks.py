import pytest

from tests.support.device_client import get_body, get_error
from tests.support.factories import OPERATION_PASSWORD
from tests.support.game import create_game


async def test_unlock_returns_unlocked_units_and_resyncs_socket(server, game):
    [red] = await game.connect_players("RED/Alpha")

    response = await game.unlock(red, "BLUE/Beta")
    await server.flush_events()

    assert get_body(response) == {"unlockedUnitIds": [game.unit_ids["BLUE/Beta"]]}
    assert red.socket.events == [("resync", None)]


async def test_unlock_adds_one_unit_for_one_player_in_one_direction(game):
    players = await game.connect_players("BLUE/Alpha", "BLUE/Beta", "RED/Alpha", "RED/Alpha")

    await game.unlock(players[2], "BLUE/Beta")

    assert await game.exchange_positions(*players) == [[1, 2], [1, 2], [2, 3, 4], [3, 4]]


async def test_unlock_survives_reconnect(game):
    await game.add_player("BLUE/Alpha")
    await game.add_player("BLUE/Beta")
    red = await game.add_player("RED/Alpha")
    await game.unlock(red, "BLUE/Beta")

    snapshot = await (await red.open_socket()).join(game.id)

    assert snapshot["unlockedUnitIds"] == [game.unit_ids["BLUE/Beta"]]
    assert [player["playerNumber"] for player in snapshot["players"]] == [2, 3]


async def test_repeated_unlock_succeeds(game):
    red = await game.add_player("RED/Alpha")

    first, second = await game.unlock(red, "BLUE/Beta"), await game.unlock(red, "BLUE/Beta")

    assert get_body(first) == get_body(second)


async def test_player_who_moves_out_of_unlocked_unit_is_removed(server, game):
    blue, red = await game.connect_players("BLUE/Beta", "RED/Alpha")
    await game.unlock(red, "BLUE/Beta")

    await game.join(blue, "BLUE/Alpha")
    await server.flush_events()

    assert red.socket.get_removed_player_numbers() == [blue.player_number]
    assert red.socket.get_updated_players() == []


async def test_player_who_moves_into_unlocked_force_gets_each_position_once(game):
    blue, mover = await game.connect_players("BLUE/Beta", "RED/Alpha")
    await game.unlock(mover, "BLUE/Beta")

    await game.join(mover, "BLUE/Alpha")

    assert await game.exchange_positions(blue, mover) == [[1, 2], [1, 2]]


async def test_leave_erases_unlocks(game):
    red = await game.connect_player("RED/Alpha")
    await game.unlock(red, "BLUE/Beta")

    await red.socket.leave(game.id)

    assert (await game.connect_player("RED/Alpha", device=red)).snapshot["unlockedUnitIds"] == []


@pytest.mark.parametrize("unit", ["BLUE/Beta", "BLUE/Alpha"], ids=["other password", "no password"])
async def test_operation_password_unlocks_nothing(server, game, unit):
    red = await game.add_player("RED/Alpha")

    response = await game.unlock(red, unit, OPERATION_PASSWORD)

    assert get_error(response) == (403, "wrong_password")
    assert await server.run_sql("SELECT * FROM unlocks") == []


async def test_unlock_of_own_force_does_not_outlast_change_of_force(game):
    blue, mover = await game.connect_players("BLUE/Beta", "BLUE/Alpha")
    response = await game.unlock(mover, "BLUE/Beta", "wrong")

    await game.join(mover, "RED/Alpha")

    assert get_body(response) == {"unlockedUnitIds": []}
    assert await game.exchange_positions(blue, mover) == [[1], [2]]


async def test_unit_of_another_operation_is_refused(server, game):
    red = await game.add_player("RED/Alpha")
    game.unit_ids = (await create_game(server)).unit_ids

    assert get_error(await game.unlock(red, "BLUE/Beta")) == (404, "unit_not_found")


async def test_lockout_survives_leaving_and_rejoining(game):
    red = await game.connect_player("RED/Alpha")
    for _ in range(5):
        await game.unlock(red, "BLUE/Beta", "wrong")

    await red.socket.leave(game.id)
    await game.add_player("RED/Alpha", device=red)

    assert get_error(await game.unlock(red, "BLUE/Beta")) == (429, "locked_out")


@pytest.mark.settings(failed_password_rate_limit="1/10 minutes")
async def test_new_device_does_not_reset_address_limit(game):
    await game.unlock(await game.add_player("RED/Alpha"), "BLUE/Beta", "wrong")

    response = await game.unlock(await game.add_player("RED/Alpha"), "BLUE/Beta")

    assert get_error(response) == (429, "rate_limited")
