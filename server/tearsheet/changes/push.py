"""Applies a push in one transaction, each change id at most once."""

import json
import logging
from dataclasses import dataclass
from typing import Any

from sqlalchemy import insert, select, tuple_, update

from tearsheet.changes.models import ChangeReceipt
from tearsheet.changes.parsing import Change, parse_change
from tearsheet.changes.rules import ChangeBatch, ConflictError
from tearsheet.changes.working_set import RecordKey, WorkingSet
from tearsheet.database import db, write_transaction
from tearsheet.errors import ApiError

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Receipt:
    status: int
    entity: str | None = None
    record_id: str | None = None
    error: str | None = None

    @property
    def record_key(self) -> RecordKey | None:
        return (self.entity, self.record_id) if self.entity and self.record_id else None


@dataclass(frozen=True)
class PushOutcome:
    results: list[dict[str, Any]]
    has_changed_records: bool


def apply_changes(account_id: str, raw_changes: list[dict[str, Any]]) -> PushOutcome:
    # Validation is the slowest step, so it runs before the write lock is taken.
    parsed = [(raw_change["id"], parse_or_reject(raw_change)) for raw_change in raw_changes]
    results = []
    with write_transaction():
        receipts = load_receipts(account_id, [change_id for change_id, _ in parsed])
        replayed_ids = set(receipts)
        records = WorkingSet(account_id)
        records.load_keys(filter(None, (receipt.record_key for receipt in receipts.values())))
        batch = ChangeBatch(records, [change for _, change in parsed if isinstance(change, Change)])
        recovered_keys: set[RecordKey] = set()
        for change_id, change in parsed:
            if change_id not in receipts:
                receipts[change_id] = (
                    apply_change(batch, change) if isinstance(change, Change) else change
                )
                if key := get_recovered_key(change, receipts[change_id]):
                    recovered_keys.add(key)
            results.append(format_result(change_id, receipts[change_id], records))
        batch.save()
        revoke_receipts(account_id, recovered_keys)
        save_receipts(account_id, {key: receipts[key] for key in receipts.keys() - replayed_ids})
    return PushOutcome(results, has_changed_records=bool(records.changed_versions))


def parse_or_reject(raw_change: dict[str, Any]) -> Change | Receipt:
    try:
        return parse_change(raw_change)
    except Exception as error:
        return create_failure_receipt(error)


def apply_change(batch: ChangeBatch, change: Change) -> Receipt:
    try:
        batch.apply(change)
    except Exception as error:
        return create_failure_receipt(error)
    return Receipt(200, change.entity, change.record_id)


def get_recovered_key(change: Change | Receipt, receipt: Receipt) -> RecordKey | None:
    """Return the key of the stored record that `change` replaced with a recovered version."""
    is_recovery = isinstance(change, Change) and change.is_recovery and change.op != "create"
    return receipt.record_key if is_recovery and receipt.status == 200 else None


def create_failure_receipt(error: Exception) -> Receipt:
    if not isinstance(error, ApiError):
        logger.error("Change failed", exc_info=error)
        error = ApiError(500, "internal_error", "The server could not apply this change.")
    entity, record_id = error.key if isinstance(error, ConflictError) else (None, None)
    return Receipt(error.status, entity, record_id, json.dumps(error.to_dict()))


def format_result(change_id: str, receipt: Receipt, records: WorkingSet) -> dict[str, Any]:
    version = records.find(receipt.record_key) if receipt.record_key else None
    return {
        "id": change_id,
        "status": receipt.status,
        "record": version.body if version else None,
        "error": json.loads(receipt.error) if receipt.error else None,
    }


def load_receipts(account_id: str, change_ids: list[str]) -> dict[str, Receipt]:
    query = select(ChangeReceipt).where(
        ChangeReceipt.account_id == account_id, ChangeReceipt.change_id.in_(change_ids)
    )
    return {
        row.change_id: Receipt(row.status, row.entity, row.record_id, row.error)
        for row in db.session.scalars(query)
    }


def revoke_receipts(account_id: str, recovered_keys: set[RecordKey]) -> None:
    """Make replays of the earlier changes of `recovered_keys` answer 409.

    A recovered version predates the changes applied since the restore, so it may have undone them.
    """
    if not recovered_keys:
        return
    error = ApiError(409, "stale_change", "id: A recovered version replaced this change.")
    db.session.connection().execute(
        update(ChangeReceipt)
        .where(
            ChangeReceipt.account_id == account_id,
            ChangeReceipt.status == 200,
            tuple_(ChangeReceipt.entity, ChangeReceipt.record_id).in_(recovered_keys),
        )
        .values(status=error.status, error=json.dumps(error.to_dict()))
    )


def save_receipts(account_id: str, receipts: dict[str, Receipt]) -> None:
    rows = [
        {"account_id": account_id, "change_id": change_id, **vars(receipt)}
        for change_id, receipt in receipts.items()
    ]
    if rows:
        db.session.connection().execute(insert(ChangeReceipt), rows)
