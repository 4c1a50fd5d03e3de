"""Atomic writes and locks in the data directory."""

import fcntl
import os
import secrets
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager, suppress
from pathlib import Path

from tearsheet.settings import ConfigurationError, Settings, get_settings


@contextmanager
def reserve_temporary_path(settings: Settings) -> Iterator[Path]:
    """Yield an unused path on the data directory's file system, and delete it afterwards."""
    path = settings.temporary_directory / secrets.token_hex(16)
    try:
        yield path
    finally:
        path.unlink(missing_ok=True)


@contextmanager
def open_descriptor(path: Path) -> Iterator[int]:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        yield descriptor
    finally:
        os.close(descriptor)


def flush_to_disk(path: Path) -> None:
    with open_descriptor(path) as descriptor:
        os.fsync(descriptor)


def publish_file(source: Path, target: Path) -> None:
    """Rename `source` to `target`, so that a crash leaves all of the file or none of it."""
    flush_to_disk(source)
    target.parent.mkdir(parents=True, exist_ok=True)
    source.replace(target)
    flush_to_disk(target.parent)


@contextmanager
def lock_path(path: Path) -> Iterator[None]:
    """Hold an exclusive lock on an existing file or directory, across threads and processes."""
    with open_descriptor(path) as descriptor:
        fcntl.flock(descriptor, fcntl.LOCK_EX)
        yield


def lock_maintenance() -> AbstractContextManager[None]:
    """Keep the deletion of originals and a backup from running at the same time."""
    return lock_path(get_settings().data_directory)


def prepare_data_directory(settings: Settings) -> None:
    """Create the data directory and its signing key unless they exist."""
    # Keeps the database and the images from other users, also in a directory that they can read.
    os.umask(0o077)
    try:
        settings.data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        settings.temporary_directory.mkdir(exist_ok=True)
        if not settings.signing_key_path.exists():
            create_signing_key(settings)
    except OSError as error:
        raise ConfigurationError(f"TEARSHEET_DATA_DIRECTORY is not writable: {error}") from error


def create_signing_key(settings: Settings) -> None:
    with reserve_temporary_path(settings) as path:
        path.touch(mode=0o600)
        path.write_text(secrets.token_urlsafe(48))
        flush_to_disk(path)
        # Unlike a rename, a link keeps the key of a process that started at the same time.
        with suppress(FileExistsError):
            os.link(path, settings.signing_key_path)
