from http import HTTPStatus

from fastapi import APIRouter

from yieldband.auth.dependencies import CurrentSupervisor
from yieldband.database import DatabaseSession
from yieldband.errors import TagInUseResponse
from yieldband.sync.checkpoints import CheckpointQuery
from yieldband.tags.schemas import TagLinkPublic, TagLinkRequest

router = APIRouter(prefix="/tags", tags=["phone"])


@router.post("/link", responses={HTTPStatus.CONFLICT: {"model": TagInUseResponse}})
def link_tag_from_phone(
    request: TagLinkRequest,
    identity: CurrentSupervisor,
    session: DatabaseSession,
    checkpoints: CheckpointQuery,
) -> TagLinkPublic:
    raise NotImplementedError
