"""Socket.IO payloads."""

from datetime import datetime
from uuid import UUID

from app.schemas.alerts import Alert, OpenAlerts
from app.schemas.base import Schema
from app.schemas.operations import Operation
from app.schemas.players import Player, PlayerIdentity, PositionReport
from app.schemas.shared_markers import SharedMarker, SharedMarkerDeletedEvent

PositionRow = tuple[int, int, int, int]


class JoinRequest(Schema):
    """Payload of `join`, acknowledged with an OperationSnapshot or an ErrorResponse."""

    operation_id: UUID


class LeaveRequest(Schema):
    """Payload of `leave`, acknowledged with a LeaveAcknowledgement or an ErrorResponse."""

    operation_id: UUID


class LeaveAcknowledgement(Schema):
    """Confirms that the device is not a member of the operation."""

    operation_id: UUID


class OperationSnapshot(Schema):
    """Everything that one member may see. It replaces the client's state."""

    operation: Operation
    own_player_number: int
    players: list[Player]
    """Visible active and stale players, including the member."""
    marshals: list[PlayerIdentity]
    """Of every force."""
    unlocked_unit_ids: list[UUID]
    shared_markers: list[SharedMarker]
    alerts: list[Alert]
    server_time: datetime


class PlayersEvent(Schema):
    """Payload of `players`: the changes of one batch interval."""

    server_time: datetime
    positions: list[PositionRow]
    """Rows of [playerNumber, latE6, lngE6, accuracyM]. Apply them after `updatedPlayers`."""
    updated_players: list[Player]
    """Players of whom something other than the position changed."""
    removed_player_numbers: list[int]


class CountEvent(Schema):
    """Payload of `count` in the lobby."""

    operation_id: UUID
    active_count: int


class MemberCountEvent(CountEvent):
    """Payload of `count` inside an operation."""

    active_count_by_unit_id: dict[UUID, int]


class EndedEvent(Schema):
    """Payload of `ended`."""

    operation_id: UUID


SOCKET_PAYLOADS: tuple[type[Schema], ...] = (
    JoinRequest,
    LeaveRequest,
    PositionReport,
    LeaveAcknowledgement,
    OperationSnapshot,
    PlayersEvent,
    CountEvent,
    MemberCountEvent,
    EndedEvent,
    SharedMarker,
    SharedMarkerDeletedEvent,
    OpenAlerts,
)
