from uuid import uuid4

from sqlalchemy import update

from app.models import Install, Photo, PhotoTombstone
from tests.support import assert_error, list_photo_ids


def test_delete_removes_the_row_and_the_file(server, client, stored_photo_id):
    assert client.delete_photo(stored_photo_id).status_code == 204
    assert server.count_rows(Photo.id, stored_photo_id) == 0
    assert server.list_files(client) == []


def test_delete_keeps_the_other_photos(client, stored_photo_id, photo_id, jpeg):
    client.upload_photo(photo_id, jpeg)

    client.delete_photo(photo_id)

    assert list_photo_ids(client) == [str(stored_photo_id)]
    assert client.download_photo(stored_photo_id).content == jpeg


def test_delete_of_an_unknown_photo_succeeds_repeatedly(client, photo_id):
    assert [client.delete_photo(photo_id).status_code for _ in range(2)] == [204, 204]


def test_download_of_a_deleted_photo_gives_410(client, stored_photo_id):
    client.delete_photo(stored_photo_id)

    assert_error(client.download_photo(stored_photo_id), 410, "photo_deleted")


def test_photo_deleted_before_its_upload_is_not_stored(server, client, photo_id, jpeg):
    client.delete_photo(photo_id)

    assert_error(client.upload_photo(photo_id, jpeg), 410, "photo_deleted")
    assert server.list_files(client) == []


def test_photo_deleted_during_its_upload_is_not_stored(server, client, photo_id, jpeg):
    upload = server.start_stalled_upload(client, photo_id, jpeg)

    client.delete_photo(photo_id)

    assert server.list_files(client) == []
    assert_error(upload.finish(), 410, "photo_deleted")
    assert list_photo_ids(client) == []


def test_delete_with_an_empty_photo_id_does_not_delete_all(client, stored_photo_id):
    response = client.http.delete(
        f"/photos/{client.install_id}/", headers=client.headers, follow_redirects=True
    )

    assert_error(response, 404, "not_found")
    assert list_photo_ids(client) == [str(stored_photo_id)]


def test_delete_all_removes_rows_files_and_the_directory(server, client, stored_photo_id):
    client.delete_photo(uuid4())

    assert client.delete_all_photos().status_code == 204
    assert server.count_rows(Photo.install_id, client.install_id) == 0
    assert server.count_rows(PhotoTombstone.install_id, client.install_id) == 0
    assert server.list_paths(client) == []


def test_delete_all_removes_files_without_a_row(server, client, stored_photo_id, jpeg):
    [stored_path] = server.list_files(client)
    stored_path.with_name(f"{uuid4()}.crashed.jpg").write_bytes(jpeg)

    client.delete_all_photos()

    assert server.list_paths(client) == []


def test_delete_all_of_an_unknown_install_succeeds_repeatedly(client):
    assert [client.delete_all_photos().status_code for _ in range(2)] == [204, 204]


def test_delete_after_delete_all_succeeds_and_records_nothing(server, client, photo_id):
    client.delete_all_photos()

    assert client.delete_photo(photo_id).status_code == 204
    assert server.count_rows(PhotoTombstone.install_id, client.install_id) == 0


def test_deleted_install_gives_410_for_uploads_and_reads(client, stored_photo_id, jpeg):
    client.delete_all_photos()

    assert_error(client.upload_photo(uuid4(), jpeg), 410, "install_deleted")
    assert_error(client.download_photo(stored_photo_id), 410, "install_deleted")
    assert_error(client.list_photos(), 410, "install_deleted")
    assert_error(client.get_current_install(), 410, "install_deleted")


def test_upload_in_progress_does_not_survive_delete_all(server, client, photo_id, jpeg):
    upload = server.start_stalled_upload(client, photo_id, jpeg)

    client.delete_all_photos()

    assert server.list_paths(client) == []
    assert_error(upload.finish(), 410, "install_deleted")
    assert server.list_paths(client) == []


def test_upload_is_refused_once_delete_all_has_committed(server, client, stored_photo_id, jpeg):
    upload = server.start_stalled_upload(client, uuid4(), jpeg)

    # The state of a delete-all that has not yet reached the staged file.
    with server.open_session() as session:
        session.execute(update(Install).filter_by(id=client.install_id).values(is_deleted=True))
        session.commit()

    assert_error(upload.finish(), 410, "install_deleted")
