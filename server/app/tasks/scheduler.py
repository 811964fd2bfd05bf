"""Runs the background tasks for the lifetime of the application."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable, Iterable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from functools import partial

from app.context import AppContext
from app.errors import ServiceError
from app.realtime.hub import RealtimeHub
from app.tasks.cleanup import run_cleanup
from app.tasks.presence import check_presence, save_buffered_positions

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PeriodicTask:
    name: str
    interval_seconds: float
    run_once: Callable[[], Awaitable[None]]


def list_tasks(context: AppContext, hub: RealtimeHub) -> list[PeriodicTask]:
    settings = context.settings
    return [
        PeriodicTask(
            "save_positions",
            settings.position_save_interval_seconds,
            partial(save_buffered_positions, context, hub),
        ),
        PeriodicTask(
            "check_presence",
            settings.presence_check_interval_seconds,
            partial(check_presence, context, hub),
        ),
        PeriodicTask(
            "run_cleanup", settings.cleanup_interval_seconds, partial(run_cleanup, context, hub)
        ),
        # Counts need the database and positions must not wait for it, hence two tasks.
        PeriodicTask(
            "flush_players", settings.batch_interval_seconds, hub.player_feed.flush_events
        ),
        PeriodicTask(
            "flush_operations", settings.batch_interval_seconds, hub.operation_feed.flush_events
        ),
    ]


@asynccontextmanager
async def run_tasks(tasks: Iterable[PeriodicTask]) -> AsyncIterator[None]:
    running_tasks = [asyncio.create_task(_repeat_task(task), name=task.name) for task in tasks]
    try:
        yield
    finally:
        for running_task in running_tasks:
            running_task.cancel()
        await asyncio.gather(*running_tasks, return_exceptions=True)


async def run_logging_failure(name: str, run_once: Callable[[], Awaitable[None]]) -> None:
    try:
        await run_once()
    except ServiceError as error:
        logger.warning("Task %s failed: %s", name, error)
    except Exception:
        logger.exception("Task %s failed", name)


async def _repeat_task(task: PeriodicTask) -> None:
    loop = asyncio.get_running_loop()
    start_time = loop.time()
    while True:
        await asyncio.sleep(start_time + task.interval_seconds - loop.time())
        start_time = loop.time()
        await run_logging_failure(task.name, task.run_once)
