"""Creates the demo company in the migrated database at DATABASE_URL.

Run `server/.venv/bin/python -m dev.server.seed` from the repository root. The logins are those of
dev/logins.json. Runs on the same date give the same data, apart from ids and today's times.
"""

import json
from datetime import timedelta
from pathlib import Path

import typer
from sqlmodel import Session, select

from dev.server.seed import farm
from dev.server.seed.entries import CrewSimulator
from dev.server.seed.master_data import (
    create_catalog,
    create_crews,
    create_rates,
    create_recent_changes,
)
from yieldband.clock import get_current_date
from yieldband.companies.creation import CompanyCreate, create_company
from yieldband.database import open_session
from yieldband.master_data.writing import MasterWrite
from yieldband.models import Administrator, Company

LOGINS = json.loads((Path(__file__).parents[2] / "logins.json").read_text())


def create_demo_company(session: Session, code: str, time_zone: str) -> None:
    email_domain = f"{code}.example.com"
    request = CompanyCreate(
        code=code,
        name=farm.COMPANY_NAME,
        time_zone=time_zone,
        currency="USD",
        admin_name=farm.ADMINISTRATOR_NAME,
        admin_email=f"admin@{email_domain}",
        admin_password=LOGINS["password"],
    )
    company = create_company(session, request)
    company.uses_crew_clock = True
    administrator = session.exec(
        select(Administrator).where(Administrator.company_id == company.id)
    ).one()

    setup = MasterWrite(session, administrator)
    # Backdating is safe here only because no phone has downloaded anything yet.
    setup.timestamp -= timedelta(days=farm.DAY_COUNT + 1)
    catalog = create_catalog(setup)
    crews = create_crews(setup, catalog, administrator.password_hash)
    create_rates(setup, catalog, get_current_date(time_zone))
    create_recent_changes(MasterWrite(session, administrator), crews, email_domain)

    for crew in crews:
        CrewSimulator(session, catalog, crew).record_season(time_zone)


def seed_database(code: str = LOGINS["companyCode"], time_zone: str = "UTC") -> None:
    """Create the demo company under --code, unless a company already has that code."""
    with open_session() as session, session.begin():
        if session.exec(select(Company).where(Company.code == code.lower())).first() is None:
            create_demo_company(session, code, time_zone)


if __name__ == "__main__":
    typer.run(seed_database)
