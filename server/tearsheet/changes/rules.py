"""Conflict resolution: what one valid change does to the stored records."""

from dataclasses import replace

from tearsheet.assets.usage import list_stored_refs, mark_assets_used
from tearsheet.changes import bodies
from tearsheet.changes.models import Record
from tearsheet.changes.parsing import Change
from tearsheet.changes.working_set import PARENT_ID_FIELDS, RecordKey, RecordVersion, WorkingSet
from tearsheet.clock import format_time_ms, get_time_ms
from tearsheet.errors import ApiError, InvalidInputError

# Clients derive these ids from a name, or from a board and a capture, so they use them again.
REBUILDING_FIELDS = {"tag": "name", "canvasItem": "boardId"}


class ConflictError(ApiError):
    """The change lost to the stored record at `key`, which the client adopts."""

    def __init__(self, code: str, message: str, key: RecordKey) -> None:
        super().__init__(409, code, message)
        self.key = key


def can_rebuild(change: Change) -> bool:
    """Report whether `change` supplies the content that an erased record has lost."""
    return REBUILDING_FIELDS.get(change.entity) in change.payload


class ChangeBatch:
    """Applies `changes` in memory. A change that raises has modified nothing."""

    def __init__(self, records: WorkingSet, changes: list[Change]) -> None:
        self.records = records
        self.now_ms = get_time_ms()
        self.now = format_time_ms(self.now_ms)
        self.released_refs: set[str] = set()
        named_refs = {change.payload.get("assetRef") for change in changes}
        self.stored_refs = list_stored_refs(records.account_id, filter(None, named_refs))
        self.load_affected_records(changes)

    def load_affected_records(self, changes: list[Change]) -> None:
        self.records.load_keys((change.entity, change.record_id) for change in changes)
        for entity, column in (("board", Record.board_id), ("capture", Record.capture_id)):
            if parent_ids := {change.record_id for change in changes if change.entity == entity}:
                self.records.load(column.in_(parent_ids))
        tag_names = [tag.body["name"] for tag in self.records.iterate("tag")]
        tag_names += [
            change.payload.get("name", "") for change in changes if change.entity == "tag"
        ]
        if tag_names:
            self.records.load(Record.tag_key.in_(set(map(bodies.get_tag_key, tag_names))))

    def apply(self, change: Change) -> None:
        stored = self.records.find((change.entity, change.record_id))
        if stored and stored.is_erased and can_rebuild(change):
            self.edit(stored, change)
        elif change.op == "create":
            if stored is None:
                self.create(change)
        elif stored is None or (stored.is_erased and change.op == "update"):
            raise ApiError(404, "not_found", f"entityId: No {change.entity} has this id.")
        elif change.is_derived:
            body = bodies.derive_body(stored.body, change.payload)
            self.store(replace(stored, body=body), stored)
        elif not stored.is_erased:
            self.edit(stored, change)

    def create(self, change: Change) -> None:
        body = bodies.create_body(change, min(change.modified_at, self.now))
        deleted_at = self.now_ms if body["deleted"] else None
        self.store(RecordVersion(change.entity, body, deleted_at), None)

    def edit(self, stored: RecordVersion, change: Change) -> None:
        stored_at = stored.body["modifiedAt"]
        if change.modified_at < stored_at:
            message = f"modifiedAt: The stored {change.entity} was modified later, at {stored_at}."
            raise ConflictError("stale_change", message, stored.key)
        # `stored_at` is later than `now` after the server's clock was set back.
        modified_at = min(change.modified_at, max(self.now, stored_at))
        body = bodies.edit_body(stored.body, change, modified_at)
        deleted_at = (stored.deleted_at or self.now_ms) if body["deleted"] else None
        edited = RecordVersion(change.entity, body, deleted_at)
        self.store(edited, stored)
        if edited.entity in PARENT_ID_FIELDS and body["deleted"] != stored.body["deleted"]:
            self.cascade_to_canvas_items(edited)

    def store(self, version: RecordVersion, previous: RecordVersion | None) -> None:
        if version.tag_key is not None:
            duplicate = self.records.find_tag(version.tag_key)
            if duplicate and duplicate.key != version.key:
                raise ConflictError("duplicate_tag", "name: Another tag has it.", duplicate.key)
        previous_ref = previous.asset_ref if previous else None
        if version.asset_ref != previous_ref:
            if version.asset_ref and version.asset_ref not in self.stored_refs:
                raise InvalidInputError({"assetRef": "No asset has this ref. Upload it first."})
            if previous_ref:
                self.released_refs.add(previous_ref)
        self.records.put(version)

    def cascade_to_canvas_items(self, parent: RecordVersion) -> None:
        """Delete the live items of a deleted `parent`, or restore those that it deleted."""
        is_deleted = parent.body["deleted"]
        for item in self.records.list_canvas_items(parent):
            is_restorable = item.deleted_with == parent.entity
            is_affected = not item.body["deleted"] if is_deleted else is_restorable
            if is_affected:
                modified_at = max(item.body["modifiedAt"], parent.body["modifiedAt"])
                body = item.body | {"deleted": is_deleted, "modifiedAt": modified_at}
                deleted_with = parent.entity if is_deleted else None
                self.records.put(RecordVersion(item.entity, body, parent.deleted_at, deleted_with))

    def save(self) -> None:
        self.records.save()
        mark_assets_used(self.records.account_id, self.released_refs)
