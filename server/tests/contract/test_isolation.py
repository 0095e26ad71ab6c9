"""No credential opens another kind's routes, and no company reaches another's records."""

import pytest
from fastapi.routing import APIWebSocketRoute, iter_route_contexts
from sqlmodel import SQLModel
from starlette.websockets import WebSocketDisconnect

from tests.contract.operations import APP, OPERATIONS
from tests.queries import run_query

PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /auth/login",
    "POST /admin/login",
    "POST /admin/logout",
    "POST /admin/password-resets",
    "POST /admin/password-links/check",
    "POST /admin/password-links/use",
}
PROTECTED_OPERATIONS = [item for item in OPERATIONS if str(item) not in PUBLIC_OPERATIONS]
WEBSOCKET_PATHS = [
    context.path
    for context in iter_route_contexts(APP.routes)
    if isinstance(context.route, APIWebSocketRoute)
]
# Values that the phone chooses. They are stored as sent, and never used to read another table.
OPAQUE_COLUMNS = {"id", "group_id", "rate_id"}


def read_company_rows(company):
    tables = [table for table in SQLModel.metadata.sorted_tables if "company_id" in table.columns]
    statements = [f"SELECT to_jsonb(company) FROM company WHERE id = '{company.id}'"] + [
        f"""SELECT to_jsonb(row) FROM "{table.name}" AS row WHERE company_id = '{company.id}'"""
        for table in tables
    ]
    return [row for (row,) in run_query(" UNION ALL ".join(statements) + " ORDER BY 1")]


def list_references(rows):
    return {str(value) for row in rows for name, value in row.items() if name not in OPAQUE_COLUMNS}


def build_cross_company_requests(operation, own_ids, foreign_ids):
    """Yield requests with a foreign id in one location each, and last one with none.

    The optional filters of a query are otherwise left out, since they could hide a foreign row.
    """
    locations = operation.list_id_locations()
    no_filters = {
        location: None for location in locations if operation.is_optional_filter(location)
    }
    for location in locations:
        kind = operation.guess_kind(location)
        for foreign_id in [foreign_ids[kind]] if kind in foreign_ids else foreign_ids.values():
            yield operation.build_request_with_ids(own_ids, no_filters | {location: foreign_id})
    yield operation.build_request_with_ids(own_ids, no_filters)


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS, ids=str)
def test_request_without_credentials_gets_401(client, operation):
    assert client.request(**operation.build_request_with_ids({})).status_code == 401


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS, ids=str)
def test_credential_of_the_other_kind_gets_401(own_company, operation):
    is_admin_route = operation.path.startswith("/admin")
    client = own_company.phone_client if is_admin_route else own_company.admin_client

    assert client.request(**operation.build_request_with_ids({})).status_code == 401


@pytest.mark.parametrize("path", WEBSOCKET_PATHS)
@pytest.mark.parametrize("client_name", ["client", "phone_client"])
def test_websocket_needs_an_administrator(request, path, client_name):
    client = request.getfixturevalue(client_name)

    with pytest.raises(WebSocketDisconnect), client.websocket_connect(path) as websocket:
        websocket.receive_text()


@pytest.mark.parametrize("operation", PROTECTED_OPERATIONS, ids=str)
def test_records_of_another_company_stay_out_of_reach(own_company, foreign_company, operation):
    own_ids, foreign_ids = own_company.record_ids, foreign_company.record_ids
    foreign_rows = read_company_rows(foreign_company)
    is_admin_route = operation.path.startswith("/admin")
    client = own_company.admin_client if is_admin_route else own_company.phone_client

    for request in build_cross_company_requests(operation, own_ids, foreign_ids):
        response = client.request(**request)

        secrets = [foreign_company.label, str(foreign_company.id), *foreign_ids.values()]
        assert [
            text for text in secrets if text in response.text and text not in str(request)
        ] == []
        assert response.status_code < 500

    assert read_company_rows(foreign_company) == foreign_rows
    assert not list_references(read_company_rows(own_company)) & set(foreign_ids.values())
