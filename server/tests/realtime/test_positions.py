import math

import pytest


async def test_batch_reaches_sender_and_teammates_as_one_message(server, game):
    first, second = await game.connect_players("BLUE/Alpha", "BLUE/Beta")

    await first.socket.send_position(49.6000014, 14.2000026, 4.6)
    await second.socket.send_position(-33.9, -70.7, 12)
    await server.flush_events()

    expected_batch = {
        "serverTime": "2030-06-01T10:00:00Z",
        "positions": [[1, 49_600_001, 14_200_003, 5], [2, -33_900_000, -70_700_000, 12]],
        "updatedPlayers": [],
        "removedPlayerNumbers": [],
    }
    assert first.socket.events == second.socket.events == [("players", expected_batch)]


async def test_batch_holds_only_newest_position_of_player(server, game):
    [player] = await game.connect_players("BLUE/Alpha")

    for lat in (1, 2, 3):
        await player.socket.send_position(lat, 0)
    await server.flush_events()

    assert player.socket.get_position_rows() == [[1, 3_000_000, 0, 5]]


async def test_unchanged_position_is_echoed_again(server, game):
    [player] = await game.connect_players("BLUE/Alpha")

    for _ in range(2):
        await player.socket.send_position(1, 2)
        await server.flush_events()

    assert player.socket.get_position_rows() == [[1, 1_000_000, 2_000_000, 5]] * 2


async def test_interval_without_changes_emits_nothing(server, game):
    [player] = await game.connect_players("BLUE/Alpha")

    await server.flush_events()

    assert player.socket.events == []


async def test_new_teammate_arrives_as_updated_player(server, game):
    [player] = await game.connect_players("BLUE/Alpha")

    await game.add_player("BLUE/Beta", "Ghost")
    await server.flush_events()

    assert [update["displayCallsign"] for update in player.socket.get_updated_players()] == [
        "Ghost"
    ]


async def test_snapshot_includes_unsaved_position(game):
    sender = await game.connect_player()
    await sender.socket.send_position(49.6, 14.2)

    snapshot = (await game.connect_player()).snapshot

    assert [player["lat"] for player in snapshot["players"]] == [49.6, None]


async def test_saved_position_has_time_of_receipt(server, game):
    player = await game.connect_player()
    server.clock.advance(seconds=10)
    await player.socket.send_position(49.6, 14.2, 7)
    receipt_time = server.clock()
    server.clock.advance(seconds=1)

    await server.save_positions()

    rows = await server.run_sql("SELECT lat, lng, accuracy_m, last_seen FROM players")
    assert rows == [(49.6, 14.2, 7, receipt_time)]


@pytest.mark.parametrize(
    "overrides",
    [
        {"lat": 90.1},
        {"lng": -181},
        {"lat": math.nan},
        {"lat": "49.6"},
        {"lng": True},
        {"accuracyM": -1},
    ],
    ids=str,
)
async def test_invalid_position_is_dropped(server, game, overrides):
    [player] = await game.connect_players("BLUE/Alpha")

    await player.socket.call("pos", {"lat": 49.6, "lng": 14.2, "accuracyM": 5, **overrides})
    await server.flush_events()

    assert player.socket.events == []


@pytest.mark.settings(batch_interval_seconds=0.01)
async def test_background_task_emits_batches(game):
    player = await game.connect_player()

    await player.socket.send_position(1, 2)
    await player.socket.wait_until(player.socket.get_position_rows)

    assert player.socket.get_position_rows() == [[1, 1_000_000, 2_000_000, 5]]


async def test_timestamp_from_phone_is_ignored(game):
    player = await game.connect_player()

    await player.socket.call(
        "pos", {"lat": 1, "lng": 2, "accuracyM": 5, "lastSeen": "2030-06-01T12:00:00Z"}
    )

    [stored_player] = (await player.socket.join(game.id))["players"]
    assert (stored_player["lat"], stored_player["lastSeen"]) == (1, "2030-06-01T10:00:00Z")


async def test_save_skips_position_sent_in_previous_force(server, game):
    player = await game.connect_player("BLUE/Alpha")
    await player.socket.send_position()
    await server.run_sql(f"UPDATE players SET force_id = '{game.force_ids['RED']}'")

    await server.save_positions()

    assert await server.run_sql("SELECT lat FROM players") == [(None,)]
