"""Requests and responses of the change feed."""

from typing import Any

from apispec import APISpec
from marshmallow import INCLUDE, Schema, fields, validate

from tearsheet.changes.record_schemas import RECORD_SCHEMAS, CaptureSchema
from tearsheet.errors import ApiErrorSchema
from tearsheet.fields import BoundedList, Choice, Flag, Identifier, Timestamp

MAX_PUSH_CHANGE_COUNT = 500
MAX_PUSH_BYTE_COUNT = 8 * 1024 * 1024


def get_reference(component_name: str) -> dict[str, str]:
    return {"$ref": f"#/components/schemas/{component_name}"}


class LibrarySchema(Schema):
    libraryFound = fields.Boolean(required=True)


class FeedQuerySchema(Schema):
    token = fields.String()
    limit = fields.Integer(load_default=500, validate=validate.Range(min=1, max=5000))


class FeedPageSchema(Schema):
    changes = fields.List(
        fields.Raw(metadata={"allOf": [get_reference("FeedEntry")]}), required=True
    )
    token = fields.String(required=True)
    hasMore = fields.Boolean(required=True)
    remainingCount = fields.Integer(required=True)
    serverTime = Timestamp(required=True)


class ChangeSchema(Schema):
    id = Identifier(required=True)
    entity = Choice(*RECORD_SCHEMAS, required=True)
    entityId = Identifier(required=True)
    op = Choice("create", "update", "delete", required=True)
    modifiedAt = Timestamp(required=True)
    isDerived = Flag()
    isRecovery = Flag()
    payload = fields.Dict(
        allow_none=True,
        metadata={"description": "create: the whole record. update: changed fields. delete: none."},
    )


class ChangeEnvelopeSchema(Schema):
    """Requires only `id`: any other invalid field fails that change, not the whole push."""

    class Meta:
        unknown = INCLUDE

    id = Identifier(required=True)


class PushEnvelopeSchema(Schema):
    changes = BoundedList(fields.Nested(ChangeEnvelopeSchema), MAX_PUSH_CHANGE_COUNT, required=True)


class PushRequestSchema(Schema):
    changes = BoundedList(fields.Nested(ChangeSchema), MAX_PUSH_CHANGE_COUNT, required=True)


class ChangeResultSchema(Schema):
    id = fields.String(required=True)
    status = fields.Integer(required=True, validate=validate.OneOf([200, 404, 409, 422, 500]))
    record = fields.Raw(
        required=True, metadata={"oneOf": [get_reference("LibraryRecord"), {"type": "null"}]}
    )
    error = fields.Nested(ApiErrorSchema, required=True, allow_none=True)


class PushResponseSchema(Schema):
    results = fields.List(fields.Nested(ChangeResultSchema), required=True)
    serverTime = Timestamp(required=True)


class DeletedCapturesQuerySchema(Schema):
    cursor = fields.String(validate=validate.Regexp(r"^-?[0-9]{1,18}\.[0-9]{1,18}$"))
    limit = fields.Integer(load_default=100, validate=validate.Range(min=1, max=500))


class DeletedCapturePageSchema(Schema):
    captures = fields.List(fields.Nested(CaptureSchema), required=True)
    nextCursor = fields.String(required=True, allow_none=True)


def register_record_components(spec: APISpec) -> None:
    """Add the records and their unions to `spec`. Marshmallow has no union field."""
    record_references = []
    entry_references: dict[str, Any] = {}
    for entity, schema in RECORD_SCHEMAS.items():
        name = schema.__name__.removesuffix("Schema")
        spec.components.schema(name, schema=schema)
        spec.components.schema(
            f"{name}Entry",
            {
                "type": "object",
                "required": ["entity", "record"],
                "properties": {
                    "entity": {"type": "string", "enum": [entity]},
                    "record": get_reference(name),
                },
            },
        )
        record_references.append(get_reference(name))
        entry_references[entity] = get_reference(f"{name}Entry")
    mapping = {entity: reference["$ref"] for entity, reference in entry_references.items()}
    spec.components.schema("LibraryRecord", {"anyOf": record_references})
    spec.components.schema(
        "FeedEntry",
        {
            "oneOf": list(entry_references.values()),
            "discriminator": {"propertyName": "entity", "mapping": mapping},
        },
    )
    spec.components.schema("PushRequest", schema=PushRequestSchema)
