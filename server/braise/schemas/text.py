"""Validators for typed or pasted text. List one after the length limits, so that they apply to its result."""

import re
import unicodedata

from pydantic import BeforeValidator

# Zero-width spaces and bidirectional controls can make text look blank or reorder the text around it.
INVISIBLE_CHARACTERS = re.compile(r"[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]")
# PostgreSQL cannot store NUL or a lone surrogate.
UNSUPPORTED_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\ud800-\udfff]")


def _normalize_text(value: object) -> str:
    if not isinstance(value, str):
        raise ValueError("Enter text.")
    if UNSUPPORTED_CHARACTERS.search(value):
        raise ValueError("This contains a hidden character that we can't save. Try typing it again.")
    text = INVISIBLE_CHARACTERS.sub("", value).strip()
    return text if _has_visible_character(text) else ""


def _has_visible_character(text: str) -> bool:
    """Joiners stay in text, since emoji and some scripts need them, but alone they display as blank."""
    return any(unicodedata.category(character)[0] in "LNPS" for character in text)


def _normalize_line(value: object) -> str:
    return " ".join(_normalize_text(value).split())


MULTILINE_TEXT = BeforeValidator(_normalize_text)
SINGLE_LINE_TEXT = BeforeValidator(_normalize_line)
