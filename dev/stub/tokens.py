"""A device's identifier serves as its uid and as its token."""

from uuid import UUID

from app.errors import ServiceError
from app.schemas.errors import ErrorCode


def parse_token(token: str) -> UUID:
    """Return the uid. Refusing a token of the real server makes the app register again."""
    try:
        return UUID(token)
    except ValueError as error:
        raise ServiceError(ErrorCode.INVALID_TOKEN, "token is not a UUID") from error
