"""PostgreSQL stops answering, without refusing or closing any connection."""

import asyncio

import pytest

from tests.support.child_process import build_server_process
from tests.support.database import run_sql
from tests.support.database_proxy import DatabaseProxy
from tests.support.device_client import get_error
from tests.support.remote_server import RemoteServer, deliver_position, get_latitudes, poll_until

POOL_SIZE = 3


@pytest.fixture
async def proxy(database_url, exit_stack):
    return await exit_stack.enter_async_context(DatabaseProxy(database_url).run())


@pytest.fixture
def server(proxy, tmp_path, exit_stack):
    process = build_server_process(
        proxy.url, tmp_path, database_timeout_seconds=1, database_pool_size=POOL_SIZE
    )
    return RemoteServer(exit_stack.enter_context(process), exit_stack)


async def send_more_requests_than_pool_size(game):
    return await asyncio.gather(*(game.commander.http.get(game.path) for _ in range(POOL_SIZE + 1)))


async def test_http_answers_503(proxy, game):
    with proxy.partition_network():
        responses = await send_more_requests_than_pool_size(game)

    assert {get_error(response) for response in responses} == {(503, "service_unavailable")}


async def test_positions_flow(proxy, game):
    sender, teammate = await game.connect_player(), await game.connect_player()

    with proxy.partition_network():
        await send_more_requests_than_pool_size(game)
        await deliver_position(sender, teammate)

    assert get_latitudes(teammate, sender) == [49.6]


async def test_background_task_saves_position_after_recovery(database_url, proxy, game):
    player = await game.connect_player()

    with proxy.partition_network():
        await player.socket.send_position(lat=49.6)
        await send_more_requests_than_pool_size(game)

    rows = await poll_until(
        lambda: run_sql(database_url, "SELECT lat FROM players WHERE lat IS NOT NULL")
    )
    assert rows == [(49.6,)]
