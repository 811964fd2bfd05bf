"""The HTTP routes, with the real server's request and response schemas."""

from datetime import UTC, datetime
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response, UploadFile
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.errors import ServiceError
from app.schemas.auth import DeviceCredentials, DeviceRegistration
from app.schemas.errors import ErrorCode
from app.schemas.events import EndedEvent
from app.schemas.operations import (
    Operation,
    OperationCreate,
    OperationPage,
    OperationSummary,
)
from app.schemas.overlays import Overlay, OverlayImage, OverlayUpdate
from app.schemas.players import Player, PlayerCreate, PositionReceipt, PositionReport
from app.schemas.unlocks import UnlockCreate, UnlockList

from . import realtime, store
from .tokens import parse_token


def get_uid(credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]) -> UUID:
    return parse_token(credentials.credentials)


def get_stored_operation(operation_id: UUID) -> store.StoredOperation:
    if operation_id not in store.operation_by_id:
        raise ServiceError(ErrorCode.NOT_FOUND, f"operation {operation_id} does not exist")
    return store.operation_by_id[operation_id]


CurrentUid = Annotated[UUID, Depends(get_uid)]
RequestedOperation = Annotated[store.StoredOperation, Depends(get_stored_operation)]

router = APIRouter()


@router.post("/auth/device")
async def register_device(body: DeviceRegistration) -> DeviceCredentials:
    return DeviceCredentials(uid=body.device_id, token=str(body.device_id))


@router.get("/operations")
async def list_operations(uid: CurrentUid, search: str = "") -> OperationPage:
    items: list[OperationSummary] = [
        stored.describe_for(uid)
        for stored in reversed(store.operation_by_id.values())
        if search.casefold() in stored.operation.name.casefold()
    ]
    return OperationPage(
        items=items, next_cursor=None, total_count=len(items), server_time=datetime.now(UTC)
    )


@router.post("/operations")
async def create_operation(body: OperationCreate, uid: CurrentUid) -> Operation:
    stored = store.add_operation(uid, body)
    await realtime.server.emit("resync")
    return stored.describe_for(uid)


@router.get("/operations/{operation_id}")
async def read_operation(stored: RequestedOperation, uid: CurrentUid) -> Operation:
    return stored.describe_for(uid)


@router.post("/operations/{operation_id}/players")
async def join_operation(stored: RequestedOperation, body: PlayerCreate, uid: CurrentUid) -> Player:
    player = stored.add_player(uid, body)
    await realtime.emit_membership_change(stored)
    return player


@router.put("/operations/{operation_id}/players/me/position")
async def report_position(
    stored: RequestedOperation, body: PositionReport, uid: CurrentUid
) -> PositionReceipt:
    await realtime.move_player(stored.operation.id, stored.player_by_uid[uid], body)
    return PositionReceipt(alerts=[], server_time=datetime.now(UTC))


@router.post("/operations/{operation_id}/unlocks")
async def unlock_unit(body: UnlockCreate, uid: CurrentUid) -> UnlockList:
    store.unlocked_unit_ids_by_uid[uid].append(body.unit_id)
    await realtime.server.emit("resync")
    return UnlockList(unlocked_unit_ids=store.unlocked_unit_ids_by_uid[uid])


@router.post("/operations/{operation_id}/overlay/image")
async def upload_overlay_image(file: UploadFile) -> OverlayImage:
    return store.add_image(await file.read())


@router.get("/images/{file_name}")
async def download_overlay_image(file_name: str) -> Response:
    return Response(store.image_by_path[f"/images/{file_name}"])


@router.put("/operations/{operation_id}/overlay")
async def save_overlay(stored: RequestedOperation, body: OverlayUpdate) -> Overlay:
    overlay = stored.set_overlay(body)
    await realtime.emit_event("overlay", overlay, stored.operation.id)
    return overlay


@router.delete("/operations/{operation_id}/overlay", status_code=HTTPStatus.NO_CONTENT)
async def remove_overlay(stored: RequestedOperation) -> None:
    stored.operation.overlay = None
    await realtime.emit_event("overlay", None, stored.operation.id)


@router.post("/operations/{operation_id}/end", status_code=HTTPStatus.NO_CONTENT)
async def end_operation(stored: RequestedOperation) -> None:
    del store.operation_by_id[stored.operation.id]
    await realtime.emit_event("ended", EndedEvent(operation_id=stored.operation.id))
