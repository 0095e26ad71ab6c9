import json
from uuid import uuid4

LATER_TIME = "2026-03-10T13:00:00.000Z"
LATEST_TIME = "2026-03-10T14:00:00.000Z"


def post_upload(client, sessions=(), entries=(), workers=(), params=None):
    """json.dumps, unlike the client's encoder, lets NaN and lone surrogates through."""
    return client.post(
        "/sync/entries",
        params=params,
        content=json.dumps({"sessions": sessions, "entries": entries, "workers": workers}),
        headers={"Content-Type": "application/json"},
    )


def get_codes(response, key="entryResults"):
    """Return each result's error code, or None where it is ok."""
    return [result["code"] for result in response.raise_for_status().json()[key]]


def edit_record(record, updated_at=LATER_TIME, **values):
    return {**record, **values, "updatedAt": updated_at}


def build_worker_upload(factory, **values):
    return {
        "id": str(uuid4()),
        "fullName": "Rosa Quispe",
        "supervisorId": str(factory.supervisor.id),
        **values,
    }
