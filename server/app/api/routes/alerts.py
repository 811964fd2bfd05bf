from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.api.dependencies import (
    Context,
    CurrentDevice,
    CurrentMember,
    CurrentMemberAlerts,
    Hub,
    OperationId,
    Session,
)
from app.schemas.alerts import Alert, AlertCreate, OpenAlerts
from app.services import alerts
from app.services.access import require_active_operation

router = APIRouter(prefix="/operations/{id}/alerts", tags=["alerts"])

AlertId = Annotated[UUID, Path(alias="alertId")]


@router.get("")
async def list_alerts(member: CurrentMemberAlerts) -> OpenAlerts:
    """List the open alerts, for a phone in the background that has no position to send."""
    return member.open_alerts


@router.post("")
async def create_alert(
    member: CurrentMember, body: AlertCreate, context: Context, session: Session, hub: Hub
) -> Alert:
    """Alert every force. Only the commander and marshals can send an announcement."""
    last_known = hub.player_feed.describe_player(member.player)
    alert = await alerts.create_alert(context, session, member, body, last_known)
    hub.operation_feed.queue_alerts(member.operation.id)
    return alert


@router.post("/{alertId}/acknowledgements")
async def acknowledge_alert(
    member: CurrentMember, alert_id: AlertId, session: Session, hub: Hub
) -> Alert:
    alert = await alerts.acknowledge_alert(session, member, alert_id)
    hub.operation_feed.queue_alerts(member.operation.id)
    return alert


@router.delete("/{alertId}", status_code=HTTPStatus.NO_CONTENT)
async def clear_alert(
    device: CurrentDevice,
    operation_id: OperationId,
    alert_id: AlertId,
    context: Context,
    session: Session,
    hub: Hub,
) -> None:
    """Clear an alert. Clearing an unknown id prevents a delayed request from opening it."""
    operation = await require_active_operation(session, operation_id, lock=True)
    await alerts.clear_alert(context, session, operation, device.uid, alert_id)
    hub.operation_feed.queue_alerts(operation_id)
