import asyncio

import pytest

from tests.support.device_client import get_body, get_error


async def join_as(game, callsign, device=None):
    response = await game.join(device or await game.server.register_device(), callsign=callsign)
    return get_body(response)["displayCallsign"]


@pytest.mark.parametrize(
    ("callsign", "expected"),
    [
        (" Viper-1 ", "Viper-1"),
        ("Big \u00a0 Bear", "Big Bear"),
        ("Żubr", "Żubr"),
        ("狼王", "狼王"),
        ("Ж" * 16, "Ж" * 16),
        ("𠮷" * 16, "𠮷" * 16),
        ("Jose\u0301", "Jos\u00e9"),
        ("शिकारी", "शिकारी"),
    ],
)
async def test_callsign_is_accepted_and_normalized(game, callsign, expected):
    assert await join_as(game, callsign) == expected


@pytest.mark.parametrize(
    ("callsign", "expected_detail"),
    [
        ("V", "at least 2"),
        ("    ", "at least 2"),
        ("x" * 17, "at most 16"),
        ("Viper_1", "only letters, digits, spaces and hyphens"),
        ("Viper🐍", "only letters, digits, spaces and hyphens"),
        ("1\ufe0f\u20e3", "only letters, digits, spaces and hyphens"),
        ("Vi\x00per", "control characters"),
    ],
)
async def test_invalid_callsign_is_refused_with_its_cause(game, device, callsign, expected_detail):
    response = await game.join(device, callsign=callsign)

    assert get_error(response) == (422, "validation_failed")
    assert expected_detail in response.json()["detail"]


async def test_duplicate_callsigns_get_suffixes_ignoring_case(game):
    callsigns = [await join_as(game, callsign) for callsign in ("Viper", "VIPER", "viper")]

    assert callsigns == ["Viper", "VIPER-2", "viper-3"]


async def test_suffix_skips_callsign_that_another_player_typed(game):
    callsigns = [await join_as(game, callsign) for callsign in ("Viper", "Viper-2", "Viper")]

    assert callsigns == ["Viper", "Viper-2", "Viper-3"]


async def test_concurrent_joins_with_one_callsign_get_distinct_suffixes(game):
    callsigns = await asyncio.gather(*(join_as(game, "Viper") for _ in range(5)))

    assert sorted(callsigns) == ["Viper", "Viper-2", "Viper-3", "Viper-4", "Viper-5"]


async def test_member_keeps_suffix_after_namesake_leaves(game):
    namesake = await game.connect_player(callsign="Viper")
    player = await game.add_player(callsign="Viper")
    await namesake.socket.leave(game.id)

    assert await join_as(game, "Viper", player) == "Viper-2"


async def test_returning_player_gets_suffix_if_callsign_was_taken_meanwhile(game):
    player = await game.connect_player(callsign="Viper")
    await player.socket.leave(game.id)
    await game.add_player(callsign="Viper")

    assert await join_as(game, "Viper", player) == "Viper-2"
