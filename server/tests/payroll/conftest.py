import pytest

from tests.payroll.office import Office


@pytest.fixture
def office(factory):
    return Office(factory)
