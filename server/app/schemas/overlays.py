"""Payloads of the field map that a commander anchors over the satellite view."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.schemas.base import Schema
from app.schemas.fields import Latitude, Longitude


class OverlayImage(Schema):
    image_path: str
    """URL relative to the API's base URL. It needs the token, and its content never changes."""
    image_width_px: int
    image_height_px: int


class OverlayUpdate(Schema):
    image_path: str = Field(pattern=r"^[A-Za-z0-9/.-]{1,200}$")
    """From the response to an upload, or from the current overlay."""
    center_lat: Latitude
    center_lng: Longitude
    width_meters: float = Field(strict=True, ge=10, le=20_000)
    opacity: float = Field(strict=True, ge=0, le=1)
    rotation_deg: float = Field(default=0, strict=True, ge=-360, le=360)
    """Clockwise, about the center."""


class Overlay(OverlayImage):
    """Also the payload of `overlay`, which is null after a removal."""

    operation_id: UUID
    center_lat: float
    center_lng: float
    width_meters: float
    opacity: float
    rotation_deg: float
    updated_at: datetime
