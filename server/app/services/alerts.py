"""SOS calls and announcements. Writers hold the operation lock."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, or_, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.errors import ServiceError
from app.models import AlertRecord, OperationRecord, PlayerRecord
from app.schemas.alerts import Alert, AlertCreate, AlertKind, OpenAlerts
from app.schemas.errors import ErrorCode
from app.schemas.players import Player
from app.services.access import (
    Member,
    explain_missing_membership,
    find_player,
    is_member,
    require_commander_or_marshal,
)

# Both keep the list small: every response to a background position carries it.
_MAX_OPEN_ANNOUNCEMENTS = 3
_MAX_ACKNOWLEDGED_CALLSIGNS = 5

_MAX_POSITION_AGE_SECONDS = 7 * 24 * 3600


async def load_open_alerts(
    context: AppContext, session: AsyncSession, operation_id: UUID
) -> OpenAlerts:
    now = context.get_time()
    records = await _list_open_records(session, operation_id, now)
    return OpenAlerts(alerts=list(map(Alert.from_record, records)), server_time=now)


async def create_alert(
    context: AppContext,
    session: AsyncSession,
    sender: Member,
    request: AlertCreate,
    last_known: Player,
) -> Alert:
    """Store the alert. A retry returns the stored one, and does not reopen it if cleared.

    `last_known` is the sender with the newest position, which may not have been saved yet.
    """
    if request.kind is AlertKind.ANNOUNCEMENT:
        require_commander_or_marshal(sender.operation, sender.player)
    if stored := await session.get(AlertRecord, (sender.operation.id, request.id)):
        if stored.sender_player_number != sender.player.player_number:
            raise ServiceError(ErrorCode.ID_CONFLICT, f"alert {request.id} has another sender")
        return Alert.from_record(stored)

    now = context.get_time()
    alert = _build_record(request.id, request.kind, sender.player, now)
    alert.message = request.message or None
    _set_position(alert, request, last_known)
    if request.kind is AlertKind.ANNOUNCEMENT:
        alert.expires_at = now + timedelta(seconds=context.settings.announcement_lifetime_seconds)

    open_alerts = await _list_open_records(session, alert.operation_id, now)
    for superseded_alert in _select_superseded(open_alerts, alert):
        _mark_cleared(superseded_alert, now)
    session.add(alert)
    await session.commit()
    return Alert.from_record(alert)


async def acknowledge_alert(session: AsyncSession, member: Member, alert_id: UUID) -> Alert:
    alert = await session.get(AlertRecord, (member.operation.id, alert_id))
    if alert is None:
        raise ServiceError(ErrorCode.ALERT_NOT_FOUND, f"alert {alert_id} does not exist")
    player = member.player
    player_numbers = alert.acknowledged_player_numbers
    if player.player_number not in (alert.sender_player_number, *player_numbers):
        callsigns = [*alert.acknowledged_callsigns, player.display_callsign]
        alert.acknowledged_player_numbers = [*player_numbers, player.player_number]
        alert.acknowledged_callsigns = callsigns[:_MAX_ACKNOWLEDGED_CALLSIGNS]
    await session.commit()
    return Alert.from_record(alert)


async def clear_alert(
    context: AppContext,
    session: AsyncSession,
    operation: OperationRecord,
    uid: UUID,
    alert_id: UUID,
) -> None:
    """Clear an alert as its sender, who may have left since, the commander or a marshal."""
    player = await find_player(session, operation.id, uid)
    if player is None:
        raise await explain_missing_membership(session, operation.id, uid)
    now = context.get_time()
    alert = await session.get(AlertRecord, (operation.id, alert_id))
    if alert is None:
        if not is_member(player):
            return
        # The cancellation overtook its SOS, which will now find itself stored and cleared.
        alert = _build_record(alert_id, AlertKind.SOS, player, now)
        session.add(alert)
    elif alert.sender_player_number != player.player_number:
        require_commander_or_marshal(operation, player)
    _mark_cleared(alert, now)
    await session.commit()


async def update_sos_positions(session: AsyncSession) -> Collection[UUID]:
    """Give each open SOS that lacked a current position the first one reported since.

    Returns the ids of the affected operations.
    """
    received_at = col(AlertRecord.position_received_at)
    result = await session.exec(
        update(AlertRecord)
        .where(
            col(AlertRecord.kind) == AlertKind.SOS,
            col(AlertRecord.expires_at).is_(None),
            or_(received_at.is_(None), received_at < col(AlertRecord.created_at)),
            col(PlayerRecord.operation_id) == AlertRecord.operation_id,
            col(PlayerRecord.player_number) == AlertRecord.sender_player_number,
            col(PlayerRecord.last_seen) >= AlertRecord.created_at,
            col(PlayerRecord.lat).is_not(None),
        )
        .values(
            lat=PlayerRecord.lat, lng=PlayerRecord.lng, position_received_at=PlayerRecord.last_seen
        )
        .returning(col(AlertRecord.operation_id))
    )
    operation_ids = set(result.scalars())
    await session.commit()
    return operation_ids


async def _list_open_records(
    session: AsyncSession, operation_id: UUID, now: datetime
) -> Sequence[AlertRecord]:
    records = await session.exec(
        select(AlertRecord)
        .where(AlertRecord.operation_id == operation_id, AlertRecord.match_unexpired(now))
        .order_by(col(AlertRecord.created_at))
    )
    return records.all()


def _select_superseded(open_alerts: Sequence[AlertRecord], new: AlertRecord) -> list[AlertRecord]:
    """Return the sender's earlier SOS, or the oldest announcements, which `new` replaces."""
    same_kind = [alert for alert in open_alerts if alert.kind is new.kind]
    if new.kind is AlertKind.ANNOUNCEMENT:
        return [*same_kind, new][:-_MAX_OPEN_ANNOUNCEMENTS]
    return [alert for alert in same_kind if alert.sender_player_number == new.sender_player_number]


def _build_record(
    alert_id: UUID, kind: AlertKind, sender: PlayerRecord, now: datetime
) -> AlertRecord:
    return AlertRecord(
        operation_id=sender.operation_id,
        id=alert_id,
        kind=kind,
        sender_player_number=sender.player_number,
        sender_callsign=sender.display_callsign,
        created_at=now,
    )


def _set_position(alert: AlertRecord, request: AlertCreate, last_known: Player) -> None:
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


def _mark_cleared(alert: AlertRecord, now: datetime) -> None:
    alert.expires_at = now
    alert.lat = alert.lng = alert.position_received_at = None
