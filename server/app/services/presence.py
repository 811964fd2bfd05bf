"""Stores positions, and derives from their age who is active."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, DateTime, Double, Integer, Uuid, bindparam
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.context import AppContext
from app.models import PlayerRecord, UnitRecord
from app.schemas.players import PlayerState
from app.services.access import IS_MEMBER, Membership

IS_ACTIVE_PLAYER = col(PlayerRecord.state) == PlayerState.ACTIVE

# A correlated subquery, for use in a SELECT from `units`.
UNIT_ACTIVE_COUNT = (
    select(func.count())
    .where(PlayerRecord.unit_id == UnitRecord.id, IS_ACTIVE_PLAYER)
    .scalar_subquery()
)

# The statements of save_positions are built once, because it runs every second.
_PLAYER_IDS = bindparam("player_ids", type_=ARRAY(BigInteger))
_RECEIVED = (
    func.unnest(
        _PLAYER_IDS,
        bindparam("force_ids", type_=ARRAY(Uuid)),
        bindparam("lats", type_=ARRAY(Double)),
        bindparam("lngs", type_=ARRAY(Double)),
        bindparam("accuracies", type_=ARRAY(Integer)),
        bindparam("receive_times", type_=ARRAY(DateTime(timezone=True))),
    )
    .table_valued("player_id", "force_id", "lat", "lng", "accuracy_m", "received_at")
    .render_derived()
    .columns
)
_POSITION_UPDATE = (
    update(PlayerRecord)
    .where(
        col(PlayerRecord.id) == _RECEIVED.player_id,
        col(PlayerRecord.force_id) == _RECEIVED.force_id,
        col(PlayerRecord.last_seen) <= _RECEIVED.received_at,
        IS_MEMBER,
    )
    .values(
        lat=_RECEIVED.lat,
        lng=_RECEIVED.lng,
        accuracy_m=_RECEIVED.accuracy_m,
        last_seen=_RECEIVED.received_at,
    )
    .execution_options(synchronize_session=False)
)
_REACTIVATION_UPDATE = (
    update(PlayerRecord)
    .where(
        col(PlayerRecord.id) == func.any(_PLAYER_IDS),
        col(PlayerRecord.state) == PlayerState.STALE,
        col(PlayerRecord.last_seen) >= bindparam("cutoff"),
    )
    .values(state=PlayerState.ACTIVE)
    .returning(PlayerRecord)
    .execution_options(synchronize_session=False)
)


@dataclass(slots=True)
class ReceivedPosition:
    sender: Membership
    lat: float = field(repr=False)
    lng: float = field(repr=False)
    accuracy_m: int
    received_at: datetime


def get_presence_cutoff(context: AppContext) -> datetime:
    """Return the oldest `last_seen` with which a player is active."""
    return context.get_cutoff(context.settings.presence_timeout_seconds)


async def save_positions(
    context: AppContext, session: AsyncSession, positions: Sequence[ReceivedPosition]
) -> Sequence[PlayerRecord]:
    """Store `positions` in one UPDATE, and return the stale players that became active."""
    player_ids = [position.sender.player_id for position in positions]
    await session.exec(
        _POSITION_UPDATE,
        params={
            "player_ids": player_ids,
            "force_ids": [position.sender.assignment.force_id for position in positions],
            "lats": [position.lat for position in positions],
            "lngs": [position.lng for position in positions],
            "accuracies": [position.accuracy_m for position in positions],
            "receive_times": [position.received_at for position in positions],
        },
    )
    result = await session.exec(
        _REACTIVATION_UPDATE,
        params={"player_ids": player_ids, "cutoff": get_presence_cutoff(context)},
    )
    reactivated_players = result.scalars().all()
    await session.commit()
    return reactivated_players


async def mark_stale_players(context: AppContext, session: AsyncSession) -> Sequence[PlayerRecord]:
    """Mark the active players that exceeded the presence timeout as stale, and return them."""
    # A locked row is left to the next pass: waiting for it could deadlock with save_positions.
    expired_ids = (
        select(PlayerRecord.id)
        .where(IS_ACTIVE_PLAYER, PlayerRecord.last_seen < get_presence_cutoff(context))
        .with_for_update(key_share=True, skip_locked=True)
    )
    result = await session.exec(
        update(PlayerRecord)
        .where(col(PlayerRecord.id).in_(expired_ids))
        .values(state=PlayerState.STALE)
        .returning(PlayerRecord)
    )
    stale_players = result.scalars().all()
    await session.commit()
    return stale_players


async def count_active_players(
    session: AsyncSession, operation_ids: Collection[UUID]
) -> dict[UUID, dict[UUID, int]]:
    """Return the number of active players, by operation id and then by unit id."""
    rows = await session.exec(
        select(UnitRecord.operation_id, UnitRecord.id, UNIT_ACTIVE_COUNT).where(
            col(UnitRecord.operation_id).in_(operation_ids)
        )
    )
    counts: dict[UUID, dict[UUID, int]] = {}
    for operation_id, unit_id, active_count in rows:
        counts.setdefault(operation_id, {})[unit_id] = active_count
    return counts
