from marshmallow import Schema, fields

from tearsheet.fields import Text, Timestamp

MAX_EMAIL_LENGTH = 320
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 1024


class SignInRequestSchema(Schema):
    email = Text(MAX_EMAIL_LENGTH, required=True)
    password = Text(MAX_PASSWORD_LENGTH, required=True)
    deviceName = Text(200, min_length=1, required=True)


class SignInResponseSchema(Schema):
    token = fields.String(required=True)
    accountId = fields.String(required=True)


class SessionSchema(Schema):
    id = fields.String(required=True)
    deviceName = fields.String(required=True)
    createdAt = Timestamp(required=True)
    lastSeenAt = Timestamp(required=True)
    isCurrent = fields.Boolean(required=True)


class SessionListSchema(Schema):
    sessions = fields.List(fields.Nested(SessionSchema), required=True)


class PasswordResetRequestSchema(Schema):
    email = Text(MAX_EMAIL_LENGTH, required=True)


class PasswordResetConfirmationSchema(PasswordResetRequestSchema):
    code = Text(64, required=True)
    password = Text(MAX_PASSWORD_LENGTH, min_length=MIN_PASSWORD_LENGTH, required=True)
