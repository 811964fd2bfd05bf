"""Options of every Redis client."""

from typing import Any

from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

_TIMEOUT_SECONDS = 2


def build_redis_options() -> dict[str, Any]:
    """Fail quickly and without retries: a silent reconnect would hide lost messages."""
    return {
        "socket_timeout": _TIMEOUT_SECONDS,
        "socket_connect_timeout": _TIMEOUT_SECONDS,
        "retry": Retry(NoBackoff(), retries=0),
    }
