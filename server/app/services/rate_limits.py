"""Limits on how often one client address may do something."""

import time
from collections.abc import Awaitable, Callable
from contextlib import suppress

import limits
from limits.aio.storage import MemoryStorage, RedisStorage, Storage
from limits.aio.strategies import FixedWindowRateLimiter
from limits.errors import StorageError

from app.config import Settings
from app.errors import ServiceError
from app.redis_options import build_redis_options
from app.schemas.errors import ErrorCode


class RateLimit:
    def __init__(self, storages: list[Storage], name: str, notation: str) -> None:
        self._limiters = [FixedWindowRateLimiter(storage) for storage in storages]
        self._name = name
        self._limit = limits.parse(notation)

    async def require_capacity(self, *keys: str) -> None:
        """Raise `rate_limited` if the limit for `keys` is exhausted, without counting an event."""
        await self._enforce_limit(FixedWindowRateLimiter.test, keys)

    async def consume_capacity(self, *keys: str) -> None:
        """Count one event for `keys`, and raise `rate_limited` if it exceeds the limit."""
        await self._enforce_limit(FixedWindowRateLimiter.hit, keys)

    async def _enforce_limit(
        self, is_allowed: Callable[..., Awaitable[bool]], keys: tuple[str, ...]
    ) -> None:
        """Apply `is_allowed` to the first limiter whose storage is available."""
        for limiter in self._limiters:
            with suppress(StorageError):
                if await is_allowed(limiter, self._limit, self._name, *keys):
                    return
                window = await limiter.get_window_stats(self._limit, self._name, *keys)
                raise ServiceError(
                    ErrorCode.RATE_LIMITED,
                    f"{self._name} are limited to {self._limit}",
                    retry_after_seconds=window.reset_time - time.time(),
                )


class RateLimits:
    def __init__(self, settings: Settings) -> None:
        storages = _create_storages(settings)
        self.new_devices = RateLimit(storages, "new devices", settings.new_device_rate_limit)
        self.new_operations = RateLimit(
            storages, "new operations", settings.new_operation_rate_limit
        )
        self.failed_passwords = RateLimit(
            storages, "failed passwords", settings.failed_password_rate_limit
        )


def _create_storages(settings: Settings) -> list[Storage]:
    """Instances share their counters in Redis. Without it, each counts in its own memory."""
    if settings.redis_url is None:
        return [MemoryStorage()]
    shared_storage = RedisStorage(
        f"async+{settings.redis_url}",
        implementation="redispy",
        wrap_exceptions=True,
        **build_redis_options(),
    )
    return [shared_storage, MemoryStorage()]
