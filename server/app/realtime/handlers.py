"""Handlers of the Socket.IO events that clients send."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from functools import partial
from typing import Any, TypeVar

from pydantic import ValidationError
from socketio import AsyncNamespace, exceptions

from app.context import AppContext
from app.errors import ServiceError, describe_validation_errors
from app.realtime.connections import Connection
from app.realtime.hub import RealtimeHub
from app.realtime.position_interceptor import set_position_handler
from app.realtime.snapshot_loader import SnapshotLoader
from app.schemas.base import Schema
from app.schemas.errors import ErrorCode
from app.schemas.events import JoinRequest, LeaveAcknowledgement, LeaveRequest
from app.schemas.players import PositionReport
from app.services.access import explain_missing_membership
from app.services.players import leave_operation
from app.services.tokens import verify_token

PayloadT = TypeVar("PayloadT", bound=Schema)

_CLIENT_EVENTS = ("pos", "join", "leave")
_CLOSE_TIMEOUT_SECONDS = 5


class EventHandlers(AsyncNamespace):
    def __init__(self, context: AppContext, hub: RealtimeHub) -> None:
        super().__init__()
        self._context = context
        self._hub = hub
        self._snapshots = SnapshotLoader(context, hub.positions)

    async def trigger_event(self, event: object, *arguments: Any) -> Any:
        sid = arguments[0]
        # python-socketio would pass a message named "connect" or "disconnect" to the lifecycle
        # handlers, which would take the socket out of the registry and leave it in its rooms.
        is_client_message = self._is_connected(sid)
        if is_client_message and (
            await self._close_if_flooding(sid) or event not in _CLIENT_EVENTS
        ):
            return None
        return await super().trigger_event(str(event), *arguments)

    async def on_connect(self, sid: str, environ: dict[str, Any], auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            uid = verify_token(self._context.settings, token)
        except ServiceError as error:
            response = error.response.model_dump(mode="json")
            raise exceptions.ConnectionRefusedError(response["code"], response) from error
        await self._hub.connections.add_connection(sid, uid)
        set_position_handler(environ, partial(self._handle_intercepted_position, sid))

    def on_disconnect(self, sid: str, _reason: str) -> None:
        self._hub.connections.remove_connection(sid)

    def on_pos(self, sid: str, *arguments: object) -> None:
        """Buffer a member's position. `pos` has no acknowledgement, so anything else is dropped."""
        membership = self._hub.connections.get_connection(sid).membership
        if membership:
            with suppress(ServiceError):
                report = _parse_payload(PositionReport, arguments)
                self._hub.player_feed.queue_position(membership, report)

    async def on_join(self, sid: str, *arguments: object) -> dict[str, Any]:
        return await self._build_acknowledgement(self._join_operation, JoinRequest, sid, arguments)

    async def on_leave(self, sid: str, *arguments: object) -> dict[str, Any]:
        return await self._build_acknowledgement(
            self._leave_operation, LeaveRequest, sid, arguments
        )

    async def _handle_intercepted_position(self, sid: str, *arguments: object) -> None:
        if self._is_connected(sid) and not await self._close_if_flooding(sid):
            self.on_pos(sid, *arguments)

    def _is_connected(self, sid: str) -> bool:
        return self._hub.server.manager.is_connected(sid, "/")

    async def _close_if_flooding(self, sid: str) -> bool:
        """Count a message from `sid`, and return whether the socket was closed for it."""
        flood_detector = self._hub.connections.get_connection(sid).flood_detector
        if not flood_detector.record_message(self._context.get_time().timestamp()):
            return False
        # A Socket.IO disconnect alone would leave the WebSocket open to further messages.
        server = self._hub.server
        if engine_sid := server.manager.eio_sid_from_sid(sid, "/"):
            with suppress(TimeoutError):
                await asyncio.wait_for(server.eio.disconnect(engine_sid), _CLOSE_TIMEOUT_SECONDS)
        return True

    async def _build_acknowledgement(
        self,
        handler: Callable[[Connection, PayloadT], Awaitable[dict[str, Any]]],
        payload_class: type[PayloadT],
        sid: str,
        arguments: tuple[object, ...],
    ) -> dict[str, Any]:
        """Run `handler` on the validated payload, and return its result or its refusal."""
        try:
            payload = _parse_payload(payload_class, arguments)
            return await handler(self._hub.connections.get_connection(sid), payload)
        except ServiceError as error:
            return error.response.model_dump(mode="json")

    async def _join_operation(self, connection: Connection, request: JoinRequest) -> dict[str, Any]:
        connection.requested_operation_id = request.operation_id
        connection.is_joining = True
        try:
            # Rooms come first, so that every change is in the snapshot or in a later event.
            await self._hub.connections.sync_rooms([connection])
            while membership := connection.membership:
                snapshot = await self._snapshots.load_snapshot(membership)
                if connection.membership == membership:  # It can change during the queries.
                    return snapshot
        finally:
            connection.is_joining = False
        async with self._context.open_session() as session:
            raise await explain_missing_membership(session, request.operation_id, connection.uid)

    async def _leave_operation(
        self, connection: Connection, request: LeaveRequest
    ) -> dict[str, Any]:
        async with self._context.open_session() as session:
            changes = await leave_operation(session, connection.uid, request.operation_id)
        await self._hub.publish_membership_changes(connection.uid, changes)
        return LeaveAcknowledgement(operation_id=request.operation_id).model_dump(mode="json")


def _parse_payload(payload_class: type[PayloadT], arguments: tuple[object, ...]) -> PayloadT:
    try:
        return payload_class.model_validate(arguments[0] if arguments else None)
    except ValidationError as error:
        detail = describe_validation_errors(error.errors())
        raise ServiceError(ErrorCode.VALIDATION_FAILED, detail) from None
