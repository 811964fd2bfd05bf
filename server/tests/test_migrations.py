import asyncio
import json

import pytest
from alembic import command

from tests.support.database import build_alembic_config, create_temporary_database, run_sql
from tests.support.device_client import get_body
from tests.support.game import Game
from tests.support.images import read_fixture
from tests.support.server import run_server

# Each has a fixture that fills the tables it added.
EARLIER_REVISIONS = ["0001", "0002", "0003"]
DEVICE_ID = "6f1c1a0e-5d0b-4c55-9f3b-0d6a3c1b2a11"
OPERATION_ID = "00000000-0000-4000-8000-000000000002"


@pytest.fixture
def empty_database_url():
    with create_temporary_database() as url:
        yield url


async def run_alembic(alembic_command, url, *arguments):
    # Alembic's environment starts an event loop of its own.
    await asyncio.to_thread(alembic_command, build_alembic_config(url), *arguments)


async def populate_database(url):
    for revision in EARLIER_REVISIONS:
        await run_alembic(command.upgrade, url, revision)
        script = read_fixture(f"revision_{revision}.sql").decode()
        await run_sql(url, *script.split(";")[:-1])


async def list_tables(url):
    query = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
    return [name for (name,) in await run_sql(url, query) if name != "alembic_version"]


async def read_cells(url):
    """Return every stored value as (table, column, value)."""
    return {
        (table, column, value)
        for table in await list_tables(url)
        for (row,) in await run_sql(url, f"SELECT to_jsonb({table}) FROM {table}")
        for column, value in json.loads(row).items()
    }


async def test_migrations_produce_the_schema_of_the_models(migrated_database_url):
    await run_alembic(command.check, migrated_database_url)  # Raises on any difference.


async def test_upgrade_keeps_every_stored_value(empty_database_url):
    await populate_database(empty_database_url)
    cells_before = await read_cells(empty_database_url)

    await run_alembic(command.upgrade, empty_database_url, "head")

    assert ("players", "lat", 49.6) in cells_before
    assert await read_cells(empty_database_url) >= cells_before


async def test_player_resumes_game_after_upgrade(empty_database_url):
    await populate_database(empty_database_url)

    await run_alembic(command.upgrade, empty_database_url, "head")

    async with run_server(empty_database_url) as server:
        device = await server.register_device(device_id=DEVICE_ID)
        snapshot = await (await device.open_socket()).join(OPERATION_ID)
    assert snapshot["operation"]["isCommander"] is True
    assert [player["lat"] for player in snapshot["players"]] == [49.6]
    assert snapshot["operation"]["overlay"]["rotationDeg"] == 12.5
    assert len(snapshot["unlockedUnitIds"]) == 1


async def test_upgraded_operation_admits_next_player_by_invite(empty_database_url):
    await populate_database(empty_database_url)

    await run_alembic(command.upgrade, empty_database_url, "head")

    async with run_server(empty_database_url) as server:
        commander = await server.register_device(device_id=DEVICE_ID)
        operation = get_body(await commander.http.get(f"/operations/{OPERATION_ID}"))
        game = Game(server, commander, operation)
        token = await game.read_invite_token("RED")
        response = await game.join_by_invite(await server.register_device(), "RED/Alpha", token)
    assert get_body(response)["playerNumber"] == 2


async def test_downgrade_removes_every_table(empty_database_url):
    await populate_database(empty_database_url)
    await run_alembic(command.upgrade, empty_database_url, "head")

    await run_alembic(command.downgrade, empty_database_url, "base")

    assert await list_tables(empty_database_url) == []
