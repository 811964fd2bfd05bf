"""SOS calls and announcements."""

from datetime import datetime

from sqlalchemy import ARRAY, Column, Integer, String
from sqlmodel import Field

from app.models.base import ExpiringRecord, create_enum_column
from app.schemas.alerts import AlertKind


class AlertRecord(ExpiringRecord, table=True):
    __tablename__ = "alerts"

    kind: AlertKind = Field(sa_column=create_enum_column(AlertKind))
    sender_player_number: int
    sender_callsign: str
    message: str | None = None
    lat: float | None = Field(default=None, repr=False)
    lng: float | None = Field(default=None, repr=False)
    position_received_at: datetime | None = None
    # Set if the position was reported after the SOS. A more accurate one then replaces it.
    later_fix_accuracy_m: int | None = None
    acknowledged_player_numbers: list[int] = Field(
        default_factory=list, sa_column=Column(ARRAY(Integer), nullable=False)
    )
    acknowledged_callsigns: list[str] = Field(
        default_factory=list, sa_column=Column(ARRAY(String), nullable=False)
    )
