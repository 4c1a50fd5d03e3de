"""The change feed.

A first sync fixes the log's head as its position and pages through the records last changed at or
before it, in display order. A record that changes meanwhile moves past that position, where the
log order picks it up. A page thus skips the records that have moved ahead, and a restore can move
them back. So a token names the log's head as well as its position, and needs that head to be valid.
"""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, LargeBinary, Row, Select, cast, func, literal, select, tuple_

from tearsheet.changes import log
from tearsheet.changes.models import Record
from tearsheet.database import db
from tearsheet.errors import ApiError

MAX_PAGE_BYTE_COUNT = 16 * 1024 * 1024
FETCH_ROW_COUNT = 50
TOKEN_PATTERN = re.compile(r"[0-9]{1,18}(?:_[0-9]{1,18}){2}(?:(?:_-?[0-9]{1,18}){4})?")
DISPLAY_ORDER = (Record.feed_group, Record.sort_key, Record.sequence)
BEFORE_FIRST_RECORD = (-1, 0, 0)

Cursor = Sequence[int]


@dataclass(frozen=True)
class FeedPage:
    entries: list[bytes]
    token: str
    remaining_count: int


def has_records(account_id: str) -> bool:
    return log.get_head(account_id) > 0


def read_page(account_id: str, token: str | None, limit: int) -> FeedPage:
    if not token:
        head = log.get_head(account_id)
        return read_first_sync(account_id, head, BEFORE_FIRST_RECORD, None, limit)
    position, *progress = parse_token(account_id, token)
    if not progress:
        return read_log(account_id, position, limit) or FeedPage([], token, 0)
    known_count, *cursor = progress
    return read_first_sync(account_id, position, cursor, known_count, limit)


def parse_token(account_id: str, token: str) -> list[int]:
    """Return the position and, during a first sync, the undelivered count and the cursor."""
    if TOKEN_PATTERN.fullmatch(token):
        head, nonce, position, *progress = map(int, token.split("_"))
        if log.find_nonce(account_id, head) == nonce:
            return [position, *progress]
    message = "token does not name an entry of this account's change log. Sync from the start."
    raise ApiError(410, "token_expired", message)


def format_token(account_id: str, position: int, *progress: int) -> str:
    head = log.get_head(account_id)
    return "_".join(map(str, (head, log.find_nonce(account_id, head), position, *progress)))


def read_first_sync(
    account_id: str, position: int, cursor: Cursor, known_count: int | None, limit: int
) -> FeedPage:
    query = select_records(account_id).where(is_undelivered(position, cursor))
    rows = fetch_rows(query.order_by(*DISPLAY_ORDER).limit(limit))
    newer_count = count_records(account_id, Record.sequence > position)
    undelivered_count = 0
    if rows:
        cursor = (rows[-1].feed_group, rows[-1].sort_key, rows[-1].sequence)
        # Counting scans the index, so the previous page's count is reused until a record changes.
        if known_count is None or newer_count:
            undelivered_count = count_records(account_id, is_undelivered(position, cursor))
        else:
            undelivered_count = max(0, known_count - len(rows))
    progress = (undelivered_count, *cursor) if undelivered_count else ()
    token = format_token(account_id, position, *progress)
    return FeedPage(format_entries(rows), token, undelivered_count + newer_count)


def read_log(account_id: str, position: int, limit: int) -> FeedPage | None:
    """Return the records changed after `position`, or None when there are none."""
    query = select_records(account_id).where(Record.sequence > position)
    rows = fetch_rows(query.order_by(Record.sequence).limit(limit))
    if not rows:
        return None
    position = rows[-1].sequence
    remaining_count = count_records(account_id, Record.sequence > position)
    return FeedPage(format_entries(rows), format_token(account_id, position), remaining_count)


def is_undelivered(position: int, cursor: Cursor) -> ColumnElement[bool]:
    # Adding 0 keeps SQLite off ix_records_sequence, which would need a sort for every page.
    is_in_snapshot = Record.sequence + 0 <= position
    return is_in_snapshot & (tuple_(*DISPLAY_ORDER) > tuple_(*map(literal, cursor)))


def select_records(account_id: str) -> Select[*tuple[Any, ...]]:
    body = cast(Record.body, LargeBinary).label("body")
    return select(Record.entity, body, *DISPLAY_ORDER).where(Record.account_id == account_id)


def fetch_rows(query: Select[*tuple[Any, ...]]) -> list[Row[*tuple[Any, ...]]]:
    """Return the rows of `query`, ending early once their bodies reach MAX_PAGE_BYTE_COUNT."""
    rows = []
    byte_count = 0
    with db.session.connection().execute(query) as result:
        for row in result.yield_per(FETCH_ROW_COUNT):
            rows.append(row)
            byte_count += len(row[1])
            if byte_count >= MAX_PAGE_BYTE_COUNT:
                break
    return rows


def count_records(account_id: str, condition: ColumnElement[bool]) -> int:
    query = select(func.count()).where(Record.account_id == account_id, condition)
    return db.session.execute(query).scalar_one()


def format_entries(rows: list[Row[*tuple[Any, ...]]]) -> list[bytes]:
    return [b'{"entity":"%s","record":%s}' % (row[0].encode(), row[1]) for row in rows]
