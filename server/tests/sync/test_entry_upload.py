from decimal import Decimal
from uuid import uuid4

import pytest

from tests.queries import assert_summary_equals_entries, read_only_row, read_rows
from tests.uploads import LATER_TIME, LATEST_TIME, edit_record, get_codes, post_upload
from yieldband.models import WorkSession, YieldEntry, YieldEntryVersion, YieldSummary


def test_entry_is_stored_under_the_id_from_the_phone(factory, phone_client, work_session):
    entry = factory.build_entry(work_session)

    response = post_upload(phone_client, [work_session], [entry])

    assert response.json()["entryResults"] == [
        {"id": entry["id"], "status": "ok", "code": None, "message": None}
    ]
    assert str(read_only_row(YieldEntry).id) == entry["id"]


def test_scale_reading_is_stored(factory, work_session):
    reading = {"source": "scale", "quantity": "20.00", "grossWeight": "20.50", "tare": "0.50"}

    factory.upload([work_session], [factory.build_entry(work_session, **reading)])

    row = read_only_row(YieldEntry)
    assert (row.source, row.quantity) == ("scale", 20)
    assert (row.gross_weight, row.tare) == (Decimal("20.5"), Decimal("0.5"))


def test_batch_sent_twice_is_stored_once(factory, work_session):
    entries = [factory.build_entry(work_session) for _ in range(200)]

    factory.upload([work_session], entries)
    factory.upload([work_session], entries)

    assert len(read_rows(YieldEntry)) == 200
    assert read_only_row(YieldSummary).entry_count == 200
    assert read_rows(YieldEntryVersion) == []


def test_newer_version_replaces_the_entry_and_keeps_the_old_one(factory, work_session):
    entry = factory.build_entry(work_session, quantity="12")
    factory.upload([work_session], [entry])

    factory.upload([], [edit_record(entry, quantity="21")])

    assert read_only_row(YieldEntry).quantity == 21
    assert read_only_row(YieldEntryVersion).quantity == 12
    assert_summary_equals_entries()


def test_older_version_is_acknowledged_and_ignored(factory, work_session):
    entry = factory.build_entry(work_session, quantity="12", updatedAt=LATEST_TIME)
    factory.upload([work_session], [entry])

    factory.upload([], [edit_record(entry, LATER_TIME, quantity="21")])

    assert read_only_row(YieldEntry).quantity == 12


def test_versions_are_compared_as_instants(factory, work_session):
    entry = factory.build_entry(work_session, updatedAt="2026-03-10T12:00:00Z")
    factory.upload([work_session], [entry])

    factory.upload([], [edit_record(entry, "2026-03-10T09:00:00.001-03:00", quantity="2")])

    assert read_only_row(YieldEntry).quantity == 2


def test_voided_entry_is_kept_and_counts_in_no_total(factory, work_session):
    factory.create_rate()
    entry = factory.build_entry(work_session)
    factory.upload([work_session], [entry])

    factory.upload([], [edit_record(entry, status="voided", voidReason="Wrong worker")])

    assert read_only_row(YieldEntry).void_reason == "Wrong worker"
    summary = read_only_row(YieldSummary)
    assert (summary.entry_count, summary.voided_entry_count) == (0, 1)
    assert (summary.quantity, summary.amount) == (0, 0)


def test_entry_moved_to_another_worker_takes_its_totals_along(factory, work_session):
    entry = factory.build_entry(work_session)
    factory.upload([work_session], [entry])
    other_worker = factory.create_worker()

    factory.upload([], [edit_record(entry, workerId=str(other_worker.id))])

    assert read_only_row(YieldSummary).worker_id == other_worker.id
    assert read_only_row(YieldEntryVersion).worker_id == factory.worker.id


def test_entry_moved_to_another_task_is_repriced(factory, work_session):
    other_task = factory.create_task()
    factory.create_rate("1.00")
    factory.create_rate("3.00", task_id=other_task.id)
    entry = factory.build_entry(work_session)
    factory.upload([work_session], [entry])
    other_session = factory.build_session(taskId=other_task.id)

    moved = edit_record(entry, sessionId=other_session["id"], taskId=other_session["taskId"])
    factory.upload([other_session], [moved])

    assert read_only_row(YieldEntry).payable_amount == 3
    assert_summary_equals_entries()


def test_shares_of_a_bin_keep_three_decimals_and_their_group(factory, work_session):
    group_id = uuid4()
    shares = [
        factory.build_entry(
            work_session, workerId=factory.create_worker().id, quantity=share, groupId=group_id
        )
        for share in ("0.334", "0.333", "0.333")
    ]

    factory.upload([work_session], shares)

    assert sum(row.quantity for row in read_rows(YieldEntry)) == 1
    assert {row.group_id for row in read_rows(YieldEntry)} == {group_id}


@pytest.mark.parametrize("record_name", ["worker", "field", "cost_center", "task", "unit"])
def test_work_is_stored_after_its_master_record_was_deactivated(factory, work_session, record_name):
    factory.update(getattr(factory, record_name), active=False)

    factory.upload([work_session], [factory.build_entry(work_session)])

    assert len(read_rows(YieldEntry)) == 1


def test_work_stays_credited_to_a_supervisor_who_left(factory):
    author = factory.create_supervisor(active=False)
    work_session = factory.build_session(supervisorId=author.id)

    factory.upload([work_session], [factory.build_entry(work_session)])

    assert read_only_row(WorkSession).supervisor_id == author.id


def test_entry_of_a_closed_session_is_stored(factory):
    work_session = factory.build_session(status="closed", closedAt=LATER_TIME)
    factory.upload([work_session], [])

    factory.upload([], [factory.build_entry(work_session)])

    assert len(read_rows(YieldEntry)) == 1


def test_another_device_cannot_change_an_entry(factory, work_session):
    entry = factory.build_entry(work_session)
    factory.upload([work_session], [entry])
    other_phone = factory.create_phone_client(device_id="phone-2")

    response = post_upload(other_phone, entries=[edit_record(entry, quantity="99")])

    assert get_codes(response) == ["owned_by_other_device"]
    assert read_only_row(YieldEntry).quantity == 1
    assert_summary_equals_entries()
