from datetime import date
from uuid import uuid4

import pytest

EDIT_TIME = "2026-03-10T13:00:00.000Z"


def get_ids(entries):
    return [entry["id"] for entry in entries]


def test_entries_are_ordered_by_work_date_before_capture_time(record_entry, get_report):
    morning = record_entry(capturedAt="2026-03-10T08:00:00.000Z")
    backdated = record_entry(date=date(2026, 3, 9), capturedAt="2026-03-10T20:00:00.000Z")
    noon = record_entry(capturedAt="2026-03-10T12:00:00.000Z")

    assert get_ids(get_report("/entries")["items"]) == get_ids([noon, morning, backdated])


def test_pages_cover_entries_with_equal_times_exactly_once(record_entry, get_report):
    entries = [record_entry(date=date(2026, 3, day)) for day in (9, 9, 9, 10, 10, 10)]

    pages = [get_report("/entries", limit=2)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(get_report("/entries", limit=2, cursor=cursor))

    assert len(pages) == 3
    assert sorted(item["id"] for page in pages for item in page["items"]) == sorted(
        get_ids(entries)
    )


def test_a_new_entry_does_not_shift_the_next_page(record_entry, get_report):
    older = record_entry(date=date(2026, 3, 8))
    record_entry(date=date(2026, 3, 9))
    cursor = get_report("/entries", limit=1)["nextCursor"]
    record_entry(date=date(2026, 3, 10))

    assert get_ids(get_report("/entries", cursor=cursor)["items"]) == [older["id"]]


@pytest.mark.parametrize("query", ["cursor=0", "cursor=a_b_c", "limit=0", "limit=501"])
def test_invalid_paging_is_refused(admin_client, query):
    response = admin_client.get(f"/admin/reports/yield/entries?{query}")

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


@pytest.mark.parametrize("kind", ["unpriced", "voided"])
def test_kind_selects_its_entries(factory, get_report, record_entry, kind):
    factory.create_rate()
    record_entry()
    work_session = factory.build_session(taskId=factory.create_task().id)
    entries = {
        "unpriced": factory.build_entry(work_session),
        "voided": factory.build_entry(work_session, status="voided", voidReason="Spilled"),
    }
    factory.upload([work_session], list(entries.values()))

    assert get_ids(get_report("/entries", kind=kind)["items"]) == [entries[kind]["id"]]


def test_a_weighed_entry_shows_its_gross_and_tare(record_entry, get_report):
    record_entry("20", source="scale", grossWeight="20.5", tare="0.5")

    [item] = get_report("/entries")["items"]

    assert (item["source"], item["grossWeight"], item["tare"]) == ("scale", "20.500", "0.500")


def test_a_quantity_changed_before_the_first_sync_is_an_edit(record_entry, get_report):
    record_entry("10", originalQuantity="12")

    assert get_report("/entries")["items"][0]["isEdited"]


def test_a_void_is_not_an_edit(factory, record_entry, get_report):
    entry = record_entry()
    factory.upload(
        [], [entry | {"status": "voided", "voidReason": "Spilled", "updatedAt": EDIT_TIME}]
    )

    assert not get_report("/entries")["items"][0]["isEdited"]


def test_a_moved_entry_keeps_its_earlier_worker_and_field(factory, record_entry, get_report):
    entry = record_entry()
    work_session = factory.build_session(fieldId=factory.create_field().id)
    move = {"sessionId": work_session["id"], "workerId": str(factory.create_worker().id)}
    factory.upload([work_session], [entry | move | {"updatedAt": EDIT_TIME}])

    detail = get_report(f"/entries/{entry['id']}")

    [version] = detail["earlierVersions"]
    assert (version["workerName"], version["fieldName"]) == (
        factory.worker.full_name,
        factory.field.name,
    )
    assert detail["entry"]["isEdited"]


def test_a_share_lists_its_whole_group(factory, record_entry, get_report):
    group_id = uuid4()
    shares = [record_entry(groupId=group_id, workerId=factory.create_worker().id) for _ in range(2)]
    record_entry()

    group_entries = get_report(f"/entries/{shares[0]['id']}")["groupEntries"]

    assert set(get_ids(group_entries)) == set(get_ids(shares))


def test_another_company_cannot_read_an_entry(record_entry, other_factory):
    entry = record_entry()

    response = other_factory.create_admin_client().get(
        f"/admin/reports/yield/entries/{entry['id']}"
    )

    assert response.status_code == 404
