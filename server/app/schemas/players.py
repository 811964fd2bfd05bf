"""Payloads that describe a player and a player's position."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field, StrictBool

from app.schemas.alerts import OpenAlerts
from app.schemas.base import Schema
from app.schemas.fields import Callsign, InviteToken, Latitude, Longitude, PasswordHash


class PlayerState(StrEnum):
    ACTIVE = auto()
    STALE = auto()
    LEFT = auto()


class PlayerCreate(Schema):
    unit_id: UUID
    callsign: Callsign
    password_hash: PasswordHash | None = None
    """The commander omits it."""
    invite_token: InviteToken | None = None
    """Replaces `passwordHash` for the units of one force."""


class PlayerIdentity(Schema):
    player_number: int
    """Identifies the player within one operation."""
    display_callsign: str
    force_id: UUID
    unit_id: UUID


class Player(PlayerIdentity):
    state: PlayerState
    is_marshal: bool
    is_hit: bool
    lat: float | None
    lng: float | None
    accuracy_m: int | None
    last_seen: datetime


class PositionReport(Schema):
    """Payload of `pos`, and of a position sent over HTTP."""

    lat: Latitude
    lng: Longitude
    accuracy_m: float = Field(strict=True, ge=0, le=1_000_000)


class PositionReceipt(OpenAlerts):
    """Response to a position sent over HTTP."""


class HitStatus(Schema):
    is_hit: StrictBool
