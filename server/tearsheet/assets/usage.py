from collections.abc import Collection, Iterable

from sqlalchemy import select, update

from tearsheet.assets.models import Asset
from tearsheet.clock import get_time_ms
from tearsheet.database import db


def list_stored_refs(account_id: str, refs: Iterable[str]) -> set[str]:
    query = select(Asset.ref).where(Asset.account_id == account_id, Asset.ref.in_(list(refs)))
    return set(db.session.scalars(query))


def mark_assets_used(account_id: str, refs: Collection[str]) -> None:
    """Restart the retention period of `refs`. Needs a write transaction."""
    if refs:
        statement = update(Asset).where(Asset.account_id == account_id, Asset.ref.in_(refs))
        db.session.execute(statement.values(last_used_at=get_time_ms()))
