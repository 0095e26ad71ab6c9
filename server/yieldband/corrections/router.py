from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlmodel import Session

from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.corrections import service
from yieldband.corrections.queries import read_correction
from yieldband.corrections.schemas import (
    AdditionRequest,
    CorrectionDetail,
    ReplacementRequest,
    SelectionRequest,
)
from yieldband.database import DatabaseSession
from yieldband.live.publisher import publish_change
from yieldband.models import Administrator

router = APIRouter(prefix="/admin/corrections", tags=["corrections"])


def commit_correction(session: Session, administrator: Administrator) -> None:
    session.commit()
    publish_change(administrator.company_id)


@router.get("/{id}")
def get_correction(
    id: UUID, administrator: CurrentAdministrator, session: DatabaseSession
) -> CorrectionDetail:
    return read_correction(session, administrator.company_id, id)


@router.post("/additions", status_code=HTTPStatus.NO_CONTENT)
def add_tally(
    request: AdditionRequest, administrator: CurrentAdministrator, session: DatabaseSession
) -> None:
    """Add entries that no phone has, such as those of a paper tally."""
    service.make_correction(session, administrator, "addition", request, service.add_tally)
    commit_correction(session, administrator)


@router.post("/exclusions", status_code=HTTPStatus.NO_CONTENT)
def exclude_entries(
    request: SelectionRequest, administrator: CurrentAdministrator, session: DatabaseSession
) -> None:
    """The entries stay excluded whatever their phone later does to them."""
    service.make_correction(session, administrator, "exclusion", request, service.exclude_entries)
    commit_correction(session, administrator)


@router.post("/replacements", status_code=HTTPStatus.NO_CONTENT)
def replace_entries(
    request: ReplacementRequest, administrator: CurrentAdministrator, session: DatabaseSession
) -> None:
    """Exclude the entries, and add a copy of each with `changes` applied."""
    service.make_correction(session, administrator, "replacement", request, service.replace_entries)
    commit_correction(session, administrator)


@router.post("/restorations", status_code=HTTPStatus.NO_CONTENT)
def restore_entries(
    request: SelectionRequest, administrator: CurrentAdministrator, session: DatabaseSession
) -> None:
    """Count excluded entries again, and exclude what replaced them."""
    service.make_correction(session, administrator, "restoration", request, service.restore_entries)
    commit_correction(session, administrator)
