import pytest
from pydantic_core import to_jsonable_python


@pytest.fixture
def read_worker(admin_client):
    return lambda worker: admin_client.get(f"/admin/workers/{worker.id}").json()


@pytest.fixture
def read_history(admin_client):
    return lambda worker: admin_client.get(f"/admin/workers/{worker.id}/history").json()


@pytest.fixture
def patch_worker(admin_client, read_worker):
    def patch_worker(worker, **values):
        body = to_jsonable_python({"updatedAt": read_worker(worker)["updatedAt"], **values})
        return admin_client.patch(f"/admin/workers/{worker.id}", json=body)

    return patch_worker
