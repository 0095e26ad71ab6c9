from http import HTTPStatus

from fastapi import APIRouter

from yieldband.access.devices import build_device_view, sign_out_device
from yieldband.access.schemas import DeviceDetail
from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.database import DatabaseSession
from yieldband.field_types import Code
from yieldband.master_data.listing import ListQuery, RecordList
from yieldband.models import Company

router = APIRouter(prefix="/admin/devices", tags=["access"])


@router.get("")
def list_devices(
    parameters: ListQuery, administrator: CurrentAdministrator, session: DatabaseSession
) -> RecordList[DeviceDetail]:
    """`active` is false for a phone that the office has signed out."""
    company = session.get_one(Company, administrator.company_id)
    return build_device_view(company).list_records(session, company.id, parameters)


@router.post("/{id}/sign-out", status_code=HTTPStatus.NO_CONTENT)
def revoke_device_tokens(
    id: Code,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> None:
    sign_out_device(session, administrator, id)
    session.commit()
