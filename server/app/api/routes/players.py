from fastapi import APIRouter

from app.api.dependencies import (
    Context,
    CurrentDevice,
    CurrentMember,
    CurrentMemberAlerts,
    Hub,
    OperationId,
    Session,
)
from app.schemas.players import HitStatus, Player, PlayerCreate, PositionReceipt, PositionReport
from app.services import players

router = APIRouter(prefix="/operations/{id}/players", tags=["players"])


@router.post("")
async def join_operation(
    operation_id: OperationId,
    body: PlayerCreate,
    device: CurrentDevice,
    context: Context,
    session: Session,
    hub: Hub,
) -> Player:
    """Join a unit, or change unit or callsign. The device leaves any other operation."""
    result = await players.join_operation(context, session, device, operation_id, body)
    await hub.publish_membership_changes(device.uid, result.changes)
    return Player.from_record(result.player)


@router.put("/me/position")
async def report_position(
    member: CurrentMemberAlerts, body: PositionReport, hub: Hub
) -> PositionReceipt:
    """Publish a position like `pos`, for a phone that shares in the background without a socket."""
    hub.player_feed.queue_position(member.membership, body)
    return PositionReceipt.from_record(member.open_alerts)


@router.put("/me/hit-status")
async def set_hit_status(
    member: CurrentMember, body: HitStatus, session: Session, hub: Hub
) -> HitStatus:
    await players.set_hit_status(session, member.player, is_hit=body.is_hit)
    hub.player_feed.queue_update(member.player)
    return body
