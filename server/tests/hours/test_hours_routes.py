import pytest

from tests.clocking import (
    build_clock_event,
    build_shift,
    correct_hours,
    post_clock_events,
    read_paid_hours,
)
from tests.factories import WORK_DATE


def list_hours(admin_client, **values):
    parameters = {"dateFrom": WORK_DATE, "dateTo": WORK_DATE, **values}
    return admin_client.get("/admin/hours", params=parameters).raise_for_status().json()


def test_list_totals_the_shifts_of_a_date(factory, phone_client, admin_client):
    post_clock_events(phone_client, build_shift(factory, 6, 10) + build_shift(factory, 12, 14))

    (day,) = list_hours(admin_client)["items"]

    assert (day["paidSeconds"], len(day["shifts"])) == (6 * 3600, 2)


@pytest.mark.parametrize("values", [{"search": "nunez"}, {"incomplete": True}])
def test_filters_narrow_the_list(factory, phone_client, admin_client, values):
    worker = factory.create_worker(full_name="Ana Núñez")
    clock_in = build_clock_event(factory, "clockIn", 6, workerId=worker.id)
    post_clock_events(phone_client, [clock_in, *build_shift(factory, 6, 14)])

    items = list_hours(admin_client, **values)["items"]

    assert [day["workerName"] for day in items] == ["Ana Núñez"]


def test_correction_stays_in_force_after_a_later_upload(factory, phone_client, admin_client):
    correct_hours(admin_client, factory.worker, 5)

    post_clock_events(phone_client, build_shift(factory, 6, 14))

    assert list(read_paid_hours().values()) == [5]


def test_correction_to_zero_removes_the_time(factory, phone_client, admin_client):
    post_clock_events(phone_client, build_shift(factory, 6, 14))

    correct_hours(admin_client, factory.worker, 0)

    assert read_paid_hours() == {}


def test_undoing_a_correction_restores_the_clocked_time(factory, phone_client, admin_client):
    post_clock_events(phone_client, build_shift(factory, 6, 14))
    correct_hours(admin_client, factory.worker, 5)

    correct_hours(admin_client, factory.worker, None)

    assert list(read_paid_hours().values()) == [8]


def test_rest_beyond_the_paid_time_is_refused(factory, admin_client):
    assert correct_hours(admin_client, factory.worker, 1, restSeconds=3601).status_code == 422


def test_history_includes_the_clock_out_after_midnight(factory, phone_client, admin_client):
    post_clock_events(phone_client, build_shift(factory, 22, 30) + build_shift(factory, 40, 44))
    parameters = {"workerId": factory.worker.id, "workDate": WORK_DATE}

    history = admin_client.get("/admin/hours/history", params=parameters).json()

    assert [event["kind"] for event in history["events"]] == ["clockIn", "clockOut"]
