from dataclasses import dataclass

from sqlalchemy import literal, tuple_

from tearsheet.changes.feed import fetch_rows, select_records
from tearsheet.changes.models import FeedGroup, Record
from tearsheet.clock import RETENTION_MS, get_time_ms


@dataclass(frozen=True)
class DeletedCapturePage:
    captures: list[bytes]
    next_cursor: str | None


def read_page(account_id: str, cursor: str | None, limit: int) -> DeletedCapturePage:
    query = (
        select_records(account_id)
        .where(
            Record.feed_group == FeedGroup.TOMBSTONES,
            Record.entity == "capture",
            Record.deleted_at > get_time_ms() - RETENTION_MS,
        )
        .order_by(Record.sort_key.desc(), Record.sequence.desc())
    )
    key = tuple_(Record.sort_key, Record.sequence)
    page_query = query
    if cursor:
        page_query = query.where(key < tuple_(*(literal(int(part)) for part in cursor.split("."))))
    rows = fetch_rows(page_query.limit(limit))
    if not rows:
        return DeletedCapturePage([], None)
    last = rows[-1]
    has_more = fetch_rows(query.where(key < (last.sort_key, last.sequence)).limit(1))
    next_cursor = f"{last.sort_key}.{last.sequence}" if has_more else None
    return DeletedCapturePage([row.body for row in rows], next_cursor)
