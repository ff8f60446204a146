"""The order of disk and database operations. `benchmarks.crash_drill` kills real processes."""

import os

import psycopg

from app.models import Photo
from tests.support import assert_error


def test_file_and_directories_are_synced_before_the_row_is_committed(
    server, client, photo_id, jpeg, monkeypatch
):
    row_count_by_inode = {}
    original_fsync = os.fsync

    def record_fsync(descriptor):
        original_fsync(descriptor)
        row_count_by_inode[os.fstat(descriptor).st_ino] = server.count_rows(Photo.id, photo_id)

    monkeypatch.setattr(os, "fsync", record_fsync)

    client.upload_photo(photo_id, jpeg).raise_for_status()

    [path] = server.list_files(client)
    expected_paths = (path, path.parent, path.parent.parent)
    assert row_count_by_inode == {path.stat().st_ino: 0 for path in expected_paths}


def test_file_is_kept_when_the_reply_to_commit_is_lost(server, client, photo_id, jpeg, monkeypatch):
    upload = server.start_stalled_upload(client, photo_id, jpeg)
    original_commit = psycopg.AsyncConnection.commit

    async def commit_and_disconnect(connection):
        await original_commit(connection)
        await connection.close()
        raise psycopg.OperationalError("server closed the connection unexpectedly")

    with monkeypatch.context() as patch:
        patch.setattr(psycopg.AsyncConnection, "commit", commit_and_disconnect)
        response = upload.finish()

    assert_error(response, 503, "database_unavailable")
    assert client.download_photo(photo_id).content == jpeg


def test_retry_is_not_acknowledged_when_the_stored_file_is_missing(
    server, client, stored_photo_id, jpeg
):
    [path] = server.list_files(client)
    path.unlink()

    assert_error(client.upload_photo(stored_photo_id, jpeg), 503, "storage_unavailable")
