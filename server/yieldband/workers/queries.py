from sqlalchemy import ColumnElement
from sqlmodel import col

from yieldband.master_data.listing import RecordView, select_columns
from yieldband.models import Contractor, Supervisor, Worker
from yieldband.workers.schemas import WorkerDetail, WorkerFilters

WORKERS = RecordView(
    WorkerDetail,
    select_columns(
        Worker,
        col(Contractor.name).label("contractor_name"),
        col(Supervisor.name).label("added_by_name"),
    )
    .outerjoin_from(Worker, Contractor)
    .outerjoin_from(Worker, Supervisor),
    search_fields=("full_name", "national_id", "employee_code", "card_code", "nfc_uid"),
    order_fields=("full_name",),
)


def build_filter_conditions(filters: WorkerFilters) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = [col(Worker.merged_into_id).is_(None)]
    if filters.contractor_id is not None:
        contractor_id = None if filters.contractor_id == "own" else filters.contractor_id
        conditions.append(col(Worker.contractor_id) == contractor_id)
    if filters.missing_tag in ("nfc", "both"):
        conditions.append(col(Worker.nfc_uid).is_(None))
    if filters.missing_tag in ("qr", "both"):
        conditions.append(col(Worker.qr_code).is_(None))
    if filters.provisional is not None:
        conditions.append(col(Worker.provisional) == filters.provisional)
    return conditions
