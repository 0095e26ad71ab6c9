from uuid import uuid4

from pydantic_core import to_jsonable_python

from tests.factories import WORK_DATE


def post_correction(client, path, entries, **values):
    """`entries` are upload JSON or report rows."""
    entry_ids = [entry["id"] for entry in entries]
    request = {"requestId": uuid4(), "reason": "Checked on paper", "entryIds": entry_ids, **values}
    return client.post(f"/admin/corrections/{path}", json=to_jsonable_python(request))


def build_tally_row(factory, **values):
    return {
        "workerId": factory.worker.id,
        "date": WORK_DATE,
        "fieldId": factory.field.id,
        "costCenterId": factory.cost_center.id,
        "taskId": factory.task.id,
        "quantity": "1",
        **values,
    }


def post_tally(client, rows, **values):
    request = {"requestId": uuid4(), "reason": "Paper tally", "entries": rows, **values}
    return client.post("/admin/corrections/additions", json=to_jsonable_python(request))
