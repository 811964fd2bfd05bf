"""`server`, which the commander uses, and `other_server` share PostgreSQL, Redis and uploads."""

import os
import shutil

import pytest

from tests.support.child_process import build_redis_process, build_server_process
from tests.support.remote_server import RemoteServer


@pytest.fixture(scope="module")
def redis_process(tmp_path_factory):
    if shutil.which("redis-server") is None and not os.environ.get("CI"):
        pytest.skip("redis-server is not on PATH")
    with build_redis_process(tmp_path_factory.mktemp("redis")) as process:
        yield process


@pytest.fixture(scope="module")
def setting_overrides():
    return {}


@pytest.fixture(scope="module")
def shared_settings(migrated_database_url, redis_process, tmp_path_factory, setting_overrides):
    return {
        "database_url": migrated_database_url,
        "upload_directory": tmp_path_factory.mktemp("uploads"),
        "redis_url": f"redis://127.0.0.1:{redis_process.port}",
        **setting_overrides,
    }


@pytest.fixture(scope="module")
def server_process(shared_settings):
    with build_server_process(**shared_settings) as process:
        yield process


@pytest.fixture(scope="module")
def other_process(shared_settings):
    with build_server_process(**shared_settings) as process:
        yield process


@pytest.fixture
def other_server(other_process, exit_stack):
    return RemoteServer(other_process, exit_stack)


@pytest.fixture
def connect_to_other_server(game, other_server):
    async def connect_player(unit="BLUE/Alpha"):
        return await game.connect_player(unit, device=await other_server.register_device())

    return connect_player
