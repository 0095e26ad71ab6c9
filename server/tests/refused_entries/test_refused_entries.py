import json
from uuid import uuid4

from tests.queries import assert_summary_equals_entries, read_only_row, read_rows
from tests.uploads import edit_record, post_upload
from yieldband.models import WorkSession, YieldEntry


def list_refused(admin_client):
    return admin_client.get("/admin/refused-entries").raise_for_status().json()["items"]


def map_entry(admin_client, entry, target):
    path = f"/admin/refused-entries/{entry['id']}/map"
    return admin_client.post(path, json={"targetId": str(target.id)})


def test_office_sees_the_names_that_the_phone_knew(
    factory, phone_client, admin_client, work_session
):
    entry = factory.build_entry(work_session, workerId=uuid4(), knownNames={"worker": "Ana Paz"})

    post_upload(phone_client, [work_session], [entry])

    (refused,) = list_refused(admin_client)
    assert refused["knownNames"]["worker"] == "Ana Paz"
    assert refused["unknownReference"] == {"kind": "worker", "id": entry["workerId"]}


def test_invalid_payload_is_kept_as_sent(factory, phone_client, admin_client, work_session):
    entry = {**factory.build_entry(work_session), "voidReason": "a\x00\ud83d"}

    post_upload(phone_client, [work_session], [entry])

    assert json.loads(list_refused(admin_client)[0]["entryPayload"]) == entry


def test_entry_refused_twice_is_listed_once(factory, phone_client, admin_client, work_session):
    entry = factory.build_entry(work_session, workerId=uuid4())

    post_upload(phone_client, [work_session], [entry])
    post_upload(phone_client, [work_session], [entry])

    assert len(list_refused(admin_client)) == 1


def test_entry_corrected_on_the_phone_leaves_the_list(
    factory, phone_client, admin_client, work_session
):
    entry = factory.build_entry(work_session, quantity="0")
    post_upload(phone_client, [work_session], [entry])

    factory.upload([], [edit_record(entry, quantity="1")])

    assert list_refused(admin_client) == []


def test_mapping_a_worker_stores_all_their_entries(
    factory, phone_client, admin_client, work_session
):
    unknown_id = uuid4()
    entries = [factory.build_entry(work_session, workerId=unknown_id) for _ in range(201)]
    post_upload(phone_client, [work_session], entries[:200])
    post_upload(phone_client, [work_session], entries[200:])

    response = map_entry(admin_client, entries[0], factory.worker)

    assert response.json() == {"storedCount": 201, "remainingCount": 0}
    assert_summary_equals_entries()


def test_mapping_a_field_stores_the_session(factory, phone_client, admin_client):
    work_session = factory.build_session(fieldId=uuid4())
    entry = factory.build_entry(work_session)
    post_upload(phone_client, [work_session], [entry])

    map_entry(admin_client, entry, factory.field)

    assert read_only_row(WorkSession).field_id == factory.field.id


def test_phone_that_sends_a_mapped_entry_again_gets_ok(factory, phone_client, admin_client):
    work_session = factory.build_session(fieldId=uuid4())
    entry = factory.build_entry(work_session)
    post_upload(phone_client, [work_session], [entry])
    map_entry(admin_client, entry, factory.field)

    factory.upload([work_session], [entry])

    assert len(read_rows(YieldEntry)) == 1


def test_second_unknown_reference_is_shown_after_the_first_is_mapped(
    factory, phone_client, admin_client
):
    work_session = factory.build_session(fieldId=uuid4())
    entry = factory.build_entry(work_session, workerId=uuid4())
    post_upload(phone_client, [work_session], [entry])

    map_entry(admin_client, entry, factory.field)

    assert list_refused(admin_client)[0]["code"] == "unknown_worker"


def test_record_that_exists_cannot_be_mapped(factory, phone_client, admin_client, work_session):
    entry = factory.build_entry(work_session, unitId=factory.create_unit().id)
    post_upload(phone_client, [work_session], [entry])

    assert map_entry(admin_client, entry, factory.unit).status_code == 409


def test_task_cannot_be_mapped_to_one_in_another_unit(factory, phone_client, admin_client):
    work_session = factory.build_session(taskId=uuid4())
    entry = factory.build_entry(work_session)
    post_upload(phone_client, [work_session], [entry])
    target = factory.create_task(unit_id=factory.create_unit(name="kg").id)

    assert map_entry(admin_client, entry, target).json()["code"] == "task_unit_differs"


def test_task_is_mapped_to_one_in_the_same_unit(factory, phone_client, admin_client):
    work_session = factory.build_session(taskId=uuid4())
    entry = factory.build_entry(work_session)
    post_upload(phone_client, [work_session], [entry])

    map_entry(admin_client, entry, factory.task)

    assert read_only_row(YieldEntry).task_id == factory.task.id


def test_target_must_be_of_the_same_kind(factory, phone_client, admin_client, work_session):
    entry = factory.build_entry(work_session, workerId=uuid4())
    post_upload(phone_client, [work_session], [entry])

    response = map_entry(admin_client, entry, factory.field)

    assert response.json()["fields"] == {"targetId": "unknown_reference"}


def test_dismissed_entry_leaves_the_list(factory, phone_client, admin_client, work_session):
    entry = factory.build_entry(work_session, quantity="0")
    post_upload(phone_client, [work_session], [entry])

    admin_client.delete(f"/admin/refused-entries/{entry['id']}")

    assert list_refused(admin_client) == []


def test_dismissal_is_audited(factory, phone_client, admin_client, work_session):
    entry = factory.build_entry(work_session, quantity="0", knownNames={"worker": "Ana Paz"})
    post_upload(phone_client, [work_session], [entry])

    admin_client.delete(f"/admin/refused-entries/{entry['id']}")

    (record,) = admin_client.get("/admin/audit-log").json()["items"]
    assert record["changes"]["dismissedRecord"]["after"] == f"Ana Paz ({entry['id']})"
