"""Reports unexpected errors to Sentry, without coordinates or credentials."""

import logging
import re
from importlib.metadata import version
from typing import TYPE_CHECKING

import sentry_sdk
from sentry_sdk.integrations.fastapi import FastApiIntegration
from sentry_sdk.integrations.logging import LoggingIntegration
from sentry_sdk.integrations.starlette import StarletteIntegration
from sentry_sdk.transport import Transport

if TYPE_CHECKING:
    from sentry_sdk.types import Event, Hint

# An exception's message can quote any value. Coordinates, tokens, ids and hashes contain digits.
_WORD_WITH_DIGIT = re.compile(r"(?<!\S)[^\s\d]*\d\S*")


def start_error_reporting(dsn: str, transport: Transport | None = None) -> None:
    sentry_sdk.init(
        dsn,
        transport=transport,
        release=f"squadgrid-server@{version('squadgrid-server')}",
        auto_enabling_integrations=False,
        integrations=[
            StarletteIntegration(),
            FastApiIntegration(),
            # Socket handlers and background tasks report their failures through logging.
            LoggingIntegration(level=None, event_level=logging.ERROR),
        ],
        data_collection={
            "user_info": False,
            "cookies": {"mode": "off"},
            "http_headers": {"request": {"mode": "off"}},
            "http_bodies": [],
            "url_query_params": {"mode": "off"},
            "database_query_data": False,
            "stack_frame_variables": False,
        },
        max_breadcrumbs=0,
        auto_session_tracking=False,
        before_send=_scrub_event,
    )


def _scrub_event(event: "Event", _hint: "Hint") -> "Event":
    for exception in event.get("exception", {}).get("values", []):
        exception["value"] = _scrub_text(exception.get("value"))
    if log_entry := event.get("logentry"):
        event["logentry"] = {"message": _scrub_text(log_entry.get("formatted"))}
    return event


def _scrub_text(text: object) -> str:
    return _WORD_WITH_DIGIT.sub("[Filtered]", str(text))
