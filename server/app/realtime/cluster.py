"""Connects the instances of a deployment through Redis."""

import asyncio
import json
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from redis.asyncio import Redis, RedisError
from redis.asyncio.client import PubSub
from socketio import AsyncRedisManager

from app.errors import ServiceError
from app.realtime.broadcast import BroadcastManager
from app.redis_options import build_redis_options

logger = logging.getLogger(__name__)

_EVENT_CHANNEL = "squadgrid:events"
_SYNC_CHANNEL = "squadgrid:sync"
_RECONNECT_DELAY_SECONDS = 1
_PING_INTERVAL_SECONDS = 2


class SyncScope(BaseModel):
    """The sockets whose rooms are outdated: those of one device or of one operation."""

    uid: UUID | None = None
    operation_id: UUID | None = None


class _SyncRequest(BaseModel):
    sender_host_id: str
    scope: SyncScope


class ClusterManager(AsyncRedisManager, BroadcastManager):
    """Carries emits between instances, and asks the others to read rooms from the database again.

    The base class resubscribes silently and up to a minute after an outage, so `_listen`, the
    method that python-socketio has subclasses implement, is replaced.
    """

    def __init__(self, url: str, sync_local_rooms: Callable[[SyncScope], Awaitable[None]]) -> None:
        super().__init__(url, channel=_EVENT_CHANNEL, redis_options=build_redis_options())
        self._client = Redis.from_url(url, decode_responses=True, **build_redis_options())
        self._sync_local_rooms = sync_local_rooms
        self._is_initialized = False
        self._is_available = True

    def initialize(self) -> None:
        if not self._is_initialized:  # The server calls it again for the first socket.
            self._is_initialized = True
            super().initialize()

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        self.initialize()
        try:
            yield
        finally:
            self.thread.cancel()
            await asyncio.wait([self.thread])
            await self._client.aclose()

    async def request_sync(self, scope: SyncScope) -> None:
        """If this request is lost, each instance's next presence check has the same effect."""
        request = _SyncRequest(sender_host_id=self.host_id, scope=scope)
        await self._send_message(_SYNC_CHANNEL, request.model_dump_json())

    async def _publish(self, data: Any) -> None:
        await self._send_message(_EVENT_CHANNEL, json.dumps(data))

    async def _send_message(self, channel: str, message: str) -> None:
        # During an outage, a timeout for each emit would delay this instance's own sockets.
        if self._is_available:
            try:
                await self._client.publish(channel, message)
            except RedisError as error:
                self._record_outage(error)

    async def _listen(self) -> AsyncIterator[str]:
        while True:
            try:
                async with self._client.pubsub() as subscription:
                    await subscription.subscribe(_EVENT_CHANNEL, _SYNC_CHANNEL)
                    while True:
                        if event := await self._receive_event(subscription):
                            yield event
            except RedisError as error:
                self._record_outage(error)
                await asyncio.sleep(_RECONNECT_DELAY_SECONDS)

    async def _receive_event(self, subscription: PubSub) -> str | None:
        """Handle the next message, and return its data if it is an emit."""
        message = await _read_message(subscription)
        if not self._is_available:
            logger.info("Redis is available again")
            self._is_available = True
            # To every instance's sockets: they may have missed this instance's events.
            await self.emit("resync", None)
        if message["type"] != "message":
            return None
        if message["channel"] == _EVENT_CHANNEL:
            return str(message["data"])
        request = _SyncRequest.model_validate_json(message["data"])
        if request.sender_host_id != self.host_id:
            # Later emits wait for this, so that none reaches a room that has been revoked.
            with suppress(ServiceError):
                await self._sync_local_rooms(request.scope)
        return None

    def _record_outage(self, error: RedisError) -> None:
        if self._is_available:
            logger.warning("Redis is unavailable: %r", error)
        self._is_available = False


async def _read_message(subscription: PubSub) -> dict[str, Any]:
    """Return the next message. An idle connection is pinged, so that a silent failure raises."""
    message = await subscription.get_message(timeout=_PING_INTERVAL_SECONDS)
    if message is None:
        await subscription.ping()
        message = await subscription.get_message(timeout=_PING_INTERVAL_SECONDS)
    if message is None:
        raise RedisError(f"no response to PING within {_PING_INTERVAL_SECONDS} s")
    return dict(message)
