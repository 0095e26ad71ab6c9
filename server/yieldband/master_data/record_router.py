"""The four routes of a master record whose writes affect no other record."""

from collections.abc import Callable
from http import HTTPStatus
from typing import Any, TypeVar
from uuid import UUID

from fastapi import APIRouter
from sqlmodel import Session

from yieldband.auth.dependencies import CurrentAdministrator
from yieldband.database import DatabaseSession
from yieldband.field_types import ApiModel
from yieldband.master_data.listing import ListQuery, RecordList, RecordView
from yieldband.master_data.requests import RecordUpdate
from yieldband.master_data.writing import MasterWrite
from yieldband.models import MasterRecord

RecordT = TypeVar("RecordT", bound=MasterRecord)


def create_record_router(
    prefix: str,
    model: type[RecordT],
    view: RecordView[Any],
    create_schema: type[ApiModel],
    update_schema: type[RecordUpdate],
    validate: Callable[[Session, RecordT], None] | None = None,
) -> APIRouter:
    """FastAPI reads the schemas from annotations at run time, where mypy accepts no variable."""
    router = APIRouter(prefix=prefix, tags=["master data"])

    def commit_record(session: Session, record: RecordT) -> Any:
        if validate is not None:
            validate(session, record)
        session.commit()
        return view.get_record(session, record.company_id, record.id)

    @router.get("", response_model=RecordList[view.schema])  # type: ignore[name-defined]
    def list_records(
        parameters: ListQuery, administrator: CurrentAdministrator, session: DatabaseSession
    ) -> Any:
        return view.list_records(session, administrator.company_id, parameters)

    @router.get("/{id}", response_model=view.schema)
    def read_record(id: UUID, administrator: CurrentAdministrator, session: DatabaseSession) -> Any:
        return view.get_record(session, administrator.company_id, id)

    @router.post("", response_model=view.schema, status_code=HTTPStatus.CREATED)
    def create_record(
        request: create_schema,  # type: ignore[valid-type]
        administrator: CurrentAdministrator,
        session: DatabaseSession,
    ) -> Any:
        record = MasterWrite(session, administrator).create(model, dict(request))
        return commit_record(session, record)

    @router.patch("/{id}", response_model=view.schema)
    def update_record(
        id: UUID,
        request: update_schema,  # type: ignore[valid-type]
        administrator: CurrentAdministrator,
        session: DatabaseSession,
    ) -> Any:
        return commit_record(session, MasterWrite(session, administrator).apply(model, id, request))

    return router
