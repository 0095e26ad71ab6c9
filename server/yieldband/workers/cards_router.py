from uuid import UUID

from fastapi import APIRouter

from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.database import DatabaseSession
from yieldband.master_data.listing import ListQuery
from yieldband.master_data.writing import MasterWrite
from yieldband.workers import cards
from yieldband.workers.queries import WORKERS
from yieldband.workers.schemas import (
    CardBatch,
    CardReplacement,
    CardSelection,
    IssuedCards,
    WorkerDetail,
)
from yieldband.workers.service import get_editable_worker

router = APIRouter(prefix="/admin", tags=["cards"])


@router.post("/cards/search")
def find_cards(
    selection: CardSelection,
    parameters: ListQuery,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> CardBatch:
    """Changes nothing. It is a POST because a selection's ids may not fit in a URL."""
    return cards.find_cards(session, administrator.company_id, selection, parameters)


@router.post("/cards")
def issue_missing_cards(
    selection: CardSelection, administrator: CurrentAdministrator, session: DatabaseSession
) -> IssuedCards:
    """Give a card to each selected worker who has none. Existing cards stay valid."""
    issued_count = cards.issue_missing_cards(MasterWrite(session, administrator), selection)
    session.commit()
    return IssuedCards(issued_count=issued_count)


@router.post("/workers/{id}/card")
def replace_card(
    id: UUID,
    request: CardReplacement,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> WorkerDetail:
    """Give the worker a new card, and retire their previous one."""
    write = MasterWrite(session, administrator)
    cards.replace_card(write, get_editable_worker(write, id, request.updated_at))
    session.commit()
    return WORKERS.get_record(session, administrator.company_id, id)
