"""Marshmallow fields shared by the request schemas."""

import re
from datetime import datetime
from typing import Any

from marshmallow import ValidationError, fields, validate

from tearsheet.clock import format_timestamp

SURROGATE_PATTERN = re.compile("[\ud800-\udfff]")


class Text(fields.String):
    """A string of bounded length that can be encoded as UTF-8."""

    def __init__(self, max_length: int, min_length: int = 0, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators.insert(0, validate.Length(min=min_length, max=max_length))

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        if SURROGATE_PATTERN.search(text):
            raise ValidationError("Must not contain an unpaired surrogate.")
        return text


class Identifier(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=1, max_length=128, **kwargs)


class Choice(fields.String):
    def __init__(self, *choices: str, **kwargs: Any) -> None:
        super().__init__(validate=validate.OneOf(choices), **kwargs)


class Flag(fields.Boolean):
    """A JSON boolean. The base class also accepts strings such as "off"."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> bool:
        if not isinstance(value, bool):
            raise self.make_error("invalid")
        return value


class Timestamp(fields.String):
    """An ISO 8601 datetime with an offset, normalized to UTC with milliseconds."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(metadata={"format": "date-time"}, **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        try:
            parsed = datetime.fromisoformat(value)
            if parsed.tzinfo is None:
                raise ValidationError("Must include a UTC offset.")
            return format_timestamp(parsed)
        except (TypeError, ValueError, OverflowError) as error:
            raise ValidationError("Not a valid ISO 8601 datetime.") from error


class BoundedList(fields.List[Any]):
    """A list whose length is checked before its items, so that a long one is refused quickly."""

    def __init__(
        self, item: fields.Field[Any], max_length: int, min_length: int = 0, **kwargs: Any
    ) -> None:
        self.validate_length = validate.Length(min=min_length, max=max_length)
        super().__init__(item, validate=self.validate_length, **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list):
            self.validate_length(value)
        return super()._deserialize(value, attr, data, **kwargs)
