from marshmallow import Schema, fields

REF_PATTERN = "[A-Za-z0-9_-]{1,128}"


class AssetSchema(Schema):
    ref = fields.String(required=True)
    mediaType = fields.String(required=True)
    byteSize = fields.Integer(required=True)
    width = fields.Integer(required=True, metadata={"description": "Pixels, as displayed."})
    height = fields.Integer(required=True, metadata={"description": "Pixels, as displayed."})
