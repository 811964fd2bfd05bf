import pytest

from tests.support.device_client import get_body, get_error


@pytest.fixture
async def commander(game):
    return await game.add_player("BLUE/Alpha", device=game.commander)


async def send_announcement(game, sender, message="Cease fire"):
    return await game.send_alert(sender, kind="announcement", message=message)


async def test_announcement_reaches_other_force(server, game, commander):
    [red] = await game.connect_players("RED/Alpha")

    await send_announcement(game, commander)
    await server.flush_events()

    [event] = red.socket.get_payloads("alerts")
    assert [alert["message"] for alert in event["alerts"]] == ["Cease fire"]


async def test_announcement_does_not_reveal_position_of_sender(game, commander):
    await game.put_position(commander)

    assert get_body(await send_announcement(game, commander))["lat"] is None


async def test_marshal_announces(game):
    marshal = await game.add_player()
    await game.update_player(marshal, isMarshal=True)

    assert (await send_announcement(game, marshal)).status_code == 200


async def test_player_cannot_announce(game):
    assert get_error(await send_announcement(game, await game.add_player())) == (
        403,
        "not_commander",
    )


@pytest.mark.parametrize("message", [None, "  ", "x" * 141])
async def test_empty_or_long_message_is_refused(game, commander, message):
    assert get_error(await send_announcement(game, commander, message)) == (
        422,
        "validation_failed",
    )


async def test_announcement_expires_after_15_minutes(server, game, commander):
    await send_announcement(game, commander, "First")
    server.clock.advance(minutes=1)
    await send_announcement(game, commander, "Second")

    server.clock.advance(minutes=14)

    assert await game.read_alert_values(commander, "message") == ["Second"]


async def test_fourth_announcement_replaces_oldest_but_no_sos(server, game, commander):
    await game.send_alert(commander, message="Help")

    for message in "ABCD":
        server.clock.advance(seconds=1)
        await send_announcement(game, commander, message)

    assert await game.read_alert_values(commander, "message") == ["Help", "B", "C", "D"]
