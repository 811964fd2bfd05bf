"""The `squadgrid-server` command."""

import gc
import logging
import sys
from contextlib import suppress

import uvicorn
from pydantic import ValidationError
from starlette.types import ASGIApp

from app.config import Settings
from app.error_reporting import start_error_reporting
from app.main import create_app

# Each batch allocates several objects per socket, so the default of 700 collects constantly.
_GC_ALLOCATION_THRESHOLD = 50_000
_SHUTDOWN_TIMEOUT_SECONDS = 5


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
    gc.freeze()
    gc.set_threshold(_GC_ALLOCATION_THRESHOLD)
    with suppress(KeyboardInterrupt):  # uvicorn raises it again after a clean shutdown.
        uvicorn.Server(config).run()
