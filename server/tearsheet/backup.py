"""`flask --app tearsheet backup`: a consistent copy that is itself a data directory."""

import shutil
import sqlite3
import tempfile
from contextlib import closing
from pathlib import Path

import click
from flask.cli import with_appcontext

from tearsheet.assets.storage import get_originals_root
from tearsheet.files import flush_to_disk, lock_maintenance
from tearsheet.settings import get_settings


def copy_database(target_path: Path) -> None:
    with (
        closing(sqlite3.connect(get_settings().database_path)) as source,
        closing(sqlite3.connect(target_path)) as target,
    ):
        source.backup(target)


def write_backup(directory: Path) -> None:
    settings = get_settings()
    # An original exists before its row does, and the lock holds off deletions. Copying the files
    # after the database therefore includes every one that the copied database names.
    with lock_maintenance():
        copy_database(directory / settings.database_path.name)
        if get_originals_root().exists():
            shutil.copytree(get_originals_root(), directory / get_originals_root().name)
    shutil.copy2(settings.signing_key_path, directory)
    for path in directory.rglob("*"):
        flush_to_disk(path)


@click.command("backup")
@click.argument("output_directory", type=click.Path(path_type=Path, resolve_path=True))
@with_appcontext
def backup_command(output_directory: Path) -> None:
    """Copy the database, the signing key and the images to the new OUTPUT_DIRECTORY."""
    settings = get_settings()
    if not settings.database_path.exists():
        raise click.ClickException(f"{settings.data_directory} contains no database.")
    if output_directory.is_relative_to(settings.data_directory):
        raise click.ClickException("OUTPUT_DIRECTORY must be outside the data directory.")
    if output_directory.exists() and (
        output_directory.is_file() or any(output_directory.iterdir())
    ):
        raise click.ClickException(f"{output_directory} exists and is not an empty directory.")
    try:
        output_directory.parent.mkdir(parents=True, exist_ok=True)
        # The backup gets its name only once it is complete.
        with tempfile.TemporaryDirectory(".partial", dir=output_directory.parent) as partial:
            write_backup(Path(partial))
            Path(partial).replace(output_directory)
    except (OSError, sqlite3.Error) as error:
        raise click.ClickException(f"The backup failed and was removed: {error}") from error
    click.echo(f"Backed up to {output_directory}")
