from datetime import datetime, timedelta

import pytest
from fastapi.testclient import TestClient

from tests.queries import read_only_row
from yieldband.auth import throttling, tokens
from yieldband.auth.passwords import hash_password
from yieldband.clock import get_current_time
from yieldband.models import Device


def log_in(client, factory, **values):
    return client.post("/auth/login", json=factory.build_login(**values))


def fail_sign_ins(client, factory, attempt_count=throttling.MAXIMUM_ATTEMPT_COUNT):
    for _ in range(attempt_count):
        log_in(client, factory, password="wrong")


def test_sign_in_returns_the_supervisor_without_credentials(factory, client):
    supervisor = log_in(client, factory).json()["supervisor"]

    assert supervisor["id"] == str(factory.supervisor.id)
    assert set(supervisor) == {"id", "companyId", "name", "canLinkTags", "active", "updatedAt"}


def test_token_lasts_seven_days(factory, client):
    expires_at = datetime.fromisoformat(log_in(client, factory).json()["expiresAt"])

    assert abs(expires_at - get_current_time() - timedelta(days=7)) < timedelta(minutes=1)


def test_code_and_username_ignore_case_and_surrounding_spaces(factory, client):
    code, username = factory.company.code.upper(), f"{factory.supervisor.username.title()} "

    assert log_in(client, factory, companyCode=code, username=username).status_code == 200


@pytest.mark.parametrize("field", ["companyCode", "username", "password"])
def test_any_wrong_credential_gets_the_same_403(factory, client, field):
    response = log_in(client, factory, **{field: "wrong"})

    assert response.status_code == 403
    assert response.json()["message"] == "Not authorised for this company"


def test_inactive_supervisor_cannot_sign_in(factory, client):
    factory.update(factory.supervisor, active=False)

    assert log_in(client, factory).status_code == 403


@pytest.mark.parametrize("password", ["x" * 100, "nul\x00byte", "contraseña 🍒"])
def test_password_that_plain_bcrypt_refuses_works(factory, client, password):
    factory.update(factory.supervisor, password_hash=hash_password(password))

    assert log_in(client, factory, password=password).status_code == 200


def test_repeated_failures_get_429_even_with_the_right_password(factory, client):
    fail_sign_ins(client, factory)

    response = log_in(client, factory)

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 0


def test_throttling_ends_after_its_window(factory, client, monkeypatch):
    fail_sign_ins(client, factory)
    later = get_current_time() + throttling.ATTEMPT_WINDOW
    monkeypatch.setattr(throttling, "get_current_time", lambda: later)

    assert log_in(client, factory).status_code == 200


def test_throttling_spares_other_supervisors(factory, client):
    fail_sign_ins(client, factory)

    assert log_in(client, factory, supervisor=factory.create_supervisor()).status_code == 200


def test_failures_from_one_address_do_not_lock_out_another(app, factory, client, monkeypatch):
    monkeypatch.setattr(throttling, "MAXIMUM_ACCOUNT_ATTEMPT_COUNT", 12)
    fail_sign_ins(TestClient(app, client=("192.0.2.1", 1)), factory, attempt_count=13)

    assert log_in(client, factory).status_code == 200


def test_failures_from_many_addresses_add_up(app, factory, client, monkeypatch):
    monkeypatch.setattr(throttling, "MAXIMUM_ACCOUNT_ATTEMPT_COUNT", 4)
    for address in ["192.0.2.1", "192.0.2.2"]:
        fail_sign_ins(TestClient(app, client=(address, 1)), factory, attempt_count=2)

    assert log_in(client, factory).status_code == 429


def test_successful_sign_in_resets_the_count(factory, client):
    fail_sign_ins(client, factory, throttling.MAXIMUM_ATTEMPT_COUNT - 1)
    log_in(client, factory)

    assert log_in(client, factory).status_code == 200


def test_expired_token_gets_401(factory, monkeypatch):
    monkeypatch.setattr(tokens, "TOKEN_LIFETIME", timedelta(seconds=-1))

    assert factory.create_phone_client().get("/sync/master").status_code == 401


def test_token_with_another_signature_gets_401(factory, phone_client):
    other_header = factory.create_phone_client(device_id="phone-2").headers["Authorization"]
    claims = phone_client.headers["Authorization"].rpartition(".")[0]
    phone_client.headers["Authorization"] = f"{claims}.{other_header.rpartition('.')[2]}"

    assert phone_client.get("/sync/master").status_code == 401


def test_deactivated_supervisor_loses_access_at_once(factory, phone_client):
    factory.update(factory.supervisor, active=False)

    assert phone_client.get("/sync/master").status_code == 403


def test_refresh_returns_a_working_token(phone_client):
    token = phone_client.post("/auth/refresh").json()["token"]

    response = phone_client.get("/sync/master", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


def test_refresh_records_what_the_phone_reports(phone_client):
    phone_client.post("/auth/refresh", json={"appVersion": "1.2.0", "pendingCount": 3})

    device = read_only_row(Device)
    assert (device.app_version, device.pending_count) == ("1.2.0", 3)
