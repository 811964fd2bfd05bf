"""The production server and Redis as child processes on loopback."""

import os
import socket
import subprocess
import sys
import time
from pathlib import Path

from app.config import Settings
from tests.support.server import SECRET_KEY

STARTUP_TIMEOUT_SECONDS = 60

SHORT_INTERVAL_SETTINGS = {
    "batch_interval_seconds": 0.05,
    "position_save_interval_seconds": 0.1,
    "presence_check_interval_seconds": 0.2,
}


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class ChildProcess:
    """A process that listens on `port`. It keeps that port when it is started again."""

    def __init__(self, command, port, **popen_options):
        self.port = port
        self._command = command
        self._popen_options = popen_options
        self._process = None

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception_info):
        self.kill()

    def start(self):
        self._process = subprocess.Popen(self._command, **self._popen_options)
        deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
        while not self._is_listening():
            if self._process.poll() is not None or time.monotonic() > deadline:
                self.kill()
                raise RuntimeError(f"{self._command[0]} did not listen on port {self.port}")
            time.sleep(0.02)

    def kill(self):
        """Send SIGKILL, so that no shutdown code runs."""
        self._process.kill()
        self._process.wait()

    def restart(self):
        self.kill()
        self.start()

    def _is_listening(self):
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.port)) == 0


def build_server_process(database_url, upload_directory, **setting_overrides):
    port = find_free_port()
    settings = {
        "database_url": database_url,
        "upload_directory": upload_directory,
        "secret_key": SECRET_KEY,
        "port": port,
        "log_level": "warning",
        **SHORT_INTERVAL_SETTINGS,
        **setting_overrides,
    }
    environment = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    } | {name.upper(): str(value) for name, value in settings.items()}
    return ChildProcess([Path(sys.executable).with_name("squadgrid-server")], port, env=environment)


def build_redis_process(working_directory):
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return ChildProcess(command, port, cwd=working_directory, stdout=subprocess.DEVNULL)
