"""The records of one write transaction, read and written in bulk."""

import json
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.dialects.sqlite import Insert, insert

from tearsheet.changes import log
from tearsheet.changes.bodies import Body, get_tag_key
from tearsheet.changes.models import FeedGroup, Record
from tearsheet.clock import parse_time_ms
from tearsheet.database import db

RecordKey = tuple[str, str]

PARENT_ID_FIELDS = {"board": "boardId", "capture": "captureId"}


@dataclass(frozen=True)
class RecordVersion:
    entity: str
    body: Body
    deleted_at: int | None = None
    deleted_with: str | None = None
    is_erased: bool = False

    @property
    def key(self) -> RecordKey:
        return self.entity, self.body["id"]

    @property
    def asset_ref(self) -> str | None:
        """The asset that this version keeps from being erased."""
        return None if self.is_erased else self.body.get("assetRef")

    @property
    def tag_key(self) -> str | None:
        is_live_tag = self.entity == "tag" and not self.body["deleted"]
        return get_tag_key(self.body["name"]) if is_live_tag else None


class WorkingSet:
    def __init__(self, account_id: str) -> None:
        self.account_id = account_id
        self.versions: dict[RecordKey, RecordVersion] = {}
        self.changed_versions: dict[RecordKey, RecordVersion] = {}

    def load(self, *conditions: ColumnElement[bool]) -> None:
        """Read the account's records that match `conditions`. Call it before any `put`."""
        query = select(
            Record.entity, Record.body, Record.deleted_at, Record.deleted_with, Record.is_erased
        ).where(Record.account_id == self.account_id, *conditions)
        for entity, body, deleted_at, deleted_with, is_erased in db.session.execute(query):
            version = RecordVersion(entity, json.loads(body), deleted_at, deleted_with, is_erased)
            self.versions[version.key] = version

    def load_keys(self, keys: Iterable[RecordKey]) -> None:
        ids_by_entity: dict[str, set[str]] = {}
        for entity, record_id in keys:
            ids_by_entity.setdefault(entity, set()).add(record_id)
        for entity, ids in ids_by_entity.items():
            self.load(Record.entity == entity, Record.id.in_(ids))

    def find(self, key: RecordKey) -> RecordVersion | None:
        return self.versions.get(key)

    def find_tag(self, tag_key: str) -> RecordVersion | None:
        return next((tag for tag in self.iterate("tag") if tag.tag_key == tag_key), None)

    def list_canvas_items(self, parent: RecordVersion) -> list[RecordVersion]:
        field = PARENT_ID_FIELDS[parent.entity]
        items = self.iterate("canvasItem")
        return [item for item in items if item.body[field] == parent.body["id"]]

    def iterate(self, entity: str) -> Iterator[RecordVersion]:
        return (version for version in self.versions.values() if version.entity == entity)

    def put(self, version: RecordVersion) -> None:
        if version != self.find(version.key):
            self.versions[version.key] = self.changed_versions[version.key] = version

    def save(self) -> None:
        """Write the changed records, each with a new log entry."""
        if not self.changed_versions:
            return
        sequences = log.append_entries(self.account_id, len(self.changed_versions))
        rows = [
            {"account_id": self.account_id, "sequence": sequence, **get_columns(version)}
            for sequence, version in zip(sequences, self.changed_versions.values(), strict=True)
        ]
        # One tag may take the name that another gives up in the same transaction.
        if tag_ids := [record_id for entity, record_id in self.changed_versions if entity == "tag"]:
            tags = update(Record).filter_by(account_id=self.account_id, entity="tag")
            db.session.execute(tags.where(Record.id.in_(tag_ids)).values(tag_key=None))
        db.session.connection().execute(create_upsert(), rows)


@cache
def create_upsert() -> Insert:
    statement = insert(Record)
    values = {column.name: column for column in statement.excluded if not column.primary_key}
    return statement.on_conflict_do_update(["account_id", "entity", "id"], set_=values)


def get_display_position(version: RecordVersion) -> tuple[FeedGroup, int]:
    if version.body["deleted"]:
        return FeedGroup.TOMBSTONES, parse_time_ms(version.body["modifiedAt"])
    if version.entity == "capture":
        return FeedGroup.CAPTURES, -parse_time_ms(version.body["createdAt"])
    if version.entity == "canvasItem":
        return FeedGroup.CANVAS_ITEMS, 0
    return FeedGroup.NAVIGATION, 0


def get_columns(version: RecordVersion) -> dict[str, Any]:
    feed_group, sort_key = get_display_position(version)
    return {
        "entity": version.entity,
        "id": version.body["id"],
        "feed_group": feed_group,
        "sort_key": sort_key,
        "asset_ref": version.asset_ref,
        "board_id": version.body.get("boardId"),
        "capture_id": version.body.get("captureId"),
        "tag_key": version.tag_key,
        "deleted_at": version.deleted_at,
        "deleted_with": version.deleted_with,
        "is_erased": version.is_erased,
        "body": json.dumps(version.body, ensure_ascii=False, separators=(",", ":")),
    }
