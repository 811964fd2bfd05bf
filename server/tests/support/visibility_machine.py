"""Game actions on the real server, compared with a model of who sees what."""

import asyncio
import functools
from contextlib import AsyncExitStack

from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
)

from tests.support.factories import UNIT_PASSWORD, build_credentials
from tests.support.game import create_game
from tests.support.live_view import LiveView
from tests.support.server import run_server
from tests.support.visibility_model import ModelPlayer, get_force

UNITS = ["BLUE/Alpha", "BLUE/Beta", "RED/Alpha", "RED/Beta"]
PROTECTED_UNITS = ["BLUE/Beta", "RED/Beta"]
STEP_COUNT = 40

player_indexes = st.sampled_from(range(len(UNITS)))


def run_in_loop(method):
    """Adapt a coroutine method for Hypothesis, which calls rules synchronously."""

    @functools.wraps(method)
    def run(self, *arguments, **keywords):
        self.runner.run(method(self, *arguments, **keywords))

    return run


class VisibilityMachine(RuleBasedStateMachine):
    def __init__(self, database_url):
        super().__init__()
        self.database_url = database_url
        self.runner = asyncio.Runner()
        self.exit_stack = AsyncExitStack()
        self.password_by_unit = dict.fromkeys(PROTECTED_UNITS, UNIT_PASSWORD)
        self.force_by_marker_id = {}
        self.is_ended = False
        self.step_index = 0

    def teardown(self):
        self.runner.run(self.exit_stack.aclose())
        self.runner.close()

    @initialize(steps_per_batch=st.integers(1, 4))
    def start_game(self, steps_per_batch):
        self.steps_per_batch = steps_per_batch
        self.connect_one_player_per_unit()
        # With grants in place from the start, short sequences reach their revocation.
        self.toggle_marshal(index=0)
        self.unlock(index=1, unit="RED/Beta")
        self.unlock(index=2, unit="BLUE/Beta")
        self.place_marker(index=1)
        self.place_marker(index=3)

    @run_in_loop
    async def connect_one_player_per_unit(self):
        self.server = await self.exit_stack.enter_async_context(run_server(self.database_url))
        self.game = await create_game(self.server)
        self.players = [ModelPlayer(await self.game.add_player(unit), unit=unit) for unit in UNITS]
        for player in self.players:
            await self.connect(player)

    async def connect(self, player):
        if player.view is None:
            player.view = LiveView(await player.device.open_socket(), self.game.id)
        await player.view.request_snapshot()

    @rule(index=player_indexes, unit=st.sampled_from(UNITS))
    @run_in_loop
    async def join(self, index, unit):
        player = self.players[index]
        was_member = player.unit is not None
        response = await self.game.join(player.device, unit)
        assert response.is_success == (not self.is_ended and not player.is_removed)
        if response.is_success:
            player.unit = unit
            if not was_member:
                await self.connect(player)

    @rule(index=player_indexes)
    @run_in_loop
    async def leave(self, index):
        player = self.players[index]
        if player.view:
            await player.view.socket.leave(self.game.id)
            player.end_membership()

    @rule(index=player_indexes, unit=st.sampled_from(UNITS))
    def leave_and_rejoin(self, index, unit):
        self.leave(index=index)
        self.join(index=index, unit=unit)

    @rule(index=player_indexes, unit=st.sampled_from(PROTECTED_UNITS))
    @run_in_loop
    async def unlock(self, index, unit):
        player = self.players[index]
        response = await self.game.unlock(player.device, unit, self.password_by_unit[unit])
        assert response.is_success == (player.unit is not None)
        if player.unit and get_force(player.unit) != get_force(unit):
            player.unlocked_units.add(unit)

    @rule(index=player_indexes, unit=st.sampled_from(UNITS))
    @run_in_loop
    async def move_player(self, index, unit):
        player = self.players[index]
        await self.game.move_player(player.device, unit)
        if player.unit:
            player.unit = unit

    @precondition(lambda self: not any(player.is_removed for player in self.players))
    @rule(index=player_indexes)
    @run_in_loop
    async def remove(self, index):
        player = self.players[index]
        await self.game.remove_player(player.device)
        player.end_membership()
        player.is_removed = True

    @rule(index=player_indexes)
    @run_in_loop
    async def toggle_marshal(self, index):
        player = self.players[index]
        await self.game.update_player(player.device, isMarshal=not player.is_marshal)
        if player.unit:
            player.is_marshal = not player.is_marshal

    @rule(unit=st.sampled_from(PROTECTED_UNITS))
    @run_in_loop
    async def change_password(self, unit):
        self.password_by_unit[unit] += "-changed"
        await self.game.update_unit(unit, **build_credentials(self.password_by_unit[unit]))
        for player in self.players:
            player.unlocked_units.discard(unit)

    @rule(index=player_indexes)
    @run_in_loop
    async def place_marker(self, index):
        author = self.players[index]
        response = await self.game.place_marker(author.device)
        assert response.is_success == (author.unit is not None)
        if response.is_error:
            return
        marker, force = response.json(), get_force(author.unit)
        self.force_by_marker_id[marker["id"]] = force
        for viewer in self.players:
            if viewer.view:
                await viewer.view.socket.complete_round_trip()
                is_received = marker in viewer.view.socket.get_payloads("sharedMarker")
                assert is_received == viewer.may_see_force(force)

    @precondition(lambda self: self.force_by_marker_id)
    @rule(index=player_indexes)
    @run_in_loop
    async def delete_oldest_marker(self, index):
        player = self.players[index]
        marker_id, force = next(iter(self.force_by_marker_id.items()))
        await self.game.delete_marker(player.device, marker_id)
        if player.unit and get_force(player.unit) == force:
            del self.force_by_marker_id[marker_id]

    @rule(index=player_indexes)
    @run_in_loop
    async def disconnect(self, index):
        player = self.players[index]
        if player.view:
            await player.view.socket.disconnect()
            player.view = None

    @precondition(lambda self: any(player.view is None for player in self.players))
    @rule()
    @run_in_loop
    async def reconnect(self):
        for player in self.players:
            if player.view is None:
                await self.connect(player)

    @precondition(lambda self: self.step_index > STEP_COUNT - 10 and not self.is_ended)
    @rule()
    @run_in_loop
    async def end_operation(self):
        await self.game.end()
        self.is_ended = True
        for player in self.players:
            player.end_membership()

    @invariant()
    @run_in_loop
    async def check_clients(self):
        """Every phone sends a position after each step. Several steps may share one batch."""
        self.step_index += 1
        for player in self.players:
            await self.send_position(player)
        if self.step_index % self.steps_per_batch == 0:
            await self.server.flush_events()
            for player in self.players:
                if player.view:
                    await self.check_view(player)

    async def send_position(self, player):
        if player.view:
            await player.view.socket.send_position()
        else:
            await self.game.put_position(player.device)

    async def check_view(self, viewer):
        expected_units = {
            player.device.player_number: self.game.unit_ids[player.unit]
            for player in self.players
            if viewer.may_see_player(player)
        }
        senders = sorted(row[0] for row in viewer.view.socket.get_position_rows())
        assert senders == sorted(expected_units)
        await viewer.view.apply_events()
        assert viewer.view.unit_id_by_player_number == expected_units
        assert viewer.view.marker_ids == {
            marker_id
            for marker_id, force in self.force_by_marker_id.items()
            if viewer.may_see_force(force)
        }
