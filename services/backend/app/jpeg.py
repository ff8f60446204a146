"""JPEG validation without decoding."""

import mmap
from pathlib import Path

from PIL.Image import DecompressionBombError
from PIL.JpegImagePlugin import JpegImageFile

END_OF_IMAGE_MARKER = b"\xff\xd9"


def is_complete_jpeg(path: Path) -> bool:
    """Return whether the file has a JPEG header and an end-of-image marker after it.

    The marker need not be last, because a motion photo appends a video. It must follow the
    header, because an EXIF thumbnail inside the header has a marker of its own.
    """
    with path.open("rb") as file:
        try:
            # This stops at the first scan, whereas `Image.open` rewinds a multi-picture JPEG.
            JpegImageFile(file)
        except (OSError, SyntaxError, ValueError, DecompressionBombError) as error:
            # Pillow's format errors have no errno. A failed read has one, and is transient.
            if isinstance(error, OSError) and error.errno is not None:
                raise
            return False
        with mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ) as content:
            return content.rfind(END_OF_IMAGE_MARKER, file.tell()) != -1
