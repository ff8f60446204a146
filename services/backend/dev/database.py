"""Creates and migrates the databases of development and tests."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, func, select, text

from app.database import CONNECTION_TIMEOUT_SECONDS, parse_database_url

PROJECT_DIRECTORY = Path(__file__).resolve().parent.parent
# No host and no user: the local Unix socket, as the current operating system user.
DEFAULT_DATABASE_URL = "postgresql:///tenmoons"
CREATE_DATABASE_LOCK_KEY = 2


def get_database_url(name_suffix: str = "") -> str:
    """Return `DATABASE_URL` or the default, with `name_suffix` appended to the database name."""
    url = parse_database_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    database_name = (url.database or "tenmoons") + name_suffix
    return url.set(database=database_name).render_as_string(hide_password=False)


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=PROJECT_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it to the latest revision."""
    database_name = _get_database_name(database_url)
    with connect_to_cluster(database_url) as connection:
        connection.execute(select(func.pg_advisory_lock(CREATE_DATABASE_LOCK_KEY)))
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": database_name}) is None:
            quoted_name = connection.dialect.identifier_preparer.quote(database_name)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")
            )
    command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    with connect_to_cluster(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(_get_database_name(database_url))
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


@contextmanager
def connect_to_cluster(database_url: str) -> Iterator[Connection]:
    """Connect in autocommit mode to the `postgres` database of the cluster of `database_url`."""
    engine = create_engine(
        parse_database_url(database_url).set(database="postgres"),
        connect_args={"connect_timeout": CONNECTION_TIMEOUT_SECONDS},
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    )
    with engine.connect() as connection:
        yield connection


def _get_database_name(database_url: str) -> str:
    database_name = parse_database_url(database_url).database
    if database_name is None:
        raise ValueError("database_url has no database name.")
    return database_name
