"""Sets the farm up through the back office's write service, which also fills the audit log."""

from base64 import b32encode
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from itertools import count
from random import Random
from uuid import UUID

from sqlmodel import select

from dev.server.seed import farm
from yieldband.field_types import TagKind
from yieldband.master_data.writing import MasterWrite
from yieldband.models import (
    Administrator,
    Contractor,
    CostCenter,
    FarmField,
    Rate,
    Supervisor,
    TagLink,
    Task,
    Unit,
    Worker,
)
from yieldband.workers.cards import ALPHABET, CARD_CODE_LENGTH, QR_CODE_BYTE_COUNT


@dataclass(frozen=True)
class Crew:
    plan: farm.CrewPlan
    supervisor: Supervisor
    contractor_id: UUID | None
    workers: list[Worker]


@dataclass(frozen=True)
class Catalog:
    """Records by the code or name that `farm` uses for them."""

    fields: dict[str, FarmField]
    cost_centers: dict[str, CostCenter]
    contractors: dict[str, Contractor]
    units: dict[str, Unit]
    tasks: dict[str, Task]

    def get_contractor_id(self, name: str | None) -> UUID | None:
        return self.contractors[name].id if name else None


def create_catalog(write: MasterWrite) -> Catalog:
    company_units = write.session.exec(select(Unit).where(Unit.company_id == write.company_id))
    units = {unit.name: unit for unit in company_units}
    return Catalog(
        fields={
            code: write.create(FarmField, {"name": name, "code": code})
            for code, name in farm.FIELD_NAME_BY_CODE.items()
        },
        cost_centers={
            code: write.create(CostCenter, {"name": name, "code": code})
            for code, name in farm.COST_CENTER_NAME_BY_CODE.items()
        },
        contractors={
            name: write.create(Contractor, {"name": name, "tax_id": tax_id})
            for name, tax_id in farm.TAX_ID_BY_CONTRACTOR.items()
        },
        units=units,
        tasks={
            name: write.create(Task, {"name": name, "unit_id": units[plan.unit].id} | plan.settings)
            for name, plan in farm.TASKS.items()
        },
    )


def create_rates(write: MasterWrite, catalog: Catalog, today: date) -> None:
    for plan in farm.RATES:
        values = {
            "task_id": catalog.tasks[plan.task].id,
            "contractor_id": catalog.get_contractor_id(plan.contractor),
            "field_id": catalog.fields[plan.field_code].id if plan.field_code else None,
            "price_per_unit": Decimal(plan.price),
            "currency": "USD",
            "valid_from": today + timedelta(plan.first_day),
            "valid_to": today + timedelta(plan.last_day) if plan.last_day else None,
        }
        write.create(Rate, values)


def build_worker_values(index: int) -> dict[str, object]:
    """The two name lists have coprime lengths, so no full name repeats."""
    random = Random(index)
    first_name = farm.FIRST_NAMES[index % len(farm.FIRST_NAMES)]
    last_name = farm.LAST_NAMES[index % len(farm.LAST_NAMES)]
    national_id = f"{random.randrange(9_000_000, 22_000_000):,}".replace(",", ".")
    return {
        "full_name": f"{first_name} {last_name}",
        "national_id": f"{national_id}-{random.choice('0123456789K')}",
        "employee_code": f"E{1001 + index}",
        "nfc_uid": f"04{random.randbytes(6).hex().upper()}",
        "qr_code": b32encode(random.randbytes(QR_CODE_BYTE_COUNT)).decode().rstrip("="),
        "card_code": "".join(random.choices(ALPHABET, k=CARD_CODE_LENGTH)),
    }


def create_worker(write: MasterWrite, index: int, contractor_id: UUID | None) -> Worker:
    worker = write.create(Worker, build_worker_values(index) | {"contractor_id": contractor_id})
    tags: dict[TagKind, str | None] = {"nfc": worker.nfc_uid, "qr": worker.qr_code}
    write.session.add_all(
        TagLink(
            company_id=write.company_id,
            kind=kind,
            value=value,
            worker_id=worker.id,
            previous_worker_id=None,
            administrator_id=write.administrator.id,
            linked_at=write.timestamp,
        )
        for kind, value in tags.items()
        if value
    )
    return worker


def create_crews(write: MasterWrite, catalog: Catalog, password_hash: str) -> list[Crew]:
    worker_indexes = count()
    crews = []
    for plan in farm.CREWS:
        contractor_id = catalog.get_contractor_id(plan.contractor)
        supervisor_values = {
            "name": plan.supervisor,
            "username": plan.username,
            "password_hash": password_hash,
            "can_link_tags": plan.can_link_tags,
        }
        workers = [
            create_worker(write, next(worker_indexes), contractor_id)
            for _ in range(plan.worker_count)
        ]
        crews.append(
            Crew(plan, write.create(Supervisor, supervisor_values), contractor_id, workers)
        )
    return crews


def create_recent_changes(write: MasterWrite, crews: list[Crew], email_domain: str) -> None:
    """Make the kind of edits that the Activity page shows during a harvest, about a day apart."""
    administrator_values = {
        "name": farm.SECOND_ADMINISTRATOR_NAME,
        "email": f"andres.vidal@{email_domain}",
        "password_hash": write.administrator.password_hash,
    }
    write.timestamp -= timedelta(days=3)
    write.administrator = write.create(Administrator, administrator_values)

    corrected_worker, departed_worker = crews[1].workers[-1], crews[3].workers[-1]
    changes: list[tuple[Worker | Supervisor, dict[str, object]]] = [
        (corrected_worker, {"full_name": f"{corrected_worker.full_name} de la Fuente Irarrázaval"}),
        (crews[2].supervisor, {"can_link_tags": True}),
        (departed_worker, {"active": False}),
    ]
    for record, values in changes:
        write.timestamp += timedelta(hours=23, minutes=17)
        write.update(record, values)
