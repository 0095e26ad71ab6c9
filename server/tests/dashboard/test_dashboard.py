from datetime import timedelta
from decimal import Decimal

import pytest

from tests.factories import WORK_DATE
from yieldband.dashboard import router

YESTERDAY = WORK_DATE - timedelta(days=1)


@pytest.fixture
def get_dashboard(admin_client, monkeypatch):
    monkeypatch.setattr(router, "get_current_date", lambda _: WORK_DATE)
    return lambda: admin_client.get("/admin/dashboard").raise_for_status().json()


def upload_entries(factory, *entry_values, **session_values):
    work_session = factory.build_session(**session_values)
    entries = [factory.build_entry(work_session, **values) for values in entry_values]
    factory.upload([work_session], entries)
    return work_session["id"]


def list_hours(dashboard):
    return [(hour["startsAt"][11:16], Decimal(hour["quantity"])) for hour in dashboard["hours"]]


def list_completed_steps(dashboard):
    return {step for step, is_done in dashboard["setupProgress"].items() if is_done}


def test_the_checklist_counts_only_active_records(get_dashboard, factory):
    factory.create_field()
    factory.create_worker(active=False)

    assert list_completed_steps(get_dashboard()) == {"field"}


def test_the_first_entry_completes_the_checklist(get_dashboard, factory):
    factory.create_rate()
    upload_entries(factory, {})

    assert all(get_dashboard()["setupProgress"].values())


def test_a_session_totals_its_active_entries(get_dashboard, factory):
    voided = {"workerId": factory.create_worker().id, "status": "voided", "quantity": "9"}
    upload_entries(factory, {"quantity": "2"}, {"quantity": "3"}, voided)

    [work_session] = get_dashboard()["sessions"]

    expected = {"workerCount": 1, "entryCount": 2, "quantity": "5.000"}
    assert work_session.items() >= expected.items()


def test_a_session_without_entries_is_listed(get_dashboard, factory):
    upload_entries(factory)

    assert [item["entryCount"] for item in get_dashboard()["sessions"]] == [0]


def test_a_session_of_yesterday_is_listed_only_while_open(get_dashboard, factory):
    open_id = upload_entries(factory, date=YESTERDAY)
    upload_entries(factory, date=YESTERDAY, status="closed")

    assert [item["id"] for item in get_dashboard()["sessions"]] == [open_id]


def test_hours_total_the_active_entries_by_capture_time(get_dashboard, factory):
    upload_entries(
        factory,
        {"capturedAt": "2026-03-10T08:00:00Z", "quantity": "1"},
        {"capturedAt": "2026-03-10T08:59:59Z", "quantity": "2"},
        {"capturedAt": "2026-03-10T09:10:00Z", "status": "voided"},
        {"capturedAt": "2026-03-10T10:00:00Z", "quantity": "4"},
    )

    assert list_hours(get_dashboard()) == [("08:00", 3), ("10:00", 4)]


def test_hours_keep_units_apart(get_dashboard, factory):
    weight_task = factory.create_task(unit_id=factory.create_unit(name="kg").id)
    upload_entries(factory, {"quantity": "2"})
    upload_entries(factory, {"quantity": "20"}, taskId=weight_task.id)

    assert sorted(list_hours(get_dashboard())) == [("12:00", 2), ("12:00", 20)]


def test_hours_follow_a_time_zone_with_a_half_hour_offset(get_dashboard, factory):
    factory.save(factory.company.sqlmodel_update({"time_zone": "Asia/Kolkata"}))
    upload_entries(factory, {"capturedAt": "2026-03-10T08:10:00Z"})

    assert list_hours(get_dashboard()) == [("07:30", 1)]


def test_an_entry_from_a_wrong_clock_adds_no_hour(get_dashboard, factory):
    upload_entries(factory, {"capturedAt": "1970-01-01T00:05:00Z"})

    assert get_dashboard()["hours"] == []


def test_only_a_phone_that_may_hold_entries_is_unreported(get_dashboard, factory, phone_client):
    factory.create_phone_client(device_id="phone-2")
    phone_client.post("/auth/refresh", json={"pendingCount": 3})

    assert [device["id"] for device in get_dashboard()["unreportedDevices"]] == ["phone-1"]


def test_the_work_of_another_company_is_hidden(get_dashboard, other_factory):
    upload_entries(other_factory, {})

    dashboard = get_dashboard()

    assert not any([dashboard["sessions"], dashboard["hours"], list_completed_steps(dashboard)])
