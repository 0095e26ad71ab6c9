"""The API for the browser tests, each of which creates a company and signs in several times.

A process per company and production-strength password hashes would cost more than the tests.
"""

from yieldband.auth.passwords import password_context
from yieldband.companies.creation import CompanyCreate, create_company
from yieldband.database import DatabaseSession
from yieldband.main import app

password_context.update(bcrypt_sha256__rounds=4)


@app.post("/e2e/companies")
def add_company(request: CompanyCreate, session: DatabaseSession) -> None:
    create_company(session, request)
    session.commit()
