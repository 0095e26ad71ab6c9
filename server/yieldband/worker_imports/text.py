"""The forms in which the text of a file is stored and compared."""

import re
import unicodedata

INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
COMBINING_MARKS = re.compile("[\u0300-\u036f]")
NOT_ALPHANUMERIC = re.compile(r"[\W_]+")


def clean_text(text: str) -> str:
    """Compose accents and collapse spaces. NUL, which PostgreSQL refuses, marks it as garbled."""
    visible_text = INVISIBLE_CHARACTERS.sub("", text).replace("\x00", "\ufffd")
    return " ".join(unicodedata.normalize("NFC", visible_text).split())


def strip_accents(text: str) -> str:
    return COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text))


def fold_text(text: str) -> str:
    """Drop accents, case, spaces and punctuation."""
    return NOT_ALPHANUMERIC.sub("", strip_accents(text)).casefold()


def fold_identifier(identifier: str) -> str:
    """Also drop leading zeros, which a spreadsheet loses when it stores an id as a number."""
    return fold_text(identifier).lstrip("0")


def fold_code(code: str) -> str:
    """Keep the punctuation of an employee code: 1-12 and 11-2 are different people."""
    return code.casefold().lstrip("0")
