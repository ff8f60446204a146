from uuid import uuid4

import pytest

from app.models import Photo
from app.multipart import MAX_PHOTO_BYTES
from dev.client import encode_upload
from dev.sample_photos import create_jpeg, create_jpeg_of_size


def test_upload_returns_the_photo_id_as_remote_id(client, photo_id, jpeg):
    response = client.upload_photo(photo_id, jpeg)

    assert (response.status_code, response.json()) == (200, {"remoteId": str(photo_id)})


def test_upload_stores_caption_date_and_size(client, photo_id, jpeg):
    client.upload_photo(photo_id, jpeg, caption="Week 20", takenAt="2027-02-01")

    assert client.list_photos().json()["photos"] == [
        {
            "remoteId": str(photo_id),
            "caption": "Week 20",
            "takenAt": "2027-02-01",
            "sizeBytes": len(jpeg),
        }
    ]


@pytest.mark.parametrize("fields", [{}, {"caption": "", "takenAt": ""}], ids=["absent", "empty"])
def test_optional_fields_default_to_null(client, photo_id, jpeg, fields):
    client.upload_photo(photo_id, jpeg, **fields)

    [photo] = client.list_photos().json()["photos"]
    assert (photo["caption"], photo["takenAt"]) == (None, None)


@pytest.mark.parametrize(
    "caption",
    [
        pytest.param("first\nsecond\r\nthird\rfourth\n", id="line breaks"),
        pytest.param("  padded\t", id="whitespace"),
        pytest.param("Größe 宝宝 طفل 👩‍👩‍👧 e\u0301", id="non-ASCII"),
        pytest.param("<b>'; DROP TABLE photos; -- %s %20", id="markup and SQL"),
        pytest.param("🤰" * 500, id="500 code points outside the BMP"),
    ],
)
def test_caption_is_returned_as_sent(client, photo_id, jpeg, caption):
    client.upload_photo(photo_id, jpeg, caption=caption)

    assert client.list_photos().json()["photos"][0]["caption"] == caption


def test_photo_of_exactly_the_size_limit_is_stored(client, photo_id):
    content = create_jpeg_of_size(MAX_PHOTO_BYTES)

    client.upload_photo(photo_id, content, caption="🤰" * 500)

    assert client.download_photo(photo_id).content == content


def test_body_sent_one_byte_per_chunk_is_stored(client, photo_id, jpeg):
    body, content_type = encode_upload(jpeg)

    client.http.put(
        client.get_photo_path(photo_id),
        headers={**client.headers, "Content-Type": content_type},
        content=(bytes([byte]) for byte in body),
    )

    assert client.download_photo(photo_id).content == jpeg


def test_retry_after_a_lost_response_leaves_one_row_and_one_file(server, client, photo_id, jpeg):
    first_response = client.upload_photo(photo_id, jpeg)
    second_response = client.upload_photo(photo_id, jpeg)

    assert second_response.json() == first_response.json()
    assert server.count_rows(Photo.id, photo_id) == 1
    assert len(server.list_files(client)) == 1


def test_repeated_upload_replaces_nothing(client, stored_photo_id, jpeg):
    response = client.upload_photo(stored_photo_id, create_jpeg(), caption="Changed")

    assert response.status_code == 200
    assert client.download_photo(stored_photo_id).content == jpeg
    assert client.list_photos().json()["photos"][0]["caption"] is None


def test_upper_case_ids_name_the_same_photo(client, jpeg):
    photo_id = uuid4()
    path = f"/photos/{str(client.install_id).upper()}/{str(photo_id).upper()}"

    client.http.put(path, headers=client.headers, files={"file": jpeg})

    assert client.download_photo(photo_id).content == jpeg
