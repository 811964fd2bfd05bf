"""The `squadgrid-server` command."""

import logging
import sys
from contextlib import suppress

import uvicorn
from pydantic import ValidationError
from starlette.types import ASGIApp

from app.config import Settings
from app.error_reporting import start_error_reporting
from app.main import create_app
from app.memory_tuning import tune_memory_management

_SHUTDOWN_TIMEOUT_SECONDS = 5
# The default of 5 s would close a background phone's connection just as it sends its next position.
_KEEP_ALIVE_TIMEOUT_SECONDS = 75


def build_server_config(app: ASGIApp, settings: Settings) -> uvicorn.Config:
    return uvicorn.Config(
        app,
        host=settings.host,
        port=settings.port,
        forwarded_allow_ips=settings.forwarded_allow_ips,
        log_config=None,
        ws="websockets-sansio",
        ws_max_size=settings.max_socket_message_bytes,
        ws_per_message_deflate=False,  # It would compress each batch again for every recipient.
        timeout_keep_alive=_KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=_SHUTDOWN_TIMEOUT_SECONDS,
    )


def load_settings() -> Settings:
    """Return the settings, or exit with one line for each invalid environment variable."""
    try:
        return Settings()
    except ValidationError as error:
        sys.exit(
            "\n".join(
                f"Invalid environment variable {str(details['loc'][0]).upper()}: {details['msg']}"
                for details in error.errors()
            )
        )


def main() -> None:
    settings = load_settings()
    logging.basicConfig(
        level=settings.log_level.upper(), format="%(asctime)s %(levelname)s %(message)s"
    )
    if settings.sentry_dsn:
        start_error_reporting(settings.sentry_dsn)
    config = build_server_config(create_app(settings), settings)
    tune_memory_management()
    with suppress(KeyboardInterrupt):  # uvicorn raises it again after a clean shutdown.
        uvicorn.Server(config).run()
