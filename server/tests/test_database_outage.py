import pytest

from app.errors import ServiceError
from tests.support.database import refuse_connections
from tests.support.device_client import get_error


async def test_http_answers_503_during_outage(database_url, device):
    async with refuse_connections(database_url):
        # The first request finds a closed connection, and the second cannot open one.
        responses = [await device.http.get("/operations") for _ in range(2)]

    assert [get_error(response) for response in responses] == [(503, "service_unavailable")] * 2


async def test_socket_join_is_acknowledged_with_error_during_outage(database_url, game):
    player = await game.connect_player()

    async with refuse_connections(database_url):
        acknowledgement = await player.socket.join(game.id)

    assert acknowledgement["code"] == "service_unavailable"


async def test_positions_flow_during_outage(database_url, server, game):
    sender, teammate = await game.connect_players("BLUE/Alpha", "BLUE/Beta")

    async with refuse_connections(database_url):
        with pytest.raises(ServiceError):
            await server.check_presence()
        await sender.socket.send_position(1, 2)
        await server.flush_events()

    assert teammate.socket.get_position_rows() == [[1, 1_000_000, 2_000_000, 5]]


async def test_player_who_kept_sending_is_active_after_long_outage(database_url, server, game):
    [player] = await game.connect_players("BLUE/Alpha")
    async with refuse_connections(database_url):
        server.clock.advance(minutes=5)
        await player.socket.send_position()
        with pytest.raises(ServiceError):
            await server.save_positions()

    await server.check_presence()

    assert await server.run_sql("SELECT state, lat FROM players") == [("active", 49.6)]


async def test_count_that_failed_during_outage_is_emitted_afterwards(database_url, server, game):
    [player] = await game.connect_players("BLUE/Alpha")
    await game.add_player()
    async with refuse_connections(database_url):
        with pytest.raises(ServiceError):
            await server.flush_events()

    await server.flush_events()

    assert player.socket.get_active_counts() == [2]


async def test_sos_stored_just_before_outage_is_emitted_afterwards(database_url, server, game):
    sender, red = await game.connect_players("BLUE/Alpha", "RED/Alpha")
    await game.send_alert(sender)
    async with refuse_connections(database_url):
        with pytest.raises(ServiceError):
            await server.flush_events()

    await server.flush_events()

    assert [len(event["alerts"]) for event in red.socket.get_payloads("alerts")] == [1]
