from typing import Literal
from uuid import UUID

from pydantic import Field

from yieldband.audit_log.schemas import ValueChange
from yieldband.field_types import ApiModel, Timestamp
from yieldband.master_data.listing import PageParameters
from yieldband.models import ImportStatus, RowOutcome
from yieldband.worker_imports.problems import ProblemCode
from yieldband.workers.schemas import ContractorFilter

MAXIMUM_COLUMN_COUNT = 100
# The headings must be within this many rows of the top.
HEADER_SEARCH_ROW_COUNT = 50

ImportField = Literal[
    "fullName",
    "firstName",
    "lastName",
    "nationalId",
    "checkDigit",
    "employeeCode",
    "contractor",
    "nfcUid",
    "qrCode",
    "active",
]


class ImportOptions(ApiModel):
    """A null option is worked out from the file."""

    sheet_index: int | None = Field(default=None, ge=0, le=10_000)
    header_row_number: int | None = Field(
        default=None, ge=0, le=HEADER_SEARCH_ROW_COUNT, description="0: the file has no headings."
    )
    fields: list[ImportField | None] | None = Field(
        default=None, max_length=MAXIMUM_COLUMN_COUNT, description="One item per column."
    )
    contractor_id: ContractorFilter | None = Field(
        default=None, description="Applies to every row, in place of a contractor column."
    )


class ImportColumn(ApiModel):
    heading: str
    sample: str
    field: ImportField | None


class ImportLayout(ApiModel):
    """How the file was read. A CSV file has no sheet names."""

    sheet_names: list[str]
    sheet_index: int
    header_row_number: int
    columns: list[ImportColumn]


class ImportProblem(ApiModel):
    """`rowNumber` is null for a problem of the whole file."""

    code: ProblemCode
    row_number: int | None = None
    field: ImportField | None = None
    value: str | None = None
    other_row_number: int | None = None
    worker_name: str | None = None


class ImportRow(ApiModel):
    """`changes` has the form of an audit record's. A `problem` of an accepted row is a warning."""

    row_number: int
    outcome: RowOutcome
    full_name: str
    cells: dict[str, str]
    changes: dict[str, ValueChange]
    problem: ImportProblem | None


class OutcomeCounts(ApiModel):
    new: int = 0
    changed: int = 0
    unchanged: int = 0
    refused: int = 0


class ImportSummary(ApiModel):
    id: UUID
    file_name: str
    status: ImportStatus
    revision: int
    read_row_count: int | None = Field(description="Null while the job is waiting in the queue.")
    counts: OutcomeCounts
    created_at: Timestamp


class ImportDetail(ImportSummary):
    options: ImportOptions
    layout: ImportLayout | None
    rows: list[ImportRow] = Field(description="The requested page.")
    errors: list[ImportProblem] = Field(
        description="Why the import failed, or else why each of the first 1000 refused rows was."
    )


class RowQuery(PageParameters):
    outcome: RowOutcome | None = None


class CommitRequest(ApiModel):
    revision: int | None = Field(default=None, description="That of the preview which was seen.")
