import re

from yieldband.errors import ApiError, ErrorCode
from yieldband.field_types import TagKind

UID_SEPARATORS = re.compile(r"[\s:.-]")
UID = re.compile(r"(?:[0-9A-F]{2}){4,10}")
# ISO 14443-3 reserves four-byte UIDs that start with 08 for ids that change at every tap.
RANDOM_UID = re.compile(r"08[0-9A-F]{6}")


def normalize_tag(kind: TagKind, value: str) -> str:
    """Return the stored form: a UID as upper-case hexadecimal, a QR value as it was read."""
    if kind == "qr":
        return value.strip()
    uid = UID_SEPARATORS.sub("", value).upper()
    if not UID.fullmatch(uid):
        code, message = ErrorCode.INVALID_TAG, "value must be 4 to 10 bytes in hexadecimal"
    elif RANDOM_UID.fullmatch(uid):
        code, message = ErrorCode.RANDOM_TAG, "value is a random UID, which changes at every tap"
    else:
        return uid
    raise ApiError(code, message, fields={"value": code})
