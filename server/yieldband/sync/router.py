from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Response

from yieldband.auth.dependencies import CurrentPhoneIds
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
    phone: CurrentPhoneIds,
    session: DatabaseSession,
    checkpoints: CheckpointQuery,
    since: Timestamp | None = None,
) -> MasterData:
    master_data = download_master_data(session, phone.company_id, since)
    advance_checkpoint(session, phone, checkpoints)
    session.commit()
    return master_data


async def announce_upload(company_id: UUID) -> None:
    """A synchronous background task would take a thread, for a call that never blocks."""
    publish_change(company_id)


@upload_router.post("/entries", response_model=UploadResponse)
def upload_entries(
    request: UploadRequest,
    phone: CurrentPhoneIds,
    session: DatabaseSession,
    checkpoints: CheckpointQuery,
    background_tasks: BackgroundTasks,
) -> Response:
    response = store_upload(session, phone, request, checkpoints)
    session.commit()
    # After the response, with which the publisher's thread would compete for the GIL.
    background_tasks.add_task(announce_upload, phone.company_id)
    # Returning the model would cost a second trip to the thread pool, to validate it again.
    return Response(response.model_dump_json(), media_type="application/json")
