import io

import pytest
from PIL import Image

from app.jpeg import MAX_HEADER_BYTES, is_complete_jpeg
from dev.sample_photos import create_jpeg


def encode_image(image_format, **save_options):
    output = io.BytesIO()
    Image.open(io.BytesIO(create_jpeg())).save(output, image_format, **save_options)
    return output.getvalue()


def create_multi_picture_jpeg():
    return encode_image("MPO", save_all=True, append_images=[Image.new("RGB", (8, 8))])


def insert_thumbnail(jpeg):
    """Add a header segment that contains a complete JPEG, as an EXIF thumbnail does."""
    payload = create_jpeg(8, 8)
    return jpeg[:2] + b"\xff\xe1" + (len(payload) + 2).to_bytes(2) + payload + jpeg[2:]


def pad_header(jpeg, fill_byte_count):
    """Insert fill bytes, which may precede any marker, before the start-of-scan marker."""
    return jpeg.replace(b"\xff\xda", b"\xff" * fill_byte_count + b"\xff\xda", 1)


def set_maximum_dimensions(jpeg):
    height_offset = jpeg.index(b"\xff\xc0") + 5
    return jpeg[:height_offset] + b"\xff\xff\xff\xff" + jpeg[height_offset + 4 :]


def truncate_first_scan(jpeg):
    return jpeg[: jpeg.index(b"\xff\xd9") - 100]


COMPLETE_FILES = {
    "baseline": create_jpeg(),
    "progressive": create_jpeg(progressive=True),
    "with a thumbnail": insert_thumbnail(create_jpeg()),
    "motion photo": create_jpeg() + b"\x00\x00\x00\x18ftypmp42" + bytes(10_000),
    "multi-picture": create_multi_picture_jpeg(),
    "header under the limit": pad_header(create_jpeg(), MAX_HEADER_BYTES - 1024),
}
INVALID_FILES = {
    "empty": b"",
    "text": b"not an image",
    "PNG": encode_image("PNG"),
    "markers only": b"\xff\xd8\xff\xd9",
    "truncated header": create_jpeg()[:100],
    "truncated scan": truncate_first_scan(create_jpeg()),
    "truncated with a thumbnail": insert_thumbnail(truncate_first_scan(create_jpeg())),
    "truncated multi-picture with a thumbnail": insert_thumbnail(
        truncate_first_scan(create_multi_picture_jpeg())
    ),
    "header over the limit": pad_header(create_jpeg(), MAX_HEADER_BYTES),
    "decompression bomb": set_maximum_dimensions(create_jpeg()),
}


@pytest.mark.parametrize("name", COMPLETE_FILES)
def test_complete_jpeg_is_accepted(tmp_path, name):
    path = tmp_path / "photo.jpg"
    path.write_bytes(COMPLETE_FILES[name])

    assert is_complete_jpeg(path)


@pytest.mark.parametrize("name", INVALID_FILES)
def test_invalid_file_is_rejected(tmp_path, name):
    path = tmp_path / "photo.jpg"
    path.write_bytes(INVALID_FILES[name])

    assert not is_complete_jpeg(path)
