"""Limits on how often one client address may do something."""

import time

import limits
from limits.aio.storage import MemoryStorage, Storage
from limits.aio.strategies import FixedWindowRateLimiter

from app.config import Settings
from app.errors import ServiceError
from app.schemas.errors import ErrorCode


class RateLimit:
    def __init__(self, storage: Storage, name: str, notation: str) -> None:
        self._limiter = FixedWindowRateLimiter(storage)
        self._name = name
        self._limit = limits.parse(notation)

    async def require_capacity(self, *keys: str) -> None:
        """Raise `rate_limited` if the limit for `keys` is exhausted, without counting an event."""
        if not await self._limiter.test(self._limit, self._name, *keys):
            raise await self._build_error(keys)

    async def consume(self, *keys: str) -> None:
        """Count one event for `keys`, and raise `rate_limited` if it exceeds the limit."""
        if not await self._limiter.hit(self._limit, self._name, *keys):
            raise await self._build_error(keys)

    async def _build_error(self, keys: tuple[str, ...]) -> ServiceError:
        window = await self._limiter.get_window_stats(self._limit, self._name, *keys)
        return ServiceError(
            ErrorCode.RATE_LIMITED,
            f"{self._name} are limited to {self._limit}",
            retry_after_seconds=window.reset_time - time.time(),
        )


class RateLimits:
    def __init__(self, settings: Settings) -> None:
        storage = MemoryStorage()
        self.new_devices = RateLimit(storage, "new devices", settings.new_device_rate_limit)
        self.new_operations = RateLimit(
            storage, "new operations", settings.new_operation_rate_limit
        )
        self.failed_passwords = RateLimit(
            storage, "failed passwords", settings.failed_password_rate_limit
        )
