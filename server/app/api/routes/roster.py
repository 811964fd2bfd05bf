from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from app.api.dependencies import CommandedOperation, Hub, Session
from app.schemas.roster import PlayerUpdate, Roster, RosterEntry
from app.services import roster

router = APIRouter(prefix="/operations/{id}/players", tags=["roster"])

PlayerNumber = Annotated[int, Path(alias="playerNumber", ge=1, lt=2**31)]


@router.get("")
async def read_roster(operation: CommandedOperation, session: Session) -> Roster:
    """List the players of every force, without positions."""
    return await roster.load_roster(session, operation.id)


@router.patch("/{playerNumber}")
async def update_player(
    operation: CommandedOperation,
    player_number: PlayerNumber,
    body: PlayerUpdate,
    session: Session,
    hub: Hub,
) -> RosterEntry:
    """Move a player, also while forces are locked, or grant or revoke the marshal role."""
    change = await roster.update_player(session, operation.id, player_number, body)
    await hub.publish_membership_changes(change.player.uid, [change])
    return RosterEntry.from_record(change.player)


@router.delete("/{playerNumber}", status_code=HTTPStatus.NO_CONTENT)
async def remove_player(
    operation: CommandedOperation, player_number: PlayerNumber, session: Session, hub: Hub
) -> None:
    """Stop a player's feed at once, and bar the device from this operation."""
    change = await roster.remove_player(session, operation, player_number)
    await hub.publish_membership_changes(change.player.uid, [change])
