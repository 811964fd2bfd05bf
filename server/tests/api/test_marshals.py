async def test_marshal_sees_every_force_but_is_seen_only_by_own(game):
    players = await game.connect_players("BLUE/Alpha", "RED/Alpha", "RED/Alpha")

    await game.update_player(players[2], isMarshal=True)

    assert await game.exchange_positions(*players) == [[1], [2, 3], [1, 2, 3]]


async def test_revocation_stops_other_forces_at_once(game):
    blue, marshal = await game.connect_players("BLUE/Alpha", "RED/Alpha")
    await game.update_player(marshal, isMarshal=True)

    await game.update_player(marshal, isMarshal=False)

    assert await game.exchange_positions(blue, marshal) == [[1], [2]]


async def test_marshal_with_unlock_gets_each_position_once(game):
    blue, marshal = await game.connect_players("BLUE/Beta", "RED/Alpha")
    await game.unlock(marshal, "BLUE/Beta")

    await game.update_player(marshal, isMarshal=True)

    assert await game.exchange_positions(blue, marshal) == [[1], [1, 2]]


async def test_other_force_learns_who_the_marshal_is(server, game):
    marshal = await game.add_player("RED/Beta", "Referee")
    [blue] = await game.connect_players("BLUE/Alpha")

    await game.update_player(marshal, isMarshal=True)
    await server.flush_events()

    assert blue.socket.get_payloads("resync") == [None]
    assert (await blue.socket.join(game.id))["marshals"] == [
        {
            "playerNumber": 1,
            "displayCallsign": "Referee",
            "forceId": game.force_ids["RED"],
            "unitId": game.unit_ids["RED/Beta"],
        }
    ]


async def test_leaving_ends_marshal_role(game):
    marshal = await game.connect_player()
    await game.update_player(marshal, isMarshal=True)

    await marshal.socket.leave(game.id)

    assert (await game.connect_player(device=marshal)).snapshot["marshals"] == []


async def test_marshal_has_no_command_rights(game):
    marshal = await game.add_player()
    await game.update_player(marshal, isMarshal=True)

    assert (await marshal.http.get(f"{game.path}/invites")).status_code == 403
