from uuid import uuid4

import pytest

from tests.support.device_client import get_body, get_error
from tests.support.factories import build_credentials, hash_password
from tests.support.game import Game, create_game

NEW_SALT = "f" * 32


def build_new_unit(name="Gamma"):
    return {"id": str(uuid4()), "name": name, "salt": None}


def build_new_force():
    return {"id": str(uuid4()), "name": "GREEN", "color": "#1E7F45", "units": [build_new_unit()]}


def list_unit_names(response):
    forces = get_body(response)["forces"]
    return [f"{force['name']}/{unit['name']}" for force in forces for unit in force["units"]]


async def test_one_edit_adds_renames_and_deletes(game):
    blue, _ = await game.read_forces()
    blue["units"] = [blue["units"][1] | {"name": "Recon"}, build_new_unit("Medic")]

    response = await game.update_operation(forces=[build_new_force(), blue | {"name": "NATO"}])

    assert list_unit_names(response) == ["GREEN/Gamma", "NATO/Recon", "NATO/Medic"]


async def test_retried_edit_creates_no_duplicate(game):
    forces = [*await game.read_forces(), build_new_force()]

    first = await game.update_operation(forces=forces)
    second = await game.update_operation(forces=forces)

    assert get_body(first) == get_body(second)


async def test_edit_resyncs_players_and_lobby(server, game, device):
    lobby_socket = await device.open_socket()
    [player] = await game.connect_players("BLUE/Alpha")

    await game.update_unit("RED/Alpha", name="Recon")
    await server.flush_events()

    assert player.socket.events == lobby_socket.events == [("resync", None)]


async def test_renamed_operation_is_found_by_new_name(game, device):
    await game.update_operation(name="Iron Gate")

    assert (await device.list_operations(search="iron"))["totalCount"] == 1


async def test_deleting_unit_with_stale_player_refuses_whole_edit(server, game):
    await game.add_player("RED/Alpha")
    await server.run_cleanup_after(minutes=2)
    operation = await game.read_operation()

    response = await game.update_operation(name="Iron Gate", forces=operation["forces"][:1])

    assert get_error(response) == (409, "unit_not_empty")
    assert await game.read_operation() == operation


async def test_unit_counts_stale_players_separately(server, game):
    await game.add_player("BLUE/Alpha")
    await server.run_cleanup_after(minutes=2)

    unit = (await game.read_forces())[0]["units"][0]

    assert (unit["activeCount"], unit["playerCount"]) == (0, 1)


async def test_removed_device_stays_barred_after_deletion_of_its_force(game):
    player = await game.add_player("RED/Alpha")
    await game.remove_player(player)

    get_body(await game.update_operation(forces=(await game.read_forces())[:1]))

    assert get_error(await game.join(player, "BLUE/Alpha")) == (403, "player_removed")


async def test_player_number_is_not_reused_after_deletion_of_force(game):
    await game.remove_player(await game.add_player("RED/Alpha"))

    get_body(await game.update_operation(forces=(await game.read_forces())[:1]))

    assert (await game.add_player("BLUE/Alpha")).player_number == 2


async def test_marshal_sees_added_force(server, game):
    marshal = await game.connect_player()
    await game.update_player(marshal, isMarshal=True)

    response = await game.update_operation(forces=[*await game.read_forces(), build_new_force()])

    green = await Game(server, game.commander, get_body(response)).connect_player("GREEN/Gamma")
    assert await game.exchange_positions(marshal, green) == [[1, 2], [2]]


@pytest.mark.parametrize(
    ("changes", "expected_player_numbers"),
    [
        pytest.param(build_credentials("changed", NEW_SALT), [2], id="changed password"),
        pytest.param({"salt": None}, [2], id="removed password"),
        pytest.param({"name": "Recon"}, [1, 2], id="same password"),
    ],
)
async def test_unlock_lasts_as_long_as_unit_password(game, changes, expected_player_numbers):
    blue, red = await game.connect_players("BLUE/Beta", "RED/Alpha")
    await game.unlock(red, "BLUE/Beta")

    get_body(await game.update_unit("BLUE/Beta", **changes))

    assert await game.exchange_positions(blue, red) == [[1], expected_player_numbers]


async def test_only_new_unit_password_unlocks(game):
    red = await game.add_player("RED/Alpha")

    await game.update_unit("BLUE/Beta", **build_credentials("changed"))

    assert (await game.unlock(red, "BLUE/Beta")).status_code == 403
    assert (await game.unlock(red, "BLUE/Beta", "changed")).status_code == 200


async def test_only_new_operation_password_admits(game, device):
    await game.update_operation(**build_credentials("changed"))

    assert (await game.join(device)).status_code == 403
    assert (await game.join(device, password="changed")).status_code == 200


async def test_members_stay_after_change_of_operation_password(game):
    [player] = await game.connect_players("BLUE/Alpha")

    await game.update_operation(**build_credentials("changed"))

    assert await game.exchange_positions(player) == [[1]]


@pytest.mark.parametrize(
    "changes", [{"salt": NEW_SALT}, {"salt": None, "passwordHash": hash_password("changed")}]
)
async def test_incomplete_unit_password_is_refused(game, changes):
    assert get_error(await game.update_unit("BLUE/Beta", **changes)) == (422, "validation_failed")


async def test_duplicate_unit_id_is_refused(game):
    response = await game.update_unit("BLUE/Beta", id=game.unit_ids["BLUE/Alpha"])

    assert get_error(response) == (422, "validation_failed")


async def test_unit_cannot_change_force(game):
    blue, red = await game.read_forces()
    blue["units"], red["units"] = red["units"], blue["units"]

    assert get_error(await game.update_operation(forces=[blue, red])) == (409, "id_conflict")


async def test_forces_of_another_operation_cannot_be_taken_over(server, game):
    forces = await (await create_game(server)).read_forces()

    assert get_error(await game.update_operation(forces=forces)) == (409, "id_conflict")


async def test_unit_of_another_operation_cannot_be_taken_over(server, game):
    unit_id = (await create_game(server)).unit_ids["BLUE/Alpha"]

    assert get_error(await game.update_unit("BLUE/Alpha", id=unit_id)) == (409, "id_conflict")
