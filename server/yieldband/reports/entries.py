"""Single entries: the report's pages of them, and the history of one."""

import datetime as dt
from typing import Any
from uuid import UUID

from pydantic import Field, TypeAdapter, ValidationError
from sqlalchemy import ColumnElement, FromClause, Select, exists, func, or_, select, true, tuple_
from sqlmodel import Session

from yieldband.corrections.queries import find_alternatives, list_entry_corrections
from yieldband.errors import ApiError, ErrorCode
from yieldband.field_types import CalendarDate, Timestamp
from yieldband.reports.filters import (
    EntryFilters,
    build_entry_condition,
    build_entry_summary_condition,
)
from yieldband.reports.schemas import EntryDetail, EntryPage, EntryState, ReportEntry
from yieldband.reports.tables import (
    administrator,
    contractor,
    correction,
    cost_center,
    entry,
    entry_version,
    field,
    rate,
    summary,
    supervisor,
    task,
    unit,
    work_session,
    worker,
)

MAXIMUM_PAGE_SIZE = 500
CURSOR_SEPARATOR = "_"

# A cursor holds the sort key of the last entry of a page.
SortKey = tuple[dt.date, dt.datetime, UUID]
sort_key_adapter: TypeAdapter[SortKey] = TypeAdapter(tuple[CalendarDate, Timestamp, UUID])


class EntryPageQuery(EntryFilters):
    limit: int = Field(default=50, ge=1, le=MAXIMUM_PAGE_SIZE)
    cursor: str | None = Field(default=None, max_length=100)


def format_cursor(work_date: dt.date, captured_at: dt.datetime, entry_id: UUID) -> str:
    utc_time = f"{captured_at.astimezone(dt.UTC):%Y-%m-%dT%H:%M:%S.%fZ}"
    return CURSOR_SEPARATOR.join([str(work_date), utc_time, str(entry_id)])


def parse_cursor(cursor: str) -> SortKey:
    try:
        return sort_key_adapter.validate_python(cursor.split(CURSOR_SEPARATOR))
    except ValidationError as error:
        message = "cursor must be the nextCursor of an earlier page"
        raise ApiError(ErrorCode.INVALID_REQUEST, message, fields={"cursor": "invalid"}) from error


def select_states(source: FromClause) -> Select[*tuple[Any, ...]]:
    """Select the columns of EntryState from `entry` or `entry_version`."""
    return (
        select(
            source,
            work_session.c.date,
            worker.c.full_name.label("worker_name"),
            field.c.name.label("field_name"),
            cost_center.c.name.label("cost_center_name"),
            task.c.name.label("task_name"),
        )
        .join_from(source, work_session, work_session.c.id == source.c.session_id)
        .join(worker, worker.c.id == source.c.worker_id)
        .join(field, field.c.id == work_session.c.field_id)
        .join(cost_center, cost_center.c.id == work_session.c.cost_center_id)
        .join(task, task.c.id == source.c.task_id)
    )


def list_entries(session: Session, *conditions: ColumnElement[bool]) -> list[ReportEntry]:
    """Return the matching entries, newest first."""
    has_changed_version = exists().where(
        entry_version.c.entry_id == entry.c.id,
        tuple_(*entry_version.c["quantity", "worker_id", "session_id"])
        != tuple_(*entry.c["quantity", "worker_id", "session_id"]),
    )
    has_changed_quantity = func.coalesce(entry.c.original_quantity != entry.c.quantity, False)
    statement = (
        select_states(entry)
        .add_columns(
            contractor.c.name.label("contractor_name"),
            supervisor.c.name.label("supervisor_name"),
            unit.c.name.label("unit_name"),
            unit.c.decimals.label("unit_decimals"),
            rate.c.price_per_unit,
            or_(has_changed_quantity, has_changed_version).label("is_edited"),
            entry.c.device_id.is_(None).label("is_office_entry"),
            correction.c.reason.label("correction_reason"),
            administrator.c.name.label("corrected_by"),
        )
        .join(unit, unit.c.id == entry.c.unit_id)
        .outerjoin(supervisor, supervisor.c.id == work_session.c.supervisor_id)
        .outerjoin(correction, correction.c.id == entry.c.correction_id)
        .outerjoin(administrator, administrator.c.id == correction.c.administrator_id)
        .outerjoin(contractor, contractor.c.id == entry.c.contractor_id)
        .outerjoin(rate, rate.c.id == entry.c.payable_rate_id)
        .where(*conditions)
        .order_by(work_session.c.date.desc(), entry.c.captured_at.desc(), entry.c.id.desc())
    )
    return [ReportEntry.model_validate(row) for row in session.connection().execute(statement)]


def build_entry_page(session: Session, company_id: UUID, query: EntryPageQuery) -> EntryPage:
    """Walk the summary's date index backwards, so a page costs one day and not the season."""
    # OFFSET keeps this a lookup per summary row. Given a plain join, the planner expects so few
    # voided entries that it reads the whole season.
    entries = (
        select(entry.c.captured_at, entry.c.id)
        .where(build_entry_condition(summary, query))
        .offset(0)
        .lateral()
    )
    sort_columns = (summary.c.work_date, entries.c.captured_at, entries.c.id)
    statement = (
        select(*sort_columns)
        .join_from(summary, entries, true())
        .where(build_entry_summary_condition(company_id, query))
        .order_by(*(column.desc() for column in sort_columns))
        .limit(query.limit + 1)
    )
    if query.cursor:
        sort_key = parse_cursor(query.cursor)
        statement = statement.where(
            summary.c.work_date <= sort_key[0], tuple_(*sort_columns) < sort_key
        )
    rows = session.connection().execute(statement).all()
    page_rows = rows[: query.limit]
    return EntryPage(
        items=list_entries(session, entry.c.id.in_([row.id for row in page_rows])),
        next_cursor=format_cursor(*page_rows[-1]) if len(rows) > query.limit else None,
    )


def list_entry_ids(
    session: Session, company_id: UUID, filters: EntryFilters, limit: int
) -> list[UUID]:
    statement = (
        select(entry.c.id)
        .join_from(summary, entry, build_entry_condition(summary, filters))
        .where(build_entry_summary_condition(company_id, filters))
        .limit(limit + 1)
    )
    entry_ids = list(session.connection().scalars(statement))
    if len(entry_ids) > limit:
        raise ApiError(ErrorCode.TOO_MANY_ENTRIES, f"More than {limit} entries match the filters")
    return entry_ids


def list_earlier_versions(session: Session, entry_id: UUID) -> list[EntryState]:
    statement = (
        select_states(entry_version)
        .where(entry_version.c.entry_id == entry_id)
        .order_by(entry_version.c.updated_at)
    )
    return [EntryState.model_validate(row) for row in session.connection().execute(statement)]


def build_entry_detail(session: Session, company_id: UUID, entry_id: UUID) -> EntryDetail:
    is_company_entry = entry.c.company_id == company_id
    matches = list_entries(session, is_company_entry, entry.c.id == entry_id)
    if not matches:
        raise ApiError(ErrorCode.NOT_FOUND, f"No YieldEntry has the id {entry_id}")
    group_id = matches[0].group_id
    alternative_ids = [row.alternative_id for row in find_alternatives(session, [entry_id])]
    return EntryDetail(
        corrections=list_entry_corrections(session, entry_id),
        alternative_entries=list_entries(session, entry.c.id.in_(alternative_ids)),
        entry=matches[0],
        earlier_versions=list_earlier_versions(session, entry_id),
        group_entries=(
            list_entries(session, is_company_entry, entry.c.group_id == group_id)
            if group_id
            else []
        ),
    )
