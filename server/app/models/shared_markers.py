"""Map markers of a force."""

from uuid import UUID

from sqlmodel import Field

from app.models.base import ExpiringRecord, create_enum_column
from app.schemas.shared_markers import SharedMarkerKind


class SharedMarkerRecord(ExpiringRecord, table=True):
    __tablename__ = "shared_markers"

    force_id: UUID = Field(foreign_key="forces.id", ondelete="CASCADE", index=True)
    kind: SharedMarkerKind = Field(sa_column=create_enum_column(SharedMarkerKind))
    lat: float = Field(repr=False)
    lng: float = Field(repr=False)
    note: str | None = None
    author_player_number: int
    author_callsign: str
