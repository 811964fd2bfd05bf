"""Base class of every request, response and socket payload."""

from typing import Self

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        use_attribute_docstrings=True,
    )

    @classmethod
    def from_record(cls, record: object) -> Self:
        """Build the payload from the attributes of `record` that it has fields for."""
        return cls.model_validate(record, from_attributes=True, by_alias=False, by_name=True)
