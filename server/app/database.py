"""The PostgreSQL engine, and the classification of its failures."""

import asyncpg
from sqlalchemy import exc
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from app.config import DatabaseSettings

_OUTAGE_ERRORS = (
    ConnectionError,
    TimeoutError,
    exc.TimeoutError,
    asyncpg.PostgresConnectionError,
    asyncpg.OperatorInterventionError,
    asyncpg.InsufficientResourcesError,
)


def create_engine(settings: DatabaseSettings, *, has_query_timeout: bool = True) -> AsyncEngine:
    timeout_seconds = settings.database_timeout_seconds

    async def open_connection() -> "asyncpg.Connection[asyncpg.Record]":
        try:
            # asyncpg parses the URL itself, so that libpq options such as sslmode work.
            return await asyncpg.connect(
                settings.database_url.get_secret_value(),
                timeout=timeout_seconds,
                command_timeout=timeout_seconds if has_query_timeout else None,
            )
        except (OSError, asyncpg.PostgresError) as error:
            raise ConnectionError(f"cannot connect to PostgreSQL: {error!r}") from error

    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=open_connection,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=timeout_seconds,
        hide_parameters=True,
    )


def is_database_outage(error: BaseException) -> bool:
    """Return whether `error`, or one of its causes, means that PostgreSQL is unavailable."""
    if isinstance(error, _OUTAGE_ERRORS):
        return True
    if isinstance(error, exc.DBAPIError) and error.connection_invalidated:
        return True
    return error.__cause__ is not None and is_database_outage(error.__cause__)
