"""Tests run on a PostgreSQL database of their own, really commit, and start from empty tables."""

import gc
import os
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from tests.databases import delete_all_rows, use_temporary_database
from tests.factories import Factory
from tests.services import (
    reserve_closed_port,
    run_celery_worker,
    run_mail_server,
    use_job_key_prefix,
)
from yieldband.application import create_app
from yieldband.auth.passwords import password_context
from yieldband.database import migrate_database, open_session
from yieldband.settings import get_settings

pytest_plugins = ["tests.report_fixtures"]


def pytest_collection_finish():
    """Keep the garbage collector from rescanning the imported modules and collected tests."""
    gc.freeze()
    gc.set_threshold(50_000)


@pytest.fixture(scope="session", autouse=True)
def database():
    os.environ["SECRET_KEY"] = uuid4().hex
    password_context.update(bcrypt_sha256__rounds=4)
    with use_temporary_database():
        migrate_database()
        yield


@pytest.fixture(scope="session", autouse=True)
def mail_server(tmp_path_factory):
    """Also gives the run a job queue and an upload directory of its own."""
    with run_mail_server() as server, use_job_key_prefix() as key_prefix:
        os.environ.update(
            JOB_KEY_PREFIX=key_prefix,
            UPLOAD_DIRECTORY=str(tmp_path_factory.mktemp("uploads")),
            PUBLIC_URL="https://yieldband.example.com",
            MAIL_FROM="yieldband@example.com",
            SMTP_HOST=server.host,
            SMTP_PORT=str(server.port),
            SMTP_SECURITY="none",
        )
        yield server


@pytest.fixture
def inbox(mail_server):
    """The messages that the SMTP server has accepted during the test."""
    mail_server.messages.clear()
    return mail_server.messages


@pytest.fixture(scope="module")
def celery_worker(database, mail_server):
    """A real worker process. Jobs that other modules left in the run's queue do not reach it."""
    with use_job_key_prefix() as key_prefix, pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(get_settings(), "job_key_prefix", key_prefix)
        with run_celery_worker(key_prefix):
            yield


@pytest.fixture
def unreachable_redis(monkeypatch):
    with reserve_closed_port() as port:
        monkeypatch.setattr(get_settings(), "redis_url", f"redis://127.0.0.1:{port}/0")
        yield


@pytest.fixture
def unreachable_mail_server(monkeypatch):
    with reserve_closed_port() as port:
        monkeypatch.setattr(get_settings(), "smtp_port", port)
        yield


@pytest.fixture(scope="session")
def app():
    return create_app()


@pytest.fixture
def session():
    with open_session() as session:
        yield session
    delete_all_rows()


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
