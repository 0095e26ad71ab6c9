"""Why a file or a row cannot be imported. The back office translates the codes."""

from typing import Any, Literal

ProblemCode = Literal[
    # The file
    "empty_file",
    "malformed_csv",
    "missing_columns",
    "too_many_columns",
    "too_many_rows",
    "unreadable_file",
    "workbook_too_large",
    "unexpected_failure",
    # A row
    "ambiguous_contractor",
    "ambiguous_identifier",
    "ambiguous_tag",
    "conflicting_identity",
    "converted_value",
    "different_name",
    "duplicate_row",
    "extra_cells",
    "garbled_text",
    "invalid_active",
    "invalid_name",
    "invalid_tag",
    "missing_name",
    "random_tag",
    "same_name",
    "tag_in_use",
    "too_long",
    "unknown_contractor",
    # A warning on a row that is not refused
    "matched_by_name",
    "possible_duplicate",
]


class ImportProblemError(Exception):
    """`details` are the other fields of `schemas.ImportProblem`."""

    def __init__(self, code: ProblemCode, **details: str | int) -> None:
        super().__init__(code)
        self.problem: dict[str, Any] = {"code": code, **details}
