"""Emits alerts, player counts and `resync` requests, coalesced per batch interval."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from socketio import AsyncServer

from app.context import AppContext
from app.realtime.rooms import LOBBY_ROOM, get_operation_room
from app.schemas.events import CountEvent, MemberCountEvent
from app.services.alerts import load_open_alerts
from app.services.presence import count_active_players


class OperationFeed:
    def __init__(self, context: AppContext, server: AsyncServer) -> None:
        self._context = context
        self._server = server
        self._outdated_rooms: set[str] = set()
        self._operation_ids_with_new_alerts: set[UUID] = set()
        self._operation_ids_with_new_counts: set[UUID] = set()

    def queue_alerts(self, operation_id: UUID) -> None:
        self._operation_ids_with_new_alerts.add(operation_id)

    def queue_count(self, operation_id: UUID) -> None:
        self._operation_ids_with_new_counts.add(operation_id)

    def queue_lobby_resync(self) -> None:
        self._outdated_rooms.add(LOBBY_ROOM)

    def queue_operation_resync(self, operation_id: UUID) -> None:
        self._outdated_rooms.add(get_operation_room(operation_id))

    async def flush_events(self) -> None:
        outdated_rooms, self._outdated_rooms = self._outdated_rooms, set()
        for room in outdated_rooms:
            await self._server.emit("resync", to=room)
        with _consume_ids(self._operation_ids_with_new_alerts) as operation_ids:
            for operation_id in operation_ids:
                await self._emit_alerts(operation_id)
        with _consume_ids(self._operation_ids_with_new_counts) as operation_ids:
            if operation_ids:
                await self._emit_counts(operation_ids)

    async def _emit_alerts(self, operation_id: UUID) -> None:
        async with self._context.open_session() as session:
            event = await load_open_alerts(self._context, session, operation_id)
        await self._server.emit(
            "alerts", event.model_dump(mode="json"), to=get_operation_room(operation_id)
        )

    async def _emit_counts(self, operation_ids: set[UUID]) -> None:
        async with self._context.open_session() as session:
            counts = await count_active_players(session, operation_ids)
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


@contextmanager
def _consume_ids(queued_ids: set[UUID]) -> Iterator[set[UUID]]:
    """Empty `queued_ids` and yield its contents, which are queued again if the block fails."""
    consumed_ids = queued_ids.copy()
    queued_ids.clear()
    try:
        yield consumed_ids
    except Exception:
        queued_ids.update(consumed_ids)
        raise
