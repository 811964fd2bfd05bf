"""The process-wide dependencies of services."""

import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime, timedelta

from anyio import CapacityLimiter
from sqlmodel.ext.asyncio.session import AsyncSession

from app.clock import Clock
from app.config import Settings
from app.database import create_engine, is_database_outage
from app.errors import ServiceError
from app.schemas.errors import ErrorCode
from app.services.image_storage import ImageStorage
from app.services.rate_limits import RateLimits

logger = logging.getLogger(__name__)

_MAX_CONCURRENT_IMAGE_DECODES = 2  # Bounds the memory that uploads can take.


class AppContext:
    def __init__(self, settings: Settings, clock: Clock) -> None:
        self.settings = settings
        self.get_time = clock
        self.engine = create_engine(settings)
        self._autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.rate_limits = RateLimits(settings)
        self.image_storage = ImageStorage(settings.upload_directory)
        self.image_workers = CapacityLimiter(_MAX_CONCURRENT_IMAGE_DECODES)

    def get_cutoff(self, age_seconds: float) -> datetime:
        """Return the time `age_seconds` ago."""
        return self.get_time() - timedelta(seconds=age_seconds)

    @asynccontextmanager
    async def open_session(self, *, has_transaction: bool = True) -> AsyncIterator[AsyncSession]:
        """Yield a session in which a database outage raises `service_unavailable`."""
        engine = self.engine if has_transaction else self._autocommit_engine
        try:
            async with AsyncSession(engine, expire_on_commit=False) as session:
                yield session
        except Exception as error:
            if not is_database_outage(error):
                raise
            logger.warning("Database is unavailable: %r", error)
            raise ServiceError(ErrorCode.SERVICE_UNAVAILABLE, "database is unavailable") from error
