from sqlmodel import select

from yieldband.master_data.writing import MasterWrite
from yieldband.models import AuditLog


def log_update(factory, record, **values):
    MasterWrite(factory.session, factory.administrator).update(record, values)
    return factory.session.exec(select(AuditLog)).one()


def test_an_update_logs_only_the_changed_fields(factory):
    cost_center = factory.create_cost_center(name="Harvest", code="H1")

    log = log_update(factory, cost_center, name="Pruning", code="H1")

    assert (log.record_type, log.record_name) == ("costCenter", "Pruning")
    assert log.changes == {"name": {"before": "Harvest", "after": "Pruning"}}


def test_a_reference_is_logged_by_name(factory):
    contractor = factory.create_contractor(name="Valle Verde")

    log = log_update(factory, factory.worker, contractor_id=contractor.id)

    assert log.changes == {"contractor": {"before": None, "after": "Valle Verde"}}


def test_a_password_hash_is_not_logged(factory):
    log = log_update(factory, factory.supervisor, password_hash="new hash")

    assert log.changes == {"password": {"before": None, "after": None}}
