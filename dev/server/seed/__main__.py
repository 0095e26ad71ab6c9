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
from dev.server.seed.payroll import create_bonuses, create_pay_terms, create_periods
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
    today = get_current_date(time_zone)
    create_rates(setup, catalog, today)
    create_pay_terms(setup, catalog, today)
    create_recent_changes(MasterWrite(session, administrator), crews, email_domain)

    simulators = [CrewSimulator(session, catalog, crew) for crew in crews]
    for simulator in simulators:
        simulator.record_season(time_zone)

    payroll = MasterWrite(session, administrator)
    create_bonuses(payroll, crews[0], today)
    create_periods(payroll, today)
    simulators[0].record_late_entries(time_zone)


def seed_database(code: str = LOGINS["companyCode"], time_zone: str = "UTC") -> None:
    """Create the demo company under --code, unless a company already has that code."""
    with open_session() as session, session.begin():
        if session.exec(select(Company).where(Company.code == code.lower())).first() is None:
            create_demo_company(session, code, time_zone)


if __name__ == "__main__":
    typer.run(seed_database)
