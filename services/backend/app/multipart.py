"""Streams the multipart body of an upload to a file.

`Request.form()` is not used: it spools the file to a second volume, decodes invalid UTF-8 as
Latin-1, and accepts a body that ends before its closing boundary.
"""

from dataclasses import dataclass
from pathlib import Path

import aiofiles
from pydantic import ValidationError
from python_multipart import MultipartParser
from python_multipart.exceptions import FormParserError
from python_multipart.multipart import parse_options_header
from starlette.requests import Request

from app.errors import ApiError, ErrorCode, format_validation_errors
from app.schemas import MAX_CAPTION_LENGTH, PhotoMetadata

MAX_PHOTO_BYTES = 15 * 1024 * 1024
MAX_TEXT_FIELD_BYTES = 8 * 1024
MAX_BODY_BYTES = MAX_PHOTO_BYTES + 64 * 1024
WRITE_BUFFER_BYTES = 512 * 1024
FILE_FIELD = "file"
FIELD_SCHEMAS = {
    FILE_FIELD: {"type": "string", "format": "binary", "description": "A JPEG of at most 15 MiB."},
    "caption": {
        "type": "string",
        "maxLength": MAX_CAPTION_LENGTH,
        "description": "UTF-8 without NUL, stored unchanged. The limit counts code points.",
    },
    "takenAt": {"type": "string", "format": "date"},
}
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "properties": FIELD_SCHEMAS,
                "required": [FILE_FIELD],
                "additionalProperties": False,
            },
            "encoding": {FILE_FIELD: {"contentType": "image/jpeg"}},
        }
    },
}


@dataclass(frozen=True)
class ReceivedUpload:
    metadata: PhotoMetadata
    size_bytes: int


async def receive_upload(request: Request, output_path: Path) -> ReceivedUpload:
    """Write the `file` part of the body to `output_path` and validate the other parts."""
    _check_body_size(int(request.headers.get("content-length", 0)))
    parts = _PartCollector()
    body_size = 0
    try:
        parser = parts.create_parser(_get_boundary(request))
        async with aiofiles.open(output_path, "xb") as output_file:
            async for chunk in request.stream():
                body_size += len(chunk)
                _check_body_size(body_size)
                parser.write(chunk)
                if len(parts.file_buffer) >= WRITE_BUFFER_BYTES:
                    await output_file.write(parts.file_buffer)
                    parts.file_buffer = bytearray()
            await output_file.write(parts.file_buffer)
    except FormParserError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, "The multipart body is malformed.") from error
    return parts.build_upload()


def _check_body_size(body_size: int) -> None:
    if body_size > MAX_BODY_BYTES:
        raise ApiError(ErrorCode.PHOTO_TOO_LARGE)


def _get_boundary(request: Request) -> bytes:
    media_type, options = parse_options_header(request.headers.get("content-type"))
    if media_type.lower() != b"multipart/form-data" or not options.get(b"boundary"):
        raise ApiError(
            ErrorCode.INVALID_REQUEST, "Content-Type must be multipart/form-data with a boundary."
        )
    return options[b"boundary"]


class _PartCollector:
    """The callbacks of `MultipartParser`. They cannot await, so file data is buffered."""

    def __init__(self) -> None:
        self.file_buffer = bytearray()
        self._file_size = 0
        self._fields: dict[str, bytes] = {}
        self._field_name = ""
        self._header_name = b""
        self._header_value = b""
        self._headers: dict[bytes, bytes] = {}
        self._is_complete = False

    def create_parser(self, boundary: bytes) -> MultipartParser:
        return MultipartParser(
            boundary,
            {
                "on_part_begin": self._headers.clear,
                "on_header_field": self._append_header_name,
                "on_header_value": self._append_header_value,
                "on_header_end": self._store_header,
                "on_headers_finished": self._start_field,
                "on_part_data": self._append_field_data,
                "on_end": self._mark_complete,
            },
        )

    def build_upload(self) -> ReceivedUpload:
        if not self._is_complete:
            raise ApiError(ErrorCode.INVALID_REQUEST, "The multipart body has no closing boundary.")
        if FILE_FIELD not in self._fields:
            raise ApiError(ErrorCode.INVALID_REQUEST, f"{FILE_FIELD}: Field required")
        try:
            # An empty field counts as absent. Pydantic rejects bytes that are not UTF-8.
            metadata = PhotoMetadata.model_validate(
                {name: value for name, value in self._fields.items() if value}
            )
        except ValidationError as error:
            message = format_validation_errors(error.errors())
            raise ApiError(ErrorCode.INVALID_REQUEST, message) from error
        return ReceivedUpload(metadata, self._file_size)

    def _append_header_name(self, data: bytes, start: int, end: int) -> None:
        self._header_name += data[start:end]

    def _append_header_value(self, data: bytes, start: int, end: int) -> None:
        self._header_value += data[start:end]

    def _store_header(self) -> None:
        self._headers[self._header_name.lower()] = self._header_value
        self._header_name = self._header_value = b""

    def _start_field(self) -> None:
        _, options = parse_options_header(self._headers.get(b"content-disposition"))
        self._field_name = options.get(b"name", b"").decode("latin-1")
        if self._field_name not in FIELD_SCHEMAS or self._field_name in self._fields:
            raise ApiError(
                ErrorCode.INVALID_REQUEST,
                f"The form accepts only {', '.join(FIELD_SCHEMAS)}, each at most once.",
            )
        self._fields[self._field_name] = b""

    def _append_field_data(self, data: bytes, start: int, end: int) -> None:
        if self._field_name == FILE_FIELD:
            self._append_file_data(memoryview(data)[start:end])
        else:
            self._append_text_data(data[start:end])

    def _append_file_data(self, chunk: memoryview) -> None:
        self._file_size += len(chunk)
        if self._file_size > MAX_PHOTO_BYTES:
            raise ApiError(ErrorCode.PHOTO_TOO_LARGE)
        self.file_buffer += chunk

    def _append_text_data(self, chunk: bytes) -> None:
        self._fields[self._field_name] += chunk
        if len(self._fields[self._field_name]) > MAX_TEXT_FIELD_BYTES:
            raise ApiError(
                ErrorCode.INVALID_REQUEST,
                f"{self._field_name}: Field exceeds {MAX_TEXT_FIELD_BYTES} bytes",
            )

    def _mark_complete(self) -> None:
        self._is_complete = True
