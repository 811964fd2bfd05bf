"""Deletes personal data that the game no longer needs."""

from collections.abc import Sequence

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.models import (
    AlertRecord,
    OperationRecord,
    OverlayImageRecord,
    PasswordFailureRecord,
    PlayerRecord,
    RemovalRecord,
    SharedMarkerRecord,
    UnitRecord,
)
from app.schemas.players import PlayerState
from app.services.overlay_images import delete_images

_OPERATION_CONTENT_TABLES = (
    PlayerRecord,
    PasswordFailureRecord,
    RemovalRecord,
    SharedMarkerRecord,
    AlertRecord,
)


async def erase_expired_positions(
    context: AppContext, session: AsyncSession
) -> Sequence[PlayerRecord]:
    """Erase the positions of players who have been stale for the retention period."""
    settings = context.settings
    cutoff = context.get_cutoff(
        settings.presence_timeout_seconds + settings.position_retention_seconds
    )
    result = await session.exec(
        update(PlayerRecord)
        .where(
            col(PlayerRecord.state) == PlayerState.STALE,
            col(PlayerRecord.last_seen) <= cutoff,
            col(PlayerRecord.lat).is_not(None),
        )
        .values(lat=None, lng=None, accuracy_m=None)
        .returning(PlayerRecord)
    )
    players = result.scalars().all()
    await session.commit()
    return players


async def delete_expired_records(context: AppContext, session: AsyncSession) -> None:
    """Delete the contents of operations that ended before the retention period.

    The operation itself stays, so that a phone that was offline still learns that it ended.
    """
    cutoff = context.get_cutoff(context.settings.ended_operation_retention_seconds)
    is_expired = col(OperationRecord.ended_at) <= cutoff
    expired_ids = select(OperationRecord.id).where(is_expired)
    for table in _OPERATION_CONTENT_TABLES:
        await session.exec(delete(table).where(col(table.operation_id).in_(expired_ids)))
    await session.exec(
        update(OperationRecord)
        .where(is_expired, col(OperationRecord.password_digest) != "")
        .values(password_digest="")
    )
    await session.exec(
        update(UnitRecord)
        .where(
            col(UnitRecord.operation_id).in_(expired_ids),
            col(UnitRecord.password_digest).is_not(None),
        )
        .values(password_digest=None)
    )
    await session.commit()  # A file that cannot be deleted must not roll back the rest.
    await delete_images(context, session, col(OverlayImageRecord.operation_id).in_(expired_ids))
    await session.commit()
