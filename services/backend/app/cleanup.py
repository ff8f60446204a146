"""The scheduled job that deletes the files that a crash left without a row.

A missing row alone is no reason to delete a file: the database may be empty or restored from an
older backup. The job also requires a tombstone, another file for the same photo, or the staged
name of an upload that was never acknowledged. It needs no lock, so several processes can run it.
"""

import asyncio
import logging
import time
from collections.abc import Collection
from contextlib import suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import select

from app.database import SessionFactory
from app.logs import log_exception
from app.models import Install, Photo, PhotoTombstone
from app.storage import PhotoStorage

MIN_ORPHAN_AGE = timedelta(hours=24)

logger = logging.getLogger(__name__)


async def delete_orphaned_files(sessions: SessionFactory, storage: PhotoStorage) -> None:
    staged_paths = await asyncio.to_thread(_list_directory, storage.staging_directory)
    old_staged_paths = set(await asyncio.to_thread(_select_old_files, staged_paths))
    deleted_count = 0
    for install_id in await asyncio.to_thread(_list_install_ids, storage):
        deleted_count += await _clean_install_directory(
            sessions, storage, install_id, old_staged_paths
        )
    # Last, so that the staged names remain for the next run if this one fails.
    deleted_count += await asyncio.to_thread(_delete_files, old_staged_paths)
    logger.info("Deleted %d orphaned files", deleted_count)


async def run_cleanup_job(sessions: SessionFactory, storage: PhotoStorage) -> None:
    # APScheduler would log the exception's message, which can contain a path with ids.
    try:
        await delete_orphaned_files(sessions, storage)
    except Exception as error:
        log_exception(error)


async def _clean_install_directory(
    sessions: SessionFactory, storage: PhotoStorage, install_id: UUID, old_staged_paths: set[Path]
) -> int:
    """Delete the files of a deleted install, of deleted photos and of failed attempts."""
    paths = await asyncio.to_thread(_list_directory, storage.get_install_directory(install_id))
    async with sessions.begin() as session:
        is_deleted = await session.scalar(
            select(Install.is_deleted).where(Install.id == install_id)
        )
        deleted_ids = await session.scalars(
            select(PhotoTombstone.photo_id).where(PhotoTombstone.install_id == install_id)
        )
        result = await session.execute(
            select(Photo.id, Photo.file_name).where(Photo.install_id == install_id)
        )
        photos = result.all()

    if is_deleted:
        await asyncio.to_thread(storage.delete_install_files, install_id)
        return len(paths)

    known_ids = {str(photo_id) for photo_id in (*deleted_ids, *(photo.id for photo in photos))}
    referenced_names = {photo.file_name for photo in photos}
    obsolete_paths = [
        path
        for path in paths
        if path.name not in referenced_names
        and (
            path.name.partition(".")[0] in known_ids
            or storage.get_staged_path(install_id, path.name) in old_staged_paths
        )
    ]
    old_paths = await asyncio.to_thread(_select_old_files, obsolete_paths)
    return await asyncio.to_thread(_delete_files, old_paths)


def _list_directory(directory: Path) -> list[Path]:
    try:
        return list(directory.iterdir())
    except FileNotFoundError:
        return []


def _list_install_ids(storage: PhotoStorage) -> list[UUID]:
    install_ids = []
    for path in storage.photos_directory.iterdir():
        # An entry whose name is not a UUID was not created by this server.
        with suppress(ValueError):
            install_ids.append(UUID(path.name))
    return install_ids


def _select_old_files(paths: list[Path]) -> list[Path]:
    cutoff_time = time.time() - MIN_ORPHAN_AGE.total_seconds()
    old_paths = []
    for path in paths:
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < cutoff_time:
                old_paths.append(path)
    return old_paths


def _delete_files(paths: Collection[Path]) -> int:
    for path in paths:
        path.unlink(missing_ok=True)
    return len(paths)
