"""The job that turns an uploaded file into a preview."""

from uuid import UUID

from sqlmodel import Session, select, update

from yieldband.database import open_session
from yieldband.models import Company, WorkerImport
from yieldband.worker_imports.cells import Cells
from yieldband.worker_imports.layout import find_layout, read_table
from yieldband.worker_imports.previews import build_plan, save_plan
from yieldband.worker_imports.problems import ImportProblemError
from yieldband.worker_imports.schemas import ImportOptions
from yieldband.worker_imports.sheets import open_sheets
from yieldband.worker_imports.uploads import get_upload_path

PROGRESS_INTERVAL_ROWS = 2000


class Preparation:
    """Every write is conditional on the import still waiting for this revision's preview."""

    def __init__(self, session: Session, import_id: UUID, revision: int) -> None:
        self.session = session
        self.filters = {"id": import_id, "revision": revision, "status": "processing"}

    def lock_import(self) -> WorkerImport | None:
        statement = select(WorkerImport).filter_by(**self.filters).with_for_update()
        return self.session.exec(statement).first()

    def commit_values(self, **values: object) -> None:
        self.session.exec(update(WorkerImport).filter_by(**self.filters).values(**values))
        self.session.commit()

    def read_rows(self, worker_import: WorkerImport) -> list[tuple[int, Cells]]:
        self.commit_values(read_row_count=0)
        rows = []
        with open_sheets(get_upload_path(worker_import.id)) as sheets:
            layout = find_layout(sheets, ImportOptions.model_validate(worker_import.options))
            self.commit_values(layout=layout.model_dump())
            for row in read_table(sheets[layout.sheet_index], layout):
                rows.append(row)
                if len(rows) % PROGRESS_INTERVAL_ROWS == 0:
                    self.commit_values(read_row_count=len(rows))
        self.commit_values(read_row_count=len(rows))
        return rows

    def prepare_preview(self) -> None:
        if (worker_import := self.lock_import()) is None:
            return
        rows = self.read_rows(worker_import)
        planned_at = self.session.get_one(Company, worker_import.company_id).master_updated_at
        plan = build_plan(self.session, worker_import, rows)
        if self.lock_import():
            save_plan(self.session, worker_import, plan)
            self.commit_values(status="ready", planned_at=planned_at)


def prepare_import(import_id: UUID, revision: int) -> None:
    with open_session() as session:
        preparation = Preparation(session, import_id, revision)
        try:
            preparation.prepare_preview()
        except ImportProblemError as error:
            preparation.commit_values(status="failed", failure=error.problem)
        except Exception:
            session.rollback()
            preparation.commit_values(status="failed", failure={"code": "unexpected_failure"})
            raise
