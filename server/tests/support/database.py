"""Temporary databases on the PostgreSQL server that DATABASE_URL names."""

import asyncio
import os
from contextlib import asynccontextmanager, contextmanager
from pathlib import Path
from uuid import uuid4

import asyncpg
from alembic.config import Config
from sqlalchemy import make_url

from app.config import DatabaseSettings

SERVER_DIRECTORY = Path(__file__).parents[2]


def build_database_url(database_name):
    server_url = make_url(os.environ.get("DATABASE_URL") or "postgresql://")
    return server_url.set(database=database_name).render_as_string(hide_password=False)


async def run_sql(database_url, *statements):
    """Run `statements` in order, and return the rows of the last one as tuples."""
    connection = await asyncpg.connect(database_url)
    try:
        results = [await connection.fetch(statement) for statement in statements]
    finally:
        await connection.close()
    return [tuple(row) for row in results[-1]]


async def run_admin_sql(*statements):
    return await run_sql(build_database_url("postgres"), *statements)


@contextmanager
def create_temporary_database():
    name = f"squadgrid_test_{uuid4().hex}"
    asyncio.run(
        run_admin_sql(
            f"CREATE DATABASE {name}", f"ALTER DATABASE {name} SET synchronous_commit = off"
        )
    )
    try:
        yield build_database_url(name)
    finally:
        asyncio.run(run_admin_sql(f"DROP DATABASE {name} WITH (FORCE)"))


def build_alembic_config(database_url):
    settings = DatabaseSettings(database_url=database_url)
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"settings": settings})


@asynccontextmanager
async def refuse_connections(database_url):
    """Close the connections to a temporary database, and refuse new ones inside the block."""
    name = make_url(database_url).database
    await run_admin_sql(
        f"ALTER DATABASE {name} ALLOW_CONNECTIONS false",
        f"SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '{name}'"
        " AND usename = current_user",
    )
    try:
        yield
    finally:
        await run_admin_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")
