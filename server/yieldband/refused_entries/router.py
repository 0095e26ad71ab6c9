from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.database import DatabaseSession
from yieldband.master_data.listing import PageParameters, RecordList
from yieldband.master_data.writing import MasterWrite
from yieldband.refused_entries import mapping, service
from yieldband.refused_entries.schemas import (
    ReferenceMappingRequest,
    ReferenceMappingResult,
    RefusedEntryPublic,
)

router = APIRouter(prefix="/admin/refused-entries", tags=["refused entries"])


@router.get("")
def list_refused_entries(
    page: Annotated[PageParameters, Query()],
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> RecordList[RefusedEntryPublic]:
    return service.list_refused_entries(session, administrator.company_id, page)


@router.post("/{id}/map")
def map_unknown_reference(
    id: UUID,
    request: ReferenceMappingRequest,
    administrator: CurrentAdministrator,
    session: DatabaseSession,
) -> ReferenceMappingResult:
    """Stores every entry, refused or yet to arrive, that has this entry's `unknownReference`."""
    result = mapping.map_reference(MasterWrite(session, administrator), id, request.target_id)
    session.commit()
    return result


@router.delete("/{id}", status_code=HTTPStatus.NO_CONTENT)
def dismiss_refused_entry(
    id: UUID, administrator: CurrentAdministrator, session: DatabaseSession
) -> None:
    """The phone keeps its copy, and the entry is listed again if it is sent and refused again."""
    service.dismiss_entry(MasterWrite(session, administrator), id)
    session.commit()
