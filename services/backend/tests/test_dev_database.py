import secrets
import subprocess
import sys

import pytest
from sqlalchemy import NullPool, create_engine, inspect

from dev.database import PROJECT_DIRECTORY, drop_database, get_database_url
from dev.serve import PROFILES, prepare_profile_database


def test_name_suffix_selects_another_database_of_the_same_cluster(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgres://user:secret@localhost/photos")

    assert get_database_url("_e2e") == "postgresql+psycopg://user:secret@localhost/photos_e2e"


def test_unreachable_cluster_exits_with_instructions(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///photos?host={tmp_path}")

    with pytest.raises(SystemExit, match=r"Start PostgreSQL .* or set DATABASE_URL"):
        prepare_profile_database(PROFILES["development"])


def test_concurrent_processes_prepare_the_same_database():
    database_url = get_database_url(f"_test_{secrets.token_hex(4)}")
    script = "import sys, dev.database; dev.database.prepare_database(sys.argv[1])"
    command = [sys.executable, "-c", script, database_url]

    processes = [subprocess.Popen(command, cwd=PROJECT_DIRECTORY) for _ in range(2)]

    try:
        assert [process.wait() for process in processes] == [0, 0]
        assert inspect(create_engine(database_url, poolclass=NullPool)).has_table("photos")
    finally:
        drop_database(database_url)
