"""Servers, databases and assertions that the tests share."""

import secrets
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from threading import Thread

import httpx
import uvicorn
from sqlalchemy import NullPool, create_engine, func, select
from sqlalchemy.orm import Session

from app.main import create_app
from app.models import Install
from app.settings import Settings
from dev.database import drop_database, get_database_url, prepare_database
from dev.server_process import create_http_client, run_server_process, wait_until


@dataclass(frozen=True)
class Server:
    http: httpx.Client
    database_url: str
    storage_directory: Path

    def list_paths(self, client):
        """Return the install's files, staged or published, and its directory."""
        paths = self.storage_directory.rglob("*")
        return [path for path in paths if str(client.install_id) in str(path)]

    def list_files(self, client):
        return [path for path in self.list_paths(client) if path.suffix == ".jpg"]

    def count_rows(self, column, value):
        with self.open_session() as session:
            return session.scalar(select(func.count()).where(column == value))

    def open_session(self):
        return Session(create_engine(self.database_url, poolclass=NullPool))

    def run_second_process(self, log_path, factory="app.main:create_app"):
        """Run the production command on the same database and storage directory."""
        environment = {
            "DATABASE_URL": self.database_url,
            "STORAGE_DIRECTORY": str(self.storage_directory),
            "MIN_FREE_BYTES": "0",
        }
        return run_server_process(environment, log_path, factory)

    def start_stalled_upload(self, client, photo_id, content):
        """Send half of a body, and wait until the server is writing it."""
        file_count = len(self.list_files(client))
        upload = client.start_upload(photo_id, content)
        wait_until(lambda: len(self.list_files(client)) > file_count)
        return upload


@contextmanager
def create_temporary_database():
    database_url = get_database_url(f"_test_{secrets.token_hex(4)}")
    prepare_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


@contextmanager
def run_server_thread(database_url, storage_directory, **overrides):
    settings = Settings(
        database_url=database_url,
        storage_directory=storage_directory,
        **{"min_free_bytes": 0, **overrides},
    )
    server = uvicorn.Server(
        uvicorn.Config(create_app(settings), port=0, log_config=None, timeout_graceful_shutdown=1)
    )
    thread = Thread(target=server.run)
    thread.start()
    try:
        wait_until(lambda: server.started)
        host, port = server.servers[0].sockets[0].getsockname()
        with create_http_client(f"http://{host}:{port}") as http:
            yield Server(http, database_url, storage_directory)
    finally:
        server.should_exit = True
        thread.join()


def assert_error(response, status_code, code):
    assert (response.status_code, response.json().get("code")) == (status_code, code)


def assert_nothing_stored(server, client):
    assert server.list_paths(client) == []
    assert server.count_rows(Install.id, client.install_id) == 0


def list_photo_ids(client):
    return [photo["remoteId"] for photo in client.list_photos().json()["photos"]]
