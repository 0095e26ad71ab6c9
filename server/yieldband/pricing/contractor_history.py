from datetime import date
from uuid import UUID

from sqlmodel import Session, col, delete

from yieldband.companies.locking import begin_master_write
from yieldband.models import ContractorAssignment, Worker
from yieldband.pricing.repricing import (
    RepricingFilters,
    RepricingResult,
    preview_repricing,
    reprice_entries,
)


def change_worker_contractor(
    session: Session, worker: Worker, contractor_id: UUID | None, valid_from: date
) -> RepricingResult:
    """Assign the worker's work from `valid_from` on to the contractor, and reprice it.

    Call it while `worker.contractor_id` is still the previous contractor. Changes that were dated
    `valid_from` or later are replaced.
    """
    worker.updated_at = begin_master_write(session, worker.company_id)
    if session.get(ContractorAssignment, (worker.id, date.min)) is None:
        session.add(
            ContractorAssignment(
                worker_id=worker.id, valid_from=date.min, contractor_id=worker.contractor_id
            )
        )
    session.exec(
        delete(ContractorAssignment).where(
            col(ContractorAssignment.worker_id) == worker.id,
            col(ContractorAssignment.valid_from) >= valid_from,
        )
    )
    session.add(
        ContractorAssignment(
            worker_id=worker.id, valid_from=valid_from, contractor_id=contractor_id
        )
    )
    worker.contractor_id = contractor_id
    filters = RepricingFilters(worker_ids=[worker.id], date_from=valid_from)
    result = preview_repricing(session, worker.company_id, **filters)
    reprice_entries(session, worker.company_id, **filters)
    return result
