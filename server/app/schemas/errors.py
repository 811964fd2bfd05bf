"""The error body shared by HTTP responses and socket acknowledgements."""

from enum import StrEnum, auto

from app.schemas.base import Schema


class ErrorCode(StrEnum):
    INVALID_TOKEN = auto()
    WRONG_PASSWORD = auto()
    NOT_MEMBER = auto()
    NOT_COMMANDER = auto()
    NOT_IN_FORCE = auto()
    PLAYER_REMOVED = auto()
    FORCES_LOCKED = auto()
    INVALID_INVITE = auto()
    NOT_FOUND = auto()
    FORCE_NOT_FOUND = auto()
    UNIT_NOT_FOUND = auto()
    PLAYER_NOT_FOUND = auto()
    ALERT_NOT_FOUND = auto()
    IMAGE_NOT_FOUND = auto()
    UNKNOWN_ROUTE = auto()
    METHOD_NOT_ALLOWED = auto()
    OPERATION_ENDED = auto()
    OPERATION_FULL = auto()
    OPERATION_LIMIT_REACHED = auto()
    UNIT_NOT_EMPTY = auto()
    COMMANDER_NOT_REMOVABLE = auto()
    MARKER_LIMIT_REACHED = auto()
    ID_CONFLICT = auto()
    PAYLOAD_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    INVALID_IMAGE = auto()
    IMAGE_TOO_LARGE = auto()
    OVERLAY_OUT_OF_BOUNDS = auto()
    GAME_DAY_OUT_OF_RANGE = auto()
    LOCKED_OUT = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class ErrorResponse(Schema):
    code: ErrorCode
    detail: str
    """Technical description. The app chooses the text that users see from `code`."""
