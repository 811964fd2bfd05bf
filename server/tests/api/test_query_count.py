"""No route's number of SQL statements depends on the amount of stored data."""

from sqlalchemy import event

from tests.support.device_client import get_body
from tests.support.game import create_game
from tests.support.route_requests import ROUTES, prepare_route_requests


async def insert_operations(server, copy_count):
    game = await create_game(server)
    await server.run_sql(
        "INSERT INTO operations SELECT copy.*"
        f" FROM operations original, generate_series(1, {copy_count}) AS copy_index,"
        " jsonb_populate_record(original,"
        "   jsonb_build_object('id', md5(original.id::text || copy_index))) AS copy"
        f" WHERE original.id = '{game.id}'"
    )


async def add_active_players(game, player_count):
    for _ in range(player_count):
        player = await game.add_player()
        get_body(await game.unlock(player, "RED/Beta"))
        get_body(await game.place_marker(player))
        get_body(await game.send_alert(player))


async def count_queries_by_route(game):
    requests = await prepare_route_requests(game)
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    engine = game.server.context.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record_statement)
    query_count_by_route = {}
    for route, request in requests.items():
        statements.clear()
        (await request.send(game.commander.http)).raise_for_status()
        query_count_by_route[route] = len(statements)
    event.remove(engine, "before_cursor_execute", record_statement)
    return query_count_by_route


async def test_every_route_has_a_sample_request(game):
    assert sorted(await prepare_route_requests(game)) == sorted(ROUTES)


async def test_query_counts_are_the_same_with_10_and_5000_operations(server, game):
    await insert_operations(server, 8)
    await add_active_players(game, 1)
    expected_counts = await count_queries_by_route(game)

    large_game = await create_game(server)
    await insert_operations(server, 5000)
    await add_active_players(large_game, 20)

    assert await count_queries_by_route(large_game) == expected_counts
    assert expected_counts["GET /operations"] > 0
