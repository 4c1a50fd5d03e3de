"""Registers the routes and describes them in OpenAPI."""

from contextlib import suppress

from flask import Flask, Response, request
from flask_smorest import Api

from tearsheet import health
from tearsheet.accounts import routes as account_routes
from tearsheet.assets import routes as asset_routes
from tearsheet.changes import routes as change_routes
from tearsheet.changes.schemas import register_record_components
from tearsheet.errors import ApiErrorSchema, register_error_handlers
from tearsheet.version import VERSION

DEFAULT_MAX_BODY_BYTE_COUNT = 16 * 1024
MAX_DISCARDED_BYTE_COUNT = 128 * 1024 * 1024
DISCARD_CHUNK_BYTE_COUNT = 64 * 1024


class TearsheetApi(Api):
    ERROR_SCHEMA = ApiErrorSchema


def add_default_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def discard_refused_body(response: Response) -> Response:
    """Read the rest of a refused body once the response has been sent.

    gunicorn would close the connection, and a client that is still sending would then see a
    network error, which it retries, instead of the refusal.
    """
    stream = request.input_stream

    def discard_body() -> None:
        with suppress(OSError):
            for _ in range(MAX_DISCARDED_BYTE_COUNT // DISCARD_CHUNK_BYTE_COUNT):
                if not stream.read(DISCARD_CHUNK_BYTE_COUNT):
                    return

    if response.status_code >= 400 and request.environ.get("wsgi.input_terminated"):
        response.call_on_close(discard_body)
    return response


def init_api(app: Flask) -> None:
    app.config.update(
        API_TITLE="Tearsheet API",
        API_VERSION=VERSION,
        OPENAPI_VERSION="3.1.0",
        API_SPEC_OPTIONS={"security": [{"bearerToken": []}]},
        MAX_CONTENT_LENGTH=DEFAULT_MAX_BODY_BYTE_COUNT,
    )
    api = TearsheetApi(app)
    api.spec.components.security_scheme("bearerToken", {"type": "http", "scheme": "bearer"})
    register_record_components(api.spec)
    for module in (health, account_routes, change_routes, asset_routes):
        api.register_blueprint(module.blueprint)
    register_error_handlers(app)
    app.after_request(add_default_headers)
    app.after_request(discard_refused_body)
