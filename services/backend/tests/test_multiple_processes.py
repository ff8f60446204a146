"""Two processes that share one database and one directory, racing on one install."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from uuid import uuid4

import pytest

from app.models import Photo
from dev.client import InstallClient
from dev.sample_photos import create_jpeg

RACE_COUNT = 10


@pytest.fixture(scope="module")
def second_process(server, tmp_path_factory):
    with server.run_second_process(tmp_path_factory.mktemp("logs") / "server.log") as process:
        yield process


def test_photo_stored_by_one_process_is_served_by_the_other(
    second_process, client, stored_photo_id, jpeg
):
    response = replace(client, http=second_process.http).download_photo(stored_photo_id)

    assert response.content == jpeg


def test_concurrent_uploads_of_one_id_store_exactly_one(server, second_process, client, photo_id):
    clients = [client, replace(client, http=second_process.http)] * 6
    contents = [create_jpeg() for _ in clients]

    with ThreadPoolExecutor(len(clients)) as executor:
        responses = list(
            executor.map(InstallClient.upload_photo, clients, [photo_id] * len(clients), contents)
        )

    assert {response.status_code for response in responses} == {200}
    assert client.download_photo(photo_id).content in contents
    assert len(server.list_files(client)) == 1


@pytest.mark.parametrize(
    "send_delete",
    [InstallClient.delete_photo, lambda client, photo_id: client.delete_all_photos()],
    ids=["delete", "delete all"],
)
def test_upload_that_races_a_delete_does_not_survive(server, second_process, jpeg, send_delete):
    for _ in range(RACE_COUNT):
        client, photo_id = InstallClient(server.http), uuid4()
        upload = server.start_stalled_upload(client, photo_id, jpeg)

        with ThreadPoolExecutor() as executor:
            upload_response = executor.submit(upload.finish)
            delete_response = send_delete(replace(client, http=second_process.http), photo_id)

        assert delete_response.status_code == 204
        assert upload_response.result().status_code in (200, 410)
        assert server.count_rows(Photo.id, photo_id) == 0
        assert server.list_files(client) == []


def test_concurrent_delete_all_requests_all_succeed(server, second_process, client, jpeg):
    for _ in range(20):
        client.upload_photo(uuid4(), jpeg).raise_for_status()
    clients = [client, replace(client, http=second_process.http)] * 3

    with ThreadPoolExecutor(len(clients)) as executor:
        responses = list(executor.map(InstallClient.delete_all_photos, clients))

    assert {response.status_code for response in responses} == {204}
    assert server.list_paths(client) == []
