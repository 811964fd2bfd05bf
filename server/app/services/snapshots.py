"""The stored state of an operation, as one member may see it."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.models import PlayerRecord
from app.schemas.events import OperationSnapshot
from app.schemas.players import Player
from app.services.access import (
    PLAYER_COLUMNS,
    Membership,
    build_visibility_filter,
    require_operation,
)
from app.services.alerts import load_open_alerts
from app.services.operations import describe_public_fields
from app.services.overlays import load_overlay
from app.services.roster import list_marshals
from app.services.shared_markers import list_shared_markers

SnapshotKey = tuple[UUID, bool, frozenset[UUID], frozenset[UUID]]


def get_snapshot_key(membership: Membership) -> SnapshotKey:
    """Members with equal keys get snapshots that differ only in `own_player_number`."""
    return (
        membership.assignment.force_id,
        membership.is_commander,
        membership.visible_force_ids,
        membership.unlocked_unit_ids,
    )


async def load_snapshot(
    context: AppContext, session: AsyncSession, membership: Membership
) -> OperationSnapshot:
    """The member's own record is not read: it may have changed, and others share the result."""
    record = await require_operation(session, membership.operation_id)
    operation = await describe_public_fields(session, membership.uid, record)
    operation.overlay = await load_overlay(session, membership.operation_id)
    operation.own_force_id = membership.assignment.force_id
    players = await session.exec(
        select(PLAYER_COLUMNS)
        .where(build_visibility_filter(membership))
        .order_by(col(PlayerRecord.player_number))
    )
    return OperationSnapshot(
        operation=operation,
        own_player_number=membership.player_number,
        players=list(map(Player.from_record, players)),
        marshals=await list_marshals(session, membership.operation_id),
        unlocked_unit_ids=sorted(membership.unlocked_unit_ids),
        shared_markers=await list_shared_markers(context, session, membership),
        alerts=(await load_open_alerts(context, session, membership.operation_id)).alerts,
        server_time=context.get_time(),
    )
