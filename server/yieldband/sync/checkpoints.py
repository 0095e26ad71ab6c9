"""Detects that the database was restored from a backup.

The phone numbers its requests. Each one carries its own number, which the server commits with the
request's work, and the number of the last request that the phone saw succeed. If the server's
number is lower than that, it has lost a transaction that it acknowledged. A lost response only
leaves the server ahead.
"""

from typing import Annotated

from fastapi import Query
from pydantic import Field
from sqlalchemy import text
from sqlmodel import Session

from yieldband.auth.supervisors import PhoneIdentity
from yieldband.errors import ApiError, ErrorCode
from yieldband.field_types import ApiModel

ADVANCE_CHECKPOINT = text("""
    UPDATE device
    SET checkpoint = greatest(checkpoint, :next_checkpoint),
        last_contact_at = now(),
        last_supervisor_id = :supervisor_id
    WHERE company_id = :company_id AND id = :device_id AND checkpoint >= :checkpoint
""")


class Checkpoints(ApiModel):
    checkpoint: int = Field(default=0, ge=0, lt=2**53)
    next_checkpoint: int = Field(default=0, ge=0, lt=2**53)


CheckpointQuery = Annotated[Checkpoints, Query()]


def advance_checkpoint(session: Session, phone: PhoneIdentity, checkpoints: Checkpoints) -> None:
    """Record the request, and lock the device's row until the transaction ends."""
    result = session.connection().execute(
        ADVANCE_CHECKPOINT,
        {
            "company_id": phone.company_id,
            "device_id": phone.device_id,
            "supervisor_id": phone.supervisor_id,
            "checkpoint": checkpoints.checkpoint,
            "next_checkpoint": checkpoints.next_checkpoint,
        },
    )
    if result.rowcount == 0:
        raise ApiError(
            ErrorCode.SERVER_RESTORED,
            f"The server lacks checkpoint {checkpoints.checkpoint}; send every record again",
        )
