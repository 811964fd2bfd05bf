"""The realtime state of one process. Routes, handlers and tasks publish changes through it."""

from collections.abc import Iterable
from uuid import UUID

from socketio import AsyncServer

from app.context import AppContext
from app.models import PlayerRecord
from app.realtime.broadcast import BroadcastManager, JsonPacket
from app.realtime.cluster import ClusterManager, SyncScope
from app.realtime.connections import ConnectionRegistry
from app.realtime.operation_feed import OperationFeed
from app.realtime.player_feed import PlayerFeed
from app.realtime.position_buffer import PositionBuffer
from app.realtime.rooms import LOBBY_ROOM, get_force_room, get_operation_room
from app.schemas.base import Schema
from app.schemas.events import EndedEvent
from app.schemas.overlays import Overlay
from app.services.players import MembershipChange


class RealtimeHub:
    def __init__(self, context: AppContext) -> None:
        redis_url = context.settings.redis_url
        self.cluster = ClusterManager(str(redis_url), self._sync_local_rooms) if redis_url else None
        self.server = AsyncServer(
            client_manager=self.cluster or BroadcastManager(),
            serializer=JsonPacket,
            async_mode="asgi",
            transports=["websocket"],
            async_handlers=False,  # The events of one socket are handled in order.
            max_http_buffer_size=context.settings.max_socket_message_bytes,
            # Sockets authenticate with a token, not a cookie, so their origin grants nothing.
            cors_allowed_origins=[],
        )
        self.positions = PositionBuffer()
        self.connections = ConnectionRegistry(context, self.server, self.positions)
        self.player_feed = PlayerFeed(context, self.server, self.positions)
        self.operation_feed = OperationFeed(context, self.server)

    async def publish_membership_changes(
        self, uid: UUID, changes: Iterable[MembershipChange]
    ) -> None:
        """Queue the committed `changes` of device `uid`, and update its sockets' rooms at once."""
        for change in changes:
            self.player_feed.queue_membership_change(change)
            self.operation_feed.queue_count(change.player.operation_id)
            if change.was_marshal or change.player.is_marshal:  # Every snapshot lists the marshals.
                self.operation_feed.queue_operation_resync(change.player.operation_id)
        await self.sync_device(uid)

    async def sync_device(self, uid: UUID) -> None:
        await self._sync_rooms(SyncScope(uid=uid))

    def publish_presence_changes(self, players: Iterable[PlayerRecord]) -> None:
        for player in players:
            self.player_feed.queue_update(player)
            self.operation_feed.queue_count(player.operation_id)

    def repeat_counts_and_alerts(self) -> None:
        """Recover from events that another process queued and lost in a crash."""
        for connection in self.connections.list_joined():
            if connection.membership:
                self.operation_feed.queue_count(connection.membership.operation_id)
                self.operation_feed.queue_alerts(connection.membership.operation_id)

    async def emit_to_force(self, force_id: UUID, event: str, payload: Schema) -> None:
        await self.server.emit(event, payload.model_dump(mode="json"), to=get_force_room(force_id))

    async def publish_overlay(self, operation_id: UUID, overlay: Overlay | None) -> None:
        payload = overlay.model_dump(mode="json") if overlay else None
        # A bare None would be sent as no argument instead of null.
        await self.server.emit("overlay", (payload,), to=get_operation_room(operation_id))

    async def publish_edit(self, operation_id: UUID) -> None:
        self.operation_feed.queue_operation_resync(operation_id)
        self.operation_feed.queue_lobby_resync()
        await self._sync_rooms(SyncScope(operation_id=operation_id))

    async def publish_end(self, operation_id: UUID) -> None:
        payload = EndedEvent(operation_id=operation_id).model_dump(mode="json")
        for room in (get_operation_room(operation_id), LOBBY_ROOM):
            await self.server.emit("ended", payload, to=room)
        await self._sync_rooms(SyncScope(operation_id=operation_id))

    async def _sync_rooms(self, scope: SyncScope) -> None:
        if self.cluster:
            await self.cluster.request_sync(scope)
        await self._sync_local_rooms(scope)

    async def _sync_local_rooms(self, scope: SyncScope) -> None:
        await self.connections.sync_rooms(
            [
                connection
                for connection in self.connections.list_joined()
                if connection.uid == scope.uid
                or connection.requested_operation_id == scope.operation_id
            ]
        )
