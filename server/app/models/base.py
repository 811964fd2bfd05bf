"""Conventions shared by all tables."""

from enum import StrEnum

from sqlalchemy import Column, Enum, MetaData
from sqlmodel import SQLModel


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


def create_enum_column(enum_class: type[StrEnum]) -> Column[str]:
    """Return a VARCHAR column of `enum_class` values, so that a new value needs no migration."""
    column_type = Enum(
        enum_class,
        native_enum=False,
        length=20,
        values_callable=lambda members: [member.value for member in members],
    )
    return Column(column_type, nullable=False)
