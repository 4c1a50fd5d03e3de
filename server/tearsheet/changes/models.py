from enum import IntEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tearsheet.accounts.models import reference_account
from tearsheet.database import Base


class FeedGroup(IntEnum):
    """The order in which a first sync delivers records."""

    NAVIGATION = 0
    CAPTURES = 1
    CANVAS_ITEMS = 2
    TOMBSTONES = 3


def create_sparse_index(column: str, unique: bool = False) -> Index:
    """Index `column` within an account, leaving out the rows in which it is null."""
    return Index(
        f"ix_records_{column}",
        "account_id",
        column,
        unique=unique,
        sqlite_where=text(f"{column} IS NOT NULL"),
    )


class Record(Base):
    """The current version of a record. `body` is its JSON, which the feed sends unparsed.

    The columns from `feed_group` to `tag_key` are derived from `body` to be indexed.
    """

    __tablename__ = "records"
    __table_args__ = (
        Index("ix_records_sequence", "account_id", "sequence", unique=True),
        Index("ix_records_first_sync", "account_id", "feed_group", "sort_key", "sequence"),
        create_sparse_index("asset_ref"),
        create_sparse_index("board_id"),
        create_sparse_index("capture_id"),
        create_sparse_index("tag_key", unique=True),
        create_sparse_index("deleted_at"),
    )

    account_id: Mapped[str] = mapped_column(reference_account(), primary_key=True)
    entity: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    sequence: Mapped[int]
    feed_group: Mapped[int]
    sort_key: Mapped[int]
    asset_ref: Mapped[str | None]
    board_id: Mapped[str | None]
    capture_id: Mapped[str | None]
    tag_key: Mapped[str | None]
    # Server time of the deletion, until the content is erased.
    deleted_at: Mapped[int | None]
    # The entity of the parent whose deletion deleted this canvas item.
    deleted_with: Mapped[str | None]
    is_erased: Mapped[bool]
    body: Mapped[str]


class LogEntry(Base):
    """One numbered change. `nonce` tells it from an entry with the same number after a restore."""

    __tablename__ = "change_log"
    __table_args__ = ({"sqlite_with_rowid": False},)

    account_id: Mapped[str] = mapped_column(reference_account(), primary_key=True)
    sequence: Mapped[int] = mapped_column(primary_key=True)
    nonce: Mapped[int]


class ChangeReceipt(Base):
    """The outcome of a pushed change, which a replay of the same id gets again."""

    __tablename__ = "change_receipts"
    __table_args__ = ({"sqlite_with_rowid": False},)

    account_id: Mapped[str] = mapped_column(reference_account(), primary_key=True)
    change_id: Mapped[str] = mapped_column(primary_key=True)
    status: Mapped[int]
    entity: Mapped[str | None]
    record_id: Mapped[str | None]
    error: Mapped[str | None]
