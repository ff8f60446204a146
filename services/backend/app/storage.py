"""The photo files on disk.

    staging/<installId>.<photoId>.<attempt>.jpg    an upload that is not yet acknowledged
    photos/<installId>/<photoId>.<attempt>.jpg     a complete, validated upload

A file is published as a hard link, and its staged name is removed just before the 200. A staged
name that remains therefore proves, without the database, that its file was never acknowledged.

Each attempt has its own file name, so no request overwrites another's file, and each name
contains its ids, so a delete also finds the files of attempts that crashed.

Every method blocks; call it in a worker thread.
"""

import os
import secrets
import shutil
import tempfile
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from app.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class StagedFile:
    path: Path
    destination: Path


class PhotoStorage:
    def __init__(self, root_directory: Path, min_free_bytes: int) -> None:
        self.staging_directory = root_directory / "staging"
        self.photos_directory = root_directory / "photos"
        self._root_directory = root_directory
        self._min_free_bytes = min_free_bytes

    def create_directories(self) -> None:
        for directory in (self.staging_directory, self.photos_directory):
            directory.mkdir(mode=0o700, exist_ok=True)
        sync_to_disk(self._root_directory)

    def check_writable(self) -> None:
        self._check_free_space()
        for directory in (self.staging_directory, self.photos_directory):
            with tempfile.TemporaryFile(dir=directory) as file:
                file.write(b"health")

    def get_install_directory(self, install_id: UUID) -> Path:
        return self.photos_directory / str(install_id)

    def get_staged_path(self, install_id: UUID, file_name: str) -> Path:
        return self.staging_directory / f"{install_id}.{file_name}"

    def allocate_staged_file(self, install_id: UUID, photo_id: UUID) -> StagedFile:
        """Choose the paths of a new attempt, unless free space is below `min_free_bytes`."""
        self._check_free_space()
        file_name = f"{photo_id}.{secrets.token_hex(8)}.jpg"
        return StagedFile(
            path=self.get_staged_path(install_id, file_name),
            destination=self.get_install_directory(install_id) / file_name,
        )

    def publish_file(self, staged_file: StagedFile) -> None:
        """Durably link a synced file to its destination. The caller holds the install's lock."""
        install_directory = staged_file.destination.parent
        install_directory.mkdir(exist_ok=True)
        staged_file.destination.hardlink_to(staged_file.path)
        sync_to_disk(install_directory)
        sync_to_disk(self.photos_directory)

    def confirm_file(self, install_id: UUID, file_name: str) -> None:
        """Require the file of a committed row to exist, and remove its staged name."""
        (self.get_install_directory(install_id) / file_name).stat()
        self.get_staged_path(install_id, file_name).unlink(missing_ok=True)

    def discard_unpublished_file(self, staged_file: StagedFile) -> None:
        # A published file is kept even if COMMIT raised, because its row may exist.
        if not staged_file.destination.exists():
            staged_file.path.unlink(missing_ok=True)

    def delete_photo_files(self, install_id: UUID, photo_id: UUID) -> None:
        self._delete_files(install_id, name_prefix=f"{photo_id}.")

    def delete_install_files(self, install_id: UUID) -> None:
        # Unlike `shutil.rmtree`, this tolerates a concurrent delete of the same install.
        self._delete_files(install_id, name_prefix="")
        with suppress(FileNotFoundError):
            self.get_install_directory(install_id).rmdir()

    def _delete_files(self, install_id: UUID, name_prefix: str) -> None:
        # This raises if the volume is missing, so such a delete is not acknowledged.
        _delete_files_by_prefix(self.staging_directory, f"{install_id}.{name_prefix}")
        # The directory is absent if the install has no photo or was deleted.
        with suppress(FileNotFoundError):
            _delete_files_by_prefix(self.get_install_directory(install_id), name_prefix)

    def _check_free_space(self) -> None:
        if shutil.disk_usage(self._root_directory).free < self._min_free_bytes:
            raise ApiError(ErrorCode.STORAGE_FULL)


def sync_to_disk(path: Path) -> None:
    """Call fsync on a file or directory."""
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def _delete_files_by_prefix(directory: Path, prefix: str) -> None:
    # `iterdir` raises on an unreadable directory, which `glob` would report as no match.
    for path in directory.iterdir():
        if path.name.startswith(prefix):
            path.unlink(missing_ok=True)
    sync_to_disk(directory)
