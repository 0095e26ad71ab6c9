"""QR cards. A card has an unguessable QR value, and a short code for the phone's search."""

import secrets
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import Session, col, func, select

from yieldband.companies.locking import begin_master_write
from yieldband.master_data.audit import describe_changes
from yieldband.master_data.listing import ListParameters
from yieldband.master_data.writing import MasterWrite
from yieldband.models import Worker
from yieldband.tags.linking import build_link, set_tag, unlink_tag
from yieldband.workers.queries import WORKERS, build_filter_conditions
from yieldband.workers.schemas import CardBatch, CardSelection, WorkerFilters
from yieldband.workers.tags import get_author

# Without 0, 1, I, L, O and U, which are misread on a worn card.
ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
CARD_CODE_LENGTH = 6
# 137 bits, which still fit a version 2 QR symbol at error correction level Q.
QR_CODE_LENGTH = 28


def generate_code(length: int) -> str:
    return "".join(secrets.SystemRandom().choices(ALPHABET, k=length))


def generate_card_codes(session: Session, company_id: UUID, count: int) -> set[str]:
    used_codes = set(session.exec(select(Worker.card_code).where(Worker.company_id == company_id)))
    codes: set[str] = set()
    while len(codes) < count:
        if (code := generate_code(CARD_CODE_LENGTH)) not in used_codes:
            codes.add(code)
    return codes


def issue_cards(write: MasterWrite, workers: Sequence[Worker]) -> None:
    """Give each worker, who must have none, a card. The number of queries is constant."""
    session, author = write.session, get_author(write)
    card_codes = generate_card_codes(session, write.company_id, len(workers))
    updated_at = begin_master_write(session, write.company_id)
    for worker, card_code in zip(workers, card_codes, strict=True):
        qr_code = generate_code(QR_CODE_LENGTH)
        set_tag(worker, "qr", qr_code, card_code)
        worker.updated_at = updated_at
        session.add(
            build_link(worker, "qr", qr_code, author, worker_id=worker.id, previous_worker_id=None)
        )
        write.log(worker, "updated", describe_changes(session, {}, {"card_code": card_code}))


def replace_card(write: MasterWrite, worker: Worker) -> None:
    with write.audit(worker):
        unlink_tag(write.session, worker, "qr", author=get_author(write))
    issue_cards(write, [worker])


def build_selection_conditions(
    company_id: UUID, selection: CardSelection
) -> list[ColumnElement[bool]]:
    conditions = build_filter_conditions(WorkerFilters(contractor_id=selection.contractor_id))
    if selection.worker_ids is not None:
        conditions.append(col(Worker.id).in_(selection.worker_ids))
    return [col(Worker.company_id) == company_id, col(Worker.active).is_(True), *conditions]


def issue_missing_cards(write: MasterWrite, selection: CardSelection) -> int:
    conditions = build_selection_conditions(write.company_id, selection)
    statement = select(Worker).where(*conditions, col(Worker.qr_code).is_(None))
    workers = write.session.exec(statement).all()
    issue_cards(write, workers)
    return len(workers)


def find_cards(
    session: Session, company_id: UUID, selection: CardSelection, parameters: ListParameters
) -> CardBatch:
    conditions = build_selection_conditions(company_id, selection)
    has_card = col(Worker.qr_code).is_not(None)
    cards = WORKERS.list_records(session, company_id, parameters, *conditions, has_card)
    missing_card_count = session.exec(select(func.count()).where(*conditions, ~has_card)).one()
    return CardBatch(**dict(cards), missing_card_count=missing_card_count)
