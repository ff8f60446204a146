"""The connection pool and its session factory."""

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

CONNECTION_TIMEOUT_SECONDS = 5
POOL_SIZE = 10

SessionFactory = async_sessionmaker[AsyncSession]


def parse_database_url(database_url: str) -> URL:
    """Select the psycopg driver for a `postgres://` or `postgresql://` URL."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(database_url),
        connect_args={"connect_timeout": CONNECTION_TIMEOUT_SECONDS},
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=CONNECTION_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        hide_parameters=True,
    )
