from fastapi import APIRouter

from app.api.dependencies import (
    Context,
    CurrentDevice,
    CurrentMembership,
    Hub,
    OperationId,
    Session,
)
from app.schemas.players import Player, PlayerCreate, PositionReceipt, PositionReport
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
    membership: CurrentMembership, body: PositionReport, context: Context, hub: Hub
) -> PositionReceipt:
    """Publish a position like `pos`, for a phone that shares in the background without a socket."""
    hub.player_feed.queue_position(membership, body)
    return PositionReceipt(server_time=context.get_time())
