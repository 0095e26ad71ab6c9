from datetime import date

from sqlalchemy import func, or_
from sqlalchemy.orm import aliased
from sqlmodel import Session, col, select

from yieldband.master_data.listing import select_columns
from yieldband.models import (
    Administrator,
    Contractor,
    ContractorAssignment,
    Supervisor,
    TagLink,
    Worker,
)
from yieldband.workers.schemas import ContractorPeriod, TagEvent, WorkerHistory

MAXIMUM_TAG_EVENT_COUNT = 200


def load_contractor_periods(session: Session, worker: Worker) -> list[ContractorPeriod]:
    statement = (
        select(col(ContractorAssignment.valid_from), Contractor.name)
        .outerjoin(Contractor)
        .where(ContractorAssignment.worker_id == worker.id)
        .order_by(col(ContractorAssignment.valid_from).desc())
    )
    return [
        ContractorPeriod(valid_from=None if day == date.min else day, contractor_name=name)
        for day, name in session.exec(statement)
    ]


def load_tag_events(session: Session, worker: Worker) -> list[TagEvent]:
    previous_worker = aliased(Worker)
    statement = (
        select_columns(
            TagLink,
            col(Worker.full_name).label("worker_name"),
            col(previous_worker.full_name).label("previous_worker_name"),
            func.coalesce(Supervisor.name, Administrator.name).label("author_name"),
        )
        .outerjoin_from(TagLink, Worker, col(Worker.id) == TagLink.worker_id)
        .outerjoin(previous_worker, col(previous_worker.id) == TagLink.previous_worker_id)
        .outerjoin(Supervisor, col(Supervisor.id) == TagLink.linked_by)
        .outerjoin(Administrator, col(Administrator.id) == TagLink.administrator_id)
        .where(
            or_(col(TagLink.worker_id) == worker.id, col(TagLink.previous_worker_id) == worker.id)
        )
        # A replacement made offline has the time of the retirement that it caused.
        .order_by(col(TagLink.linked_at).desc(), col(TagLink.worker_id).nulls_last())
        .limit(MAXIMUM_TAG_EVENT_COUNT)
    )
    return [TagEvent.model_validate(row) for row in session.connection().execute(statement)]


def load_history(session: Session, worker: Worker) -> WorkerHistory:
    return WorkerHistory(
        contractors=load_contractor_periods(session, worker), tags=load_tag_events(session, worker)
    )
