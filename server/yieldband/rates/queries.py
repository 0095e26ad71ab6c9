from datetime import date

from sqlalchemy import ColumnElement, and_, or_
from sqlmodel import col

from yieldband.master_data.listing import RecordView, select_columns
from yieldband.models import Contractor, FarmField, Rate, Task, Unit
from yieldband.rates.schemas import RateDetail, RateFilters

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
    order_fields=("task_name", "valid_from"),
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
