"""Generated valid and invalid requests never cause a server error."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings

from tests.contract.operations import Operation
from tests.populated_company import populate_company
from yieldband.application import create_app

config = schemathesis.Config.from_dict(
    {"seed": 1, "generation": {"mode": "all"}, "phases": {"coverage": {"enabled": False}}}
)
schema = schemathesis.openapi.from_asgi("/openapi.json", create_app(), config=config)


@pytest.fixture
def own_ids(factory):
    return populate_company(factory, "own")


@schema.parametrize()
@settings(max_examples=20, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_no_request_causes_a_server_error(case, own_ids, admin_client, phone_client):
    # A random id would end every such request with 404 before the route's own work.
    operation = Operation(case.method.lower(), case.path)
    for name in case.path_parameters or {}:
        if own_id := own_ids.get(operation.guess_kind(("path", name))):
            case.path_parameters[name] = own_id

    response = case.call(
        headers={"Authorization": phone_client.headers["Authorization"]},
        cookies=dict(admin_client.cookies),
    )

    assert response.status_code < 500
