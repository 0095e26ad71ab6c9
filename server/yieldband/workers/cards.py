"""QR cards. A card has an unguessable QR value, and a short code for the phone's search."""

import secrets
from base64 import b32encode
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, text
from sqlmodel import Session, col, func, select

from yieldband.companies.locking import begin_master_write
from yieldband.master_data.listing import ListParameters
from yieldband.master_data.writing import MasterWrite
from yieldband.models import Worker, WorkerImportRow
from yieldband.tags.linking import unlink_tag
from yieldband.workers.queries import WORKERS, build_filter_conditions
from yieldband.workers.schemas import CardBatch, CardSelection, WorkerFilters
from yieldband.workers.tags import get_author

# Without 0, 1, I, L, O and U, which are misread on a worn card.
ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
CARD_CODE_LENGTH = 6
# 28 characters in base 32, which still fit a version 2 QR symbol at error correction level Q.
QR_CODE_BYTE_COUNT = 17

# One statement, because the company stays locked while a whole season's crew gets cards.
ISSUE_CARDS = text("""
    WITH issued AS (
        UPDATE worker
        SET qr_code = card.qr_code, card_code = card.card_code, updated_at = :updated_at
        FROM unnest(
            CAST(:worker_ids AS uuid[]), CAST(:qr_codes AS text[]), CAST(:card_codes AS text[])
        ) AS card(worker_id, qr_code, card_code)
        WHERE worker.id = card.worker_id
        RETURNING worker.*
    ),
    linked AS (
        INSERT INTO tag_link (id, company_id, administrator_id, kind, value, worker_id, linked_at)
        SELECT gen_random_uuid(), company_id, :administrator_id, 'qr', qr_code, id, updated_at
        FROM issued
    )
    INSERT INTO audit_log (
        id, company_id, administrator_id, record_type, record_id, record_name, action, changes,
        created_at
    )
    SELECT gen_random_uuid(), company_id, :administrator_id, 'worker', id, full_name, 'updated',
        jsonb_build_object('cardCode', jsonb_build_object('before', NULL, 'after', card_code)),
        updated_at
    FROM issued
""")


def generate_qr_code() -> str:
    return b32encode(secrets.token_bytes(QR_CODE_BYTE_COUNT)).decode().rstrip("=")


def generate_card_code() -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(CARD_CODE_LENGTH))


def generate_card_codes(session: Session, company_id: UUID, count: int) -> set[str]:
    used_codes = set(session.exec(select(Worker.card_code).where(Worker.company_id == company_id)))
    codes: set[str] = set()
    while len(codes) < count:
        if (code := generate_card_code()) not in used_codes:
            codes.add(code)
    return codes


def issue_cards(write: MasterWrite, worker_ids: Sequence[UUID]) -> None:
    """Give each worker, who must have none, a card, with its tag link and audit record."""
    session = write.session
    parameters = {
        "worker_ids": list(worker_ids),
        "qr_codes": [generate_qr_code() for _ in worker_ids],
        "card_codes": list(generate_card_codes(session, write.company_id, len(worker_ids))),
        "administrator_id": write.administrator.id,
        # Later than the retirement of a previous card, so that the history keeps their order.
        "updated_at": begin_master_write(session, write.company_id),
    }
    session.flush()
    session.connection().execute(ISSUE_CARDS, parameters)


def replace_card(write: MasterWrite, worker: Worker) -> None:
    with write.audit(worker):
        unlink_tag(write.session, worker, "qr", author=get_author(write))
    issue_cards(write, [worker.id])


def build_selection_conditions(
    company_id: UUID, selection: CardSelection
) -> list[ColumnElement[bool]]:
    conditions = build_filter_conditions(WorkerFilters(contractor_id=selection.contractor_id))
    if selection.worker_ids is not None:
        conditions.append(col(Worker.id).in_(selection.worker_ids))
    if selection.import_id is not None:
        added_ids = select(WorkerImportRow.worker_id).filter_by(
            import_id=selection.import_id, outcome="new"
        )
        conditions.append(col(Worker.id).in_(added_ids))
    return [col(Worker.company_id) == company_id, col(Worker.active).is_(True), *conditions]


def issue_missing_cards(write: MasterWrite, selection: CardSelection) -> int:
    conditions = build_selection_conditions(write.company_id, selection)
    statement = select(Worker.id).where(*conditions, col(Worker.qr_code).is_(None))
    worker_ids = write.session.exec(statement).all()
    issue_cards(write, worker_ids)
    return len(worker_ids)


def find_cards(
    session: Session, company_id: UUID, selection: CardSelection, parameters: ListParameters
) -> CardBatch:
    conditions = build_selection_conditions(company_id, selection)
    has_card = col(Worker.qr_code).is_not(None)
    cards = WORKERS.list_records(session, company_id, parameters, *conditions, has_card)
    missing_card_count = session.exec(select(func.count()).where(*conditions, ~has_card)).one()
    return CardBatch(**dict(cards), missing_card_count=missing_card_count)
