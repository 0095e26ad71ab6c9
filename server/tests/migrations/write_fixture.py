"""Writes a populated dump of the current schema. Run it in server/ for each release:

.venv/bin/python -m tests.migrations.write_fixture
"""

import os
import subprocess
from pathlib import Path
from uuid import uuid4

from tests.databases import use_temporary_database
from tests.factories import Factory
from tests.populated_company import populate_company
from tests.queries import run_query
from yieldband.application import create_app
from yieldband.database import migrate_database, open_session

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"


def write_fixture():
    os.environ["SECRET_KEY"] = uuid4().hex
    with use_temporary_database() as url:
        migrate_database()
        with open_session() as session:
            populate_company(Factory(create_app(), session), "Sample")
        ((revision,),) = run_query("SELECT version_num FROM alembic_version")
        command = ["pg_dump", "--no-owner", "--no-privileges", "--column-inserts", url]
        dump = subprocess.run(command, check=True, capture_output=True, text=True).stdout
    # Without comments and psql's own commands, the driver can run the file.
    statements = [line for line in dump.splitlines() if line and not line.startswith(("--", "\\"))]
    path = FIXTURE_DIRECTORY / f"{revision}.sql"
    path.write_text("\n".join(statements) + "\n")
    print(f"Wrote {path}")


if __name__ == "__main__":
    write_fixture()
