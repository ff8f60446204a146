import hashlib
from dataclasses import replace
from uuid import uuid4

import pytest

from app.models import Install
from dev.client import InstallClient, generate_token
from dev.sample_photos import create_jpeg
from tests.support import assert_error, assert_nothing_stored, list_photo_ids

READS = {
    "list": lambda client, photo_id: client.list_photos(),
    "download": lambda client, photo_id: client.download_photo(photo_id),
}
WRITES = {
    "upload": lambda client, photo_id: client.upload_photo(photo_id, create_jpeg()),
    "delete": lambda client, photo_id: client.delete_photo(photo_id),
    "delete all": lambda client, photo_id: client.delete_all_photos(),
}
OPERATIONS = READS | WRITES


@pytest.mark.parametrize("operation", OPERATIONS)
@pytest.mark.parametrize("is_token_bound", [False, True], ids=["unused token", "another's token"])
def test_wrong_token_reads_and_changes_nothing(
    server, client, stored_photo_id, jpeg, operation, is_token_bound
):
    other_client = InstallClient(server.http)
    if is_token_bound:
        other_client.upload_photo(uuid4(), jpeg).raise_for_status()

    response = OPERATIONS[operation](replace(client, token=other_client.token), stored_photo_id)

    assert_error(response, 401, "unauthorized")
    assert list_photo_ids(client) == [str(stored_photo_id)]
    assert client.download_photo(stored_photo_id).content == jpeg


@pytest.mark.parametrize("authorization", [None, "Bearer", "Bearer undefined", "Basic " + "A" * 20])
def test_missing_or_malformed_token_gives_401(server, client, authorization):
    headers = {"Authorization": authorization} if authorization else {}

    response = server.http.delete(f"/photos/{client.install_id}", headers=headers)

    assert_error(response, 401, "unauthorized")
    assert response.headers["WWW-Authenticate"] == "Bearer"
    assert_nothing_stored(server, client)


def test_wrong_token_is_refused_before_the_body_is_read(client, stored_photo_id, jpeg):
    upload = replace(client, token=generate_token()).start_upload(uuid4(), jpeg)

    assert_error(upload.read_response(), 401, "unauthorized")


@pytest.mark.parametrize("operation", WRITES)
def test_first_write_binds_the_token_hash(server, client, photo_id, operation):
    WRITES[operation](client, photo_id)

    with server.open_session() as session:
        install = session.get_one(Install, client.install_id)
    assert install.token_hash == hashlib.sha256(client.token.encode()).digest()


@pytest.mark.parametrize("operation", READS)
def test_read_does_not_bind(server, client, photo_id, operation):
    assert_error(READS[operation](client, photo_id), 401, "unauthorized")
    assert_nothing_stored(server, client)


@pytest.mark.parametrize("operation", WRITES)
def test_token_cannot_bind_a_second_install(server, client, stored_photo_id, operation):
    second_install = replace(client, install_id=uuid4())

    assert_error(WRITES[operation](second_install, uuid4()), 401, "unauthorized")
    assert_nothing_stored(server, second_install)


def test_unknown_token_finds_no_install(client):
    assert_error(client.get_current_install(), 401, "unauthorized")


def test_installs_with_the_same_photo_id_are_independent(server, client, stored_photo_id, jpeg):
    other_client = InstallClient(server.http)
    other_client.upload_photo(stored_photo_id, create_jpeg()).raise_for_status()
    other_client.delete_photo(stored_photo_id).raise_for_status()
    other_client.delete_all_photos().raise_for_status()

    assert client.upload_photo(stored_photo_id, jpeg).status_code == 200
    assert client.download_photo(stored_photo_id).content == jpeg


def test_install_bound_by_another_token_during_the_body_gives_401(server, client, photo_id, jpeg):
    upload = server.start_stalled_upload(replace(client, token=generate_token()), uuid4(), jpeg)
    client.upload_photo(photo_id, jpeg).raise_for_status()

    assert_error(upload.finish(), 401, "unauthorized")
    assert list_photo_ids(client) == [str(photo_id)]
