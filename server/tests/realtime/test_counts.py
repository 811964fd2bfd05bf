async def test_lobby_receives_one_count_per_batch(server, game, device):
    lobby_socket = await device.open_socket()

    await game.add_player("BLUE/Alpha")
    await game.add_player("RED/Alpha")
    await server.flush_events()

    assert lobby_socket.get_payloads("count") == [{"operationId": game.id, "activeCount": 2}]


async def test_member_receives_count_per_unit(server, game):
    [member] = await game.connect_players("BLUE/Alpha")

    await game.add_player("RED/Beta")
    await server.flush_events()

    assert member.socket.get_payloads("count") == [
        {
            "operationId": game.id,
            "activeCount": 2,
            "activeCountByUnitId": {
                game.unit_ids["BLUE/Alpha"]: 1,
                game.unit_ids["BLUE/Beta"]: 0,
                game.unit_ids["RED/Alpha"]: 0,
                game.unit_ids["RED/Beta"]: 1,
            },
        }
    ]


async def test_player_who_left_receives_lobby_counts(server, game):
    [player] = await game.connect_players("BLUE/Alpha")

    await player.socket.leave(game.id)
    await server.flush_events()

    assert player.socket.get_payloads("count") == [{"operationId": game.id, "activeCount": 0}]


async def test_new_operations_cause_one_lobby_resync_per_batch(server, device):
    lobby_socket = await device.open_socket()

    await device.create_operation()
    await device.create_operation()
    await server.flush_events()

    assert lobby_socket.events == [("resync", None)]


async def test_new_operation_is_not_announced_to_players(server, game, device):
    [member] = await game.connect_players("BLUE/Alpha")

    await device.create_operation()
    await server.flush_events()

    assert member.socket.events == []


async def test_cleanup_repeats_count_of_operation_in_play(server, game, device):
    lobby_socket = await device.open_socket()
    await game.connect_players("BLUE/Alpha")

    await server.run_cleanup_after(seconds=60)

    assert lobby_socket.get_active_counts() == [1]
