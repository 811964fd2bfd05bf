"""Uploaded images, and the overlay that places one of them on the map."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from app.models.base import Record


class OverlayImageRecord(Record, table=True):
    """A file in the upload directory. It is staged until an overlay refers to it."""

    __tablename__ = "overlay_images"

    file_name: str = Field(primary_key=True)
    operation_id: UUID = Field(foreign_key="operations.id", ondelete="CASCADE", index=True)
    width_px: int
    height_px: int
    created_at: datetime


class OverlayRecord(Record, table=True):
    __tablename__ = "overlays"

    operation_id: UUID = Field(primary_key=True, foreign_key="operations.id", ondelete="CASCADE")
    image_file_name: str = Field(
        foreign_key="overlay_images.file_name", ondelete="CASCADE", unique=True
    )
    center_lat: float = Field(repr=False)
    center_lng: float = Field(repr=False)
    width_meters: float
    opacity: float
    rotation_deg: float
    updated_at: datetime
