"""What the create and update requests of all master records share."""

from typing import Annotated, Any, TypeVar

from pydantic import MISSING, BeforeValidator, create_model

from yieldband.field_types import ApiModel, Code, Timestamp


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


OptionalCode = Annotated[Code | None, BeforeValidator(convert_blank_to_none)]


class RecordUpdate(ApiModel):
    """`updatedAt` is that of the copy which was edited. A field that is left out is unchanged."""

    updated_at: Timestamp

    def get_values(self) -> dict[str, Any]:
        return self.model_dump(by_alias=False, exclude_unset=True, exclude={"updated_at"})


UpdateT = TypeVar("UpdateT", bound=RecordUpdate)


def make_fields_optional(schema: type[UpdateT]) -> type[UpdateT]:
    """Let an update inherit the fields of a create request, so that each rule is declared once."""
    fields: dict[str, Any] = {
        name: (field.rebuild_annotation(), MISSING)
        for name, field in schema.model_fields.items()
        if name != "updated_at"
    }
    return create_model(schema.__name__, __base__=schema, __doc__=schema.__doc__, **fields)
