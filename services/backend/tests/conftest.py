"""Every test talks HTTP to a real uvicorn server on a real PostgreSQL database."""

from contextlib import ExitStack
from uuid import uuid4

import pytest

from dev.client import InstallClient
from dev.sample_photos import create_jpeg
from tests.support import create_temporary_database, run_server_thread


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def server(database_url, tmp_path_factory):
    """A server with default settings. Tests stay independent by using their own installs."""
    with run_server_thread(database_url, tmp_path_factory.mktemp("storage")) as server:
        yield server


@pytest.fixture
def start_server(database_url, tmp_path):
    """Start a server that has its own storage directory and the given settings."""
    with ExitStack() as stack:

        def start(database_url=database_url, **settings):
            return stack.enter_context(run_server_thread(database_url, tmp_path, **settings))

        yield start


@pytest.fixture
def client(server):
    return InstallClient(server.http)


@pytest.fixture
def photo_id():
    return uuid4()


@pytest.fixture
def jpeg():
    return create_jpeg()


@pytest.fixture
def stored_photo_id(client, jpeg):
    photo_id = uuid4()
    client.upload_photo(photo_id, jpeg).raise_for_status()
    return photo_id
