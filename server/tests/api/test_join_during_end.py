"""Joins that are in progress while the commander ends the operation."""

import asyncio

import pytest

from tests.support.device_client import get_error
from tests.support.game import create_game

PLAYER_COUNT = 8


async def join_during_end(game, devices, end_index):
    """Start the joins concurrently, with End at `end_index` among them; return their responses."""
    requests = [game.join(device) for device in devices]
    requests.insert(end_index, game.end())
    responses = await asyncio.gather(*requests)
    return [response for response in responses if response is not None]


@pytest.mark.parametrize("end_index", [0, 4, PLAYER_COUNT])
async def test_no_concurrent_join_leaves_a_member_in_ended_operation(server, game, end_index):
    devices = [await server.register_device() for _ in range(PLAYER_COUNT)]

    await join_during_end(game, devices, end_index)

    errors = [get_error(await game.put_position(device)) for device in devices]
    assert errors == [(409, "operation_ended")] * PLAYER_COUNT


@pytest.mark.parametrize("end_index", [0, 4])
async def test_only_accepted_join_leaves_previous_operation(server, game, end_index):
    previous_game = await create_game(server)
    devices = [await previous_game.add_player() for _ in range(PLAYER_COUNT)]

    responses = await join_during_end(game, devices, end_index)

    is_still_member = [(await previous_game.put_position(device)).is_success for device in devices]
    assert is_still_member == [response.status_code == 409 for response in responses]
