from http import HTTPStatus

from fastapi import APIRouter

from yieldband.auth.dependencies import CurrentPhone
from yieldband.companies.locking import lock_company_with_timeout
from yieldband.database import DatabaseSession
from yieldband.errors import TagInUseResponse
from yieldband.sync.checkpoints import CheckpointQuery, advance_checkpoint
from yieldband.tags.phone_links import store_phone_link
from yieldband.tags.schemas import TagLinkPublic, TagLinkRequest

router = APIRouter(prefix="/tags", tags=["phone"])


@router.post("/link", responses={HTTPStatus.CONFLICT: {"model": TagInUseResponse}})
def link_tag_from_phone(
    request: TagLinkRequest,
    phone: CurrentPhone,
    session: DatabaseSession,
    checkpoints: CheckpointQuery,
) -> TagLinkPublic:
    lock_company_with_timeout(session, phone.company_id)
    advance_checkpoint(session, phone, checkpoints)
    link = store_phone_link(session, phone, request)
    session.commit()
    return TagLinkPublic.model_validate(link)
