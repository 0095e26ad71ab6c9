"""A preview route takes the request of its write, reports the effect and saves nothing."""

from http import HTTPStatus
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query

from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.clock import get_current_date
from yieldband.database import DatabaseSession
from yieldband.master_data.listing import ListQuery, RecordList
from yieldband.master_data.writing import MasterWrite
from yieldband.models import Company
from yieldband.rates import service
from yieldband.rates.queries import RATES, build_filter_conditions, find_applicable_rates
from yieldband.rates.schemas import (
    PriceChange,
    RateCheck,
    RateCreate,
    RateDetail,
    RateFilters,
    RateOverlapResponse,
    RatePreview,
    RateUpdate,
)

router = APIRouter(prefix="/admin/rates", tags=["rates"])

OVERLAP_RESPONSES: dict[int | str, dict[str, Any]] = {
    HTTPStatus.CONFLICT: {"model": RateOverlapResponse}
}


@router.get("")
def list_rates(
    parameters: ListQuery,
    filters: Annotated[RateFilters, Query()],
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> RecordList[RateDetail]:
    company = session.get_one(Company, administrator.company_id)
    conditions = build_filter_conditions(filters, get_current_date(company.time_zone))
    return RATES.list_records(session, company.id, parameters, *conditions)


@router.get("/applicable")
def list_applicable_rates(
    check: Annotated[RateCheck, Query()],
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> list[RateDetail]:
    """The first rate is the one that prices the work; it overrides the others."""
    return find_applicable_rates(session, administrator.company_id, check)


@router.get("/{id}")
def read_rate(
    id: UUID, administrator: CurrentAdministrator, session: DatabaseSession
) -> RateDetail:
    return RATES.get_record(session, administrator.company_id, id)


@router.post("", status_code=HTTPStatus.CREATED, responses=OVERLAP_RESPONSES)
def create_rate(
    request: RateCreate, administrator: CurrentAdministrator, session: DatabaseSession
) -> RateDetail:
    change = service.create_rate(MasterWrite(session, administrator), request)
    return service.commit_change(session, change)


@router.post("/preview", responses=OVERLAP_RESPONSES)
def preview_new_rate(
    request: RateCreate, administrator: CurrentAdministrator, session: DatabaseSession
) -> RatePreview:
    change = service.create_rate(MasterWrite(session, administrator), request)
    return service.preview_change(session, change)


@router.patch("/{id}", responses=OVERLAP_RESPONSES)
def update_rate(
    id: UUID, request: RateUpdate, administrator: CurrentAdministrator, session: DatabaseSession
) -> RateDetail:
    change = service.update_rate(MasterWrite(session, administrator), id, request)
    return service.commit_change(session, change)


@router.post("/{id}/preview", responses=OVERLAP_RESPONSES)
def preview_rate_update(
    id: UUID, request: RateUpdate, administrator: CurrentAdministrator, session: DatabaseSession
) -> RatePreview:
    change = service.update_rate(MasterWrite(session, administrator), id, request)
    return service.preview_change(session, change)


@router.post("/{id}/price-change")
def change_price(
    id: UUID, request: PriceChange, administrator: CurrentAdministrator, session: DatabaseSession
) -> RateDetail:
    change = service.change_price(MasterWrite(session, administrator), id, request)
    return service.commit_change(session, change)


@router.post("/{id}/price-change/preview")
def preview_price_change(
    id: UUID, request: PriceChange, administrator: CurrentAdministrator, session: DatabaseSession
) -> RatePreview:
    change = service.change_price(MasterWrite(session, administrator), id, request)
    return service.preview_change(session, change)
