from datetime import datetime
from typing import Any, get_args
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "%(table_name)s_pkey",
    "fk": "%(table_name)s_%(column_0_name)s_fkey",
    "uq": "%(table_name)s_%(column_0_name)s_key",
    "ix": "%(table_name)s_%(column_0_N_name)s_idx",
    "ck": "%(table_name)s_%(constraint_name)s_check",
}


class CompanyRecord(SQLModel):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    company_id: UUID = Field(foreign_key="company.id")


class MasterRecord(CompanyRecord):
    """Deactivated, never deleted. `updated_at` comes from `begin_master_write`."""

    active: bool = True
    updated_at: datetime


def build_download_index() -> Index:
    return Index(None, "company_id", "updated_at")


def build_company_unique_constraint(table: str, column: str) -> UniqueConstraint:
    return UniqueConstraint("company_id", column, name=f"{table}_{column}_key")


def build_choice_constraint(column: str, literal_type: Any) -> CheckConstraint:
    choices = ", ".join(f"'{choice}'" for choice in get_args(literal_type))
    return CheckConstraint(f"{column} IN ({choices})", name=column)
