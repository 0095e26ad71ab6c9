from concurrent.futures import ThreadPoolExecutor
from random import Random
from uuid import uuid4

from tests.clocking import build_clock_event, build_shift, post_clock_events, read_paid_hours
from tests.factories import WORK_DATE
from tests.queries import read_only_row, read_rows
from tests.uploads import edit_record, get_codes
from yieldband.hours.pairing import KIND_ORDER, Event, PairedShift, pair_events
from yieldband.models import ClockEvent, RefusedEntry, Shift


def upload_events(client, events):
    return get_codes(post_clock_events(client, events), "clockEventResults")


def test_repeated_upload_counts_once(factory, phone_client):
    events = build_shift(factory, 6, 14)
    upload_events(phone_client, events)

    assert upload_events(phone_client, events) == [None, None]
    assert read_paid_hours() == {(factory.worker.id, WORK_DATE): 8}


def test_corrected_time_survives_a_late_copy_of_the_original(factory, phone_client):
    clock_in, clock_out = build_shift(factory, 6, 14)
    upload_events(
        phone_client, [clock_in, edit_record(clock_out, occurredAt="2026-03-10T15:00:00Z")]
    )

    upload_events(phone_client, [clock_out])

    assert list(read_paid_hours().values()) == [9]


def test_voided_shift_leaves_no_time(factory, phone_client):
    events = build_shift(factory, 6, 14)
    upload_events(phone_client, events)

    upload_events(phone_client, [edit_record(event, status="voided") for event in events])

    assert (read_paid_hours(), read_rows(Shift)) == ({}, [])


def test_another_phone_cannot_change_an_event(factory, phone_client):
    event = build_clock_event(factory, "clockIn", 6)
    upload_events(phone_client, [event])
    other_phone = factory.create_phone_client(device_id="phone-2")

    assert upload_events(other_phone, [edit_record(event, status="voided")]) == [
        "owned_by_other_device"
    ]
    assert read_only_row(ClockEvent).status == "active"


def test_invalid_event_fails_alone(factory, phone_client):
    invalid = build_clock_event(factory, "clockIn", 6, workDate="2026-04-01")

    assert upload_events(phone_client, [invalid, *build_shift(factory, 6, 14)]) == [
        "invalid_record",
        None,
        None,
    ]


def test_simultaneous_uploads_of_two_phones_are_paired(factory, phone_client):
    phones = [phone_client, factory.create_phone_client(device_id="phone-2")]
    workers = [factory.create_worker() for _ in range(5)]

    with ThreadPoolExecutor(2) as executor:
        for worker in workers:
            batches = [[event] for event in build_shift(factory, 6, 14, workerId=worker.id)]
            list(executor.map(upload_events, phones, batches))

    assert list(read_paid_hours().values()) == [8] * 5


def test_office_maps_the_unknown_worker_of_refused_events(factory, phone_client, admin_client):
    upload_events(phone_client, build_shift(factory, 6, 14, workerId=uuid4()))
    refused = admin_client.get("/admin/refused-entries").json()["items"][0]
    assert (refused["recordKind"], refused["workDate"]) == ("clockEvent", WORK_DATE.isoformat())

    admin_client.post(
        f"/admin/refused-entries/{refused['id']}/map", json={"targetId": str(factory.worker.id)}
    ).raise_for_status()

    assert read_paid_hours() == {(factory.worker.id, WORK_DATE): 8}
    assert read_rows(RefusedEntry) == []


def test_events_in_any_order_give_the_shifts_of_a_fresh_pairing(factory):
    random = Random(1)
    phones = [factory.create_phone_client(device_id=name) for name in "AB"]
    for _ in range(60):
        kind = random.choice([*KIND_ORDER, "clockIn", "clockOut"])
        upload_events(
            random.choice(phones), [build_clock_event(factory, kind, random.randrange(240))]
        )

    events = [Event(*map(row._mapping.get, Event._fields)) for row in read_rows(ClockEvent)]
    stored = {PairedShift(*map(row._mapping.get, PairedShift._fields)) for row in read_rows(Shift)}
    assert stored == set(pair_events(events))
