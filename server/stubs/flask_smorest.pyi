"""The part of flask-smorest that the server uses. The package ships no type information."""

from collections.abc import Callable
from typing import Any, ClassVar, TypeVar

import flask
from apispec import APISpec
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

_View = TypeVar("_View", bound=Callable[..., Any])

class Blueprint(flask.Blueprint):
    ARGUMENTS_PARSER: ClassVar[FlaskParser]
    def doc(self, **fields: Any) -> Callable[[_View], _View]: ...
    def arguments(
        self, schema: type[Schema], *, location: str = ...
    ) -> Callable[[_View], _View]: ...
    def response(
        self, status_code: int, schema: type[Schema] | None = ...
    ) -> Callable[[_View], Callable[..., flask.Response]]: ...
    def alt_response(
        self, status_code: int, *, schema: type[Schema], description: str, success: bool = ...
    ) -> Callable[[_View], _View]: ...

class Api:
    ERROR_SCHEMA: ClassVar[type[Schema]]
    spec: APISpec
    def __init__(self, app: flask.Flask) -> None: ...
    def register_blueprint(self, blp: Blueprint) -> None: ...
