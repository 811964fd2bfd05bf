"""Joining and leaving an operation, and a player's own status."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.errors import ServiceError
from app.models import PlayerRecord, UnitRecord, UnlockRecord
from app.schemas.errors import ErrorCode
from app.schemas.players import PlayerCreate, PlayerState
from app.services.access import (
    IS_MEMBER,
    Assignment,
    get_assignment,
    is_member,
    lock_player,
    match_player,
    require_active_operation,
)
from app.services.admission import require_admission
from app.services.callsigns import choose_display_callsign
from app.services.devices import Device, lock_device
from app.services.structure import require_unit


@dataclass(frozen=True)
class MembershipChange:
    """A player after a change, with what applied before it."""

    player: PlayerRecord
    previous_assignment: Assignment | None = None
    was_marshal: bool = False


@dataclass(frozen=True)
class JoinResult:
    player: PlayerRecord
    changes: list[MembershipChange]


def begin_change(player: PlayerRecord) -> MembershipChange:
    """Record the assignment and role of `player`. Call it before modifying the player."""
    return MembershipChange(player, get_assignment(player), player.is_marshal)


async def join_operation(
    context: AppContext,
    session: AsyncSession,
    device: Device,
    operation_id: UUID,
    request: PlayerCreate,
) -> JoinResult:
    """Make `device` an active player of the requested unit, leaving any other operation."""
    await lock_device(session, device.uid)
    operation = await require_active_operation(session, operation_id, lock=True)
    unit = await require_unit(session, operation_id, request.unit_id)
    player = await lock_player(session, match_player(operation_id, device.uid))
    await require_admission(
        context, session, device, request, operation=operation, unit=unit, player=player
    )
    used_callsigns = await _list_other_callsigns(session, operation_id, device.uid)
    max_count = context.settings.max_players_per_operation
    if not is_member(player) and len(used_callsigns) >= max_count:
        raise ServiceError(ErrorCode.OPERATION_FULL, f"operation is full at {max_count} players")

    departures = await _leave_matching_operation(
        session, device.uid, col(PlayerRecord.operation_id) != operation_id
    )
    if player is None:
        operation.last_player_number += 1
        player = PlayerRecord(
            operation_id=operation_id,
            uid=device.uid,
            player_number=operation.last_player_number,
            force_id=unit.force_id,
            unit_id=unit.id,
            callsign=request.callsign,
            display_callsign=choose_display_callsign(request.callsign, used_callsigns),
            state=PlayerState.ACTIVE,
            last_seen=context.get_time(),
        )
        session.add(player)
        change = MembershipChange(player)
    else:
        change = begin_change(player)
        _rejoin_player(player, unit, request.callsign, used_callsigns, context.get_time())
    await session.commit()
    return JoinResult(player, [*departures, change])


async def leave_operation(
    session: AsyncSession, uid: UUID, operation_id: UUID
) -> list[MembershipChange]:
    """End the membership of `uid` in `operation_id`. The result is empty if there is none."""
    departures = await _leave_matching_operation(
        session, uid, col(PlayerRecord.operation_id) == operation_id
    )
    await session.commit()
    return departures


async def set_hit_status(session: AsyncSession, player: PlayerRecord, *, is_hit: bool) -> None:
    player.is_hit = is_hit
    await session.commit()


def assign_unit(player: PlayerRecord, unit: UnitRecord) -> None:
    if player.force_id != unit.force_id:
        _erase_position(player)  # It would show the new force where the previous one is.
    player.force_id, player.unit_id = unit.force_id, unit.id


async def mark_left(session: AsyncSession, player: PlayerRecord) -> MembershipChange:
    """End the membership of `player`, with its position, unlocks and role. The caller commits."""
    change = begin_change(player)
    player.state = PlayerState.LEFT
    player.is_marshal = player.is_hit = False
    _erase_position(player)
    await session.exec(delete(UnlockRecord).where(col(UnlockRecord.player_id) == player.id))
    return change


async def _list_other_callsigns(session: AsyncSession, operation_id: UUID, uid: UUID) -> list[str]:
    callsigns = await session.exec(
        select(PlayerRecord.display_callsign).where(
            PlayerRecord.operation_id == operation_id, PlayerRecord.uid != uid, IS_MEMBER
        )
    )
    return list(callsigns)


def _rejoin_player(
    player: PlayerRecord, unit: UnitRecord, callsign: str, used_callsigns: list[str], now: datetime
) -> None:
    if player.state is PlayerState.LEFT or player.callsign != callsign:
        player.callsign = callsign
        player.display_callsign = choose_display_callsign(callsign, used_callsigns)
    # With a new last_seen, an old position would appear current.
    if player.state is PlayerState.STALE:
        _erase_position(player)
    assign_unit(player, unit)
    player.state = PlayerState.ACTIVE
    if player.lat is None:
        player.last_seen = now


async def _leave_matching_operation(
    session: AsyncSession, uid: UUID, operation_filter: ColumnElement[bool]
) -> list[MembershipChange]:
    player = await lock_player(session, col(PlayerRecord.uid) == uid, operation_filter, IS_MEMBER)
    return [await mark_left(session, player)] if player else []


def _erase_position(player: PlayerRecord) -> None:
    player.lat = player.lng = player.accuracy_m = None
