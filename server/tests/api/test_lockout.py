import asyncio

import pytest

from tests.support.device_client import get_error
from tests.support.game import create_game


async def fail_attempts(game, device, attempt_count):
    return [await game.join(device, password="wrong") for _ in range(attempt_count)]


def get_statuses(responses):
    return [response.status_code for response in responses]


async def test_fifth_failure_starts_60_second_lockout(game, device):
    responses = await fail_attempts(game, device, 5)

    assert get_statuses(responses) == [403, 403, 403, 403, 429]
    assert responses[4].headers["Retry-After"] == "60"


async def test_correct_password_is_refused_during_lockout(server, game, device):
    await fail_attempts(game, device, 5)
    server.clock.advance(seconds=42.5)

    response = await game.join(device)

    assert get_error(response) == (429, "locked_out")
    assert response.headers["Retry-After"] == "18"


async def test_correct_password_is_accepted_after_lockout(server, game, device):
    await fail_attempts(game, device, 5)
    server.clock.advance(seconds=60)

    assert (await game.join(device)).status_code == 200


async def test_five_more_attempts_are_allowed_after_lockout(server, game, device):
    await fail_attempts(game, device, 5)
    server.clock.advance(seconds=60)

    assert get_statuses(await fail_attempts(game, device, 5)) == [403, 403, 403, 403, 429]


async def test_success_resets_failure_count(game, device):
    await fail_attempts(game, device, 4)
    await game.join(device)

    assert get_statuses(await fail_attempts(game, device, 4)) == [403, 403, 403, 403]


async def test_lockout_does_not_affect_another_device(server, game, device):
    await fail_attempts(game, device, 5)

    assert (await game.join(await server.register_device())).status_code == 200


async def test_lockout_does_not_affect_another_operation(server, game, device):
    await fail_attempts(game, device, 5)
    other_game = await create_game(server)

    assert (await other_game.join(device)).status_code == 200


async def test_parallel_wrong_passwords_get_no_extra_attempts(game, device):
    responses = await asyncio.gather(*(game.join(device, password="wrong") for _ in range(20)))

    assert sorted(get_statuses(responses)) == [403] * 4 + [429] * 16


@pytest.mark.settings(failed_password_rate_limit="3/10 minutes")
class TestAddressLimit:
    async def test_new_device_at_same_address_is_refused(self, server, game, device):
        await fail_attempts(game, device, 3)

        response = await game.join(await server.register_device())

        assert get_error(response) == (429, "rate_limited")

    async def test_device_at_another_address_is_admitted(self, server, game, device):
        await fail_attempts(game, device, 3)

        response = await game.join(await server.register_device(client_address="127.0.0.2"))

        assert response.status_code == 200

    async def test_member_is_admitted(self, game, device):
        member = await game.add_player()
        await fail_attempts(game, device, 3)

        assert (await game.join(member, "BLUE/Beta")).status_code == 200

    async def test_commander_is_admitted(self, game, device):
        await fail_attempts(game, device, 3)

        assert (await game.join(game.commander, password=None)).status_code == 200
