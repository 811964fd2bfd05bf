import asyncio
import re

import pytest

from app.realtime import connections
from tests.support.game import create_game


async def publish_position(server, player):
    await player.socket.send_position(49.654321, 14.254321)
    await server.save_positions()
    await server.flush_events()


async def record_red_traffic(server, game):
    """Return as text everything that a RED player receives while a BLUE player moves."""
    blue = await game.connect_player("BLUE/Beta", "Ghost")
    await publish_position(server, blue)
    red = await game.connect_player("RED/Alpha")
    await red.socket.send_position(50.111111, 15.111111)
    await publish_position(server, blue)
    server.clock.advance(seconds=61)
    await server.check_presence()
    return str(
        [
            red.snapshot,
            await red.socket.join(game.id),
            await red.list_operations(),
            await game.read_operation(red),
            (await game.join(red, "RED/Alpha", password="wrong")).text,
            (await game.join(red, "RED/Alpha")).text,
            (await red.create_operation()).text,
            red.socket.events,
        ]
    )


async def test_red_traffic_holds_no_blue_position(server, game):
    traffic = await record_red_traffic(server, game)

    assert re.search(r"50\.?111111", traffic)
    assert not re.search(r"49\.?654321|14\.?254321|Ghost", traffic)


async def test_red_traffic_holds_no_hash(server, game):
    traffic = await record_red_traffic(server, game)

    assert not re.search("[0-9a-f]{64}", traffic)


async def test_red_traffic_holds_no_invite_token(server, game):
    traffic = await record_red_traffic(server, game)

    assert await game.read_invite_token("BLUE") not in traffic


async def test_commander_sees_only_own_force(server, game):
    blue = await game.connect_player("BLUE/Alpha")
    commander = await game.connect_player("RED/Alpha", device=game.commander)

    await publish_position(server, blue)

    assert [player["playerNumber"] for player in commander.snapshot["players"]] == [2]
    assert commander.socket.get_position_rows() == []


async def test_non_member_receives_no_position(server, game, device):
    blue = await game.connect_player("BLUE/Alpha")
    socket = await device.open_socket()
    await socket.join(game.id)

    await publish_position(server, blue)

    assert socket.get_payloads("players") == []


async def test_member_of_another_operation_receives_no_position(server, game):
    blue = await game.connect_player("BLUE/Alpha")
    outsider = await (await create_game(server)).connect_player("BLUE/Alpha")
    acknowledgement = await outsider.socket.join(game.id)

    await publish_position(server, blue)

    assert acknowledgement["code"] == "not_member"
    assert outsider.socket.get_position_rows() == []


async def test_position_of_non_member_is_dropped(server, game, device):
    [blue] = await game.connect_players("BLUE/Alpha")
    await (await device.open_socket()).join(game.id)

    await publish_position(server, device)

    assert blue.socket.events == []


async def test_player_who_left_receives_no_position_on_any_socket(server, game):
    blue, leaver = await game.connect_players("BLUE/Alpha", "BLUE/Alpha")
    first_socket = leaver.socket
    second_socket = await leaver.open_socket()
    await second_socket.join(game.id)

    await second_socket.leave(game.id)
    await publish_position(server, blue)

    assert first_socket.get_position_rows() == second_socket.get_position_rows() == []


@pytest.mark.parametrize("event", ["connect", "disconnect"])
async def test_message_with_lifecycle_name_does_not_preserve_rooms(server, game, event):
    blue, mover = await game.connect_players("BLUE/Alpha", "BLUE/Alpha")
    arguments = {"connect": ({}, {"token": mover.token}), "disconnect": "reason"}
    await mover.socket.call(event, arguments[event])

    await game.join(mover, "RED/Alpha")
    await publish_position(server, blue)

    assert mover.socket.get_position_rows() == []


async def test_change_of_force_switches_feed_at_once(server, game):
    blue, red, mover = await game.connect_players("BLUE/Alpha", "RED/Alpha", "BLUE/Alpha")

    await game.join(mover, "RED/Alpha")
    await publish_position(server, blue)
    await publish_position(server, red)

    assert mover.socket.events[0] == ("resync", None)
    assert [row[0] for row in mover.socket.get_position_rows()] == [red.player_number]


async def test_change_of_force_removes_player_from_previous_force(server, game):
    blue, mover = await game.connect_players("BLUE/Alpha", "BLUE/Alpha")
    await mover.socket.send_position()

    await game.join(mover, "RED/Alpha")
    await server.flush_events()

    assert blue.socket.get_removed_player_numbers() == [mover.player_number]
    assert blue.socket.get_position_rows() == []


async def test_presence_check_applies_membership_change_of_another_process(server, game):
    blue, leaver = await game.connect_players("BLUE/Alpha", "BLUE/Alpha")
    await server.run_sql("UPDATE players SET state = 'left' WHERE player_number = 2")

    await server.check_presence()
    await publish_position(server, blue)

    assert leaver.socket.events == [("resync", None)]


async def test_delayed_presence_check_does_not_restore_revoked_room(server, game, monkeypatch):
    blue, leaver = await game.connect_players("BLUE/Alpha", "BLUE/Alpha")
    load_memberships = connections.load_memberships
    query_finished, leave_finished = asyncio.Event(), asyncio.Event()

    async def load_memberships_with_delay(*arguments):
        monkeypatch.undo()
        memberships = await load_memberships(*arguments)
        query_finished.set()
        await leave_finished.wait()
        return memberships

    monkeypatch.setattr(connections, "load_memberships", load_memberships_with_delay)
    presence_check = asyncio.create_task(server.check_presence())
    await query_finished.wait()
    await leaver.socket.leave(game.id)
    leave_finished.set()
    await presence_check
    await publish_position(server, blue)

    assert leaver.socket.get_position_rows() == []
