"""Replaces the structure of a saved operation."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ServiceError
from app.models import ForceRecord, PlayerRecord, UnitRecord, UnlockRecord
from app.schemas.errors import ErrorCode
from app.schemas.structure import ForceUpdate, UnitUpdate
from app.services.access import IS_MEMBER
from app.services.digests import compute_digest
from app.services.structure import list_forces


async def replace_structure(
    session: AsyncSession, operation_id: UUID, forces: list[ForceUpdate]
) -> None:
    """Make `forces` the structure. The caller holds the operation lock, and commits."""
    try:
        omitted_force_ids = await _store_forces(session, operation_id, forces)
        omitted_unit_ids = await _store_units(session, operation_id, forces)
    except IntegrityError as error:
        raise ServiceError(
            ErrorCode.ID_CONFLICT, "a force or unit id belongs to another operation"
        ) from error
    if omitted_unit_ids:
        await _delete_empty_groups(session, omitted_force_ids, omitted_unit_ids)


async def _store_forces(
    session: AsyncSession, operation_id: UUID, forces: list[ForceUpdate]
) -> list[UUID]:
    """Insert or update `forces`, and return the ids of the stored forces that it omits."""
    records_by_id = {record.id: record for record in await list_forces(session, operation_id)}
    for index, force in enumerate(forces):
        if record := records_by_id.pop(force.id, None):
            record.name, record.color, record.sort_order = force.name, force.color, index
        else:
            session.add(
                ForceRecord(
                    id=force.id,
                    operation_id=operation_id,
                    name=force.name,
                    color=force.color,
                    sort_order=index,
                )
            )
    await session.flush()
    return list(records_by_id)


async def _store_units(
    session: AsyncSession, operation_id: UUID, forces: list[ForceUpdate]
) -> list[UUID]:
    """Insert or update the units of `forces`, and return the ids of the stored ones it omits."""
    records = await session.exec(select(UnitRecord).where(UnitRecord.operation_id == operation_id))
    records_by_id = {record.id: record for record in records}
    revoked_unit_ids = []
    for force in forces:
        for index, unit in enumerate(force.units):
            record = records_by_id.pop(unit.id, None) or UnitRecord(
                id=unit.id,
                operation_id=operation_id,
                force_id=force.id,
                name=unit.name,
                sort_order=index,
            )
            if record.force_id != force.id:
                raise ServiceError(
                    ErrorCode.ID_CONFLICT, f"unit {unit.id} belongs to another force"
                )
            password_digest = _get_password_digest(unit, record)
            if password_digest != record.password_digest:
                revoked_unit_ids.append(unit.id)
            record.name, record.sort_order = unit.name, index
            record.salt, record.password_digest = unit.salt, password_digest
            session.add(record)
    await session.flush()
    await session.exec(delete(UnlockRecord).where(col(UnlockRecord.unit_id).in_(revoked_unit_ids)))
    return list(records_by_id)


def _get_password_digest(unit: UnitUpdate, record: UnitRecord) -> str | None:
    if unit.salt is None:
        return None
    if unit.password_hash:
        return compute_digest(unit.password_hash)
    if unit.salt != record.salt:
        raise ServiceError(
            ErrorCode.VALIDATION_FAILED, f"the new salt of unit {unit.id} needs a passwordHash"
        )
    return record.password_digest


async def _delete_empty_groups(
    session: AsyncSession, force_ids: Collection[UUID], unit_ids: Collection[UUID]
) -> None:
    is_in_deleted_unit = col(PlayerRecord.unit_id).in_(unit_ids)
    member_query = select(PlayerRecord.unit_id).where(is_in_deleted_unit, IS_MEMBER).limit(1)
    if occupied_unit_id := (await session.exec(member_query)).first():
        raise ServiceError(ErrorCode.UNIT_NOT_EMPTY, f"unit {occupied_unit_id} still has players")

    # Players who left keep their force if it remains, so that it admits them while it is locked.
    remaining_unit_id = (
        select(UnitRecord.id)
        .where(UnitRecord.force_id == PlayerRecord.force_id, col(UnitRecord.id).not_in(unit_ids))
        .limit(1)
        .scalar_subquery()
    )
    await session.exec(delete(PlayerRecord).where(col(PlayerRecord.force_id).in_(force_ids)))
    await session.exec(
        update(PlayerRecord).where(is_in_deleted_unit).values(unit_id=remaining_unit_id)
    )
    await session.exec(delete(UnitRecord).where(col(UnitRecord.id).in_(unit_ids)))
    await session.exec(delete(ForceRecord).where(col(ForceRecord.id).in_(force_ids)))
