import asyncio
import json
from unittest.mock import ANY
from uuid import uuid4

import pytest

from tests.support.device_client import get_body, get_error
from tests.support.factories import (
    OPERATION_PASSWORD,
    SALT,
    UNIT_PASSWORD,
    build_credentials,
    build_force,
    build_operation,
    hash_password,
)
from tests.support.game import Game

OPERATION_ID = "0b7e5a52-6c0d-4f0e-8a51-3f4d2f1c9e77"
NEW_SALT = "f" * 32


async def test_create_returns_operation_with_structure(device):
    response = await device.create_operation(id=OPERATION_ID, forces=[build_force()])

    assert get_body(response) == {
        "id": OPERATION_ID,
        "name": "Pine Ridge",
        "commanderCallsign": "Overlord",
        "isCommander": True,
        "activeCount": 0,
        "createdAt": "2030-06-01T10:00:00Z",
        "status": "active",
        "overlay": None,
        "gameDay": None,
        "areForcesLocked": False,
        "ownForceId": None,
        "isRemoved": False,
        "salt": SALT,
        "forces": [
            {
                "id": ANY,
                "name": "BLUE",
                "color": "#1D63D8",
                "order": 0,
                "units": [
                    {"id": ANY, "name": "Alpha", "salt": None, "activeCount": 0, "playerCount": 0},
                    {"id": ANY, "name": "Beta", "salt": SALT, "activeCount": 0, "playerCount": 0},
                ],
            }
        ],
    }


async def test_other_device_reads_operation_as_non_commander(game, device):
    assert (await game.read_operation(device))["isCommander"] is False


async def test_read_of_unknown_operation_is_refused(device):
    assert get_error(await device.http.get(f"/operations/{uuid4()}")) == (404, "not_found")


async def test_database_holds_no_hash_that_would_admit_a_client(server, game):
    rows = await server.run_sql("SELECT operations::text, units::text FROM operations, units")

    assert SALT in str(rows)
    assert hash_password(OPERATION_PASSWORD) not in str(rows)
    assert hash_password(UNIT_PASSWORD) not in str(rows)


async def test_concurrent_retries_return_the_same_operation(device):
    first, second = await asyncio.gather(
        *(device.create_operation(id=OPERATION_ID) for _ in range(2))
    )

    assert get_body(first) == get_body(second)


async def test_edited_draft_replaces_operation_that_nobody_joined(server, game):
    response = await game.commander.create_operation(
        id=game.id, forces=[build_force("GREEN")], **build_credentials("edited", NEW_SALT)
    )

    assert get_body(response)["salt"] == NEW_SALT
    assert list(Game(server, game.commander, response.json()).force_ids) == ["GREEN"]


async def test_edited_draft_does_not_replace_operation_with_players(game):
    await game.add_player()

    response = await game.commander.create_operation(
        id=game.id, **build_credentials("edited", NEW_SALT)
    )

    assert get_body(response)["salt"] == SALT


async def test_edited_draft_does_not_revive_ended_operation(game):
    await game.end()

    response = await game.commander.create_operation(
        id=game.id, **build_credentials("edited", NEW_SALT)
    )

    assert get_body(response)["status"] == "ended"


async def test_id_of_another_commander_is_refused(game, device):
    assert get_error(await device.create_operation(id=game.id)) == (409, "id_conflict")


async def test_only_one_of_two_concurrent_commanders_gets_an_id(server):
    devices = [await server.register_device() for _ in range(2)]

    responses = await asyncio.gather(
        *(device.create_operation(id=OPERATION_ID) for device in devices)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("  Pine \t Ridge ", "Pine Ridge"),
        ("Jose\u0301's <b>game</b>", "José's <b>game</b>"),
        ("🌲" * 40, "🌲" * 40),
    ],
)
async def test_name_is_normalized(device, name, expected):
    assert get_body(await device.create_operation(name=name))["name"] == expected


def build_forces_with_units(*units):
    return [build_force(units=list(units))]


@pytest.mark.parametrize(
    ("overrides", "expected_detail"),
    [
        ({"name": " ab "}, "at least 3"),
        ({"name": "x" * 41}, "at most 40"),
        ({"name": "Pine\x00Ridge"}, "control characters"),
        ({"name": "Pine\u202eRidge"}, "control characters"),
        ({"name": "Pine\ud800"}, "lone surrogates"),
        ({"name": "\u200b\u200b\u200b"}, "visible character"),
        ({"salt": "abc"}, "body.salt"),
        ({"passwordHash": "plain-password"}, "body.passwordHash"),
        ({"forces": []}, "at least 1"),
        (
            {"forces": [build_force(f"F{index}", f"#00000{index}") for index in range(5)]},
            "at most 4",
        ),
        (
            {"forces": [build_force("Blue"), build_force("BLUE", "#000000")]},
            "force names must be unique",
        ),
        (
            {"forces": [build_force("A"), build_force("B", "#1d63d8")]},
            "force colors must be unique",
        ),
        ({"forces": [build_force(color="blue")]}, "body.forces.0.color"),
        ({"forces": [build_force("x" * 21)]}, "at most 20"),
        ({"forces": build_forces_with_units()}, "at least 1"),
        (
            {"forces": build_forces_with_units(*({"name": name} for name in "ABCDEFGHI"))},
            "at most 8",
        ),
        (
            {"forces": build_forces_with_units({"name": "A"}, {"name": "a"})},
            "unit names must be unique",
        ),
        ({"forces": build_forces_with_units({"name": "A", "salt": SALT})}, "given together"),
    ],
)
async def test_invalid_operation_is_refused_with_its_cause(device, overrides, expected_detail):
    response = await device.http.post(
        "/operations",
        content=json.dumps(build_operation(**overrides)),  # httpx cannot encode a lone surrogate.
        headers={"Content-Type": "application/json"},
    )

    assert get_error(response) == (422, "validation_failed")
    assert expected_detail in response.json()["detail"]


async def test_validation_error_does_not_echo_password_hash(device):
    response = await device.http.post("/operations", json=build_credentials(OPERATION_PASSWORD))

    assert response.status_code == 422
    assert hash_password(OPERATION_PASSWORD) not in response.text


async def test_concurrent_requests_create_at_most_ten_operations_per_commander(device):
    responses = await asyncio.gather(*(device.create_operation() for _ in range(12)))

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "operation_limit_reached")] * 2


@pytest.mark.settings(max_active_operations_per_commander=1)
async def test_ended_operation_does_not_count_toward_commander_limit(game):
    await game.end()

    assert (await game.commander.create_operation()).status_code == 200


@pytest.mark.settings(new_operation_rate_limit="1/hour")
async def test_new_operation_past_address_limit_is_refused(game, device):
    assert get_error(await device.create_operation()) == (429, "rate_limited")
