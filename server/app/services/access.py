"""Decides membership, command and visibility. Rooms and snapshots both derive from it."""

from collections.abc import Collection
from dataclasses import dataclass
from itertools import starmap
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, inspect, literal
from sqlalchemy.orm import Bundle
from sqlmodel import and_, col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from app.errors import ServiceError
from app.models import (
    ForceRecord,
    OperationRecord,
    PlayerRecord,
    RemovalRecord,
    UnitRecord,
    UnlockRecord,
)
from app.schemas.errors import ErrorCode
from app.schemas.operations import OperationStatus
from app.schemas.players import PlayerState

IS_MEMBER = col(PlayerRecord.state) != PlayerState.LEFT
IS_ACTIVE_OPERATION = col(OperationRecord.status) == OperationStatus.ACTIVE

# Read-only rows with the attributes of PlayerRecord. They load several times faster than records.
PLAYER_COLUMNS: Bundle[PlayerRecord] = Bundle("player", *inspect(PlayerRecord).columns)

# A player sees the own force, and a marshal sees every force.
_VISIBLE_FORCE_IDS = (
    select(func.array_agg(ForceRecord.id))
    .where(
        ForceRecord.operation_id == PlayerRecord.operation_id,
        or_(ForceRecord.id == PlayerRecord.force_id, PlayerRecord.is_marshal),
    )
    .scalar_subquery()
)

# After a change of force, a player's unlocks in the new force have no effect.
_UNLOCKED_UNIT_IDS = (
    select(func.array_agg(UnlockRecord.unit_id))
    .join(UnitRecord)
    .where(UnlockRecord.player_id == PlayerRecord.id, UnitRecord.force_id != PlayerRecord.force_id)
    .scalar_subquery()
)


@dataclass(frozen=True, slots=True)
class Assignment:
    """A player's force and unit, which determine who sees that player."""

    force_id: UUID
    unit_id: UUID


@dataclass(frozen=True, slots=True)
class Membership:
    """A player in an active operation, and what that player sees."""

    uid: UUID
    operation_id: UUID
    player_id: int
    player_number: int
    assignment: Assignment
    is_commander: bool
    is_marshal: bool
    visible_force_ids: frozenset[UUID]
    unlocked_unit_ids: frozenset[UUID]


@dataclass(frozen=True)
class Member:
    """The records of a request's sender, locked until the transaction ends."""

    operation: OperationRecord
    player: PlayerRecord


def is_commander(operation: OperationRecord, uid: UUID) -> bool:
    return operation.commander_uid == uid


def is_member(player: PlayerRecord | None) -> bool:
    return player is not None and player.state is not PlayerState.LEFT


def may_see_overlay(operation: OperationRecord, uid: UUID, player: PlayerRecord | None) -> bool:
    """The overlay reveals where the game is, so only members and the commander get it."""
    is_active = operation.status is OperationStatus.ACTIVE
    return is_active and (is_commander(operation, uid) or is_member(player))


def get_assignment(player: PlayerRecord) -> Assignment | None:
    """Return the assignment of `player`, or None if the player has left."""
    return Assignment(player.force_id, player.unit_id) if is_member(player) else None


def match_player(operation_id: UUID, uid: UUID) -> ColumnElement[bool]:
    return and_(PlayerRecord.operation_id == operation_id, PlayerRecord.uid == uid)


def build_visibility_filter(membership: Membership) -> ColumnElement[bool]:
    """Return the SQL condition for the players whose positions `membership` may see."""
    return and_(
        PlayerRecord.operation_id == membership.operation_id,
        IS_MEMBER,
        or_(
            col(PlayerRecord.force_id).in_(membership.visible_force_ids),
            col(PlayerRecord.unit_id).in_(membership.unlocked_unit_ids),
        ),
    )


def select_memberships(*extra_columns: Any) -> Select[*tuple[Any, ...]]:
    """Return a query whose rows hold the arguments of build_membership, then `extra_columns`."""
    columns = (
        PLAYER_COLUMNS,
        OperationRecord.commander_uid,
        _VISIBLE_FORCE_IDS,
        _UNLOCKED_UNIT_IDS,
    )
    query: Select[*tuple[Any, ...]] = select(*columns, *extra_columns)
    return query.join_from(PlayerRecord, OperationRecord).where(IS_MEMBER, IS_ACTIVE_OPERATION)


async def load_memberships(session: AsyncSession, uids: Collection[UUID]) -> dict[UUID, Membership]:
    """Return the membership of each of `uids` that has one, in a single query."""
    uid_array = literal(list(uids), ARRAY(Uuid))
    rows = await session.exec(select_memberships().where(PlayerRecord.uid == any_(uid_array)))
    return {membership.uid: membership for membership in starmap(build_membership, rows)}


def build_membership(
    player: PlayerRecord,
    commander_uid: UUID,
    visible_force_ids: Collection[UUID],
    unlocked_unit_ids: Collection[UUID] | None,
) -> Membership:
    return Membership(
        uid=player.uid,
        operation_id=player.operation_id,
        player_id=player.id,
        player_number=player.player_number,
        assignment=Assignment(player.force_id, player.unit_id),
        is_commander=player.uid == commander_uid,
        is_marshal=player.is_marshal,
        visible_force_ids=frozenset(visible_force_ids),
        unlocked_unit_ids=frozenset(unlocked_unit_ids or ()),
    )


async def require_operation(
    session: AsyncSession, operation_id: UUID, *, lock: bool = False
) -> OperationRecord:
    """Return the operation. `lock` serializes changes to it until the transaction ends."""
    operation = await session.get(
        OperationRecord, operation_id, with_for_update={"key_share": True} if lock else None
    )
    if operation is None:
        raise ServiceError(ErrorCode.NOT_FOUND, f"operation {operation_id} does not exist")
    return operation


async def require_active_operation(
    session: AsyncSession, operation_id: UUID, *, lock: bool = False
) -> OperationRecord:
    operation = await require_operation(session, operation_id, lock=lock)
    if operation.status is OperationStatus.ENDED:
        raise ServiceError(ErrorCode.OPERATION_ENDED, f"operation {operation_id} has ended")
    return operation


def require_commander(operation: OperationRecord, uid: UUID) -> None:
    if not is_commander(operation, uid):
        raise ServiceError(
            ErrorCode.NOT_COMMANDER, f"device is not the commander of operation {operation.id}"
        )


def require_commander_or_marshal(operation: OperationRecord, player: PlayerRecord) -> None:
    if not player.is_marshal:
        require_commander(operation, player.uid)


async def find_player(session: AsyncSession, operation_id: UUID, uid: UUID) -> PlayerRecord | None:
    return (await session.exec(select(PlayerRecord).where(match_player(operation_id, uid)))).first()


async def lock_player(session: AsyncSession, *filters: ColumnElement[bool]) -> PlayerRecord | None:
    player_query = select(PlayerRecord).where(*filters).with_for_update(key_share=True)
    return (await session.exec(player_query)).first()


async def require_member(session: AsyncSession, operation: OperationRecord, uid: UUID) -> Member:
    player = await lock_player(session, match_player(operation.id, uid), IS_MEMBER)
    if player is None:
        raise await explain_missing_membership(session, operation.id, uid)
    return Member(operation, player)


async def is_removed(session: AsyncSession, operation_id: UUID, uid: UUID) -> bool:
    return await session.get(RemovalRecord, (operation_id, uid)) is not None


async def require_not_removed(session: AsyncSession, operation_id: UUID, uid: UUID) -> None:
    if await is_removed(session, operation_id, uid):
        raise ServiceError(
            ErrorCode.PLAYER_REMOVED, f"device was removed from operation {operation_id}"
        )


async def explain_missing_membership(
    session: AsyncSession, operation_id: UUID, uid: UUID
) -> ServiceError:
    """Return `not_member`, unless there is a more specific reason, which is raised."""
    await require_active_operation(session, operation_id)
    await require_not_removed(session, operation_id, uid)
    return ServiceError(ErrorCode.NOT_MEMBER, f"device is not a member of operation {operation_id}")
