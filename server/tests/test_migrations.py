import asyncio

from alembic import command

from tests.support.database import build_alembic_config, create_temporary_database, run_sql


def test_migrations_produce_the_schema_of_the_models(migrated_database_url):
    command.check(build_alembic_config(migrated_database_url))  # Raises on any difference.


def test_downgrade_removes_every_table():
    with create_temporary_database() as url:
        command.upgrade(build_alembic_config(url), "head")

        command.downgrade(build_alembic_config(url), "base")

        query = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"
        assert asyncio.run(run_sql(url, query)) == [("alembic_version",)]
