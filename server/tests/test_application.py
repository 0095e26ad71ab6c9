import json
import logging

import pytest
import structlog
from fastapi.testclient import TestClient
from pydantic import ValidationError
from sqlalchemy.exc import IntegrityError

from yieldband import health
from yieldband.application import MAXIMUM_BODY_BYTES, create_app
from yieldband.database import get_engine
from yieldband.logs import configure_logging
from yieldband.settings import DatabaseSettings, Settings

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.fixture
def backoffice_client(tmp_path):
    (tmp_path / "index.html").write_text("<title>Yieldband</title>")
    return TestClient(create_app(tmp_path))


@pytest.fixture
def failing_client(app, monkeypatch):
    """`GET /health` raises a TypeError."""
    monkeypatch.setattr(health, "select", None)
    return TestClient(app, raise_server_exceptions=False)


@pytest.fixture
def read_log(capsys, monkeypatch):
    """Undoes `configure_logging` afterwards. Calling the result returns the lines written."""
    monkeypatch.setattr(logging.root, "handlers", [])
    monkeypatch.setattr(logging.root, "level", logging.root.level)
    monkeypatch.setattr(logging.getLogger("httpx2"), "disabled", True)
    yield lambda: [json.loads(line) for line in capsys.readouterr().out.splitlines()]
    structlog.reset_defaults()


def test_health_is_ok_when_the_database_answers(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_is_503_without_a_database(client, monkeypatch, tmp_path):
    with monkeypatch.context() as patch:
        patch.setenv("DATABASE_URL", f"postgresql:///absent?host={tmp_path}")
        get_engine.cache_clear()
        response = client.get("/health")
    get_engine.cache_clear()

    assert response.status_code == 503


def test_settings_require_a_secret_key(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(ValidationError, match="secret_key"):
        Settings()


def test_postgres_scheme_is_accepted():
    settings = DatabaseSettings(database_url="postgres://db.example.com/farm")

    assert settings.database_url == "postgresql://db.example.com/farm"


def test_deep_link_gets_the_back_office(backoffice_client):
    response = backoffice_client.get("/workers/7", headers={"Accept": "text/html"})

    assert "<title>Yieldband" in response.text


def test_unknown_api_path_gets_the_error_body(backoffice_client):
    assert backoffice_client.get("/admin/absent").json()["code"] == "not_found"


def test_pages_have_the_security_headers(backoffice_client):
    headers = backoffice_client.get("/").headers

    assert "frame-ancestors 'none'" in headers["Content-Security-Policy"]
    assert headers["X-Content-Type-Options"] == "nosniff"


def test_api_responses_are_not_cached(admin_client):
    assert admin_client.get("/admin/me").headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_past_the_limit_gets_413_with_the_error_body(client, is_chunked):
    body = b" " * (MAXIMUM_BODY_BYTES + 1)
    content = iter([body]) if is_chunked else body

    response = client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_validation_error_does_not_echo_the_input(client):
    response = client.post("/auth/login", json={"password": "hunter2-secret"})

    assert response.json()["fields"]["username"] == "missing"
    assert "hunter2-secret" not in response.text


@pytest.mark.parametrize(
    "body",
    ['{"username": NaN}', '{"password": "\\ud83d"}', "{", "[" * 9999],
    ids=lambda body: body[:20],
)
def test_malformed_body_gets_the_error_body(client, body):
    response = client.post("/auth/login", content=body, headers=JSON_HEADERS)

    assert response.json()["code"] == "invalid_request"


def test_unexpected_error_gets_the_error_body(failing_client):
    response = failing_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


def test_unexpected_error_has_the_request_id_of_its_log_line(failing_client, read_log):
    configure_logging("INFO")

    response = failing_client.get("/health")

    (line,) = read_log()
    assert line["request_id"] == response.headers["X-Request-Id"]


def test_request_is_logged_with_the_id_of_its_response(client, read_log):
    configure_logging("INFO")

    response = client.get("/health")

    (line,) = read_log()
    assert (line["path"], line["status"]) == ("/health", 200)
    assert line["request_id"] == response.headers["X-Request-Id"]


def test_log_has_no_query_string(admin_client, read_log):
    configure_logging("INFO")

    admin_client.get("/admin/workers", params={"search": "12345678-5"})

    (line,) = read_log()
    assert "12345678-5" not in str(line)


def test_logged_database_error_has_no_row_values(factory, read_log):
    configure_logging("INFO")
    national_id = "12345678-5"
    with pytest.raises(IntegrityError) as failure:
        factory.create_worker(full_name=None, national_id=national_id)

    logging.getLogger("yieldband").error("failed", exc_info=failure.value)

    (line,) = read_log()
    assert "NotNullViolation" in line["exception"]
    assert national_id not in line["exception"]
