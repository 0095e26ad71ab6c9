from fastapi import APIRouter

from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.database import DatabaseSession
from yieldband.field_types import Currency, Language, Name, TimeZone
from yieldband.master_data.public_schemas import CompanyPublic
from yieldband.master_data.requests import RecordUpdate, make_fields_optional
from yieldband.master_data.writing import MasterWrite, require_current
from yieldband.models import Company

router = APIRouter(prefix="/admin/company", tags=["company"])


@make_fields_optional
class CompanyUpdate(RecordUpdate):
    """`currency` is the default for new rates; existing rates keep theirs."""

    name: Name
    time_zone: TimeZone
    currency: Currency
    language: Language
    uses_crew_clock: bool


@router.patch("")
def update_company(
    request: CompanyUpdate, administrator: CurrentAdministrator, session: DatabaseSession
) -> CompanyPublic:
    write = MasterWrite(session, administrator)
    company = session.get_one(Company, administrator.company_id, populate_existing=True)
    require_current(company, request.updated_at)
    write.update(company, request.get_values())
    session.commit()
    return CompanyPublic.model_validate(company)
