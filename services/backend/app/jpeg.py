"""JPEG validation without decoding."""

import io
import mmap
from pathlib import Path

from PIL.Image import DecompressionBombError
from PIL.JpegImagePlugin import JpegImageFile

END_OF_IMAGE_MARKER = b"\xff\xd9"
# Pillow parses the header in Python, so an unbounded one can take seconds of CPU time.
MAX_HEADER_BYTES = 512 * 1024


def is_complete_jpeg(path: Path) -> bool:
    """Return whether the file has a JPEG header and an end-of-image marker after it.

    The marker need not be last, because a motion photo appends a video. It must follow the
    header, because an EXIF thumbnail inside the header has a marker of its own.
    """
    with path.open("rb") as file:
        scan_offset = _find_scan_offset(file.read(MAX_HEADER_BYTES))
        if scan_offset is None:
            return False
        with mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ) as content:
            return content.rfind(END_OF_IMAGE_MARKER, scan_offset) != -1


def _find_scan_offset(file_prefix: bytes) -> int | None:
    """Return the offset of the first scan, or None if `file_prefix` has no whole JPEG header."""
    stream = io.BytesIO(file_prefix)
    try:
        # This stops at the first scan, whereas `Image.open` rewinds a multi-picture JPEG.
        image = JpegImageFile(stream)
    except (OSError, SyntaxError, ValueError, DecompressionBombError):
        return None
    return stream.tell() if image.tile else None
