import unicodedata

from email_validator import validate_email

MAX_EMAIL_LENGTH = 254


def normalize_email(email: str) -> str:
    """Return the lower-case ASCII form of `email`, or raise a `ValueError` with the reason."""
    # NFKC converts the full-width letters that East Asian keyboards can produce.
    candidate = unicodedata.normalize("NFKC", email).strip()
    address = validate_email(candidate, check_deliverability=False, allow_smtputf8=False)
    return f"{address.ascii_local_part}@{address.ascii_domain}".lower()
