from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from tests.queries import assert_summary_equals_entries, read_only_row, read_rows
from tests.uploads import edit_record, get_codes, post_upload
from yieldband.companies import locking
from yieldband.database import POOL_SIZE, open_session
from yieldband.models import YieldEntry, YieldSummary


@pytest.fixture
def locked_company(factory, phone_client, work_session, monkeypatch):
    monkeypatch.setattr(locking, "UPLOAD_LOCK_TIMEOUT", "20ms")
    with open_session() as writer:
        locking.lock_company(writer, factory.company.id)
        yield


def run_together(function, arguments):
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(function, arguments))


def test_retries_beside_the_original_count_once(factory, phone_client, work_session):
    entries = [factory.build_entry(work_session) for _ in range(20)]
    factory.upload([work_session], entries)
    edits = [edit_record(entry, quantity="2") for entry in entries]

    responses = run_together(lambda batch: post_upload(phone_client, entries=batch), [edits] * 6)

    assert all(get_codes(response) == [None] * 20 for response in responses)
    assert read_only_row(YieldSummary).quantity == 40


def test_more_uploads_than_connections_all_succeed(factory, client):
    def upload(phone):
        authorization, work_session, entry = phone
        request = {"sessions": [work_session], "entries": [entry]}
        return client.post("/sync/entries", json=request, headers={"Authorization": authorization})

    phones = []
    for index in range(POOL_SIZE * 5):
        headers = factory.create_phone_client(device_id=f"phone-{index}").headers
        work_session = factory.build_session()
        phones.append((headers["Authorization"], work_session, factory.build_entry(work_session)))

    responses = run_together(upload, phones)

    assert [get_codes(response) for response in responses] == [[None]] * len(phones)
    assert_summary_equals_entries()


def test_upload_that_waits_for_the_company_lock_gets_503(phone_client, locked_company):
    response = post_upload(phone_client)

    assert (response.status_code, response.json()["code"]) == (503, "server_busy")


def test_company_lock_does_not_block_another_company(other_factory, locked_company):
    assert post_upload(other_factory.phone_client).status_code == 200


def test_failed_commit_is_not_acknowledged(factory, phone_client, work_session, monkeypatch):
    entry = factory.build_entry(work_session)

    def fail_commit(_):
        raise OperationalError("COMMIT", None, ConnectionError())

    monkeypatch.setattr(Session, "commit", fail_commit)

    assert post_upload(phone_client, [work_session], [entry]).status_code == 503
    assert read_rows(YieldEntry) == []
