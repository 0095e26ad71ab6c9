from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from yieldband.field_types import (
    ApiModel,
    Code,
    LowerCaseCode,
    Password,
    Timestamp,
    constrain_text,
)
from yieldband.master_data.public_schemas import CompanyPublic, SupervisorPublic


class SupervisorLogin(ApiModel):
    company_code: LowerCaseCode
    username: LowerCaseCode
    password: Password
    device_id: Code


class DeviceReport(ApiModel):
    """What a phone tells the office at the end of a sync."""

    app_version: Code | None = None
    pending_count: int | None = Field(default=None, ge=0, le=10**9)
    device_time: Timestamp | None = None


class SupervisorToken(ApiModel):
    token: str
    expires_at: Timestamp
    supervisor: SupervisorPublic


class AdministratorLogin(ApiModel):
    email: Annotated[str, constrain_text(max_length=254), AfterValidator(str.lower)]
    password: Password


class AdministratorPublic(ApiModel):
    id: UUID
    name: str
    email: str
    active: bool
    receives_daily_summary: bool
    updated_at: Timestamp


class AdministratorProfile(ApiModel):
    administrator: AdministratorPublic
    company: CompanyPublic
