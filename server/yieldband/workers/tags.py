"""Assigning wristbands and cards in the back office, where their values are typed."""

import re
from collections.abc import Mapping
from contextlib import nullcontext
from typing import Any
from uuid import UUID

from yieldband.errors import ApiError, ErrorCode
from yieldband.field_types import TagKind
from yieldband.master_data.writing import MasterWrite, build_field_error
from yieldband.models import Worker
from yieldband.tags.linking import TagAuthor, find_holder, get_tag, link_tag, unlink_tag
from yieldband.tags.normalization import normalize_tag

FIELD_BY_KIND: dict[TagKind, str] = {"nfc": "nfc_uid", "qr": "qr_code"}

DIGITS_ONLY = re.compile(r"[\d\s:.,-]+")
SEPARATED_BYTES = re.compile(r"\d\d([\s:.-]\d\d)+")


def get_author(write: MasterWrite) -> TagAuthor:
    return TagAuthor(administrator_id=write.administrator.id)


def parse_typed_tag(kind: TagKind, value: str) -> str:
    """Refuse a UID of digits only, unless separators show that they are hexadecimal bytes.

    Many USB readers type a decimal number, made of only four bytes and often in reverse order. It
    would be stored as a UID that no phone ever reads.
    """
    field = FIELD_BY_KIND[kind]
    if kind == "nfc" and DIGITS_ONLY.fullmatch(value) and not SEPARATED_BYTES.fullmatch(value):
        code = ErrorCode.AMBIGUOUS_TAG
        message = "nfcUid could be decimal; send hexadecimal bytes separated by colons"
        raise build_field_error(field, code, message, code)
    try:
        return normalize_tag(kind, value)
    except ApiError as error:
        code = error.body.code
        raise build_field_error(field, code, error.body.message, code) from error


def assign_tag(
    write: MasterWrite,
    worker: Worker,
    kind: TagKind,
    typed_value: str,
    expected_holder_id: UUID | None,
) -> None:
    value = parse_typed_tag(kind, typed_value)
    holder = find_holder(write.session, write.company_id, kind, value)
    if holder is worker:
        return
    with write.audit(holder) if holder else nullcontext():
        author = get_author(write)
        link_tag(
            write.session, worker, kind, value, expected_holder_id=expected_holder_id, author=author
        )


def update_tags(write: MasterWrite, worker: Worker, values: Mapping[str, Any]) -> None:
    """A null value retires the worker's tag, and a missing one leaves it."""
    with write.audit(worker):
        for kind, field in FIELD_BY_KIND.items():
            if field not in values or values[field] == get_tag(worker, kind):
                continue
            if values[field] is None:
                unlink_tag(write.session, worker, kind, author=get_author(write))
            else:
                assign_tag(write, worker, kind, values[field], values.get("expected_holder_id"))
