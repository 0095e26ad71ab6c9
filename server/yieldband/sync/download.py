from datetime import datetime
from uuid import UUID

from sqlalchemy import inspect, select
from sqlmodel import Session, col

from yieldband.database import begin_snapshot
from yieldband.models import (
    Company,
    Contractor,
    CostCenter,
    FarmField,
    MasterRecord,
    Rate,
    Supervisor,
    Task,
    Unit,
    Worker,
)
from yieldband.sync.schemas import MasterData

MODEL_BY_KEY: dict[str, type[MasterRecord]] = {
    "fields": FarmField,
    "cost_centers": CostCenter,
    "contractors": Contractor,
    "workers": Worker,
    "units": Unit,
    "tasks": Task,
    "rates": Rate,
    "supervisors": Supervisor,
}


def read_changed_rows(
    session: Session, model: type[MasterRecord], company_id: UUID, since: datetime | None
) -> list[dict[str, object]]:
    """Read plain rows, which costs a fraction of building model instances."""
    statement = select(*inspect(model, raiseerr=True).columns).where(
        col(model.company_id) == company_id
    )
    if since is not None:
        statement = statement.where(col(model.updated_at) > since)
    return [dict(row) for row in session.connection().execute(statement).mappings()]


def download_master_data(session: Session, company_id: UUID, since: datetime | None) -> MasterData:
    """Read the changes and `next_since` from one snapshot, in a transaction of its own."""
    begin_snapshot(session)
    company = session.get_one(Company, company_id)
    has_changes = since is None or since < company.master_updated_at
    changes = {
        key: read_changed_rows(session, model, company_id, since) if has_changes else []
        for key, model in MODEL_BY_KEY.items()
    }
    session.commit()
    return MasterData(next_since=company.master_updated_at, company=company, **changes)
