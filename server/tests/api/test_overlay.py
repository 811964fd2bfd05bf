import pytest

from tests.support.device_client import get_body, get_error
from tests.support.game import create_game


async def test_save_publishes_overlay_to_every_force(server, game):
    blue, red = await game.connect_players("BLUE/Alpha", "RED/Alpha")
    image_path = await game.stage_image()

    response = await game.save_overlay(image_path, rotationDeg=-12.5)
    await server.flush_events()

    expected_overlay = {
        "operationId": game.id,
        "imagePath": image_path,
        "imageWidthPx": 40,
        "imageHeightPx": 30,
        "centerLat": 49.6,
        "centerLng": 14.2,
        "widthMeters": 500,
        "opacity": 0.5,
        "rotationDeg": -12.5,
        "updatedAt": "2030-06-01T10:00:00Z",
    }
    assert get_body(response) == expected_overlay
    assert blue.socket.events == red.socket.events == [("overlay", expected_overlay)]


async def test_upload_alone_publishes_nothing(server, game):
    [player] = await game.connect_players("BLUE/Alpha")

    image_path = await game.stage_image()
    await server.flush_events()

    assert player.socket.events == []
    assert get_error(await player.http.get(image_path)) == (404, "image_not_found")


async def test_player_who_was_offline_gets_overlay_in_snapshot(game):
    player = await game.add_player()
    overlay = await game.publish_overlay()

    snapshot = await (await player.open_socket()).join(game.id)

    assert snapshot["operation"]["overlay"] == overlay


async def test_non_member_gets_no_overlay(server, game, device):
    lobby_socket = await device.open_socket()

    overlay = await game.publish_overlay()
    await server.flush_events()

    assert lobby_socket.get_payloads("overlay") == []
    assert (await game.read_operation(device))["overlay"] is None
    assert get_error(await device.http.get(overlay["imagePath"])) == (403, "not_member")


async def test_member_downloads_image_without_http_caching(game):
    player = await game.add_player()
    overlay = await game.publish_overlay()

    response = await player.http.get(overlay["imagePath"])

    assert response.content.startswith(b"\x89PNG")
    assert response.headers["Cache-Control"] == "no-store"


async def test_new_placement_keeps_image(server, game):
    image_path = (await game.publish_overlay())["imagePath"]

    await game.save_overlay(image_path, opacity=1)

    assert (await game.read_operation())["overlay"]["opacity"] == 1
    assert (await game.commander.http.get(image_path)).status_code == 200


async def test_new_image_deletes_replaced_image(server, game):
    await game.publish_overlay()

    overlay = await game.publish_overlay()

    assert server.count_image_files() == 1
    assert (await game.commander.http.get(overlay["imagePath"])).status_code == 200


async def test_repeated_uploads_keep_three_staged_images(server, game):
    for _ in range(5):
        await game.stage_image()

    assert server.count_image_files() == 3


async def test_remove_publishes_null_and_deletes_image(server, game):
    await game.publish_overlay()
    [player] = await game.connect_players("BLUE/Alpha")

    await game.commander.http.delete(f"{game.path}/overlay")
    await server.flush_events()

    assert player.socket.events == [("overlay", None)]
    assert (await game.read_operation(player))["overlay"] is None
    assert server.count_image_files() == 0


async def test_remove_without_overlay_succeeds(game):
    assert (await game.commander.http.delete(f"{game.path}/overlay")).status_code == 204


async def test_image_of_another_operation_cannot_be_saved(server, game):
    other_overlay = await (await create_game(server)).publish_overlay()

    assert get_error(await game.save_overlay(other_overlay["imagePath"])) == (
        404,
        "image_not_found",
    )


async def test_image_of_another_operation_cannot_be_downloaded(server, game):
    other_game = await create_game(server)
    image_path = (await other_game.publish_overlay())["imagePath"]

    response = await game.commander.http.get(image_path.replace(other_game.id, game.id))

    assert get_error(response) == (404, "image_not_found")


@pytest.mark.parametrize(
    "overrides",
    [
        {"widthMeters": 9},
        {"widthMeters": 20_001},
        {"opacity": 1.1},
        {"centerLat": 91},
        {"rotationDeg": 361},
    ],
    ids=str,
)
async def test_value_out_of_range_is_refused(game, overrides):
    response = await game.save_overlay(await game.stage_image(), **overrides)

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(
    "overrides", [{"centerLng": 179.999}, {"centerLng": -179.999}, {"centerLat": 90}], ids=str
)
async def test_overlay_across_antimeridian_or_pole_is_refused(game, overrides):
    response = await game.save_overlay(await game.stage_image(), **overrides)

    assert get_error(response) == (422, "overlay_out_of_bounds")
