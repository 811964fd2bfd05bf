"""Chooses the position that an alert shows."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, or_, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.models import AlertRecord, PlayerRecord
from app.schemas.alerts import AlertCreate, AlertKind
from app.schemas.players import Player

_MAX_POSITION_AGE_SECONDS = 7 * 24 * 3600


def set_initial_position(alert: AlertRecord, request: AlertCreate, last_known: Player) -> None:
    """Use the position in `request` or, for an SOS, the last known one if that is newer."""
    if request.lat is not None:
        # Clamped, not validated: a wrong phone clock must not make the server refuse an SOS.
        age_seconds = min(max(request.position_age_seconds or 0, 0), _MAX_POSITION_AGE_SECONDS)
        alert.lat, alert.lng = request.lat, request.lng
        alert.position_received_at = alert.created_at - timedelta(seconds=age_seconds)
    if alert.kind is not AlertKind.SOS or last_known.lat is None:
        return
    if alert.position_received_at is None or alert.position_received_at < last_known.last_seen:
        alert.lat, alert.lng = last_known.lat, last_known.lng
        alert.position_received_at = last_known.last_seen


async def update_sos_positions(session: AsyncSession) -> Collection[UUID]:
    """Give each open SOS that lacked a current position the most accurate one since.

    Returns the ids of the affected operations.
    """
    received_at = col(AlertRecord.position_received_at)
    result = await session.exec(
        update(AlertRecord)
        .where(
            col(AlertRecord.kind) == AlertKind.SOS,
            col(AlertRecord.expires_at).is_(None),
            or_(
                received_at.is_(None),
                received_at < col(AlertRecord.created_at),
                col(PlayerRecord.accuracy_m) < col(AlertRecord.later_fix_accuracy_m),
            ),
            col(PlayerRecord.operation_id) == AlertRecord.operation_id,
            col(PlayerRecord.player_number) == AlertRecord.sender_player_number,
            col(PlayerRecord.last_seen) >= AlertRecord.created_at,
            col(PlayerRecord.lat).is_not(None),
        )
        .values(
            lat=PlayerRecord.lat,
            lng=PlayerRecord.lng,
            position_received_at=PlayerRecord.last_seen,
            later_fix_accuracy_m=PlayerRecord.accuracy_m,
        )
        .returning(col(AlertRecord.operation_id))
    )
    operation_ids = set(result.scalars())
    await session.commit()
    return operation_ids
