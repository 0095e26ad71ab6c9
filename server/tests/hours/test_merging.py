import pytest

from tests.clocking import (
    build_clock_event,
    build_shift,
    correct_hours,
    post_clock_events,
    read_paid_hours,
)
from tests.factories import WORK_DATE


@pytest.fixture
def source(factory):
    return factory.create_worker(provisional=True)


@pytest.fixture
def merge(factory, admin_client, source):
    def post_merge(worker=source):
        request = {"targetId": str(factory.worker.id)}
        admin_client.post(f"/admin/workers/{worker.id}/merge", json=request).raise_for_status()

    return post_merge


@pytest.fixture
def clock_source(factory, phone_client, source):
    def post_shift(start_hour, end_hour):
        events = build_shift(factory, start_hour, end_hour, workerId=source.id)
        post_clock_events(phone_client, events).raise_for_status()

    return post_shift


def list_merged_hours(admin_client):
    query = {"dateFrom": WORK_DATE, "dateTo": WORK_DATE, "kind": "mergedHours"}
    items = admin_client.get("/admin/payroll-exceptions", params=query).json()["items"]
    return [item["seconds"] / 3600 for item in items]


def test_stored_and_later_events_move_to_the_target(factory, clock_source, merge):
    clock_source(6, 10)
    merge()

    clock_source(12, 14)

    assert read_paid_hours() == {(factory.worker.id, WORK_DATE): 6}


def test_corrections_of_both_workers_are_added(factory, admin_client, source, merge):
    correct_hours(admin_client, source, 3)
    correct_hours(admin_client, factory.worker, 5)

    merge()

    assert read_paid_hours() == {(factory.worker.id, WORK_DATE): 8}


def test_clocked_time_is_added_to_the_other_workers_correction(
    factory, admin_client, clock_source, merge
):
    clock_source(6, 9)
    correct_hours(admin_client, factory.worker, 5)

    merge()

    assert read_paid_hours() == {(factory.worker.id, WORK_DATE): 8}


@pytest.mark.parametrize("source_hours", [0, None])
def test_correction_without_time_leaves_the_other_workers_hours(
    factory, admin_client, source, merge, source_hours
):
    correct_hours(admin_client, factory.worker, 5)
    correct_hours(admin_client, source, source_hours)

    merge()

    assert read_paid_hours() == {(factory.worker.id, WORK_DATE): 5}


def test_sum_is_limited_to_a_day(factory, admin_client, source, merge):
    correct_hours(admin_client, source, 13)
    correct_hours(admin_client, factory.worker, 13)

    merge()

    assert read_paid_hours() == {(factory.worker.id, WORK_DATE): 24}


def test_sum_is_listed_for_review(factory, admin_client, clock_source, merge):
    clock_source(6, 14)
    correct_hours(admin_client, factory.worker, 8)

    merge()

    assert list_merged_hours(admin_client) == [16]


def test_new_correction_resolves_the_review(factory, admin_client, clock_source, merge):
    clock_source(6, 14)
    correct_hours(admin_client, factory.worker, 8)
    merge()

    correct_hours(admin_client, factory.worker, 8)

    assert list_merged_hours(admin_client) == []


def test_hours_of_only_one_worker_need_no_review(factory, admin_client, source, merge):
    correct_hours(admin_client, factory.worker, 8)
    correct_hours(admin_client, source, 0)

    merge()

    assert list_merged_hours(admin_client) == []


def test_sum_stays_listed_after_another_merge(factory, admin_client, source, merge):
    correct_hours(admin_client, source, 8)
    correct_hours(admin_client, factory.worker, 8)
    merge()
    other_source = factory.create_worker(provisional=True)
    correct_hours(admin_client, other_source, 0)

    merge(other_source)

    assert list_merged_hours(admin_client) == [16]


def test_incomplete_shift_under_the_other_workers_correction_is_listed(
    factory, admin_client, phone_client, source, merge
):
    correct_hours(admin_client, factory.worker, 4)
    post_clock_events(phone_client, [build_clock_event(factory, "clockIn", 13, workerId=source.id)])

    merge()

    assert list_merged_hours(admin_client) == [4]


def test_incomplete_shift_that_was_corrected_needs_no_review(
    factory, admin_client, phone_client, source, merge
):
    post_clock_events(phone_client, [build_clock_event(factory, "clockIn", 13, workerId=source.id)])
    correct_hours(admin_client, source, 4)

    merge()

    assert list_merged_hours(admin_client) == []
