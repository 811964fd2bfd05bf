"""Loads snapshots, and shares each load between the waiting members who may see the same."""

import asyncio
from typing import Any

from app.context import AppContext
from app.realtime.position_buffer import PositionBuffer, apply_position
from app.services.access import Membership
from app.services.snapshots import SnapshotKey, get_snapshot_key, load_snapshot


class SnapshotLoader:
    """Runs one load at a time, so that a mass reconnection costs a few loads, not one each."""

    def __init__(self, context: AppContext, positions: PositionBuffer) -> None:
        self._context = context
        self._positions = positions
        self._load_lock = asyncio.Lock()
        self._waiting_loads: dict[SnapshotKey, asyncio.Task[dict[str, Any]]] = {}

    async def load_snapshot(self, membership: Membership) -> dict[str, Any]:
        """Return a serialized snapshot whose queries started after this call."""
        key = get_snapshot_key(membership)
        if key not in self._waiting_loads:
            self._waiting_loads[key] = asyncio.create_task(self._run_load(key, membership))
        snapshot = await asyncio.shield(self._waiting_loads[key])
        return snapshot | {"ownPlayerNumber": membership.player_number}

    async def _run_load(self, key: SnapshotKey, membership: Membership) -> dict[str, Any]:
        async with self._load_lock:
            del self._waiting_loads[key]  # A later caller could miss a change, so it loads again.
            # The buffer is read first: a position saved during the queries would be in neither.
            positions_by_player_number = {
                position.sender.player_number: position
                for position in self._positions.list_unsaved()
                if position.sender.operation_id == membership.operation_id
            }
            async with self._context.open_session() as session:
                snapshot = await load_snapshot(self._context, session, membership)
        for player in snapshot.players:
            apply_position(player, positions_by_player_number.get(player.player_number))
        return snapshot.model_dump(mode="json")
