"""The fake clock starts on 2030-06-01 at 10:00 UTC."""

import pytest

from tests.support.device_client import get_body, get_error
from tests.support.game import create_game


def build_game_day(date, utc_offset="+02:00"):
    return {"date": date, "endsAt": f"{date}T23:59:59{utc_offset}"}


async def test_lobby_lists_game_day(device):
    await device.create_operation(gameDay=build_game_day("2030-06-03"))

    [item] = (await device.list_operations())["items"]

    assert item["gameDay"] == {"date": "2030-06-03", "endsAt": "2030-06-03T21:59:59Z"}


@pytest.mark.parametrize(
    ("date", "utc_offset"),
    [
        pytest.param("2030-06-01", "+02:00", id="today"),
        pytest.param("2030-07-31", "+02:00", id="in 60 days"),
        pytest.param("2030-05-31", "-11:00", id="today in Samoa"),
        pytest.param("2030-08-01", "+14:00", id="in 60 days in Kiribati"),
    ],
)
async def test_game_day_within_60_days_is_accepted(device, date, utc_offset):
    response = await device.create_operation(gameDay=build_game_day(date, utc_offset))

    assert get_body(response)["gameDay"]["date"] == date


@pytest.mark.parametrize("date", ["2030-05-31", "2030-08-01", "0001-01-01", "9999-12-31"])
async def test_game_day_out_of_range_is_refused(device, date):
    response = await device.create_operation(gameDay=build_game_day(date))

    assert get_error(response) == (422, "game_day_out_of_range")


async def test_end_on_another_day_is_refused(device):
    response = await device.create_operation(
        gameDay={"date": "2030-06-03", "endsAt": "2030-06-10T00:00:00Z"}
    )

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize(("hours", "expected_status"), [(71.9, "active"), (72, "ended")])
async def test_auto_end_counts_from_end_of_game_day(server, hours, expected_status):
    game = await create_game(server, gameDay=build_game_day("2030-06-03"))

    await server.run_cleanup_after(hours=hours)

    assert (await game.read_operation())["status"] == expected_status


async def test_edit_of_another_field_keeps_game_day(server):
    game = await create_game(server, gameDay=build_game_day("2030-06-03"))

    response = await game.update_operation(areForcesLocked=True)

    assert get_body(response)["gameDay"]["date"] == "2030-06-03"


async def test_past_game_day_can_be_saved_unchanged(server):
    game = await create_game(server, gameDay=build_game_day("2030-06-01"))
    server.clock.advance(hours=13)

    assert (await game.update_operation(gameDay=build_game_day("2030-06-01"))).status_code == 200


async def test_removing_game_day_does_not_end_operation_at_once(server):
    game = await create_game(server, gameDay=build_game_day("2030-06-20"))
    server.clock.advance(days=5)

    await game.update_operation(gameDay=None)
    await server.run_cleanup_after(hours=11)

    operation = await game.read_operation()
    assert (operation["gameDay"], operation["status"]) == (None, "active")
