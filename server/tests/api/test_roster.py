from tests.support.device_client import get_body, get_error
from tests.support.game import create_game


async def read_roster(game):
    return get_body(await game.commander.http.get(f"{game.path}/players"))["items"]


async def test_roster_names_players_without_positions(server, game):
    await game.put_position(await game.add_player("RED/Beta", "Ghost"))
    await server.save_positions()

    assert await read_roster(game) == [
        {
            "playerNumber": 1,
            "displayCallsign": "Ghost",
            "forceId": game.force_ids["RED"],
            "unitId": game.unit_ids["RED/Beta"],
            "state": "active",
            "isMarshal": False,
        }
    ]


async def test_roster_lists_stale_player_but_not_one_who_left(server, game):
    _, leaver = await game.connect_players("BLUE/Alpha", "BLUE/Alpha")
    await leaver.socket.leave(game.id)
    await server.run_cleanup_after(minutes=2)

    assert [(entry["playerNumber"], entry["state"]) for entry in await read_roster(game)] == [
        (1, "stale")
    ]


async def test_move_switches_feed_at_once(game):
    players = await game.connect_players("BLUE/Alpha", "RED/Alpha", "BLUE/Alpha")

    await game.move_player(players[2], "RED/Beta")

    assert await game.exchange_positions(*players) == [[1], [2, 3], [2, 3]]


async def test_move_does_not_reveal_position_in_previous_force(server, game):
    blue, red = await game.connect_players("BLUE/Alpha", "RED/Alpha")
    await red.socket.send_position(1, 1)
    await server.save_positions()
    await red.socket.send_position(2, 2)

    await game.move_player(red, "BLUE/Alpha")

    assert [player["lat"] for player in (await blue.socket.join(game.id))["players"]] == [
        None,
        None,
    ]


async def test_player_moved_while_offline_reconnects_to_new_unit(game):
    await game.add_player("BLUE/Alpha")
    player = await game.add_player("BLUE/Alpha")
    await game.move_player(player, "RED/Beta")

    snapshot = await (await player.open_socket()).join(game.id)

    assert [player["unitId"] for player in snapshot["players"]] == [game.unit_ids["RED/Beta"]]


async def test_move_to_unit_of_another_operation_is_refused(server, game):
    player = await game.add_player()
    unit_id = (await create_game(server)).unit_ids["RED/Alpha"]

    assert get_error(await game.update_player(player, unitId=unit_id)) == (404, "unit_not_found")


async def test_move_of_player_who_left_is_refused(game):
    player = await game.connect_player()
    await player.socket.leave(game.id)

    assert get_error(await game.move_player(player, "RED/Alpha")) == (404, "player_not_found")


async def test_removal_stops_feed_in_both_directions_at_once(game):
    players = await game.connect_players("BLUE/Alpha", "BLUE/Alpha")

    await game.remove_player(players[1])

    assert await game.exchange_positions(*players) == [[1], []]


async def test_removed_player_is_told_why_on_socket(game):
    [player] = await game.connect_players("BLUE/Alpha")

    await game.remove_player(player)

    await player.socket.wait_for_event("resync")
    assert (await player.socket.join(game.id))["code"] == "player_removed"


async def test_removed_player_is_told_why_in_background(game):
    player = await game.add_player()

    await game.remove_player(player)

    assert get_error(await game.put_position(player)) == (403, "player_removed")


async def test_removed_device_cannot_join_by_password_or_invite(game):
    player = await game.add_player()
    token = await game.read_invite_token("RED")

    await game.remove_player(player)

    assert (await game.read_operation(player))["isRemoved"] is True
    assert get_error(await game.join(player)) == (403, "player_removed")
    assert get_error(await game.join_by_invite(player, "RED/Alpha", token)) == (
        403,
        "player_removed",
    )


async def test_leaving_first_does_not_evade_removal(game):
    player = await game.connect_player()
    await player.socket.leave(game.id)

    await game.remove_player(player)

    assert get_error(await game.join(player)) == (403, "player_removed")


async def test_removed_device_joins_another_operation(server, game):
    player = await game.add_player()
    await game.remove_player(player)

    assert (await (await create_game(server)).join(player)).status_code == 200


async def test_repeated_removal_succeeds(game):
    player = await game.add_player()
    await game.remove_player(player)

    assert (await game.remove_player(player)).status_code == 204


async def test_commander_cannot_be_removed(game):
    commander = await game.add_player(device=game.commander)

    assert get_error(await game.remove_player(commander)) == (409, "commander_not_removable")
