"""Ends operations, on the commander's request or after a period without players."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, exists, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.models import OperationRecord, PlayerRecord
from app.schemas.operations import OperationStatus
from app.services.access import IS_ACTIVE_OPERATION, require_commander, require_operation


async def end_operation(
    context: AppContext, session: AsyncSession, uid: UUID, operation_id: UUID
) -> None:
    """End the operation that `uid` commands. A retry keeps the first end time."""
    require_commander(await require_operation(session, operation_id), uid)
    await _mark_ended(context, session, col(OperationRecord.id) == operation_id)


async def end_idle_operations(context: AppContext, session: AsyncSession) -> Sequence[UUID]:
    cutoff = context.get_cutoff(context.settings.auto_end_timeout_seconds)
    # GREATEST ignores nulls. An edit counts, so that removing a game day does not end the game.
    timeout_start = func.greatest(
        OperationRecord.created_at, OperationRecord.edited_at, OperationRecord.game_day_ends_at
    )
    has_recent_player = exists().where(
        col(PlayerRecord.operation_id) == OperationRecord.id, col(PlayerRecord.last_seen) > cutoff
    )
    idle_ids = (
        select(OperationRecord.id)
        .where(IS_ACTIVE_OPERATION, timeout_start <= cutoff, ~has_recent_player)
        .with_for_update(key_share=True, skip_locked=True)  # A locked operation is in use.
    )
    return await _mark_ended(context, session, col(OperationRecord.id).in_(idle_ids))


async def _mark_ended(
    context: AppContext, session: AsyncSession, operation_filter: ColumnElement[bool]
) -> Sequence[UUID]:
    result = await session.exec(
        update(OperationRecord)
        .where(operation_filter, IS_ACTIVE_OPERATION)
        .values(status=OperationStatus.ENDED, ended_at=context.get_time())
        .returning(col(OperationRecord.id))
    )
    ended_ids = result.scalars().all()
    await session.commit()
    return ended_ids
