import pytest
from sqlmodel import select

from yieldband.models import AuditLog

UID = "04A1B2C3D4E580"


@pytest.mark.parametrize(
    "typed_uid", ["04a1b2c3d4e580", "04:A1:B2:C3:D4:E5:80", " 04 a1 b2 c3-d4-e5-80\r\n"]
)
def test_a_uid_is_accepted_in_any_case_and_with_separators(factory, patch_worker, typed_uid):
    assert patch_worker(factory.worker, nfcUid=typed_uid).json()["nfcUid"] == UID


@pytest.mark.parametrize("typed_uid", ["3685287048", "0012345678", "219.43400", "219,43400"])
def test_a_uid_that_could_be_decimal_is_refused(factory, patch_worker, typed_uid):
    response = patch_worker(factory.worker, nfcUid=typed_uid)

    assert response.json()["fields"] == {"nfcUid": "ambiguous_tag"}


def test_a_uid_of_digits_is_accepted_as_separated_bytes(factory, patch_worker):
    assert patch_worker(factory.worker, nfcUid="04:12:34:56").json()["nfcUid"] == "04123456"


def test_an_unchanged_uid_of_digits_does_not_block_an_edit(factory, patch_worker):
    worker = factory.create_worker(nfc_uid="04123456")

    assert patch_worker(worker, fullName="Rosa", nfcUid="04123456").status_code == 200


def test_an_invalid_uid_is_refused_at_its_field(factory, patch_worker):
    assert patch_worker(factory.worker, nfcUid="04A1").json()["fields"] == {"nfcUid": "invalid_tag"}


def test_a_tag_in_use_is_refused_and_names_its_holder(factory, patch_worker):
    factory.create_worker(full_name="Rosa Quispe", nfc_uid=UID)

    response = patch_worker(factory.worker, nfcUid=UID)

    assert (response.status_code, response.json()["holderName"]) == (409, "Rosa Quispe")


def test_a_new_worker_with_a_tag_in_use_is_not_created(factory, admin_client):
    factory.create_worker(nfc_uid=UID)

    admin_client.post("/admin/workers", json={"fullName": "Mateo", "nfcUid": UID})

    assert admin_client.get("/admin/workers").json()["totalCount"] == 1


def test_a_tag_moves_from_its_expected_holder(factory, patch_worker, read_worker):
    holder = factory.create_worker(nfc_uid=UID)

    patch_worker(factory.worker, nfcUid=UID, expectedHolderId=holder.id)

    assert (read_worker(holder)["nfcUid"], read_worker(factory.worker)["nfcUid"]) == (None, UID)


def test_a_move_is_audited_for_both_workers(factory, patch_worker, session):
    holder = factory.create_worker(nfc_uid=UID)

    patch_worker(factory.worker, nfcUid=UID, expectedHolderId=holder.id)

    assert {log.record_id: log.changes for log in session.exec(select(AuditLog))} == {
        holder.id: {"nfcUid": {"before": UID, "after": None}},
        factory.worker.id: {"nfcUid": {"before": None, "after": UID}},
    }


def test_a_move_appears_in_the_history_of_the_previous_holder(factory, patch_worker, read_history):
    holder = factory.create_worker(nfc_uid=UID)

    patch_worker(factory.worker, nfcUid=UID, expectedHolderId=holder.id)

    [event] = read_history(holder)["tags"]
    assert (event["previousWorkerName"], event["workerName"], event["authorName"]) == (
        holder.full_name,
        factory.worker.full_name,
        factory.administrator.name,
    )


def test_a_null_tag_retires_it(factory, patch_worker):
    assert patch_worker(factory.create_worker(nfc_uid=UID), nfcUid=None).json()["nfcUid"] is None


def test_both_tags_can_be_given_to_a_new_worker(admin_client):
    tags = {"nfcUid": UID, "qrCode": "printed-elsewhere"}

    worker = admin_client.post("/admin/workers", json={"fullName": "Rosa", **tags}).json()

    assert worker.items() >= tags.items()
