from datetime import UTC, datetime, timedelta
from uuid import uuid4

from tests.clocking import build_shift, post_clock_events
from tests.correcting import post_correction
from tests.factories import WORK_DATE
from tests.payroll.office import Office
from tests.uploads import edit_record, post_upload
from yieldband.pricing.contractor_history import change_worker_contractor

UPDATED_AT = datetime(2026, 1, 1, tzinfo=UTC)


def create_master_data(factory, label):
    """Create one record of each kind, with `label` in its name and UPDATED_AT as its version."""
    contractor = factory.create_contractor()
    change_worker_contractor(factory.session, factory.worker, contractor.id, WORK_DATE)
    records = {
        "administrator": factory.administrator,
        "supervisor": factory.supervisor,
        "field": factory.field,
        "costCenter": factory.cost_center,
        "contractor": contractor,
        "unit": factory.unit,
        "task": factory.task,
        "rate": factory.create_rate("1.25", contractor_id=contractor.id),
        "worker": factory.create_worker(provisional=True, national_id=label, qr_code=label),
        "target": factory.worker,
    }
    for record in [factory.company, *records.values()]:
        name = f"{label} {uuid4().hex[:6]}"
        factory.update(record, name=name, full_name=name, updated_at=UPDATED_AT)
    return records


def create_payroll_records(factory, label, contractor):
    """Close the period before WORK_DATE with a bonus in it, and open the period of WORK_DATE."""
    office = Office(factory)
    day_before = WORK_DATE - timedelta(days=1)
    records = {
        "wageRule": office.create_wage_rule(),
        "commission": office.create_commission(contractor, "5"),
        "extraPay": office.add_bonus("5", workDate=day_before, reason=label),
        "payPeriod": office.create_period((WORK_DATE, WORK_DATE)),
    }
    office.close(office.create_period((day_before, day_before)))
    return {kind: record["id"] for kind, record in records.items()}


def populate_company(factory, label):
    """Give the company master data, work and history. Return an id for each kind of record."""
    records = create_master_data(factory, label)
    ids = {kind: str(record.id) for kind, record in records.items()}
    ids |= create_payroll_records(factory, label, records["contractor"])
    phone = factory.create_phone_client(device_id=f"{label}-phone")
    work_session = factory.build_session()
    entry = factory.build_entry(work_session, quantity="12", groupId=uuid4())
    unpriced = factory.build_entry(work_session, quantity="3", workerId=ids["worker"])
    voided = factory.build_entry(work_session, status="voided", voidReason=label)
    refused = factory.build_entry(work_session, workerId=uuid4(), knownNames={"worker": label})
    post_upload(phone, [work_session], [entry, unpriced, voided, refused]).raise_for_status()
    post_upload(phone, entries=[edit_record(entry, quantity="10")]).raise_for_status()
    post_clock_events(phone, build_shift(factory, 6, 14)).raise_for_status()
    link = {"id": str(uuid4()), "workerId": ids["target"], "kind": "nfc", "value": "04A9DBA2"}
    phone.post("/tags/link", json=link).raise_for_status()
    office = factory.create_admin_client()
    office.post("/admin/fields", json={"name": label, "code": label}).raise_for_status()
    correction = post_correction(office, "exclusions", [entry], reason=label).json()
    post_correction(office, "restorations", [entry], reason=label).raise_for_status()
    return ids | {
        "correction": correction["id"],
        "device": f"{label}-phone",
        "session": work_session["id"],
        "entry": entry["id"],
        "group": entry["groupId"],
        "refusedEntry": refused["id"],
        "tagLink": link["id"],
    }
