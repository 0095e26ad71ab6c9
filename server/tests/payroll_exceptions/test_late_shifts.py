"""An open period reviews the shifts that reach closed dates after their period was closed."""

import pytest

from tests.clocking import build_clock_event, build_shift, correct_hours, post_clock_events
from tests.factories import WORK_DATE
from tests.payroll_exceptions.late_work import NEXT_DATE, THIRD_DATE, upload_across_closing


@pytest.fixture
def clock_in(factory, phone_client):
    return lambda: post_clock_events(phone_client, [build_clock_event(factory, "clockIn", 6)])


def test_late_incomplete_shift_is_listed(close_date, clock_in, list_dates):
    close_date(WORK_DATE)

    clock_in()

    assert list_dates("missingClockOut") == [str(WORK_DATE)]


def test_shift_from_before_the_closing_is_not_listed_again(close_date, clock_in, list_dates):
    clock_in()

    close_date(WORK_DATE)

    assert list_dates("missingClockOut") == []


def test_late_shift_is_listed_by_one_period_only(close_date, clock_in, list_dates):
    close_date(WORK_DATE)
    clock_in()

    close_date(NEXT_DATE)

    assert list_dates("missingClockOut", THIRD_DATE) == []


def test_correction_resolves_a_late_shift(factory, admin_client, close_date, clock_in, list_dates):
    close_date(WORK_DATE)
    clock_in()

    correct_hours(admin_client, factory.worker, 8)

    assert list_dates("missingClockOut") == []


def test_late_clock_out_after_midnight_lists_the_long_shift(
    factory, phone_client, close_date, list_dates
):
    clock_in, clock_out = build_shift(factory, 12, 30)
    post_clock_events(phone_client, [clock_in])
    close_date(WORK_DATE)

    post_clock_events(phone_client, [clock_out])

    assert list_dates("longShift") == [str(WORK_DATE)]


def test_upload_that_waited_for_the_closing_is_late(factory, close_date, list_dates):
    with upload_across_closing(factory, clock_events=[build_clock_event(factory, "clockIn", 6)]):
        close_date(WORK_DATE)

    assert list_dates("missingClockOut") == [str(WORK_DATE)]
