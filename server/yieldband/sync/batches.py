"""What every kind of uploaded record shares: each one succeeds or fails alone."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, NamedTuple
from uuid import UUID

from yieldband.errors import ErrorCode
from yieldband.sync.schemas import InvalidRecord, UploadResult, UploadT


@dataclass(frozen=True)
class EntryOwner:
    """The device that may change an entry, or None for the office."""

    company_id: UUID
    device_id: str | None


@dataclass(frozen=True)
class Uploader(EntryOwner):
    device_id: str
    supervisor_id: UUID


class Refusal(NamedTuple):
    code: ErrorCode
    message: str


Refusals = dict[UUID, Refusal]

OTHER_DEVICE_REFUSAL = Refusal(
    ErrorCode.OWNED_BY_OTHER_DEVICE, "A record with this id was created by another device"
)
DUPLICATE_REFUSAL = Refusal(ErrorCode.DUPLICATE_ID, "An earlier item of the batch has the same id")


def parse_id(payload: Any, key: str) -> UUID | None:
    """Read an id from a payload that failed validation."""
    try:
        return UUID(payload[key])
    except (AttributeError, KeyError, TypeError, ValueError):
        return None


def build_result(record_id: UUID | None, refusal: Refusal | None) -> UploadResult:
    if refusal is None:
        return {"id": record_id, "status": "ok", "code": None, "message": None}
    return {"id": record_id, "status": "error", "code": refusal.code, "message": refusal.message}


class RecordBatch(Generic[UploadT]):
    """The items of one kind in a request. Whoever stores `records` adds to `refusals`."""

    def __init__(self, items: Sequence[UploadT | InvalidRecord]) -> None:
        # The valid records, without those that repeat an id.
        self.records: list[UploadT] = []
        self.items_by_id: dict[UUID, UploadT | InvalidRecord] = {}
        self.refusals: Refusals = {}
        self._outcomes = [self._add_item(item) for item in items]

    def _add_item(self, item: UploadT | InvalidRecord) -> tuple[UUID | None, Refusal | None]:
        """Return the item's id, and its refusal if that is already certain."""
        if isinstance(item, InvalidRecord):
            record_id = parse_id(item.payload, "id")
            refusal = Refusal(ErrorCode.INVALID_RECORD, item.message)
            if record_id is not None and record_id not in self.items_by_id:
                self.items_by_id[record_id] = item
                self.refusals[record_id] = refusal
            return record_id, refusal
        if item.id in self.items_by_id:
            return item.id, DUPLICATE_REFUSAL
        self.items_by_id[item.id] = item
        self.records.append(item)
        return item.id, None

    def build_results(self) -> list[UploadResult]:
        return [
            build_result(
                record_id, refusal or (self.refusals.get(record_id) if record_id else None)
            )
            for record_id, refusal in self._outcomes
        ]
