"""Assembles the HTTP routes. It needs no settings, so the OpenAPI export can call it."""

from importlib.metadata import version

from fastapi import FastAPI
from starlette.types import Lifespan

from app.api.error_responses import register_error_handlers
from app.api.routes import (
    alerts,
    auth,
    health,
    invites,
    operations,
    overlays,
    players,
    roster,
    shared_markers,
    unlocks,
    uploads,
)
from app.schemas.errors import ErrorResponse

_JSON_ROUTE_MODULES = (
    health,
    auth,
    operations,
    players,
    roster,
    invites,
    unlocks,
    overlays,
    shared_markers,
    alerts,
)


def create_api(
    lifespan: Lifespan[FastAPI] | None = None, max_upload_bytes: int | None = None
) -> FastAPI:
    api = FastAPI(
        title="Squadgrid",
        version=version("squadgrid-server"),
        lifespan=lifespan,
        # The documentation pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "Refused request"},
            "5XX": {"model": ErrorResponse, "description": "Server failure; safe to retry"},
        },
    )
    register_error_handlers(api)
    for module in _JSON_ROUTE_MODULES:
        api.include_router(module.router)
    api.include_router(uploads.router, max_body_size=max_upload_bytes)
    return api
