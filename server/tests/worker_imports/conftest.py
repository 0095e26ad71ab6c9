import pytest

from tests.worker_imports.importer import Importer


@pytest.fixture
def importer(admin_client):
    return Importer(admin_client)
