"""Distinguishes players who chose the same callsign."""

from collections.abc import Iterable


def choose_display_callsign(callsign: str, used_callsigns: Iterable[str]) -> str:
    """Return `callsign`, with the lowest free suffix if it is in use. Case is ignored."""
    used_keys = {used_callsign.casefold() for used_callsign in used_callsigns}
    candidate = callsign
    suffix = 1
    while candidate.casefold() in used_keys:
        suffix += 1
        candidate = f"{callsign}-{suffix}"
    return candidate
