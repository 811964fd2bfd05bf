import os

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from socketio import ASGIApp

from app.api.error_responses import register_error_handlers
from app.api.routes import health

from . import realtime, replay, routes

api = FastAPI(docs_url=None, redoc_url=None)
register_error_handlers(api)
api.include_router(health.router)
api.include_router(routes.router)
api.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])

uvicorn.run(
    ASGIApp(realtime.server, api, on_startup=replay.start_replay),
    host=os.environ["HOST"],
    port=int(os.environ["PORT"]),
    log_level="warning",
)
