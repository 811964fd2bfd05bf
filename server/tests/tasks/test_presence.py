from app.config import Settings
from tests.support.device_client import get_body


def get_states(socket, player):
    return [
        update["state"]
        for update in socket.get_updated_players()
        if update["playerNumber"] == player.player_number
    ]


async def test_default_settings_hide_closed_app_within_90_seconds(server, game, device):
    defaults = Settings.model_construct()
    teammate, player = await game.connect_players("BLUE/Alpha", "BLUE/Alpha")
    lobby_socket = await device.open_socket()
    await player.socket.send_position()
    await player.socket.disconnect()
    deadline_seconds = 90 - defaults.batch_interval_seconds

    for _ in range(int(deadline_seconds // defaults.presence_check_interval_seconds)):
        server.clock.advance(seconds=defaults.presence_check_interval_seconds)
        await teammate.socket.send_position()
        await server.check_presence()

    assert get_states(teammate.socket, player) == ["stale"]
    assert lobby_socket.get_active_counts() == [1]


async def test_player_is_active_for_60_seconds_after_joining(server, game):
    await game.add_player()

    server.clock.advance(seconds=60)
    await server.check_presence()

    assert (await game.read_operation())["activeCount"] == 1


async def test_unsaved_position_keeps_player_active(server, game):
    player = await game.connect_player()
    server.clock.advance(seconds=61)
    await player.socket.send_position()

    await server.check_presence()

    assert "stale" not in get_states(player.socket, player)


async def test_state_and_count_follow_repeated_timeouts(server, game):
    [player] = await game.connect_players("BLUE/Alpha")

    for _ in range(2):
        server.clock.advance(seconds=61)
        await server.check_presence()
        await player.socket.send_position()
        await server.check_presence()

    assert get_states(player.socket, player) == ["stale", "active", "stale", "active"]
    assert player.socket.get_active_counts() == [0, 1, 0, 1]


async def test_snapshot_marks_stale_player_with_last_position(server, game):
    player = await game.connect_player()
    await player.socket.send_position(49.6, 14.2)
    server.clock.advance(minutes=4)
    await server.check_presence()

    stale_player = (await game.connect_player()).snapshot["players"][0]

    assert stale_player["state"] == "stale"
    assert (stale_player["lat"], stale_player["lastSeen"]) == (49.6, "2030-06-01T10:00:00Z")


async def test_rejoin_does_not_present_stale_position_as_current(server, game):
    player = await game.connect_player()
    await player.socket.send_position()
    server.clock.advance(minutes=4)
    await server.check_presence()

    rejoined_player = get_body(await game.join(player))

    assert (rejoined_player["state"], rejoined_player["lat"]) == ("active", None)


async def test_player_who_resends_one_position_stays_active_for_5_minutes(server, game):
    [player] = await game.connect_players("BLUE/Alpha")

    for _ in range(10):
        await player.socket.send_position(49.6, 14.2)
        server.clock.advance(seconds=30)
        await server.check_presence()

    assert get_states(player.socket, player) == []


async def test_last_known_position_reaches_only_those_who_may_see_it(server, game):
    stale_player, *viewers = await game.connect_players(
        "BLUE/Beta", "BLUE/Alpha", "RED/Alpha", "RED/Alpha"
    )
    await game.unlock(viewers[1], "BLUE/Beta")
    await stale_player.socket.send_position(49.654321, 14.2)
    server.clock.advance(minutes=4)
    await server.check_presence()

    traffic = [str([await viewer.socket.join(game.id), viewer.socket.events]) for viewer in viewers]

    assert ["49.654321" in text for text in traffic] == [True, True, False]
