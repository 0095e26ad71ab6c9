from fastapi import APIRouter, Response

from yieldband.auth.dependencies import CurrentPhone
from yieldband.database import DatabaseSession
from yieldband.field_types import Timestamp
from yieldband.live.publisher import publish_change
from yieldband.sync.checkpoints import CheckpointQuery, advance_checkpoint
from yieldband.sync.download import download_master_data
from yieldband.sync.parsing import UploadRoute
from yieldband.sync.schemas import MasterData, UploadRequest, UploadResponse
from yieldband.sync.upload import store_upload

router = APIRouter(prefix="/sync", tags=["phone"])
upload_router = APIRouter(prefix="/sync", tags=["phone"], route_class=UploadRoute)


@router.get("/master")
def get_master_data(
    phone: CurrentPhone,
    session: DatabaseSession,
    checkpoints: CheckpointQuery,
    since: Timestamp | None = None,
) -> MasterData:
    master_data = download_master_data(session, phone.company_id, since)
    advance_checkpoint(session, phone, checkpoints)
    session.commit()
    return master_data


@upload_router.post("/entries", response_model=UploadResponse)
def upload_entries(
    request: UploadRequest,
    phone: CurrentPhone,
    session: DatabaseSession,
    checkpoints: CheckpointQuery,
) -> Response:
    response = store_upload(session, phone, request, checkpoints)
    session.commit()
    publish_change(phone.company_id)
    # Returning the model would cost a second trip to the thread pool, to validate it again.
    return Response(response.model_dump_json(), media_type="application/json")
