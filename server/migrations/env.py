"""Alembic environment: migrates the database at DATABASE_URL in one transaction."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from app.config import DatabaseSettings
from app.database import create_engine
from app.models.base import Record


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Record.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    # Tests pass the settings of a temporary database.
    settings = context.config.attributes.get("settings") or DatabaseSettings()
    engine = create_engine(settings, has_query_timeout=False)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(migrate_database())
