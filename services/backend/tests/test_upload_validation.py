import pytest

from app.multipart import MAX_BODY_BYTES, MAX_PHOTO_BYTES
from dev.client import encode_upload
from dev.sample_photos import create_jpeg_of_size
from tests.support import assert_error, assert_nothing_stored


def send_body(client, photo_id, body, content_type):
    headers = {**client.headers, "Content-Type": content_type}
    return client.http.put(client.get_photo_path(photo_id), headers=headers, content=body)


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"caption": "🤰" * 501}, id="caption of 501 code points"),
        pytest.param({"caption": "a" * 100_000}, id="caption over the field limit"),
        pytest.param({"caption": "a\x00b"}, id="NUL"),
        pytest.param({"caption": b"\xed\xa0\x80"}, id="lone surrogate"),
        pytest.param({"caption": "é".encode("latin-1")}, id="not UTF-8"),
        pytest.param({"caption": ["first", "second"]}, id="repeated field"),
        pytest.param({"takenAt": "2027-02-30"}, id="impossible date"),
        pytest.param({"takenAt": "01/02/2027"}, id="local date format"),
        pytest.param({"takenAt": "2027-02-01T00:00:00Z"}, id="date and time"),
        pytest.param({"takenAt": "86400"}, id="Unix timestamp"),
        pytest.param({"takenAt": b"\xff"}, id="date not UTF-8"),
        pytest.param({"taken_at": "2027-02-01"}, id="unknown field"),
    ],
)
def test_invalid_field_gives_422_and_stores_nothing(server, client, photo_id, jpeg, fields):
    response = client.upload_photo(photo_id, jpeg, **fields)

    assert_error(response, 422, "invalid_request")
    assert_nothing_stored(server, client)


def test_validation_message_names_the_field(client, photo_id, jpeg):
    response = client.upload_photo(photo_id, jpeg, caption="a" * 501)

    assert response.json()["message"] == "caption: String should have at most 500 characters"


def test_missing_file_gives_422_and_stores_nothing(server, client, photo_id):
    response = client.http.put(
        client.get_photo_path(photo_id), headers=client.headers, files={"caption": (None, "Text")}
    )

    assert_error(response, 422, "invalid_request")
    assert_nothing_stored(server, client)


@pytest.mark.parametrize(
    "content_type", ["image/jpeg", "multipart/form-data", "multipart/form-data; boundary=other"]
)
def test_wrong_content_type_gives_422(server, client, photo_id, jpeg, content_type):
    body, _ = encode_upload(jpeg)

    response = send_body(client, photo_id, body, content_type)

    assert_error(response, 422, "invalid_request")
    assert_nothing_stored(server, client)


def test_body_without_closing_boundary_gives_422(server, client, photo_id, jpeg):
    body, content_type = encode_upload(jpeg)

    response = send_body(client, photo_id, body[:-10], content_type)

    assert_error(response, 422, "invalid_request")
    assert_nothing_stored(server, client)


def test_id_that_is_not_a_uuid_gives_422(server, client, jpeg):
    assert_error(client.upload_photo("photo.jpg", jpeg), 422, "invalid_request")
    assert_nothing_stored(server, client)


def test_file_that_is_not_a_jpeg_gives_415_and_stores_nothing(server, client, photo_id):
    assert_error(client.upload_photo(photo_id, b"GIF89a"), 415, "invalid_jpeg")
    assert_nothing_stored(server, client)


def test_photo_one_byte_over_the_limit_gives_413(server, client, photo_id):
    response = client.upload_photo(photo_id, create_jpeg_of_size(MAX_PHOTO_BYTES + 1))

    assert_error(response, 413, "photo_too_large")
    assert_nothing_stored(server, client)


def test_oversized_content_length_gives_413_before_the_limit_is_reached(client, photo_id):
    upload = client.start_upload(photo_id, bytes(MAX_BODY_BYTES))

    assert_error(upload.read_response(), 413, "photo_too_large")


@pytest.mark.parametrize("padded_section", ["file", "epilogue"])
def test_chunked_body_gives_413_before_it_ends(server, client, photo_id, jpeg, padded_section):
    body, content_type = encode_upload(jpeg)
    prefix = body[: len(body) // 2] if padded_section == "file" else body
    chunk = prefix + bytes(MAX_BODY_BYTES)
    headers = {"Content-Type": content_type, "Transfer-Encoding": "chunked"}

    # The terminating chunk is never sent.
    upload = client.send_partial_body(photo_id, headers, b"%x\r\n%b\r\n" % (len(chunk), chunk))

    assert_error(upload.read_response(), 413, "photo_too_large")
    assert_nothing_stored(server, client)
