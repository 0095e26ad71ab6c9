from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.corrections.schemas import MAXIMUM_ENTRY_COUNT
from yieldband.database import DatabaseSession
from yieldband.models import Company
from yieldband.reports.entries import (
    EntryPageQuery,
    build_entry_detail,
    build_entry_page,
    list_entry_ids,
)
from yieldband.reports.entry_export import write_entries
from yieldband.reports.filters import EntryFilters, Grouping, YieldFilters
from yieldband.reports.group_export import write_groups
from yieldband.reports.missing_rates import list_missing_rates
from yieldband.reports.schemas import EntryDetail, EntryPage, MissingRate, YieldReport
from yieldband.reports.totals import build_report
from yieldband.spreadsheets import CsvFormat, CsvResponse, ExportFile, build_csv_response

router = APIRouter(prefix="/admin/reports/yield", tags=["reports"])


class ReportQuery(YieldFilters):
    group_by: Grouping = "worker"


class ExportQuery(EntryFilters, CsvFormat):
    group_by: Grouping | None = None


@router.get("")
def get_yield_report(
    query: Annotated[ReportQuery, Query()],
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> YieldReport:
    return build_report(session, administrator.company_id, query, query.group_by)


@router.get("/missing-rates")
def get_missing_rates(
    filters: Annotated[YieldFilters, Query()],
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> list[MissingRate]:
    return list_missing_rates(session, administrator.company_id, filters)


@router.get("/entries")
def get_yield_entries(
    query: Annotated[EntryPageQuery, Query()],
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> EntryPage:
    """Newest first, by work date and then by time of capture."""
    return build_entry_page(session, administrator.company_id, query)


@router.get("/entry-ids")
def get_yield_entry_ids(
    filters: Annotated[EntryFilters, Query()],
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> list[UUID]:
    """Every matching entry, for a correction of them all."""
    return list_entry_ids(session, administrator.company_id, filters, MAXIMUM_ENTRY_COUNT)


@router.get("/entries/{id}")
def get_yield_entry(
    id: UUID, administrator: CurrentAdministrator, session: DatabaseSession
) -> EntryDetail:
    return build_entry_detail(session, administrator.company_id, id)


@router.get("/export.csv", response_class=CsvResponse)
def export_yield_report(
    query: Annotated[ExportQuery, Query()],
    administrator: CurrentAdministrator,
    session: DatabaseSession,
    file: ExportFile,
    request: Request,
) -> CsvResponse:
    """One row per entry, or per group when `groupBy` is given."""
    company = session.get_one(Company, administrator.company_id)
    if query.group_by:
        write_groups(session, file, company.id, query, query.group_by, csv_format=query)
    else:
        write_entries(session, file, company, query, csv_format=query)
    name_parts = ["yield", query.group_by, query.date_from, query.date_to]
    file_stem = "_".join(str(part) for part in name_parts if part)
    return build_csv_response(request, file, f"{file_stem}.csv")
