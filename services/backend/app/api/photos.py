"""The routes under /photos."""

import asyncio
import pathlib
from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

import aiofiles
from aiofiles.threadpool.binary import AsyncBufferedReader
from fastapi import APIRouter, Path, Request, status
from fastapi.responses import StreamingResponse
from starlette.requests import ClientDisconnect

from app.api.dependencies import CredentialsDependency, ServicesDependency
from app.api.errors import declare_errors
from app.errors import ApiError, ErrorCode
from app.multipart import UPLOAD_REQUEST_BODY, ReceivedUpload, receive_upload
from app.schemas import PhotoList, PhotoSummary, UploadResult

DOWNLOAD_CHUNK_BYTES = 256 * 1024
COMMON_ERRORS = (ErrorCode.UNAUTHORIZED, ErrorCode.NOT_FOUND, ErrorCode.INVALID_REQUEST)

PhotoId = Annotated[UUID, Path(alias="photoId")]

router = APIRouter(prefix="/photos", tags=["photos"])


@router.put(
    "/{installId}/{photoId}",
    operation_id="uploadPhoto",
    openapi_extra={"requestBody": UPLOAD_REQUEST_BODY},
    responses=declare_errors(
        *COMMON_ERRORS,
        ErrorCode.INSTALL_DELETED,
        ErrorCode.PHOTO_DELETED,
        ErrorCode.PHOTO_TOO_LARGE,
        ErrorCode.QUOTA_EXCEEDED,
        ErrorCode.INVALID_JPEG,
        ErrorCode.UPLOAD_INTERRUPTED,
        ErrorCode.STORAGE_UNAVAILABLE,
        ErrorCode.STORAGE_FULL,
    ),
)
async def upload_photo(
    request: Request,
    credentials: CredentialsDependency,
    photo_id: PhotoId,
    services: ServicesDependency,
) -> UploadResult:
    """Store a photo durably. `remoteId` equals `photoId`; repeating the request changes nothing."""

    # The body is not a parameter, because FastAPI would read it before authorization.
    async def receive_body(output_path: pathlib.Path) -> ReceivedUpload:
        try:
            async with asyncio.timeout(services.settings.upload_timeout_seconds):
                return await receive_upload(request, output_path)
        except (TimeoutError, ClientDisconnect) as error:
            raise ApiError(ErrorCode.UPLOAD_INTERRUPTED) from error

    await services.photos.store_photo(credentials, photo_id, receive_body)
    return UploadResult(remote_id=photo_id)


@router.get(
    "/{installId}",
    operation_id="listPhotos",
    responses=declare_errors(*COMMON_ERRORS, ErrorCode.INSTALL_DELETED),
)
async def list_photos(
    credentials: CredentialsDependency, services: ServicesDependency
) -> PhotoList:
    """List the install's photos in upload order. An install that never wrote gives 401."""
    photos = await services.photos.list_photos(credentials)
    return PhotoList(
        photos=[
            PhotoSummary(
                remote_id=photo.id,
                caption=photo.caption,
                taken_at=photo.taken_at,
                size_bytes=photo.size_bytes,
            )
            for photo in photos
        ]
    )


@router.get(
    "/{installId}/{photoId}",
    operation_id="downloadPhoto",
    response_class=StreamingResponse,
    responses={
        status.HTTP_200_OK: {
            "content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}
        },
        **declare_errors(
            *COMMON_ERRORS,
            ErrorCode.INSTALL_DELETED,
            ErrorCode.PHOTO_DELETED,
            ErrorCode.STORAGE_UNAVAILABLE,
        ),
    },
)
async def download_photo(
    credentials: CredentialsDependency, photo_id: PhotoId, services: ServicesDependency
) -> StreamingResponse:
    """Return the bytes that were uploaded."""
    path, size_bytes = await services.photos.locate_photo(credentials, photo_id)
    # Opened before the response starts, so a concurrent delete cannot truncate the body.
    file = await aiofiles.open(path, "rb")
    return StreamingResponse(
        _read_chunks(file), media_type="image/jpeg", headers={"Content-Length": str(size_bytes)}
    )


@router.delete(
    "/{installId}/{photoId}",
    operation_id="deletePhoto",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=declare_errors(*COMMON_ERRORS, ErrorCode.STORAGE_UNAVAILABLE),
)
async def delete_photo(
    credentials: CredentialsDependency, photo_id: PhotoId, services: ServicesDependency
) -> None:
    """Delete a photo, stored or not. A later upload of its id gives 410 `photo_deleted`."""
    await services.photos.delete_photo(credentials, photo_id)


@router.delete(
    "/{installId}",
    operation_id="deleteAllPhotos",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=declare_errors(*COMMON_ERRORS, ErrorCode.STORAGE_UNAVAILABLE),
)
async def delete_all_photos(
    credentials: CredentialsDependency, services: ServicesDependency
) -> None:
    """Delete the install's photos. A later upload or read gives 410 `install_deleted`."""
    await services.photos.delete_all_photos(credentials)


async def _read_chunks(file: AsyncBufferedReader) -> AsyncIterator[bytes]:
    try:
        while chunk := await file.read(DOWNLOAD_CHUNK_BYTES):
            yield chunk
    finally:
        await file.close()
