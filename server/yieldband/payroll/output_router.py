"""What a period pays. Every route adds up the same lines, so their totals agree."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request

from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.companies.records import get_company_record
from yieldband.database import DatabaseSession, begin_snapshot
from yieldband.field_types import ApiModel, Language
from yieldband.master_data.listing import RecordList
from yieldband.models import PayPeriod
from yieldband.payroll.directory import Directory
from yieldband.payroll.export import build_payroll_workbook, get_file_stem, write_payroll_csv
from yieldband.payroll.figures import list_worker_pay
from yieldband.payroll.inputs import load_terms
from yieldband.payroll.period_lines import list_adjustments, list_period_lines
from yieldband.payroll.schemas import PayLinePublic, PaySummary, Statement, WorkerPay
from yieldband.payroll.statements import PageQuery, StatementQuery, list_statements
from yieldband.payroll.summary import build_summary
from yieldband.spreadsheets import CsvFormat, CsvResponse, ExportFile, build_csv_response
from yieldband.workbooks import WorkbookResponse

router = APIRouter(prefix="/admin/pay-periods/{id}", tags=["payroll"])


class AdjustmentList(ApiModel):
    items: list[PayLinePublic]
    total_count: int


def get_period(
    id: UUID, administrator: CurrentAdministrator, session: DatabaseSession
) -> PayPeriod:
    """Begin a snapshot, so that a period that closes meanwhile is not read half closed."""
    begin_snapshot(session)
    return get_company_record(session, PayPeriod, administrator.company_id, id)


RequestedPeriod = Annotated[PayPeriod, Depends(get_period, scope="function")]


def list_export_rows(session: DatabaseSession, period: PayPeriod) -> list[WorkerPay]:
    lines = list_period_lines(session, period)
    return list_worker_pay(lines, Directory(session, period.company_id))


@router.get("/summary")
def get_pay_summary(period: RequestedPeriod, session: DatabaseSession) -> PaySummary:
    lines = list_period_lines(session, period)
    wages = [] if period.closed_at else load_terms(session, period.company_id).wages
    return build_summary(lines, wages, Directory(session, period.company_id))


@router.get("/adjustments")
def list_retroactive_adjustments(
    query: Annotated[PageQuery, Query()], period: RequestedPeriod, session: DatabaseSession
) -> AdjustmentList:
    directory = Directory(session, period.company_id)
    lines = directory.sort_lines(list_adjustments(session, period))
    page = lines[query.offset : query.offset + query.limit]
    return AdjustmentList(items=directory.describe_lines(page), total_count=len(lines))


@router.get("/statements")
def list_pay_statements(
    query: Annotated[StatementQuery, Query()], period: RequestedPeriod, session: DatabaseSession
) -> RecordList[Statement]:
    return list_statements(session, period, query)


@router.get("/export.csv", response_class=CsvResponse)
def export_payroll_csv(
    csv_format: Annotated[CsvFormat, Query()],
    period: RequestedPeriod,
    session: DatabaseSession,
    file: ExportFile,
    request: Request,
) -> CsvResponse:
    write_payroll_csv(session, file, period, list_export_rows(session, period), csv_format)
    return build_csv_response(request, file, f"{get_file_stem(period)}.csv")


@router.get("/export.xlsx", response_class=WorkbookResponse)
def export_payroll_workbook(
    period: RequestedPeriod, session: DatabaseSession, language: Language = "en"
) -> WorkbookResponse:
    return build_payroll_workbook(period, list_export_rows(session, period), language)
