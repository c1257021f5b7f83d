"""Canonical forms of the two identifiers by which an account is found."""

import unicodedata

import phonenumbers
from email_validator import validate_email


def clean_identifier(text: str) -> str:
    """Remove the invisible marks of pasted text, and fold full-width forms and unusual spaces."""
    folded = unicodedata.normalize("NFKC", text)
    return "".join(char for char in folded if unicodedata.category(char) != "Cf").strip()


def normalize_email(text: str) -> str:
    """Raise ValueError unless `text` is an email address."""
    return validate_email(clean_identifier(text).lower(), check_deliverability=False).normalized


def normalize_phone_number(text: str, *, region: str | None = None) -> str | None:
    """Return the E.164 form, or None. Without `region`, `text` needs its country code."""
    try:
        number = phonenumbers.parse(clean_identifier(text), region)
    except phonenumbers.NumberParseException:
        return None
    # is_valid_number would refuse number ranges that are newer than the library's metadata.
    reason = phonenumbers.is_possible_number_with_reason(number)
    if reason != phonenumbers.ValidationResult.IS_POSSIBLE:
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
