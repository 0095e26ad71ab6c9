from uuid import UUID

from pydantic import Field

from yieldband.field_types import ApiModel, Code, SearchText, Timestamp
from yieldband.master_data.listing import PageParameters
from yieldband.models import AuditAction


class AuditParameters(PageParameters):
    search: SearchText = Field(default="", description="Matches the record's and actor's names.")
    record_type: Code | None = None
    record_id: UUID | None = None


class ValueChange(ApiModel):
    """Both are null for a secret, such as a password."""

    before: bool | int | str | None
    after: bool | int | str | None


class AuditRecord(ApiModel):
    id: UUID
    created_at: Timestamp
    actor_name: str | None
    action: AuditAction
    record_type: str
    record_id: UUID
    record_name: str
    changes: dict[str, ValueChange]
