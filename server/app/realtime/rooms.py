"""Socket.IO room names, and their mapping from the rules in app.services.access."""

from uuid import UUID

from app.services.access import Assignment, Membership

LOBBY_ROOM = "lobby"


def get_operation_room(operation_id: UUID) -> str:
    return f"operation:{operation_id}"


def get_force_room(force_id: UUID) -> str:
    return f"force:{force_id}"


def get_unit_room(unit_id: UUID) -> str:
    """Return the room of the players of other forces who unlocked the unit."""
    return f"unit:{unit_id}"


def get_subscribed_rooms(membership: Membership | None) -> set[str]:
    """Return the rooms of a socket that has `membership`."""
    if membership is None:
        return {LOBBY_ROOM}
    # A marshal already gets every unit through the force rooms.
    unit_ids = () if membership.is_marshal else membership.unlocked_unit_ids
    return {
        get_operation_room(membership.operation_id),
        *map(get_force_room, membership.visible_force_ids),
        *map(get_unit_room, unit_ids),
    }


def get_recipient_rooms(assignment: Assignment | None) -> set[str]:
    """Return the rooms that receive the position of a player who has `assignment`."""
    if assignment is None:
        return set()
    return {get_force_room(assignment.force_id), get_unit_room(assignment.unit_id)}
