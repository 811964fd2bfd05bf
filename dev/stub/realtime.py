"""Socket.IO events, with one room per operation."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from socketio import AsyncServer, exceptions

from app.errors import ServiceError
from app.schemas.base import Schema
from app.schemas.errors import ErrorCode, ErrorResponse
from app.schemas.events import (
    JoinRequest,
    LeaveAcknowledgement,
    LeaveRequest,
    MemberCountEvent,
    OperationSnapshot,
    PlayersEvent,
)
from app.schemas.players import Player, PositionReport

from . import store
from .tokens import parse_token

server = AsyncServer(async_mode="asgi", cors_allowed_origins="*", async_handlers=False)


async def emit_event(event: str, payload: Schema | None, operation_id: UUID | None = None) -> None:
    """Emit to one operation's room or, without `operation_id`, to every socket."""
    data = payload.model_dump(mode="json") if payload else None
    # A tuple is the argument list, so that None arrives as null.
    await server.emit(event, (data,), room=str(operation_id) if operation_id else None)


async def emit_membership_change(stored: store.StoredOperation) -> None:
    count_event = MemberCountEvent(
        operation_id=stored.operation.id,
        active_count=stored.operation.active_count,
        active_count_by_unit_id={unit.id: unit.active_count for _, unit in stored.list_units()},
    )
    await emit_event("count", count_event, stored.operation.id)
    await server.emit("resync")


async def move_player(operation_id: UUID, player: Player, position: PositionReport) -> None:
    player.lat, player.lng = position.lat, position.lng
    player.accuracy_m = round(position.accuracy_m)
    player.last_seen = datetime.now(UTC)
    row = (
        player.player_number,
        round(player.lat * 1e6),
        round(player.lng * 1e6),
        player.accuracy_m,
    )
    event = PlayersEvent(
        server_time=player.last_seen, positions=[row], updated_players=[], removed_player_numbers=[]
    )
    await emit_event("players", event, operation_id)


async def handle_connect(sid: str, _environ: object, auth: dict[str, str]) -> None:
    try:
        uid = parse_token(auth["token"])
    except ServiceError as error:
        response = error.response.model_dump(mode="json")
        raise exceptions.ConnectionRefusedError(response["code"], response) from error
    await server.save_session(sid, {"uid": uid})


async def handle_join(sid: str, payload: object) -> dict[str, Any]:
    operation_id = JoinRequest.model_validate(payload).operation_id
    uid = (await server.get_session(sid))["uid"]
    stored = store.operation_by_id.get(operation_id)
    if stored is None or uid not in stored.player_by_uid:
        code = ErrorCode.NOT_MEMBER if stored else ErrorCode.OPERATION_ENDED
        error = ErrorResponse(code=code, detail=f"no player in operation {operation_id}")
        return error.model_dump(mode="json")

    await server.save_session(sid, {"uid": uid, "stored_operation": stored})
    await server.enter_room(sid, str(operation_id))
    return OperationSnapshot(
        operation=stored.describe_for(uid),
        own_player_number=stored.player_by_uid[uid].player_number,
        players=list(stored.player_by_uid.values()),
        marshals=[],
        shared_markers=[],
        alerts=[],
        unlocked_unit_ids=store.unlocked_unit_ids_by_uid[uid],
        server_time=datetime.now(UTC),
    ).model_dump(mode="json")


async def handle_position(sid: str, payload: object) -> None:
    session = await server.get_session(sid)
    stored = session.get("stored_operation")
    if stored and (player := stored.player_by_uid.get(session["uid"])):
        await move_player(stored.operation.id, player, PositionReport.model_validate(payload))


async def handle_leave(sid: str, payload: object) -> dict[str, Any]:
    operation_id = LeaveRequest.model_validate(payload).operation_id
    await server.leave_room(sid, str(operation_id))
    if stored := store.operation_by_id.get(operation_id):
        stored.remove_player((await server.get_session(sid))["uid"])
        await emit_membership_change(stored)
    return LeaveAcknowledgement(operation_id=operation_id).model_dump(mode="json")


server.on("connect", handle_connect)
server.on("join", handle_join)
server.on("pos", handle_position)
server.on("leave", handle_leave)
