from uuid import uuid4

import pytest

from tests.queries import assert_summary_equals_entries, read_only_row, read_rows
from tests.uploads import build_worker_upload, edit_record, get_codes, post_upload
from yieldband.models import Worker, YieldEntry, YieldSummary


@pytest.fixture
def provisional(factory):
    return factory.create_worker(provisional=True)


def merge_worker(admin_client, source, target):
    return admin_client.post(f"/admin/workers/{source.id}/merge", json={"targetId": str(target.id)})


def test_worker_added_in_the_field_is_stored_before_their_entries(
    factory, phone_client, work_session
):
    worker = build_worker_upload(factory)
    entry = factory.build_entry(work_session, workerId=worker["id"])

    response = post_upload(phone_client, [work_session], [entry], [worker])

    assert get_codes(response, "workerResults") == get_codes(response) == [None]


def test_other_phones_download_the_worker_as_provisional(factory, phone_client):
    since = phone_client.get("/sync/master").json()["nextSince"]

    post_upload(phone_client, workers=[build_worker_upload(factory)])

    (worker,) = phone_client.get("/sync/master", params={"since": since}).json()["workers"]
    assert worker["provisional"] is True


def test_sending_a_worker_again_does_not_undo_the_approval(factory, phone_client, admin_client):
    worker = build_worker_upload(factory)
    post_upload(phone_client, workers=[worker])
    admin_client.post(f"/admin/workers/{worker['id']}/approve")

    response = post_upload(phone_client, workers=[worker])

    assert get_codes(response, "workerResults") == [None]
    assert read_only_row(Worker).provisional is False


def test_supervisor_who_never_had_the_linking_permission_cannot_add_a_worker(factory, phone_client):
    supervisor = factory.create_supervisor(can_link_tags=False)
    worker = build_worker_upload(factory, supervisorId=str(supervisor.id))

    response = post_upload(phone_client, workers=[worker])

    assert get_codes(response, "workerResults") == ["permission_denied"]


def test_work_is_stored_after_the_supervisor_lost_the_linking_permission(
    factory, phone_client, admin_client, work_session
):
    worker = build_worker_upload(factory)
    entry = factory.build_entry(work_session, workerId=worker["id"])
    change = {"canLinkTags": False, "updatedAt": factory.supervisor.updated_at.isoformat()}
    admin_client.patch(
        f"/admin/supervisors/{factory.supervisor.id}", json=change
    ).raise_for_status()

    response = post_upload(phone_client, [work_session], [entry], [worker])

    assert get_codes(response, "workerResults") == get_codes(response) == [None]


def test_worker_of_an_unknown_contractor_is_refused(factory, phone_client):
    worker = build_worker_upload(factory, contractorId=str(uuid4()))

    response = post_upload(phone_client, workers=[worker])

    assert get_codes(response, "workerResults") == ["unknown_reference"]


def test_duplicate_national_id_is_stored_but_cannot_be_approved(
    factory, phone_client, admin_client
):
    factory.create_worker(national_id="12345678-5")
    worker = build_worker_upload(factory, nationalId="12345678-5")
    post_upload(phone_client, workers=[worker])

    response = admin_client.post(f"/admin/workers/{worker['id']}/approve")

    assert response.json()["fields"] == {"nationalId": "duplicate_value"}


def test_merge_adds_the_totals_of_both_workers(factory, admin_client, work_session, provisional):
    entries = [
        factory.build_entry(work_session, quantity="2"),
        factory.build_entry(work_session, quantity="3", workerId=provisional.id),
    ]
    factory.upload([work_session], entries)

    merge_worker(admin_client, provisional, factory.worker).raise_for_status()

    assert read_only_row(YieldSummary).quantity == 5
    assert_summary_equals_entries()


def test_merged_entries_get_the_rate_of_the_target(
    factory, admin_client, work_session, provisional
):
    contractor = factory.create_contractor()
    factory.create_rate("1.00")
    factory.create_rate("2.00", contractor_id=contractor.id)
    factory.upload([work_session], [factory.build_entry(work_session, workerId=provisional.id)])

    merge_worker(admin_client, provisional, factory.create_worker(contractor_id=contractor.id))

    assert read_only_row(YieldEntry).payable_amount == 2


def test_entries_and_edits_that_arrive_later_follow_the_merge(
    factory, admin_client, work_session, provisional
):
    earlier, later = (factory.build_entry(work_session, workerId=provisional.id) for _ in range(2))
    factory.upload([work_session], [earlier])
    merge_worker(admin_client, provisional, factory.worker)

    factory.upload([], [edit_record(earlier, quantity="4"), later])

    assert [row.worker_id for row in read_rows(YieldEntry)] == [factory.worker.id] * 2
    assert_summary_equals_entries()


def test_entries_follow_two_merges_in_a_row(factory, admin_client, work_session, provisional):
    second = factory.create_worker(provisional=True)
    merge_worker(admin_client, provisional, second)
    merge_worker(admin_client, second, factory.worker)

    factory.upload([work_session], [factory.build_entry(work_session, workerId=provisional.id)])

    assert read_only_row(YieldEntry).worker_id == factory.worker.id


def test_merge_gives_the_target_the_wristband_from_the_field(factory, admin_client):
    source = factory.create_worker(provisional=True, nfc_uid="04AABBCC")

    response = merge_worker(admin_client, source, factory.create_worker(nfc_uid="04112233"))

    assert response.json()["nfcUid"] == "04AABBCC"


def test_approved_worker_cannot_be_merged_away(factory, admin_client, provisional):
    response = merge_worker(admin_client, factory.worker, provisional)

    assert response.json()["code"] == "worker_not_provisional"


def test_worker_cannot_be_merged_into_themselves(admin_client, provisional):
    assert merge_worker(admin_client, provisional, provisional).status_code == 422
