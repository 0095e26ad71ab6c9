from collections.abc import Callable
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
    SavedCorrection,
    SelectionRequest,
)
from yieldband.database import DatabaseSession
from yieldband.field_types import CorrectionKind
from yieldband.live.publisher import publish_change
from yieldband.models import Administrator, Correction

router = APIRouter(prefix="/admin/corrections", tags=["corrections"])


def save_correction(
    session: Session,
    administrator: Administrator,
    kind: CorrectionKind,
    request: service.RequestT,
    apply: Callable[[Session, Correction, service.RequestT], service.AuditValues],
) -> SavedCorrection:
    correction_id = service.make_correction(session, administrator, kind, request, apply)
    session.commit()
    publish_change(administrator.company_id)
    return SavedCorrection(id=correction_id)


@router.get("/{id}")
def get_correction(
    id: UUID, administrator: CurrentAdministrator, session: DatabaseSession
) -> CorrectionDetail:
    return read_correction(session, administrator.company_id, id)


@router.post("/additions")
def add_tally(
    request: AdditionRequest, administrator: CurrentAdministrator, session: DatabaseSession
) -> SavedCorrection:
    """Add entries that no phone has, such as those of a paper tally."""
    return save_correction(session, administrator, "addition", request, service.add_tally)


@router.post("/exclusions")
def exclude_entries(
    request: SelectionRequest, administrator: CurrentAdministrator, session: DatabaseSession
) -> SavedCorrection:
    """The entries stay excluded whatever their phone later does to them."""
    return save_correction(session, administrator, "exclusion", request, service.exclude_entries)


@router.post("/replacements")
def replace_entries(
    request: ReplacementRequest, administrator: CurrentAdministrator, session: DatabaseSession
) -> SavedCorrection:
    """Exclude the entries, and add a copy of each with `changes` applied."""
    return save_correction(session, administrator, "replacement", request, service.replace_entries)


@router.post("/restorations")
def restore_entries(
    request: SelectionRequest, administrator: CurrentAdministrator, session: DatabaseSession
) -> SavedCorrection:
    """Count excluded entries again, and exclude what replaced them."""
    return save_correction(session, administrator, "restoration", request, service.restore_entries)
