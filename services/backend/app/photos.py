"""Stores, reads and deletes photos, keeping rows and files consistent.

A file is durable before its row is committed, and a row is deleted before its file. A crash can
therefore leave a file without a row, but never a row without a file.
"""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from pathlib import Path
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.database import SessionFactory
from app.errors import ApiError, ErrorCode
from app.installs import (
    Credentials,
    authorize_read,
    authorize_upload,
    lock_install,
    reject_deleted_install,
)
from app.jpeg import is_complete_jpeg
from app.models import Photo, PhotoTombstone
from app.multipart import ReceivedUpload
from app.settings import Settings
from app.storage import PhotoStorage, StagedFile, sync_to_disk

# One statement instead of three, to limit the CPU time and the lock time of an upload.
UPLOAD_STATE_QUERY = select(
    exists()
    .where(
        PhotoTombstone.install_id == bindparam("install_id"),
        PhotoTombstone.photo_id == bindparam("photo_id"),
    )
    .label("is_deleted"),
    func.max(Photo.file_name).filter(Photo.id == bindparam("photo_id")).label("stored_file_name"),
    func.count(Photo.id).label("photo_count"),
    func.coalesce(func.sum(Photo.size_bytes), 0).label("used_bytes"),
).where(Photo.install_id == bindparam("install_id"))


class PhotoService:
    def __init__(self, sessions: SessionFactory, storage: PhotoStorage, settings: Settings) -> None:
        self._sessions = sessions
        self._storage = storage
        self._settings = settings

    async def store_photo(
        self,
        credentials: Credentials,
        photo_id: UUID,
        receive_body: Callable[[Path], Awaitable[ReceivedUpload]],
    ) -> None:
        """Store the photo that `receive_body` writes to a path, unless `photo_id` exists."""
        async with self._sessions.begin() as session:
            await authorize_upload(session, credentials)

        # No database connection is held while the body arrives.
        staged_file = await asyncio.to_thread(
            self._storage.allocate_staged_file, credentials.install_id, photo_id
        )
        try:
            upload = await receive_body(staged_file.path)
            await asyncio.to_thread(_validate_and_sync, staged_file.path)
            file_name = await self._commit_upload(credentials, photo_id, staged_file, upload)
            await asyncio.to_thread(self._storage.confirm_file, credentials.install_id, file_name)
        except FileNotFoundError:
            # A concurrent delete removes the file; report that, not a storage failure.
            async with self._sessions.begin() as session:
                await authorize_upload(session, credentials)
                await _reject_deleted_photo(session, credentials.install_id, photo_id)
            raise
        finally:
            await asyncio.to_thread(self._storage.discard_unpublished_file, staged_file)

    async def list_photos(self, credentials: Credentials) -> Sequence[Photo]:
        async with self._sessions.begin() as session:
            await authorize_read(session, credentials)
            photos = await session.scalars(
                select(Photo)
                .where(Photo.install_id == credentials.install_id)
                .order_by(Photo.uploaded_at, Photo.id)
            )
            return photos.all()

    async def locate_photo(self, credentials: Credentials, photo_id: UUID) -> tuple[Path, int]:
        """Return the path of the photo's file and its size in bytes."""
        async with self._sessions.begin() as session:
            await authorize_read(session, credentials)
            photo = await session.get(Photo, (credentials.install_id, photo_id))
            if photo is None:
                await _reject_deleted_photo(session, credentials.install_id, photo_id)
                raise ApiError(ErrorCode.NOT_FOUND)
        install_directory = self._storage.get_install_directory(photo.install_id)
        return install_directory / photo.file_name, photo.size_bytes

    async def delete_photo(self, credentials: Credentials, photo_id: UUID) -> None:
        async with self._sessions.begin() as session:
            install = await lock_install(session, credentials)
            if not install.is_deleted:
                await session.execute(
                    delete(Photo).where(Photo.install_id == install.id, Photo.id == photo_id)
                )
                await session.execute(
                    insert(PhotoTombstone)
                    .values(install_id=install.id, photo_id=photo_id)
                    .on_conflict_do_nothing()
                )
        await asyncio.to_thread(self._storage.delete_photo_files, install.id, photo_id)

    async def delete_all_photos(self, credentials: Credentials) -> None:
        async with self._sessions.begin() as session:
            install = await lock_install(session, credentials)
            install.is_deleted = True
            await session.execute(delete(Photo).where(Photo.install_id == install.id))
            await session.execute(
                delete(PhotoTombstone).where(PhotoTombstone.install_id == install.id)
            )
        await asyncio.to_thread(self._storage.delete_install_files, install.id)

    async def _commit_upload(
        self,
        credentials: Credentials,
        photo_id: UUID,
        staged_file: StagedFile,
        upload: ReceivedUpload,
    ) -> str:
        """Return the name of the photo's file, which an earlier attempt may have stored."""
        async with self._sessions.begin() as session:
            install = await lock_install(session, credentials)
            reject_deleted_install(install)
            result = await session.execute(
                UPLOAD_STATE_QUERY, {"install_id": install.id, "photo_id": photo_id}
            )
            state = result.one()
            if state.is_deleted:
                raise ApiError(ErrorCode.PHOTO_DELETED)
            if state.stored_file_name is not None:
                return str(state.stored_file_name)
            if (
                state.photo_count >= self._settings.max_photos_per_install
                or state.used_bytes + upload.size_bytes > self._settings.max_bytes_per_install
            ):
                raise ApiError(ErrorCode.QUOTA_EXCEEDED)
            session.add(
                Photo(
                    install_id=install.id,
                    id=photo_id,
                    file_name=staged_file.destination.name,
                    size_bytes=upload.size_bytes,
                    caption=upload.metadata.caption,
                    taken_at=upload.metadata.taken_at,
                )
            )
            await session.flush()
            await asyncio.to_thread(self._storage.publish_file, staged_file)
        return staged_file.destination.name


def _validate_and_sync(path: Path) -> None:
    if not is_complete_jpeg(path):
        raise ApiError(ErrorCode.INVALID_JPEG)
    sync_to_disk(path)


async def _reject_deleted_photo(session: AsyncSession, install_id: UUID, photo_id: UUID) -> None:
    if await session.get(PhotoTombstone, (install_id, photo_id)) is not None:
        raise ApiError(ErrorCode.PHOTO_DELETED)
