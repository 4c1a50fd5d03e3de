"""Each account's change log, numbered from 1 inside the write transaction."""

import secrets

from sqlalchemy import func, insert, select

from tearsheet.changes.models import LogEntry
from tearsheet.database import db


def get_head(account_id: str) -> int:
    query = select(func.max(LogEntry.sequence)).filter_by(account_id=account_id)
    return db.session.scalar(query) or 0


def find_nonce(account_id: str, sequence: int) -> int | None:
    """Return the nonce of the entry at `sequence`. Every log has the empty position 0."""
    if sequence == 0:
        return 0
    query = select(LogEntry.nonce).filter_by(account_id=account_id, sequence=sequence)
    return db.session.scalar(query)


def append_entries(account_id: str, count: int) -> range:
    """Append `count` entries and return their sequence numbers. Needs a write transaction."""
    first = get_head(account_id) + 1
    sequences = range(first, first + count)
    nonce = secrets.randbits(56)
    rows = [{"account_id": account_id, "sequence": number, "nonce": nonce} for number in sequences]
    db.session.connection().execute(insert(LogEntry), rows)
    return sequences
