import errno
import os
import shutil
from contextlib import contextmanager
from unittest.mock import Mock

import pytest
from sqlalchemy import make_url, text

from dev.client import InstallClient
from dev.database import connect_to_cluster
from tests.support import assert_error, assert_nothing_stored

TERMINATE_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity"
    " WHERE datname = :name AND usename = current_user"
)


@contextmanager
def refuse_database_connections(database_url):
    """Terminate the connections to the test database, and refuse new ones."""
    name = make_url(database_url).database
    with connect_to_cluster(database_url) as connection:
        connection.execute(text(f'ALTER DATABASE "{name}" ALLOW_CONNECTIONS false'))
        try:
            connection.execute(TERMINATE_CONNECTIONS, {"name": name})
            yield
        finally:
            connection.execute(text(f'ALTER DATABASE "{name}" ALLOW_CONNECTIONS true'))


def test_health_succeeds_when_database_and_storage_work(server):
    response = server.http.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_database_outage_gives_503_on_every_route(server, client, stored_photo_id, jpeg):
    with refuse_database_connections(server.database_url):
        responses = [
            client.upload_photo(stored_photo_id, jpeg),
            client.download_photo(stored_photo_id),
            client.list_photos(),
            client.delete_photo(stored_photo_id),
            client.delete_all_photos(),
            client.get_current_install(),
            server.http.get("/health"),
        ]

    for response in responses:
        assert_error(response, 503, "database_unavailable")


def test_first_request_after_a_database_outage_succeeds(server, client, stored_photo_id, jpeg):
    with refuse_database_connections(server.database_url):
        pass

    assert client.download_photo(stored_photo_id).content == jpeg


def test_database_outage_during_the_body_stores_nothing(server, client, photo_id, jpeg):
    upload = server.start_stalled_upload(client, photo_id, jpeg)

    with refuse_database_connections(server.database_url):
        assert_error(upload.finish(), 503, "database_unavailable")

    assert_nothing_stored(server, client)


@pytest.mark.parametrize(
    ("error_number", "status_code", "code"),
    [
        (errno.ENOSPC, 507, "storage_full"),
        (errno.EDQUOT, 507, "storage_full"),
        (errno.EIO, 503, "storage_unavailable"),
    ],
)
def test_disk_error_gives_5xx_and_stores_nothing(
    server, client, photo_id, jpeg, monkeypatch, error_number, status_code, code
):
    monkeypatch.setattr(os, "fsync", Mock(side_effect=OSError(error_number, "injected")))

    assert_error(client.upload_photo(photo_id, jpeg), status_code, code)
    assert_nothing_stored(server, client)


def test_free_space_below_the_minimum_gives_507(start_server, photo_id, jpeg):
    server = start_server(min_free_bytes=2**62)

    assert_error(InstallClient(server.http).upload_photo(photo_id, jpeg), 507, "storage_full")
    assert_error(server.http.get("/health"), 507, "storage_full")


def test_delete_works_below_the_minimum_free_space(start_server):
    client = InstallClient(start_server(min_free_bytes=2**62).http)

    assert client.delete_all_photos().status_code == 204


def test_missing_storage_directory_gives_503(start_server, photo_id, jpeg):
    server = start_server()
    client = InstallClient(server.http)
    client.upload_photo(photo_id, jpeg).raise_for_status()

    shutil.rmtree(server.storage_directory)

    assert_error(client.upload_photo(photo_id, jpeg), 503, "storage_unavailable")
    assert_error(client.download_photo(photo_id), 503, "storage_unavailable")
    assert_error(client.delete_photo(photo_id), 503, "storage_unavailable")
    assert_error(client.delete_all_photos(), 503, "storage_unavailable")
    assert_error(server.http.get("/health"), 503, "storage_unavailable")
