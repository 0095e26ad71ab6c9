from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest

from tests.clocking import build_clock_event, build_shift, correct_hours, post_clock_events
from tests.correcting import build_tally_row, post_correction, post_tally
from tests.factories import WORK_DATE
from tests.uploads import edit_record, post_upload
from yieldband.clock import get_current_time
from yieldband.models import Device, WageRule

WRISTBAND = "04A9DBA2"


def select_fields(items, *names):
    return [tuple(item[name] for name in names) for item in items]


def test_ordinary_work_has_no_exception(factory, admin_client, record_entry):
    factory.create_rate()
    record_entry()

    dates = {"dateFrom": WORK_DATE, "dateTo": WORK_DATE}
    counts = admin_client.get("/admin/payroll-exceptions/counts", params=dates).json()

    assert {count["openCount"] for count in counts} == {0}


def test_unpriced_entries_are_one_exception_per_task(record_entry, list_exceptions):
    record_entry("2")
    record_entry("3")
    record_entry("4", date=date(2026, 3, 11))

    assert select_fields(list_exceptions("noRate"), "entryCount", "quantity") == [(2, "5.000")]


class TestHandEnteredDuplicate:
    def test_phone_entry_beside_a_tally(self, factory, admin_client, record_entry, list_exceptions):
        post_tally(admin_client, [build_tally_row(factory, quantity="12")])
        record_entry("11")
        record_entry(workerId=factory.create_worker().id)
        record_entry(taskId=factory.create_task().id)

        items = list_exceptions("handEnteredDuplicate")

        assert select_fields(items, "quantity", "otherQuantity") == [("11.000", "12.000")]

    def test_later_period_lists_it(self, factory, admin_client, record_entry, list_exceptions):
        post_tally(admin_client, [build_tally_row(factory)])
        record_entry()

        assert list_exceptions("handEnteredDuplicate", dateFrom="2026-04-01", dateTo="2026-04-07")

    def test_exclusion_resolves_it(self, factory, admin_client, record_entry, list_exceptions):
        post_tally(admin_client, [build_tally_row(factory)])

        post_correction(admin_client, "exclusions", [record_entry()])

        assert list_exceptions("handEnteredDuplicate") == []

    def test_replacement_is_not_a_tally(self, admin_client, record_entry, list_exceptions):
        record_entry()

        post_correction(admin_client, "replacements", [record_entry()], changes={"quantity": "2"})

        assert list_exceptions("handEnteredDuplicate") == []

    def test_replacing_the_phone_entry_does_not_hide_it(
        self, factory, admin_client, record_entry, list_exceptions
    ):
        post_tally(admin_client, [build_tally_row(factory)])

        post_correction(admin_client, "replacements", [record_entry()], changes={"quantity": "2"})

        assert select_fields(list_exceptions("handEnteredDuplicate"), "quantity") == [("2.000",)]


@pytest.mark.parametrize(
    ("path", "edit", "expected_count"),
    [
        ("replacements", {"quantity": "3"}, 1),
        ("replacements", {"status": "voided"}, 1),
        ("exclusions", {"quantity": "3"}, 1),
        ("exclusions", {"status": "voided"}, 0),
    ],
)
def test_phone_changes_a_corrected_entry(
    factory, admin_client, record_entry, list_exceptions, path, edit, expected_count
):
    entry = record_entry()
    post_correction(admin_client, path, [entry], changes={"quantity": "2"})
    assert list_exceptions("changedAfterCorrection") == []

    factory.upload([], [edit_record(entry, **edit)])

    assert len(list_exceptions("changedAfterCorrection")) == expected_count


@pytest.mark.parametrize(
    ("device_id", "time", "expected"),
    [("phone-2", "12:00:08", [(8,)]), ("phone-2", "12:00:31", []), ("phone-1", "12:00:08", [])],
)
def test_worker_on_two_phones(factory, record_entry, list_exceptions, device_id, time, expected):
    record_entry()
    work_session = factory.build_session()
    entry = factory.build_entry(work_session, capturedAt=f"2026-03-10T{time}Z")

    post_upload(factory.create_phone_client(device_id=device_id), [work_session], [entry])

    assert select_fields(list_exceptions("twoDevices"), "seconds") == expected


def test_only_an_edited_weight_is_listed(factory, record_entry, list_exceptions):
    unit = factory.create_unit(name="kg", is_weight=True, mass_unit="kg")
    weighing = {"taskId": factory.create_task(unit_id=unit.id).id, "source": "scale"}
    record_entry("12", originalQuantity="9.5", **weighing)
    record_entry("9.5", originalQuantity="9.5", **weighing)
    record_entry("12", originalQuantity="9")

    items = list_exceptions("editedWeight")

    assert select_fields(items, "otherQuantity", "quantity") == [("9.500", "12.000")]


def test_tag_is_listed_only_when_used_after_it_moved(factory, record_entry, list_exceptions):
    def link_tag(worker, time, holder_id):
        link = {"id": str(uuid4()), "workerId": str(worker.id), "kind": "nfc", "value": WRISTBAND}
        link |= {"linkedAt": f"2026-03-10T{time}Z", "expectedHolderId": holder_id}
        factory.phone_client.post("/tags/link", json=link).raise_for_status()

    new_holder = factory.create_worker()
    link_tag(factory.worker, "08:00:00", None)
    link_tag(new_holder, "11:00:00", str(factory.worker.id))
    record_entry(tagValue=WRISTBAND, capturedAt="2026-03-10T10:00:00Z")
    record_entry(tagValue=WRISTBAND, workerId=new_holder.id)
    entry = record_entry(tagValue=WRISTBAND)

    items = list_exceptions("movedTag")

    assert select_fields(items, "entryId", "otherWorkerName") == [
        (entry["id"], new_holder.full_name)
    ]


def test_wrong_clock_stays_listed_after_it_is_set_right(phone_client, list_exceptions):
    now = get_current_time()
    for offset in (timedelta(hours=-2), timedelta()):
        phone_client.post("/auth/refresh", json={"deviceTime": (now + offset).isoformat()})

    (item,) = list_exceptions("wrongClock", dateTo=now.date() + timedelta(days=1))

    assert item["seconds"] == pytest.approx(-7200, abs=60)


@pytest.mark.parametrize(
    ("last_contact_on", "pending_count", "expected_count"),
    [("2026-03-10", 0, 1), ("2026-03-11", 0, 0), ("2026-03-11", 4, 1), ("2026-02-01", 0, 0)],
)
def test_phone_that_has_not_synced_since_the_period_ended(
    factory, phone_client, list_exceptions, last_contact_on, pending_count, expected_count
):
    device = factory.session.get_one(Device, (factory.company.id, "phone-1"))
    device.last_contact_at = datetime.fromisoformat(last_contact_on).replace(hour=9, tzinfo=UTC)
    device.pending_count = pending_count
    factory.save(device)

    assert len(list_exceptions("unsyncedDevice")) == expected_count


class TestMissingClockOut:
    @pytest.fixture(autouse=True)
    def clock_in(self, factory, phone_client):
        post_clock_events(phone_client, [build_clock_event(factory, "clockIn", 6)])

    def test_shift_is_listed_with_its_start(self, list_exceptions):
        items = list_exceptions("missingClockOut")

        assert select_fields(items, "occurredAt", "lacksClockIn") == [
            ("2026-03-10T06:00:00.000Z", False)
        ]

    def test_hours_correction_resolves_it(self, factory, admin_client, list_exceptions):
        correct_hours(admin_client, factory.worker, 8)

        assert list_exceptions("missingClockOut") == []

    def test_day_is_not_also_listed_as_without_hours(
        self, factory, admin_client, record_entry, list_exceptions
    ):
        correct_hours(admin_client, factory.create_worker(), 8)
        record_entry()

        assert list_exceptions("yieldWithoutHours") == []


@pytest.mark.parametrize("kind", ["mealStart", "restStart"])
def test_break_that_was_never_ended_is_listed(factory, phone_client, list_exceptions, kind):
    events = [*build_shift(factory, 6, 15), build_clock_event(factory, kind, 10)]

    post_clock_events(phone_client, events)

    assert select_fields(list_exceptions("longBreak"), "seconds") == [(5 * 3600,)]


@pytest.mark.parametrize(("hours", "expected_count"), [(14, 0), (15, 1)])
def test_shift_of_over_14_hours_is_listed(
    factory, phone_client, list_exceptions, hours, expected_count
):
    post_clock_events(phone_client, build_shift(factory, 6, 6 + hours))

    assert len(list_exceptions("longShift")) == expected_count


class TestYieldWithoutHours:
    def test_wage_rule_of_zero_ends_the_check(self, factory, record_entry, list_exceptions):
        for valid_from, minimum in ((date(2026, 1, 1), 10), (WORK_DATE, 0)):
            rule = {"valid_from": valid_from, "hourly_minimum": minimum, "currency": "USD"}
            factory.create_master_record(WageRule, rule, {})
        record_entry()

        assert list_exceptions("yieldWithoutHours") == []

    def test_wage_rule_expects_hours(self, factory, record_entry, list_exceptions):
        rule = {"valid_from": WORK_DATE, "hourly_minimum": 10, "currency": "USD"}
        factory.create_master_record(WageRule, rule, {})
        record_entry()

        assert select_fields(list_exceptions("yieldWithoutHours"), "date") == [(str(WORK_DATE),)]

    def test_worker_is_left_out_of_a_clocked_day(
        self, factory, admin_client, record_entry, list_exceptions
    ):
        clocked = factory.create_worker()
        correct_hours(admin_client, clocked, 8)
        record_entry(workerId=clocked.id)
        record_entry()

        assert select_fields(list_exceptions("yieldWithoutHours"), "workerId") == [
            (str(factory.worker.id),)
        ]
