import pytest

from tests.support.device_client import get_error


@pytest.fixture(autouse=True)
async def blue(game):
    """A player who joined BLUE before the commander locked the forces."""
    player = await game.connect_player("BLUE/Alpha")
    await game.update_operation(areForcesLocked=True)
    return player


async def test_new_player_is_refused(game, device):
    assert get_error(await game.join(device)) == (403, "forces_locked")


async def test_new_player_with_invite_is_refused(game, device):
    response = await game.join_by_invite(device, "RED/Alpha", await game.read_invite_token("RED"))

    assert get_error(response) == (403, "forces_locked")


async def test_change_of_force_is_refused(game, blue):
    assert get_error(await game.join(blue, "RED/Alpha")) == (403, "forces_locked")


async def test_change_of_force_is_refused_after_leaving(game, blue):
    await blue.socket.leave(game.id)

    assert get_error(await game.join(blue, "RED/Alpha")) == (403, "forces_locked")


async def test_player_who_left_returns_to_own_force(game, blue):
    await blue.socket.leave(game.id)

    assert (await game.read_operation(blue))["ownForceId"] == game.force_ids["BLUE"]
    assert (await game.join(blue, "BLUE/Beta")).status_code == 200


async def test_player_returns_to_own_force_after_deletion_of_last_unit(game, blue):
    await blue.socket.leave(game.id)
    forces = await game.read_forces()
    del forces[0]["units"][0]
    (await game.update_operation(forces=forces)).raise_for_status()

    assert (await game.join(blue, "BLUE/Beta")).status_code == 200


async def test_moved_player_cannot_return_to_previous_force(game, blue):
    await game.move_player(blue, "RED/Alpha")

    assert get_error(await game.join(blue, "BLUE/Alpha")) == (403, "forces_locked")


async def test_commander_is_admitted(game):
    assert (await game.join(game.commander, password=None)).status_code == 200


async def test_new_player_is_admitted_after_unlocking(game, device):
    await game.update_operation(areForcesLocked=False)

    assert (await game.join(device)).status_code == 200
