"""Anonymous device accounts and their failed password attempts."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from app.models.base import Record


class DeviceRecord(Record, table=True):
    __tablename__ = "devices"

    uid: UUID = Field(primary_key=True)
    device_id_digest: str = Field(unique=True, repr=False)
    created_at: datetime


class PasswordFailureRecord(Record, table=True):
    __tablename__ = "password_failures"

    operation_id: UUID = Field(primary_key=True, foreign_key="operations.id", ondelete="CASCADE")
    # The operation or unit whose password was attempted.
    target_id: UUID = Field(primary_key=True)
    uid: UUID = Field(primary_key=True, foreign_key="devices.uid", ondelete="CASCADE")
    failed_attempt_count: int = 0
    locked_until: datetime | None = None
