from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from yieldband.clock import get_current_date
from yieldband.errors import ApiError, ErrorCode
from yieldband.master_data.audit import describe_changes
from yieldband.master_data.writing import MasterWrite, build_field_error
from yieldband.models import Company, Worker
from yieldband.pricing.contractor_history import change_worker_contractor
from yieldband.pricing.repricing import RepricingResult
from yieldband.workers.schemas import WorkerCreate, WorkerUpdate
from yieldband.workers.tags import update_tags

# The fields that need no more than an assignment.
PLAIN_FIELDS = {"full_name", "national_id", "employee_code", "active"}


def create_worker(write: MasterWrite, request: WorkerCreate) -> Worker:
    values = request.model_dump(by_alias=False, include=PLAIN_FIELDS | {"contractor_id"})
    worker = write.create(Worker, values)
    update_tags(write, worker, dict(request))
    return worker


def get_editable_worker(write: MasterWrite, worker_id: UUID, updated_at: datetime) -> Worker:
    worker = write.get_current(Worker, worker_id, updated_at)
    if worker.merged_into_id is not None:
        message = f"The worker was merged into {worker.merged_into_id} and cannot be changed"
        raise ApiError(ErrorCode.INVALID_REQUEST, message)
    return worker


def update_worker(write: MasterWrite, worker_id: UUID, request: WorkerUpdate) -> Worker:
    worker = get_editable_worker(write, worker_id, request.updated_at)
    values = request.get_values()
    write.update(worker, {field: value for field, value in values.items() if field in PLAIN_FIELDS})
    update_tags(write, worker, values)
    update_contractor(write, worker, values)
    return worker


def update_contractor(
    write: MasterWrite, worker: Worker, values: Mapping[str, Any]
) -> RepricingResult:
    before = {"contractor_id": worker.contractor_id}
    contractor_id = values.get("contractor_id", worker.contractor_id)
    if contractor_id == worker.contractor_id:
        return RepricingResult(changed_entry_count=0, amounts=[])

    today = get_current_date(write.session.get_one(Company, write.company_id).time_zone)
    valid_from = values.get("contractor_valid_from") or today
    # Phones know only the current contractor, and would apply a future change at once.
    if valid_from > today:
        message = f"contractorValidFrom must not be after {today}"
        raise build_field_error("contractor_valid_from", "future_date", message)

    after = {"contractor_id": contractor_id, "contractor_valid_from": valid_from}
    write.check_references(after)
    write.log(worker, "updated", describe_changes(write.session, before, after))
    return change_worker_contractor(write.session, worker, contractor_id, valid_from)
