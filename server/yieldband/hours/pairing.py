"""Pairs one worker's clock events, from any number of phones, into shifts.

Invariants: the result does not depend on the order of the input, and no instant is in two shifts.
"""

from collections.abc import Iterable, Iterator
from datetime import date, datetime, timedelta
from itertools import pairwise
from typing import NamedTuple
from uuid import UUID

from yieldband.field_types import ClockEventKind

# A later clock-out belongs to another shift. The phone has the same limit.
MAXIMUM_SHIFT_DURATION = timedelta(hours=20)
# A second clock-out this soon after the end of a shift only repeats the first.
REPEAT_TOLERANCE = timedelta(minutes=15)
# Events of the same instant apply in this order.
KIND_ORDER: list[ClockEventKind] = ["clockOut", "clockIn", "breakEnd", "restStart", "mealStart"]


class Event(NamedTuple):
    id: UUID
    device_id: str
    kind: ClockEventKind
    occurred_at: datetime
    work_date: date


class Interval(NamedTuple):
    id: UUID
    work_date: date
    start: datetime
    end: datetime


class PairedShift(NamedTuple):
    """`paid_seconds` includes rest breaks and excludes meal breaks."""

    id: UUID
    work_date: date
    started_at: datetime | None
    ended_at: datetime | None
    paid_seconds: int = 0
    rest_seconds: int = 0
    meal_seconds: int = 0


def is_within_shift(clock_in: Event, event: Event) -> bool:
    return timedelta(0) <= event.occurred_at - clock_in.occurred_at <= MAXIMUM_SHIFT_DURATION


def match_on_same_device(events: list[Event]) -> dict[Event, Event]:
    """Map each clock-out to the clock-in that precedes it on its own phone, where there is one."""
    clock_in_by_device: dict[str, Event] = {}
    matches = {}
    for event in events:
        if event.kind == "clockIn":
            clock_in_by_device[event.device_id] = event
        elif event.kind == "clockOut":
            clock_in = clock_in_by_device.pop(event.device_id, None)
            if clock_in and is_within_shift(clock_in, event):
                matches[event] = clock_in
    return matches


def list_clock_out_candidates(
    clock_in: Event, later_events: list[Event], matches: dict[Event, Event]
) -> Iterator[Event]:
    """After a clock-in of a later date, only the clock-out matched with `clock_in` can end it."""
    is_superseded = False
    for event in later_events:
        if event.kind == "clockIn" and event.work_date > clock_in.work_date:
            is_superseded = True
        elif (
            event.kind == "clockOut"
            and is_within_shift(clock_in, event)
            and (not is_superseded or matches.get(event) == clock_in)
        ):
            yield event


def find_clock_out(
    clock_in: Event, later_events: list[Event], matches: dict[Event, Event]
) -> Event | None:
    """Prefer the first clock-out that is not another clock-in's; else share one of the date."""
    candidates = list(list_clock_out_candidates(clock_in, later_events, matches))
    for event in candidates:
        if matches.get(event, clock_in) == clock_in:
            return event
    return next(
        (event for event in candidates if matches[event].work_date == clock_in.work_date), None
    )


def remove_overlaps(intervals: list[Interval]) -> list[Interval]:
    """Join overlapping intervals of one date. Across dates, the earlier one keeps the overlap."""
    result: list[Interval] = []
    for interval in intervals:
        if not result or result[-1].end < interval.start:
            result.append(interval)
        elif interval.end <= result[-1].end:
            continue
        elif interval.work_date == result[-1].work_date:
            result[-1] = result[-1]._replace(end=interval.end)
        else:
            result.append(interval._replace(start=result[-1].end))
    return result


def measure_breaks(interval: Interval, events: list[Event], kind: ClockEventKind) -> timedelta:
    """A break lasts until the worker's next event, on whichever phone."""
    durations = (
        min(following.occurred_at, interval.end) - max(event.occurred_at, interval.start)
        for event, following in pairwise(events)
        if event.kind == kind
    )
    return sum((max(duration, timedelta(0)) for duration in durations), timedelta(0))


def measure_shift(interval: Interval, events: list[Event]) -> PairedShift:
    second = timedelta(seconds=1)
    meal = measure_breaks(interval, events, "mealStart")
    return PairedShift(
        *interval,
        paid_seconds=(interval.end - interval.start - meal) // second,
        rest_seconds=measure_breaks(interval, events, "restStart") // second,
        meal_seconds=meal // second,
    )


def sort_events(events: Iterable[Event]) -> list[Event]:
    return sorted(
        events, key=lambda event: (event.occurred_at, KIND_ORDER.index(event.kind), event.id)
    )


def pair_events(active_events: Iterable[Event]) -> list[PairedShift]:
    """Return the complete shifts, then those that lack a clock-out or a clock-in."""
    events = sort_events(active_events)
    matches = match_on_same_device(events)
    intervals: list[Interval] = []
    incomplete: list[PairedShift] = []
    for index, event in enumerate(events):
        if event.kind == "clockIn":
            if end := find_clock_out(event, events[index + 1 :], matches):
                intervals.append(
                    Interval(event.id, event.work_date, event.occurred_at, end.occurred_at)
                )
            else:
                incomplete.append(PairedShift(event.id, event.work_date, event.occurred_at, None))
        elif event.kind == "clockOut" and not any(
            event.occurred_at <= interval.end + REPEAT_TOLERANCE for interval in intervals
        ):
            incomplete.append(PairedShift(event.id, event.work_date, None, event.occurred_at))
    return [measure_shift(interval, events) for interval in remove_overlaps(intervals)] + incomplete
