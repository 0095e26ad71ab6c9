"""Generates a farm and its recorded work for the benchmarks, in an empty migrated database."""

from dataclasses import asdict, dataclass
from datetime import date, timedelta
from pathlib import Path

from sqlalchemy import text
from sqlmodel import Session

from dev.server.seed.__main__ import LOGINS
from yieldband.companies.creation import CompanyCreate, create_company

LAST_DATE = date(2026, 3, 31)
TIME_ZONE = "America/Santiago"
CREW_SIZE = 25


@dataclass(frozen=True)
class FarmSize:
    worker_count: int
    day_count: int = 0
    entry_count: int = 0

    @property
    def first_date(self) -> date:
        return LAST_DATE - timedelta(self.day_count - 1)


def run_script(session: Session, file_name: str, **parameters: object) -> None:
    for statement in Path(__file__).with_name(file_name).read_text().split(";\n\n"):
        session.connection().execute(text(statement), parameters)


def generate_farm(session: Session, size: FarmSize) -> None:
    request = CompanyCreate(
        code=LOGINS["companyCode"],
        name="Benchmark farm",
        time_zone=TIME_ZONE,
        currency="USD",
        admin_email=LOGINS["administratorEmail"],
        admin_password=LOGINS["password"],
    )
    create_company(session, request)
    run_script(session, "farm.sql", **asdict(size), crew_size=CREW_SIZE, last_date=LAST_DATE)


def generate_hours(session: Session) -> None:
    """Add a shift for each worker's day of work, a wage rule and commissions."""
    run_script(session, "hours.sql", last_date=LAST_DATE)
