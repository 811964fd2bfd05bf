"""Payloads that unlock a unit of another force."""

from uuid import UUID

from app.schemas.base import Schema
from app.schemas.fields import PasswordHash


class UnlockCreate(Schema):
    unit_id: UUID
    password_hash: PasswordHash
    """Computed with the unit's salt."""


class UnlockList(Schema):
    unlocked_unit_ids: list[UUID]
