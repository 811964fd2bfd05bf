import pytest

from tests.support.game import create_game

EXPIRING_TABLES = [
    "players",
    "unlocks",
    "password_failures",
    "removals",
    "shared_markers",
    "alerts",
    "overlays",
    "overlay_images",
]


async def fill_operation(game):
    player = await game.add_player("RED/Alpha")
    await game.unlock(player, "BLUE/Beta")
    await game.join(player, password="wrong")
    await game.remove_player(await game.add_player())
    await game.place_marker(player)
    await game.send_alert(player)
    await game.publish_overlay()


async def list_tables_with_rows(server):
    return [table for table in EXPIRING_TABLES if await server.run_sql(f"SELECT 1 FROM {table}")]


@pytest.mark.parametrize(("minutes", "expected_lat"), [(60, 49.6), (61, None)])
async def test_position_is_erased_60_minutes_after_going_stale(server, game, minutes, expected_lat):
    [player] = await game.connect_players("BLUE/Alpha")
    await player.socket.send_position(49.6, 14.2)

    await server.run_cleanup_after(minutes=minutes)

    assert await server.run_sql("SELECT lat FROM players") == [(expected_lat,)]
    assert player.socket.get_updated_players()[-1]["lat"] == expected_lat


async def test_contents_are_kept_until_24_hours_after_end(server, game):
    await fill_operation(game)
    await game.end()

    await server.run_cleanup_after(hours=23, minutes=59)

    assert await list_tables_with_rows(server) == EXPIRING_TABLES


async def test_contents_are_deleted_24_hours_after_end(server, game):
    await fill_operation(game)
    await game.end()

    await server.run_cleanup_after(hours=24)

    assert await list_tables_with_rows(server) == []
    assert server.count_image_files() == 0


async def test_password_digests_are_erased_24_hours_after_end(server, game):
    await game.end()

    await server.run_cleanup_after(hours=24)

    assert await server.run_sql("SELECT password_digest FROM operations") == [("",)]
    assert await server.run_sql("SELECT DISTINCT password_digest FROM units") == [(None,)]


async def test_undeletable_image_does_not_keep_other_contents(server, game, tmp_path):
    await fill_operation(game)
    await game.end()
    [image_path] = tmp_path.iterdir()
    image_path.unlink()
    image_path.mkdir()

    with pytest.raises(OSError, match=image_path.name):
        await server.run_cleanup_after(hours=24)

    assert await list_tables_with_rows(server) == ["overlays", "overlay_images"]


async def test_deletion_spares_other_operations(server, game):
    await game.end()
    server.clock.advance(hours=23)
    await fill_operation(await create_game(server))

    await server.run_cleanup_after(hours=1)

    assert await list_tables_with_rows(server) == EXPIRING_TABLES


async def test_player_learns_of_end_after_deletion(server, game):
    player = await game.add_player()
    await game.end()
    await server.run_cleanup_after(hours=24)

    acknowledgement = await (await player.open_socket()).join(game.id)

    assert acknowledgement["code"] == "operation_ended"


@pytest.mark.settings(staged_image_retention_seconds=3600)
async def test_only_expired_staged_image_is_deleted(server, game):
    saved_path = (await game.publish_overlay())["imagePath"]
    expired_path = await game.stage_image()
    server.clock.advance(minutes=30)
    recent_path = await game.stage_image()

    await server.run_cleanup_after(minutes=30)

    paths = (saved_path, expired_path, recent_path)
    assert [(await game.commander.http.get(path)).status_code for path in paths] == [200, 404, 200]
    assert server.count_image_files() == 2
