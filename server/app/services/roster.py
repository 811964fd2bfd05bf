"""The commander's management of players. Callers hold the operation lock."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.errors import ServiceError
from app.models import OperationRecord, PlayerRecord, RemovalRecord
from app.schemas.errors import ErrorCode
from app.schemas.players import PlayerIdentity
from app.schemas.roster import PlayerUpdate, Roster, RosterEntry
from app.services.access import IS_MEMBER, is_commander, lock_player
from app.services.players import MembershipChange, assign_unit, begin_change, mark_left
from app.services.structure import require_unit


async def load_roster(session: AsyncSession, operation_id: UUID) -> Roster:
    players = await _list_members(session, operation_id)
    return Roster(items=list(map(RosterEntry.from_record, players)))


async def list_marshals(session: AsyncSession, operation_id: UUID) -> list[PlayerIdentity]:
    marshals = await _list_members(session, operation_id, col(PlayerRecord.is_marshal).is_(True))
    return list(map(PlayerIdentity.from_record, marshals))


async def update_player(
    session: AsyncSession, operation_id: UUID, player_number: int, request: PlayerUpdate
) -> MembershipChange:
    player = await _require_player(session, operation_id, player_number, IS_MEMBER)
    change = begin_change(player)
    if request.unit_id is not None:
        assign_unit(player, await require_unit(session, operation_id, request.unit_id))
    if request.is_marshal is not None:
        player.is_marshal = request.is_marshal
    await session.commit()
    return change


async def remove_player(
    session: AsyncSession, operation: OperationRecord, player_number: int
) -> MembershipChange:
    """End a membership and bar the device. A player who has just left is barred too."""
    player = await _require_player(session, operation.id, player_number)
    if is_commander(operation, player.uid):
        raise ServiceError(ErrorCode.COMMANDER_NOT_REMOVABLE, "the commander cannot be removed")
    change = await mark_left(session, player)
    await session.merge(RemovalRecord(operation_id=operation.id, uid=player.uid))
    await session.commit()
    return change


async def _list_members(
    session: AsyncSession, operation_id: UUID, *filters: ColumnElement[bool]
) -> Sequence[PlayerRecord]:
    players = await session.exec(
        select(PlayerRecord)
        .where(PlayerRecord.operation_id == operation_id, IS_MEMBER, *filters)
        .order_by(col(PlayerRecord.player_number))
    )
    return players.all()


async def _require_player(
    session: AsyncSession, operation_id: UUID, player_number: int, *filters: ColumnElement[bool]
) -> PlayerRecord:
    player = await lock_player(
        session,
        col(PlayerRecord.operation_id) == operation_id,
        col(PlayerRecord.player_number) == player_number,
        *filters,
    )
    if player is None:
        raise ServiceError(
            ErrorCode.PLAYER_NOT_FOUND, f"player {player_number} is not in the operation"
        )
    return player
