"""Changes who holds a tag. A tag has one holder, and a worker has one tag of each kind."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Session, select

from yieldband.companies.locking import begin_master_write
from yieldband.errors import ApiError, ErrorCode, TagInUseResponse
from yieldband.field_types import TagKind
from yieldband.models import TagLink, Worker
from yieldband.tags.normalization import normalize_tag


@dataclass(frozen=True)
class TagAuthor:
    """Who makes the change. `linked_at` is given for a link that was made offline."""

    supervisor_id: UUID | None = None
    administrator_id: UUID | None = None
    linked_at: datetime | None = None


class TagInUseError(ApiError):
    def __init__(self, holder: Worker | None) -> None:
        super().__init__(ErrorCode.TAG_IN_USE, "The tag's holder is not expectedHolderId")
        self.body = TagInUseResponse(
            **self.body.model_dump(),
            holder_id=holder.id if holder else None,
            holder_name=holder.full_name if holder else None,
        )


def get_tag(worker: Worker, kind: TagKind) -> str | None:
    return worker.nfc_uid if kind == "nfc" else worker.qr_code


def set_tag(worker: Worker, kind: TagKind, value: str | None, card_code: str | None = None) -> None:
    """The short code is printed on the card, so it goes wherever the QR code goes."""
    if kind == "nfc":
        worker.nfc_uid = value
    else:
        worker.qr_code, worker.card_code = value, card_code


def find_holder(session: Session, company_id: UUID, kind: TagKind, value: str) -> Worker | None:
    column = Worker.nfc_uid if kind == "nfc" else Worker.qr_code
    statement = select(Worker).where(Worker.company_id == company_id, column == value)
    return session.exec(statement.execution_options(populate_existing=True)).first()


def build_link(
    worker: Worker,
    kind: TagKind,
    value: str,
    author: TagAuthor,
    *,
    worker_id: UUID | None,
    previous_worker_id: UUID | None,
) -> TagLink:
    return TagLink(
        company_id=worker.company_id,
        kind=kind,
        value=value,
        linked_by=author.supervisor_id,
        administrator_id=author.administrator_id,
        linked_at=author.linked_at or worker.updated_at,
        worker_id=worker_id,
        previous_worker_id=previous_worker_id,
    )


def unlink_tag(session: Session, worker: Worker, kind: TagKind, *, author: TagAuthor) -> None:
    """Retire the worker's tag of this kind, if they have one."""
    value = get_tag(worker, kind)
    if value is None:
        return
    worker.updated_at = begin_master_write(session, worker.company_id)
    set_tag(worker, kind, None)
    session.add(
        build_link(worker, kind, value, author, worker_id=None, previous_worker_id=worker.id)
    )


def link_tag(
    session: Session,
    worker: Worker,
    kind: TagKind,
    value: str,
    *,
    expected_holder_id: UUID | None,
    author: TagAuthor,
    link_id: UUID | None = None,
) -> TagLink:
    """Give the tag to the worker and retire their previous one.

    Raises TagInUseError unless the tag's holder is `expected_holder_id` (None: nobody) or already
    the worker. The caller took the company lock before it read `worker`.
    """
    value = normalize_tag(kind, value)
    holder = find_holder(session, worker.company_id, kind, value)
    holder_id = holder.id if holder else None
    if holder_id not in (expected_holder_id, worker.id):
        raise TagInUseError(holder)

    card_code = holder.card_code if holder else None
    if holder is not None:
        holder.updated_at = begin_master_write(session, worker.company_id)
        set_tag(holder, kind, None)
        # The unique index must see the tag released before it is taken.
        session.flush()
    unlink_tag(session, worker, kind, author=author)
    worker.updated_at = begin_master_write(session, worker.company_id)
    set_tag(worker, kind, value, card_code)

    link = build_link(
        worker, kind, value, author, worker_id=worker.id, previous_worker_id=holder_id
    )
    link.id = link_id or uuid4()
    session.add(link)
    session.flush()
    return link
