"""Signed device tokens. HTTP and Socket.IO share this verifier."""

import time
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from app.config import Settings
from app.errors import ServiceError
from app.schemas.errors import ErrorCode

_ALGORITHM = "HS256"


def issue_token(settings: Settings, uid: UUID) -> str:
    # PyJWT verifies `exp` against the system clock, so the injected clock does not apply.
    claims = {"sub": str(uid), "exp": int(time.time() + settings.token_lifetime_seconds)}
    return jwt.encode(claims, _load_key(settings.secret_key), _ALGORITHM)


def verify_token(settings: Settings, token: object) -> UUID:
    """Return the uid in `token`, or raise `invalid_token`."""
    if not isinstance(token, str):
        raise ServiceError(ErrorCode.INVALID_TOKEN, "token is missing")
    try:
        claims = jwt.decode(
            token,
            _load_key(settings.secret_key),
            algorithms=[_ALGORITHM],
            options={"require": ["sub", "exp"]},
        )
        return UUID(claims["sub"])
    except (jwt.InvalidTokenError, ValueError) as error:
        raise ServiceError(ErrorCode.INVALID_TOKEN, "token is invalid or expired") from error


@cache
def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), _ALGORITHM)
