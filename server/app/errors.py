"""The exception with which services refuse a request, over HTTP or a socket."""

from collections.abc import Iterable

from pydantic_core import ErrorDetails

from app.schemas.errors import ErrorCode, ErrorResponse


class ServiceError(Exception):
    def __init__(
        self, code: ErrorCode, detail: str, *, retry_after_seconds: float | None = None
    ) -> None:
        super().__init__(detail)
        self.response = ErrorResponse(code=code, detail=detail)
        self.retry_after_seconds = retry_after_seconds


def describe_validation_errors(errors: Iterable[ErrorDetails]) -> str:
    """Name each invalid field and the cause, without the input, which may be a credential."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc'])) or 'payload'}: {error['msg']}" for error in errors
    )
