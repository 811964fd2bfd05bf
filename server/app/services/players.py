"""Joining and leaving an operation."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.errors import ServiceError
from app.models import PlayerRecord, UnitRecord, UnlockRecord
from app.schemas.errors import ErrorCode
from app.schemas.players import Player, PlayerCreate, PlayerState
from app.services.access import (
    IS_MEMBER,
    Assignment,
    get_assignment,
    is_commander,
    lock_player,
    require_active_operation,
)
from app.services.callsigns import choose_display_callsign
from app.services.devices import Device, lock_device
from app.services.passwords import verify_password
from app.services.structure import require_unit


@dataclass(frozen=True)
class MembershipChange:
    """A committed change of a player's assignment."""

    player: PlayerRecord
    previous_assignment: Assignment | None


@dataclass(frozen=True)
class JoinResult:
    player: PlayerRecord
    changes: list[MembershipChange]


def describe_player(player: PlayerRecord) -> Player:
    return Player.model_validate(player, from_attributes=True, by_alias=False, by_name=True)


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
    player = await lock_player(session, device.uid, col(PlayerRecord.operation_id) == operation_id)
    previous_assignment = get_assignment(player) if player else None

    if not is_commander(operation, device.uid):
        await verify_password(
            context,
            session,
            device,
            operation,
            request.password_hash,
            is_address_limited=previous_assignment is None,
        )
    used_callsigns = await _list_other_callsigns(session, operation_id, device.uid)
    max_count = context.settings.max_players_per_operation
    if previous_assignment is None and len(used_callsigns) >= max_count:
        raise ServiceError(ErrorCode.OPERATION_FULL, f"operation is full at {max_count} players")

    departures = await _mark_left(
        session, device.uid, col(PlayerRecord.operation_id) != operation_id
    )
    if player is None:
        player = PlayerRecord(
            operation_id=operation_id,
            uid=device.uid,
            player_number=await _get_next_player_number(session, operation_id),
            force_id=unit.force_id,
            unit_id=unit.id,
            callsign=request.callsign,
            display_callsign=choose_display_callsign(request.callsign, used_callsigns),
            state=PlayerState.ACTIVE,
            last_seen=context.get_time(),
        )
        session.add(player)
    else:
        _rejoin_player(player, unit, request.callsign, used_callsigns, context.get_time())
    await session.commit()
    return JoinResult(player, [*departures, MembershipChange(player, previous_assignment)])


async def leave_operation(
    session: AsyncSession, uid: UUID, operation_id: UUID
) -> list[MembershipChange]:
    """End the membership of `uid` in `operation_id`. The result is empty if there is none."""
    departures = await _mark_left(session, uid, col(PlayerRecord.operation_id) == operation_id)
    await session.commit()
    return departures


async def _get_next_player_number(session: AsyncSession, operation_id: UUID) -> int:
    last_number = await session.exec(
        select(func.max(PlayerRecord.player_number)).where(
            PlayerRecord.operation_id == operation_id
        )
    )
    return (last_number.one() or 0) + 1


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
    if player.state is PlayerState.STALE:
        _erase_position(player)  # With a new last_seen, the old position would appear current.
    player.force_id = unit.force_id
    player.unit_id = unit.id
    player.state = PlayerState.ACTIVE
    player.last_seen = now


async def _mark_left(
    session: AsyncSession, uid: UUID, operation_filter: ColumnElement[bool]
) -> list[MembershipChange]:
    player = await lock_player(session, uid, operation_filter, IS_MEMBER)
    if player is None:
        return []
    change = MembershipChange(player, get_assignment(player))
    player.state = PlayerState.LEFT
    _erase_position(player)
    await session.exec(delete(UnlockRecord).where(col(UnlockRecord.player_id) == player.id))
    return [change]


def _erase_position(player: PlayerRecord) -> None:
    player.lat = player.lng = player.accuracy_m = None
