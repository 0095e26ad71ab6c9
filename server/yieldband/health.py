from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from yieldband.database import DatabaseSession
from yieldband.field_types import ApiModel

router = APIRouter(tags=["operations"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    """Answers 200 when the database does, and 503 otherwise."""
    session.exec(select(1))
    return Health(status="ok")
