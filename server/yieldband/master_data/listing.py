"""Reading master records: the search, sort and paging that every list shares."""

from dataclasses import dataclass
from typing import Annotated, Any, Generic, Literal, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import Field
from pydantic.alias_generators import to_snake
from sqlalchemy import ColumnElement, Select, String, func, select
from sqlalchemy.orm import class_mapper
from sqlmodel import AutoString, Session, SQLModel

from yieldband.errors import ApiError, ErrorCode
from yieldband.field_types import ApiModel, Code, SearchText

MAXIMUM_PAGE_SIZE = 1000
# Orders "Álvaro" beside "Alba", and "Block 2" before "Block 10".
TEXT_COLLATION = "natural_order"

SchemaT = TypeVar("SchemaT", bound=ApiModel)


class PageParameters(ApiModel):
    limit: int = Field(default=50, ge=1, le=MAXIMUM_PAGE_SIZE)
    offset: int = Field(default=0, ge=0, le=10**9)


class ListParameters(PageParameters):
    search: SearchText = Field(default="", description="Every word must occur in the record.")
    active: bool | None = None
    sort: Code | None = Field(default=None, description="The name of a field of the record.")
    direction: Literal["asc", "desc"] = "asc"


ListQuery = Annotated[ListParameters, Query()]


class RecordList(ApiModel, Generic[SchemaT]):
    items: list[SchemaT]
    total_count: int


def select_columns(model: type[SQLModel], *extra_columns: ColumnElement[Any]) -> Select[Any]:
    return select(*class_mapper(model).columns, *extra_columns)


def normalize_for_search(text: ColumnElement[str] | str) -> ColumnElement[str]:
    """Drop accents, case and the punctuation that people write in ids and codes."""
    return func.translate(func.lower(func.unaccent(text)), ".-:", "")


def build_search_conditions(text: ColumnElement[str], search: str) -> list[ColumnElement[bool]]:
    return [
        func.strpos(normalize_for_search(text), normalize_for_search(word)) > 0
        for word in search.split()
    ]


@dataclass(frozen=True)
class RecordView(Generic[SchemaT]):
    """One kind of record as the back office reads it.

    `statement` selects a column for each field of `schema`, plus `id` and `company_id`. Lists are
    ordered by the field that the request names, and then by `order_fields`.
    """

    schema: type[SchemaT]
    statement: Select[Any]
    search_fields: tuple[str, ...]
    order_fields: tuple[str, ...] = ("name",)

    def find_records(
        self, session: Session, company_id: UUID, *conditions: ColumnElement[bool]
    ) -> list[SchemaT]:
        statement = self.select_company_rows(company_id).where(*conditions)
        return self.fetch_records(session, statement.order_by(*self.build_order(ListParameters())))

    def get_record(self, session: Session, company_id: UUID, record_id: UUID) -> SchemaT:
        has_id = self.statement.selected_columns.id == record_id
        records = self.find_records(session, company_id, has_id)
        if not records:
            raise ApiError(ErrorCode.NOT_FOUND, f"No record has the id {record_id}")
        return records[0]

    def list_records(
        self,
        session: Session,
        company_id: UUID,
        parameters: ListParameters,
        *conditions: ColumnElement[bool],
    ) -> RecordList[SchemaT]:
        matches = self.select_company_rows(company_id).where(
            *self.build_conditions(parameters), *conditions
        )
        page = matches.order_by(*self.build_order(parameters))
        items = self.fetch_records(session, page.limit(parameters.limit).offset(parameters.offset))
        count = select(func.count()).select_from(matches.subquery())
        return RecordList(items=items, total_count=session.connection().execute(count).scalar_one())

    def select_company_rows(self, company_id: UUID) -> Select[Any]:
        return self.statement.where(self.statement.selected_columns.company_id == company_id)

    def fetch_records(self, session: Session, statement: Select[Any]) -> list[SchemaT]:
        rows = session.connection().execute(statement).mappings()
        return [self.schema.model_validate(dict(row)) for row in rows]

    def build_conditions(self, parameters: ListParameters) -> list[ColumnElement[bool]]:
        columns = self.statement.selected_columns
        text = func.concat_ws(" ", *(columns[field] for field in self.search_fields))
        conditions = build_search_conditions(text, parameters.search)
        if parameters.active is not None:
            conditions.append(columns.active == parameters.active)
        return conditions

    def build_order(self, parameters: ListParameters) -> list[ColumnElement[Any]]:
        """End with the id, so that no record appears on two pages."""
        field = to_snake(parameters.sort or self.order_fields[0])
        if field not in self.schema.model_fields:
            message = f"sort must name a field of the record, not {parameters.sort!r}"
            raise ApiError(ErrorCode.INVALID_REQUEST, message, fields={"sort": "literal_error"})
        sort_key = self.build_sort_key(field)
        directed_key = sort_key.desc() if parameters.direction == "desc" else sort_key.asc()
        tie_breakers = map(self.build_sort_key, (*self.order_fields, "id"))
        return [directed_key, *(key.nulls_first() for key in tie_breakers)]

    def build_sort_key(self, field: str) -> ColumnElement[Any]:
        column = self.statement.selected_columns[field]
        is_text = isinstance(column.type, AutoString | String)
        return column.collate(TEXT_COLLATION) if is_text else column
