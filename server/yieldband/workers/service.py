from uuid import UUID

from yieldband.master_data.writing import MasterWrite
from yieldband.models import Worker
from yieldband.workers.schemas import WorkerCreate, WorkerUpdate


def create_worker(write: MasterWrite, request: WorkerCreate) -> Worker:
    return write.create(Worker, dict(request))


def update_worker(write: MasterWrite, worker_id: UUID, request: WorkerUpdate) -> Worker:
    worker = write.get_current(Worker, worker_id, request.updated_at)
    values = request.get_values()
    values.pop("contractor_valid_from", None)
    write.update(worker, values)
    return worker
