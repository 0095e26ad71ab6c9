import pytest

from tests.factories import PASSWORD
from yieldband.auth.throttling import MAXIMUM_ATTEMPT_COUNT

NEW_SUPERVISOR = {
    "name": "Elena Soto",
    "username": "Elena.Soto",
    "password": PASSWORD,
    "canLinkTags": True,
}


def update_supervisor(admin_client, supervisor, **values):
    path = f"/admin/supervisors/{supervisor.id}"
    return admin_client.patch(path, json={"updatedAt": supervisor.updated_at.isoformat(), **values})


def test_a_new_supervisor_can_sign_in(admin_client, client, factory):
    created = admin_client.post("/admin/supervisors", json=NEW_SUPERVISOR).json()

    response = client.post("/auth/login", json=factory.build_login(username="elena.soto"))

    assert response.json()["supervisor"]["id"] == created["id"]


def test_a_username_is_unique_in_any_letter_case(admin_client, factory):
    factory.create_supervisor(username="elena.soto")

    response = admin_client.post("/admin/supervisors", json=NEW_SUPERVISOR)

    assert (response.status_code, response.json()["fields"]) == (
        409,
        {"username": "duplicate_value"},
    )


def test_another_company_may_use_the_same_username(admin_client, other_factory):
    other_factory.create_supervisor(username="elena.soto")

    assert admin_client.post("/admin/supervisors", json=NEW_SUPERVISOR).status_code == 201


def test_a_short_password_is_refused(admin_client):
    response = admin_client.post("/admin/supervisors", json={**NEW_SUPERVISOR, "password": "short"})

    assert response.json()["fields"] == {"password": "string_too_short"}


def test_the_list_shows_the_last_contact_of_a_supervisor_who_has_signed_in(admin_client, factory):
    factory.create_phone_client(factory.create_supervisor(name="Ana"))
    factory.create_supervisor(name="Bruno")

    items = admin_client.get("/admin/supervisors").json()["items"]

    assert [item["lastContactAt"] is not None for item in items] == [True, False]


@pytest.mark.parametrize(
    ("password", "expected_status"), [("a new password", 200), (PASSWORD, 403)]
)
def test_a_new_password_replaces_the_old_one(
    admin_client, client, factory, password, expected_status
):
    update_supervisor(admin_client, factory.supervisor, password="a new password")

    response = client.post("/auth/login", json=factory.build_login(password=password))

    assert response.status_code == expected_status


def test_a_new_password_signs_the_supervisor_out(admin_client, phone_client, factory):
    update_supervisor(admin_client, factory.supervisor, password="a new password")

    assert phone_client.post("/auth/refresh").status_code == 401


def test_a_new_password_lifts_a_lockout(admin_client, client, factory):
    for _ in range(MAXIMUM_ATTEMPT_COUNT):
        client.post("/auth/login", json=factory.build_login(password="a guess"))

    update_supervisor(admin_client, factory.supervisor, password=PASSWORD)

    assert client.post("/auth/login", json=factory.build_login()).status_code == 200


def test_a_changed_permission_reaches_the_signed_in_phone(admin_client, phone_client, factory):
    update_supervisor(admin_client, factory.supervisor, canLinkTags=False)

    assert phone_client.post("/auth/refresh").json()["supervisor"]["canLinkTags"] is False


def test_a_deactivated_supervisor_is_refused(admin_client, phone_client, factory):
    update_supervisor(admin_client, factory.supervisor, active=False)

    assert phone_client.get("/sync/master").status_code == 403


def test_an_edit_of_a_stale_copy_is_refused(admin_client, factory):
    update_supervisor(admin_client, factory.supervisor, name="First")

    response = update_supervisor(admin_client, factory.supervisor, name="Second")

    assert response.json()["code"] == "stale_record"


def test_the_supervisor_of_another_company_cannot_be_changed(admin_client, other_factory):
    response = update_supervisor(admin_client, other_factory.supervisor, password="a new password")

    assert response.status_code == 404
