"""Emits player counts and `resync` requests, coalesced per batch interval."""

from uuid import UUID

from socketio import AsyncServer

from app.context import AppContext
from app.realtime.rooms import LOBBY_ROOM, get_operation_room
from app.schemas.events import CountEvent, MemberCountEvent
from app.services.presence import count_active_players


class OperationFeed:
    def __init__(self, context: AppContext, server: AsyncServer) -> None:
        self._context = context
        self._server = server
        self._changed_operation_ids: set[UUID] = set()
        self._outdated_rooms: set[str] = set()

    def queue_count(self, operation_id: UUID) -> None:
        self._changed_operation_ids.add(operation_id)

    def queue_lobby_resync(self) -> None:
        self._outdated_rooms.add(LOBBY_ROOM)

    def queue_operation_resync(self, operation_id: UUID) -> None:
        self._outdated_rooms.add(get_operation_room(operation_id))

    async def flush(self) -> None:
        outdated_rooms, self._outdated_rooms = self._outdated_rooms, set()
        for room in outdated_rooms:
            await self._server.emit("resync", to=room)
        if self._changed_operation_ids:
            await self._flush_counts()

    async def _flush_counts(self) -> None:
        operation_ids, self._changed_operation_ids = self._changed_operation_ids, set()
        try:
            async with self._context.open_session() as session:
                counts = await count_active_players(session, operation_ids)
        except Exception:
            self._changed_operation_ids |= operation_ids  # The next flush retries them.
            raise
        for operation_id, count_by_unit_id in counts.items():
            await self._emit_count(operation_id, count_by_unit_id)

    async def _emit_count(self, operation_id: UUID, count_by_unit_id: dict[UUID, int]) -> None:
        lobby_event = CountEvent(
            operation_id=operation_id, active_count=sum(count_by_unit_id.values())
        )
        member_event = MemberCountEvent(
            **dict(lobby_event), active_count_by_unit_id=count_by_unit_id
        )
        await self._server.emit("count", lobby_event.model_dump(mode="json"), to=LOBBY_ROOM)
        await self._server.emit(
            "count", member_event.model_dump(mode="json"), to=get_operation_room(operation_id)
        )
