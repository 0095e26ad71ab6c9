from typing import Literal

from yieldband.auth.schemas import AdministratorPublic
from yieldband.field_types import (
    ApiModel,
    Email,
    LowerCaseCode,
    Name,
    NewPassword,
    Password,
    Timestamp,
)
from yieldband.master_data.public_schemas import SupervisorPublic
from yieldband.master_data.requests import RecordUpdate, make_fields_optional

DeviceStatus = Literal["current", "pending", "overdue", "expired", "signedOut"]


class SupervisorCreate(ApiModel):
    name: Name
    username: LowerCaseCode
    password: NewPassword
    can_link_tags: bool = False
    active: bool = True


@make_fields_optional
class SupervisorUpdate(SupervisorCreate, RecordUpdate):
    """Setting `password` signs the supervisor out on every phone."""


class SupervisorDetail(SupervisorPublic):
    username: str
    last_contact_at: Timestamp | None


class AdministratorFields(ApiModel):
    name: Name
    email: Email
    active: bool = True


class AdministratorCreate(AdministratorFields):
    """Without `password`, the administrator is sent an invitation to choose one."""

    password: NewPassword | None = None


class AdministratorDetail(AdministratorPublic):
    """`invitationStatus` is null for an administrator who has a password."""

    invitation_status: Literal["queued", "sent", "failed", "expired"] | None


@make_fields_optional
class AdministratorUpdate(AdministratorFields, RecordUpdate):
    """Only the administrator can change their password."""


class PasswordChange(ApiModel):
    current_password: Password
    new_password: NewPassword


class DeviceDetail(ApiModel):
    """`appVersion` and `pendingCount` are null until the phone has finished a sync."""

    id: str
    short_id: str
    supervisor_name: str
    status: DeviceStatus
    last_contact_at: Timestamp
    app_version: str | None
    pending_count: int | None
    signed_out_at: Timestamp | None
