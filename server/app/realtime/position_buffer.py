"""Holds each player's newest position, so that `pos` never waits for the database."""

import asyncio
from collections.abc import Iterable

from app.schemas.players import Player, PlayerState
from app.services.access import Assignment
from app.services.presence import ReceivedPosition


class PositionBuffer:
    """Each dictionary is keyed by player id."""

    def __init__(self) -> None:
        self._unsent: dict[int, ReceivedPosition] = {}
        self._unsaved: dict[int, ReceivedPosition] = {}
        # Held during a save: two concurrent bulk UPDATEs of the same rows could deadlock.
        self.save_lock = asyncio.Lock()

    def add_position(self, position: ReceivedPosition) -> None:
        player_id = position.sender.player_id
        self._unsent[player_id] = self._unsaved[player_id] = position

    def discard_outdated(self, player_id: int, assignment: Assignment | None) -> None:
        """Discard what must not be emitted or saved, now that the player has `assignment`."""
        unsent, unsaved = self._unsent.get(player_id), self._unsaved.get(player_id)
        if unsent and unsent.sender.assignment != assignment:
            del self._unsent[player_id]
        force_id = assignment.force_id if assignment else None
        if unsaved and unsaved.sender.assignment.force_id != force_id:
            del self._unsaved[player_id]

    def pop_unsent(self) -> Iterable[ReceivedPosition]:
        unsent, self._unsent = self._unsent, {}
        return unsent.values()

    def get_unsaved(self, player_id: int) -> ReceivedPosition | None:
        return self._unsaved.get(player_id)

    def list_unsaved(self) -> list[ReceivedPosition]:
        return list(self._unsaved.values())

    def mark_saved(self, positions: Iterable[ReceivedPosition]) -> None:
        """Remove `positions`, except where a newer one arrived while they were being saved."""
        for position in positions:
            if self._unsaved.get(position.sender.player_id) is position:
                del self._unsaved[position.sender.player_id]


def apply_position(player: Player, position: ReceivedPosition | None) -> None:
    """Replace the stored position of `player` with a buffered one, unless that is older."""
    if position is None or position.received_at < player.last_seen:
        return
    player.lat = position.lat
    player.lng = position.lng
    player.accuracy_m = position.accuracy_m
    player.last_seen = position.received_at
    player.state = PlayerState.ACTIVE
