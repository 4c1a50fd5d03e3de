"""Registers the routes and describes them in OpenAPI."""

from flask import Flask, Response
from flask_smorest import Api

from tearsheet import health
from tearsheet.accounts import routes as account_routes
from tearsheet.assets import routes as asset_routes
from tearsheet.changes import routes as change_routes
from tearsheet.changes.schemas import register_record_components
from tearsheet.errors import ApiErrorSchema, register_error_handlers

DEFAULT_MAX_BODY_BYTE_COUNT = 16 * 1024


class TearsheetApi(Api):
    ERROR_SCHEMA = ApiErrorSchema


def add_default_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def init_api(app: Flask) -> None:
    app.config.update(
        API_TITLE="Tearsheet API",
        API_VERSION=health.VERSION,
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
