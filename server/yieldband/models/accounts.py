"""Companies, the people who sign in, and their phones."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, Column, Uuid, false
from sqlmodel import AutoString, Field, SQLModel

from yieldband.clock import get_current_time
from yieldband.field_types import Language
from yieldband.models.base import (
    CompanyRecord,
    MasterRecord,
    build_choice_constraint,
    build_company_unique_constraint,
    build_download_index,
)


class Company(SQLModel, table=True):
    __table_args__ = (build_choice_constraint("language", Language),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    code: str = Field(unique=True)
    name: str
    time_zone: str
    currency: str
    language: Language = Field(default="en", sa_type=AutoString)
    uses_crew_clock: bool = Field(default=False, sa_column_kwargs={"server_default": false()})
    updated_at: datetime = Field(default_factory=get_current_time)
    # The newest `updated_at` of any of the company's master records.
    master_updated_at: datetime = Field(default_factory=get_current_time)


class Administrator(CompanyRecord, table=True):
    name: str
    email: str = Field(unique=True)
    password_hash: str
    active: bool = True
    receives_daily_summary: bool = False
    updated_at: datetime = Field(default_factory=get_current_time)


class AdministratorSession(SQLModel, table=True):
    __tablename__ = "administrator_session"

    token_hash: str = Field(primary_key=True)
    administrator_id: UUID = Field(foreign_key="administrator.id", index=True)
    expires_at: datetime


class Supervisor(MasterRecord, table=True):
    __table_args__ = (
        build_download_index(),
        build_company_unique_constraint("supervisor", "username"),
    )

    name: str
    # The sign-in subject, in lower case.
    username: str
    password_hash: str
    can_link_tags: bool = False
    # Incrementing it revokes the supervisor's tokens on every phone.
    token_version: int = 0


class Device(SQLModel, table=True):
    """One install of the app, as one company sees it."""

    company_id: UUID = Field(foreign_key="company.id", primary_key=True)
    id: str = Field(primary_key=True)
    last_supervisor_id: UUID = Field(foreign_key="supervisor.id")
    # Everyone who has signed in on it.
    supervisor_ids: list[UUID] = Field(
        default_factory=list, sa_column=Column(ARRAY(Uuid), nullable=False)
    )
    last_contact_at: datetime = Field(default_factory=get_current_time)
    app_version: str | None = None
    pending_count: int | None = None
    # The phone's clock at `reported_at`; the difference is its clock error.
    device_time: datetime | None = None
    reported_at: datetime | None = None
    # Incrementing it revokes the tokens issued to this phone.
    token_version: int = 0
    signed_out_at: datetime | None = None
    # See yieldband.sync.checkpoints.
    checkpoint: int = Field(default=0, sa_type=BigInteger)


class SignInAttempt(SQLModel, table=True):
    """Counts the attempts from one address on one account name since its last sign-in."""

    __tablename__ = "sign_in_attempt"

    account_hash: str = Field(primary_key=True)
    client_address: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime = Field(index=True)
