"""A device's participation in one operation."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Column, Identity, Index, UniqueConstraint, text
from sqlmodel import Field

from app.models.base import Record, create_enum_column
from app.schemas.players import PlayerState


class PlayerRecord(Record, table=True):
    __tablename__ = "players"
    # No index covers the position or last_seen, so that saving a position updates no index.
    __table_args__ = (
        UniqueConstraint("operation_id", "uid"),
        UniqueConstraint("operation_id", "player_number"),
        # A device is in one operation at a time.
        Index(
            "uq_players_current_uid", "uid", unique=True, postgresql_where=text("state <> 'left'")
        ),
    )

    id: int = Field(default=None, sa_column=Column(BigInteger, Identity(), primary_key=True))
    operation_id: UUID = Field(foreign_key="operations.id", ondelete="CASCADE")
    uid: UUID = Field(foreign_key="devices.uid", index=True)
    player_number: int
    force_id: UUID = Field(foreign_key="forces.id", index=True)
    unit_id: UUID = Field(foreign_key="units.id", index=True)
    callsign: str
    display_callsign: str
    state: PlayerState = Field(sa_column=create_enum_column(PlayerState))
    is_marshal: bool = False
    is_hit: bool = False
    lat: float | None = Field(default=None, repr=False)
    lng: float | None = Field(default=None, repr=False)
    accuracy_m: int | None = None
    last_seen: datetime


class UnlockRecord(Record, table=True):
    __tablename__ = "unlocks"

    player_id: int = Field(
        primary_key=True, foreign_key="players.id", ondelete="CASCADE", sa_type=BigInteger
    )
    unit_id: UUID = Field(primary_key=True, foreign_key="units.id", ondelete="CASCADE", index=True)


class RemovalRecord(Record, table=True):
    """Bars a device that the commander removed."""

    __tablename__ = "removals"

    operation_id: UUID = Field(primary_key=True, foreign_key="operations.id", ondelete="CASCADE")
    uid: UUID = Field(primary_key=True, foreign_key="devices.uid")
