from fastapi import APIRouter

from yieldband.auth.dependencies import CurrentSupervisor
from yieldband.database import DatabaseSession
from yieldband.field_types import Timestamp
from yieldband.sync.download import download_master_data
from yieldband.sync.schemas import MasterData, UploadRequest, UploadResponse

router = APIRouter(prefix="/sync", tags=["phone"])


@router.get("/master")
def get_master_data(
    identity: CurrentSupervisor, session: DatabaseSession, since: Timestamp | None = None
) -> MasterData:
    return download_master_data(session, identity.company_id, since)


@router.post("/entries")
def upload_entries(
    request: UploadRequest, identity: CurrentSupervisor, session: DatabaseSession
) -> UploadResponse:
    raise NotImplementedError
