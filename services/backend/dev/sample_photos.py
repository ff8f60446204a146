"""JPEG files for tests and benchmarks."""

import io
import os

from PIL import Image


def create_jpeg(width: int = 64, height: int = 48, **save_options: object) -> bytes:
    """Encode random pixels, so that no two results are equal."""
    image = Image.frombytes("RGB", (width, height), os.urandom(width * height * 3))
    output = io.BytesIO()
    image.save(output, "JPEG", **save_options)
    return output.getvalue()


def create_jpeg_of_size(size_bytes: int) -> bytes:
    """Extend the scan of a small JPEG with random bytes until the file has `size_bytes`."""
    jpeg = create_jpeg()
    padding = os.urandom(size_bytes - len(jpeg)).replace(b"\xff", b"\x00")
    return jpeg[:-2] + padding + jpeg[-2:]
