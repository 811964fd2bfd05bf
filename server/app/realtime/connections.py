"""The sockets of this process, and the one function that assigns their rooms."""

import itertools
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from socketio import AsyncServer

from app.context import AppContext
from app.realtime.flood_detector import FloodDetector
from app.realtime.position_buffer import PositionBuffer
from app.realtime.rooms import LOBBY_ROOM, get_subscribed_rooms
from app.services.access import Membership, load_memberships


@dataclass(slots=True)
class Connection:
    sid: str
    uid: UUID
    flood_detector: FloodDetector
    # What the client asked for with `join`. It grants nothing: `membership` does.
    requested_operation_id: UUID | None = None
    membership: Membership | None = None
    is_joining: bool = False
    last_sync_number: int = 0


class ConnectionRegistry:
    def __init__(self, context: AppContext, server: AsyncServer, positions: PositionBuffer) -> None:
        self._context = context
        self._server = server
        self._positions = positions
        self._connections_by_sid: dict[str, Connection] = {}
        self._sync_numbers = itertools.count(1)

    async def add_connection(self, sid: str, uid: UUID) -> None:
        settings = self._context.settings
        flood_detector = FloodDetector(
            settings.max_socket_messages_per_second, settings.max_socket_flood_seconds
        )
        self._connections_by_sid[sid] = Connection(sid, uid, flood_detector)
        await self._server.enter_room(sid, LOBBY_ROOM)

    def remove_connection(self, sid: str) -> None:
        self._connections_by_sid.pop(sid, None)

    def get_connection(self, sid: str) -> Connection:
        return self._connections_by_sid[sid]

    def list_joined(self) -> list[Connection]:
        """Return the connections that have asked to join an operation."""
        return [
            connection
            for connection in self._connections_by_sid.values()
            if connection.requested_operation_id
        ]

    async def sync_rooms(self, connections: Sequence[Connection]) -> None:
        """Derive the rooms of `connections` from the database, in one query."""
        if not connections:
            return
        sync_number = next(self._sync_numbers)
        async with self._context.open_session() as session:
            memberships = await load_memberships(
                session, {connection.uid for connection in connections}
            )

        resync_sids = []
        for connection in connections:
            # A query that started earlier but finished later must not restore a revoked room.
            is_superseded = connection.last_sync_number > sync_number
            if is_superseded or connection.sid not in self._connections_by_sid:
                continue
            connection.last_sync_number = sync_number
            membership = memberships.get(connection.uid)
            if membership and membership.operation_id != connection.requested_operation_id:
                membership = None
            if membership != connection.membership:
                await self._apply_membership(connection, membership)
                if not connection.is_joining:
                    resync_sids.append(connection.sid)
        for sid in resync_sids:
            await self._server.emit("resync", to=sid, ignore_queue=True)

    async def _apply_membership(
        self, connection: Connection, membership: Membership | None
    ) -> None:
        previous, connection.membership = connection.membership, membership
        if previous:
            assignment = membership.assignment if membership else None
            self._positions.discard_outdated(previous.player_id, assignment)
        previous_rooms, rooms = get_subscribed_rooms(previous), get_subscribed_rooms(membership)
        for room in previous_rooms - rooms:
            await self._server.leave_room(connection.sid, room)
        for room in rooms - previous_rooms:
            await self._server.enter_room(connection.sid, room)
