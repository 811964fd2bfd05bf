"""Payloads that name players of any force, and therefore hold no position."""

from uuid import UUID

from pydantic import StrictBool

from app.schemas.base import Schema
from app.schemas.players import PlayerIdentity, PlayerState


class RosterEntry(PlayerIdentity):
    state: PlayerState
    is_marshal: bool


class Roster(Schema):
    items: list[RosterEntry]
    """Every active and stale player, ordered by player number."""


class PlayerUpdate(Schema):
    """An omitted field keeps its value."""

    unit_id: UUID | None = None
    is_marshal: StrictBool | None = None
