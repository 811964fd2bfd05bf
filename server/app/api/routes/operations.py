from http import HTTPStatus
from typing import Annotated, Literal

from fastapi import APIRouter, Query

from app.api.dependencies import (
    CommandedOperation,
    Context,
    CurrentDevice,
    Hub,
    OperationId,
    Session,
)
from app.schemas.fields import SearchText
from app.schemas.operations import Operation, OperationCreate, OperationPage, OperationUpdate
from app.services import lifecycle, lobby, operations

router = APIRouter(prefix="/operations", tags=["operations"])


@router.get("")
async def list_operations(
    device: CurrentDevice,
    context: Context,
    session: Session,
    status: Literal["active"] = "active",
    search: SearchText = "",
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{1,18}$")] = None,
) -> OperationPage:
    """List active operations. `search` matches name or commander, ignoring case and accents."""
    return await lobby.list_operations(context, session, device.uid, search, cursor)


@router.post("")
async def create_operation(
    body: OperationCreate, device: CurrentDevice, context: Context, session: Session, hub: Hub
) -> Operation:
    """Create an operation that this device commands. A repeated `id` returns the existing one."""
    await operations.create_operation(context, session, device, body)
    hub.operation_feed.queue_lobby_resync()
    return await operations.describe_operation(session, device.uid, body.id)


@router.get("/{id}")
async def read_operation(
    operation_id: OperationId, device: CurrentDevice, session: Session
) -> Operation:
    return await operations.describe_operation(session, device.uid, operation_id)


@router.patch("/{id}")
async def update_operation(
    operation: CommandedOperation,
    body: OperationUpdate,
    context: Context,
    session: Session,
    hub: Hub,
) -> Operation:
    """Edit the operation. Changing or removing a unit's password revokes its unlocks."""
    await operations.update_operation(context, session, operation, body)
    await hub.publish_edit(operation.id)
    return await operations.describe_operation(session, operation.commander_uid, operation.id)


@router.post("/{id}/end", status_code=HTTPStatus.NO_CONTENT)
async def end_operation(
    operation_id: OperationId, device: CurrentDevice, context: Context, session: Session, hub: Hub
) -> None:
    """End the operation for everyone. Commander only; a repeated request also succeeds."""
    await lifecycle.end_operation(context, session, device.uid, operation_id)
    await hub.publish_end(operation_id)
