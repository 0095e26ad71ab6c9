"""The template and the worker list, as workbooks that the import reads back unchanged."""

from collections.abc import Iterable

from yieldband.field_types import Language
from yieldband.reports.labels import get_labels
from yieldband.workbooks import WorkbookColumn, WorkbookResponse, build_workbook_response
from yieldband.workers.schemas import WorkerDetail

COLUMN_WIDTH_BY_LABEL = {
    "name": 32,
    "national_id": 24,
    "employee_code": 20,
    "contractor": 26,
    "wristband": 24,
    "card": 36,
    "is_active": 10,
}


def format_worker(worker: WorkerDetail, labels: dict[str, str]) -> list[str | None]:
    return [
        worker.full_name,
        worker.national_id,
        worker.employee_code,
        worker.contractor_name or labels["own_workers"],
        # Without the colons, a UID of digits only would be refused as a decimal number.
        bytes.fromhex(worker.nfc_uid or "").hex(":").upper(),
        worker.qr_code,
        labels["yes" if worker.active else "no"],
    ]


def build_worker_workbook(
    workers: Iterable[WorkerDetail], language: Language, file_name: str
) -> WorkbookResponse:
    labels = get_labels(language)
    columns = [WorkbookColumn(labels[key], width) for key, width in COLUMN_WIDTH_BY_LABEL.items()]
    rows = (format_worker(worker, labels) for worker in workers)
    return build_workbook_response(labels["workers"], columns, rows, file_name)
