import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import WithJsonSchema
from typing_extensions import TypedDict

from yieldband.field_types import (
    ApiModel,
    CorrectionAction,
    CorrectionKind,
    DecimalString,
    EntrySource,
    EntryStatus,
    IdentificationMethod,
    Timestamp,
)

# Hashing a UUID is a Python call, and adding up a season would make thousands of them.
UuidString = Annotated[str, WithJsonSchema({"type": "string", "format": "uuid"})]


# A season has thousands of these, and dictionaries are built several times faster than models.
class CurrencyTotal(TypedDict):
    currency: str
    amount: DecimalString


class UnitTotal(TypedDict):
    unit_id: UuidString
    quantity: DecimalString


class YieldTotals(TypedDict):
    """Voided and excluded entries count in `voidedEntryCount` and `excludedEntryCount` alone."""

    entry_count: int
    unpriced_entry_count: int
    voided_entry_count: int
    excluded_entry_count: int
    amounts: list[CurrencyTotal]
    quantities: list[UnitTotal]


class ReportGroup(YieldTotals):
    """`key` is a record's id or a date. A null key or name stands for the company's own workers."""

    key: str | None
    name: str | None
    # Filled when grouping by worker: one who changed contractor has several.
    contractor_names: list[str | None]


class ReportUnit(ApiModel):
    id: UUID
    name: str
    decimals: int


class YieldReport(ApiModel):
    totals: YieldTotals
    groups: list[ReportGroup]
    units: list[ReportUnit]


class MissingRate(ApiModel):
    """The entries of one task that no rate covers."""

    task_id: UUID
    task_name: str
    entry_count: int
    date_from: dt.date
    date_to: dt.date
    field_names: list[str]
    contractor_names: list[str | None]
    # The last date on which a rate for the whole task can end without overlapping a later one.
    latest_valid_to: dt.date | None


class EntryState(ApiModel):
    """What an edit on the phone can change."""

    date: dt.date
    worker_id: UUID
    worker_name: str
    field_name: str
    cost_center_name: str
    task_name: str
    quantity: DecimalString
    status: EntryStatus
    void_reason: str | None
    updated_at: Timestamp


class ReportEntry(EntryState):
    """`amount` is the phone's figure. Totals use `payableAmount`, from the current rates."""

    id: UUID
    session_id: UUID
    contractor_name: str | None
    # Null for the office's own entries.
    supervisor_name: str | None
    unit_name: str
    unit_decimals: int
    source: EntrySource
    gross_weight: DecimalString | None
    tare: DecimalString | None
    original_quantity: DecimalString | None
    identification_method: IdentificationMethod | None
    group_id: UUID | None
    price_per_unit: DecimalString | None
    currency: str | None
    payable_amount: DecimalString | None
    amount: DecimalString | None
    is_edited: bool
    is_excluded: bool
    is_office_entry: bool
    # Of the latest correction of the entry.
    correction_id: UUID | None
    correction_reason: str | None
    corrected_by: str | None
    captured_at: Timestamp
    received_at: Timestamp


class EntryPage(ApiModel):
    items: list[ReportEntry]
    next_cursor: str | None


class EntryCorrection(ApiModel):
    kind: CorrectionKind
    action: CorrectionAction
    reason: str
    administrator_name: str
    created_at: Timestamp


class EntryDetail(ApiModel):
    entry: ReportEntry
    # Oldest first.
    earlier_versions: list[EntryState]
    # Every share of the entry's group, its own included; empty when it has no group.
    group_entries: list[ReportEntry]
    # Oldest first.
    corrections: list[EntryCorrection]
    # The entry's original and the office's replacements of it, without the entry itself.
    alternative_entries: list[ReportEntry]
