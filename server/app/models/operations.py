"""An operation and its structure of forces and units."""

import secrets
from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Column, Identity, Index
from sqlmodel import Field

from app.models.base import Record, create_enum_column
from app.schemas.operations import OperationStatus


def generate_invite_token() -> str:
    return secrets.token_hex(16)


class OperationRecord(Record, table=True):
    __tablename__ = "operations"
    __table_args__ = (Index(None, "status", "sequence_number"),)

    id: UUID = Field(primary_key=True)
    # Creation order, assigned by the database. It is the lobby's pagination key.
    sequence_number: int = Field(default=None, sa_column=Column(BigInteger, Identity()))
    name: str
    search_key: str
    commander_uid: UUID = Field(foreign_key="devices.uid", index=True)
    commander_callsign: str
    salt: str
    password_digest: str = Field(repr=False)
    status: OperationStatus = Field(
        default=OperationStatus.ACTIVE, sa_column=create_enum_column(OperationStatus)
    )
    are_forces_locked: bool = False
    # A counter, so that the number of a deleted player is not assigned again.
    last_player_number: int = 0
    game_date: date | None = None
    game_day_ends_at: datetime | None = None
    created_at: datetime
    edited_at: datetime | None = None
    ended_at: datetime | None = None


class ForceRecord(Record, table=True):
    __tablename__ = "forces"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    operation_id: UUID = Field(foreign_key="operations.id", ondelete="CASCADE", index=True)
    name: str
    color: str
    invite_token: str = Field(default_factory=generate_invite_token, unique=True, repr=False)
    sort_order: int


class UnitRecord(Record, table=True):
    __tablename__ = "units"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    operation_id: UUID = Field(foreign_key="operations.id", ondelete="CASCADE", index=True)
    force_id: UUID = Field(foreign_key="forces.id", ondelete="CASCADE", index=True)
    name: str
    salt: str | None = None
    password_digest: str | None = Field(default=None, repr=False)
    sort_order: int
