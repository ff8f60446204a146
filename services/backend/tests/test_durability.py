"""The order of disk and database operations. `benchmarks.crash_drill` kills real processes."""

import os

from sqlalchemy import event
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from app.models import Photo
from dev.client import InstallClient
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


def test_file_is_kept_when_the_reply_to_commit_is_lost(start_server, photo_id, jpeg):
    server = start_server()
    client = InstallClient(server.http)
    upload = server.start_stalled_upload(client, photo_id, jpeg)

    def raise_connection_error(session):
        raise OperationalError("COMMIT", None, ConnectionResetError())

    event.listen(Session, "after_commit", raise_connection_error)
    try:
        response = upload.finish()
    finally:
        event.remove(Session, "after_commit", raise_connection_error)

    assert_error(response, 503, "database_unavailable")
    assert client.download_photo(photo_id).content == jpeg
