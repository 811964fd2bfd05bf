"""Combines the HTTP API, Socket.IO and the background tasks into one ASGI application."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, nullcontext
from functools import partial

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from socketio import ASGIApp

from app.api.application import create_api
from app.api.body_limit import BodyLimitMiddleware
from app.clock import Clock, get_system_time
from app.config import Settings
from app.context import AppContext
from app.realtime.handlers import EventHandlers
from app.realtime.hub import RealtimeHub
from app.realtime.position_interceptor import PositionInterceptor
from app.tasks.presence import save_buffered_positions
from app.tasks.scheduler import list_tasks, run_logging_failure, run_tasks


def create_app(settings: Settings, clock: Clock = get_system_time) -> PositionInterceptor:
    context = AppContext(settings, clock)
    hub = RealtimeHub(context)
    hub.server.register_namespace(EventHandlers(context, hub))

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        cluster_connection = hub.cluster.run_listener() if hub.cluster else nullcontext()
        async with cluster_connection, run_tasks(list_tasks(context, hub)):
            yield
        await run_logging_failure("save_positions", partial(save_buffered_positions, context, hub))
        await hub.server.shutdown()
        await context.engine.dispose()

    api = create_api(run_lifespan, settings.max_upload_bytes)
    api.state.context = context
    api.state.hub = hub
    api.add_middleware(BodyLimitMiddleware, max_body_size=settings.max_json_body_bytes)
    api.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return PositionInterceptor(ASGIApp(hub.server, api))
