"""Collects positions and player changes, and emits them as batched `players` events."""

from collections import defaultdict
from collections.abc import Iterable

from socketio import AsyncServer

from app.context import AppContext
from app.models import PlayerRecord
from app.realtime.position_buffer import PositionBuffer, apply_position
from app.realtime.rooms import get_recipient_rooms
from app.schemas.events import PlayersEvent, PositionRow
from app.schemas.players import Player, PositionReport
from app.services.access import Assignment, Membership, get_assignment
from app.services.players import MembershipChange
from app.services.presence import ReceivedPosition

_MICRODEGREES_PER_DEGREE = 1_000_000


class PlayerFeed:
    def __init__(self, context: AppContext, server: AsyncServer, positions: PositionBuffer) -> None:
        self._context = context
        self._server = server
        self._positions = positions
        self._updates_by_room: defaultdict[str, dict[int, Player]] = defaultdict(dict)
        self._removals_by_room: defaultdict[str, set[int]] = defaultdict(set)

    def queue_position(self, sender: Membership, report: PositionReport) -> None:
        self._positions.add_position(
            ReceivedPosition(
                sender, report.lat, report.lng, round(report.accuracy_m), self._context.get_time()
            )
        )

    def describe_player(self, record: PlayerRecord) -> Player:
        """Return the player with the newest position, which may not have been saved yet."""
        player = Player.from_record(record)
        apply_position(player, self._positions.get_unsaved(record.id))
        return player

    def queue_update(self, record: PlayerRecord) -> None:
        player = self.describe_player(record)
        for room in get_recipient_rooms(get_assignment(record)):
            self._updates_by_room[room][player.player_number] = player

    def queue_membership_change(self, change: MembershipChange) -> None:
        player = change.player
        previous, current = change.previous_assignment, get_assignment(player)
        self._positions.discard_outdated(player.id, current)
        for room in get_recipient_rooms(previous) - get_recipient_rooms(current):
            self._updates_by_room[room].pop(player.player_number, None)
            self._removals_by_room[room].add(player.player_number)
        self.queue_update(player)

    async def flush_events(self) -> None:
        removals_by_room, self._removals_by_room = self._removals_by_room, defaultdict(set)
        updates_by_room, self._updates_by_room = self._updates_by_room, defaultdict(dict)
        rows_by_room = _group_rows_by_room(self._positions.pop_unsent())

        # Removals go first, so that a socket in both rooms of a moved player keeps that player.
        for room, player_numbers in removals_by_room.items():
            await self._emit_batch(room, [], [], sorted(player_numbers))
        for room in rows_by_room.keys() | updates_by_room.keys():
            rows, players = rows_by_room[room], list(updates_by_room[room].values())
            if rows or players:
                await self._emit_batch(room, rows, players, [])

    async def _emit_batch(
        self, room: str, rows: list[PositionRow], players: list[Player], removed_numbers: list[int]
    ) -> None:
        event = PlayersEvent(
            server_time=self._context.get_time(),
            positions=rows,
            updated_players=players,
            removed_player_numbers=removed_numbers,
        )
        await self._server.emit("players", event.model_dump(mode="json"), to=room)


def _group_rows_by_room(
    positions: Iterable[ReceivedPosition],
) -> defaultdict[str, list[PositionRow]]:
    rows_by_assignment: defaultdict[Assignment, list[PositionRow]] = defaultdict(list)
    for position in positions:
        rows_by_assignment[position.sender.assignment].append(
            (
                position.sender.player_number,
                round(position.lat * _MICRODEGREES_PER_DEGREE),
                round(position.lng * _MICRODEGREES_PER_DEGREE),
                position.accuracy_m,
            )
        )
    rows_by_room: defaultdict[str, list[PositionRow]] = defaultdict(list)
    for assignment, rows in rows_by_assignment.items():
        for room in get_recipient_rooms(assignment):
            rows_by_room[room] += rows
    return rows_by_room
