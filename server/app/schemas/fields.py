"""Validated field types. The app mirrors these rules in src/core/operation."""

import unicodedata
from collections.abc import Iterable
from typing import Annotated

import regex
from pydantic import AfterValidator, BeforeValidator, Field

# The two ranges hold the bidirectional controls, which would reorder the surrounding text.
_CONTROL_OR_SURROGATE = regex.compile(r"[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]")
_VISIBLE_CHARACTER = regex.compile(r"[\p{L}\p{N}\p{P}\p{S}]")
_CALLSIGN = regex.compile(r"(?:\p{L}\p{M}*|\p{Nd}|[ -])+")


def normalize_text(value: object) -> object:
    """Trim a string, collapse its whitespace and convert it to NFC.

    Other types pass through, for the `str` validator to refuse.
    """
    if not isinstance(value, str):
        return value
    text = " ".join(value.split())
    if _CONTROL_OR_SURROGATE.search(text):
        raise ValueError("text must not contain control characters or lone surrogates")
    return unicodedata.normalize("NFC", text)


def validate_callsign(callsign: str) -> str:
    if not _CALLSIGN.fullmatch(callsign):
        raise ValueError("callsign must contain only letters, digits, spaces and hyphens")
    return callsign


def validate_name(name: str) -> str:
    if not _VISIBLE_CHARACTER.search(name):
        raise ValueError("name must contain a visible character")
    return name


def require_unique(values: Iterable[str], description: str) -> None:
    """Raise ValueError if two of `values` are equal when case is ignored."""
    seen_keys: set[str] = set()
    for value in values:
        if value.casefold() in seen_keys:
            raise ValueError(f"{description} must be unique, got {value!r} twice")
        seen_keys.add(value.casefold())


# Listed after `Field`, a BeforeValidator runs first, so lengths apply to the normalized text.
Normalized = BeforeValidator(normalize_text)

Callsign = Annotated[
    str, Field(min_length=2, max_length=16), Normalized, AfterValidator(validate_callsign)
]
OperationName = Annotated[
    str, Field(min_length=3, max_length=40), Normalized, AfterValidator(validate_name)
]
GroupName = Annotated[
    str, Field(min_length=1, max_length=20), Normalized, AfterValidator(validate_name)
]
MarkerNote = Annotated[str, Field(max_length=40), Normalized]
AlertMessage = Annotated[str, Field(max_length=140), Normalized]
SearchText = Annotated[str, Field(max_length=200), Normalized]
HexColor = Annotated[str, Field(pattern=r"^#[0-9A-Fa-f]{6}$")]
Salt = Annotated[str, Field(pattern=r"^[0-9A-Fa-f]{32}$")]
PasswordHash = Annotated[str, Field(pattern=r"^[0-9a-f]{64}$")]
InviteToken = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{16,64}$")]
Latitude = Annotated[float, Field(strict=True, ge=-90, le=90)]
Longitude = Annotated[float, Field(strict=True, ge=-180, le=180)]
