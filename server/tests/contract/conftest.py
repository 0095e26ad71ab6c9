"""Each of several hundred tests needs two populated companies.

They are created once per module through the API, and each test gets a copy of their rows.
"""

from typing import NamedTuple
from uuid import UUID

import pytest
from fastapi.testclient import TestClient

from tests.contract.operations import APP
from tests.databases import delete_all_rows, execute_for_each_table, execute_statement
from tests.factories import Factory
from tests.populated_company import populate_company
from yieldband.database import open_session


class PopulatedCompany(NamedTuple):
    id: UUID
    label: str
    record_ids: dict[str, str]
    admin_client: TestClient
    phone_client: TestClient


def create_populated_company(label):
    with open_session() as session:
        factory = Factory(APP, session)
        record_ids = populate_company(factory, label)
        clients = factory.create_admin_client(), factory.phone_client
        return PopulatedCompany(factory.company.id, label, record_ids, *clients)


@pytest.fixture(scope="module")
def snapshot():
    companies = create_populated_company("own"), create_populated_company("confidential")
    execute_statement("CREATE SCHEMA snapshot")
    execute_for_each_table('CREATE TABLE snapshot."{table}" AS TABLE "{table}"')
    delete_all_rows()
    yield companies
    execute_statement("DROP SCHEMA snapshot CASCADE")


@pytest.fixture
def companies(snapshot):
    execute_for_each_table('INSERT INTO "{table}" TABLE snapshot."{table}"')
    yield snapshot
    delete_all_rows()


@pytest.fixture
def own_company(companies):
    return companies[0]


@pytest.fixture
def foreign_company(companies):
    return companies[1]
