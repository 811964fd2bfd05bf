async def test_end_notifies_players_and_lobby(server, game, device):
    lobby_socket = await device.open_socket()
    blue, red = await game.connect_players("BLUE/Alpha", "RED/Alpha")

    await game.end()
    await server.flush_events()

    for socket in (blue.socket, red.socket, lobby_socket):
        assert socket.get_payloads("ended") == [{"operationId": game.id}]


async def test_end_stops_positions(game):
    players = await game.connect_players("BLUE/Alpha", "BLUE/Beta")

    await game.end()

    assert await game.exchange_positions(*players) == [[], []]


async def test_ended_operation_is_read_without_overlay(game):
    player = await game.add_player()
    await game.publish_overlay()

    await game.end()

    operation = await game.read_operation(player)
    assert (operation["status"], operation["overlay"]) == ("ended", None)


async def test_retry_keeps_first_end_time(server, game):
    await game.end()
    end_time = server.clock()
    server.clock.advance(minutes=1)

    await game.end()

    assert await server.run_sql("SELECT ended_at FROM operations") == [(end_time,)]


async def test_commander_who_left_ends_operation(game):
    commander = await game.connect_player(device=game.commander)
    await commander.socket.leave(game.id)

    await game.end()

    assert (await game.read_operation())["status"] == "ended"
