import asyncio

import pytest

from tests.support.device_client import get_body, get_error
from tests.support.game import create_game


async def test_join_returns_active_player_without_position(game, device):
    response = await game.join(device, "RED/Beta", "Viper-1")

    assert get_body(response) == {
        "playerNumber": 1,
        "displayCallsign": "Viper-1",
        "forceId": game.force_ids["RED"],
        "unitId": game.unit_ids["RED/Beta"],
        "state": "active",
        "isMarshal": False,
        "isHit": False,
        "lat": None,
        "lng": None,
        "accuracyM": None,
        "lastSeen": "2030-06-01T10:00:00Z",
    }


@pytest.mark.parametrize("password", ["wrong", None])
async def test_join_without_correct_password_creates_no_player(server, game, device, password):
    response = await game.join(device, password=password)

    assert get_error(response) == (403, "wrong_password")
    assert await server.run_sql("SELECT * FROM players") == []


async def test_commander_joins_without_password(game):
    assert (await game.join(game.commander, password=None)).status_code == 200


async def test_concurrent_retries_create_one_player(game, device):
    first, second = await asyncio.gather(game.join(device), game.join(device))

    assert get_body(first) == get_body(second)
    assert (await game.read_operation())["activeCount"] == 1


async def test_second_join_changes_unit(game):
    player = await game.add_player("BLUE/Alpha")

    await game.join(player, "BLUE/Beta")

    blue_units = (await game.read_operation())["forces"][0]["units"]
    assert [unit["activeCount"] for unit in blue_units] == [0, 1]


async def test_join_leaves_previous_operation(server, game):
    player = await game.add_player()

    await (await create_game(server)).add_player(device=player)

    assert (await game.read_operation())["activeCount"] == 0


async def test_concurrent_joins_keep_device_in_one_operation(server, device):
    games = [await create_game(server) for _ in range(4)]

    await asyncio.gather(*(game.add_player(device=device) for game in games))

    items = (await device.list_operations())["items"]
    assert sorted(item["activeCount"] for item in items) == [0, 0, 0, 1]


async def test_unit_of_another_operation_is_refused(server, game, device):
    game.unit_ids = (await create_game(server)).unit_ids

    assert get_error(await game.join(device)) == (404, "unit_not_found")


async def test_join_of_ended_operation_is_refused(game, device):
    await game.end()

    assert get_error(await game.join(device)) == (409, "operation_ended")


@pytest.mark.settings(max_players_per_operation=3)
async def test_concurrent_joins_do_not_exceed_player_limit(server, game):
    devices = [await server.register_device() for _ in range(5)]

    responses = await asyncio.gather(*(game.join(device) for device in devices))

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "operation_full")] * 2


@pytest.mark.settings(max_players_per_operation=1)
async def test_member_changes_unit_in_full_operation(game):
    player = await game.add_player("BLUE/Alpha")

    assert (await game.join(player, "BLUE/Beta")).status_code == 200


async def test_repeated_join_keeps_time_of_stored_position(server, game):
    player = await game.add_player()
    await game.put_position(player)
    await server.save_positions()
    server.clock.advance(seconds=50)

    response = await game.join(player)

    assert get_body(response)["lastSeen"] == "2030-06-01T10:00:00Z"
