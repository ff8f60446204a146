from uuid import uuid4

from app.database import POOL_SIZE
from dev.client import InstallClient
from dev.server_process import wait_until
from tests.support import assert_error, assert_nothing_stored


def test_stalled_body_times_out_with_503(start_server, photo_id, jpeg):
    server = start_server(upload_timeout_seconds=0.2)
    client = InstallClient(server.http)

    response = client.start_upload(photo_id, jpeg).read_response()

    assert_error(response, 503, "upload_interrupted")
    assert_nothing_stored(server, client)


def test_stalled_uploads_hold_no_database_connection(server, client, jpeg):
    uploads = [server.start_stalled_upload(client, uuid4(), jpeg) for _ in range(2 * POOL_SIZE)]

    assert server.http.get("/health").status_code == 200
    assert {upload.finish().status_code for upload in uploads} == {200}


def test_disconnect_stores_nothing(server, client, photo_id, jpeg):
    server.start_stalled_upload(client, photo_id, jpeg).disconnect()

    wait_until(lambda: not server.list_files(client))
    assert_nothing_stored(server, client)


def test_disconnect_during_a_retry_keeps_the_stored_photo(server, client, stored_photo_id, jpeg):
    server.start_stalled_upload(client, stored_photo_id, jpeg).disconnect()

    wait_until(lambda: len(server.list_files(client)) == 1)
    assert client.download_photo(stored_photo_id).content == jpeg
