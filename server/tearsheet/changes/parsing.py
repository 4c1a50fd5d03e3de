"""Validates a pushed change, as far as that is possible without the stored record."""

from dataclasses import dataclass
from typing import Any

from marshmallow import ValidationError

from tearsheet.changes.payload_schemas import CREATE_SCHEMAS, UPDATE_SCHEMAS
from tearsheet.changes.schemas import ChangeSchema
from tearsheet.errors import InvalidInputError

# The server takes these from the change itself or from `assetRef`.
IGNORED_FIELDS = {"id", "modifiedAt", "thumbRef"}
ANALYSIS_FIELDS = {
    "ocrText",
    "ocrLineBoxes",
    "descriptors",
    "palette",
    "blurhash",
    "processingState",
}
COVER_FIELDS = {"assetRef", "width", "height", "byteSize"}

change_schema = ChangeSchema()


@dataclass(frozen=True)
class Change:
    entity: str
    record_id: str
    op: str
    modified_at: str
    is_derived: bool
    is_recovery: bool
    payload: dict[str, Any]


def parse_change(raw_change: dict[str, Any]) -> Change:
    try:
        values = change_schema.load(raw_change)
        payload = load_payload(values["entity"], values["op"], values.get("payload") or {})
    except ValidationError as error:
        raise InvalidInputError(error.messages) from error
    change = Change(
        entity=values["entity"],
        record_id=values["entityId"],
        op=values["op"],
        modified_at=values["modifiedAt"],
        is_derived=values.get("isDerived", False),
        is_recovery=values.get("isRecovery", False),
        payload=payload,
    )
    if change.is_derived:
        validate_derived_change(change)
    return change


def load_payload(entity: str, op: str, payload: dict[str, Any]) -> dict[str, Any]:
    if op == "delete":
        return {}
    written = {name: value for name, value in payload.items() if name not in IGNORED_FIELDS}
    if op == "create":
        return dict(CREATE_SCHEMAS[entity].load(written))
    schema = UPDATE_SCHEMAS[entity]
    # Naming the fields keeps `partial` from reaching nested objects, which must be complete.
    return dict(schema.load(written, partial=tuple(schema.fields)))


def validate_derived_change(change: Change) -> None:
    if (change.entity, change.op) != ("capture", "update"):
        raise InvalidInputError({"isDerived": "Only an update of a capture can be derived."})
    if names := change.payload.keys() - ANALYSIS_FIELDS - COVER_FIELDS - {"title"}:
        raise InvalidInputError(dict.fromkeys(sorted(names), "A derived update cannot set it."))
