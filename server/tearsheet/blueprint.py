"""The flask-smorest blueprint of this API: request parsing and documented errors."""

from collections.abc import Callable
from typing import Any, NoReturn, TypeVar

import flask_smorest
from flask import Request
from marshmallow import ValidationError
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import RequestEntityTooLarge

from tearsheet.errors import ApiError, ApiErrorSchema, InvalidInputError

View = TypeVar("View", bound=Callable[..., Any])


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Any) -> Any:
        if not req.is_json:
            raise ApiError(415, "unsupported_media_type", "Content-Type must be application/json.")
        try:
            req.get_data()
            # Werkzeug cuts a chunked body off at the limit without an error.
            if "Transfer-Encoding" in req.headers and req.input_stream.read(1):
                raise RequestEntityTooLarge
            return req.get_json()
        except RequestEntityTooLarge as error:
            message = f"The request body exceeds {req.max_content_length} bytes."
            raise ApiError(413, "too_large", message) from error
        except RecursionError as error:
            raise ApiError(400, "bad_request", "The request body is nested too deeply.") from error

    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        # webargs nests the messages under their location, "json" or "query".
        (messages,) = error.messages_dict.values()
        raise InvalidInputError(messages)


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = RequestParser()

    def errors(self, *statuses: int) -> Callable[[View], View]:
        """Document the error statuses of a view."""

        def decorate(view: View) -> View:
            for status in statuses:
                document = self.alt_response(status, schema=ApiErrorSchema, description="Error")
                view = document(view)
            return view

        return decorate
