"""The forces and units of an operation."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ServiceError
from app.models import ForceRecord, PlayerRecord, UnitRecord
from app.schemas.errors import ErrorCode
from app.schemas.structure import Force, ForceCreate, Unit
from app.services.access import IS_MEMBER
from app.services.digests import compute_digest
from app.services.presence import UNIT_ACTIVE_COUNT

_UNIT_PLAYER_COUNT = (
    select(func.count()).where(PlayerRecord.unit_id == UnitRecord.id, IS_MEMBER).scalar_subquery()
)


async def create_structure(
    session: AsyncSession, operation_id: UUID, forces: list[ForceCreate]
) -> None:
    force_records = [
        ForceRecord(operation_id=operation_id, name=force.name, color=force.color, sort_order=index)
        for index, force in enumerate(forces)
    ]
    session.add_all(force_records)
    await session.flush()
    session.add_all(
        UnitRecord(
            operation_id=operation_id,
            force_id=force_record.id,
            name=unit.name,
            salt=unit.salt,
            password_digest=compute_digest(unit.password_hash) if unit.password_hash else None,
            sort_order=index,
        )
        for force, force_record in zip(forces, force_records, strict=True)
        for index, unit in enumerate(force.units)
    )


async def load_structure(session: AsyncSession, operation_id: UUID) -> list[Force]:
    rows = await session.exec(
        select(ForceRecord, UnitRecord, UNIT_ACTIVE_COUNT, _UNIT_PLAYER_COUNT)
        .join_from(ForceRecord, UnitRecord)
        .where(ForceRecord.operation_id == operation_id)
        .order_by(col(ForceRecord.sort_order), col(UnitRecord.sort_order))
    )
    forces_by_id: dict[UUID, Force] = {}
    for force, unit, active_count, player_count in rows:
        if force.id not in forces_by_id:
            forces_by_id[force.id] = Force(
                id=force.id, name=force.name, color=force.color, order=force.sort_order, units=[]
            )
        forces_by_id[force.id].units.append(
            Unit(
                id=unit.id,
                name=unit.name,
                salt=unit.salt,
                active_count=active_count,
                player_count=player_count,
            )
        )
    return list(forces_by_id.values())


async def list_forces(session: AsyncSession, operation_id: UUID) -> Sequence[ForceRecord]:
    forces = await session.exec(
        select(ForceRecord)
        .where(ForceRecord.operation_id == operation_id)
        .order_by(col(ForceRecord.sort_order))
    )
    return forces.all()


async def require_unit(session: AsyncSession, operation_id: UUID, unit_id: UUID) -> UnitRecord:
    unit = await session.get(UnitRecord, unit_id)
    if unit is None or unit.operation_id != operation_id:
        raise ServiceError(
            ErrorCode.UNIT_NOT_FOUND, f"unit {unit_id} does not exist in operation {operation_id}"
        )
    return unit
