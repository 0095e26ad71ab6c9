from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import select

from tests.factories import PASSWORD
from yieldband.auth.throttling import MAXIMUM_ATTEMPT_COUNT
from yieldband.models import Administrator

NEW_PASSWORD = "a new password"


def set_active(admin_client, administrator_id, active):
    path = f"/admin/administrators/{administrator_id}"
    updated_at = admin_client.get(path).json().get("updatedAt")
    return admin_client.patch(path, json={"updatedAt": updated_at, "active": active})


def change_password(admin_client, current_password=PASSWORD):
    request = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return admin_client.post("/admin/me/password", json=request)


def test_an_added_administrator_signs_in_to_the_same_company(admin_client, client, factory):
    login = {"email": "andres@example.com", "password": PASSWORD}
    admin_client.post("/admin/administrators", json={"name": "Andrés", **login})

    profile = client.post("/admin/login", json=login).json()

    assert profile["company"]["id"] == str(factory.company.id)


def test_an_email_in_use_is_refused(admin_client, factory):
    request = {"name": "Andrés", "email": factory.administrator.email, "password": PASSWORD}

    response = admin_client.post("/admin/administrators", json=request)

    assert response.json()["fields"] == {"email": "duplicate_value"}


def test_a_deactivated_administrator_is_signed_out(admin_client, factory):
    colleague = factory.create_administrator()
    colleague_client = factory.create_admin_client(colleague)

    set_active(admin_client, colleague.id, False)

    assert colleague_client.get("/admin/me").status_code == 401


def test_reactivation_does_not_revive_an_old_cookie(admin_client, factory):
    colleague = factory.create_administrator()
    colleague_client = factory.create_admin_client(colleague)

    set_active(admin_client, colleague.id, False).raise_for_status()
    set_active(admin_client, colleague.id, True).raise_for_status()

    assert colleague_client.get("/admin/me").status_code == 401


def test_the_last_active_administrator_cannot_be_deactivated(admin_client, factory, other_factory):
    factory.create_administrator(active=False)
    other_factory.create_administrator()

    response = set_active(admin_client, factory.administrator.id, False)

    assert (response.status_code, response.json()["code"]) == (409, "last_administrator")


def test_two_administrators_deactivating_each_other_leave_one(admin_client, factory, session):
    colleague = factory.create_administrator()
    clients = [admin_client, factory.create_admin_client(colleague)]
    target_ids = [colleague.id, factory.administrator.id]

    with ThreadPoolExecutor() as executor:
        list(executor.map(set_active, clients, target_ids, [False, False]))

    assert sorted(session.exec(select(Administrator.active))) == [False, True]


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 403)])
def test_a_changed_password_replaces_the_old_one(
    admin_client, client, factory, password, expected_status
):
    change_password(admin_client)

    login = {"email": factory.administrator.email, "password": password}
    assert client.post("/admin/login", json=login).status_code == expected_status


def test_a_password_change_signs_out_only_the_other_browsers(admin_client, factory):
    other_browser = factory.create_admin_client()

    change_password(admin_client)

    statuses = [client.get("/admin/me").status_code for client in (admin_client, other_browser)]
    assert statuses == [200, 401]


def test_a_password_change_needs_the_current_password(admin_client):
    response = change_password(admin_client, current_password="a guess")

    assert response.json()["fields"] == {"currentPassword": "wrong_password"}


def test_repeated_wrong_current_passwords_are_throttled(admin_client):
    for _ in range(MAXIMUM_ATTEMPT_COUNT):
        change_password(admin_client, current_password="a guess")

    assert change_password(admin_client).status_code == 429
