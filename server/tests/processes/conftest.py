from contextlib import AsyncExitStack

import pytest

from tests.support.child_process import build_server_process
from tests.support.remote_server import RemoteServer


@pytest.fixture
async def exit_stack():
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture(scope="module")
def server_process(migrated_database_url, tmp_path_factory):
    with build_server_process(migrated_database_url, tmp_path_factory.mktemp("uploads")) as process:
        yield process


@pytest.fixture
def server(server_process, exit_stack):
    return RemoteServer(server_process, exit_stack)
