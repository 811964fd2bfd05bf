"""Conventions shared by all tables."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BindParameter, Column, ColumnElement, Enum, MetaData
from sqlmodel import Field, SQLModel, col, or_


class Record(SQLModel):
    # Deterministic constraint names let a later migration refer to them.
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )


class ExpiringRecord(Record):
    """A record with a client-generated id.

    Deleting one only sets `expires_at`, so that a delayed retry does not create it again.
    """

    operation_id: UUID = Field(primary_key=True, foreign_key="operations.id", ondelete="CASCADE")
    id: UUID = Field(primary_key=True)
    created_at: datetime
    expires_at: datetime | None = None

    @classmethod
    def match_unexpired(cls, now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
        return or_(col(cls.expires_at).is_(None), col(cls.expires_at) > now)

    def is_expired(self, now: datetime) -> bool:
        return self.expires_at is not None and self.expires_at <= now


def create_enum_column(enum_class: type[StrEnum]) -> Column[str]:
    """Return a VARCHAR column of `enum_class` values, so that a new value needs no migration."""
    column_type = Enum(
        enum_class,
        native_enum=False,
        length=20,
        values_callable=lambda members: [member.value for member in members],
    )
    return Column(column_type, nullable=False)
