"""Stores and reads the plan of an import."""

from collections import Counter
from collections.abc import Iterable
from contextlib import closing
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import text
from sqlmodel import Session, col, delete, select

from yieldband.models import WorkerImport, WorkerImportRow
from yieldband.worker_imports.cells import Cells
from yieldband.worker_imports.planning import PlannedRow, Planner
from yieldband.worker_imports.roster import Roster
from yieldband.worker_imports.schemas import ImportDetail, ImportOptions, RowQuery

MAXIMUM_ERROR_COUNT = 1000

COPY_ROWS = f"COPY worker_import_row (import_id, {', '.join(PlannedRow._fields)}) FROM STDIN"
SELECT_PLAN = text("""
    SELECT row_number, cells, outcome, worker_id::text, full_name, assignments, changes, problem
    FROM worker_import_row
    WHERE import_id = :import_id
    ORDER BY row_number
""")


def build_plan(
    session: Session, worker_import: WorkerImport, rows: Iterable[tuple[int, Cells]]
) -> list[PlannedRow]:
    contractor_id = ImportOptions.model_validate(worker_import.options).contractor_id
    roster = Roster(session, worker_import.company_id)
    return Planner(worker_import.id, roster, contractor_id).plan_rows(rows)


def save_plan(session: Session, worker_import: WorkerImport, plan: list[PlannedRow]) -> None:
    session.exec(delete(WorkerImportRow).filter_by(import_id=worker_import.id))
    cursor = session.connection().connection.cursor()
    with closing(cursor), cursor.copy(COPY_ROWS) as copy:
        for row in plan:
            values = (
                to_json(value).decode() if isinstance(value, dict) else value for value in row
            )
            copy.write_row((worker_import.id, *values))
    worker_import.counts = dict(Counter(row.outcome for row in plan))


def load_plan(session: Session, import_id: UUID) -> list[PlannedRow]:
    rows = session.connection().execute(SELECT_PLAN, {"import_id": import_id})
    return [PlannedRow(*row) for row in rows]


def find_rows(session: Session, import_id: UUID, query: RowQuery) -> list[WorkerImportRow]:
    statement = select(WorkerImportRow).filter_by(import_id=import_id)
    if query.outcome:
        statement = statement.filter_by(outcome=query.outcome)
    page = statement.order_by(col(WorkerImportRow.row_number)).offset(query.offset)
    return list(session.exec(page.limit(query.limit)))


def build_detail(session: Session, worker_import: WorkerImport, query: RowQuery) -> ImportDetail:
    rows, errors = [], []
    if worker_import.status == "failed":
        errors = [worker_import.failure]
    elif worker_import.status != "processing":
        rows = find_rows(session, worker_import.id, query)
        refusals = RowQuery(outcome="refused", limit=MAXIMUM_ERROR_COUNT)
        errors = [
            {**(row.problem or {}), "row_number": row.row_number}
            for row in find_rows(session, worker_import.id, refusals)
        ]
    return ImportDetail(**worker_import.model_dump(), rows=rows, errors=errors)
