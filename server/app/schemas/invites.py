"""Payloads of invites. A token travels only in bodies, never in a URL that could be logged."""

from uuid import UUID

from app.schemas.base import Schema
from app.schemas.fields import InviteToken
from app.schemas.operations import Operation


class Invite(Schema):
    force_id: UUID
    token: str


class InviteList(Schema):
    items: list[Invite]
    """One for each force, in the order of the forces."""


class InviteReplace(Schema):
    force_id: UUID
    token: InviteToken
    """The token to invalidate. If it has been replaced already, nothing changes."""


class InviteLookup(Schema):
    token: InviteToken


class InviteDetails(Schema):
    operation: Operation
    force_id: UUID
