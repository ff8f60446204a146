from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

from dev.client import InstallClient
from tests.support import assert_error


def test_photo_over_the_count_quota_gives_413(start_server, jpeg):
    server = start_server(max_photos_per_install=1)
    client = InstallClient(server.http)
    client.upload_photo(uuid4(), jpeg).raise_for_status()

    assert_error(client.upload_photo(uuid4(), jpeg), 413, "quota_exceeded")
    assert len(server.list_files(client)) == 1


def test_photo_over_the_byte_quota_gives_413(start_server, jpeg):
    client = InstallClient(start_server(max_bytes_per_install=2 * len(jpeg)).http)

    assert [client.upload_photo(uuid4(), jpeg).status_code for _ in range(3)] == [200, 200, 413]


def test_retry_of_a_stored_photo_succeeds_at_the_quota(start_server, photo_id, jpeg):
    client = InstallClient(start_server(max_photos_per_install=1).http)

    assert [client.upload_photo(photo_id, jpeg).status_code for _ in range(2)] == [200, 200]


def test_delete_frees_quota(start_server, photo_id, jpeg):
    client = InstallClient(start_server(max_photos_per_install=1).http)
    client.upload_photo(photo_id, jpeg).raise_for_status()

    client.delete_photo(photo_id)

    assert client.upload_photo(uuid4(), jpeg).status_code == 200


def test_concurrent_uploads_cannot_exceed_the_quota(start_server, jpeg):
    client = InstallClient(start_server(max_photos_per_install=3).http)

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: client.upload_photo(uuid4(), jpeg), range(8)))

    assert sorted(response.status_code for response in responses) == [200] * 3 + [413] * 5
