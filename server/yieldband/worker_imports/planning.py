"""Decides what each row would do. The same cells and records always give the same plan."""

import re
from collections.abc import Iterable
from functools import cache
from typing import Any, NamedTuple
from uuid import UUID, uuid5

from yieldband.master_data.audit import SECRET_NAME_BY_FIELD, describe_field
from yieldband.models import RowOutcome
from yieldband.worker_imports.cells import Cells, RowValues, join_name, parse_cells
from yieldband.worker_imports.problems import ImportProblemError
from yieldband.worker_imports.roster import KnownWorker, Roster
from yieldband.worker_imports.text import fold_code, fold_identifier, fold_text, strip_accents
from yieldband.workers.schemas import ContractorFilter

WORD = re.compile(r"\w+")

# What a new worker's values are compared with.
BLANK_WORKER = KnownWorker("", "", None, None, None, None, None, None, True, False, False)
REPEATED_COLUMNS = ("full_name", "national_id", "employee_code", "nfc_uid", "qr_code", "active")
AUDIT_FIELD_BY_COLUMN = {column: describe_field(column) for column in KnownWorker._fields}


class PlannedRow(NamedTuple):
    row_number: int
    cells: Cells
    outcome: RowOutcome
    worker_id: str | None
    full_name: str
    # The worker's columns to write, and the same as an audit record describes them.
    assignments: dict[str, Any]
    changes: dict[str, Any]
    problem: dict[str, Any] | None


def has_identifier(record: KnownWorker | RowValues) -> bool:
    return bool(record.national_id or record.employee_code)


def adds_to_name(name: str, stored_name: str) -> bool:
    """A name in capitals, without its accents, reordered or shortened is the stored name."""
    if name == stored_name:
        return False
    stored_words = WORD.findall(f"{stored_name} {strip_accents(stored_name)}".casefold())
    return not set(WORD.findall(name.casefold())) <= set(stored_words)


def require_related_name(worker: KnownWorker, name: str | None) -> None:
    """A mistyped id, or another contractor's numbering, must not give a worker to someone else."""
    if name is None or name == worker.full_name:
        return
    words, stored_words = (
        set(WORD.findall(strip_accents(text).casefold())) for text in (name, worker.full_name)
    )
    if words.isdisjoint(stored_words):
        raise ImportProblemError("different_name", worker_name=worker.full_name)


def compare_values(worker: KnownWorker, values: RowValues) -> dict[str, Any]:
    """Return the columns for which the row has a value that differs in more than form."""
    assignments: dict[str, Any] = {}
    if values.full_name and adds_to_name(values.full_name, worker.full_name):
        assignments["full_name"] = values.full_name
    if values.national_id and not worker.national_id:
        assignments["national_id"] = values.national_id
    code = values.employee_code
    if code and fold_code(code) != fold_code(worker.employee_code or ""):
        assignments["employee_code"] = code
    if values.nfc_uid and values.nfc_uid != worker.nfc_uid:
        assignments["nfc_uid"] = values.nfc_uid
    if values.qr_code and values.qr_code not in (worker.qr_code, worker.card_code):
        assignments["qr_code"] = values.qr_code
    if values.active is not None and values.active != worker.active:
        assignments["active"] = values.active
    return assignments


def list_unique_keys(worker: KnownWorker, values: RowValues) -> list[tuple[str, str]]:
    """Return what no two rows of a file may share."""
    keys = {"worker": worker.id, "nfcUid": values.nfc_uid, "qrCode": values.qr_code}
    if values.national_id and values.national_id != worker.national_id:
        keys["nationalId"] = fold_identifier(values.national_id)
    if values.employee_code and values.employee_code != worker.employee_code:
        keys["employeeCode"] = fold_code(values.employee_code)
    if worker is BLANK_WORKER and values.full_name and not has_identifier(values):
        keys["fullName"] = fold_text(values.full_name)
    return [(field, value) for field, value in keys.items() if value]


class Planner:
    def __init__(
        self, import_id: UUID, roster: Roster, file_contractor: ContractorFilter | None
    ) -> None:
        self.import_id = import_id
        self.roster = roster
        self.file_contractor = file_contractor
        self.find_contractor_id = cache(roster.find_contractor_id)
        self.row_number_by_key: dict[tuple[str, str], int] = {}

    def plan_rows(self, rows: Iterable[tuple[int, Cells]]) -> list[PlannedRow]:
        return [self.plan_row(row_number, cells) for row_number, cells in rows]

    def plan_row(self, row_number: int, cells: Cells) -> PlannedRow:
        try:
            values = parse_cells(cells)
            worker, warning = self.match_worker(values)
            self.check_tags(worker, values)
            assignments = compare_values(worker, values) | self.compare_contractor(worker, values)
            self.claim_keys(row_number, list_unique_keys(worker, values))
        except ImportProblemError as error:
            name = join_name(cells)
            return PlannedRow(row_number, cells, "refused", None, name, {}, {}, error.problem)

        return PlannedRow(
            row_number,
            cells,
            outcome="new" if worker is BLANK_WORKER else "changed" if assignments else "unchanged",
            worker_id=worker.id or str(uuid5(self.import_id, str(row_number))),
            full_name=assignments.get("full_name") or worker.full_name,
            assignments=assignments,
            changes=self.describe_changes(worker, assignments),
            problem=warning,
        )

    def match_worker(self, values: RowValues) -> tuple[KnownWorker, dict[str, Any] | None]:
        """Return the row's worker, or BLANK_WORKER for a new one, and a warning."""
        if worker := self.roster.find_worker(values):
            require_related_name(worker, values.full_name)
            return worker, None
        if worker := self.find_identical_worker(values):
            return worker, {"code": "matched_by_name", "worker_name": worker.full_name}
        return BLANK_WORKER, self.check_new_worker(values)

    def find_identical_worker(self, values: RowValues) -> KnownWorker | None:
        """Find a worker without identifiers whom the row repeats in full, as the export does."""
        if values.full_name is None:
            return None
        for worker in self.roster.workers_by_name.get(fold_text(values.full_name), []):
            if (
                all(getattr(values, name) == getattr(worker, name) for name in REPEATED_COLUMNS)
                and not has_identifier(worker)
                and not self.compare_contractor(worker, values)
                and ("worker", worker.id) not in self.row_number_by_key
            ):
                return worker
        return None

    def check_new_worker(self, values: RowValues) -> dict[str, Any] | None:
        """Return a warning when a namesake has no identifier that tells the two apart."""
        if values.full_name is None:
            raise ImportProblemError("missing_name")
        for namesake in self.roster.workers_by_name.get(fold_text(values.full_name), []):
            if not has_identifier(values):
                raise ImportProblemError("same_name", worker_name=namesake.full_name)
            ids_differ = values.national_id and namesake.national_id
            codes_differ = values.employee_code and namesake.employee_code
            if not ids_differ and not codes_differ:
                return {"code": "possible_duplicate", "worker_name": namesake.full_name}
        return None

    def check_tags(self, worker: KnownWorker, values: RowValues) -> None:
        for field, tag in (("nfcUid", values.nfc_uid), ("qrCode", values.qr_code)):
            holder = self.roster.holder_by_tag.get((field, tag), worker) if tag else worker
            if holder is not worker:
                raise ImportProblemError("tag_in_use", field=field, worker_name=holder.full_name)

    def compare_contractor(self, worker: KnownWorker, values: RowValues) -> dict[str, str | None]:
        if self.file_contractor:
            contractor_id = None if self.file_contractor == "own" else str(self.file_contractor)
        elif values.contractor:
            contractor_id = self.find_contractor_id(values.contractor)
        else:
            return {}
        return {} if contractor_id == worker.contractor_id else {"contractor_id": contractor_id}

    def claim_keys(self, row_number: int, keys: list[tuple[str, str]]) -> None:
        for key in keys:
            if other_row_number := self.row_number_by_key.get(key):
                raise ImportProblemError("duplicate_row", other_row_number=other_row_number)
        self.row_number_by_key.update(dict.fromkeys(keys, row_number))

    def describe_changes(self, worker: KnownWorker, assignments: dict[str, Any]) -> dict[str, Any]:
        return {
            AUDIT_FIELD_BY_COLUMN[column]: {
                "before": self.describe_value(column, getattr(worker, column)),
                "after": self.describe_value(column, value),
            }
            for column, value in assignments.items()
        }

    def describe_value(self, column: str, value: Any) -> Any:
        if column == "contractor_id":
            return self.roster.contractor_name_by_id.get(value)
        return None if value == "" or column in SECRET_NAME_BY_FIELD else value
