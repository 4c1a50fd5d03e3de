"""Every error leaves the server as JSON with a stable `code` and a `message`."""

import errno
import logging
from collections.abc import Iterator
from itertools import islice
from typing import Any

from flask import Flask, Response, jsonify
from marshmallow import Schema, fields
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException, InternalServerError

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELD_COUNT = 5
MAX_REPORTED_NAME_LENGTH = 64
STORAGE_ERROR_NUMBERS = {errno.ENOSPC, errno.EDQUOT, errno.EFBIG}
SQLITE_STORAGE_ERRORS = {"SQLITE_FULL", "SQLITE_IOERR_WRITE", "SQLITE_IOERR_SHMSIZE"}
CODES_BY_STATUS = {
    400: "bad_request",
    404: "not_found",
    405: "method_not_allowed",
    412: "precondition_failed",
    413: "too_large",
    416: "range_not_satisfiable",
    429: "rate_limited",
    500: "internal_error",
}


class ApiErrorSchema(Schema):
    code = fields.String(required=True)
    message = fields.String(required=True)


class ApiError(Exception):
    def __init__(self, status: int, code: str, message: str) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message

    def to_dict(self) -> dict[str, str]:
        return {"code": self.code, "message": self.message}


class InvalidInputError(ApiError):
    """A 422 built from marshmallow's nested mapping of field names to messages."""

    def __init__(self, messages: Any) -> None:
        super().__init__(422, "invalid_input", describe_messages(messages))


def describe_messages(messages: Any) -> str:
    return " ".join(islice(flatten_messages(messages, ()), MAX_REPORTED_FIELD_COUNT))


def flatten_messages(messages: Any, path: tuple[str, ...]) -> Iterator[str]:
    if isinstance(messages, dict):
        for name, nested in messages.items():
            segment = () if name == "_schema" else (str(name)[:MAX_REPORTED_NAME_LENGTH],)
            yield from flatten_messages(nested, path + segment)
    elif isinstance(messages, list):
        for nested in messages:
            yield from flatten_messages(nested, path)
    else:
        yield f"{'.'.join(path) or 'body'}: {messages}"


def is_storage_error(error: Exception) -> bool:
    if isinstance(error, OperationalError):
        return getattr(error.orig, "sqlite_errorname", None) in SQLITE_STORAGE_ERRORS
    return isinstance(error, OSError) and error.errno in STORAGE_ERROR_NUMBERS


def render_api_error(error: ApiError) -> Response:
    response = jsonify(error.to_dict())
    response.status_code = error.status
    if error.status == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def render_http_error(error: HTTPException) -> Response:
    status = error.code or 500
    code = CODES_BY_STATUS.get(status, "http_error")
    response = render_api_error(ApiError(status, code, error.description or error.name))
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def render_unexpected_error(error: Exception) -> Response:
    logger.error("Request failed", exc_info=error)
    if is_storage_error(error):
        message = "The server's disk is full. Nothing was stored; retry when space is available."
        return render_api_error(ApiError(507, "storage_full", message))
    return render_http_error(InternalServerError())


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(HTTPException, render_http_error)
    app.register_error_handler(Exception, render_unexpected_error)
