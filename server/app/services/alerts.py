"""SOS calls and announcements. Writers hold the operation lock."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.errors import ServiceError
from app.models import AlertRecord, OperationRecord, PlayerRecord
from app.schemas.alerts import Alert, AlertCreate, AlertKind, OpenAlerts
from app.schemas.errors import ErrorCode
from app.schemas.players import Player
from app.services.access import (
    Member,
    Membership,
    build_membership,
    explain_missing_membership,
    find_player,
    is_member,
    require_commander_or_marshal,
    select_memberships,
)
from app.services.alert_positions import set_initial_position

# Both keep the list small: every response to a background position carries it.
_MAX_OPEN_ANNOUNCEMENTS = 3
_MAX_ACKNOWLEDGED_CALLSIGNS = 5

# A row holds the device's membership and one open alert, or None.
_MEMBER_ALERT_QUERY = (
    select_memberships(AlertRecord)
    .outerjoin(
        AlertRecord,
        and_(
            AlertRecord.operation_id == PlayerRecord.operation_id,
            AlertRecord.match_unexpired(bindparam("now")),
        ),
    )
    .where(
        col(PlayerRecord.operation_id) == bindparam("operation_id"),
        col(PlayerRecord.uid) == bindparam("uid"),
    )
    .order_by(col(AlertRecord.created_at))
)


@dataclass(frozen=True)
class MemberAlerts:
    membership: Membership
    open_alerts: OpenAlerts


async def load_open_alerts(
    context: AppContext, session: AsyncSession, operation_id: UUID
) -> OpenAlerts:
    now = context.get_time()
    records = await _list_open_records(session, operation_id, now)
    return OpenAlerts(alerts=list(map(Alert.from_record, records)), server_time=now)


async def load_member_alerts(context: AppContext, operation_id: UUID, uid: UUID) -> MemberAlerts:
    """Return the membership of `uid` with the open alerts, or raise if it is not a member.

    It runs for every position that arrives over HTTP, hence one statement and no transaction.
    """
    now = context.get_time()
    parameters = {"operation_id": operation_id, "uid": uid, "now": now}
    async with context.open_session(has_transaction=False) as session:
        rows = (await session.exec(_MEMBER_ALERT_QUERY, params=parameters)).all()
        if not rows:
            raise await explain_missing_membership(session, operation_id, uid)
    alerts = [Alert.from_record(record) for *_, record in rows if record]
    return MemberAlerts(build_membership(*rows[0][:-1]), OpenAlerts(alerts=alerts, server_time=now))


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
    set_initial_position(alert, request, last_known)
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


def _mark_cleared(alert: AlertRecord, now: datetime) -> None:
    alert.expires_at = now
    alert.lat = alert.lng = alert.position_received_at = None
