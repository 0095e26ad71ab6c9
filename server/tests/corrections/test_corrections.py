from concurrent.futures import ThreadPoolExecutor
from datetime import date
from uuid import uuid4

import pytest

from tests.correcting import build_tally_row, post_correction, post_tally
from tests.queries import assert_summary_equals_entries, read_only_row, read_rows
from tests.uploads import edit_record, get_codes, post_upload
from yieldband.models import Correction, YieldEntry


@pytest.fixture(autouse=True)
def rate(factory):
    yield factory.create_rate("2.00")
    assert_summary_equals_entries()


@pytest.fixture
def entry(record_entry):
    return record_entry("10")


@pytest.fixture
def get_amounts(get_report):
    def read_amounts(group_by="worker"):
        groups = get_report(groupBy=group_by)["groups"]
        return {group["key"]: group["amounts"][0]["amount"] for group in groups if group["amounts"]}

    return read_amounts


@pytest.fixture
def replace(admin_client, get_report):
    def replace_entry(entry, **changes):
        post_correction(admin_client, "replacements", [entry], changes=changes).raise_for_status()
        (replacement,) = get_report("/entries", kind="counted")["items"]
        return replacement

    return replace_entry


def test_excluded_entry_leaves_the_totals(admin_client, entry, record_entry, get_report):
    record_entry("3")

    post_correction(admin_client, "exclusions", [entry])

    totals = get_report()["totals"]
    assert (totals["entryCount"], totals["excludedEntryCount"]) == (1, 1)
    assert totals["amounts"] == [{"currency": "USD", "amount": "6.00"}]


def test_replacement_keeps_what_the_phone_sent(entry, replace):
    before = read_only_row(YieldEntry)._asdict()

    replace(entry, quantity="4")

    after = next(row for row in read_rows(YieldEntry) if row.id == before["id"])._asdict()
    assert {name for name in before if before[name] != after[name]} == {
        "is_excluded",
        "correction_id",
    }


def test_entry_stays_excluded_when_the_phone_edits_it(factory, admin_client, entry, get_amounts):
    post_correction(admin_client, "exclusions", [entry])

    factory.upload([], [edit_record(entry, quantity="7", workerId=str(factory.create_worker().id))])

    assert get_amounts() == {}


def test_restored_entry_counts_in_its_newest_version(factory, admin_client, entry, get_amounts):
    post_correction(admin_client, "exclusions", [entry])
    factory.upload([], [edit_record(entry, quantity="7")])

    post_correction(admin_client, "restorations", [entry])

    assert get_amounts() == {entry["workerId"]: "14.00"}


def test_tally_is_priced_for_each_worker(factory, admin_client, get_amounts):
    contractor = factory.create_contractor()
    factory.create_rate("3.00", contractor_id=contractor.id)
    other = factory.create_worker(contractor_id=contractor.id)
    rows = [build_tally_row(factory), build_tally_row(factory, workerId=other.id, quantity="5")]

    post_tally(admin_client, rows)

    assert get_amounts() == {str(factory.worker.id): "2.00", str(other.id): "15.00"}


def test_tally_with_an_unknown_worker_adds_nothing(factory, admin_client):
    rows = [build_tally_row(factory), build_tally_row(factory, workerId=uuid4())]

    response = post_tally(admin_client, rows)

    assert response.json()["fields"] == {"workerId": "unknown_reference"}
    assert read_rows(YieldEntry) == read_rows(Correction) == []


def test_double_submit_adds_nothing_twice(factory, admin_client):
    rows, request_id = [build_tally_row(factory)], uuid4()

    with ThreadPoolExecutor() as pool:
        futures = [
            pool.submit(post_tally, admin_client, rows, requestId=request_id) for _ in range(3)
        ]

    assert [future.result().status_code for future in futures] == [200] * 3
    assert len(read_rows(YieldEntry)) == 1


def test_different_request_with_a_used_id_is_refused(factory, admin_client):
    request_id = uuid4()
    post_tally(admin_client, [build_tally_row(factory)], requestId=request_id)

    response = post_tally(
        admin_client, [build_tally_row(factory, quantity="2")], requestId=request_id
    )

    assert response.json()["code"] == "correction_exists"


def test_replacement_moves_many_entries_to_another_date(
    admin_client, entry, record_entry, get_amounts
):
    entries = [entry, record_entry("5")]

    post_correction(admin_client, "replacements", entries, changes={"date": date(2026, 3, 9)})

    assert get_amounts("day") == {"2026-03-09": "30.00"}


def test_replacement_takes_the_rate_of_its_new_field(factory, entry, replace):
    field = factory.create_field()
    factory.create_rate("5.00", field_id=field.id)

    assert replace(entry, fieldId=field.id)["payableAmount"] == "50.00"


def test_task_with_another_unit_needs_a_quantity(factory, admin_client, entry):
    changes = {"taskId": factory.create_task(unit_id=factory.create_unit(name="kg").id).id}

    response = post_correction(admin_client, "replacements", [entry], changes=changes)

    assert response.json()["fields"] == {"changes.taskId": "unit_mismatch"}


def test_entry_cannot_be_replaced_twice(admin_client, entry, replace, get_amounts):
    replace(entry, quantity="4")

    response = post_correction(admin_client, "replacements", [entry], changes={"quantity": "5"})

    assert response.json()["code"] == "entry_changed"
    assert get_amounts() == {entry["workerId"]: "8.00"}


def test_restoring_an_original_excludes_its_latest_replacement(
    admin_client, entry, replace, get_amounts
):
    replace(replace(entry, quantity="4"), quantity="5")

    post_correction(admin_client, "restorations", [entry])

    assert get_amounts() == {entry["workerId"]: "20.00"}


def test_entry_and_its_replacement_cannot_both_be_restored(admin_client, entry, replace):
    replacement = replace(entry, quantity="4")
    post_correction(admin_client, "exclusions", [replacement])

    response = post_correction(admin_client, "restorations", [entry, replacement])

    assert response.json()["code"] == "conflicting_entries"


def test_phone_cannot_change_an_office_entry(phone_client, entry, replace):
    replacement = replace(entry, quantity="4")
    upload = edit_record(entry, "2100-01-01T00:00:00Z", id=replacement["id"])

    assert get_codes(post_upload(phone_client, entries=[upload])) == ["owned_by_other_device"]


def test_detail_names_the_author_and_the_replacement(factory, entry, replace, get_report):
    replacement = replace(entry, quantity="4")

    detail = get_report(f"/entries/{entry['id']}")

    (correction,) = detail["corrections"]
    assert correction["administratorName"] == factory.administrator.name
    assert detail["alternativeEntries"] == [replacement]


def test_corrected_filter_lists_only_corrected_entries(entry, replace, record_entry, get_report):
    replacement = replace(entry, quantity="4")
    record_entry()

    assert set(get_report("/entry-ids", kind="corrected")) == {entry["id"], replacement["id"]}


def test_correction_filter_lists_only_its_entries(admin_client, entry, record_entry, get_report):
    correction_id = post_correction(admin_client, "exclusions", [entry]).json()["id"]
    post_correction(admin_client, "exclusions", [record_entry()])

    assert get_report("/entry-ids", correctionId=correction_id) == [entry["id"]]


def test_correction_offers_only_unchanged_entries_for_undoing(admin_client, entry, record_entry):
    restored = record_entry()
    correction_id = post_correction(admin_client, "exclusions", [entry, restored]).json()["id"]
    post_correction(admin_client, "restorations", [restored])

    detail = admin_client.get(f"/admin/corrections/{correction_id}").json()

    assert (detail["excludedEntryIds"], detail["countedEntryIds"]) == ([entry["id"]], [])


def test_csv_shows_both_sides_of_a_replacement(factory, admin_client, entry, export_rows):
    post_correction(admin_client, "replacements", [entry], changes={"quantity": "4"}, reason="=1")

    columns = ["Status", "Source", "Quantity", "Excluded quantity", "Correction reason"]
    rows = export_rows()
    assert sorted([row[name] for name in columns] for row in rows) == [
        ["Counted", "Office", "4", "", "'=1"],
        ["Excluded", "Manual", "", "10", "'=1"],
    ]
    assert {row["Corrected by"] for row in rows} == {factory.administrator.name}


def test_audit_log_describes_a_replacement(factory, admin_client, entry, replace):
    worker = factory.create_worker()

    replace(entry, workerId=worker.id)

    (record,) = admin_client.get("/admin/audit-log").json()["items"]
    assert record["changes"] == {
        "replacedEntries": {"before": None, "after": 1},
        "worker": {"before": None, "after": worker.full_name},
    }
