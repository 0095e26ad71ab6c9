from fastapi.testclient import TestClient

from tests.factories import PASSWORD
from yieldband.auth import administrators
from yieldband.auth.throttling import MAXIMUM_ATTEMPT_COUNT
from yieldband.clock import get_current_time


def log_in(client, email, password=PASSWORD, **options):
    return client.post("/admin/login", json={"email": email, "password": password}, **options)


def test_profile_has_the_administrator_and_their_company(factory, admin_client):
    profile = admin_client.get("/admin/me").json()

    assert profile["administrator"]["email"] == factory.administrator.email
    assert profile["company"]["code"] == factory.company.code


def test_email_ignores_case_and_surrounding_spaces(factory, client):
    assert log_in(client, f" {factory.administrator.email.upper()} ").status_code == 200


def test_cookie_is_hidden_from_scripts_and_other_sites(factory, client):
    cookie = log_in(client, factory.administrator.email).headers["set-cookie"]

    assert "HttpOnly" in cookie
    assert "SameSite=strict" in cookie


def test_cookie_is_secure_over_https(factory, client):
    client.base_url = "https://testserver"

    assert "Secure" in log_in(client, factory.administrator.email).headers["set-cookie"]


def test_wrong_password_and_unknown_email_get_the_same_answer(factory, client):
    wrong_password = log_in(client, factory.administrator.email, "wrong")
    unknown_email = log_in(client, "nobody@example.com")

    assert wrong_password.status_code == unknown_email.status_code == 403
    assert wrong_password.json() == unknown_email.json()


def test_repeated_failures_are_throttled(factory, client):
    for _ in range(MAXIMUM_ATTEMPT_COUNT):
        log_in(client, factory.administrator.email, "wrong")

    assert log_in(client, factory.administrator.email).status_code == 429


def test_failures_from_one_address_do_not_lock_out_another(app, factory, client):
    other_client = TestClient(app, client=("192.0.2.1", 1))
    for _ in range(MAXIMUM_ATTEMPT_COUNT):
        log_in(other_client, factory.administrator.email, "wrong")

    assert log_in(client, factory.administrator.email).status_code == 200


def test_logout_revokes_a_copy_of_the_cookie(admin_client, client):
    client.cookies = dict(admin_client.cookies)

    admin_client.post("/admin/logout")

    assert client.get("/admin/me").status_code == 401


def test_expired_session_is_refused(admin_client, monkeypatch):
    expiry_time = get_current_time() + administrators.SESSION_LIFETIME
    monkeypatch.setattr(administrators, "get_current_time", lambda: expiry_time)

    assert admin_client.get("/admin/me").status_code == 401


def test_deactivated_administrator_loses_access_at_once(factory, admin_client):
    factory.update(factory.administrator, active=False)

    assert admin_client.get("/admin/me").status_code == 401


def test_request_from_another_origin_is_refused(admin_client):
    response = admin_client.get("/admin/me", headers={"Origin": "https://other.example.com"})

    assert response.json()["code"] == "cross_origin_request"


def test_request_from_the_same_origin_is_accepted(admin_client):
    response = admin_client.get("/admin/me", headers={"Origin": "http://testserver"})

    assert response.status_code == 200
