"""Runs migrations against `DATABASE_URL`, or the `database_url` attribute of the Alembic config."""

from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

from app.database import parse_database_url
from app.models import Base
from app.settings import DatabaseSettings

MIGRATION_LOCK_KEY = 1

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)

with engine.begin() as connection:
    # Serializes processes that start, and therefore migrate, at the same time.
    connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_KEY)))
    context.configure(
        connection=connection, target_metadata=Base.metadata, compare_server_default=True
    )
    context.run_migrations()
