import asyncio

import pytest

from tests.support.device_client import get_body, get_error
from tests.support.game import create_game

SOS_ID = "9a1d7c52-3b64-4e0b-8f0a-7e2c5d4b6a33"


@pytest.fixture
async def sender(game):
    """A BLUE player with an open SOS."""
    player = await game.connect_player("BLUE/Alpha", "Ghost")
    get_body(await game.send_alert(player, id=SOS_ID, lat=49.6, lng=14.2))
    await game.server.discard_events()
    return player


async def acknowledge_sos(game, player):
    return await player.http.post(f"{game.path}/alerts/{SOS_ID}/acknowledgements")


async def clear_sos(game, player):
    return await player.http.delete(f"{game.path}/alerts/{SOS_ID}")


async def test_sos_reaches_other_force(server, game):
    [red] = await game.connect_players("RED/Alpha")
    blue = await game.add_player("BLUE/Alpha", "Ghost")

    await game.send_alert(blue, id=SOS_ID, lat=49.6, lng=14.2)
    await server.flush_events()

    [event] = red.socket.get_payloads("alerts")
    assert event["alerts"] == [
        {
            "id": SOS_ID,
            "kind": "sos",
            "senderPlayerNumber": 2,
            "senderCallsign": "Ghost",
            "message": None,
            "lat": 49.6,
            "lng": 14.2,
            "positionReceivedAt": "2030-06-01T10:00:00Z",
            "createdAt": "2030-06-01T10:00:00Z",
            "expiresAt": None,
            "acknowledgedPlayerNumbers": [],
            "acknowledgedCallsigns": [],
        }
    ]


async def test_sos_does_not_reach_lobby_or_another_operation(server, game, device):
    lobby_socket = await device.open_socket()
    other_game = await create_game(server)
    outsider = await other_game.connect_player()

    await game.send_alert(await game.add_player())
    await server.flush_events()

    assert lobby_socket.get_payloads("alerts") == outsider.socket.get_payloads("alerts") == []
    assert await other_game.read_alert_values(outsider, "id") == []


async def test_player_who_connects_hours_later_sees_sos(server, game, sender):
    await server.run_cleanup_after(hours=3)

    snapshot = (await game.connect_player("RED/Alpha")).snapshot

    assert [alert["lat"] for alert in snapshot["alerts"]] == [49.6]


async def test_background_position_is_answered_with_sos(game, sender):
    response = await game.put_position(await game.add_player("RED/Alpha"))

    assert [alert["id"] for alert in get_body(response)["alerts"]] == [SOS_ID]


async def test_cleanup_repeats_open_sos(server, sender):
    await server.run_cleanup_after(seconds=60)

    [event] = sender.socket.get_payloads("alerts")
    assert [alert["id"] for alert in event["alerts"]] == [SOS_ID]


async def test_sos_stays_after_sender_leaves(game, sender):
    await sender.socket.leave(game.id)

    assert await game.read_alert_values(await game.add_player(), "id") == [SOS_ID]


async def test_second_sos_replaces_only_that_of_same_sender(server, game, sender):
    await game.send_alert(await game.add_player(callsign="Viper"))
    server.clock.advance(seconds=1)

    await game.send_alert(sender)

    assert await game.read_alert_values(sender, "senderCallsign") == ["Viper", "Ghost"]


class TestPosition:
    async def test_defaults_to_last_position_with_its_age(self, server, game):
        player = await game.add_player()
        await game.put_position(player, 1, 2)
        server.clock.advance(minutes=4)

        alert = get_body(await game.send_alert(player))

        assert (alert["lat"], alert["positionReceivedAt"]) == (1, "2030-06-01T10:00:00Z")

    @pytest.mark.parametrize(
        ("age_seconds", "expected"),
        [
            (60, (3, "2030-06-01T10:09:00Z")),
            (900, (1, "2030-06-01T10:00:00Z")),
            (-5, (3, "2030-06-01T10:10:00Z")),
            (1e30, (1, "2030-06-01T10:00:00Z")),
        ],
    )
    async def test_is_newer_of_sent_and_last_known(self, server, game, age_seconds, expected):
        player = await game.add_player()
        await game.put_position(player, 1, 2)
        server.clock.advance(minutes=10)

        alert = get_body(
            await game.send_alert(player, lat=3, lng=4, positionAgeSeconds=age_seconds)
        )

        assert (alert["lat"], alert["positionReceivedAt"]) == expected

    async def test_is_null_without_any_fix(self, game):
        assert get_body(await game.send_alert(await game.add_player()))["lat"] is None

    async def test_is_most_accurate_fix_after_sos_without_one(self, server, game):
        player, red = await game.connect_players("BLUE/Alpha", "RED/Alpha")
        await game.send_alert(player)
        await server.discard_events()

        for lat, accuracy_m in [(1, 800), (2, 5), (3, 5), (4, 30)]:
            server.clock.advance(seconds=5)
            await player.socket.send_position(lat, 0, accuracy_m)
            await server.check_presence()

        assert [event["alerts"][0]["lat"] for event in red.socket.get_payloads("alerts")] == [1, 2]


class TestRetry:
    async def test_concurrent_retries_store_one_sos(self, game):
        player = await game.add_player()

        responses = await asyncio.gather(*(game.send_alert(player, id=SOS_ID) for _ in range(5)))

        assert [response.status_code for response in responses] == [200] * 5
        assert await game.read_alert_values(player, "id") == [SOS_ID]

    async def test_does_not_reopen_cleared_sos(self, game, sender):
        await clear_sos(game, sender)

        get_body(await game.send_alert(sender, id=SOS_ID))

        assert await game.read_alert_values(sender, "id") == []

    async def test_does_not_open_sos_whose_cancellation_arrived_first(self, game):
        player = await game.add_player()
        await clear_sos(game, player)

        get_body(await game.send_alert(player, id=SOS_ID))

        assert await game.read_alert_values(player, "id") == []


class TestAcknowledgement:
    async def test_sender_learns_once_who_acknowledged(self, server, game, sender):
        medic = await game.add_player("RED/Alpha", "Medic")

        await acknowledge_sos(game, medic)
        await acknowledge_sos(game, medic)
        await server.flush_events()

        [event] = sender.socket.get_payloads("alerts")
        assert event["alerts"][0]["acknowledgedCallsigns"] == ["Medic"]

    async def test_by_sender_does_not_count(self, game, sender):
        assert get_body(await acknowledge_sos(game, sender))["acknowledgedPlayerNumbers"] == []

    async def test_concurrent_players_are_all_counted(self, game, sender):
        players = [await game.add_player() for _ in range(6)]

        await asyncio.gather(*(acknowledge_sos(game, player) for player in players))

        [player_numbers] = await game.read_alert_values(sender, "acknowledgedPlayerNumbers")
        assert sorted(player_numbers) == [2, 3, 4, 5, 6, 7]

    async def test_of_unknown_alert_is_refused(self, game):
        assert get_error(await acknowledge_sos(game, await game.add_player())) == (
            404,
            "alert_not_found",
        )


class TestClearing:
    async def test_by_commander_reaches_sender(self, server, game, sender):
        await clear_sos(game, await game.add_player("RED/Alpha", device=game.commander))
        await server.flush_events()

        assert [event["alerts"] for event in sender.socket.get_payloads("alerts")] == [[]]

    async def test_by_marshal_succeeds(self, game, sender):
        marshal = await game.add_player("RED/Alpha")
        await game.update_player(marshal, isMarshal=True)

        await clear_sos(game, marshal)

        assert await game.read_alert_values(sender, "id") == []

    async def test_by_sender_who_left_erases_position(self, server, game, sender):
        await sender.socket.leave(game.id)

        await clear_sos(game, sender)

        assert await server.run_sql("SELECT lat, lng FROM alerts") == [(None, None)]

    async def test_by_teammate_is_refused(self, game, sender):
        assert get_error(await clear_sos(game, await game.add_player())) == (403, "not_commander")
