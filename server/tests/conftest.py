"""Tests run on a PostgreSQL database of their own, really commit, and start from empty tables."""

import os
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from sqlmodel import SQLModel

from tests.databases import use_temporary_database
from tests.factories import Factory
from yieldband.application import create_app
from yieldband.auth.passwords import password_context
from yieldband.database import get_engine, migrate_database, open_session

pytest_plugins = ["tests.report_fixtures"]


@pytest.fixture(scope="session", autouse=True)
def database():
    os.environ["SECRET_KEY"] = uuid4().hex
    password_context.update(bcrypt_sha256__rounds=4)
    with use_temporary_database():
        migrate_database()
        yield


@pytest.fixture(scope="session")
def app():
    return create_app()


@pytest.fixture
def session():
    with open_session() as session:
        yield session
    with get_engine().begin() as connection:
        tables = reversed(SQLModel.metadata.sorted_tables)
        connection.exec_driver_sql(";".join(f'DELETE FROM "{table.name}"' for table in tables))


@pytest.fixture
def client(app, session):
    """Has no credentials."""
    with TestClient(app) as client:
        yield client


@pytest.fixture
def factory(app, session):
    return Factory(app, session)


@pytest.fixture
def other_factory(app, session):
    """Creates the records of a second company."""
    return Factory(app, session)


@pytest.fixture
def admin_client(factory):
    """Signed in as `factory.administrator`."""
    with factory.create_admin_client() as client:
        yield client


@pytest.fixture
def phone_client(factory):
    """Signed in as `factory.supervisor`."""
    with factory.create_phone_client() as client:
        yield client


@pytest.fixture
def work_session(factory):
    """Upload JSON for a session on the default field and task. It is not stored yet."""
    return factory.build_session()
