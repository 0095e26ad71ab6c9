import subprocess
from contextlib import contextmanager

import pytest

from tests.databases import use_temporary_database
from tests.queries import assert_summary_equals_entries, read_rows
from tests.uploads import get_codes, post_upload
from yieldband.models import YieldEntry
from yieldband.settings import DatabaseSettings


def number_request(checkpoint, next_checkpoint):
    return {"checkpoint": checkpoint, "nextCheckpoint": next_checkpoint}


def create_backup():
    command = ["pg_dump", "--format=custom", DatabaseSettings().database_url]
    return subprocess.run(command, check=True, capture_output=True).stdout


@contextmanager
def use_restored_database(backup):
    with use_temporary_database() as url:
        command = ["pg_restore", "--single-transaction", "--dbname", url]
        subprocess.run(command, check=True, input=backup)
        yield


def test_lost_response_does_not_look_like_a_restore(phone_client):
    post_upload(phone_client, params=number_request(0, 1))
    post_upload(phone_client, params=number_request(1, 2))

    assert post_upload(phone_client, params=number_request(1, 3)).status_code == 200


def test_delayed_request_does_not_lower_the_checkpoint(phone_client):
    post_upload(phone_client, params=number_request(0, 2))
    post_upload(phone_client, params=number_request(0, 1))

    assert post_upload(phone_client, params=number_request(2, 3)).status_code == 200


def test_download_advances_the_checkpoint(phone_client):
    phone_client.get("/sync/master", params=number_request(0, 1))

    assert post_upload(phone_client, params=number_request(1, 2)).status_code == 200


@pytest.mark.parametrize("attempt_count", [1, 2])
def test_missing_checkpoint_is_reported_until_the_phone_starts_over(phone_client, attempt_count):
    for attempt in range(attempt_count):
        response = phone_client.get("/sync/master", params=number_request(5, 6 + attempt))

    assert (response.status_code, response.json()["code"]) == (409, "server_restored")


def test_phone_refills_a_database_restored_from_a_backup(factory, phone_client, work_session):
    entries = [factory.build_entry(work_session) for _ in range(2)]
    post_upload(phone_client, [work_session], entries[:1], params=number_request(0, 1))
    backup = create_backup()
    post_upload(phone_client, [work_session], entries[1:], params=number_request(1, 2))

    with use_restored_database(backup):
        refusal = phone_client.get("/sync/master", params=number_request(2, 3))
        resend = post_upload(phone_client, [work_session], entries, params=number_request(0, 4))

        assert refusal.json()["code"] == "server_restored"
        assert get_codes(resend) == [None, None]
        assert len(read_rows(YieldEntry)) == 2
        assert_summary_equals_entries()
