from functools import partial

from sqlmodel import Session

from yieldband.auth.passwords import hash_password
from yieldband.field_types import (
    ApiModel,
    Currency,
    Email,
    Language,
    LowerCaseCode,
    Name,
    NewPassword,
    TimeZone,
)
from yieldband.models import Administrator, Company, Unit

BOX_AND_HOUR_NAMES: dict[Language, tuple[str, str]] = {
    "en": ("box", "hour"),
    "es": ("caja", "hora"),
    "pt": ("caixa", "hora"),
}


class CompanyCreate(ApiModel):
    code: LowerCaseCode
    name: Name
    time_zone: TimeZone
    currency: Currency
    language: Language = "en"
    admin_name: Name | None = None
    admin_email: Email
    admin_password: NewPassword


def build_default_units(company: Company) -> list[Unit]:
    box_name, hour_name = BOX_AND_HOUR_NAMES[company.language]
    build_unit = partial(Unit, company_id=company.id, updated_at=company.master_updated_at)
    return [
        build_unit(name="kg", is_weight=True, mass_unit="kg", decimals=2),
        build_unit(name=box_name, decimals=0),
        build_unit(name=hour_name, decimals=2),
    ]


def create_company(session: Session, request: CompanyCreate) -> Company:
    """Add a company with its first administrator and the default units."""
    company = Company.model_validate(request.model_dump(by_alias=False))
    session.add(company)
    session.flush()
    session.add(
        Administrator(
            company_id=company.id,
            name=request.admin_name or request.admin_email.partition("@")[0],
            email=request.admin_email,
            password_hash=hash_password(request.admin_password),
        )
    )
    session.add_all(build_default_units(company))
    session.flush()
    return company
