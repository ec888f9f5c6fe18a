"""Gives typed and pasted text the form that clean input has."""

import re
import unicodedata
from collections.abc import Callable

from pydantic import BeforeValidator

# Unicode normalization takes quadratic time on a run of combining marks. No field accepts longer text.
MAX_NORMALIZED_LENGTH = 2048

# Soft hyphen, zero-width spaces, Hangul fillers and bidirectional controls, which would reorder the text around a name.
_INVISIBLE_CHARACTERS = re.compile(r"[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\u3164\ufeff\uffa0]")
# The two joiners are removed only at the ends, because emoji sequences and Persian words need them inside.
_PADDING = re.compile(r"\A[\s\u200c\u200d]+|[\s\u200c\u200d]+\Z")
_SEPARATORS = re.compile(r"[\s:\u2010-\u2015\u2212-]")


def create_normalizer(normalize: Callable[[str], str]) -> BeforeValidator:
    """A value that is too long, or is not text, passes unchanged to the constraints that refuse it."""
    return BeforeValidator(
        lambda value: normalize(value) if isinstance(value, str) and len(value) <= MAX_NORMALIZED_LENGTH else value
    )


def normalize_multiline_text(text: str) -> str:
    """Trim and compose, so that a limit counts the same code points for every keyboard."""
    visible_text = _PADDING.sub("", _INVISIBLE_CHARACTERS.sub("", text))
    return unicodedata.normalize("NFC", "\n".join(visible_text.splitlines()))


def normalize_single_line_text(text: str) -> str:
    return re.sub(r"\s", " ", normalize_multiline_text(text))


def normalize_email_address(text: str) -> str:
    return _normalize_identifier(text).lower().removeprefix("mailto:")


def normalize_code(text: str) -> str:
    return _SEPARATORS.sub("", _normalize_identifier(text)).upper()


def _normalize_identifier(text: str) -> str:
    # NFKC turns the full-width letters and digits of East Asian keyboards into ASCII.
    return unicodedata.normalize("NFKC", normalize_single_line_text(text))
