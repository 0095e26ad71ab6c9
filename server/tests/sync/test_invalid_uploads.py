from decimal import Decimal
from uuid import uuid4

import pytest

from tests.queries import read_only_row, read_rows
from tests.uploads import get_codes, post_upload
from yieldband.models import YieldEntry


def test_one_bad_entry_in_200_fails_alone(factory, phone_client, work_session):
    entries = [factory.build_entry(work_session) for _ in range(200)]
    entries[57]["quantity"] = "-1"

    response = post_upload(phone_client, [work_session], entries)

    assert get_codes(response) == [None] * 57 + ["invalid_record"] + [None] * 142
    assert len(read_rows(YieldEntry)) == 199


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("quantity", "0"),
        ("quantity", "0.0004"),
        ("quantity", "10000.0005"),
        ("quantity", "1e999999"),
        ("quantity", "NaN"),
        ("quantity", float("nan")),
        ("quantity", float("inf")),
        ("amount", "1e40"),
        ("voidReason", "a\x00b"),
        ("voidReason", "\ud83d"),
        ("voidReason", "x" * 501),
        ("workerId", "\x00" * 36),
        ("workerId", "\ud83d"),
        ("capturedAt", "2026-02-30T12:00:00Z"),
        ("capturedAt", "2026-03-10T12:00:00"),
        ("updatedAt", "9999-12-31T23:59:59-12:00"),
        ("status", "deleted"),
    ],
    ids=lambda value: ascii(value)[:30],
)
def test_bad_value_fails_alone_and_is_named(factory, phone_client, work_session, field, value):
    entries = [
        {**factory.build_entry(work_session), field: value},
        factory.build_entry(work_session),
    ]

    response = post_upload(phone_client, [work_session], entries)

    assert get_codes(response) == ["invalid_record", None]
    assert field in response.json()["entryResults"][0]["message"]


@pytest.mark.parametrize("item", [None, 7, "text", [], {}, {"id": 7}, {"id": "x"}])
def test_item_without_an_id_fails_alone(factory, phone_client, work_session, item):
    response = post_upload(phone_client, [work_session], [item, factory.build_entry(work_session)])

    assert get_codes(response) == ["invalid_record", None]
    assert response.json()["entryResults"][0]["id"] is None


@pytest.mark.parametrize(
    ("sent", "stored"), [("0.0005", "0.001"), ("10000.0004", "10000"), ("1E+3", "1000")]
)
def test_quantity_is_rounded_before_its_range_is_checked(factory, work_session, sent, stored):
    factory.upload([work_session], [factory.build_entry(work_session, quantity=sent)])

    assert read_only_row(YieldEntry).quantity == Decimal(stored)


def test_repeated_id_fails_alone(factory, phone_client, work_session):
    entry = factory.build_entry(work_session)

    response = post_upload(phone_client, [work_session], [entry, entry])

    assert get_codes(response) == [None, "duplicate_id"]


@pytest.mark.parametrize(
    ("field", "code"),
    [
        ("sessionId", "unknown_session"),
        ("workerId", "unknown_worker"),
        ("taskId", "task_mismatch"),
        ("unitId", "unknown_unit"),
    ],
)
def test_unknown_reference_is_refused(factory, phone_client, work_session, field, code):
    entry = factory.build_entry(work_session, **{field: uuid4()})

    assert get_codes(post_upload(phone_client, [work_session], [entry])) == [code]


def test_batch_of_201_is_refused_whole(factory, phone_client, work_session):
    entries = [factory.build_entry(work_session) for _ in range(201)]

    response = post_upload(phone_client, [work_session], entries)

    assert response.status_code == 422
    assert response.json()["fields"] == {"entries": "too_long"}
