import csv
import io

import pytest

SESSION_KEYS = ("fieldId", "costCenterId", "taskId", "date")


@pytest.fixture
def record_entry(factory):
    """Upload one entry in a new session. Keyword arguments go to whichever of the two has them."""

    def upload_entry(quantity="1", **values):
        session_values = {key: values.pop(key) for key in SESSION_KEYS if key in values}
        work_session = factory.build_session(**session_values)
        entry = factory.build_entry(work_session, quantity=quantity, **values)
        factory.upload([work_session], [entry])
        return entry

    return upload_entry


@pytest.fixture
def get_report(admin_client):
    def get_json(path="", **parameters):
        response = admin_client.get(f"/admin/reports/yield{path}", params=parameters)
        return response.raise_for_status().json()

    return get_json


@pytest.fixture
def export_rows(admin_client):
    def read_csv(delimiter=",", **parameters):
        response = admin_client.get("/admin/reports/yield/export.csv", params=parameters)
        text = response.raise_for_status().content.decode("utf-8-sig")
        return list(csv.DictReader(io.StringIO(text, newline=""), delimiter=delimiter))

    return read_csv
