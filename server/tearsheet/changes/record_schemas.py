"""Records as the server returns them: every field is present.

These schemas have no length constraints, because an erased tombstone has empty values.
"""

from marshmallow import Schema, fields, validate

from tearsheet.fields import Choice, Timestamp

CAPTURE_KINDS = ("image", "link")
PROCESSING_STATES = ("pending", "processed")
BOARD_TYPES = ("grid", "canvas")
CANVAS_ITEM_KINDS = ("image", "title", "text", "note")

validate_hex_color = validate.And(
    validate.Length(equal=7),
    validate.Regexp(r"^#[0-9A-Fa-f]{6}$", error="Must have the form #RRGGBB."),
)
validate_fraction = validate.Range(min=0, max=1)


class PaletteColorSchema(Schema):
    hex = fields.String(required=True, validate=validate_hex_color)
    weight = fields.Float(required=True, validate=validate_fraction)


class RecordSchema(Schema):
    id = fields.String(required=True)
    modifiedAt = Timestamp(required=True)
    deleted = fields.Boolean(required=True)


class CaptureSchema(RecordSchema):
    kind = Choice(*CAPTURE_KINDS, required=True)
    title = fields.String(required=True, allow_none=True)
    createdAt = Timestamp(required=True)
    sourceUrl = fields.String(required=True, allow_none=True)
    siteDomain = fields.String(required=True, allow_none=True)
    width = fields.Integer(required=True)
    height = fields.Integer(required=True)
    byteSize = fields.Integer(required=True, allow_none=True)
    assetRef = fields.String(required=True, allow_none=True)
    thumbRef = fields.String(required=True, allow_none=True)
    blurhash = fields.String(required=True, allow_none=True)
    isFavorite = fields.Boolean(required=True)
    inInbox = fields.Boolean(required=True)
    boardIds = fields.List(fields.String(), required=True)
    tagIds = fields.List(fields.String(), required=True)
    ocrText = fields.String(required=True, allow_none=True)
    ocrLineBoxes = fields.List(
        fields.List(fields.Float(), validate=validate.Length(equal=4)),
        required=True,
        allow_none=True,
        metadata={"description": "[x, y, width, height] per line of ocrText, as fractions."},
    )
    descriptors = fields.List(fields.String(), required=True)
    palette = fields.List(fields.Nested(PaletteColorSchema), required=True)
    processingState = Choice(*PROCESSING_STATES, required=True)


class BoardSchema(RecordSchema):
    name = fields.String(required=True)
    type = Choice(*BOARD_TYPES, required=True)
    syncEnabled = fields.Boolean(required=True)
    sortIndex = fields.Integer(required=True)


class CanvasItemSchema(RecordSchema):
    boardId = fields.String(required=True)
    kind = Choice(*CANVAS_ITEM_KINDS, required=True)
    captureId = fields.String(required=True, allow_none=True)
    x = fields.Float(required=True)
    y = fields.Float(required=True)
    w = fields.Float(required=True)
    h = fields.Float(required=True)
    z = fields.Integer(required=True)
    text = fields.String(required=True, allow_none=True)


class TagSchema(RecordSchema):
    name = fields.String(required=True)


class SavedSearchSchema(RecordSchema):
    name = fields.String(required=True)
    query = fields.String(required=True)
    colors = fields.List(fields.String(), required=True)
    scope = fields.String(
        required=True,
        allow_none=True,
        metadata={"description": "inbox, favorites, links, board:ID or site:DOMAIN; null for all."},
    )
    createdAt = Timestamp(required=True)


RECORD_SCHEMAS: dict[str, type[Schema]] = {
    "capture": CaptureSchema,
    "board": BoardSchema,
    "canvasItem": CanvasItemSchema,
    "tag": TagSchema,
    "savedSearch": SavedSearchSchema,
}
