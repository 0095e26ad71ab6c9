"""Reads the payload that is kept with a refused entry. Any part of it may be invalid."""

from typing import TypeVar

from pydantic import ValidationError

from yieldband.field_types import ApiModel
from yieldband.models import RefusedEntry
from yieldband.refused_entries.schemas import (
    UnknownReference,
)
from yieldband.sync.references import REFERENCES
from yieldband.sync.schemas import (
    ClockEventUpload,
    EntryUpload,
    KnownNames,
    SessionUpload,
)

SchemaT = TypeVar("SchemaT", bound=ApiModel)

KIND_BY_CODE = {reference.error_code.value: kind for kind, reference in REFERENCES.items()}


class NamedPayload(ApiModel):
    """Reads the names from a payload that may be invalid otherwise."""

    known_names: KnownNames


def parse_payload(schema: type[SchemaT], payload: str | None) -> SchemaT | None:
    try:
        return schema.model_validate_json(payload or "null")
    except ValidationError:
        return None


def parse_known_names(refused: RefusedEntry) -> KnownNames:
    named = parse_payload(NamedPayload, refused.entry_payload)
    return named.known_names if named else KnownNames()


def find_unknown_reference(refused: RefusedEntry) -> UnknownReference | None:
    kind = KIND_BY_CODE.get(refused.code)
    if kind is None:
        return None
    record: ApiModel | None
    if refused.record_kind == "clockEvent":
        record = parse_payload(ClockEventUpload, refused.entry_payload)
    elif kind in ("worker", "unit"):
        record = parse_payload(EntryUpload, refused.entry_payload)
    else:
        record = parse_payload(SessionUpload, refused.session_payload)
    return UnknownReference(kind=kind, id=getattr(record, REFERENCES[kind].attribute))
