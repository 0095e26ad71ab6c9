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
SCRIPT_PATH = Path(__file__).with_name("farm.sql")


@dataclass(frozen=True)
class FarmSize:
    worker_count: int
    day_count: int = 0
    entry_count: int = 0

    @property
    def first_date(self) -> date:
        return LAST_DATE - timedelta(self.day_count - 1)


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
    parameters = asdict(size) | {"crew_size": CREW_SIZE, "last_date": LAST_DATE}
    for statement in SCRIPT_PATH.read_text().split(";\n\n"):
        session.connection().execute(text(statement), parameters)
