import pytest

from tests.support.device_client import get_body, get_error
from tests.support.game import create_game


@pytest.fixture
async def red_token(game):
    return await game.read_invite_token("RED")


async def look_up_invite(device, token):
    return await device.http.post("/invites/lookup", json={"token": token})


async def replace_invite(game, force_id, token):
    return await game.commander.http.post(
        f"{game.path}/invites", json={"forceId": force_id, "token": token}
    )


async def test_lookup_names_operation_and_force(game, device, red_token):
    details = get_body(await look_up_invite(device, red_token))

    assert (details["operation"]["id"], details["forceId"]) == (game.id, game.force_ids["RED"])


async def test_lookup_does_not_reveal_overlay(game, device, red_token):
    await game.publish_overlay()

    assert get_body(await look_up_invite(device, red_token))["operation"]["overlay"] is None


async def test_lookup_of_unknown_token_is_refused(game, device):
    assert get_error(await look_up_invite(device, "x" * 32)) == (403, "invalid_invite")


async def test_lookup_for_ended_operation_is_refused(game, device, red_token):
    await game.end()

    assert get_error(await look_up_invite(device, red_token)) == (409, "operation_ended")


async def test_invite_admits_to_its_force_without_password(game, device, red_token):
    response = await game.join_by_invite(device, "RED/Beta", red_token)

    assert get_body(response)["unitId"] == game.unit_ids["RED/Beta"]


async def test_invite_does_not_admit_to_another_force(game, device, red_token):
    assert get_error(await game.join_by_invite(device, "BLUE/Alpha", red_token)) == (
        403,
        "invalid_invite",
    )


async def test_invite_does_not_admit_to_another_operation(server, device, red_token):
    other_game = await create_game(server)

    response = await other_game.join_by_invite(device, "RED/Alpha", red_token)

    assert get_error(response) == (403, "invalid_invite")


@pytest.mark.settings(failed_password_rate_limit="5/10 minutes")
async def test_invite_admits_despite_failed_passwords(game, device, red_token):
    for _ in range(5):
        await game.join(device, password="wrong")

    assert (await game.join_by_invite(device, "RED/Alpha", red_token)).status_code == 200


async def test_replacement_admits_only_new_token(game, device, red_token):
    new_token = get_body(await replace_invite(game, game.force_ids["RED"], red_token))["token"]

    assert (await game.join_by_invite(device, "RED/Alpha", red_token)).status_code == 403
    assert (await game.join_by_invite(device, "RED/Alpha", new_token)).status_code == 200


async def test_retried_replacement_returns_same_token(game, red_token):
    first = await replace_invite(game, game.force_ids["RED"], red_token)
    second = await replace_invite(game, game.force_ids["RED"], red_token)

    assert get_body(first) == get_body(second)


async def test_replacement_does_not_reveal_invite_of_another_operation(server, game):
    response = await replace_invite(await create_game(server), game.force_ids["RED"], "x" * 32)

    assert get_error(response) == (404, "force_not_found")


async def test_landing_page_needs_no_token(server):
    response = await server.create_http_client().get("/invite")

    assert response.headers["Content-Type"] == "text/html; charset=utf-8"
    assert "squadgrid://invite/" in response.text
