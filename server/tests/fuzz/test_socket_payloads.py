"""Hypothesis generates payloads for the handshake and for every event that a client sends."""

import pytest
from hypothesis import strategies as st

from tests.fuzz.support import EDGE_CASE_VALUES, check_examples

# Longer numbers and texts are refused by the transport, before any handler runs.
edge_case_values = st.sampled_from([value for value in EDGE_CASE_VALUES if len(repr(value)) < 50])
scalars = edge_case_values | st.floats() | st.integers() | st.text(max_size=10)
json_values = st.recursive(
    scalars,
    lambda values: st.lists(values) | st.dictionaries(st.text(max_size=5), values),
    max_leaves=5,
)
coordinates = st.floats(-90, 90) | scalars
position_reports = st.fixed_dictionaries(
    {"lat": coordinates, "lng": coordinates, "accuracyM": coordinates}
)


async def test_any_pos_payload_reaches_teammates_only_as_a_valid_position(server, game):
    sender, teammate = await game.connect_players("BLUE/Alpha", "BLUE/Beta")

    async def send_payload(payload):
        await sender.socket.emit("pos", payload)
        await sender.socket.complete_round_trip()
        await server.flush_events()
        await server.save_positions()
        server.clock.advance(seconds=1)

    await check_examples(position_reports | json_values, send_payload, example_count=300)

    rows = teammate.socket.get_position_rows()
    assert rows
    for _, lat_e6, lng_e6, accuracy_m in rows:
        assert abs(lat_e6) <= 90_000_000
        assert abs(lng_e6) <= 180_000_000
        assert 0 <= accuracy_m < 2**31


@pytest.mark.parametrize("event", ["join", "leave"])
async def test_any_payload_without_operation_id_is_refused(game, event):
    player = await game.connect_player()

    async def check_payload(payload):
        acknowledgement = await player.socket.call(event, payload)

        assert acknowledgement["code"] == "validation_failed"

    payloads = st.fixed_dictionaries({"operationId": json_values}) | json_values | st.binary()
    await check_examples(payloads | st.tuples(payloads, payloads), check_payload, example_count=100)


async def test_any_unknown_event_leaves_socket_in_operation(game):
    player = await game.connect_player()
    events = st.sampled_from(["connect", "disconnect", "*", "players", "pos\x00"]) | json_values

    async def send_event(event_and_payload):
        await player.socket.emit(*event_and_payload)
        await player.socket.complete_round_trip()

    await check_examples(st.tuples(events, json_values), send_event, example_count=100)

    assert await game.exchange_positions(player) == [[player.player_number]]


async def test_any_handshake_without_issued_token_is_refused(server):
    async def check_auth(auth):
        socket = await server.open_socket(auth)

        assert socket.connect_error["data"]["code"] == "invalid_token"

    auth_payloads = st.fixed_dictionaries({"token": json_values})
    await check_examples(auth_payloads, check_auth, example_count=40)
