from uuid import uuid4

from tests.queries import read_only_row
from tests.uploads import LATER_TIME, edit_record, get_codes, post_upload
from yieldband.models import WorkSession


def test_closing_a_session_updates_it(factory, work_session):
    factory.upload([work_session], [])

    factory.upload([edit_record(work_session, status="closed", closedAt=LATER_TIME)], [])

    assert read_only_row(WorkSession).status == "closed"


def test_delayed_older_version_does_not_reopen_a_session(factory, work_session):
    factory.upload([edit_record(work_session, status="closed")], [])

    factory.upload([work_session], [])

    assert read_only_row(WorkSession).status == "closed"


def test_date_of_a_session_cannot_change(factory, phone_client, work_session):
    factory.upload([work_session], [])

    response = post_upload(phone_client, [edit_record(work_session, date="2026-03-11")])

    assert get_codes(response, "sessionResults") == ["session_changed"]


def test_another_device_cannot_change_a_session(factory, work_session):
    factory.upload([work_session], [])
    other_phone = factory.create_phone_client(device_id="phone-2")

    response = post_upload(other_phone, [edit_record(work_session, status="closed")])

    assert get_codes(response, "sessionResults") == ["owned_by_other_device"]


def test_entry_inherits_the_refusal_of_its_session(factory, phone_client):
    work_session = factory.build_session(fieldId=uuid4())

    response = post_upload(phone_client, [work_session], [factory.build_entry(work_session)])

    assert get_codes(response) == ["unknown_field"]


def test_unknown_contractor_filter_is_dropped(factory):
    factory.upload([factory.build_session(contractorFilter=uuid4())], [])

    assert read_only_row(WorkSession).contractor_filter is None
