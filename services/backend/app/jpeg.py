"""JPEG validation without decoding."""

import mmap
from pathlib import Path

from PIL import Image

END_OF_IMAGE_MARKER = b"\xff\xd9"


def is_complete_jpeg(path: Path) -> bool:
    """Return whether the file has a JPEG header and an end-of-image marker after it.

    The marker need not be last, because a motion photo appends a video. It must follow the
    header, because an EXIF thumbnail inside the header has a marker of its own.
    """
    with path.open("rb") as file:
        try:
            # Pillow reads up to the first scan. Its JPEG plugin also opens MPO files.
            with Image.open(file, formats=["JPEG"]):
                scan_offset = file.tell()
        except (OSError, ValueError, Image.DecompressionBombError) as error:
            # Pillow's format errors have no errno; a failed read does, and is not the client's.
            if isinstance(error, OSError) and error.errno is not None:
                raise
            return False
        with mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ) as content:
            return content.rfind(END_OF_IMAGE_MARKER, scan_offset) != -1
