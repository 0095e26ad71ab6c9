from uuid import UUID

from sqlalchemy import func, select
from sqlmodel import Session

from yieldband.reports.filters import YieldFilters, build_summary_condition
from yieldband.reports.schemas import MissingRate
from yieldband.reports.tables import contractor, field, rate, summary, task


def list_missing_rates(
    session: Session, company_id: UUID, filters: YieldFilters
) -> list[MissingRate]:
    """Return one item per task and gap between its general rates, so one new rate fixes each."""
    latest_valid_to = (
        select(func.min(rate.c.valid_from) - 1)
        .where(
            rate.c.task_id == summary.c.task_id,
            rate.c.active,
            rate.c.contractor_id.is_(None),
            rate.c.field_id.is_(None),
            rate.c.valid_from > summary.c.work_date,
        )
        .scalar_subquery()
        .label("latest_valid_to")
    )
    statement = (
        select(
            task.c.id.label("task_id"),
            task.c.name.label("task_name"),
            latest_valid_to,
            func.sum(summary.c.unpriced_entry_count).label("entry_count"),
            func.min(summary.c.work_date).label("date_from"),
            func.max(summary.c.work_date).label("date_to"),
            func.array_agg(field.c.name.distinct()).label("field_names"),
            func.array_agg(contractor.c.name.distinct()).label("contractor_names"),
        )
        .join_from(summary, task, task.c.id == summary.c.task_id)
        .join(field, field.c.id == summary.c.field_id)
        .outerjoin(contractor, contractor.c.id == summary.c.contractor_id)
        .where(build_summary_condition(company_id, filters, "unpriced"))
        .group_by(task.c.id, "latest_valid_to")
        .order_by(task.c.name, "date_from")
    )
    return [MissingRate.model_validate(row) for row in session.connection().execute(statement)]
