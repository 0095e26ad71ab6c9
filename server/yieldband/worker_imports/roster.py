"""A company's workers and contractors in memory, indexed as a file refers to them."""

from collections import defaultdict
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session, select

from yieldband.models import Contractor
from yieldband.reports.labels import LABELS
from yieldband.worker_imports.cells import RowValues
from yieldband.worker_imports.problems import ImportProblemError
from yieldband.worker_imports.text import fold_code, fold_identifier, fold_text

OWN_WORKER_NAMES = {
    fold_text(name)
    for name in (
        *LABELS["own_workers"],
        "own",
        "propio",
        "próprio",
        "trabajadores propios",
        "trabalhadores próprios",
    )
}

SELECT_WORKERS = text("""
    SELECT id::text, full_name, national_id, employee_code, contractor_id::text, nfc_uid, qr_code,
        card_code, active, provisional, merged_into_id IS NOT NULL
    FROM worker
    WHERE company_id = :company_id
    ORDER BY id
""")


class KnownWorker(NamedTuple):
    id: str
    full_name: str
    national_id: str | None
    employee_code: str | None
    contractor_id: str | None
    nfc_uid: str | None
    qr_code: str | None
    card_code: str | None
    active: bool
    provisional: bool
    is_merged: bool


def choose_worker(candidates: list[KnownWorker], column: str, value: str) -> KnownWorker | None:
    """Among workers whose identifiers differ only in form, prefer the exact, reviewed one."""
    if len(candidates) > 1:
        reviewed = [worker for worker in candidates if not worker.provisional]
        exact = [worker for worker in reviewed if getattr(worker, column) == value]
        candidates = exact or reviewed or candidates
    if len(candidates) > 1:
        raise ImportProblemError("ambiguous_identifier", value=value)
    return candidates[0] if candidates else None


class Roster:
    def __init__(self, session: Session, company_id: UUID) -> None:
        self.workers_by_national_id: dict[str, list[KnownWorker]] = defaultdict(list)
        self.workers_by_code: dict[str, list[KnownWorker]] = defaultdict(list)
        self.workers_by_name: dict[str, list[KnownWorker]] = defaultdict(list)
        self.holder_by_tag: dict[tuple[str, str | None], KnownWorker] = {}
        for row in session.connection().execute(SELECT_WORKERS, {"company_id": company_id}):
            self.add_worker(KnownWorker(*row))

        self.contractors_by_name: dict[str, list[Contractor]] = defaultdict(list)
        self.contractor_name_by_id: dict[str | None, str] = {}
        for contractor in session.exec(select(Contractor).filter_by(company_id=company_id)):
            self.contractor_name_by_id[str(contractor.id)] = contractor.name
            for key in {fold_text(contractor.name), fold_text(contractor.tax_id or "")} - {""}:
                self.contractors_by_name[key].append(contractor)

    def add_worker(self, worker: KnownWorker) -> None:
        # A merged worker is never matched, but their employee code and tags remain taken.
        if worker.employee_code:
            self.workers_by_code[fold_code(worker.employee_code)].append(worker)
        self.holder_by_tag["nfcUid", worker.nfc_uid] = worker
        self.holder_by_tag["qrCode", worker.qr_code] = worker
        self.holder_by_tag["qrCode", worker.card_code] = worker
        if worker.is_merged:
            return
        self.workers_by_name[fold_text(worker.full_name)].append(worker)
        if worker.national_id:
            self.workers_by_national_id[fold_identifier(worker.national_id)].append(worker)

    def find_worker(self, values: RowValues) -> KnownWorker | None:
        """Match on the national id or the employee code, and refuse when the two disagree."""
        id_holder = code_holder = None
        if values.national_id:
            candidates = self.workers_by_national_id.get(fold_identifier(values.national_id), [])
            id_holder = choose_worker(candidates, "national_id", values.national_id)
        if values.employee_code:
            candidates = self.workers_by_code.get(fold_code(values.employee_code), [])
            code_holder = choose_worker(candidates, "employee_code", values.employee_code)
        if code_holder is None or code_holder is id_holder:
            return id_holder
        if id_holder or code_holder.is_merged or (values.national_id and code_holder.national_id):
            raise ImportProblemError(
                "conflicting_identity",
                value=str(values.employee_code),
                worker_name=code_holder.full_name,
            )
        return code_holder

    def find_contractor_id(self, name: str) -> str | None:
        """Return None for the company's own workers. `name` may also be a tax id."""
        key = fold_text(name)
        contractors = self.contractors_by_name.get(key, [])
        contractors = [contractor for contractor in contractors if contractor.active] or contractors
        if len(contractors) == 1:
            return str(contractors[0].id)
        if not contractors and key in OWN_WORKER_NAMES:
            return None
        raise ImportProblemError(
            "ambiguous_contractor" if contractors else "unknown_contractor", value=name
        )
