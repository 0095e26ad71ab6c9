"""The base class and the field types of request and response schemas."""

from datetime import UTC, date, datetime
from decimal import ROUND_HALF_UP, Decimal
from functools import cache
from typing import Annotated, Literal
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAXIMUM_QUANTITY = Decimal(10_000)
QUANTITY_STEP = Decimal("0.001")
PRICE_STEP = Decimal("0.0001")
AMOUNT_STEP = Decimal("0.01")


class ApiModel(BaseModel):
    """camelCase in JSON, snake_case in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


def constrain_text(*, min_length: int = 1, max_length: int) -> StringConstraints:
    """Refuse what PostgreSQL cannot store: NUL by the pattern, lone surrogates by the length."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


Name = Annotated[str, constrain_text(max_length=200)]
Code = Annotated[str, constrain_text(max_length=64)]
Note = Annotated[str, constrain_text(min_length=0, max_length=500)]
SearchText = Annotated[str, constrain_text(min_length=0, max_length=200)]
TagValue = Annotated[str, constrain_text(max_length=512)]
LowerCaseCode = Annotated[Code, AfterValidator(str.lower)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(min_length=1, max_length=200)]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=200)]
Currency = Annotated[str, StringConstraints(pattern=r"^[A-Z]{3}$")]

Language = Literal["en", "es", "pt"]
MassUnit = Literal["kg", "g", "lb", "oz"]
CaptureMode = Literal["quantity", "fixed", "weigh"]
SessionStatus = Literal["open", "closed"]
EntrySource = Literal["manual", "scale"]
EntryStatus = Literal["active", "voided"]
CorrectionKind = Literal["addition", "exclusion", "replacement", "restoration"]
CorrectionAction = Literal["added", "excluded", "restored"]
IdentificationMethod = Literal["nfc", "qr", "list"]
ClockEventKind = Literal["clockIn", "restStart", "mealStart", "breakEnd", "clockOut"]
RefusedRecordKind = Literal["entry", "clockEvent"]
TagKind = Literal["nfc", "qr"]
ReferenceKind = Literal["worker", "field", "costCenter", "task", "unit", "supervisor"]

get_time_zone_names = cache(available_timezones)


def validate_time_zone(name: str) -> str:
    if name not in get_time_zone_names():
        raise ValueError("expected an IANA time zone name, such as America/Santiago")
    return name


TimeZone = Annotated[Code, AfterValidator(validate_time_zone)]


def format_timestamp(value: datetime) -> str:
    """Format as JavaScript's toISOString does."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


# The lower bounds admit a phone whose clock was reset to the epoch in any time zone.
BoundedDatetime = Annotated[
    AwareDatetime, Field(ge=datetime(1969, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]
Timestamp = Annotated[
    BoundedDatetime,
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
CalendarDate = Annotated[date, Field(ge=date(1969, 1, 1), lt=date(2200, 1, 1))]


def round_to(step: Decimal) -> AfterValidator:
    return AfterValidator(lambda value: value.quantize(step, ROUND_HALF_UP))


DECIMAL_SCHEMA = WithJsonSchema({"type": "string", "pattern": r"^-?\d+(\.\d+)?$"})

# For totals in responses: any size, at the scale that the database returned.
DecimalString = Annotated[Decimal, DECIMAL_SCHEMA]
# The bounds are those of 0 < quantity <= MAXIMUM_QUANTITY after rounding.
Quantity = Annotated[
    Decimal,
    Field(ge=QUANTITY_STEP / 2, lt=MAXIMUM_QUANTITY + QUANTITY_STEP / 2),
    round_to(QUANTITY_STEP),
    DECIMAL_SCHEMA,
]
Weight = Annotated[Decimal, Field(ge=0, le=10**8), round_to(QUANTITY_STEP), DECIMAL_SCHEMA]
Price = Annotated[
    Decimal, Field(ge=0, lt=10**8, decimal_places=4), round_to(PRICE_STEP), DECIMAL_SCHEMA
]
Amount = Annotated[Decimal, Field(ge=0, le=10**12), round_to(AMOUNT_STEP), DECIMAL_SCHEMA]
