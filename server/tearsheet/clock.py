"""Time is stored as Unix milliseconds and sent as ISO 8601 in UTC with milliseconds."""

import time
from datetime import UTC, datetime, timedelta

MINUTE_MS = 60_000
DAY_MS = 24 * 60 * MINUTE_MS
# How long a deleted record and an unused asset are kept.
RETENTION_MS = 30 * DAY_MS
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def get_time_ms() -> int:
    return time.time_ns() // 1_000_000


def format_timestamp(value: datetime) -> str:
    """Return a fixed-width string, so that timestamps sort chronologically as text."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def format_time_ms(time_ms: int) -> str:
    return format_timestamp(EPOCH + timedelta(milliseconds=time_ms))


def parse_time_ms(timestamp: str) -> int:
    return (datetime.fromisoformat(timestamp) - EPOCH) // timedelta(milliseconds=1)
