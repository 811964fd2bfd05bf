from tests.support.game import create_game


async def test_leave_removes_player_and_buffered_position_for_teammates(server, game):
    teammate, leaver = await game.connect_players("BLUE/Alpha", "BLUE/Beta")
    await leaver.socket.send_position()

    await leaver.socket.leave(game.id)
    await server.flush_events()

    assert teammate.socket.get_removed_player_numbers() == [leaver.player_number]
    assert teammate.socket.get_position_rows() == []


async def test_leave_erases_stored_position(server, game):
    player = await game.connect_player()
    await player.socket.send_position()
    await server.save_positions()

    await player.socket.leave(game.id)

    assert await server.run_sql("SELECT state, lat, lng FROM players") == [("left", None, None)]


async def test_late_position_does_not_revive_player(server, game):
    player = await game.connect_player()
    await player.socket.leave(game.id)

    await player.socket.send_position()
    await server.check_presence()

    assert await server.run_sql("SELECT state, lat FROM players") == [("left", None)]


async def test_save_skips_player_who_left_through_another_process(server, game):
    player = await game.connect_player()
    await player.socket.send_position()
    await server.run_sql("UPDATE players SET state = 'left'")

    await server.save_positions()

    assert await server.run_sql("SELECT state, lat FROM players") == [("left", None)]


async def test_leave_works_on_socket_that_never_joined(game):
    player = await game.add_player()

    await (await player.open_socket()).leave(game.id)

    assert (await game.read_operation())["activeCount"] == 0


async def test_repeated_leave_is_acknowledged(game):
    player = await game.connect_player()
    await player.socket.leave(game.id)

    assert await player.socket.leave(game.id) == {"operationId": game.id}


async def test_delayed_leave_does_not_affect_next_operation(server, game):
    player = await game.add_player()
    next_game = await create_game(server)
    await next_game.connect_player(device=player)

    await player.socket.leave(game.id)

    assert (await next_game.read_operation())["activeCount"] == 1


async def test_commander_who_left_stays_commander(game):
    commander = await game.connect_player(device=game.commander)

    await commander.socket.leave(game.id)

    assert (await game.read_operation(commander))["isCommander"] is True


async def test_rejoin_within_one_batch_is_emitted_after_removal(server, game):
    teammate, player = await game.connect_players("BLUE/Alpha", "BLUE/Alpha")

    await player.socket.leave(game.id)
    await game.join(player)
    await server.flush_events()

    removal, update = teammate.socket.get_payloads("players")
    assert removal["removedPlayerNumbers"] == [2]
    assert [player["playerNumber"] for player in update["updatedPlayers"]] == [2]


async def test_leave_of_deleted_device_is_acknowledged(server, game):
    player = await game.connect_player()
    await server.run_sql("DELETE FROM operations", "DELETE FROM devices")

    assert await player.socket.leave(game.id) == {"operationId": game.id}
