"""Creates and describes operations."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.errors import ServiceError
from app.models import OperationRecord, OverlayImageRecord, PlayerRecord
from app.schemas.errors import ErrorCode
from app.schemas.operations import Operation, OperationCreate, OperationStatus, OperationUpdate
from app.services.access import (
    IS_ACTIVE_OPERATION,
    find_player,
    is_commander,
    is_member,
    is_removed,
    may_see_overlay,
    require_operation,
)
from app.services.devices import Device, lock_device
from app.services.digests import compute_digest
from app.services.game_days import set_game_day
from app.services.lobby import build_search_key, summarize_operation
from app.services.overlay_images import delete_images
from app.services.overlays import load_overlay
from app.services.structure import create_structure, load_structure
from app.services.structure_edits import replace_structure


async def create_operation(
    context: AppContext, session: AsyncSession, device: Device, request: OperationCreate
) -> None:
    """Store the operation. A retry changes nothing.

    A known id with a new salt is a draft that was edited after a lost response. It replaces the
    stored operation until that is joined, edited or ended.
    """
    await lock_device(session, device.uid)
    if stored := await session.get(OperationRecord, request.id, with_for_update=True):
        if not is_commander(stored, device.uid):
            raise _build_id_conflict(request.id)
        is_edited_draft = stored.salt != request.salt and stored.status is OperationStatus.ACTIVE
        if not is_edited_draft or stored.edited_at or await _has_players(session, request.id):
            return
        await delete_images(context, session, col(OverlayImageRecord.operation_id) == stored.id)
        await session.delete(stored)
        await session.flush()

    await _require_operation_capacity(context, session, device.uid)
    await context.rate_limits.new_operations.consume_capacity(device.client_address)
    operation = OperationRecord(
        id=request.id,
        name=request.name,
        search_key=build_search_key(request.name, request.commander_callsign),
        commander_uid=device.uid,
        commander_callsign=request.commander_callsign,
        salt=request.salt,
        password_digest=compute_digest(request.password_hash),
        created_at=context.get_time(),
    )
    set_game_day(context, operation, request.game_day)
    session.add(operation)
    try:
        await session.flush()
    except IntegrityError as error:  # Another device inserted the same id concurrently.
        raise _build_id_conflict(request.id) from error
    await create_structure(session, request.id, request.forces)
    await session.commit()


async def update_operation(
    context: AppContext, session: AsyncSession, operation: OperationRecord, request: OperationUpdate
) -> None:
    """Apply all of `request` to the locked `operation`, or none of it."""
    if request.name is not None:
        operation.name = request.name
        operation.search_key = build_search_key(request.name, operation.commander_callsign)
    if request.salt and request.password_hash:
        operation.salt = request.salt
        operation.password_digest = compute_digest(request.password_hash)
    if request.are_forces_locked is not None:
        operation.are_forces_locked = request.are_forces_locked
    if "game_day" in request.model_fields_set:
        set_game_day(context, operation, request.game_day)
    if request.forces is not None:
        await replace_structure(session, operation.id, request.forces)
    operation.edited_at = context.get_time()
    await session.commit()


async def describe_operation(session: AsyncSession, uid: UUID, operation_id: UUID) -> Operation:
    """Return the operation as the device `uid` may see it."""
    record = await require_operation(session, operation_id)
    player = await find_player(session, operation_id, uid)
    operation = await describe_public_fields(session, uid, record)
    if may_see_overlay(record, uid, player):
        operation.overlay = await load_overlay(session, operation_id)
    operation.own_force_id = player.force_id if player else None
    operation.is_removed = not is_member(player) and await is_removed(session, operation_id, uid)
    return operation


async def describe_public_fields(
    session: AsyncSession, uid: UUID, operation: OperationRecord
) -> Operation:
    """Return the operation without anything that depends on the membership of `uid`."""
    forces = await load_structure(session, operation.id)
    active_count = sum(unit.active_count for force in forces for unit in force.units)
    return Operation(
        **dict(summarize_operation(operation, uid, active_count)),
        status=operation.status,
        salt=operation.salt,
        forces=forces,
        overlay=None,
        are_forces_locked=operation.are_forces_locked,
        own_force_id=None,
        is_removed=False,
    )


async def _has_players(session: AsyncSession, operation_id: UUID) -> bool:
    player_query = select(PlayerRecord.id).where(PlayerRecord.operation_id == operation_id)
    return (await session.exec(player_query.limit(1))).first() is not None


async def _require_operation_capacity(
    context: AppContext, session: AsyncSession, uid: UUID
) -> None:
    max_count = context.settings.max_active_operations_per_commander
    count_query = select(func.count()).where(
        OperationRecord.commander_uid == uid, IS_ACTIVE_OPERATION
    )
    if (await session.exec(count_query)).one() >= max_count:
        raise ServiceError(
            ErrorCode.OPERATION_LIMIT_REACHED,
            f"a device may command at most {max_count} active operations",
        )


def _build_id_conflict(operation_id: UUID) -> ServiceError:
    return ServiceError(ErrorCode.ID_CONFLICT, f"operation {operation_id} has another commander")
