"""A body that is validated from its bytes gets the result that FastAPI's validation would give."""

import json
from datetime import datetime
from uuid import uuid4

from hypothesis import given, settings, strategies

from yieldband.sync.parsing import parse_valid_upload
from yieldband.sync.schemas import UploadRequest

TIME = "2026-03-10T12:00:00.000Z"
ENTRY = {
    **{key: str(uuid4()) for key in ("id", "sessionId", "workerId", "taskId", "unitId")},
    "quantity": "12.5",
    "source": "scale",
    "status": "active",
    "capturedAt": TIME,
    "updatedAt": TIME,
}

numbers = strategies.one_of(
    strategies.integers(1, 10_000),
    strategies.floats(0.001, 10_000),
    strategies.decimals("0.001", "10000").map(str),
)
times = strategies.datetimes(
    datetime.fromisoformat("2000-01-01"),
    datetime.fromisoformat("2100-01-01"),
    timezones=strategies.timezones(),
).map(datetime.isoformat)
ids = strategies.uuids().flatmap(
    lambda value: strategies.sampled_from([str(value), str(value).upper(), value.hex, value.urn])
)
changes = strategies.fixed_dictionaries(
    {},
    optional={
        "workerId": ids,
        "quantity": numbers,
        "tare": numbers | strategies.none(),
        "amount": numbers | strategies.none(),
        "voidReason": strategies.text(strategies.characters(codec="utf-8", min_codepoint=1))
        | strategies.none(),
        "capturedAt": times,
    },
)


@given(changes)
@settings(deadline=None)
def test_both_validations_read_an_entry_alike(change):
    body = json.dumps({"entries": [ENTRY | change]}).encode()

    request = parse_valid_upload(body)

    assert request.entries == UploadRequest.model_validate(json.loads(body)).entries
