from contextlib import AsyncExitStack

import pytest
from alembic import command

from tests.support.database import build_alembic_config, create_temporary_database, run_sql
from tests.support.game import create_game
from tests.support.server import run_server


@pytest.fixture(scope="session")
def migrated_database_url():
    with create_temporary_database() as url:
        command.upgrade(build_alembic_config(url), "head")
        yield url


@pytest.fixture
async def database_url(migrated_database_url):
    # Every other table cascades from these two.
    await run_sql(migrated_database_url, "DELETE FROM operations", "DELETE FROM devices")
    return migrated_database_url


@pytest.fixture
async def start_server(database_url, tmp_path):
    async with AsyncExitStack() as exit_stack:
        yield lambda **settings: exit_stack.enter_async_context(
            run_server(database_url, upload_directory=tmp_path, **settings)
        )


@pytest.fixture
async def server(request, start_server):
    marker = request.node.get_closest_marker("settings")
    return await start_server(**(marker.kwargs if marker else {}))


@pytest.fixture
async def device(server):
    """A registered device that is in no operation."""
    return await server.register_device()


@pytest.fixture
async def game(server):
    return await create_game(server)
