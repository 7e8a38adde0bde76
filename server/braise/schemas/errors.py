from collections.abc import Iterable
from typing import Any

from pydantic import Field
from pydantic_core import ErrorDetails

from braise.errors import DomainError
from braise.schemas.base import CamelModel

DEFAULT_MESSAGE = "This value isn't valid."
MESSAGES_BY_ERROR_TYPE = {
    "missing": "This is required.",
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use at most {max_length:,} characters.",
    "too_short": "Add at least {min_length}.",
    "too_long": "Add no more than {max_length}.",
    "int_type": "Enter a whole number.",
    "float_type": "Enter a number.",
    "finite_number": "Enter a number.",
    "greater_than": "Enter a number above {gt:,g}.",
    "greater_than_equal": "Enter {ge:,g} or more.",
    "less_than_equal": "Enter {le:,.0f} or less.",
    "json_invalid": "This isn't valid JSON.",
    "value_error": "{error}",
}


class ErrorBody(CamelModel):
    code: str = Field(description="Stable identifier of the error, for programs.")
    message: str = Field(description="A sentence to show to the user.")
    field_errors: dict[str, str] = Field(description="Messages by dotted field path, such as `ingredients.2.quantity`.")


def describe_errors(*error_types: type[DomainError]) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that raises error_types."""
    descriptions: dict[int, list[str]] = {}
    for error_type in error_types:
        descriptions.setdefault(error_type.status_code, []).append(f"`{error_type.code}`: {error_type.message}")
    return {status: {"model": ErrorBody, "description": "\n\n".join(lines)} for status, lines in descriptions.items()}


def collect_field_errors(validation_errors: Iterable[ErrorDetails]) -> dict[str, str]:
    """Convert Pydantic errors to user-facing messages by field path. No message repeats the input."""
    return {_format_path(error): _format_message(error) for error in validation_errors}


def _format_path(error: ErrorDetails) -> str:
    source, *segments = error["loc"]
    # For a malformed JSON body, the segment is a character offset and not a field.
    if not segments or isinstance(segments[0], int):
        return str(source)
    return ".".join(map(str, segments)).removeprefix("recipe.")


def _format_message(error: ErrorDetails) -> str:
    error_type = "missing" if error["input"] == "" else error["type"]
    return MESSAGES_BY_ERROR_TYPE.get(error_type, DEFAULT_MESSAGE).format_map(error.get("ctx", {}))
