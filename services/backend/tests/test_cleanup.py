import asyncio
import os
import time
from dataclasses import replace
from unittest.mock import Mock
from uuid import uuid4

import httpx
import psycopg
import pytest
from apscheduler.triggers.interval import IntervalTrigger
from sqlalchemy import delete

from app.cleanup import MIN_ORPHAN_AGE, delete_orphaned_files
from app.database import SessionFactory, create_database_engine
from app.models import Photo
from app.storage import PhotoStorage
from dev.server_process import wait_until
from tests.support import assert_error, create_temporary_database


@pytest.fixture
def server(start_server):
    """A server with its own storage directory, since the job visits every install."""
    return start_server()


@pytest.fixture
def stored_path(server, client, stored_photo_id):
    [path] = server.list_files(client)
    backdate_files([path])
    return path


@pytest.fixture
def crash_upload(server, client, photo_id, jpeg, tmp_path):
    """Upload `photo_id` to a process of `factory_name` in `tests.crashing_server`."""

    def upload(factory_name):
        factory = f"tests.crashing_server:{factory_name}"
        with (
            server.run_second_process(tmp_path / "server.log", factory) as process,
            pytest.raises(httpx.TransportError),
        ):
            replace(client, http=process.http).upload_photo(photo_id, jpeg)

    return upload


def backdate_files(paths):
    assert paths
    modified_time = time.time() - 2 * MIN_ORPHAN_AGE.total_seconds()
    for path in paths:
        os.utime(path, (modified_time, modified_time))


def write_old_file(path):
    path.parent.mkdir(exist_ok=True)
    path.write_bytes(b"orphan")
    backdate_files([path])
    return path


def run_cleanup(server, database_url=None, job_count=1):
    async def run_jobs():
        engine = create_database_engine(database_url or server.database_url)
        storage = PhotoStorage(server.storage_directory, min_free_bytes=0)
        await asyncio.gather(
            *(delete_orphaned_files(SessionFactory(engine), storage) for _ in range(job_count))
        )
        await engine.dispose()

    asyncio.run(run_jobs())


def test_old_staged_file_is_deleted(server):
    path = write_old_file(server.storage_directory / "staging" / f"{uuid4()}.{uuid4()}.a.jpg")

    run_cleanup(server)

    assert not path.exists()


def test_upload_in_progress_is_kept(server, client, photo_id, jpeg):
    upload = server.start_stalled_upload(client, photo_id, jpeg)

    run_cleanup(server)

    assert upload.finish().status_code == 200


def test_file_of_a_kill_before_commit_is_deleted(server, client, crash_upload):
    crash_upload("create_app_killed_before_commit")
    backdate_files(server.list_files(client))

    run_cleanup(server)

    assert server.list_files(client) == []


def test_recent_file_without_a_row_is_kept(server, client, crash_upload):
    crash_upload("create_app_killed_before_commit")
    paths = server.list_files(client)

    run_cleanup(server)

    assert server.list_files(client) == paths


def test_file_of_a_failed_commit_is_deleted(server, client, photo_id, jpeg, monkeypatch):
    upload = server.start_stalled_upload(client, photo_id, jpeg)
    with monkeypatch.context() as patch:
        patch.setattr(psycopg.AsyncConnection, "commit", Mock(side_effect=psycopg.OperationalError))
        assert_error(upload.finish(), 503, "database_unavailable")
    backdate_files(server.list_files(client))

    run_cleanup(server)

    assert server.list_files(client) == []


def test_photo_of_a_kill_after_commit_is_kept(server, client, photo_id, jpeg, crash_upload):
    crash_upload("create_app_killed_after_commit")
    backdate_files(server.list_files(client))

    run_cleanup(server)

    assert client.download_photo(photo_id).content == jpeg


def test_empty_database_keeps_a_photo_that_only_a_retry_acknowledged(
    server, client, photo_id, jpeg, crash_upload
):
    crash_upload("create_app_killed_after_commit")
    client.upload_photo(photo_id, jpeg).raise_for_status()
    backdate_files(server.list_files(client))

    with create_temporary_database() as empty_database_url:
        run_cleanup(server, empty_database_url)

    assert client.download_photo(photo_id).content == jpeg


def test_superseded_attempt_is_deleted_and_the_photo_kept(
    server, client, stored_photo_id, stored_path
):
    write_old_file(stored_path.with_name(f"{stored_photo_id}.crashed.jpg"))

    run_cleanup(server)

    assert server.list_files(client) == [stored_path]


def test_file_of_a_deleted_photo_is_deleted(server, client, stored_photo_id, stored_path):
    client.delete_photo(stored_photo_id)
    write_old_file(stored_path)

    run_cleanup(server)

    assert server.list_files(client) == []


def test_directory_of_a_deleted_install_is_deleted(server, client, stored_path):
    client.delete_all_photos()
    write_old_file(stored_path)

    run_cleanup(server)

    assert server.list_paths(client) == []


def test_empty_database_deletes_no_photo(server, stored_path):
    with create_temporary_database() as empty_database_url:
        run_cleanup(server, empty_database_url)

    assert stored_path.exists()


def test_database_older_than_the_photo_does_not_delete_it(server, stored_photo_id, stored_path):
    with server.open_session() as session:
        session.execute(delete(Photo).where(Photo.id == stored_photo_id))
        session.commit()

    run_cleanup(server)

    assert stored_path.exists()


def test_foreign_directory_is_kept(server):
    path = write_old_file(server.storage_directory / "photos" / "lost+found" / "inode")

    run_cleanup(server)

    assert path.exists()


def test_concurrent_jobs_do_not_conflict(server, client, stored_photo_id, stored_path):
    for index in range(50):
        write_old_file(stored_path.with_name(f"{stored_photo_id}.{index}.jpg"))

    run_cleanup(server, job_count=4)

    assert server.list_files(client) == [stored_path]


def test_server_schedules_the_job(start_server, monkeypatch, tmp_path):
    path = write_old_file(tmp_path / "staging" / f"{uuid4()}.{uuid4()}.a.jpg")
    monkeypatch.setattr("app.main.CLEANUP_TRIGGER", IntervalTrigger(seconds=0.1))

    start_server()

    wait_until(lambda: not path.exists())
