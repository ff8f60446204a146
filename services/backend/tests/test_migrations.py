from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from app.models import Base
from dev.database import create_alembic_config
from tests.support import create_temporary_database


def test_migrations_match_the_models(database_url):
    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        engine = create_engine(database_url, poolclass=NullPool)
        assert inspect(engine).get_table_names() == ["alembic_version"]
