from datetime import timedelta
from itertools import pairwise
from random import Random
from uuid import uuid4

import pytest

from tests.clocking import MIDNIGHT
from tests.factories import WORK_DATE
from yieldband.hours.pairing import KIND_ORDER, Event, pair_events


def build_events(*descriptions):
    """Each description is a device, a kind and the hours since midnight: "A clockIn 6.5"."""
    events = []
    for device_id, kind, hour in map(str.split, descriptions):
        occurred_at = MIDNIGHT + timedelta(hours=float(hour))
        events.append(Event(uuid4(), device_id, kind, occurred_at, occurred_at.date()))
    return events


def pair_shifts(*descriptions):
    return pair_events(build_events(*descriptions))


def get_hours(shifts):
    return [shift.paid_seconds / 3600 for shift in shifts]


def test_one_phone_clocks_in_and_another_out():
    assert get_hours(pair_shifts("A clockIn 6", "B clockOut 14")) == [8]


def test_shift_across_midnight_belongs_to_the_date_of_its_clock_in():
    (shift,) = pair_shifts("A clockIn 22", "A clockOut 30")

    assert (shift.work_date, shift.paid_seconds) == (WORK_DATE, 8 * 3600)


def test_rest_break_is_paid():
    (shift,) = pair_shifts("A clockIn 6", "A restStart 8", "A breakEnd 8.25", "A clockOut 14")

    assert (shift.paid_seconds, shift.rest_seconds) == (8 * 3600, 900)


def test_meal_break_is_unpaid():
    (shift,) = pair_shifts("A clockIn 6", "A mealStart 10", "B breakEnd 10.5", "A clockOut 14")

    assert (shift.paid_seconds, shift.meal_seconds) == (7.5 * 3600, 1800)


def test_clock_out_ends_a_break():
    assert get_hours(pair_shifts("A clockIn 6", "A mealStart 13", "A clockOut 14")) == [7]


def test_meal_break_on_two_phones_is_deducted_once():
    breaks = [f"{device} {event}" for device in "AB" for event in ("mealStart 10", "breakEnd 11")]

    assert get_hours(pair_shifts("A clockIn 6", *breaks, "A clockOut 14")) == [7]


def test_overlapping_shifts_of_two_phones_count_once():
    assert get_hours(
        pair_shifts("A clockIn 6", "B clockIn 10", "A clockOut 12", "B clockOut 15")
    ) == [9]


def test_overlap_across_midnight_goes_to_the_earlier_date():
    shifts = pair_shifts("A clockIn 22", "B clockIn 25", "A clockOut 26", "B clockOut 29")

    assert get_hours(shifts) == [4, 3]


def test_worker_who_changed_crews_needs_only_the_second_clock_out():
    assert get_hours(pair_shifts("A clockIn 6", "B clockIn 10", "B clockOut 15")) == [9]


def test_clock_out_long_after_that_of_another_phone_is_reported_as_incomplete():
    complete, incomplete = pair_shifts("A clockIn 6", "B clockOut 10", "A clockOut 15")

    assert (complete.paid_seconds, incomplete.started_at) == (4 * 3600, None)


def test_clock_out_repeated_by_another_phone_is_ignored():
    assert get_hours(pair_shifts("A clockIn 6", "B clockOut 10", "A clockOut 10.1")) == [4]


def test_gap_between_shifts_is_unpaid():
    assert get_hours(
        pair_shifts("A clockIn 6", "A clockOut 10", "A clockIn 14", "A clockOut 17")
    ) == [
        4,
        3,
    ]


def test_shift_can_start_when_the_previous_one_ends():
    assert get_hours(
        pair_shifts("A clockIn 6", "A clockOut 10", "A clockIn 10", "A clockOut 15")
    ) == [9]


@pytest.mark.parametrize("device_id", ["A", "B"])
def test_missing_clock_out_does_not_take_that_of_the_next_date(device_id):
    complete, incomplete = pair_shifts("A clockIn 16", "A clockIn 30", f"{device_id} clockOut 34")

    assert get_hours([complete, incomplete]) == [4, 0]
    assert (incomplete.work_date, incomplete.ended_at) == (WORK_DATE, None)


def test_clock_out_after_the_maximum_duration_pays_nothing():
    shifts = pair_shifts("A clockIn 6", "A clockOut 30")

    assert [(bool(shift.started_at), bool(shift.ended_at)) for shift in shifts] == [
        (True, False),
        (False, True),
    ]


def test_random_events_give_disjoint_shifts_in_any_order():
    random = Random(1)
    for _ in range(500):
        events = build_events(
            *(
                f"{random.choice('ABC')} {random.choice(KIND_ORDER)} {random.randrange(72)}"
                for _ in range(20)
            )
        )
        shifts = pair_events(events)
        complete = [shift for shift in shifts if shift.started_at and shift.ended_at]

        assert pair_events(random.sample(events, len(events))) == shifts
        assert all(first.ended_at <= second.started_at for first, second in pairwise(complete))
        assert all(0 <= shift.rest_seconds <= shift.paid_seconds for shift in shifts)
