from uuid import uuid4

from PIL import ExifTags, Image

from dev.client import InstallClient
from dev.sample_photos import create_jpeg
from tests.support import assert_error, list_photo_ids


def test_token_alone_finds_the_install(server, client, stored_photo_id):
    response = InstallClient(server.http, token=client.token).get_current_install()

    assert response.json() == {"installId": str(client.install_id)}


def test_list_is_in_upload_order(client, jpeg):
    photo_ids = [str(uuid4()) for _ in range(5)]
    for photo_id in photo_ids:
        client.upload_photo(photo_id, jpeg)

    assert list_photo_ids(client) == photo_ids


def test_download_keeps_the_exif_orientation(client, photo_id):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = create_jpeg(exif=exif)
    client.upload_photo(photo_id, content)

    assert client.download_photo(photo_id).content == content


def test_download_is_an_uncacheable_jpeg(client, stored_photo_id, jpeg):
    headers = client.download_photo(stored_photo_id).headers

    assert headers["Content-Type"] == "image/jpeg"
    assert headers["Content-Length"] == str(len(jpeg))
    assert headers["Cache-Control"] == "private, no-store"
    assert headers["X-Content-Type-Options"] == "nosniff"


def test_download_of_an_unknown_photo_gives_404(client, stored_photo_id):
    assert_error(client.download_photo(uuid4()), 404, "not_found")
