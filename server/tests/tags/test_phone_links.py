from uuid import uuid4

import pytest
from pydantic_core import to_jsonable_python

from tests.queries import read_only_row, read_rows
from yieldband.models import TagLink, Worker

UID = "04A9DBA2853280"


def post_link(client, worker, **values):
    request = {"id": uuid4(), "workerId": worker.id, "kind": "nfc", "value": UID, **values}
    return client.post("/tags/link", json=to_jsonable_python(request))


def get_holder_ids(column="nfc_uid", value=UID):
    return [row.id for row in read_rows(Worker) if getattr(row, column) == value]


def test_free_tag_is_linked_and_recorded(factory, phone_client):
    post_link(phone_client, factory.worker).raise_for_status()

    assert get_holder_ids() == [factory.worker.id]
    assert read_only_row(TagLink).linked_by == factory.supervisor.id


def test_uid_is_stored_without_case_or_separators(factory, phone_client):
    assert (
        post_link(phone_client, factory.worker, value="04:a9:db a2-85:32:80").json()["value"] == UID
    )


@pytest.mark.parametrize(
    ("value", "code"),
    [("08A1B2C3", "random_tag"), ("04A9DBA", "invalid_tag"), ("wristband1", "invalid_tag")],
)
def test_unusable_uid_is_refused(factory, phone_client, value, code):
    assert post_link(phone_client, factory.worker, value=value).json()["code"] == code


def test_tag_in_use_gets_409_with_its_holder(factory, phone_client):
    holder = factory.create_worker(nfc_uid=UID)

    response = post_link(phone_client, factory.worker)

    assert (response.status_code, response.json()["holderId"]) == (409, str(holder.id))
    assert get_holder_ids() == [holder.id]


def test_tag_moves_from_the_expected_holder_and_the_move_is_recorded(factory, phone_client):
    holder = factory.create_worker(nfc_uid=UID)

    post_link(phone_client, factory.worker, expectedHolderId=holder.id)

    assert get_holder_ids() == [factory.worker.id]
    assert read_only_row(TagLink).previous_worker_id == holder.id


def test_both_workers_of_a_move_are_downloaded(factory, phone_client):
    worker, holder = factory.worker, factory.create_worker(nfc_uid=UID)
    since = phone_client.get("/sync/master").json()["nextSince"]

    post_link(phone_client, worker, expectedHolderId=holder.id)

    assert len(phone_client.get("/sync/master", params={"since": since}).json()["workers"]) == 2


def test_short_code_moves_with_its_card(factory, phone_client):
    holder = factory.create_worker(qr_code="card-value", card_code="K7M2")

    post_link(
        phone_client, factory.worker, kind="qr", value="card-value", expectedHolderId=holder.id
    )

    assert get_holder_ids("card_code", "K7M2") == [factory.worker.id]


def test_replaced_tag_is_recorded_as_retired(factory, phone_client):
    post_link(phone_client, factory.create_worker(nfc_uid="04112233"))

    assert [row.value for row in read_rows(TagLink) if row.worker_id is None] == ["04112233"]


def test_repeated_request_does_not_undo_a_later_move(factory, phone_client):
    link_id, later_holder = uuid4(), factory.create_worker()
    post_link(phone_client, factory.worker, id=link_id)
    post_link(phone_client, later_holder, expectedHolderId=factory.worker.id)

    response = post_link(phone_client, factory.worker, id=link_id)

    assert response.status_code == 200
    assert get_holder_ids() == [later_holder.id]


def test_link_to_a_merged_worker_follows_the_merge(factory, phone_client):
    post_link(phone_client, factory.create_worker(merged_into_id=factory.worker.id))

    assert get_holder_ids() == [factory.worker.id]


def test_linking_needs_the_permission(factory, phone_client):
    factory.update(factory.supervisor, can_link_tags=False)

    assert post_link(phone_client, factory.worker).status_code == 403


def test_queued_link_keeps_its_author_when_another_supervisor_sends_it(factory, phone_client):
    next_client = factory.create_phone_client(factory.create_supervisor(can_link_tags=False))

    post_link(next_client, factory.worker, linkedBy=factory.supervisor.id).raise_for_status()

    assert read_only_row(TagLink).linked_by == factory.supervisor.id


def test_author_must_have_signed_in_on_the_phone(factory):
    client = factory.create_phone_client(factory.create_supervisor(can_link_tags=False))

    assert post_link(client, factory.worker, linkedBy=factory.supervisor.id).status_code == 403
