"""One statement per worker."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import Field
from sqlmodel import Session

from yieldband.grouping import group_by
from yieldband.master_data.listing import PageParameters, RecordList
from yieldband.models import PayPeriod
from yieldband.payroll.correction_notes import list_correction_notes
from yieldband.payroll.directory import AnyRow, Directory
from yieldband.payroll.figures import add_figures, group_by_currency
from yieldband.payroll.inputs import list_work_payees
from yieldband.payroll.lines import Payee, PayLine
from yieldband.payroll.period_lines import list_adjustments, list_period_lines
from yieldband.payroll.schemas import CorrectionNote, PayFigures, Statement, StatementNote
from yieldband.payroll.stored_lines import list_paid_payees
from yieldband.reports.filters import OWN_WORKERS
from yieldband.workers.schemas import ContractorFilter

MAXIMUM_PAGE_SIZE = 200


class PageQuery(PageParameters):
    limit: int = Field(default=MAXIMUM_PAGE_SIZE, ge=1, le=MAXIMUM_PAGE_SIZE)


class StatementQuery(PageQuery):
    """`contractorId` keeps only that contractor's lines, and `own` those of the company."""

    worker_id: UUID | None = None
    contractor_id: ContractorFilter | None = None

    def matches_contractor(self, contractor_id: UUID | None) -> bool:
        return self.contractor_id in (None, contractor_id or OWN_WORKERS)

    def select_worker_ids(self, payees: Sequence[Payee]) -> set[UUID | None]:
        return {payee.worker_id for payee in payees if self.matches_contractor(payee.contractor_id)}


def describe_note(note: CorrectionNote, directory: Directory) -> StatementNote:
    task = directory.tasks.get(note.task_id)
    return StatementNote(
        **dict(note),
        task_name=task.name if task else None,
        unit_name=task.unit_name if task else None,
    )


def build_statement(
    worker: AnyRow, lines: Sequence[PayLine], notes: Sequence[CorrectionNote], directory: Directory
) -> Statement:
    described_lines = directory.describe_lines(lines)
    lines_by_currency = group_by_currency(lines, directory.company.currency)
    return Statement(
        worker_id=worker.id,
        worker_name=worker.name,
        employee_code=worker.employee_code,
        national_id=worker.national_id,
        contractor_names=list(dict.fromkeys(line["contractor_name"] for line in described_lines)),
        totals=[PayFigures(**add_figures(*item)) for item in lines_by_currency.items()],
        lines=described_lines,
        notes=[describe_note(note, directory) for note in notes],
    )


def list_payees(
    session: Session, period: PayPeriod, query: StatementQuery, workers: Sequence[AnyRow]
) -> list[Payee]:
    """List at least one payee that matches `query` for each of `workers` who has one."""
    if period.closed_at:
        return list_paid_payees(session, period)
    payees = list_work_payees(session, period)
    matched_ids = query.select_worker_ids(payees)
    # A worker without work in the period may still be paid an adjustment.
    other_ids = [worker.id for worker in workers if worker.id not in matched_ids]
    adjustments = list_adjustments(session, period, other_ids) if other_ids else []
    return payees + [Payee(line.worker_id, line.contractor_id) for line in adjustments]


def list_statements(
    session: Session, period: PayPeriod, query: StatementQuery
) -> RecordList[Statement]:
    """A page loads or calculates only the lines of its own workers."""
    directory = Directory(session, period.company_id)
    workers = [row for row in directory.workers.values() if query.worker_id in (None, row.id)]
    paid_ids = query.select_worker_ids(list_payees(session, period, query, workers))
    paid_workers = [worker for worker in workers if worker.id in paid_ids]
    page = paid_workers[query.offset : query.offset + query.limit]
    lines = list_period_lines(session, period, [worker.id for worker in page])

    notes = list_correction_notes(session, period, lines)
    notes_by_worker = group_by(notes, lambda note: note.worker_id)
    shown_lines = [line for line in lines if query.matches_contractor(line.contractor_id)]
    lines_by_worker = group_by(shown_lines, lambda line: line.worker_id)
    statements = [
        build_statement(
            worker, lines_by_worker[worker.id], notes_by_worker.get(worker.id, []), directory
        )
        for worker in page
    ]
    return RecordList(items=statements, total_count=len(paid_workers))
