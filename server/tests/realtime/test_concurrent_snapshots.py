"""Members who join at the same time share a snapshot load, but only if they may see the same."""

import asyncio
from unittest.mock import patch

from app.realtime.snapshot_loader import SnapshotLoader
from app.services.snapshots import load_snapshot


async def load_snapshots_concurrently(server):
    """Return the snapshot of each joined socket, in the order of connection."""
    loader = SnapshotLoader(server.context, server.hub.positions)
    connections = server.hub.connections.list_joined()
    return await asyncio.gather(
        *(loader.load_snapshot(connection.membership) for connection in connections)
    )


async def test_teammates_share_one_load(server, game):
    await game.connect_players("BLUE/Alpha", "BLUE/Alpha", "BLUE/Beta")

    with patch("app.realtime.snapshot_loader.load_snapshot", wraps=load_snapshot) as load_spy:
        await load_snapshots_concurrently(server)

    assert load_spy.call_count == 1


async def test_each_teammate_gets_own_player_number(server, game):
    await game.connect_players("BLUE/Alpha", "BLUE/Alpha")

    snapshots = await load_snapshots_concurrently(server)

    assert [snapshot["ownPlayerNumber"] for snapshot in snapshots] == [1, 2]


async def test_each_member_gets_only_visible_players(server, game):
    marshal, unlocker, *_ = await game.connect_players(
        "RED/Alpha", "RED/Alpha", "RED/Alpha", "BLUE/Alpha", "BLUE/Beta"
    )
    await game.update_player(marshal, isMarshal=True)
    await game.unlock(unlocker, "BLUE/Beta")

    snapshots = await load_snapshots_concurrently(server)

    assert [
        [player["playerNumber"] for player in snapshot["players"]] for snapshot in snapshots
    ] == [
        [1, 2, 3, 4, 5],
        [1, 2, 3, 5],
        [1, 2, 3],
        [4, 5],
        [4, 5],
    ]


async def test_teammate_of_commander_is_not_commander(server, game):
    await game.connect_player(device=game.commander)
    await game.connect_player()

    snapshots = await load_snapshots_concurrently(server)

    assert [snapshot["operation"]["isCommander"] for snapshot in snapshots] == [True, False]


async def test_overlay_stays_in_snapshot_when_first_waiting_member_leaves(server, game):
    overlay = await game.publish_overlay()
    await game.connect_players("BLUE/Alpha", "BLUE/Alpha")
    await server.run_sql("UPDATE players SET state = 'left' WHERE player_number = 1")

    _, snapshot = await load_snapshots_concurrently(server)

    assert snapshot["operation"]["overlay"] == overlay
