"""What a change may write. A create needs the required fields; an update needs none."""

from typing import Any

from marshmallow import Schema, ValidationError, fields, validate

from tearsheet.assets.schemas import REF_PATTERN
from tearsheet.changes import record_schemas
from tearsheet.changes.record_schemas import validate_fraction, validate_hex_color
from tearsheet.fields import BoundedList, Choice, Flag, Identifier, Text, Timestamp

MAX_OCR_TEXT_LENGTH = 100_000
MAX_OCR_LINE_COUNT = 50_000
MAX_SET_SIZE = 1000
# The largest integer that JavaScript represents exactly.
MAX_INTEGER = 2**53 - 1

validate_signed = validate.Range(min=-MAX_INTEGER, max=MAX_INTEGER)
validate_unsigned = validate.Range(min=0, max=MAX_INTEGER)
validate_ref = validate.Regexp(rf"{REF_PATTERN}\Z", error=f"Must match {REF_PATTERN}.")
validate_scope = validate.Regexp(
    r"(inbox|favorites|links|(board|site):.+)\Z",
    error="Must be inbox, favorites, links, board:ID or site:DOMAIN.",
)


def validate_not_blank(value: str) -> None:
    if not value.strip():
        raise ValidationError("Must not be blank.")


def create_id_set(**kwargs: Any) -> BoundedList:
    return BoundedList(Identifier(), MAX_SET_SIZE, **kwargs)


class PayloadSchema(Schema):
    deleted = Flag(load_default=False)


class CapturePayloadSchema(PayloadSchema):
    kind = Choice(*record_schemas.CAPTURE_KINDS, required=True)
    title = Text(2000, load_default=None)
    createdAt = Timestamp()
    sourceUrl = Text(8192, load_default=None)
    siteDomain = Text(255, load_default=None)
    width = fields.Integer(strict=True, required=True, validate=validate_unsigned)
    height = fields.Integer(strict=True, required=True, validate=validate_unsigned)
    byteSize = fields.Integer(strict=True, load_default=None, validate=validate_unsigned)
    assetRef = fields.String(load_default=None, validate=validate_ref)
    blurhash = Text(200, load_default=None)
    isFavorite = Flag(load_default=False)
    inInbox = Flag(load_default=True)
    ocrText = Text(MAX_OCR_TEXT_LENGTH, load_default=None)
    ocrLineBoxes = BoundedList(
        BoundedList(fields.Float(validate=validate_fraction), max_length=4, min_length=4),
        MAX_OCR_LINE_COUNT,
        load_default=None,
    )
    descriptors = BoundedList(Text(200), 200, load_default=list)
    palette = BoundedList(fields.Nested(record_schemas.PaletteColorSchema), 6, load_default=list)
    processingState = Choice(*record_schemas.PROCESSING_STATES, load_default="pending")


class CaptureCreateSchema(CapturePayloadSchema):
    boardIds = create_id_set(load_default=list)
    tagIds = create_id_set(load_default=list)


class CaptureUpdateSchema(CapturePayloadSchema):
    addBoardIds = create_id_set()
    removeBoardIds = create_id_set()
    addTagIds = create_id_set()
    removeTagIds = create_id_set()


class BoardPayloadSchema(PayloadSchema):
    name = Text(80, min_length=1, required=True, validate=validate_not_blank)
    type = Choice(*record_schemas.BOARD_TYPES, load_default="grid")
    syncEnabled = Flag(load_default=True)
    sortIndex = fields.Integer(strict=True, load_default=0, validate=validate_signed)


class CanvasItemPayloadSchema(PayloadSchema):
    boardId = Identifier(required=True)
    kind = Choice(*record_schemas.CANVAS_ITEM_KINDS, required=True)
    captureId = Identifier(load_default=None)
    x = fields.Float(required=True, validate=validate_signed)
    y = fields.Float(required=True, validate=validate_signed)
    w = fields.Float(required=True, validate=validate_unsigned)
    h = fields.Float(required=True, validate=validate_unsigned)
    z = fields.Integer(strict=True, load_default=0, validate=validate_signed)
    text = Text(20_000, load_default=None)


class TagPayloadSchema(PayloadSchema):
    name = Text(40, min_length=1, required=True, validate=validate_not_blank)


class SavedSearchPayloadSchema(PayloadSchema):
    name = Text(200, min_length=1, required=True, validate=validate_not_blank)
    query = Text(2000, load_default="")
    colors = BoundedList(fields.String(validate=validate_hex_color), 3, load_default=list)
    scope = Text(300, load_default=None, validate=validate_scope)
    createdAt = Timestamp()


CREATE_SCHEMAS: dict[str, Schema] = {
    "capture": CaptureCreateSchema(),
    "board": BoardPayloadSchema(),
    "canvasItem": CanvasItemPayloadSchema(),
    "tag": TagPayloadSchema(),
    "savedSearch": SavedSearchPayloadSchema(),
}
UPDATE_SCHEMAS = CREATE_SCHEMAS | {"capture": CaptureUpdateSchema()}
