from contextlib import contextmanager
from decimal import Decimal

import psycopg
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from fastapi.testclient import TestClient
from sqlmodel import SQLModel, col, select

from tests.databases import use_temporary_database
from tests.factories import PASSWORD
from tests.migrations.write_fixture import FIXTURE_DIRECTORY
from tests.queries import assert_summary_equals_entries, read_only_row, read_rows
from yieldband.database import get_engine, migrate_database, open_session
from yieldband.models import Administrator, PayInputChange, PayPeriod, YieldEntry, YieldSummary
from yieldband.payroll.input_changes import compute_input_digest
from yieldband.payroll.inputs import load_terms

FIRST_RELEASE_DUMP = FIXTURE_DIRECTORY / "0007.sql"


@contextmanager
def use_upgraded_database(dump):
    with use_temporary_database() as url:
        with psycopg.connect(url) as connection:
            connection.execute(dump)
        migrate_database()
        yield


def find_schema_differences():
    with get_engine().connect() as connection:
        return compare_metadata(MigrationContext.configure(connection), SQLModel.metadata)


def test_migrations_build_the_schema_of_the_models():
    assert find_schema_differences() == []


def test_upgrade_marks_the_totals_of_office_sessions():
    change = "UPDATE public.work_session SET device_id = NULL"

    with use_upgraded_database(FIRST_RELEASE_DUMP.read_text() + change):
        assert {row.is_office_session for row in read_rows(YieldSummary)} == {True}


def test_periods_closed_before_changes_were_tracked_are_checked():
    with use_upgraded_database(FIRST_RELEASE_DUMP.read_text()):
        (closed_id,) = [period.id for period in read_rows(PayPeriod) if period.closed_at]

        assert read_only_row(PayInputChange).period_id == closed_id


class TestUpgradeFromReleasedSchema:
    @pytest.fixture(
        scope="class",
        autouse=True,
        params=sorted(FIXTURE_DIRECTORY.glob("*.sql")),
        ids=lambda path: path.stem,
    )
    @classmethod
    def upgraded_database(cls, request):
        with use_upgraded_database(request.param.read_text()):
            yield

    def test_schema_matches_the_models(self):
        assert find_schema_differences() == []

    def test_entries_keep_their_quantities_and_amounts(self):
        rows = {(row.status, row.quantity, row.payable_amount) for row in read_rows(YieldEntry)}

        assert rows == {
            ("active", 10, Decimal("12.50")),
            ("active", 3, None),
            ("voided", 1, Decimal("1.25")),
        }

    def test_summary_equals_the_entries(self):
        assert_summary_equals_entries()

    def test_stored_digests_stay_valid(self):
        with open_session() as session:
            for period in session.exec(
                select(PayPeriod).where(col(PayPeriod.closed_at).is_not(None))
            ):
                terms = load_terms(session, period.company_id)
                assert compute_input_digest(session, period, terms) == period.input_digest

    def test_administrator_can_sign_in(self, app):
        login = {"email": read_only_row(Administrator).email, "password": PASSWORD}

        assert TestClient(app).post("/admin/login", json=login).status_code == 200
