from datetime import UTC, datetime, timedelta

import pytest

from yieldband.access import devices
from yieldband.models import Device

# 15:00 on the factory's work date, in the company's time zone.
NOW = datetime(2026, 3, 10, 15, tzinfo=UTC)


@pytest.fixture
def set_last_contact(factory, session, monkeypatch):
    monkeypatch.setattr(devices, "get_current_time", lambda: NOW)

    def set_last_contact(age):
        device = session.get_one(Device, (factory.company.id, "phone-1"))
        factory.save(device.sqlmodel_update({"last_contact_at": NOW - age}))

    return set_last_contact


def get_device(admin_client):
    [device] = admin_client.get("/admin/devices").json()["items"]
    return device


def sign_out(admin_client):
    return admin_client.post("/admin/devices/phone-1/sign-out")


def test_the_list_shows_what_a_phone_last_reported(admin_client, phone_client):
    phone_client.post("/auth/refresh", json={"appVersion": "1.2.0", "pendingCount": 7})

    expected = {"appVersion": "1.2.0", "pendingCount": 7, "status": "pending"}
    assert get_device(admin_client).items() >= expected.items()


def test_the_list_names_the_last_supervisor(admin_client, phone_client, factory):
    factory.create_phone_client(factory.create_supervisor(name="Marco"))

    assert get_device(admin_client)["supervisorName"] == "Marco"


@pytest.mark.parametrize(
    ("age", "session_status", "expected_status"),
    [
        (timedelta(hours=1), "open", "current"),
        (timedelta(hours=3), "open", "overdue"),
        (timedelta(hours=3), "closed", "current"),
        (timedelta(hours=16), "closed", "overdue"),
        (timedelta(days=8), "closed", "expired"),
    ],
)
def test_the_status_follows_the_last_contact(
    admin_client, factory, set_last_contact, age, session_status, expected_status
):
    factory.upload([factory.build_session(status=session_status)], [])
    set_last_contact(age)

    assert get_device(admin_client)["status"] == expected_status


def test_the_day_starts_in_the_time_zone_of_the_company(
    admin_client, phone_client, factory, set_last_contact
):
    factory.save(factory.company.sqlmodel_update({"time_zone": "America/Lima"}))
    set_last_contact(timedelta(hours=11))

    assert get_device(admin_client)["status"] == "overdue"


def test_a_signed_out_phone_is_refused(admin_client, phone_client):
    sign_out(admin_client)

    assert phone_client.post("/sync/entries", json={}).status_code == 401


def test_the_other_phones_of_the_supervisor_stay_signed_in(admin_client, phone_client, factory):
    other_phone = factory.create_phone_client(device_id="phone-2")

    sign_out(admin_client).raise_for_status()

    assert other_phone.post("/auth/refresh").status_code == 200


def test_a_signed_out_phone_is_listed_as_such(admin_client, phone_client):
    sign_out(admin_client)

    assert get_device(admin_client)["status"] == "signedOut"


def test_a_signed_out_phone_can_sign_in_again(admin_client, phone_client, factory):
    sign_out(admin_client)

    factory.create_phone_client().post("/auth/refresh").raise_for_status()

    assert get_device(admin_client)["status"] == "current"


def test_signing_a_phone_out_is_logged(admin_client, phone_client):
    sign_out(admin_client)

    [record] = admin_client.get("/admin/audit-log").json()["items"]
    assert record["changes"]["signedOutDevice"]["after"] == get_device(admin_client)["shortId"]


def test_the_phone_of_another_company_cannot_be_signed_out(admin_client, other_factory):
    other_factory.create_phone_client()

    assert sign_out(admin_client).status_code == 404
