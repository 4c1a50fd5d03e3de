"""Erases deleted records and unused assets after the retention period."""

from pathlib import Path

import click
from celery import shared_task
from flask.cli import with_appcontext
from sqlalchemy import delete, exists, select

from tearsheet.accounts.models import Account
from tearsheet.assets.models import Asset
from tearsheet.assets.storage import get_originals_root, remove_asset_files
from tearsheet.changes.bodies import erase_body
from tearsheet.changes.models import Record
from tearsheet.changes.working_set import RecordVersion, WorkingSet
from tearsheet.clock import DAY_MS, RETENTION_MS, get_time_ms
from tearsheet.database import db, require_current_schema, write_transaction
from tearsheet.files import lock_maintenance
from tearsheet.live_updates import notify_account
from tearsheet.settings import get_settings

# Records per transaction, so that pushes never wait long for the write lock.
BATCH_SIZE = 500


def erase_record_batch(account_id: str, cutoff_ms: int) -> int:
    with write_transaction():
        is_expired = (Record.account_id == account_id) & (Record.deleted_at <= cutoff_ms)
        keys = db.session.execute(
            select(Record.entity, Record.id).where(is_expired).limit(BATCH_SIZE)
        )
        records = WorkingSet(account_id)
        records.load_keys([(entity, record_id) for entity, record_id in keys])
        for version in list(records.versions.values()):
            body = erase_body(version.entity, version.body)
            records.put(RecordVersion(version.entity, body, is_erased=True))
        records.save()
    return len(records.changed_versions)


def erase_expired_records(cutoff_ms: int) -> int:
    total_count = 0
    for account_id in db.session.scalars(select(Account.id)).all():
        while erased_count := erase_record_batch(account_id, cutoff_ms):
            total_count += erased_count
            notify_account(account_id)
    return total_count


def erase_unused_assets(cutoff_ms: int) -> int:
    is_used = exists().where(Record.account_id == Asset.account_id, Record.asset_ref == Asset.ref)
    statement = delete(Asset).where(Asset.last_used_at <= cutoff_ms, ~is_used)
    with write_transaction():
        erased = db.session.execute(statement.returning(Asset.account_id, Asset.storage_key)).all()
    for account_id, storage_key in erased:
        remove_asset_files(account_id, storage_key)
    return len(erased)


def remove_abandoned_files(cutoff_ms: int) -> None:
    """Remove what a killed process left: temporary files, and originals without a row."""
    for path in get_settings().temporary_directory.iterdir():
        if is_older(path, cutoff_ms):
            path.unlink()
    storage_keys = set(db.session.scalars(select(Asset.storage_key)))
    # Only known accounts: after the loss of the database, the originals are all that is left.
    for account_id in db.session.scalars(select(Account.id)).all():
        for path in (get_originals_root() / account_id).glob("*"):
            if path.name not in storage_keys and is_older(path, cutoff_ms):
                remove_asset_files(account_id, path.name)


def is_older(path: Path, cutoff_ms: int) -> bool:
    try:
        return path.stat().st_mtime * 1000 <= cutoff_ms
    except FileNotFoundError:  # An upload has just finished with it.
        return False


@shared_task(name="purge_expired")
def purge_expired() -> str:
    now = get_time_ms()
    record_count = erase_expired_records(now - RETENTION_MS)
    with lock_maintenance():
        asset_count = erase_unused_assets(now - RETENTION_MS)
        remove_abandoned_files(now - DAY_MS)
    return f"Erased {record_count} records and {asset_count} assets"


@click.command("purge")
@with_appcontext
def purge_command() -> None:
    """Erase what was deleted or unused for 30 days. The worker does this every hour."""
    require_current_schema()
    click.echo(purge_expired.run())
