from contextlib import contextmanager

import pytest

from tests.support.device_client import get_body
from tests.support.remote_server import deliver_position, get_latitudes, poll_until


@contextmanager
def stop_process(process):
    process.kill()
    try:
        yield
    finally:
        process.start()


async def resend_until_delivered(sender, receiver, lat):
    """Repeat a position, as a phone does, until both instances are connected to Redis."""

    async def send_and_check():
        await sender.socket.send_position(lat=lat)
        return lat in get_latitudes(receiver, sender)

    await poll_until(send_and_check)


@pytest.fixture
async def sender(game):
    return await game.connect_player()


@pytest.fixture
async def teammate(sender, connect_to_other_server):
    """A player on the other instance, once both have recovered from the previous test."""
    teammate = await connect_to_other_server()
    await resend_until_delivered(sender, teammate, lat=1)
    await deliver_position(sender, teammate, lat=2)
    teammate.socket.events.clear()
    return teammate


async def test_delivery_resumes_after_restart(redis_process, sender, teammate):
    redis_process.restart()

    await resend_until_delivered(sender, teammate, lat=49.6)

    assert set(get_latitudes(teammate, sender)) == {49.6}


async def test_resync_recovers_sos_raised_during_outage(redis_process, game, sender, teammate):
    with stop_process(redis_process):
        sos = get_body(await game.send_alert(sender, lat=49.6, lng=14.2))

    await teammate.socket.wait_for_event("resync")

    assert (await teammate.socket.join(game.id))["alerts"] == [sos]


async def test_player_removed_during_outage_keeps_no_room(
    redis_process, game, sender, teammate, connect_to_other_server
):
    removed_player = await connect_to_other_server()
    removed_player.socket.events.clear()
    with stop_process(redis_process):
        (await game.remove_player(removed_player)).raise_for_status()
        await removed_player.socket.wait_for_event("resync")

    await resend_until_delivered(sender, teammate, lat=49.6)
    await removed_player.socket.complete_round_trip()

    assert get_latitudes(removed_player, sender) == []


async def test_one_instance_admits_and_serves_players_during_outage(redis_process, game, sender):
    with stop_process(redis_process):
        new_player = await game.connect_player()
        await deliver_position(sender, new_player)

    assert get_latitudes(new_player, sender) == [49.6]
