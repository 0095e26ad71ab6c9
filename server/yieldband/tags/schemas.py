from uuid import UUID

from yieldband.field_types import ApiModel, TagKind, TagValue, Timestamp


class TagLinkRequest(ApiModel):
    """Repeating a request with the same `id` changes nothing.

    `linkedBy` and `linkedAt` describe a link that was made offline and is sent later.
    """

    id: UUID
    worker_id: UUID
    kind: TagKind
    value: TagValue
    expected_holder_id: UUID | None = None
    linked_by: UUID | None = None
    linked_at: Timestamp | None = None


class TagLinkPublic(ApiModel):
    id: UUID
    worker_id: UUID | None
    previous_worker_id: UUID | None
    kind: TagKind
    value: str
    linked_by: UUID | None
    linked_at: Timestamp
