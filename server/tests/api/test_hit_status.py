async def set_hit_status(game, player, is_hit):
    await player.http.put(f"{game.path}/players/me/hit-status", json={"isHit": is_hit})
    await game.server.flush_events()


async def test_teammate_sees_hit_and_return_to_play(game):
    player, teammate = await game.connect_players("BLUE/Alpha", "BLUE/Beta")

    await set_hit_status(game, player, True)
    await set_hit_status(game, player, False)

    assert [update["isHit"] for update in teammate.socket.get_updated_players()] == [True, False]


async def test_other_force_does_not_see_hit(game):
    player, red = await game.connect_players("BLUE/Alpha", "RED/Alpha")

    await set_hit_status(game, player, True)

    assert red.socket.events == []


async def test_hit_survives_reconnect(game):
    player = await game.add_player()
    await set_hit_status(game, player, True)

    snapshot = await (await player.open_socket()).join(game.id)

    assert snapshot["players"][0]["isHit"] is True


async def test_leaving_resets_hit(game):
    player = await game.connect_player()
    await set_hit_status(game, player, True)

    await player.socket.leave(game.id)

    assert (await game.join(player)).json()["isHit"] is False
