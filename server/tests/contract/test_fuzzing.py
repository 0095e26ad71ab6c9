"""Generated valid and invalid requests never cause a server error."""

import schemathesis
from hypothesis import HealthCheck, settings

from tests.contract.operations import APP, Operation

config = schemathesis.Config.from_dict(
    {
        "seed": 1,
        # The test sends real credentials, so generating others would be wasted.
        "generation": {"mode": "all", "with-security-parameters": False},
        "phases": {"coverage": {"enabled": False}},
    }
)
schema = schemathesis.openapi.from_asgi("/openapi.json", APP, config=config)


@schema.parametrize()
@settings(max_examples=20, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_no_request_causes_a_server_error(case, own_company):
    # A random id would end every such request with 404 before the route's own work.
    operation = Operation(case.method.lower(), case.path)
    for name in case.path_parameters or {}:
        if own_id := own_company.record_ids.get(operation.guess_kind(("path", name))):
            case.path_parameters[name] = own_id

    response = case.call(
        headers={"Authorization": own_company.phone_client.headers["Authorization"]},
        cookies=dict(own_company.admin_client.cookies),
    )

    assert response.status_code < 500
