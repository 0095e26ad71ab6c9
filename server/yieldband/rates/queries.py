from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_
from sqlmodel import Session, col, select

from yieldband.master_data.listing import RecordView, select_columns
from yieldband.models import Contractor, FarmField, Rate, Task, Unit
from yieldband.pricing.selection import get_specificity, list_applicable_rates
from yieldband.rates.schemas import RateCheck, RateDetail, RateFilters

RATES = RecordView(
    RateDetail,
    select_columns(
        Rate,
        col(Task.name).label("task_name"),
        col(Unit.name).label("unit_name"),
        col(Contractor.name).label("contractor_name"),
        col(FarmField.name).label("field_name"),
    )
    .join_from(Rate, Task)
    .join_from(Task, Unit)
    .outerjoin_from(Rate, Contractor)
    .outerjoin_from(Rate, FarmField),
    search_fields=("task_name", "contractor_name", "field_name"),
    order_fields=("task_name", "contractor_name", "field_name", "valid_from"),
)


def build_validity_condition(date_from: date, date_to: date | None) -> ColumnElement[bool]:
    """Match the rates that are valid on at least one day of the range."""
    return and_(
        col(Rate.valid_from) <= (date_to or date.max),
        or_(col(Rate.valid_to).is_(None), col(Rate.valid_to) >= date_from),
    )


def build_filter_conditions(filters: RateFilters, today: date) -> list[ColumnElement[bool]]:
    condition_by_period = {
        "current": build_validity_condition(today, today),
        "future": col(Rate.valid_from) > today,
        "expired": col(Rate.valid_to) < today,
    }
    conditions = [condition_by_period[filters.period]] if filters.period else []
    if filters.task_id is not None:
        conditions.append(col(Rate.task_id) == filters.task_id)
    return conditions


def find_concurrent_rates(session: Session, rate: Rate) -> list[Rate]:
    """Return the task's other active rates that share a day with `rate`, if it is active."""
    if not rate.active:
        return []
    statement = select(Rate).where(
        Rate.task_id == rate.task_id,
        Rate.id != rate.id,
        Rate.active,
        build_validity_condition(rate.valid_from, rate.valid_to),
    )
    return list(session.exec(statement.order_by(col(Rate.valid_from))))


def can_match_same_work(first_id: UUID | None, second_id: UUID | None) -> bool:
    """A null contractor or field matches any."""
    return first_id is None or second_id is None or first_id == second_id


def find_overriding_rates(session: Session, rate: Rate) -> list[RateDetail]:
    overriding_rates = [
        other
        for other in find_concurrent_rates(session, rate)
        if get_specificity(other) > get_specificity(rate)
        and can_match_same_work(other.contractor_id, rate.contractor_id)
        and can_match_same_work(other.field_id, rate.field_id)
    ]
    return describe_rates(session, rate.company_id, overriding_rates)


def find_applicable_rates(session: Session, company_id: UUID, check: RateCheck) -> list[RateDetail]:
    statement = select(Rate).where(Rate.company_id == company_id, Rate.task_id == check.task_id)
    applicable_rates = list_applicable_rates(
        session.exec(statement),
        task_id=check.task_id,
        contractor_id=check.contractor_id,
        field_id=check.field_id,
        work_date=check.date,
    )
    return describe_rates(session, company_id, applicable_rates)


def describe_rates(session: Session, company_id: UUID, rates: list[Rate]) -> list[RateDetail]:
    rate_ids = [rate.id for rate in rates]
    details = RATES.find_records(session, company_id, col(Rate.id).in_(rate_ids))
    return sorted(details, key=lambda detail: rate_ids.index(detail.id))
