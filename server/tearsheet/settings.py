"""Configuration from environment variables, validated when the application starts."""

from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Any, cast

from flask import current_app
from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate, validates_schema
from webargs.fields import DelimitedList

from tearsheet.errors import describe_messages

validate_origin = validate.Regexp(
    r"^https?://[A-Za-z0-9.:\[\]_-]+$", error="Must be an origin such as https://example.com."
)
validate_redis_url = validate.Regexp(
    r"^rediss?://.", error="Must start with redis:// or rediss://."
)


class ConfigurationError(SystemExit):
    """Ends the process with a message and without a traceback, under any launcher."""


@dataclass(frozen=True)
class Settings:
    data_directory: Path
    cors_origins: list[str]
    proxy_count: int
    broker_url: str | None
    message_queue_url: str | None
    rate_limit_storage_url: str
    mail_server: str | None
    mail_port: int
    mail_security: str
    mail_username: str | None
    mail_password: str | None
    mail_sender: str | None

    @property
    def is_mail_configured(self) -> bool:
        return self.mail_server is not None

    @property
    def database_path(self) -> Path:
        return self.data_directory / "tearsheet.sqlite3"

    @property
    def signing_key_path(self) -> Path:
        return self.data_directory / "signing.key"

    @property
    def temporary_directory(self) -> Path:
        return self.data_directory / "tmp"


class EnvironmentSchema(Schema):
    data_directory = fields.String(
        data_key="TEARSHEET_DATA_DIRECTORY", load_default="~/.local/share/tearsheet"
    )
    cors_origins = DelimitedList(
        fields.String(validate=validate_origin),
        data_key="TEARSHEET_CORS_ORIGINS",
        load_default=list,
    )
    proxy_count = fields.Integer(
        data_key="TEARSHEET_PROXY_COUNT", load_default=0, validate=validate.Range(min=0)
    )
    broker_url = fields.String(
        data_key="CELERY_BROKER_URL", load_default=None, validate=validate_redis_url
    )
    message_queue_url = fields.String(
        data_key="SOCKETIO_MESSAGE_QUEUE", load_default=None, validate=validate_redis_url
    )
    rate_limit_storage_url = fields.String(
        data_key="RATELIMIT_STORAGE_URI", load_default="memory://", validate=validate_redis_url
    )
    mail_server = fields.String(data_key="MAIL_SERVER", load_default=None)
    mail_port = fields.Integer(
        data_key="MAIL_PORT", load_default=587, validate=validate.Range(min=1, max=65535)
    )
    mail_security = fields.String(
        data_key="MAIL_SECURITY",
        load_default="starttls",
        validate=validate.OneOf(["starttls", "tls", "none"]),
    )
    mail_username = fields.String(data_key="MAIL_USERNAME", load_default=None)
    mail_password = fields.String(data_key="MAIL_PASSWORD", load_default=None)
    mail_sender = fields.String(data_key="MAIL_DEFAULT_SENDER", load_default=None)

    @validates_schema
    def validate_mail(self, values: dict[str, Any], **kwargs: Any) -> None:
        if values["mail_server"] and not values["mail_sender"]:
            raise ValidationError("Required with MAIL_SERVER.", "MAIL_DEFAULT_SENDER")
        if values["mail_username"] and not values["mail_password"]:
            raise ValidationError("Required with MAIL_USERNAME.", "MAIL_PASSWORD")


def load_settings(environment: Mapping[str, str]) -> Settings:
    """Read the settings from `environment`, where an empty value counts as unset."""
    variables = {name: value for name, value in environment.items() if value}
    try:
        values = EnvironmentSchema(unknown=EXCLUDE).load(variables)
    except ValidationError as error:
        message = f"Invalid configuration. {describe_messages(error.messages)}"
        raise ConfigurationError(message) from error
    values["data_directory"] = Path(values["data_directory"]).expanduser().resolve()
    return Settings(**values)


def get_settings() -> Settings:
    return cast(Settings, current_app.config["SETTINGS"])
